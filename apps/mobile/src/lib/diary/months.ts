import { type DiaryDate, type DiaryMonth, monthOf } from "@diary/core";

import type { ActionContext } from "./context";
import { createRetrier } from "@/lib/editing/retries";
import type { DiaryState } from "./store";

/** How many months stay after their last use, so that turning back reads nothing. */
const SPARE_MONTHS = 8;

export interface Months {
  /** Reads the words of a date's month, and keeps them in memory until the result is called. */
  hold(date: DiaryDate): () => void;
  /** Reads them for an edit that follows at once. Resolves after the first try; retries go on. */
  load(date: DiaryDate): Promise<void>;
}

export function createMonths({ store, data, events }: ActionContext): Months {
  const reads = createRetrier({ code: "read-failed" });
  const holds = new Set<{ month: DiaryMonth }>();
  let spare: DiaryMonth[] = [];

  const isLoaded = (month: DiaryMonth): boolean => month in store.getState().months;

  function stillNeeded(state: DiaryState): DiaryState["months"] {
    const undoable = state.history.flatMap((undo) => ("change" in undo ? undo.change : []));
    const edited = [state.drafts, ...state.pending, ...undoable].flatMap(Object.keys);
    const needed = new Set([state.today, state.shownDate, ...edited].map(monthOf).concat(spare));
    holds.forEach(({ month }) => needed.add(month));
    return Object.fromEntries(Object.entries(state.months).filter(([month]) => needed.has(month)));
  }

  function read(month: DiaryMonth): void {
    if (isLoaded(month)) return;
    reads.run(month, async () => {
      if (isLoaded(month)) return;
      const days = await data.readMonth(month);
      store.setState((state) => ({ months: { ...stillNeeded(state), [month]: days } }));
    });
  }

  function hold(date: DiaryDate): () => void {
    const held = { month: monthOf(date) };
    holds.add(held);
    read(held.month);
    return () => {
      holds.delete(held);
      spare = [...new Set([held.month, ...spare])].slice(0, SPARE_MONTHS);
    };
  }

  events.on("reload", () => holds.forEach(({ month }) => read(month)));

  return {
    hold,

    async load(date) {
      const release = hold(date);
      if (!isLoaded(monthOf(date))) await reads.settle();
      // A timer runs only after the caller has had its turn.
      setTimeout(release, 0);
    },
  };
}
