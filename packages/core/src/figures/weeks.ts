import { type DiaryDate, shiftDate, startOfLastWeeks, type WeekStart } from "../calendar/dates";
import { marksBetween, type Outline } from "./outline";

export const TREND_WEEKS = 12;

export interface WeekFigures {
  start: DiaryDate;
  /** The mean of the scored days to one decimal place; null when no day has a score. */
  averageScore: number | null;
  tasks: number;
}

/** This week and the eleven before it, oldest first. */
export function weeklyFigures(outline: Outline, today: DiaryDate, weekStart: WeekStart): WeekFigures[] {
  const first = startOfLastWeeks(today, TREND_WEEKS, weekStart);
  return Array.from({ length: TREND_WEEKS }, (_, week) => {
    const start = shiftDate(first, week * 7);
    const marks = marksBetween(outline, start, shiftDate(start, 7));
    const scores = marks.flatMap((mark) => mark.score ?? []);
    return {
      start,
      averageScore: scores.length > 0 ? Math.round((sum(scores) * 10) / scores.length) / 10 : null,
      tasks: sum(marks.map((mark) => mark.taskCount)),
    };
  });
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
