import type { DiaryDate } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Day, Reminder, Settings } from "./records";

/** Writes the parts of a day that `change` names. The row comes with the first part and goes with the last. */
export async function writeDay(db: SQLiteDatabase, date: DiaryDate, change: Partial<Day>): Promise<void> {
  const { sentence, score, tasks } = change;
  await db.runAsync(
    `INSERT INTO DayEntry (date, sentence, score, createdAt, updatedAt) VALUES ($date, $sentence, $score, $now, $now)
     ON CONFLICT (date) DO UPDATE SET
       sentence = iif($setSentence, $sentence, sentence), score = iif($setScore, $score, score), updatedAt = $now`,
    {
      $date: date,
      $sentence: sentence ?? null,
      $setSentence: sentence !== undefined,
      $score: score ?? null,
      $setScore: score !== undefined,
      $now: new Date().toISOString(),
    },
  );

  if (tasks) {
    await db.runAsync("DELETE FROM Task WHERE date = ?", date);
    await db.runAsync(
      `INSERT INTO Task (id, date, title, position, createdAt)
       SELECT value ->> 'id', ?, value ->> 'title', key, value ->> 'createdAt' FROM json_each(?)`,
      date,
      JSON.stringify(tasks),
    );
  }

  await db.runAsync(
    `DELETE FROM DayEntry WHERE date = ? AND sentence IS NULL AND score IS NULL
     AND NOT EXISTS (SELECT 1 FROM Task WHERE Task.date = DayEntry.date)`,
    date,
  );
}

export async function writeReminders(db: SQLiteDatabase, reminders: readonly Reminder[]): Promise<void> {
  await db.execAsync("DELETE FROM Reminder");
  for (const { id, hour, minute, enabled, notificationId } of reminders) {
    await db.runAsync(
      "INSERT INTO Reminder (id, hour, minute, enabled, notificationId) VALUES (?, ?, ?, ?, ?)",
      [id, hour, minute, enabled, notificationId],
    );
  }
}

export async function writeSettings(db: SQLiteDatabase, settings: Settings): Promise<void> {
  await db.runAsync(
    "REPLACE INTO Settings (id, theme, weekStart, onboarded, lastOpenedDate) VALUES (1, ?, ?, ?, ?)",
    [settings.theme, settings.weekStart, settings.onboarded, settings.lastOpenedDate],
  );
}

export function eraseRows(db: SQLiteDatabase): Promise<void> {
  return db.execAsync("DELETE FROM Task; DELETE FROM DayEntry; DELETE FROM Reminder; DELETE FROM Settings;");
}
