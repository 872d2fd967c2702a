import { type DiaryYear, yearOf } from "../calendar/months";
import { countBefore, type DaySummaries } from "./summaries";

/** The years that have entries, newest first. */
export function yearsWithEntries(summaries: DaySummaries): DiaryYear[] {
  const years: DiaryYear[] = [];
  for (let summary = summaries[summaries.length - 1]; summary;) {
    years.push(yearOf(summary.date));
    summary = summaries[countBefore(summaries, yearOf(summary.date)) - 1];
  }
  return years;
}
