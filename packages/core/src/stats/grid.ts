import {
  dayNumber,
  type DiaryDate,
  placeInWeek,
  shiftDate,
  startOfLastWeeks,
  type WeekStart,
} from "../calendar/dates";
import type { DiaryYear } from "../calendar/months";
import { averageScoreOf } from "./scores";
import { type DaySummaries, summariesBetween } from "./summaries";

const GRID_WEEKS = 53;

/** Cell `i` is the date `i` days after `start`. It lies in column `i / 7` and row `i % 7`. */
export interface YearGrid {
  start: DiaryDate;
  /** The period's last date, which may be still to come. */
  end: DiaryDate;
  columns: number;
  /** The cells that are drawn. Those outside belong to another year, or to the future. */
  firstCell: number;
  lastCell: number;
  /** The entries of the drawn cells, and their stats. */
  entries: DaySummaries;
  daysWritten: number;
  averageScore: number | null;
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
    end,
    columns: Math.floor(cellOn({ start }, end) / 7) + 1,
    firstCell,
    lastCell: cellOn({ start }, last),
    entries,
    daysWritten: entries.filter((entry) => entry.hasSentence).length,
    averageScore: averageScoreOf(entries),
  };
}

export function cellOn({ start }: Pick<YearGrid, "start">, date: DiaryDate): number {
  return dayNumber(date) - dayNumber(start);
}
