import type { ClockTime } from "../records";
import { type DiaryDate, type DiaryMonth, shiftDate, type WeekStart } from "./dates";

/** How the phone is set up. Null stands for what it doesn't say. */
export interface Region {
  languageTag: string;
  country: string | null;
  uses24HourClock: boolean | null;
  weekStart: WeekStart;
}

/** English words, in the order and with the digits of a region. The examples are for the US. */
export interface Labels {
  /** "Wednesday" */
  weekday(date: DiaryDate): string;
  weekdays(weekStart: WeekStart): string[];
  /** "January" */
  monthName(month: DiaryMonth): string;
  /** "January 2027" */
  month(month: DiaryMonth): string;
  /** "Jan 6" */
  shortDate(date: DiaryDate): string;
  /** "January 6, 2027", without the year when it is that of `today`. */
  date(date: DiaryDate, today?: DiaryDate): string;
  /** The same after "Wednesday, ". */
  fullDate(date: DiaryDate, today?: DiaryDate): string;
  /** "9:00 PM" */
  clock(time: ClockTime): string;
  /** "1,000", "74.5" */
  number(value: number, decimals?: 0 | 1): string;
  /** "1 task", "2 tasks" */
  counted(count: number, one: string, many?: string): string;
}

const A_SUNDAY = "2023-01-01";

function createLabels({ languageTag, country, uses24HourClock }: Region): Labels {
  const locale = country ? `en-${country}` : "en";
  // Built on first use and kept: building a formatter costs far more than using it.
  function format(options: Intl.DateTimeFormatOptions): (instant: string | number) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })).format(
        new Date(instant),
      );
  }
  const weekday = format({ weekday: "long" });
  const withYear = format({ year: "numeric", month: "long", day: "numeric" });
  const withoutYear = format({ month: "long", day: "numeric" });
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? "h23" : "h12";
  const clock = format({ hour: "numeric", minute: "2-digit", hourCycle });
  const numbers: Intl.NumberFormat[] = [];

  const date: Labels["date"] = (day, today) =>
    (today?.startsWith(day.slice(0, 4)) ? withoutYear : withYear)(day);
  const number: Labels["number"] = (value, decimals = 0) =>
    (numbers[decimals] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    })).format(value);

  return {
    weekday,
    weekdays: (weekStart) =>
      Array.from({ length: 7 }, (_, day) => weekday(shiftDate(A_SUNDAY, weekStart + day))),
    monthName: format({ month: "long" }),
    month: format({ year: "numeric", month: "long" }),
    shortDate: format({ month: "short", day: "numeric" }),
    date,
    fullDate: (day, today) => `${weekday(day)}, ${date(day, today)}`,
    clock: ({ hour, minute }) => clock(Date.UTC(2001, 0, 1, hour, minute)),
    number,
    counted: (count, one, many = `${one}s`) => `${number(count)} ${count === 1 ? one : many}`,
  };
}

const known = new Map<string, Labels>();

/** The same region gives the same object, so asking again redraws nothing. */
export function labelsFor(region: Region): Labels {
  const key = JSON.stringify(region);
  const labels = known.get(key) ?? createLabels(region);
  known.set(key, labels);
  return labels;
}
