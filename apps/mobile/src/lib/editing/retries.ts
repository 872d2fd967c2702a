import { UnusableFileError } from "@/lib/data";
import { logFailure } from "@/lib/log";

import { dismissToast, type Toast, toast } from "@/lib/diary/toasts";

const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 2000;

interface Job {
  attempt: () => Promise<void>;
  failures: number;
  /** Asked for again since the running attempt began. */
  again: boolean;
  running?: Promise<void>;
  timer?: ReturnType<typeof setTimeout>;
}

export interface Retrier {
  /** Runs `attempt` until it succeeds, one at a time per key. It should read the newest state itself. */
  run(key: string, attempt: () => Promise<void>): void;
  /** Tries everything that waits now, and tells whether it all succeeded. */
  settle(): Promise<boolean>;
  /** Holds every retry while `work` runs. They are dropped if it succeeds and resumed if it fails. */
  supersede(work: () => Promise<void>): Promise<void>;
}

/** `complaint` is shown once per spell of trouble, however many keys and attempts fail in it. */
export function createRetrier(complaint: Toast, onTrouble?: (inTrouble: boolean) => void): Retrier {
  const jobs = new Map<string, Job>();
  let held = false;

  const inTrouble = (): boolean => [...jobs.values()].some((job) => job.failures > 0);
  const running = (): Promise<unknown> => Promise.all([...jobs.values()].flatMap((job) => job.running ?? []));

  function report(trouble: boolean): void {
    if (trouble) toast(complaint);
    else dismissToast(complaint);
    onTrouble?.(trouble);
  }

  function start(job: Job, key: string): void {
    clearTimeout(job.timer);
    if (!held) job.running ??= drive(job, key);
  }

  function backOff(job: Job, key: string): void {
    if (!inTrouble()) report(true);
    const delay = Math.min(FIRST_DELAY_MS * 2 ** job.failures++, LONGEST_DELAY_MS);
    job.timer = setTimeout(() => start(job, key), delay);
  }

  async function drive(job: Job, key: string): Promise<void> {
    try {
      do {
        job.again = false;
        await job.attempt();
      } while (job.again);
      jobs.delete(key);
      if (job.failures > 0 && !inTrouble()) report(false);
    } catch (error) {
      logFailure(`The job for ${key}`, error);
      // Retrying can't mend a damaged file, which has a screen of its own.
      if (!(error instanceof UnusableFileError)) backOff(job, key);
    }
    job.running = undefined;
  }

  return {
    run(key, attempt) {
      const job = jobs.get(key) ?? { attempt, failures: 0, again: false };
      job.again = true;
      jobs.set(key, job);
      start(job, key);
    },

    async settle() {
      jobs.forEach(start);
      await running();
      return jobs.size === 0;
    },

    async supersede(work) {
      held = true;
      try {
        await running();
        await work();
        jobs.forEach((job) => clearTimeout(job.timer));
        jobs.clear();
        report(false);
      } finally {
        held = false;
        jobs.forEach(start);
      }
    },
  };
}
