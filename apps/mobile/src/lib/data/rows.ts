import { type ByDate, type Day, type DiaryYear, isEntry, type Snapshot } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { checkIntegrity } from "./recovery/checks";
import { assertUndamaged } from "./recovery/problems";
import { readJson } from "./json";

/** The exported rows that belong to dates, each list by date and position. */
export type DayRows = Pick<Snapshot, "dayEntries" | "tasks" | "keptTexts">;

export interface Source {
  from: string;
  columns: string[];
}

export const SOURCES: Record<keyof DayRows, Source> = {
  dayEntries: { from: "DayEntry", columns: ["date", "sentence", "score", "createdAt", "updatedAt"] },
  tasks: { from: "Task", columns: ["id", "date", "title", "position", "createdAt"] },
  keptTexts: { from: "KeptText", columns: ["id", "date", "kind", "text", "taskId", "position", "createdAt"] },
};

/** The rows that store `days`, as if they were first written at `now`. */
export function rowsOfDays(days: ByDate<Day>, now: string): DayRows {
  const dated = Object.entries(days);
  return {
    dayEntries: dated
      .filter(([, day]) => isEntry(day))
      .map(([date, { sentence, score }]) => ({ date, sentence, score, createdAt: now, updatedAt: now })),
    tasks: dated.flatMap(([date, { tasks }]) => tasks.map((task, position) => ({ ...task, date, position }))),
    keptTexts: dated.flatMap(([date, { kept }]) =>
      kept.map((text, position) => ({ ...text, date, position })),
    ),
  };
}

function readRows<Row>(
  db: SQLiteDatabase,
  { from, columns }: Source,
  clauses: string,
  ...params: string[]
): Promise<Row[]> {
  const row = `json_object(${columns.map((column) => `'${column}', ${column}`).join()})`;
  return readJson(
    db,
    `SELECT json_group_array(${row}) FROM (SELECT ${columns.join()} FROM ${from} ${clauses})`,
    ...params,
  );
}

/**
 * Reads every row, in one transaction of its own. Each year is converted before the next is read,
 * so a long diary is never in memory as objects.
 */
export async function readYears<Converted>(
  db: SQLiteDatabase,
  convert: (rows: DayRows, year: DiaryYear) => Converted,
): Promise<Map<DiaryYear, Converted>> {
  await db.execAsync("BEGIN");
  // An export must not lack rows unnoticed. Tasks are too many to check that way, so they are counted.
  await checkIntegrity(db, "DayEntry");
  await checkIntegrity(db, "KeptText");
  const expected = await readJson<[year: DiaryYear, tasks: number][]>(
    db,
    `SELECT json_group_array(json_array(year, tasks)) FROM (
       SELECT substr(date, 1, 4) AS year, sum(taskCount) AS tasks FROM (
         SELECT date, taskCount FROM DayEntry UNION ALL SELECT date, 0 FROM KeptText)
       GROUP BY year)`,
  );
  const years = new Map<DiaryYear, Converted>();
  for (const [year, taskCount] of expected) {
    const read = <Row>(source: Source, order: string): Promise<Row[]> =>
      readRows(db, source, `WHERE date BETWEEN ? AND ? ORDER BY ${order}`, `${year}-01-01`, `${year}-12-31`);
    const rows: DayRows = {
      dayEntries: await read(SOURCES.dayEntries, "date"),
      tasks: await read(SOURCES.tasks, "date, position"),
      keptTexts: await read(SOURCES.keptTexts, "date, position"),
    };
    assertUndamaged(rows.tasks.length >= taskCount);
    years.set(year, convert(rows, year));
  }
  await db.execAsync("ROLLBACK");
  return years;
}
