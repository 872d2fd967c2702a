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
  summaryOn,
  validSettings,
} from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { assertUndamaged } from "./recovery/problems";
import { readJson, together } from "./json";

const DATE_LENGTH = "YYYY-MM-DD".length;

const asBoolean = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

/** Launch waits for this. A list per column costs SQLite a quarter of an array per row, and the index gives the order. */
export async function readSummaries(db: SQLiteDatabase): Promise<DaySummaries> {
  const lists = await db.getFirstAsync<Record<"dates" | "scores" | "taskCounts" | "unwritten", string>>(
    `SELECT group_concat(date, '') AS dates, json_group_array(score) AS scores,
       json_group_array(taskCount) AS taskCounts,
       (SELECT json_group_array(date) FROM DayEntry INDEXED BY WithoutSentence WHERE sentence IS NULL) AS unwritten
     FROM DayEntry INDEXED BY DaySummary`,
  );
  if (!lists?.dates) return [];
  const scores = JSON.parse(lists.scores) as (number | null)[];
  const taskCounts = JSON.parse(lists.taskCounts) as number[];
  // A date of another length would give every later day the wrong one.
  assertUndamaged(lists.dates.length === scores.length * DATE_LENGTH);

  const summaries = scores.map((score, index) => ({
    date: lists.dates.slice(index * DATE_LENGTH, (index + 1) * DATE_LENGTH),
    hasSentence: true,
    score,
    taskCount: taskCounts[index] ?? 0,
  }));
  for (const date of JSON.parse(lists.unwritten) as DiaryDate[]) {
    const summary = summaryOn(summaries, date);
    assertUndamaged(summary !== undefined);
    summary.hasSentence = false;
  }
  return summaries;
}

export async function readMonth(db: SQLiteDatabase, month: DiaryMonth): Promise<MonthOfDays> {
  const range = [month, shiftMonth(month, 1)];
  const [days, kept] = await together([
    readJson<Record<DiaryDate, Day>>(
      db,
      `SELECT json_group_object(date, json_object('sentence', sentence, 'score', score, 'kept', json('[]'), 'tasks', json((
       SELECT json_group_array(json_object('id', id, 'title', title, 'createdAt', createdAt))
       FROM (SELECT * FROM Task WHERE Task.date = DayEntry.date ORDER BY position)))))
     FROM DayEntry WHERE date >= ? AND date < ?`,
      ...range,
    ),
    readJson<[DiaryDate, KeptText][]>(
      db,
      `SELECT json_group_array(json_array(date,
       json_object('id', id, 'kind', kind, 'text', text, 'taskId', taskId, 'createdAt', createdAt)))
     FROM (SELECT * FROM KeptText WHERE date >= ? AND date < ? ORDER BY date, position)`,
      ...range,
    ),
  ]);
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

/** Reads the settings of any version of the database. */
export async function readSettings(db: SQLiteDatabase): Promise<Partial<Settings> | null> {
  const row = await db.getFirstAsync<{ others?: string }>("SELECT * FROM Settings");
  return row && validSettings({ ...(JSON.parse(row.others ?? "{}") as object), ...row });
}
