// SQLite reports a page that makes no sense, but a flipped bit can leave one that makes sense and lacks rows.
import { type DiaryDate, type DiaryMonth, isEntry, type MonthOfDays, shiftMonth } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { assertUndamaged } from "./problems";
import { readJson, together } from "@/lib/data/json";
import { readMonth } from "@/lib/data/reads";

/** About 8 MB: decades of an ordinary diary. */
const MOST_PAGES_TO_CHECK_WHOLE = 2000;

/** Checks the pages, values and index sizes of `tables`, or else of the whole file up to its first problem. */
export async function checkIntegrity(db: SQLiteDatabase, ...tables: string[]): Promise<void> {
  const checks = tables.map((table) => `SELECT * FROM pragma_quick_check('${table}')`).join(" UNION ");
  const row = await db.getFirstAsync<{ quick_check: string }>(
    checks ? `SELECT group_concat(quick_check) AS quick_check FROM (${checks})` : "PRAGMA quick_check(1)",
  );
  assertUndamaged(row?.quick_check === "ok");
}

/** The DaySummary index is a second record of what each day should hold. */
export async function readCheckedMonth(db: SQLiteDatabase, month: DiaryMonth): Promise<MonthOfDays> {
  const [days, expected] = await together([
    readMonth(db, month),
    readJson<[DiaryDate, number][]>(
      db,
      `SELECT json_group_array(json_array(date, taskCount))
     FROM DayEntry INDEXED BY DaySummary WHERE date >= ? AND date < ?`,
      month,
      shiftMonth(month, 1),
    ),
  ]);
  for (const [date, taskCount] of expected) {
    const day = days[date];
    assertUndamaged(day !== undefined && isEntry(day) && day.tasks.length >= taskCount);
  }
  return days;
}

/** Looks for damage that no screen has met yet. A save waits for it, so of a large file it only counts the days. */
export async function checkFile(db: SQLiteDatabase): Promise<void> {
  const pages = await readJson<number>(db, "SELECT page_count || '' FROM pragma_page_count");
  if (pages <= MOST_PAGES_TO_CHECK_WHOLE) return checkIntegrity(db);
  const [listed, stored] = await readJson<number[]>(
    db,
    `json_array((SELECT count(date) FROM DayEntry INDEXED BY DaySummary), (SELECT count(createdAt) FROM DayEntry))`,
  );
  assertUndamaged(listed === stored);
}
