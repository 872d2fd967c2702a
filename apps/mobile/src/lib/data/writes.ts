import type { ByDate, Day, DiaryDate, Reminder, Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { insertRows } from "./insert";
import { markChanged } from "./revision";
import { rowsOfDays, type Source, SOURCES } from "./rows";

/** The entry's row also counts its tasks, which an export leaves out. */
export const TABLES = {
  ...SOURCES,
  dayEntries: { ...SOURCES.dayEntries, columns: [...SOURCES.dayEntries.columns, "taskCount"] },
};

/** Writes the named `parts` of whole days. An entry's row comes with its first part and goes with its last. */
export async function writeDays(
  db: SQLiteDatabase,
  days: ByDate<Day>,
  parts: readonly (keyof Day)[],
): Promise<void> {
  const rows = rowsOfDays(days, new Date().toISOString());
  const dates = Object.keys(days);
  async function clear({ from }: Source, cleared: DiaryDate[]): Promise<void> {
    if (cleared.length === 0) return;
    await db.runAsync(
      `DELETE FROM ${from} WHERE date IN (SELECT value FROM json_each(?))`,
      JSON.stringify(cleared),
    );
  }

  await markChanged(db);
  if (parts.includes("kept")) {
    await clear(TABLES.keptTexts, dates);
    await insertRows(db, TABLES.keptTexts, rows.keptTexts);
  }
  const columns = [...new Set(parts)].flatMap((part) =>
    part === "kept" ? [] : part === "tasks" ? "taskCount" : part,
  );
  if (columns.length === 0) return;

  const entries = rows.dayEntries.map((entry) => ({ ...entry, taskCount: days[entry.date]?.tasks.length }));
  const updates = [...columns, "updatedAt"].map((column) => `${column} = excluded.${column}`);
  await insertRows(db, TABLES.dayEntries, entries, {
    upsert: `ON CONFLICT (date) DO UPDATE SET ${updates.join()}`,
  });
  if (parts.includes("tasks")) {
    await clear(TABLES.tasks, dates);
    await insertRows(db, TABLES.tasks, rows.tasks);
  }
  const withEntry = new Set(entries.map(({ date }) => date));
  await clear(
    TABLES.dayEntries,
    dates.filter((date) => !withEntry.has(date)),
  );
}

export async function writeReminders(db: SQLiteDatabase, reminders: readonly Reminder[]): Promise<void> {
  await markChanged(db);
  await db.execAsync("DELETE FROM Reminder");
  for (const { id, hour, minute, enabled, notificationId } of reminders) {
    await db.runAsync(
      "INSERT INTO Reminder (id, hour, minute, enabled, notificationId) VALUES (?, ?, ?, ?, ?)",
      [id, hour, minute, enabled, notificationId],
    );
  }
}

/** These have a column. Any other goes into `others` as JSON, so a new setting needs no migration. */
const SETTING_COLUMNS: string[] = [
  "theme",
  "weekStart",
  "onboarded",
  "lastOpenedDate",
  "showOnThisDay",
  "lock",
  "lastExportAt",
  "exportOfferBase",
];

export async function writeSettings(db: SQLiteDatabase, settings: Settings): Promise<void> {
  const others = Object.entries(settings).filter(([name]) => !SETTING_COLUMNS.includes(name));
  const table = { from: "Settings", columns: ["id", ...SETTING_COLUMNS, "others"] };
  const row = { ...settings, id: 1, others: JSON.stringify(Object.fromEntries(others)) };
  await db.execAsync("DELETE FROM Settings");
  await insertRows(db, table, [row]);
}
