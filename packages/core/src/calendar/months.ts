import { dayNumber, type DiaryDate, type DiaryMonth, placeInWeek, shiftDate, type WeekStart } from "./dates";

/** A calendar year, YYYY. */
export type DiaryYear = string;

export function yearOf(date: DiaryDate | DiaryMonth): DiaryYear {
  return date.slice(0, 4);
}

export function monthOf(date: DiaryDate): DiaryMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: DiaryMonth, months: number): DiaryMonth {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

/** A month as rows of seven, with null for the places before its first day and after its last. */
export function monthRows(month: DiaryMonth, weekStart: WeekStart): (DiaryDate | null)[][] {
  const first = `${month}-01`;
  const length = dayNumber(`${shiftMonth(month, 1)}-01`) - dayNumber(first);
  const blanks = placeInWeek(first, weekStart);
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => {
      const offset = row * 7 + column - blanks;
      return offset >= 0 && offset < length ? shiftDate(first, offset) : null;
    }),
  );
}
