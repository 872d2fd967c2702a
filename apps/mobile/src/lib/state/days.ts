import { type Day, type DiaryDate, monthOf, withSummary } from "@diary/core";

import type { ActionContext } from "./context";
import { type DiaryState, isEditable, latest, storedDay, without } from "./store";

export interface Days {
  /** Makes a valid change due. It stays in `pending` until it commits. */
  change(date: DiaryDate, change: Partial<Day>): void;
  setScore(date: DiaryDate, score: number | null): void;
}

export function createDays({ store, data, writes, events }: ActionContext): Days {
  const hadSentence = new Set<DiaryDate>();
  events.on("reload", () => hadSentence.clear());

  async function write(date: DiaryDate): Promise<void> {
    const written = store.getState().pending[date];
    if (!written) return;
    try {
      await data.writeDay(date, written);
    } catch (error) {
      store.setState(({ failing }) => ({ failing: { ...failing, [date]: true } }));
      throw error;
    }
    const before = storedDay(store.getState(), date);
    store.setState((state) => afterCommit(state, date, written));
    const after = storedDay(store.getState(), date);
    if (before.sentence !== null) hadSentence.add(date);
    const isFirstSentence = after.sentence !== null && !hadSentence.has(date);
    events.emit("commit", { date, before, after, isFirstSentence });
  }

  function change(date: DiaryDate, parts: Partial<Day>): void {
    store.setState(({ pending }) => ({ pending: { ...pending, [date]: { ...pending[date], ...parts } } }));
    writes.run(date, () => write(date));
  }

  return {
    change,

    setScore(date, score) {
      const state = store.getState();
      if (isEditable(state, date) && score !== latest(state, date, "score")) change(date, { score });
    },
  };
}

function afterCommit(state: DiaryState, date: DiaryDate, written: Partial<Day>): Partial<DiaryState> {
  const day = { ...storedDay(state, date), ...written };
  const month = monthOf(date);
  const summary = { date, hasSentence: day.sentence !== null, score: day.score, taskCount: day.tasks.length };
  return {
    months: { ...state.months, [month]: { ...state.months[month], [date]: day } },
    summaries: withSummary(state.summaries, summary),
    // A change made during the write stays pending for the next one.
    pending: state.pending[date] === written ? without(state.pending, date) : state.pending,
    failing: without(state.failing, date),
  };
}
