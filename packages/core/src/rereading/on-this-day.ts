import { type DiaryDate, isDiaryDate, shiftDate } from "../calendar/dates";
import { monthOf, shiftMonth } from "../calendar/months";
import { type DaySummaries, summaryOn } from "../stats/summaries";

export interface EarlierDays {
  apart: "years" | "month" | "week";
  /** Newest first. */
  dates: DiaryDate[];
}

/** The written days to recall on `date`: its own in earlier years, or else a month before, or else a week. */
export function earlierDays(summaries: DaySummaries, date: DiaryDate): EarlierDays {
  const isWritten = (day: DiaryDate): boolean => summaryOn(summaries, day)?.hasSentence ?? false;
  const thisYear = Number(date.slice(0, 4));
  const firstYear = Number((summaries[0]?.date ?? date).slice(0, 4));

  const standsInForLeapDay = date.endsWith("02-28") && !isDiaryDate(`${thisYear}-02-29`);
  const days = standsInForLeapDay ? ["02-29", "02-28"] : [date.slice(5)];
  const dates: DiaryDate[] = [];
  for (let year = thisYear - 1; year >= firstYear; year--) {
    dates.push(...days.map((day) => `${year}-${day}`).filter(isWritten));
  }
  if (dates.length > 0) return { apart: "years", dates };

  const sameDay = shiftMonth(monthOf(date), -1) + date.slice(7);
  const monthBefore = isDiaryDate(sameDay) ? sameDay : shiftDate(`${monthOf(date)}-01`, -1);
  if (isWritten(monthBefore)) return { apart: "month", dates: [monthBefore] };

  return { apart: "week", dates: [shiftDate(date, -7)].filter(isWritten) };
}
