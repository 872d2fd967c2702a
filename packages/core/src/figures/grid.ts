import {
  dayNumber,
  type DiaryDate,
  type DiaryMonth,
  shiftDate,
  startOfLastWeeks,
  type WeekStart,
} from "../calendar/dates";
import { monthOf } from "../calendar/months";
import { type Level, levelOf, summariesBetween, type DaySummaries } from "./summaries";

export const GRID_WEEKS = 53;

export interface YearGrid {
  start: DiaryDate;
  /** One level per day from `start` to today. Cell `i` lies in column `i / 7` and row `i % 7`. */
  levels: Level[];
  months: { column: number; month: DiaryMonth }[];
}

/** The level of each day from `first` to `last`, both included. */
export function levelsBetween(summaries: DaySummaries, first: DiaryDate, last: DiaryDate): Level[] {
  const origin = dayNumber(first);
  const levels = new Array<Level>(dayNumber(last) - origin + 1).fill(0);
  for (const summary of summariesBetween(summaries, first, shiftDate(last, 1))) {
    levels[dayNumber(summary.date) - origin] = levelOf(summary);
  }
  return levels;
}

export function buildYearGrid(summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart): YearGrid {
  const start = startOfLastWeeks(today, GRID_WEEKS, weekStart);
  const levels = levelsBetween(summaries, start, today);

  // A month is named over the column that holds its first day.
  const months: YearGrid["months"] = [];
  let named = monthOf(shiftDate(start, -1));
  for (let column = 0; column < GRID_WEEKS; column++) {
    const month = monthOf(shiftDate(start, Math.min(column * 7 + 6, levels.length - 1)));
    if (month !== named) months.push({ column, month });
    named = month;
  }
  return { start, levels, months };
}

export function cellPosition(cell: number): { column: number; row: number } {
  return { column: Math.floor(cell / 7), row: cell % 7 };
}

/** The cell under a point measured in cells from the top left; null outside the grid or in the future. */
export function cellAt(grid: YearGrid, x: number, y: number): number | null {
  const cell = Math.floor(x) * 7 + Math.floor(y);
  return x >= 0 && y >= 0 && y < 7 && cell < grid.levels.length ? cell : null;
}
