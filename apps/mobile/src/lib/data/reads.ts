import { type DiaryDate, type DiaryMonth, type Outline, shiftMonth } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Day, MonthOfDays, Reminder, Settings, Snapshot } from "./records";

// Each read comes back as one JSON text: carrying rows across the bridge one by one costs more than the query.
async function readJson<Value>(db: SQLiteDatabase, expression: string, ...params: string[]): Promise<Value> {
  const row = await db.getFirstAsync<{ json: string | null }>(`SELECT (${expression}) AS json`, params);
  return JSON.parse(row?.json ?? "null") as Value;
}

const asBoolean = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

export async function readOutline(db: SQLiteDatabase): Promise<Outline> {
  const rows = await readJson<[DiaryDate, 0 | 1, number | null, number][]>(
    db,
    `SELECT json_group_array(json_array(date, hasSentence, score, taskCount)) FROM (
       SELECT date, sentence IS NOT NULL AS hasSentence, score,
              (SELECT count(*) FROM Task WHERE Task.date = DayEntry.date) AS taskCount
       FROM DayEntry ORDER BY date)`,
  );
  return rows.map((row) => ({ date: row[0], hasSentence: row[1] === 1, score: row[2], taskCount: row[3] }));
}

export function readMonth(db: SQLiteDatabase, month: DiaryMonth): Promise<MonthOfDays> {
  return readJson<Record<DiaryDate, Day>>(
    db,
    `SELECT json_group_object(date, json_object('sentence', sentence, 'score', score, 'tasks', json((
       SELECT json_group_array(json_object('id', id, 'title', title, 'createdAt', createdAt))
       FROM (SELECT * FROM Task WHERE Task.date = DayEntry.date ORDER BY position)))))
     FROM DayEntry WHERE date >= ? AND date < ?`,
    month,
    shiftMonth(month, 1),
  );
}

export function readReminders(db: SQLiteDatabase): Promise<Reminder[]> {
  return readJson(
    db,
    `SELECT json_group_array(json_object('id', id, 'hour', hour, 'minute', minute,
       'enabled', ${asBoolean("enabled")}, 'notificationId', notificationId))
     FROM (SELECT * FROM Reminder ORDER BY hour, minute)`,
  );
}

export function readSettings(db: SQLiteDatabase): Promise<Settings | null> {
  return readJson(
    db,
    `SELECT json_object('theme', theme, 'weekStart', weekStart,
       'onboarded', ${asBoolean("onboarded")}, 'lastOpenedDate', lastOpenedDate)
     FROM Settings`,
  );
}

export async function readSnapshot(db: SQLiteDatabase): Promise<Snapshot> {
  return {
    dayEntries: await readJson(
      db,
      `SELECT json_group_array(json_object('date', date, 'sentence', sentence, 'score', score,
         'createdAt', createdAt, 'updatedAt', updatedAt))
       FROM (SELECT * FROM DayEntry ORDER BY date)`,
    ),
    tasks: await readJson(
      db,
      `SELECT json_group_array(json_object('id', id, 'date', date, 'title', title, 'position', position,
         'createdAt', createdAt))
       FROM (SELECT * FROM Task ORDER BY date, position)`,
    ),
    reminders: await readReminders(db),
    settings: await readSettings(db),
  };
}
