import type { Labels } from "../calendar/labels";
import { type DiaryYear, yearOf } from "../calendar/months";
import type { YearGrid } from "./grid";
import { countBefore, type DaySummaries, summariesBetween } from "./summaries";

/** The years that have entries, newest first. */
export function yearsWithEntries(summaries: DaySummaries): DiaryYear[] {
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

/** "301 days written · average score 68.4" */
export function describeYear({ daysWritten, averageScore }: YearGrid, labels: Labels): string {
  const written = `${labels.counted(daysWritten, "day")} written`;
  return averageScore === null ? written : `${written} · average score ${labels.number(averageScore, 1)}`;
}
