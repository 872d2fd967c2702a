import { type DiaryDate, isDiaryDate } from "@diary/core";

/** Every route that the app leads to. They are documented, so they must not change. */
export const LINKS = {
  today: "/",
  settings: "/settings",
  import: "/import",
  day: (date: DiaryDate): `/day/${string}` => `/day/${date}`,
} as const;

/** The screens that are pushed over the tabs. */
export function coversTabs(path: string): boolean {
  return [LINKS.settings, LINKS.import, LINKS.day("")].some((start) => path.startsWith(start));
}

/** The date whose editor is at `path`, if any. */
export function dateAtPath(path: string, todayTabDate: DiaryDate): DiaryDate | null {
  const date = path === LINKS.today ? todayTabDate : path.replace(LINKS.day(""), "");
  return isDiaryDate(date) ? date : null;
}
