/**
 * Why the diary's file can't be used as it is.
 * - `newer`: a newer app wrote it, and its spare copy too.
 * - `newer-or-damaged`: only the file says so, and one flipped bit can do that.
 * - `not-upgraded`: it could not be brought up to this version.
 */
export type FileProblem = "damaged" | "newer" | "newer-or-damaged" | "not-upgraded";

/** Trying again won't help. */
export class UnusableFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`The diary is ${problem}.`);
  }
}

export function assertUndamaged(isSound: boolean): asserts isSound {
  if (!isSound) throw new UnusableFileError("damaged");
}

// SQLite's words for a bad page, a bad header, a schema that isn't that of its version, and a value of a wrong type.
const DAMAGE = [
  /disk image is malformed/,
  /not a database|unsupported file format|readonly database/,
  /malformed database schema|no such (table|column|index)|has no column|foreign key mismatch/,
  /already exists|duplicate column/,
  /cannot hold BLOB/,
];

export function fileProblemOf(error: unknown): FileProblem | null {
  if (error instanceof UnusableFileError) return error.problem;
  return DAMAGE.some((words) => words.test(String(error))) ? "damaged" : null;
}

/** In the words of SQLite, a browser, Android and iOS. */
export function isStorageFull(error: unknown): boolean {
  return /disk is full|QuotaExceeded|No space left|enough space|out of space/.test(String(error));
}
