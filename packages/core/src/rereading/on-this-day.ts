import { type DiaryDate, isDiaryDate, shiftDate } from "../calendar/dates";
import { monthOf, shiftMonth, yearOf } from "../calendar/months";
import { type DaySummaries, summaryOn } from "../stats/summaries";
import { yearsWithEntries } from "../stats/years";

export interface RecalledDays {
  apart: "years" | "month" | "week";
  /** The nearest, which of two is the earlier. Then the rest, newest first. */
  dates: DiaryDate[];
}

export function yearsApart(one: DiaryDate, other: DiaryDate): number {
  return Math.abs(Number(yearOf(one)) - Number(yearOf(other)));
}

/** The written days to recall on `date`: its own in other years, or else a month before, or else a week. */
export function daysToRecall(summaries: DaySummaries, date: DiaryDate): RecalledDays {
  const isWritten = (day: DiaryDate): boolean => summaryOn(summaries, day)?.hasSentence ?? false;

  const standsInForLeapDay = date.endsWith("02-28") && !isDiaryDate(`${yearOf(date)}-02-29`);
  const days = standsInForLeapDay ? ["02-29", "02-28"] : [date.slice(5)];
  const dates = yearsWithEntries(summaries)
    .flatMap((year) => days.map((day) => `${year}-${day}`))
    .filter((day) => day !== date && isWritten(day));
  if (dates.length > 0) {
    const nearest = dates.reduce((best, day) =>
      yearsApart(day, date) <= yearsApart(best, date) ? day : best,
    );
    return { apart: "years", dates: [...new Set([nearest, ...dates])] };
  }

  const sameDay = shiftMonth(monthOf(date), -1) + date.slice(7);
  const monthBefore = isDiaryDate(sameDay) ? sameDay : shiftDate(`${monthOf(date)}-01`, -1);
  if (isWritten(monthBefore)) return { apart: "month", dates: [monthBefore] };

  return { apart: "week", dates: [shiftDate(date, -7)].filter(isWritten) };
}
