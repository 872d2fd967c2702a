import { dateInZone, shiftDate } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { readJson } from "@/lib/data/json";
import { type DayRows, type Source, SOURCES } from "@/lib/data/rows";
import { TABLES } from "@/lib/data/writes";

import { checkIntegrity } from "./checks";
import { badFields, type Dated, hasDate } from "./fields";
import { type KeySpan, scan, tryRows, unreadable } from "./scan";

/** Version 1 did not count a day's tasks. */
export type Entry = DayRows["dayEntries"][number] & { taskCount?: number | null };

export interface Table<Row> {
  rows: Row[];
  /** Some of it could not be read. */
  hasGaps: boolean;
  /** It has passed every check, and so have its indexes. Otherwise rows may be missing without a gap. */
  isSound: boolean;
}

/** What one file still holds, in no order. */
export interface Readable {
  entries: Table<Entry>;
  tasks: Table<DayRows["tasks"][number]>;
  kept: Table<DayRows["keptTexts"][number]>;
  /** The two indexes are a second record of each entry: its score and task count, and that it has no sentence. */
  listed: Table<Pick<Entry, "date" | "score" | "taskCount">>;
  unwritten: Table<Dated>;
}

const LISTED: Source = { from: "DayEntry INDEXED BY DaySummary", columns: ["date", "score", "taskCount"] };
const UNWRITTEN: Source = {
  from: "(SELECT date FROM DayEntry INDEXED BY WithoutSentence WHERE sentence IS NULL)",
  columns: ["date"],
};
const ROW_IDS: KeySpan = { column: "rowid", first: 0, last: 2 ** 24, valueAt: String };
const EMPTY: Table<never> = { rows: [], hasGaps: false, isSound: true };
const UNKNOWN: Table<never> = { rows: [], hasGaps: true, isSound: false };

export async function isTableSound(db: SQLiteDatabase, table: string): Promise<boolean> {
  return (await checkIntegrity(db, table).catch(unreadable)) !== null;
}

/**
 * Every row that SQLite can still reach. Each table is read by its own key, so a damaged index hides nothing.
 * The tables that are sound in `known` are left out, to save memory.
 */
export async function salvageRows(db: SQLiteDatabase, known?: Readable): Promise<Readable> {
  const today = dateInZone(Date.now(), "UTC");
  const dates: KeySpan = {
    column: "date",
    first: -(2 ** 16),
    last: 2 ** 8,
    valueAt: (days) => shiftDate(today, days),
  };

  async function read<Row extends Dated>(
    source: Source,
    keys: KeySpan,
    table = source.from,
  ): Promise<Table<Row>> {
    const found = await scan<Row>(db, source, keys);
    const rows = found.rows.filter(hasDate);
    const hasGaps = found.hasGaps || rows.length < found.rows.length;
    const looksWhole = !hasGaps && rows.every((row) => badFields(row).length === 0);
    return { rows, hasGaps, isSound: looksWhole && (await isTableSound(db, table)) };
  }

  const tasks: Readable["tasks"] = known?.tasks.isSound ? EMPTY : await read(SOURCES.tasks, ROW_IDS);
  if (await isVersion1(db)) {
    const entries = await read<Entry>(SOURCES.dayEntries, dates);
    entries.hasGaps = !entries.isSound;
    return { entries, tasks, kept: EMPTY, listed: UNKNOWN, unwritten: UNKNOWN };
  }

  const kept: Readable["kept"] = known?.kept.isSound ? EMPTY : await read(SOURCES.keptTexts, ROW_IDS);
  const entries = known?.entries.isSound ? EMPTY : await read<Entry>(TABLES.dayEntries, dates);
  if (entries.isSound) return { entries, tasks, kept, listed: EMPTY, unwritten: EMPTY };

  const listed: Readable["listed"] = await read(LISTED, dates, "DayEntry");
  const missed = new Set([...listed.rows, ...tasks.rows].map(({ date }) => date));
  for (const { date } of entries.rows) missed.delete(date);
  // A scan can pass over a row that is still found by its date.
  const rows: Entry[] = [...entries.rows];
  for (const date of missed)
    rows.push(...((await tryRows<Entry>(db, TABLES.dayEntries, "date = ?", date)) ?? []));
  return {
    entries: { ...entries, rows },
    tasks,
    kept,
    listed,
    unwritten: await read(UNWRITTEN, dates, "DayEntry"),
  };
}

/** Told by the schema, since the version's number can itself be damaged. */
async function isVersion1(db: SQLiteDatabase): Promise<boolean> {
  const columns = await readJson(db, "SELECT count(*) || '' FROM pragma_table_info('DayEntry')").catch(
    unreadable,
  );
  return columns === SOURCES.dayEntries.columns.length;
}
