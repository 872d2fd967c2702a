import { dateInZone, type DiaryDate, shiftDate } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { checkIntegrity } from "./checks";
import { readVersion } from "@/lib/data/connection";
import { type DayRows, readRows, type Source, SOURCES } from "@/lib/data/rows";
import { type KeySpan, scan } from "./scan";

export interface Losses {
  readableDays: number;
  lostDays: number;
  lostTasks: number;
  /** Something could not be read, and no record of it is left to count. */
  mayBeMore: boolean;
}

export interface Salvage {
  /** In no order. */
  rows: DayRows;
  losses: Losses;
}

type Row<Table extends keyof DayRows> = DayRows[Table][number];

interface Listed {
  date: DiaryDate;
  score: number | null;
  taskCount: number;
}

const SUMMARY_INDEX: Source = {
  from: "DayEntry INDEXED BY DaySummary",
  columns: ["date", "score", "taskCount"],
};
const ROW_IDS: KeySpan = { column: "rowid", first: 0, last: 2 ** 24, valueAt: String };

/** Every row that SQLite can still reach. Each table is read by its own key, so a damaged index hides nothing. */
export async function salvageRows(db: SQLiteDatabase): Promise<Salvage> {
  const today = dateInZone(Date.now(), "UTC");
  const dates = {
    column: "date",
    first: -(2 ** 16),
    last: 2 ** 8,
    valueAt: (days: number) => shiftDate(today, days),
  };
  const entries = await scan<Row<"dayEntries">>(db, SOURCES.dayEntries, dates);
  const index = await scan<Listed>(db, SUMMARY_INDEX, dates);
  const tasks = await scan<Row<"tasks">>(db, SOURCES.tasks, ROW_IDS);
  const kept = await scan<Row<"keptTexts">>(db, SOURCES.keptTexts, ROW_IDS);

  const found = byDate(entries.rows);
  const listed = byDate(index.rows);
  const withTasks = byDate(tasks.rows);
  let lostDays = 0;
  for (const date of new Set([...listed.keys(), ...withTasks.keys()])) {
    if (found.has(date)) continue;
    // A scan can pass over a row that is still found by its date.
    const [entry] = await readRows<Row<"dayEntries">>(db, SOURCES.dayEntries, "WHERE date = ?", date).catch(
      () => [],
    );
    if (entry) found.set(date, entry);
    else lostDays++;
  }

  // Tasks need an entry to belong to, so a day that lost its own gets one without a sentence.
  const rebuilt = [...withTasks.values()]
    .filter(({ date }) => !found.has(date))
    .map(({ date, createdAt }) => {
      return {
        date,
        sentence: null,
        score: listed.get(date)?.score ?? null,
        createdAt,
        updatedAt: createdAt,
      };
    });
  const rows = {
    dayEntries: [...found.values(), ...rebuilt].map(mended),
    tasks: tasks.rows.filter(hasDate).map(mended),
    keptTexts: kept.rows.filter(hasDate).map(mended),
  };

  const listedTasks = [...listed.values()].reduce((sum, { taskCount }) => sum + taskCount, 0);
  // Version 1 has no kept text, and no index to count against.
  const mayBeMore =
    (await readVersion(db).catch(() => null)) === 1
      ? await checkIntegrity(db).then(
          () => false,
          () => true,
        )
      : kept.hasGaps || (index.hasGaps && (entries.hasGaps || tasks.hasGaps));
  const losses = {
    readableDays: found.size,
    lostDays,
    lostTasks: Math.max(0, listedTasks - rows.tasks.length),
    mayBeMore,
  };
  return { rows, losses };
}

/** Zeroed bytes read as a row of nulls. */
function hasDate({ date }: { date: unknown }): boolean {
  return typeof date === "string";
}

/** The row at the end of a cut file runs out into zeros. An import would refuse it, and its words with it. */
function mended<Dated extends { date: DiaryDate }>(row: Dated): Dated {
  for (const [column, value] of Object.entries(row)) {
    if (typeof value !== "string" || !value.includes("\0")) continue;
    const whole = column.endsWith("At") ? `${row.date}T12:00:00.000Z` : value.replaceAll("\0", "");
    row = { ...row, [column]: whole };
  }
  return row;
}

function byDate<Dated extends { date: DiaryDate }>(rows: Dated[]): Map<DiaryDate, Dated> {
  return new Map(rows.filter(hasDate).map((row) => [row.date, row]));
}
