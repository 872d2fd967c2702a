import {
  type Answers,
  openDiaryFile,
  type ProgressCallback,
  progressOfStep,
  type Reader,
  Refusal,
} from "@diary/core/import";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PickedFile } from "@/lib/device/file-picker/types";
import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import type { Editing } from "@/lib/editing/editing";
import { type ImportPlan, planImport, preferencesAfter } from "./import-plan";
import { readTime, reload } from "@/lib/diary/loading";
import type { Reminders } from "@/lib/reminders/reminders";
import { toast } from "@/lib/diary/toasts";

/** How long the work may hold the screen before it lets a frame through. */
const SLICE_MS = 50;

export interface ImportState {
  stage: "reading" | "waiting" | "writing" | "done";
  /** The share of the reading or writing that is done. */
  progress: number;
  answers: Answers;
  plan: ImportPlan | null;
  failure: Refusal | "read-failed" | "write-failed" | null;
}

/** The import of one file. Nothing is written before `confirm`. */
export interface ImportJob {
  state: StoreApi<ImportState>;
  /** Reads the file again with this answer. */
  answer(change: Answers): void;
  confirm(): Promise<void>;
  /** Stops the reading. A write runs to its end. */
  cancel(): void;
}

/** Until this is answered, the plan's dates are a guess. */
export function needsDateOrder({ plan, answers }: ImportState): boolean {
  return plan?.diary.questions.dateOrder !== undefined && answers.dateOrder === undefined;
}

const SUPERSEDED = new Error("This work is no longer wanted.");

export function startImport(
  context: ActionContext,
  editing: Editing,
  reminders: Reminders,
  file: PickedFile,
): ImportJob {
  const { store, data, device, writes, events } = context;
  const state = createStore<ImportState>(() => ({
    stage: "reading",
    progress: 0,
    answers: {},
    plan: null,
    failure: null,
  }));
  let reader: Reader | Refusal | undefined;
  let turn = 0;
  let isPlanStale = false;
  const stopListening = events.on("commit", () => (isPlanStale = true));

  /** Starting other work ends this one at its next pause, unless it is writing. */
  async function run(
    stage: "reading" | "writing",
    work: (onProgress: ProgressCallback) => Promise<Partial<ImportState>>,
  ): Promise<void> {
    const mine = ++turn;
    let drawnAt = Date.now();
    const onProgress: ProgressCallback = (progress) => {
      if (mine !== turn && stage === "reading") throw SUPERSEDED;
      if (Date.now() - drawnAt < SLICE_MS) return;
      state.setState({ progress });
      return new Promise((resolve) => setTimeout(resolve, 0)).then(() => void (drawnAt = Date.now()));
    };
    state.setState({ stage, progress: 0, failure: null });
    const outcome = await work(onProgress).catch((error: unknown): Partial<ImportState> => {
      if (error !== SUPERSEDED) logFailure("Importing", error);
      return { failure: stage === "reading" ? "read-failed" : "write-failed" };
    });
    if (mine === turn) state.setState({ stage: "waiting", ...outcome });
  }

  async function read(onProgress: ProgressCallback): Promise<Partial<ImportState>> {
    reader ??= await openDiaryFile(file, progressOfStep(onProgress, 0, 0.25)).finally(file.close);
    if (reader instanceof Refusal) return { failure: reader };
    const { answers } = state.getState();
    const diary = await reader({
      today: readTime(device).today,
      timeZone: device.timeZone(),
      answers,
      onProgress: progressOfStep(onProgress, 0.25, 0.8),
    });
    isPlanStale = false;
    return { plan: await planImport(context, diary, progressOfStep(onProgress, 0.8, 1)) };
  }

  async function write(shown: ImportPlan, onProgress: ProgressCallback): Promise<Partial<ImportState>> {
    // The reload would drop whatever is still unsaved.
    editing.flush();
    if (!(await writes.settle())) return { failure: "write-failed" };
    const plan = isPlanStale
      ? await planImport(context, shown.diary, progressOfStep(onProgress, 0, 0))
      : shown;
    await data.writeImport({ ...plan.merge, ...preferencesAfter(store.getState(), plan) }, onProgress);
    // Editing on from the old state would write over what was just imported.
    await reload(context).catch(device.restart);

    const added = plan.merge.counts.new + plan.merge.counts.addedTo;
    toast(added > 0 ? { code: "imported", days: added } : { code: "settings-restored" });
    return { stage: "done" };
  }

  void run("reading", read);
  return {
    state,

    answer(change) {
      const { stage, answers } = state.getState();
      if (stage === "writing" || stage === "done") return;
      state.setState({ answers: { ...answers, ...change } });
      void run("reading", read);
    },

    async confirm() {
      const { stage, plan } = state.getState();
      if (stage !== "waiting" || !plan || needsDateOrder(state.getState())) return;
      await run("writing", (onProgress) => reminders.exclusively(() => write(plan, onProgress)));
    },

    cancel() {
      turn++;
      stopListening();
    },
  };
}
