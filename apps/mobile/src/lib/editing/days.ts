import { type Day, type DiaryDate, EMPTY_DAY, type KeptText, moveEntry } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { isDayLoaded, isEditable, latestDay } from "@/lib/diary/store";

import { applyChange } from "./changes";
import { keptInField, SENTENCE } from "./fields";
import type { Tasks } from "./tasks";
import { dropUndos, offerUndo, type Visits } from "./undo";

export interface Days {
  setScore(date: DiaryDate, score: number | null): void;
  discardKept(date: DiaryDate, kept: KeptText): void;
  /** Moves all that was entered on a day to one that has no sentence. */
  move(from: DiaryDate, to: DiaryDate): void;
  /** Removes all that a day holds. It is the one change that a locked day allows. */
  remove(date: DiaryDate): void;
}

export function createDays(context: ActionContext, visits: Visits, tasks: Tasks): Days {
  const { store, device } = context;
  const dayOn = (date: DiaryDate): Day => latestDay(store.getState(), date);

  return {
    setScore(date, score) {
      if (!isEditable(store.getState(), date) || score === dayOn(date).score) return;
      const from = visits.to(date).score;
      const step = applyChange(context, { [date]: { score } });
      dropUndos(context, (undo) => undo.date === date && undo.held === "score");
      if (from !== null && score !== from) {
        const code = score === null ? "score-cleared" : "score-changed";
        offerUndo(context, {
          code,
          from,
          date,
          held: "score",
          ...step,
          inverse: { [date]: { score: from } },
        });
      } else if (score === null) offerUndo(context, { code: "score-cleared", date, ...step });
    },

    discardKept(date, { id }) {
      const step = applyChange(context, {
        [date]: { kept: dayOn(date).kept.filter((each) => each.id !== id) },
      });
      offerUndo(context, { code: "text-discarded", date, ...step });
    },

    move(from, to) {
      tasks.submitTitles(from);
      visits.end();
      const state = store.getState();
      if (!isEditable(state, from) || !isEditable(state, to) || dayOn(to).sentence !== null) return;
      const moved = moveEntry(dayOn(from), dayOn(to), device.newId);
      const step = applyChange(context, { [from]: moved.from, [to]: moved.to });
      const refused = keptInField(state, from, SENTENCE);
      if (refused)
        store.setState({ keptInSentenceField: { ...state.keptInSentenceField, [to]: refused.id } });
      const stayed = { scoreStayed: moved.from.score !== null, tasksStayed: moved.from.tasks.length };
      offerUndo(context, { code: "moved", to, ...stayed, ...step });
    },

    remove(date) {
      if (!isDayLoaded(store.getState(), date)) return;
      visits.end();
      offerUndo(context, { code: "entry-deleted", date, ...applyChange(context, { [date]: EMPTY_DAY }) });
    },
  };
}
