import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { logFailure } from "@/lib/log";

/** A writable schema makes SQLite accept a file that is shorter than its header says. */
export const AS_IS = "PRAGMA query_only = ON; PRAGMA writable_schema = ON; BEGIN;";

export async function openFile(name: string): Promise<SQLiteDatabase> {
  // Android closes a shared connection when the first of its wrappers is collected.
  return keepingCauses(await openDatabaseAsync(name, { useNewConnection: true }));
}

/** Rolls back whatever was not committed. */
export function closeFile(db: SQLiteDatabase): Promise<void> {
  return db.closeAsync().catch((error: unknown) => logFailure("Closing a database", error));
}

/** Opens a database for one job, and runs `setup` first. */
export async function withFile<Result>(
  name: string,
  work: (db: SQLiteDatabase) => Promise<Result>,
  setup?: string,
): Promise<Result> {
  const db = await openFile(name);
  try {
    if (setup) await db.execAsync(setup);
    return await work(db);
  } finally {
    await closeFile(db);
  }
}

/** 0 for an empty file. */
export async function readVersion(db: SQLiteDatabase): Promise<number> {
  return (await db.getFirstAsync<{ user_version: number }>("PRAGMA user_version"))?.user_version ?? 0;
}

/** Finalizing a failed statement fails too, and in a browser that error would take the place of the cause. */
function keepingCauses(db: SQLiteDatabase): SQLiteDatabase {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (sql) => {
    const statement = await prepare(sql);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () => finalize().catch((error: unknown) => logFailure("Finalizing", error));
    return statement;
  };
  return db;
}
