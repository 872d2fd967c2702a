import { type DiaryYear, yearOf } from "../calendar/months";
import { countBefore, type Dated, type DaySummaries, summariesBetween } from "./summaries";

/** The years that have entries, newest first. */
export function yearsWithEntries(summaries: readonly Dated[]): DiaryYear[] {
  const years: DiaryYear[] = [];
  for (let summary = summaries[summaries.length - 1]; summary;) {
    years.push(yearOf(summary.date));
    summary = summaries[countBefore(summaries, yearOf(summary.date)) - 1];
  }
  return years;
}

export function summariesInYear(summaries: DaySummaries, year: DiaryYear): DaySummaries {
  return summariesBetween(summaries, `${year}-01`, `${year}-13`);
}
