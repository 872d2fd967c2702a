import type { DiaryDate } from "../calendar/dates";
import type { DaySummaries, DaySummary } from "../stats/summaries";

const isWrittenBefore = (today: DiaryDate) => (day: DaySummary) => day.hasSentence && day.date < today;

export function hasDayToReread(summaries: DaySummaries, today: DiaryDate): boolean {
  return summaries.some(isWrittenBefore(today));
}

/** A past day with a sentence, and not `last` if there is another. `chance` is from 0 up to 1. */
export function dayToReread(
  summaries: DaySummaries,
  today: DiaryDate,
  last: DiaryDate | undefined,
  chance: number,
): DiaryDate | undefined {
  const written = summaries.filter(isWrittenBefore(today));
  const others = written.length > 1 ? written.filter(({ date }) => date !== last) : written;
  return others[Math.floor(chance * others.length)]?.date;
}
