import { type DiaryDate, type DiaryMonth, shiftDate } from "../calendar/dates";
import { shiftMonth } from "../calendar/months";

/** An entry without its words: all that the stats need. */
export interface DaySummary {
  date: DiaryDate;
  hasSentence: boolean;
  score: number | null;
  taskCount: number;
}

/** One summary per entry, oldest first. */
export type DaySummaries = readonly DaySummary[];

export type Dated = Pick<DaySummary, "date">;

export type Level = 0 | 1 | 2 | 3;

export function levelOf(summary: DaySummary | undefined): Level {
  if (!summary) return 0;
  const scored = summary.score !== null;
  if (summary.hasSentence) return scored && summary.taskCount > 0 ? 3 : 2;
  return scored || summary.taskCount > 0 ? 1 : 0;
}

/** Whether a day of this level has a sentence. */
export function isWritten(level: Level): boolean {
  return level >= 2;
}

/** How many entries are dated before `date`. */
export function countBefore(summaries: readonly Dated[], date: DiaryDate): number {
  let low = 0;
  let high = summaries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((summaries[middle]?.date ?? "") < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function summaryOn(summaries: DaySummaries, date: DiaryDate): DaySummary | undefined {
  const summary = summaries[countBefore(summaries, date)];
  return summary?.date === date ? summary : undefined;
}

/** The entries from `from` up to, but not including, `until`. */
export function summariesBetween<Entry extends Dated>(
  summaries: readonly Entry[],
  from: DiaryDate,
  until: DiaryDate,
): Entry[] {
  return summaries.slice(countBefore(summaries, from), countBefore(summaries, until));
}

/** Without the entries dated after today, which a flight west or a wrong clock leaves behind. */
export function summariesUpTo(summaries: DaySummaries, today: DiaryDate): DaySummaries {
  return summariesBetween(summaries, "", shiftDate(today, 1));
}

export function summariesInMonth<Entry extends Dated>(
  summaries: readonly Entry[],
  month: DiaryMonth,
): Entry[] {
  return summariesBetween(summaries, month, shiftMonth(month, 1));
}

/** Adds, replaces or (at level 0) removes a summary. With no change, it returns the same array. */
export function withSummary(summaries: DaySummaries, summary: DaySummary): DaySummaries {
  const old = summaryOn(summaries, summary.date);
  const isEntry = levelOf(summary) > 0;
  const unchanged = old
    ? old.hasSentence === summary.hasSentence &&
      old.score === summary.score &&
      old.taskCount === summary.taskCount
    : !isEntry;
  if (unchanged) return summaries;

  const next = summaries.slice();
  next.splice(countBefore(summaries, summary.date), old ? 1 : 0, ...(isEntry ? [summary] : []));
  return next;
}
