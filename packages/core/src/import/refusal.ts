export type RefusalReason =
  | "empty"
  | "file-too-large"
  | "text-too-large"
  | "not-utf-8"
  | "cut-off"
  | "newer-export"
  | "old-daylio"
  | "workbook"
  | "open-quote"
  | "no-dates"
  | "no-text"
  | "side-by-side"
  | "unknown";

/** Why a whole file can't be imported. It is thrown inside the readers, and returned by `openDiaryFile`. */
export class Refusal {
  constructor(
    readonly reason: RefusalReason,
    /** Where the cause lies, counted from 1. */
    readonly row?: number,
  ) {}
}
