/** Why a diary can be rescued but not used: its file is damaged, or it could not be brought up to this version. */
export type Fault = "damaged" | "not-upgraded";

/** Trying again won't help. */
export class FaultError extends Error {
  constructor(readonly fault: Fault) {
    super(`The diary is ${fault}.`);
  }
}

export class NewerDiaryError extends Error {}

export function demand(isSound: boolean): asserts isSound {
  if (!isSound) throw new FaultError("damaged");
}

// SQLite's words for a bad page, a bad header, a schema that isn't that of its version, and a value of a wrong type.
const DAMAGE = [
  /disk image is malformed/,
  /not a database|unsupported file format/,
  /malformed database schema|no such (table|column|index)|has no column|already exists|foreign key mismatch/,
  /cannot hold BLOB/,
];

export function faultOf(error: unknown): Fault | null {
  if (error instanceof FaultError) return error.fault;
  return DAMAGE.some((words) => words.test(String(error))) ? "damaged" : null;
}
