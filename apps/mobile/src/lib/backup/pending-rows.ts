import type { DiaryDate } from "@diary/core";

import { type DayRows, rowsOfDays } from "@/lib/data";
import { type DiaryState, isEntryPending, latestDay } from "@/lib/diary/store";

export const pendingDates = (state: DiaryState): DiaryDate[] => state.pending.flatMap(Object.keys);

/** The stored rows as they will be once the changes that are pending on `dates` commit, in no order. */
export function withPending(stored: DayRows, state: DiaryState, dates: DiaryDate[], now: string): DayRows {
  const unsaved = rowsOfDays(Object.fromEntries(dates.map((date) => [date, latestDay(state, date)])), now);
  const entries = unsaved.dayEntries.map((entry) => {
    const old = stored.dayEntries.find(({ date }) => date === entry.date) ?? entry;
    return isEntryPending(state, entry.date) ? { ...entry, createdAt: old.createdAt } : old;
  });
  const isUntouched = ({ date }: { date: DiaryDate }): boolean => !dates.includes(date);
  return {
    dayEntries: stored.dayEntries.filter(isUntouched).concat(entries),
    tasks: stored.tasks.filter(isUntouched).concat(unsaved.tasks),
    keptTexts: stored.keptTexts.filter(isUntouched).concat(unsaved.keptTexts),
  };
}
