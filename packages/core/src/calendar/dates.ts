/** A local calendar date, YYYY-MM-DD. These sort as text. */
export type DiaryDate = string;

/** A calendar month, YYYY-MM. */
export type DiaryMonth = string;

/** Sunday is 0 and Monday is 1. */
export type WeekStart = 0 | 1;

const DAY_MS = 86_400_000;

const twoDigits = (text: string, at: number): number =>
  (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;

/** Days since 1970-01-01. Plain arithmetic, as streaks call it for every entry and Hermes's `Date` is slow. */
export function dayNumber(date: DiaryDate): number {
  const month = twoDigits(date, 5);
  // Years begin in March here, which puts the leap day last.
  const year = twoDigits(date, 0) * 100 + twoDigits(date, 2) - (month <= 2 ? 1 : 0);
  const dayOfYear = (((153 * ((month + 9) % 12) + 2) / 5) | 0) + twoDigits(date, 8) - 1;
  return year * 365 + (year >> 2) - ((year / 100) | 0) + ((year / 400) | 0) + dayOfYear - 719_468;
}

export function dateOfDay(day: number): DiaryDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function isDiaryDate(text: string): boolean {
  if (!/^[1-9]\d{3}-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(text)) return false;
  const [month, day] = [twoDigits(text, 5), twoDigits(text, 8)];
  // `Date` is slow, so it is asked only about a month's last days.
  return day <= (month === 2 ? 28 : 30) || dateOfDay(dayNumber(text)) === text;
}

export function shiftDate(date: DiaryDate, days: number): DiaryDate {
  return dateOfDay(dayNumber(date) + days);
}

/** Sunday is 0. */
export function weekdayOf(date: DiaryDate): number {
  return (((dayNumber(date) + 4) % 7) + 7) % 7;
}

/** How far into its week a date lies, from 0 to 6. */
export function placeInWeek(date: DiaryDate, weekStart: WeekStart): number {
  return (weekdayOf(date) - weekStart + 7) % 7;
}

/** The first date of the last `weeks` weeks, counting the one that holds `today`. */
export function startOfLastWeeks(today: DiaryDate, weeks: number, weekStart: WeekStart): DiaryDate {
  return shiftDate(today, -placeInWeek(today, weekStart) - 7 * (weeks - 1));
}

/** A phone that is set to a bare offset names its zone "GMT+08:00" or "GMT+0800", which Hermes refuses. */
const BARE_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

const FORMATS = {
  date: { year: "numeric", month: "2-digit", day: "2-digit" },
  hour: { hour: "numeric", hourCycle: "h23" },
} as const;

/** By zone. Building one costs far more than using it, and an import dates thousands of entries. */
const formatters = {
  date: new Map<unknown, Intl.DateTimeFormat>(),
  hour: new Map<unknown, Intl.DateTimeFormat>(),
};

function formatInZone(epochMs: number, timeZone: string | undefined, part: keyof typeof FORMATS): string {
  const [, sign, hours, minutes = 0] = BARE_OFFSET.exec(timeZone ?? "") ?? [];
  if (sign) {
    const offsetMs = (Number(hours) * 60 + Number(minutes)) * 60_000;
    return formatInZone(sign === "+" ? epochMs + offsetMs : epochMs - offsetMs, "UTC", part);
  }
  try {
    const formatter =
      formatters[part].get(timeZone) ?? new Intl.DateTimeFormat("en-US", { ...FORMATS[part], timeZone });
    // The system's own zone can change.
    if (timeZone) formatters[part].set(timeZone, formatter);
    return formatter.format(epochMs);
  } catch {
    // On iOS, Hermes knows some zones only as the system's own, and not by name.
    return new Intl.DateTimeFormat("en-US", FORMATS[part]).format(epochMs);
  }
}

/** The date on a wall calendar in `timeZone` at the instant `epochMs`. */
export function dateInZone(epochMs: number, timeZone: string | undefined): DiaryDate {
  const [month, day, year] = formatInZone(epochMs, timeZone, "date").split("/");
  return `${year}-${month}-${day}`;
}

/** The hour on a wall clock there, from 0 to 23. */
export function hourInZone(epochMs: number, timeZone: string | undefined): number {
  // Hermes on Android can write midnight as 24.
  return parseInt(formatInZone(epochMs, timeZone, "hour"), 10) % 24;
}
