import { type DiaryDate, shiftDate, startOfLastWeeks, type WeekStart } from "../calendar/dates";
import { type DiaryYear, shiftMonth } from "../calendar/months";
import { averageScoreOf } from "./scores";
import { type DaySummaries, summariesBetween, summariesInMonth, summariesUpTo } from "./summaries";

const TREND_WEEKS = 12;

/** A week or a month of a chart. As in the grid, days after today don't count. */
export interface TrendPoint {
  start: DiaryDate;
  averageScore: number | null;
  tasks: number;
}

function pointOf(start: DiaryDate, entries: DaySummaries, today: DiaryDate): TrendPoint {
  const lived = summariesUpTo(entries, today);
  const tasks = lived.reduce((total, { taskCount }) => total + taskCount, 0);
  return { start, averageScore: averageScoreOf(lived), tasks };
}

/** This week and the eleven before it, oldest first. */
export function weeklyStats(summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart): TrendPoint[] {
  const first = startOfLastWeeks(today, TREND_WEEKS, weekStart);
  return Array.from({ length: TREND_WEEKS }, (_, week) => {
    const start = shiftDate(first, week * 7);
    return pointOf(start, summariesBetween(summaries, start, shiftDate(start, 7)), today);
  });
}

/** January to December. */
export function monthlyStats(summaries: DaySummaries, today: DiaryDate, year: DiaryYear): TrendPoint[] {
  return Array.from({ length: 12 }, (_, index) => {
    const month = shiftMonth(`${year}-01`, index);
    return pointOf(`${month}-01`, summariesInMonth(summaries, month), today);
  });
}
