import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Database } from "node-sqlite3-wasm";

/** Opens a copy of a database file, and returns the result of `work` with the file as it was left. */
export function withDatabase<Result>(
  bytes: Uint8Array,
  work: (db: Database) => Result,
): { result: Result; bytes: Buffer } {
  const folder = mkdtempSync(join(tmpdir(), "diary-"));
  const path = join(folder, "diary.db");
  writeFileSync(path, bytes);
  const db = new Database(path);
  try {
    return { result: work(db), bytes: readFileSync(path) };
  } finally {
    db.close();
    rmSync(folder, { recursive: true });
  }
}
