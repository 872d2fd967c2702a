import type { ClockTime } from "../records";
import { type DiaryDate, type DiaryMonth, shiftDate, type WeekStart } from "./dates";

/** How the phone is set up. Null stands for what it doesn't say. */
export interface Region {
  languageTag: string;
  country: string | null;
  uses24HourClock: boolean | null;
  weekStart: WeekStart;
}

/** English words and Latin digits, with a region's order, clock and separators. The examples are for the US. */
export interface Labels {
  /** "Wednesday" */
  weekday(date: DiaryDate): string;
  /** "W" */
  weekdayInitial(date: DiaryDate): string;
  /** "Wednesday 6" */
  dayOfMonth(date: DiaryDate): string;
  weekdays(weekStart: WeekStart): string[];
  /** "January" */
  monthName(month: DiaryMonth): string;
  /** "Jan" */
  shortMonthName(month: DiaryMonth): string;
  /** "J" */
  monthInitial(month: DiaryMonth): string;
  /** "Jan 2027" */
  shortMonth(month: DiaryMonth): string;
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

/** Built on first use and kept: building a formatter costs far more than using it. */
function dateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: string | number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant) =>
    (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })).format(
      new Date(instant),
    );
}

/** A tag that Intl accepts, whatever the system sent: "en_US", "en-US@posix" and "C" would each throw. */
function localeOf({ languageTag, country }: Region): string {
  const language = /^[a-z]{2,3}(?![a-z])/i.exec(languageTag)?.[0] ?? "en";
  return /^([a-z]{2}|\d{3})$/i.test(country ?? "") ? `${language}-${country}` : language;
}

function writesMonthFirst(locale: string): boolean {
  return /^(11|\p{L})/u.test(dateFormat(locale, { month: "long", day: "numeric" })("2001-11-22"));
}

function numberFormat(locale: string, decimals: number): Intl.NumberFormat {
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const regional = new Intl.NumberFormat(locale, options);
  return regional.format(1).startsWith("1") ? regional : new Intl.NumberFormat("en-US", options);
}

function createLabels(region: Region): Labels {
  const locale = localeOf(region);
  // Only these two are safe. For an English that Android lacks, as "en-JP", Hermes takes the phone's language.
  const english = writesMonthFirst(locale) ? "en-US" : "en-GB";
  const format = dateFormat.bind(null, english);
  const weekday = format({ weekday: "long" });
  const withYear = format({ year: "numeric", month: "long", day: "numeric" });
  const withoutYear = format({ month: "long", day: "numeric" });
  const is24Hour =
    region.uses24HourClock ?? !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12;
  const clock = is24Hour
    ? dateFormat("en-GB", { hour: "2-digit", minute: "2-digit" })
    : dateFormat("en-US", { hour: "numeric", minute: "2-digit" });
  const numbers: Intl.NumberFormat[] = [];

  const date: Labels["date"] = (day, today) =>
    (today?.startsWith(day.slice(0, 4)) ? withoutYear : withYear)(day);
  const number: Labels["number"] = (value, decimals = 0) =>
    (numbers[decimals] ??= numberFormat(locale, decimals)).format(value);

  return {
    weekday,
    weekdayInitial: format({ weekday: "narrow" }),
    dayOfMonth: (day) => `${weekday(day)} ${Number(day.slice(8))}`,
    shortMonthName: format({ month: "short" }),
    monthInitial: format({ month: "narrow" }),
    shortMonth: format({ year: "numeric", month: "short" }),
    weekdays: (weekStart) =>
      Array.from({ length: 7 }, (_, day) => weekday(shiftDate(A_SUNDAY, weekStart + day))),
    monthName: format({ month: "long" }),
    month: format({ year: "numeric", month: "long" }),
    shortDate: format({ month: "short", day: "numeric" }),
    date,
    fullDate: (day, today) => `${weekday(day)}, ${date(day, today)}`,
    // Engines differ in the space before "PM", and Hermes on Android can write midnight as 24.
    clock: ({ hour, minute }) =>
      clock(Date.UTC(2001, 0, 1, hour, minute))
        .replace(/\s/, " ")
        .replace(/^24/, "00"),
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
