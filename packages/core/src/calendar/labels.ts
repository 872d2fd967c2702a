import { type Language, type LanguageChoice, matchLanguage } from "../languages";
import type { ClockTime } from "../records";
import { type DiaryDate, type DiaryMonth, shiftDate, type WeekStart } from "./dates";
import { type DiaryYear, yearOf } from "./months";
import { dateLocales, has24HourClock, numberLocales, type Region } from "./region";

/**
 * A language's words and Latin digits, with a region's order, clock and separators. The examples are for the US.
 * Names are written as inside a sentence, which for many languages is in lower case: see `withCapital`.
 */
export interface Labels {
  language: Language;
  /** The locales that `number` uses, for whatever else formats a number. */
  numberLocales: string[];
  /** "Wednesday" */
  weekday(date: DiaryDate): string;
  /** "W" */
  weekdayInitial(date: DiaryDate): string;
  /** "Wednesday 6" */
  dayOfMonth(date: DiaryDate): string;
  weekdays(weekStart: WeekStart, width?: "long" | "short" | "narrow"): string[];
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
  /** "2027" */
  year(year: DiaryYear): string;
  /** "Jan 6" */
  shortDate(date: DiaryDate): string;
  /** "January 6, 2027", without the year when it is that of `today`. */
  date(date: DiaryDate, today?: DiaryDate): string;
  /** The same with its weekday. */
  fullDate(date: DiaryDate, today?: DiaryDate): string;
  /** "9:00 PM" */
  clock(time: ClockTime): string;
  /** "1,000", "74.5" */
  number(value: number, decimals?: 0 | 1): string;
}

/** For a title or a sentence that can begin with a weekday or a month: "mardi" becomes "Mardi". */
export function withCapital(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const A_SUNDAY = "2023-01-01";
/** Russian's abbreviation of "year". Its dot would double the one that ends a sentence. */
const YEAR_MARK = /\sг\.$/;

/** Built on first use and kept: building a formatter costs far more than using it. */
function dateFormat(
  locales: string[],
  options: Intl.DateTimeFormatOptions,
): (instant: string | number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant) => {
    formatter ??= new Intl.DateTimeFormat(locales, { ...options, timeZone: "UTC" });
    return formatter.format(new Date(instant)).replace(YEAR_MARK, "");
  };
}

function dayFormat(locales: string[], options: Intl.DateTimeFormatOptions): Labels["date"] {
  const withoutYear = dateFormat(locales, options);
  const withYear = dateFormat(locales, { ...options, year: "numeric" });
  return (date, today) => (today?.startsWith(yearOf(date)) ? withoutYear : withYear)(date);
}

function clockFormat(locales: string[], region: Region): Labels["clock"] {
  let format: ReturnType<typeof dateFormat> | undefined;
  return ({ hour, minute }) => {
    format ??= has24HourClock(region)
      ? dateFormat(["en-GB"], { hour: "2-digit", minute: "2-digit" })
      : dateFormat(locales, { hour: "numeric", minute: "2-digit", hourCycle: "h12" });
    // Engines differ in the space before "PM", and Hermes on Android can write midnight as 24.
    return format(Date.UTC(2001, 0, 1, hour, minute))
      .replace(/\s/g, " ")
      .replace(/^24/, "00");
  };
}

function createLabels(region: Region, choice: LanguageChoice): Labels {
  const language =
    choice === "system" ? matchLanguage([region.languageTag, ...(region.otherLanguageTags ?? [])]) : choice;
  const isEnglish = language === "en";
  const numbersItsMonths = /^(ja|zh|ko)/.test(language);
  const forDates = dateLocales(language, region);
  const forNumbers = numberLocales(language, region);
  const format = dateFormat.bind(null, forDates);
  const weekdays = {
    long: format({ weekday: "long" }),
    short: format({ weekday: "short" }),
    narrow: format({ weekday: "narrow" }),
  };
  const day = format({ day: "numeric" });
  const numbers: Intl.NumberFormat[] = [];

  return {
    language,
    numberLocales: forNumbers,
    weekday: weekdays.long,
    weekdayInitial: weekdays.narrow,
    // Intl runs the two together in Japanese and Chinese, and its American pattern is "6 Wednesday".
    dayOfMonth: numbersItsMonths
      ? (date) => `${day(date)} ${weekdays.long(date)}`
      : dateFormat(isEnglish ? ["en-GB"] : forDates, { weekday: "long", day: "numeric" }),
    weekdays: (weekStart, width = "long") =>
      Array.from({ length: 7 }, (_, day) => weekdays[width](shiftDate(A_SUNDAY, weekStart + day))),
    monthName: format({ month: "long" }),
    shortMonthName: format({ month: "short" }),
    monthInitial: numbersItsMonths ? dateFormat(["en"], { month: "numeric" }) : format({ month: "narrow" }),
    shortMonth: format({ year: "numeric", month: "short" }),
    month: format({ year: "numeric", month: "long" }),
    year: format({ year: "numeric" }),
    shortDate: format({ month: "short", day: "numeric" }),
    date: dayFormat(forDates, { month: "long", day: "numeric" }),
    fullDate: dayFormat(forDates, { weekday: "long", month: "long", day: "numeric" }),
    clock: clockFormat(isEnglish ? ["en-US"] : forDates, region),
    number: (value, decimals = 0) =>
      (numbers[decimals] ??= new Intl.NumberFormat(forNumbers, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      })).format(value),
  };
}

const known = new Map<string, Labels>();

/** The same region and choice give the same object, so asking again redraws nothing. */
export function labelsFor(region: Region, choice: LanguageChoice = "system"): Labels {
  const key = choice + JSON.stringify(region);
  const labels = known.get(key) ?? createLabels(region, choice);
  known.set(key, labels);
  return labels;
}
