import type { SQLiteDatabase } from "expo-sqlite";

/** Reads one row of JSON texts. Carrying rows across the bridge one by one costs more than the query. */
export async function readJsonColumns<Row>(
  db: SQLiteDatabase,
  select: string,
  ...params: string[]
): Promise<Row> {
  const row = await db.getFirstAsync<Record<string, string | null>>(select, params);
  const parsed = Object.entries(row ?? {}).map(([name, json]) => [
    name,
    JSON.parse(json ?? "null") as unknown,
  ]);
  return Object.fromEntries(parsed) as Row;
}

export async function readJson<Value>(
  db: SQLiteDatabase,
  expression: string,
  ...params: string[]
): Promise<Value> {
  return (await readJsonColumns<{ json: Value }>(db, `SELECT (${expression}) AS json`, ...params)).json;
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
