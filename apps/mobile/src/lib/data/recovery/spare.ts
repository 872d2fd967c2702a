// The spare copy is a second database beside the diary. Only a repair reads days from it.
import { backupDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { deleteDatabase, SPARE_NAME } from "@/lib/data/files";
import { readJson } from "@/lib/data/json";
import { AS_IS, readVersion, withFile } from "@/lib/data/open";
import { readSettings } from "@/lib/data/reads";
import { readRevision } from "@/lib/data/revision";
import { logFailure } from "@/lib/log";

import { checkFile } from "./checks";
import { fileProblemOf } from "./problems";

export const deleteSpare = (): Promise<void> => deleteDatabase(SPARE_NAME);

export function readSpare<Result>(work: (spare: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  return withFile(SPARE_NAME, work, AS_IS);
}

/** 0 if there is no spare, or it doesn't open. */
export const spareVersion = (): Promise<number> => readSpare(readVersion).catch(() => 0);

/** One that is too damaged to tell may have some. */
export async function spareHasDays(): Promise<boolean> {
  const anyDay = "SELECT (EXISTS (SELECT 1 FROM DayEntry) OR EXISTS (SELECT 1 FROM KeptText)) || ''";
  try {
    return await readSpare(
      async (spare) => (await readVersion(spare)) !== 0 && (await readJson(spare, anyDay)) === 1,
    );
  } catch (error) {
    if (fileProblemOf(error)) return true;
    throw error;
  }
}

/** Equal for a diary and a copy that is up to date. Opening the app is no change. */
async function fingerprint(db: SQLiteDatabase): Promise<string> {
  const settings = { ...(await readSettings(db)), lastOpenedDate: null };
  return JSON.stringify([await readVersion(db), await readRevision(db), settings]);
}

/** Whether the spare is sound and up to date. */
export async function isSpareCurrent(db: SQLiteDatabase): Promise<boolean> {
  const wanted = await fingerprint(db);
  return withFile(SPARE_NAME, async (spare) => {
    if ((await fingerprint(spare)) !== wanted) return false;
    await checkFile(spare);
    return true;
  }).catch(() => false);
}

/** Never rejects, as the spare's faults must not pass for the diary's. */
export async function copyToSpare(db: SQLiteDatabase): Promise<void> {
  // SQLite copies in one transaction, so a failure or a kill leaves the earlier spare whole.
  const copy = (): Promise<void> =>
    withFile(SPARE_NAME, (spare) => backupDatabaseAsync({ sourceDatabase: db, destDatabase: spare }));
  await copy()
    .catch(async (error: unknown) => {
      if (!fileProblemOf(error)) throw error;
      await deleteSpare();
      await copy();
    })
    .catch((error: unknown) => logFailure("Making the spare copy", error));
}
