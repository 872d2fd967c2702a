import { dayNumber, type DiaryDate } from "../calendar/dates";
import type { DaySummaries } from "./summaries";

export interface Streaks {
  current: number;
  longest: number;
}

/** Runs of consecutive dates with a sentence. Dates after today count only towards the longest. */
export function countStreaks(summaries: DaySummaries, today: DiaryDate): Streaks {
  const todayNumber = dayNumber(today);
  let current = 0;
  let longest = 0;
  let run = 0;
  let previous = NaN;
  for (const summary of summaries) {
    if (!summary.hasSentence) continue;
    const day = dayNumber(summary.date);
    run = day === previous + 1 ? run + 1 : 1;
    previous = day;
    if (run > longest) longest = run;
    if (day === todayNumber || day === todayNumber - 1) current = run;
  }
  return { current, longest };
}
