import {
  type ByDate,
  type Day,
  type DiaryDate,
  type DiaryMonth,
  monthOf,
  type Reminder,
  type Settings,
  type Stamps,
} from "@diary/core";
import type { Merge, ProgressCallback } from "@diary/core/import";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "./connection";
import { insertRows } from "./insert";
import { readJson } from "./json";
import { readMonth } from "./reads";
import type { DayRows } from "./rows";
import { TABLES, writeReminders, writeSettings } from "./writes";

interface Imported {
  merge: Merge;
  stamps: Stamps;
  settings: Settings;
  reminders: readonly Reminder[];
}

export interface ImportQueries {
  /** The stored days of every month that one of `dates` is in. */
  readDays(dates: readonly DiaryDate[], onProgress: ProgressCallback): Promise<ByDate<Day>>;
  writeImport(imported: Imported, onProgress: ProgressCallback): Promise<void>;
}

export function importQueries({ transact, transactInBulk }: Connection): ImportQueries {
  return {
    readDays: (dates, onProgress) => transact((db) => readDays(db, dates, onProgress)),
    writeImport: (imported, onProgress) => transactInBulk((db) => writeImport(db, imported, onProgress)),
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

/** Tasks are most of an import, so their rows are made only as SQLite takes them. */
function* addedTasks(
  { changed }: Merge,
  now: string,
  idFor: (given?: string) => string,
): Generator<DayRows["tasks"][number]> {
  for (const { date, before, after } of changed) {
    let position = before.tasks.length;
    for (const { id, title, createdAt = now } of after.tasks.slice(position))
      yield { id: idFor(id), date, title, position: position++, createdAt };
  }
}

async function writeImport(
  db: SQLiteDatabase,
  { merge, stamps: { now, newId }, reminders, settings }: Imported,
  onProgress: ProgressCallback,
): Promise<void> {
  const taskCount = merge.changed.reduce(
    (sum, { before, after }) => sum + after.tasks.length - before.tasks.length,
    0,
  );
  const total = merge.dayEntries.length + taskCount + merge.keptTexts.length;
  let sent = 0;
  // The screen draws while SQLite works, so there is no need to pause for it.
  const onBatch = (rows: number): void => void onProgress((sent += rows) / total);

  const upsert = `ON CONFLICT (date) DO UPDATE SET sentence = ifnull(sentence, excluded.sentence),
    score = ifnull(score, excluded.score), taskCount = excluded.taskCount, updatedAt = excluded.updatedAt`;
  await insertRows(db, TABLES.dayEntries, merge.dayEntries, { upsert, onBatch });
  const tasks = addedTasks(merge, now, (given) => given ?? newId());
  const added = await insertRows(db, TABLES.tasks, tasks, { upsert: "ON CONFLICT (id) DO NOTHING", onBatch });
  if (added < taskCount) {
    // A task whose id was taken has left a gap, which it now fills under a new one.
    const again = addedTasks(merge, now, () => newId());
    await insertRows(db, TABLES.tasks, again, { upsert: "ON CONFLICT (date, position) DO NOTHING" });
  }
  await insertRows(db, TABLES.keptTexts, merge.keptTexts, { onBatch });
  await writeReminders(db, reminders);
  await writeSettings(db, settings);
}
