// Binding values one by one costs more than storing them, so rows go to SQLite in batches that it unpacks.
import type { SQLiteDatabase } from "expo-sqlite";

import { together } from "./json";
import type { Source } from "./rows";

const ROWS_PER_STATEMENT = 8000;

type Row = Record<string, unknown>;

interface Batch {
  blobs: Uint8Array[];
  /** Gives the rows back from `blobs`. */
  select: string;
}

interface InsertOptions {
  /** An ON CONFLICT clause. */
  upsert?: string;
  /** Awaited before each batch is packed, with its number of rows. */
  onBatch?: (rows: number) => Promise<void> | void;
}

/** A column's cells end to end, if each takes the same number of bytes, as ids, dates, times and positions do. */
function stripOf(rows: readonly Row[], column: string): string | null {
  const cells: string[] = [];
  let width: number | undefined;
  for (const { [column]: cell } of rows) {
    // An integer column stores "  7" as 7.
    const text = typeof cell === "number" ? String(cell).padStart(3) : cell;
    if (typeof text !== "string" || text.length !== (width ??= text.length)) return null;
    cells.push(text);
  }
  const strip = cells.join("");
  return strip === "" || /[^ -~]/.test(strip) ? null : strip;
}

/** The strips, and the other columns as JSON. SQLite cuts a cell from a strip several times faster. */
function pack(columns: readonly string[], rows: readonly Row[]): Batch {
  const cutOut = new Map<string, string>();
  let strips = "";
  for (const column of columns) {
    const strip = stripOf(rows, column);
    if (!strip) continue;
    const width = strip.length / rows.length;
    cutOut.set(column, `CAST(substr(?1, ${strips.length + 1} + key * ${width}, ${width}) AS TEXT)`);
    strips += strip;
  }

  const others = columns.filter((column) => !cutOut.has(column));
  const only = others.length === 1 && others[0];
  const json = JSON.stringify(rows.map((row) => (only ? row[only] : others.map((column) => row[column]))));
  const values = columns.map(
    (column) => cutOut.get(column) ?? (only ? "value" : `value ->> '$[${others.indexOf(column)}]'`),
  );
  return {
    blobs: [strips, json].map((text) => new TextEncoder().encode(text)),
    // Without a WHERE, an upsert's ON would be read as a join's.
    select: `SELECT ${values.join()} FROM json_each(CAST(?2 AS TEXT)) WHERE true`,
  };
}

function* batchesOf(rows: Iterable<object>): Generator<Row[], undefined> {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row as Row) < ROWS_PER_STATEMENT) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Returns how many rows were added or changed. */
export async function insertRows(
  db: SQLiteDatabase,
  { from, columns }: Source,
  rows: Iterable<object>,
  { upsert = "", onBatch }: InsertOptions = {},
): Promise<number> {
  const batches = batchesOf(rows);
  async function packNext(): Promise<Batch | null> {
    const { value } = batches.next();
    if (!value) return null;
    await onBatch?.(value.length);
    return pack(columns, value);
  }

  let changes = 0;
  let batch = await packNext();
  while (batch) {
    const statement = await db.prepareAsync(
      `INSERT INTO ${from} (${columns.join()}) ${batch.select} ${upsert}`,
    );
    try {
      // SQLite has a thread of its own, so the next batch is packed meanwhile.
      const [result, next] = await together([statement.executeAsync(batch.blobs), packNext()]);
      changes += result.changes;
      batch = next;
    } finally {
      await statement.finalizeAsync();
    }
  }
  return changes;
}
