import { type DiaryDate, type DiaryMonth } from "../calendar/dates";
import { monthOf, shiftMonth } from "../calendar/months";

/** An entry without its words: all that the figures need. */
export interface DayMark {
  date: DiaryDate;
  hasSentence: boolean;
  score: number | null;
  taskCount: number;
}

/** One mark per entry, oldest first. */
export type Outline = readonly DayMark[];

export type Level = 0 | 1 | 2 | 3;

export function levelOf(mark: DayMark | undefined): Level {
  if (!mark) return 0;
  const scored = mark.score !== null;
  if (mark.hasSentence) return scored && mark.taskCount > 0 ? 3 : 2;
  return scored || mark.taskCount > 0 ? 1 : 0;
}

/** Whether a day of this level has a sentence. */
export function isWritten(level: Level): boolean {
  return level >= 2;
}

/** How many entries are dated before `date`. */
export function countBefore(outline: Outline, date: DiaryDate): number {
  let low = 0;
  let high = outline.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((outline[middle]?.date ?? "") < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function markOn(outline: Outline, date: DiaryDate): DayMark | undefined {
  const mark = outline[countBefore(outline, date)];
  return mark?.date === date ? mark : undefined;
}

/** The marks from `from` up to, but not including, `until`. */
export function marksBetween(outline: Outline, from: DiaryDate, until: DiaryDate): Outline {
  return outline.slice(countBefore(outline, from), countBefore(outline, until));
}

export function marksInMonth(outline: Outline, month: DiaryMonth): Outline {
  return marksBetween(outline, month, shiftMonth(month, 1));
}

/** The months that have entries, newest first. */
export function monthsWithEntries(outline: Outline): DiaryMonth[] {
  const months: DiaryMonth[] = [];
  for (let mark = outline[outline.length - 1]; mark;) {
    const month = monthOf(mark.date);
    months.push(month);
    mark = outline[countBefore(outline, month) - 1];
  }
  return months;
}

/** Adds, replaces or (at level 0) removes a mark. An unchanged outline is returned as the same array. */
export function withMark(outline: Outline, mark: DayMark): Outline {
  const old = markOn(outline, mark.date);
  const isEntry = levelOf(mark) > 0;
  const unchanged = old
    ? old.hasSentence === mark.hasSentence && old.score === mark.score && old.taskCount === mark.taskCount
    : !isEntry;
  if (unchanged) return outline;

  const next = outline.slice();
  next.splice(countBefore(outline, mark.date), old ? 1 : 0, ...(isEntry ? [mark] : []));
  return next;
}
