import type { ByDate, Day, DiaryMonth, DiaryYear, MonthOfDays, Reminder, Settings } from "@diary/core";
import type { StoreApi } from "zustand/vanilla";

import { createConnection } from "./connection";
import { deleteDatabases } from "./files";
import { type ImportQueries, importQueries } from "./import";
import { type LookupQueries, lookupQueries } from "./lookups";
import { type Overview, readOverview } from "./overview";
import { checkFile, checkIntegrity, readCheckedMonth } from "./recovery/checks";
import { type LostPreferences, salvagePreferences } from "./recovery/preferences";
import type { FileProblem } from "./recovery/problems";
import { replaceFile, type Salvage, salvageDays, type WholeDiary } from "./recovery/repair";
import { copyToSpare, isSpareCurrent } from "./recovery/spare";
import { readRevision } from "./revision";
import { type DayRows, readYears } from "./rows";
import { writeDays, writeReminders, writeSettings } from "./writes";

export { createQueue, type Queue } from "./queue";
export type { LostPreferences } from "./recovery/preferences";
export { type FileProblem, isStorageFull, UnusableFileError } from "./recovery/problems";
export { type DayRows, rowsOfDays } from "./rows";

export interface DiaryData extends ImportQueries, LookupQueries {
  /** All that launch needs; of the words, only those of `month`. With a problem, it holds no days. */
  readOverview(month: DiaryMonth): Promise<Overview>;
  readMonth(month: DiaryMonth): Promise<MonthOfDays>;
  /** Every row, from one transaction. */
  readYears<Converted>(
    convert: (rows: DayRows, year: DiaryYear) => Converted,
  ): Promise<Map<DiaryYear, Converted>>;
  /** A number that changes whenever a day or a reminder does. */
  readRevision(): Promise<number>;
  /** Writes the named `parts` of whole days. */
  writeDays(days: ByDate<Day>, parts: readonly (keyof Day)[]): Promise<void>;
  writeReminders(reminders: readonly Reminder[]): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;

  /** Set by the first call that meets it. From then on, reads and writes reject with an `UnusableFileError`. */
  problem: StoreApi<FileProblem | null>;
  /** Looks for damage and, finding none, brings the spare copy up to date. */
  refreshSpare(): Promise<void>;
  salvage(): Promise<Salvage & LostPreferences>;
  /** Goes on with a new file that holds `diary`, and leaves the old one where only `erase` reaches it. */
  replaceFile(diary: WholeDiary): Promise<void>;
  /** Deletes the files rather than their rows, which needs neither free space nor a readable page. */
  erase(): Promise<void>;
}

export function openDiaryData(): DiaryData {
  const connection = createConnection();
  const { transact, save, read, readAsIs, replace, problem } = connection;
  /** What the last overview could not read. */
  let lost: LostPreferences;

  async function overviewOf(month: DiaryMonth): Promise<Overview> {
    const attempt = (): Promise<Overview> => read((db) => readOverview(db, month));
    lost = { areSettingsLost: false, areRemindersLost: false };
    try {
      return await attempt();
    } catch (error) {
      // On a phone, a sound file can fail to open once. In a browser, only the first error names the cause.
      const again = await attempt().catch(() => null);
      if (again) return again;
      if (!problem.getState()) throw error;
    }
    // Enough for Repair to open behind the lock, and in the right theme and language.
    const { settings, reminders, ...rest } = await readAsIs(salvagePreferences);
    lost = rest;
    return { summaries: [], unfinishedDates: [], days: {}, settings, reminders };
  }

  return {
    ...importQueries(connection),
    ...lookupQueries(connection),
    readOverview: overviewOf,
    readMonth: (month) => transact((db) => readCheckedMonth(db, month)),
    readYears: (convert) => read((db) => readYears(db, convert)),
    readRevision: () => read(readRevision),
    writeDays: (days, parts) => save((db) => writeDays(db, days, parts)),
    writeReminders: (reminders) => save((db) => writeReminders(db, reminders)),
    writeSettings: (settings) => save((db) => writeSettings(db, settings)),

    problem,
    // Each step takes its own turn, so that a save waits for only one of them.
    async refreshSpare() {
      if (await read(isSpareCurrent)) return read(checkFile);
      await read(checkIntegrity);
      await read(copyToSpare);
    },
    salvage: async () => ({ ...(await readAsIs(salvageDays)), ...lost }),
    replaceFile: (diary) => replace(() => replaceFile(diary)),
    erase: () => replace(deleteDatabases),
  };
}
