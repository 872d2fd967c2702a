import type { DiaryDate } from "./calendar/dates";
import type { ExportedSettings } from "./settings";

export interface DoneTask {
  id: string;
  title: string;
  createdAt: string;
}

/**
 * - `unfinished`: typed into the sentence field, and never saved as the sentence.
 * - `task`: a task's title that was typed and not submitted.
 * - `imported`: an imported sentence, for a day that had another.
 * - `original`: the whole of an imported note that is longer than its sentence.
 */
export const KEPT_KINDS = ["unfinished", "task", "imported", "original"] as const;

/** Words that cannot be a day's sentence, kept beside the day. They don't make it an entry. */
export interface KeptText {
  id: string;
  kind: (typeof KEPT_KINDS)[number];
  text: string;
  /** The task whose title was being edited; otherwise null. */
  taskId: string | null;
  createdAt: string;
}

/** Whether the diarist typed it here and has yet to finish it. */
export const isUnfinished = ({ kind }: KeptText): boolean => kind === "unfinished" || kind === "task";

export interface Day {
  sentence: string | null;
  score: number | null;
  tasks: readonly DoneTask[];
  kept: readonly KeptText[];
}

export const EMPTY_DAY: Day = { sentence: null, score: null, tasks: [], kept: [] };

type EntryParts = Pick<Day, "sentence" | "score"> & { tasks: readonly unknown[] };

export function isEntry({ sentence, score, tasks }: EntryParts): boolean {
  return sentence !== null || score !== null || tasks.length > 0;
}

/** Whether a day is an entry, or has kept text. */
export function hasContent(day: EntryParts & { kept: readonly unknown[] }): boolean {
  return isEntry(day) || day.kept.length > 0;
}

export type ByDate<Value> = Readonly<Record<DiaryDate, Value>>;

/** What a new row needs, and a pure function can't make. */
export interface Stamps {
  now: string;
  newId: () => string;
}

/** The days of one month. A date that is absent has neither an entry nor kept text. */
export type MonthOfDays = ByDate<Day>;

export interface ClockTime {
  hour: number;
  minute: number;
}

export interface Reminder extends ClockTime {
  id: string;
  enabled: boolean;
  notificationId: string | null;
}

export const MOST_REMINDERS = 5;

export const EXPORT_FORMAT = { format: "one-sentence-diary", version: 2 } as const;

/** The rows of an export. */
export interface Snapshot {
  dayEntries: {
    date: DiaryDate;
    sentence: string | null;
    score: number | null;
    createdAt: string;
    updatedAt: string;
  }[];
  tasks: (DoneTask & { date: DiaryDate; position: number })[];
  keptTexts: (KeptText & { date: DiaryDate; position: number })[];
  reminders: Reminder[];
  settings: ExportedSettings | null;
}
