import type { Day, DiaryDate, KeptText, Reminder, Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

/** Writes the parts of a day that `change` names. The row comes with the first part and goes with the last. */
export async function writeDay(db: SQLiteDatabase, date: DiaryDate, change: Partial<Day>): Promise<void> {
  const { sentence, score, tasks, kept } = change;
  if (kept) await writeKept(db, date, kept);
  if (sentence === undefined && score === undefined && !tasks) return;

  await db.runAsync(
    `INSERT INTO DayEntry (date, sentence, score, taskCount, createdAt, updatedAt)
     VALUES ($date, $sentence, $score, ifnull($taskCount, 0), $now, $now)
     ON CONFLICT (date) DO UPDATE SET
       sentence = iif($setSentence, $sentence, sentence), score = iif($setScore, $score, score),
       taskCount = ifnull($taskCount, taskCount), updatedAt = $now`,
    {
      $date: date,
      $sentence: sentence ?? null,
      $setSentence: sentence !== undefined,
      $score: score ?? null,
      $setScore: score !== undefined,
      $taskCount: tasks?.length ?? null,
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

async function writeKept(db: SQLiteDatabase, date: DiaryDate, kept: readonly KeptText[]): Promise<void> {
  await db.runAsync("DELETE FROM KeptText WHERE date = ?", date);
  await db.runAsync(
    `INSERT INTO KeptText (id, date, position, kind, taskId, createdAt, text)
     SELECT value ->> 'id', ?, key, value ->> 'kind', value ->> 'taskId', value ->> 'createdAt', value ->> 'text'
     FROM json_each(?)`,
    date,
    JSON.stringify(kept),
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
    `REPLACE INTO Settings
       (id, theme, weekStart, onboarded, lastOpenedDate, showOnThisDay, lock, lastExportAt, exportOfferBase)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.theme,
      settings.weekStart,
      settings.onboarded,
      settings.lastOpenedDate,
      settings.showOnThisDay,
      settings.lock,
      settings.lastExportAt,
      settings.exportOfferBase,
    ],
  );
}
