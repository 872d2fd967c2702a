import { type DaySummary, type DayWords, type DiaryMonth, monthOf } from "@diary/core";

/** An entry, or a day that a search found. */
export type ListedDay = DaySummary | DayWords;

export const isFound = (day: ListedDay): day is DayWords => "sentence" in day;

/** A month's heading, or a day. */
export type MonthOrDay = DiaryMonth | ListedDay;

export function monthOfRow(row: MonthOrDay): DiaryMonth {
  return typeof row === "string" ? row : monthOf(row.date);
}

/** The days, with a heading where each month begins. */
export function withHeadings(days: readonly ListedDay[]): MonthOrDay[] {
  const rows: MonthOrDay[] = [];
  let month: DiaryMonth | undefined;
  for (const day of days) {
    if (!month || !day.date.startsWith(month)) rows.push((month = monthOf(day.date)));
    rows.push(day);
  }
  return rows;
}
