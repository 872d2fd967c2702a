import type { SQLiteDatabase } from "expo-sqlite";

// Each read comes back as one JSON text: carrying rows across the bridge one by one costs more than the query.
export async function readJson<Value>(
  db: SQLiteDatabase,
  expression: string,
  ...params: string[]
): Promise<Value> {
  const row = await db.getFirstAsync<{ json: string | null }>(`SELECT (${expression}) AS json`, params);
  return JSON.parse(row?.json ?? "null") as Value;
}

/**
 * Waits for reads that were asked for at once, so that SQLite's thread need not wait for this one between them.
 * A failure closes the file, so it is passed on only when the others have ended.
 */
export async function together<Reads extends readonly unknown[] | []>(
  reads: Reads,
): Promise<{ -readonly [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
