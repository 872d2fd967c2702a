import { type ClockTime, type Day, type DiaryDate, EMPTY_DAY, type Step, undoingChange } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { stampsNow } from "@/lib/diary/stamps";
import { latestDay, without } from "@/lib/diary/store";

import { applyChange } from "./changes";
import type { Drafts } from "./drafts";
import { keptInField, SENTENCE } from "./fields";

type DayEdit =
  | { code: "sentence-cleared" | "sentence-changed" | "sentence-rewritten" | "sentence-replaced" }
  | { code: "score-cleared" | "text-discarded" | "entry-deleted" }
  | { code: "score-changed"; from: number }
  | { code: "task-deleted"; title: string }
  | { code: "moved"; to: DiaryDate; scoreStayed: boolean; tasksStayed: number };

/** One step of the history. */
export type Undo = {
  date?: DiaryDate;
  /** This part's edits are undone as one, back to the day as it was opened, for as long as it stays open. */
  held?: "sentence" | "score";
} & ((Step & DayEdit) | { code: "reminder-deleted"; time: ClockTime; restore: () => void });

export function dropUndos({ store }: ActionContext, isDropped: (undo: Undo) => boolean): void {
  store.setState(({ history }) => ({ history: history.filter((undo) => !isDropped(undo)) }));
}

export function offerUndo({ store }: ActionContext, undo: Undo): void {
  store.setState(({ history }) => ({ history: [...history, undo] }));
}

/** Takes back the newest step of the history. Drafts must be stored first. */
export function undoLast(context: ActionContext): void {
  const { store, device } = context;
  const state = store.getState();
  const undo = state.history[state.history.length - 1];
  if (!undo) return;
  store.setState({ history: state.history.slice(0, -1) });
  if ("restore" in undo) return undo.restore();

  // Refused text would hide the sentence that comes back, so it goes beside the field.
  for (const [date, parts] of Object.entries(undo.inverse)) {
    if ("sentence" in parts && keptInField(state, date, SENTENCE))
      store.setState(({ keptInSentenceField }) => ({
        keptInSentenceField: without(keptInSentenceField, date),
      }));
  }
  const stamps = stampsNow(device);
  applyChange(
    context,
    undoingChange(undo, (date) => latestDay(state, date), stamps),
  );
}

/** The time that a day is open. Undo leads back to the sentence and score that a past day was opened with. */
type Visit = Pick<Day, "sentence" | "score"> & { beforeDeleting?: string | null };

export interface Visits {
  /** A visit begins at its first edit, so call this before changing the day. */
  to(date: DiaryDate): Visit;
  /** Stores what is typed, and lets the held Undos run out like any other. */
  end(): void;
}

export function createVisits({ store, events }: ActionContext, drafts: Drafts): Visits {
  let visits: Record<DiaryDate, Visit> = {};
  events.on("reload", () => (visits = {}));
  return {
    to(date) {
      const state = store.getState();
      const { sentence, score } = date < state.shownDate ? latestDay(state, date) : EMPTY_DAY;
      return (visits[date] ??= { sentence, score });
    },

    end() {
      drafts.flush();
      visits = {};
      store.setState(({ history }) => ({
        history: history.map((undo) => (undo.held ? { ...undo, held: undefined } : undo)),
      }));
    },
  };
}
