import type { DaySummaries, DiaryDate, DiaryMonth, MonthOfDays, Reminder, Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { logFailure } from "@/lib/log";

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
  // A lost row would pass for a new diary, with no lock.
  await checkIntegrity(db, "Settings");
  return {
    summaries: await readSummaries(db),
    unfinishedDates: await readUnfinishedDates(db),
    days: await readCheckedMonth(db, month),
    reminders: await readReminders(db),
    settings: await readSettings(db),
  };
}

/** Enough for the rescue to open behind the lock and in the right theme. */
export async function salvageOverview(db: SQLiteDatabase): Promise<Overview> {
  return {
    summaries: [],
    unfinishedDates: [],
    days: {},
    reminders: await salvageReminders(db),
    settings: { onboarded: true, ...(await salvageSettings(db)) },
  };
}

/** Settings that can't be trusted count as locked, or damage would be a way round the lock. */
async function salvageSettings(db: SQLiteDatabase): Promise<Partial<Settings>> {
  try {
    await checkIntegrity(db, "Settings");
    const settings = await readSettings(db);
    if (settings) return settings;
  } catch (error) {
    logFailure("Salvaging the settings", error);
  }
  return { lock: true };
}

async function salvageReminders(db: SQLiteDatabase): Promise<Reminder[]> {
  try {
    await checkIntegrity(db, "Reminder");
    return await readReminders(db);
  } catch (error) {
    logFailure("Salvaging the reminders", error);
    return [];
  }
}
