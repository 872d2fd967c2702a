import type { DiaryDate } from "../calendar";
import type { DoneTask, ExportedSettings, KeptText, Reminder } from "../records";
import type { Pace } from "./pace";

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

export interface RowFault {
  reason: "no-date" | "bad-date" | "bad-score" | "repeated" | "unreadable" | "future" | "empty";
  /** The date or score as the file has it. */
  value?: string;
}

export interface LeftOutRow extends RowFault {
  list: "row" | "entry" | "task" | "kept" | "reminder";
  /** Counted from 1. */
  number: number;
}

/** What every reader returns. */
export interface ImportedDiary {
  source: ImportSource;
  /** Oldest first, each date once, and none empty. */
  days: ImportedDay[];
  leftOut: LeftOutRow[];
  /** Only in our own export. */
  backup?: { exportedAt: string | null; settings: Partial<ExportedSettings>; reminders: Reminder[] };
}

export interface ReadOptions {
  pace: Pace;
}

export type Reader = (options: ReadOptions) => Promise<ImportedDiary>;
