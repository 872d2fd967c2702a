/** Why a diary can be rescued but not used: its file is damaged, or it could not be brought up to this version. */
export type FileProblem = "damaged" | "not-upgraded";

/** Trying again won't help. */
export class UnusableFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`The diary is ${problem}.`);
  }
}

export class NewerDiaryError extends Error {}

export function assertUndamaged(isSound: boolean): asserts isSound {
  if (!isSound) throw new UnusableFileError("damaged");
}

// SQLite's words for a bad page, a bad header, a schema that isn't that of its version, and a value of a wrong type.
const DAMAGE = [
  /disk image is malformed/,
  /not a database|unsupported file format/,
  /malformed database schema|no such (table|column|index)|has no column|already exists|foreign key mismatch/,
  /cannot hold BLOB/,
];

export function fileProblemOf(error: unknown): FileProblem | null {
  if (error instanceof UnusableFileError) return error.problem;
  return DAMAGE.some((words) => words.test(String(error))) ? "damaged" : null;
}
