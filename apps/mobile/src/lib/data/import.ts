import {
  type ByDate,
  type Day,
  type DiaryDate,
  type DiaryMonth,
  monthOf,
  type Reminder,
  type Settings,
} from "@diary/core";
import type { ImportedDay, Merge, ProgressCallback, StoredDays } from "@diary/core/import";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "./connection";
import { readJson } from "./json";
import { readMonth } from "./reads";
import type { Source } from "./rows";
import { insertSql, packRows, TABLES, writeReminders, writeSettings } from "./writes";

const ROWS_PER_STATEMENT = 4000;

interface ImportRows extends Omit<Merge, "counts"> {
  settings: Settings;
  reminders: readonly Reminder[];
}

export interface ImportQueries {
  /** The stored days of every month that one of `dates` is in. */
  readDays(dates: readonly DiaryDate[], onProgress: ProgressCallback): Promise<ByDate<Day>>;
  readOverlap(imported: readonly ImportedDay[], onProgress: ProgressCallback): Promise<StoredDays>;
  writeImport(rows: ImportRows, onProgress: ProgressCallback): Promise<void>;
}

export function importQueries({ transact }: Connection): ImportQueries {
  return {
    readDays: (dates, onProgress) => transact((db) => readDays(db, dates, onProgress)),
    readOverlap: (imported, onProgress) => transact((db) => readOverlap(db, imported, onProgress)),
    writeImport: (rows, onProgress) => transact((db) => writeImport(db, rows, onProgress)),
  };
}

async function readDays(
  db: SQLiteDatabase,
  dates: readonly DiaryDate[],
  onProgress: ProgressCallback,
): Promise<ByDate<Day>> {
  const stored = await readJson<DiaryMonth[]>(
    db,
    `SELECT json_group_array(month) FROM (
       SELECT substr(date, 1, 7) AS month FROM DayEntry UNION SELECT substr(date, 1, 7) FROM KeptText)`,
  );
  const wanted = new Set(dates.map(monthOf));
  const shared = stored.filter((month) => wanted.has(month));
  const days: Record<DiaryDate, Day> = {};
  for (const [index, month] of shared.entries()) {
    await onProgress(index / shared.length);
    Object.assign(days, await readMonth(db, month));
  }
  return days;
}

async function readOverlap(
  db: SQLiteDatabase,
  imported: readonly ImportedDay[],
  onProgress: ProgressCallback,
): Promise<StoredDays> {
  const dates = imported.map(({ date }) => date);
  const days = await readDays(db, dates, onProgress);
  if (!(await db.getFirstAsync("SELECT 1 FROM Task"))) return { days, taskIds: [] };
  const taskIds = await readJson<string[]>(
    db,
    "SELECT json_group_array(id) FROM Task WHERE id IN (SELECT value FROM json_each(?))",
    JSON.stringify(imported.flatMap(({ tasks }) => tasks.flatMap(({ id }) => id ?? []))),
  );
  return { days, taskIds };
}

async function writeImport(
  db: SQLiteDatabase,
  rows: ImportRows,
  onProgress: ProgressCallback,
): Promise<void> {
  const total = rows.dayEntries.length + rows.tasks.length + rows.keptTexts.length;
  let written = 0;

  async function insert(table: Source, all: readonly object[], upsert?: string): Promise<void> {
    if (all.length === 0) return;
    async function pack(start: number): Promise<string> {
      await onProgress((written + Math.min(start, all.length)) / total);
      return packRows(table, all.slice(start, start + ROWS_PER_STATEMENT));
    }

    const statement = await db.prepareAsync(insertSql(table, upsert));
    try {
      let batch = await pack(0);
      for (let start = 0; start < all.length; start += ROWS_PER_STATEMENT) {
        // SQLite has a thread of its own, so the next batch is packed meanwhile.
        [, batch] = await Promise.all([statement.executeAsync(batch), pack(start + ROWS_PER_STATEMENT)]);
      }
    } finally {
      await statement.finalizeAsync();
    }
    written += all.length;
  }

  // Random ids land all over their index. SQLite's default cache of 2 MB would write its pages out again and again.
  await db.execAsync("PRAGMA cache_size = -64000");
  await insert(
    TABLES.dayEntries,
    rows.dayEntries,
    `ON CONFLICT (date) DO UPDATE SET sentence = ifnull(sentence, excluded.sentence),
       score = ifnull(score, excluded.score), taskCount = excluded.taskCount, updatedAt = excluded.updatedAt`,
  );
  await insert(TABLES.tasks, rows.tasks);
  await insert(TABLES.keptTexts, rows.keptTexts);
  await writeReminders(db, rows.reminders);
  await writeSettings(db, rows.settings);
  await db.execAsync("PRAGMA cache_size = -2000");
}
