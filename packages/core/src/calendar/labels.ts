import { type DiaryDate, type DiaryMonth, weekdayOf, type WeekStart } from "./dates";

const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);

export function weekdayName(date: DiaryDate): string {
  return WEEKDAYS[weekdayOf(date)] ?? "";
}

export function weekdayNames(weekStart: WeekStart): string[] {
  return [...WEEKDAYS.slice(weekStart), ...WEEKDAYS.slice(0, weekStart)];
}

export function monthName(dateOrMonth: DiaryDate | DiaryMonth): string {
  return MONTHS[Number(dateOrMonth.slice(5, 7)) - 1] ?? "";
}

/** "January 2027" */
export function monthLabel(month: DiaryMonth): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** "January 6", with the year when it is not today's. */
export function dateLabel(date: DiaryDate, today: DiaryDate): string {
  const year = date.slice(0, 4);
  return `${monthName(date)} ${Number(date.slice(8))}${today.startsWith(year) ? "" : `, ${year}`}`;
}

/** "Wednesday, January 6" */
export function fullDateLabel(date: DiaryDate, today: DiaryDate): string {
  return `${weekdayName(date)}, ${dateLabel(date, today)}`;
}

/** "21:00" */
export function clockLabel({ hour, minute }: { hour: number; minute: number }): string {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** "1 task", "2 tasks" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
