import type { DiaryDate } from "../calendar";
import type { DoneTask, KeptText, Reminder } from "../records";
import type { ExportedSettings } from "../settings";
import type { DateQuestion } from "./dates/order";
import type { DateOrder } from "./dates/spellings";
import type { Contents } from "./file/contents";
import type { ProgressCallback } from "./progress";

export type ImportSource =
  "export" | "daylio" | "day-one" | "pixels" | "spreadsheet" | "text" | "daily-notes";

/** Other apps' files have no ids or timestamps. The merge supplies them. */
type Unstamped<Row> = Omit<Row, "id" | "createdAt"> & { id?: string; createdAt?: string };

export interface ImportedDay {
  date: DiaryDate;
  sentence: string | null;
  score: number | null;
  /** There can be more than a day has room for. */
  tasks: Unstamped<DoneTask>[];
  kept: Unstamped<KeptText>[];
  /** The texts in the file that the sentence, and any "original", were made from. */
  notes?: string[];
  createdAt?: string;
  updatedAt?: string;
}

export interface RowProblem {
  reason:
    | "no-date"
    | "bad-date"
    | "far-date"
    | "bad-score"
    | "cut-off"
    | "repeated"
    | "unreadable"
    | "future"
    | "empty";
  /** The date, score or name as the file has it. */
  value?: string;
}

export interface LeftOutRow extends RowProblem {
  list: "row" | "line" | "file" | "entry" | "task" | "kept" | "reminder";
  /** Counted from 1. */
  number: number;
}

export interface TableColumn {
  index: number;
  /** Empty if the table has none. */
  header: string;
  /** Its first cell that is filled. */
  example: string;
}

/** The index of the column that gives each part of a day. */
export interface ColumnChoice {
  date: number;
  text: number | null;
  score: number | null;
}

/** The file's scores for the worst and the best day. */
export interface ScoreRange {
  min: number;
  max: number;
}

/** Something that a file holds and the diary has no place for. */
export type UnusedPart = "media" | "tags" | "emotions" | "scales" | "further-columns" | TableColumn;

export interface Answers extends Partial<ColumnChoice> {
  dateOrder?: DateOrder;
  scoreRange?: ScoreRange;
  moods?: ReadonlyMap<string, number>;
  withoutActivities?: boolean;
  /** Whether our export's settings and reminders are taken too. */
  withSettings?: boolean;
}

/** What the diarist can choose about a file. */
export interface Questions {
  /** Until these are answered, the days are only a guess. */
  open: (keyof Answers)[];
  table?: { columns: TableColumn[]; chosen: ColumnChoice };
  dateOrder?: DateQuestion;
  scoreRange?: { chosen: ScoreRange; options: ScoreRange[] };
  /** Mood names of the diarist's own. */
  moods?: string[];
  hasActivities?: boolean;
}

/** What every reader returns. */
export interface ImportedDiary {
  source: ImportSource;
  /** Oldest first, each date once. The answers can leave one blank. */
  days: ImportedDay[];
  leftOut: LeftOutRow[];
  unused: UnusedPart[];
  questions: Questions;
  /** How many entries were dated in the device's time zone, because their own is unknown. */
  unknownZones?: number;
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

/** Called again whenever an answer changes, when the file is no longer open. */
export type Reader = (options: ReadOptions) => Promise<ImportedDiary>;

/** Returns a reader for a file of its own kind, and null for any other. It may throw a `Refusal`. */
export type FileFormat = (contents: Contents) => Promise<Reader | null>;
