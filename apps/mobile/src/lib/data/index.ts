import type {
  Day,
  DaySummaries,
  DayWords,
  DiaryDate,
  DiaryMonth,
  MonthOfDays,
  Reminder,
  Settings,
  Snapshot,
} from "@diary/core";

import { connect } from "./connection";
import { readSentences, readUsedTitles, readWordsBefore } from "./lookups";
import { readMonth, readSummaries, readReminders, readSettings, readUnfinishedDates } from "./reads";
import { readSnapshot } from "./snapshot";
import { eraseRows, writeDay, writeReminders, writeSettings } from "./writes";

export { NewerDiaryError } from "./connection";
export { createQueue, type Queue } from "./queue";

interface Overview {
  summaries: DaySummaries;
  unfinishedDates: DiaryDate[];
  days: MonthOfDays;
  reminders: Reminder[];
  settings: Settings | null;
}

/** Each call is one transaction. */
export interface DiaryData {
  /** All that launch needs; of the words, only those of `month`. */
  readOverview(month: DiaryMonth): Promise<Overview>;
  readMonth(month: DiaryMonth): Promise<MonthOfDays>;
  readWordsBefore(date: DiaryDate): Promise<DayWords[]>;
  readSentences(dates: readonly DiaryDate[]): Promise<[DiaryDate, string][]>;
  readUsedTitles(): Promise<string[]>;
  readSnapshot(): Promise<Snapshot>;
  writeDay(date: DiaryDate, change: Partial<Day>): Promise<void>;
  writeReminders(reminders: readonly Reminder[]): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;
  erase(): Promise<void>;
}

export async function openDiaryData(): Promise<DiaryData> {
  const transact = await connect();
  return {
    readOverview: (month) =>
      transact(async (db) => ({
        summaries: await readSummaries(db),
        unfinishedDates: await readUnfinishedDates(db),
        days: await readMonth(db, month),
        reminders: await readReminders(db),
        settings: await readSettings(db),
      })),
    readMonth: (month) => transact((db) => readMonth(db, month)),
    readWordsBefore: (date) => transact((db) => readWordsBefore(db, date)),
    readSentences: (dates) => transact((db) => readSentences(db, dates)),
    readUsedTitles: () => transact(readUsedTitles),
    readSnapshot: () => transact(readSnapshot),
    writeDay: (date, change) => transact((db) => writeDay(db, date, change)),
    writeReminders: (reminders) => transact((db) => writeReminders(db, reminders)),
    writeSettings: (settings) => transact((db) => writeSettings(db, settings)),
    erase: () => transact(eraseRows),
  };
}
