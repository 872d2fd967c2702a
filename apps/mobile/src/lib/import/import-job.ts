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
import { readTime } from "@/lib/diary/loading";
import { logFailure } from "@/lib/log";

import type { LastImport } from "./import";
import { type ImportPlan, planImport } from "./import-plan";
import { type ImportContext, pausingToDraw, saveTyping, writePlan } from "./import-write";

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

const SUPERSEDED = new Error("This work is no longer wanted.");

/** A column serves one purpose, and what was said about its cells doesn't hold for the one that takes its place. */
function withAnswer(answers: Answers, change: Answers): Answers {
  const kept = { ...answers };
  for (const part of ["date", "text", "score"] as const) {
    if (kept[part] !== null && [change.date, change.text, change.score].includes(kept[part]))
      delete kept[part];
  }
  if ("date" in change) delete kept.dateOrder;
  if ("score" in change) delete kept.scoreRange;
  return { ...kept, ...change };
}

export function startImport(
  context: ImportContext,
  file: PickedFile,
  onWritten: (last: LastImport) => void,
): ImportJob {
  const { device, events, reminders } = context;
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
    // A format can make several passes over a file, and the bar should not run backwards.
    const pause = pausingToDraw((done) =>
      state.setState(({ progress }) => ({ progress: Math.max(progress, done) })),
    );
    const onProgress: ProgressCallback = (done) => {
      if (mine !== turn && stage === "reading") throw SUPERSEDED;
      return pause(done);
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
    return { plan: await planImport(context, diary, answers, progressOfStep(onProgress, 0.8, 1)) };
  }

  async function write(shown: ImportPlan, onProgress: ProgressCallback): Promise<Partial<ImportState>> {
    await saveTyping(context);
    const plan = isPlanStale
      ? await planImport(context, shown.diary, state.getState().answers, progressOfStep(onProgress, 0, 0))
      : shown;
    onWritten(await writePlan(context, plan, onProgress));
    return { stage: "done", plan };
  }

  void run("reading", read);
  return {
    state,

    answer(change) {
      const { stage, answers } = state.getState();
      if (stage === "writing" || stage === "done") return;
      state.setState({ answers: withAnswer(answers, change) });
      void run("reading", read);
    },

    async confirm() {
      const { stage, plan } = state.getState();
      if (stage !== "waiting" || !plan || plan.diary.questions.open.length > 0) return;
      await run("writing", (onProgress) => reminders.exclusively(() => write(plan, onProgress)));
    },

    cancel() {
      turn++;
      stopListening();
    },
  };
}
