import type { SQLiteDatabase } from "expo-sqlite";

import { readJson } from "@/lib/data/json";
import type { Source } from "@/lib/data/rows";

import { isStorageFull } from "./problems";

/** The key that a table is stored by, as a span of whole numbers. Rows lie thickest around 0. */
export interface KeySpan {
  column: string;
  first: number;
  last: number;
  valueAt(index: number): string;
}

interface Scan<Row> {
  rows: Row[];
  hasGaps: boolean;
}

const MOST_ROWS_AT_ONCE = 20_000;

/** How narrow a range with both ends unreadable must be to be given up: less than a page near 0, and more far out. */
const grainAt = (index: number): number => 8 + Math.abs(index) / 32;

/** For a read that damage may fail in any way. Full storage is no damage, and must not pass for lost rows. */
export function unreadable(error: unknown): null {
  if (isStorageFull(error)) throw error;
  return null;
}

export function tryRows<Row>(
  db: SQLiteDatabase,
  { from, columns }: Source,
  condition: string,
  ...params: string[]
): Promise<Row[] | null> {
  // One bit turns text into a blob of the same bytes.
  const fields = columns.map((name) => `'${name}', iif(typeof(${name}) = 'blob', ${name} || '', ${name})`);
  return readJson<Row[]>(
    db,
    `SELECT json_group_array(json_object(${fields.join()}))
     FROM (SELECT ${columns.join()} FROM ${from} WHERE ${condition} LIMIT ${MOST_ROWS_AT_ONCE})`,
    ...params,
  ).catch(unreadable);
}

/** Reads a table around its damage, by halving each range of keys that fails. */
export async function scan<Row>(db: SQLiteDatabase, source: Source, keys: KeySpan): Promise<Scan<Row>> {
  const found: Row[][] = [];
  let hasGaps = false;

  const attempt = (condition: string, ...indexes: number[]): Promise<Row[] | null> =>
    tryRows(db, source, condition, ...indexes.map(keys.valueAt));
  // A range reads one row past its end, which may lie on the damaged page. Equality doesn't.
  const readOne = (index: number): Promise<Row[] | null> => attempt(`${keys.column} = ?`, index);

  function readRange(low: number, high: number): Promise<Row[] | null> {
    if (low === high) return readOne(low);
    // The outer ends are open, to take in keys that lie beyond the span or are themselves damaged.
    if (low === keys.first)
      return high === keys.last ? attempt("true") : attempt(`${keys.column} <= ?`, high);
    return high === keys.last
      ? attempt(`${keys.column} >= ?`, low)
      : attempt(`${keys.column} BETWEEN ? AND ?`, low, high);
  }

  async function isHopeless(low: number, high: number): Promise<boolean> {
    if (low === high) return true;
    return high - low < grainAt(low) && !(await readOne(low)) && !(await readOne(high));
  }

  async function visit(low: number, high: number): Promise<void> {
    const rows = await readRange(low, high);
    if (rows && rows.length < MOST_ROWS_AT_ONCE) found.push(rows);
    else if (await isHopeless(low, high)) hasGaps = true;
    else {
      const middle = Math.floor((low + high) / 2);
      await visit(low, middle);
      await visit(middle + 1, high);
    }
  }

  const isInSchema = await attempt("false");
  if (isInSchema) await visit(keys.first, keys.last);
  return { rows: found.flat(), hasGaps: hasGaps || !isInSchema };
}
