import { type Day, type DiaryDate, EMPTY_DAY } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { latestDay } from "@/lib/diary/store";

import type { Drafts } from "./drafts";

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
