import type { DiaryDate, Reminder, Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { deleteDatabase, setDatabaseAside, successorName } from "@/lib/data/files";
import { insertRows } from "@/lib/data/insert";
import { MIGRATIONS } from "@/lib/data/migrations";
import { withFile } from "@/lib/data/open";
import { readSettings } from "@/lib/data/reads";
import { type DayRows, SOURCES } from "@/lib/data/rows";
import { writeReminders, writeSettings } from "@/lib/data/writes";

import { fillIn, type Recovered } from "./fill-in";
import { type Readable, salvageRows } from "./salvage";
import { unreadable } from "./scan";
import { readSpare } from "./spare";

export interface Salvage extends Recovered {
  /** The day on which the spare copy was made, if it was needed and had no damage of its own. */
  spareDate: DiaryDate | null;
}

export interface WholeDiary extends DayRows {
  reminders: readonly Reminder[];
  settings: Settings;
}

const isSound = ({ entries, tasks, kept }: Readable): boolean =>
  entries.isSound && tasks.isSound && kept.isSound;

/** All the days that can be had from a file that can't be used, and from its spare copy. It writes nothing. */
export async function salvageDays(db: SQLiteDatabase): Promise<Salvage> {
  const own = await salvageRows(db);
  if (isSound(own)) return { ...fillIn(own, own), spareDate: null };
  return readSpare(async (file) => {
    const spare = await salvageRows(file, own);
    const settings = isSound(spare) ? await readSettings(file).catch(unreadable) : null;
    return { ...fillIn(own, spare), spareDate: settings?.lastOpenedDate ?? null };
  });
}

/** Builds a new file beside the old, which is set aside only once the new one is whole. */
export async function replaceFile(diary: WholeDiary): Promise<void> {
  const name = successorName();
  await deleteDatabase(name);
  try {
    await withFile(name, (db) => fill(db, diary));
  } catch (error) {
    await deleteDatabase(name);
    throw error;
  }
  await setDatabaseAside();
}

async function fill(db: SQLiteDatabase, diary: WholeDiary): Promise<void> {
  // Without secure_delete, rows that move between pages would leave copies that outlive their deletion.
  await db.execAsync(`PRAGMA secure_delete = ON; PRAGMA cache_size = -64000;
    BEGIN; ${MIGRATIONS.join("\n")} PRAGMA user_version = ${MIGRATIONS.length};`);
  for (const [table, source] of Object.entries(SOURCES))
    await insertRows(db, source, diary[table as keyof DayRows]);
  await db.execAsync(
    "UPDATE DayEntry SET taskCount = (SELECT count(*) FROM Task WHERE date = DayEntry.date)",
  );
  await writeReminders(db, diary.reminders);
  await writeSettings(db, diary.settings);
  await db.execAsync("COMMIT");
}
