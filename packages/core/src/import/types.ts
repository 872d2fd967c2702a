import type { DiaryDate } from "../calendar";
import type { DoneTask, KeptText, Reminder } from "../records";
import type { ExportedSettings } from "../settings";
import type { DateQuestion } from "./date-order";
import type { DateOrder } from "./date-spellings";
import type { ProgressCallback } from "./progress";

export type ImportSource = "export" | "daylio" | "day-one" | "pixels" | "spreadsheet";

/** Other apps' files have no ids or timestamps. The merge supplies them. */
type Unstamped<Row> = Omit<Row, "id" | "createdAt"> & { id?: string; createdAt?: string };

export interface ImportedDay {
  date: DiaryDate;
  sentence: string | null;
  score: number | null;
  /** There can be more than a day has room for. */
  tasks: Unstamped<DoneTask>[];
  kept: Unstamped<KeptText>[];
  createdAt?: string;
  updatedAt?: string;
}

export interface RowProblem {
  reason: "no-date" | "bad-date" | "bad-score" | "repeated" | "unreadable" | "future" | "empty";
  /** The date or score as the file has it. */
  value?: string;
  /** Only that value is left out. */
  isPartial?: boolean;
}

export interface LeftOutRow extends RowProblem {
  list: "row" | "entry" | "task" | "kept" | "reminder";
  /** Counted from 1. */
  number: number;
}

/** What a file leaves open. */
export interface Questions {
  /** Mood names of the diarist's own. */
  moods?: string[];
  dateOrder?: DateQuestion;
  /** What the scores were taken to be out of, when they are all small. */
  scoreScale?: number;
  hasActivities?: boolean;
}

export interface Answers {
  moods?: ReadonlyMap<string, number>;
  dateOrder?: DateOrder;
  scoreScale?: number;
  withoutActivities?: boolean;
}

/** What every reader returns. */
export interface ImportedDiary {
  source: ImportSource;
  /** Oldest first, each date once. The answers can leave one blank. */
  days: ImportedDay[];
  leftOut: LeftOutRow[];
  /** Names for what the file holds and the diary has no place for. */
  unused: string[];
  questions: Questions;
  /** Only in our own export. */
  backup?: { exportedAt: string | null; settings: Partial<ExportedSettings>; reminders: Reminder[] };
}

export interface ReadOptions {
  today: DiaryDate;
  /** The device's, for instants that name no zone. */
  timeZone: string | undefined;
  answers: Answers;
  onProgress: ProgressCallback;
}

/** Called again whenever an answer changes. */
export type Reader = (options: ReadOptions) => Promise<ImportedDiary>;
