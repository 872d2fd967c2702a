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
