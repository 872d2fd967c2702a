import type { ExportedSettings, Settings, Snapshot } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { readJson } from "./json";
import { readReminders, readSettings } from "./reads";

function exported({
  theme,
  weekStart,
  onboarded,
  lastOpenedDate,
  showOnThisDay,
}: Settings): ExportedSettings {
  return { theme, weekStart, onboarded, lastOpenedDate, showOnThisDay };
}

export async function readSnapshot(db: SQLiteDatabase): Promise<Snapshot> {
  const settings = await readSettings(db);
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
    keptTexts: await readJson(
      db,
      `SELECT json_group_array(json_object('id', id, 'date', date, 'kind', kind, 'text', text,
         'taskId', taskId, 'position', position, 'createdAt', createdAt))
       FROM (SELECT * FROM KeptText ORDER BY date, position)`,
    ),
    reminders: await readReminders(db),
    settings: settings && exported(settings),
  };
}
