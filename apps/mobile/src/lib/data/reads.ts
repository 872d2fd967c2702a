import {
  type Day,
  type DaySummaries,
  type DiaryDate,
  type DiaryMonth,
  EMPTY_DAY,
  type KeptText,
  type MonthOfDays,
  type Reminder,
  type Settings,
  shiftMonth,
} from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { readJson } from "./json";

const asBoolean = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

/** Launch waits for this. A list per column costs SQLite a third of an array per row, and the index gives the order. */
export async function readSummaries(db: SQLiteDatabase): Promise<DaySummaries> {
  const [dates, scores, taskCounts, unwritten] = await readJson<
    [DiaryDate[], (number | null)[], number[], DiaryDate[]]
  >(
    db,
    `SELECT json_array(json_group_array(date), json_group_array(score), json_group_array(taskCount),
       json((SELECT json_group_array(date) FROM DayEntry INDEXED BY WithoutSentence WHERE sentence IS NULL)))
     FROM DayEntry INDEXED BY DaySummary`,
  );
  const withoutSentence = new Set(unwritten);
  return dates.map((date, index) => ({
    date,
    hasSentence: !withoutSentence.has(date),
    score: scores[index] ?? null,
    taskCount: taskCounts[index] ?? 0,
  }));
}

export async function readMonth(db: SQLiteDatabase, month: DiaryMonth): Promise<MonthOfDays> {
  const range = [month, shiftMonth(month, 1)];
  const days = await readJson<Record<DiaryDate, Day>>(
    db,
    `SELECT json_group_object(date, json_object('sentence', sentence, 'score', score, 'kept', json('[]'), 'tasks', json((
       SELECT json_group_array(json_object('id', id, 'title', title, 'createdAt', createdAt))
       FROM (SELECT * FROM Task WHERE Task.date = DayEntry.date ORDER BY position)))))
     FROM DayEntry WHERE date >= ? AND date < ?`,
    ...range,
  );
  const kept = await readJson<[DiaryDate, KeptText][]>(
    db,
    `SELECT json_group_array(json_array(date,
       json_object('id', id, 'kind', kind, 'text', text, 'taskId', taskId, 'createdAt', createdAt)))
     FROM (SELECT * FROM KeptText WHERE date >= ? AND date < ? ORDER BY date, position)`,
    ...range,
  );
  for (const [date, text] of kept) {
    const day = days[date] ?? EMPTY_DAY;
    days[date] = { ...day, kept: [...day.kept, text] };
  }
  return days;
}

export function readUnfinishedDates(db: SQLiteDatabase): Promise<DiaryDate[]> {
  return readJson(
    db,
    `SELECT json_group_array(date)
     FROM (SELECT DISTINCT date FROM KeptText WHERE kind IN ('unfinished', 'task') ORDER BY date)`,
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
       'onboarded', ${asBoolean("onboarded")}, 'lastOpenedDate', lastOpenedDate,
       'showOnThisDay', ${asBoolean("showOnThisDay")}, 'lock', ${asBoolean("lock")},
       'lastExportAt', lastExportAt, 'exportOfferBase', exportOfferBase)
     FROM Settings`,
  );
}
