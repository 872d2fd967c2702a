import { countCharacters, MAX_CODE_UNITS, storedText } from "./characters";

export const TITLE_LIMIT = 80;
export const TASKS_PER_DAY = 30;

export type TitleVerdict = { kind: "accepted"; title: string } | { kind: "empty" | "too-long" | "day-full" };

/** Judges a task's title, given how many other tasks its day has. */
export function judgeTitle(text: string, otherTasks: number): TitleVerdict {
  if (text.length > MAX_CODE_UNITS) return { kind: "too-long" };
  const title = storedText(text);
  if (title === "") return { kind: "empty" };
  if (title.length > TITLE_LIMIT && countCharacters(title) > TITLE_LIMIT) return { kind: "too-long" };
  if (otherTasks >= TASKS_PER_DAY) return { kind: "day-full" };
  return { kind: "accepted", title };
}
