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
  /** Called with the number of rows of each batch, as it is ready to go. */
  onBatch?: (rows: number) => void;
}

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

/** A column's cells end to end, if each takes the same number of bytes, as ids, dates, times and positions do. */
function stripOf(rows: readonly Row[], column: string): Uint8Array | null {
  const cells: string[] = [];
  let width: number | undefined;
  for (const { [column]: cell } of rows) {
    // An integer column stores "  7" as 7.
    const text = typeof cell === "number" ? String(cell).padStart(3) : cell;
    if (typeof text !== "string" || text.length !== (width ??= text.length)) return null;
    cells.push(text);
  }
  const strip = bytesOf(cells.join(""));
  // Only ASCII takes one byte for each character.
  return width && strip.length === width * rows.length ? strip : null;
}

/** The strips, and the other columns as JSON. SQLite cuts a cell from a strip several times faster. */
function pack(columns: readonly string[], rows: readonly Row[]): Batch {
  const cutOut = new Map<string, string>();
  const strips: Uint8Array[] = [];
  for (const column of columns) {
    const strip = stripOf(rows, column);
    if (!strip) continue;
    const width = strip.length / rows.length;
    cutOut.set(column, `CAST(substr(?, 1 + key * ${width}, ${width}) AS TEXT)`);
    strips.push(strip);
  }

  const others = columns.filter((column) => !cutOut.has(column));
  const only = others.length === 1 && others[0];
  const json = JSON.stringify(rows.map((row) => (only ? row[only] : others.map((column) => row[column]))));
  const values = columns.map(
    (column) => cutOut.get(column) ?? (only ? "value" : `value ->> '$[${others.indexOf(column)}]'`),
  );
  return {
    blobs: [...strips, bytesOf(json)],
    // Without a WHERE, an upsert's ON would be read as a join's.
    select: `SELECT ${values.join()} FROM json_each(CAST(? AS TEXT)) WHERE true`,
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
    onBatch?.(value.length);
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
