import {
  dayNumber,
  type DiaryDate,
  type DiaryMonth,
  placeInWeek,
  shiftDate,
  startOfLastWeeks,
  type WeekStart,
} from "../calendar/dates";
import { type DiaryYear, monthOf, shiftMonth } from "../calendar/months";
import { type DaySummaries, type DaySummary, type Level, summariesBetween } from "./summaries";
import { averageScoreOf } from "./weeks";

export const GRID_WEEKS = 53;

/** The legend of the levels 0 to 3. */
export const LEVEL_NAMES = [
  "No entry",
  "Only a score or tasks",
  "A sentence",
  "Sentence, score and tasks",
] as const;

/** The lowest and highest score of the shades 1 to 3. */
export const SCORE_BANDS = [
  [0, 39],
  [40, 69],
  [70, 100],
] as const;

export interface GridMonth {
  month: DiaryMonth;
  /** Where its name starts, and how many columns the name may cover. */
  column: number;
  span: number;
  withYear: boolean;
}

/** Cell `i` is the date `i` days after `start`. It lies in column `i / 7` and row `i % 7`. */
export interface YearGrid {
  start: DiaryDate;
  columns: number;
  /** The cells that are drawn. Those outside belong to another year, or to the future. */
  firstCell: number;
  lastCell: number;
  months: GridMonth[];
  /** The entries of the drawn cells, and their stats. */
  entries: DaySummaries;
  daysWritten: number;
  averageScore: number | null;
}

/** A day's shade in the grid by score; 0 without a score. */
export function scoreShade({ score }: DaySummary): Level {
  return SCORE_BANDS.filter(([lowest]) => score !== null && score >= lowest).length as Level;
}

/** A calendar year, or without one the last 53 weeks. Either stops at today. */
export function buildYearGrid(
  summaries: DaySummaries,
  today: DiaryDate,
  weekStart: WeekStart,
  year: DiaryYear | null = null,
): YearGrid {
  const first = year ? `${year}-01-01` : startOfLastWeeks(today, GRID_WEEKS, weekStart);
  const end = year ? `${year}-12-31` : today;
  const last = end < today ? end : today;
  const firstCell = placeInWeek(first, weekStart);
  const start = shiftDate(first, -firstCell);
  const entries = summariesBetween(summaries, first, shiftDate(last, 1));
  return {
    start,
    columns: cellPosition(cellOn({ start }, end)).column + 1,
    firstCell,
    lastCell: cellOn({ start }, last),
    months: nameMonths(start, monthOf(first), monthOf(end)),
    entries,
    daysWritten: entries.filter((entry) => entry.hasSentence).length,
    averageScore: averageScoreOf(entries),
  };
}

/** A month is named over the column of its first day, or as soon after as the name before it leaves room. */
function nameMonths(start: DiaryDate, first: DiaryMonth, last: DiaryMonth): GridMonth[] {
  const months: GridMonth[] = [];
  const after = shiftMonth(last, 1);
  let free = 0;
  for (let month = first; month !== after; month = shiftMonth(month, 1)) {
    const withYear = month === first || month.endsWith("-01");
    const column = Math.max(free, cellPosition(cellOn({ start }, `${month}-01`)).column);
    const span = withYear ? 3 : 2;
    months.push({ month, column, span, withYear });
    free = column + span;
  }
  return months;
}

export function cellOn({ start }: Pick<YearGrid, "start">, date: DiaryDate): number {
  return dayNumber(date) - dayNumber(start);
}

export function cellPosition(cell: number): { column: number; row: number } {
  return { column: Math.floor(cell / 7), row: cell % 7 };
}

/** The cell under a point measured in cells from the top left; null where none is drawn. */
export function cellAt(grid: YearGrid, x: number, y: number): number | null {
  const cell = Math.floor(x) * 7 + Math.floor(y);
  return y >= 0 && y < 7 && cell >= grid.firstCell && cell <= grid.lastCell ? cell : null;
}
