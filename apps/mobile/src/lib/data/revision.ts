// The revision is a random number that changes with the days and reminders, so a copy can tell that it is out of date.
// It is kept as SQLite's application id: that is in the file's header, which every commit writes anyway.
import type { SQLiteDatabase } from "expo-sqlite";

/** Call it in the transaction that makes the change. */
export function markChanged(db: SQLiteDatabase): Promise<void> {
  return db.execAsync(`PRAGMA application_id = ${Math.floor(Math.random() * 2 ** 31)}`);
}

export async function readRevision(db: SQLiteDatabase): Promise<number> {
  return (await db.getFirstAsync<{ application_id: number }>("PRAGMA application_id"))?.application_id ?? 0;
}
