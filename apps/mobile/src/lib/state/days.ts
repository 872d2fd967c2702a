import { type Day, type DiaryDate, EMPTY_DAY, isUnfinished, monthOf, withSummary } from "@diary/core";

import type { ActionContext } from "./context";
import type { Months } from "./months";
import { type DiaryState, isDayLoaded, isEditable, latest, storedDay, without } from "./store";
import { dismissToast, toast } from "./toasts";

export interface Days {
  /** Makes a valid change due. Those of its parts that differ stay in `pending` until they commit. */
  change(date: DiaryDate, change: Partial<Day>): void;
  /** A later offer about the same `subject` of the day replaces this one. */
  offerUndo(date: DiaryDate, subject: string, message: string, undo: () => void): void;
  withdrawUndo(date: DiaryDate, subject: string): void;
  setScore(date: DiaryDate, score: number | null): void;
  /** Removes all that a day holds. It is the one change that a locked day allows. */
  remove(date: DiaryDate): void;
}

/** Keys and screen readers move a score one step at a time. Steps this close together are undone as one. */
const SCORE_STEP_MS = 2000;

export function createDays({ store, data, writes, events }: ActionContext, months: Months): Days {
  const hadSentence = new Set<DiaryDate>();
  events.on("reload", () => hadSentence.clear());
  let scoring: { date: DiaryDate; from: number | null; at: number } | undefined;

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
    const after = { ...before, ...written };
    store.setState((state) => afterCommit(state, date, after, written));
    if (before.sentence !== null) hadSentence.add(date);
    const isFirstSentence = after.sentence !== null && !hadSentence.has(date);
    events.emit("commit", { date, before, after, isFirstSentence });
  }

  function change(date: DiaryDate, parts: Partial<Day>): void {
    const state = store.getState();
    const changed = Object.entries(parts).filter(
      ([part, value]) => value !== latest(state, date, part as keyof Day),
    );
    if (changed.length === 0) return;
    store.setState({
      pending: { ...state.pending, [date]: { ...state.pending[date], ...Object.fromEntries(changed) } },
    });
    writes.run(date, () => write(date));
  }

  function offerUndo(date: DiaryDate, subject: string, message: string, undo: () => void): void {
    // The day may have left memory since. If it can't be read back now, the offer stands.
    const onLoaded = (): void =>
      isDayLoaded(store.getState(), date) ? undo() : offerUndo(date, subject, message, undo);
    toast(message, { key: `${date} ${subject}`, undo: () => void months.load(date).then(onLoaded) });
  }

  const withdrawUndo = (date: DiaryDate, subject: string): void => dismissToast(`${date} ${subject}`);

  return {
    change,
    offerUndo,
    withdrawUndo,

    setScore(date, score) {
      const state = store.getState();
      const old = latest(state, date, "score");
      if (!isEditable(state, date) || score === old) return;
      change(date, { score });

      const isStep = score !== null && old !== null && Math.abs(score - old) === 1;
      const from =
        isStep && scoring?.date === date && Date.now() - scoring.at < SCORE_STEP_MS ? scoring.from : old;
      scoring = { date, from, at: Date.now() };
      if (from === null || (score !== null && date >= state.shownDate)) return withdrawUndo(date, "score");
      const message = score === null ? "Score cleared" : `Score changed from ${from}`;
      offerUndo(date, "score", message, () => change(date, { score: from }));
    },

    remove(date) {
      const state = store.getState();
      if (!isDayLoaded(state, date)) return;
      const day = { ...storedDay(state, date), ...state.pending[date] };
      store.setState({ drafts: without(state.drafts, date), titleDrafts: without(state.titleDrafts, date) });
      change(date, EMPTY_DAY);
      offerUndo(date, "entry", "Entry deleted", () => change(date, day));
    },
  };
}

function afterCommit(
  state: DiaryState,
  date: DiaryDate,
  day: Day,
  written: Partial<Day>,
): Partial<DiaryState> {
  const month = monthOf(date);
  const summary = { date, hasSentence: day.sentence !== null, score: day.score, taskCount: day.tasks.length };
  const others = state.unfinishedDates.filter((each) => each !== date);
  return {
    months: { ...state.months, [month]: { ...state.months[month], [date]: day } },
    summaries: withSummary(state.summaries, summary),
    unfinishedDates: day.kept.some(isUnfinished) ? [...others, date].sort() : others,
    // A change made during the write stays pending for the next one.
    pending: state.pending[date] === written ? without(state.pending, date) : state.pending,
    failing: without(state.failing, date),
  };
}
