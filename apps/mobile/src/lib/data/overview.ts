import type { DaySummaries, DiaryDate, DiaryMonth, MonthOfDays, Reminder, Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { together } from "./json";
import { checkIntegrity, readCheckedMonth } from "./recovery/checks";
import { readReminders, readSettings, readSummaries, readUnfinishedDates } from "./reads";

export interface Overview {
  summaries: DaySummaries;
  unfinishedDates: DiaryDate[];
  days: MonthOfDays;
  reminders: Reminder[];
  settings: Partial<Settings> | null;
}

export async function readOverview(db: SQLiteDatabase, month: DiaryMonth): Promise<Overview> {
  const [, summaries, unfinishedDates, days, reminders, settings] = await together([
    // A lost row would pass for a new diary with no lock, or for a deleted reminder.
    checkIntegrity(db, "Settings", "Reminder"),
    readSummaries(db),
    readUnfinishedDates(db),
    readCheckedMonth(db, month),
    readReminders(db),
    readSettings(db),
  ]);
  return { summaries, unfinishedDates, days, reminders, settings };
}
