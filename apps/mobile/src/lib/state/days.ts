import { type DiaryDate, monthOf, withMark } from "@diary/core";

import type { Day } from "@/lib/data";

import { createRetrier } from "./retries";
import { type DiaryState, isDayRead, isEditable, latest, storedDay, without, type Workings } from "./store";

export interface Days {
  /** Reads the words of a date's month unless they are in memory. Resolves after the first try; retries go on. */
  read(date: DiaryDate): Promise<void>;
  /** Makes a valid change due. It stays in `pending` until it commits. */
  change(date: DiaryDate, change: Partial<Day>): void;
  setScore(date: DiaryDate, score: number | null): void;
}

export function createDays(
  { store, data, writes }: Workings,
  onSentenceCommit: (date: DiaryDate, before: string | null, after: string | null) => void,
): Days {
  const reads = createRetrier("Couldn't read your diary, retrying");

  async function write(date: DiaryDate): Promise<void> {
    const written = store.getState().pending[date];
    if (!written) return;
    try {
      await data.writeDay(date, written);
    } catch (error) {
      store.setState(({ failing }) => ({ failing: { ...failing, [date]: true } }));
      throw error;
    }
    const before = storedDay(store.getState(), date).sentence;
    store.setState((state) => afterCommit(state, date, written));
    if (written.sentence !== undefined && written.sentence !== before)
      onSentenceCommit(date, before, written.sentence);
  }

  function change(date: DiaryDate, parts: Partial<Day>): void {
    store.setState(({ pending }) => ({ pending: { ...pending, [date]: { ...pending[date], ...parts } } }));
    writes.run(date, () => write(date));
  }

  return {
    change,

    async read(date) {
      const month = monthOf(date);
      const isRead = (): boolean => isDayRead(store.getState(), date);
      if (isRead()) return;
      reads.run(month, async () => {
        if (isRead()) return;
        const days = await data.readMonth(month);
        store.setState(({ months }) => ({ months: { ...months, [month]: days } }));
      });
      await reads.settle();
    },

    setScore(date, score) {
      const state = store.getState();
      if (isEditable(state, date) && score !== latest(state, date, "score")) change(date, { score });
    },
  };
}

function afterCommit(state: DiaryState, date: DiaryDate, written: Partial<Day>): Partial<DiaryState> {
  const day = { ...storedDay(state, date), ...written };
  const month = monthOf(date);
  const mark = { date, hasSentence: day.sentence !== null, score: day.score, taskCount: day.tasks.length };
  return {
    months: { ...state.months, [month]: { ...state.months[month], [date]: day } },
    outline: withMark(state.outline, mark),
    // A change made during the write stays pending for the next one.
    pending: state.pending[date] === written ? without(state.pending, date) : state.pending,
    failing: without(state.failing, date),
  };
}
