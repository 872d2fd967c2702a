export type RefusalReason =
  | "empty"
  | "export-too-large"
  | "text-too-large"
  | "workbook-too-large"
  | "too-many-rows"
  | "not-utf-8"
  | "cut-off"
  | "locked-zip"
  | "newer-export"
  | "old-daylio"
  | "other-document"
  | "open-quote"
  | "no-dates"
  | "side-by-side"
  | "unknown";

/** Why a whole file can't be imported. It is thrown inside the formats, and returned by `openDiaryFile`. */
export class Refusal {
  constructor(
    readonly reason: RefusalReason,
    /** Where the cause lies, counted from 1. */
    readonly row?: number,
  ) {}
}

/** Runs a decoder whose every error means a damaged file. */
export function decoded<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("cut-off");
  }
}
