import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Database } from "node-sqlite3-wasm";

import { MIGRATIONS } from "../src/lib/data/migrations";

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

export const PAGE_BYTES = 4096;

/** The same diary as version 1 stored it. */
export function asVersion1(file: Uint8Array): Buffer {
  return withDatabase(file, (source) =>
    withDatabase(new Uint8Array(), (db) => {
      db.exec(`BEGIN; ${MIGRATIONS[0]} PRAGMA user_version = 1;`);
      for (const table of ["DayEntry", "Task", "Reminder", "Settings"]) {
        const columns = db.all(`PRAGMA table_info(${table})`).map(({ name }) => name as string);
        const insert = `INSERT INTO ${table} VALUES (${columns.map(() => "?").join()})`;
        for (const row of source.all(`SELECT ${columns.join()} FROM ${table}`)) {
          db.run(insert, Object.values(row) as string[]);
        }
      }
      db.exec("COMMIT");
    }),
  ).result.bytes;
}

/** A copy with the page around the first `text` overwritten, as a failing chip would leave it. */
export function damagedAround(file: Buffer, text: string): Buffer {
  const at = file.indexOf(text);
  if (at < 0) throw new Error(`The file doesn't hold "${text}".`);
  const start = at - (at % PAGE_BYTES);
  return Buffer.from(file).fill(0xff, start, start + PAGE_BYTES);
}

/** A copy with the first page of a table or an index zeroed. */
export function damagedRoot(file: Buffer, name: string): Buffer {
  const { result } = withDatabase(file, (db) =>
    db.get("SELECT rootpage FROM sqlite_schema WHERE name = ?", name),
  );
  const end = Number(result?.rootpage) * PAGE_BYTES;
  return Buffer.from(file).fill(0, end - PAGE_BYTES, end);
}
