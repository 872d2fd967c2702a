import type { ByDate, Day, DiaryMonth, DiaryYear, MonthOfDays, Reminder, Settings } from "@diary/core";
import type { StoreApi } from "zustand/vanilla";

import { checkFile, readCheckedMonth } from "./recovery/checks";
import { createConnection } from "./connection";
import { type FileProblem, UnusableFileError } from "./recovery/problems";
import { deleteDatabases, setDatabaseAside } from "./files";
import { type ImportQueries, importQueries } from "./import";
import { type LookupQueries, lookupQueries } from "./lookups";
import { type Overview, readOverview, salvageOverview } from "./overview";
import { type DayRows, readYears } from "./rows";
import { type Salvage, salvageRows } from "./recovery/salvage";
import { writeDays, writeReminders, writeSettings } from "./writes";

export { type FileProblem, UnusableFileError, NewerDiaryError } from "./recovery/problems";
export { createQueue, type Queue } from "./queue";
export { type DayRows, rowsOfDays } from "./rows";
export type { Losses } from "./recovery/salvage";

export interface DiaryData extends ImportQueries, LookupQueries {
  /** All that launch needs; of the words, only those of `month`. With a problem, it holds no days. */
  readOverview(month: DiaryMonth): Promise<Overview>;
  readMonth(month: DiaryMonth): Promise<MonthOfDays>;
  readYears<Converted>(
    convert: (rows: DayRows, year: DiaryYear) => Converted,
  ): Promise<Map<DiaryYear, Converted>>;
  /** Writes the named `parts` of whole days. */
  writeDays(days: ByDate<Day>, parts: readonly (keyof Day)[]): Promise<void>;
  writeReminders(reminders: readonly Reminder[]): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;

  /** Set by the first call that meets it. From then on, reads and writes reject with a `UnusableFileError`. */
  problem: StoreApi<FileProblem | null>;
  checkFile(): Promise<void>;
  salvage(): Promise<Salvage>;
  /** Leaves the file where only `erase` reaches it, and goes on with an empty diary. */
  setAside(): Promise<void>;
  /** Deletes the files rather than their rows, which needs neither free space nor a readable page. */
  erase(): Promise<void>;
}

export function openDiaryData(): DiaryData {
  const connection = createConnection();
  const { transact, read, readAsIs, replace, problem } = connection;
  return {
    ...importQueries(connection),
    ...lookupQueries(connection),
    readOverview: (month) =>
      transact((db) => readOverview(db, month)).catch((error: unknown) => {
        if (error instanceof UnusableFileError) return readAsIs(salvageOverview);
        throw error;
      }),
    readMonth: (month) => transact((db) => readCheckedMonth(db, month)),
    readYears: (convert) => read((db) => readYears(db, convert)),
    writeDays: (days, parts) => transact((db) => writeDays(db, days, parts)),
    writeReminders: (reminders) => transact((db) => writeReminders(db, reminders)),
    writeSettings: (settings) => transact((db) => writeSettings(db, settings)),

    problem,
    checkFile: () => read(checkFile),
    salvage: () => readAsIs(salvageRows),
    setAside: () => replace(setDatabaseAside),
    erase: () => replace(deleteDatabases),
  };
}
