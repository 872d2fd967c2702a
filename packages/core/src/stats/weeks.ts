import { type DiaryDate, shiftDate, startOfLastWeeks, type WeekStart } from "../calendar/dates";
import { summariesBetween, type DaySummaries } from "./summaries";

export const TREND_WEEKS = 12;

export interface WeekStats {
  start: DiaryDate;
  averageScore: number | null;
  tasks: number;
}

/** This week and the eleven before it, oldest first. */
export function weeklyStats(summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart): WeekStats[] {
  const first = startOfLastWeeks(today, TREND_WEEKS, weekStart);
  return Array.from({ length: TREND_WEEKS }, (_, week) => {
    const start = shiftDate(first, week * 7);
    const entries = summariesBetween(summaries, start, shiftDate(start, 7));
    return {
      start,
      averageScore: averageScoreOf(entries),
      tasks: sum(entries.map((summary) => summary.taskCount)),
    };
  });
}

/** The mean of the scored days to one decimal place; null when no day has a score. */
export function averageScoreOf(entries: DaySummaries): number | null {
  const scores = entries.flatMap((summary) => summary.score ?? []);
  return scores.length > 0 ? Math.round((sum(scores) * 10) / scores.length) / 10 : null;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
