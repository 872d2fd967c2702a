import { type DiaryDate, type DiaryYear, EXPORT_FORMAT, exportedSettings, yearOf } from "@diary/core";

import type { DayRows, DiaryData } from "@/lib/data";
import type { DiaryState } from "@/lib/diary/store";

import { pendingDates, withPending } from "./pending-rows";

const TABLES = ["dayEntries", "tasks", "keptTexts"] as const;
const noRows = (): DayRows => ({ dayEntries: [], tasks: [], keptTexts: [] });

/**
 * The export's JSON, in parts of at most a year: what is stored, with what is pending written over it.
 * A row takes one line and no indentation, which keeps a long diary within the size that can be imported.
 */
export async function composeExport(
  readYears: DiaryData["readYears"],
  state: DiaryState,
  exportedAt: string,
): Promise<string[]> {
  const pending = pendingDates(state);

  /** One text per table. */
  function toLines(stored: DayRows, year: DiaryYear): string[] {
    const dates = pending.filter((date) => yearOf(date) === year);
    const rows = withPending(stored, state, dates, exportedAt);
    return TABLES.map((table) =>
      rows[table]
        .sort(inOrder)
        .map((row) => JSON.stringify(row))
        .join(",\n"),
    );
  }

  const years = await readYears(toLines);
  for (const year of pending.map(yearOf)) {
    if (!years.has(year)) years.set(year, toLines(noRows(), year));
  }

  const lists = TABLES.flatMap((table, index) => {
    const parts = [...years.keys()].sort().flatMap((year) => years.get(year)?.[index] || []);
    return [`"${table}":[`, ...parts.map((part, place) => `${place > 0 ? "," : ""}\n${part}`), "\n],\n"];
  });
  const settings = exportedSettings(state.settings);
  return [
    `{${members({ ...EXPORT_FORMAT, exportedAt })},\n`,
    ...lists,
    `${members({ reminders: state.reminders })},\n${members({ settings })}}\n`,
  ];
}

const members = (object: object): string => JSON.stringify(object).slice(1, -1);

interface Placed {
  date: DiaryDate;
  position?: number;
}

function inOrder(a: Placed, b: Placed): number {
  if (a.date === b.date) return (a.position ?? 0) - (b.position ?? 0);
  return a.date < b.date ? -1 : 1;
}

/** Hands out rows that are already in memory as the database would. */
export function yearsOf(rows: DayRows): DiaryData["readYears"] {
  const years = new Map<DiaryYear, DayRows>();
  for (const table of TABLES) {
    for (const row of rows[table]) {
      const ofYear = years.get(yearOf(row.date)) ?? noRows();
      (ofYear[table] as Placed[]).push(row);
      years.set(yearOf(row.date), ofYear);
    }
  }
  return async (convert) => new Map([...years].map(([year, ofYear]) => [year, convert(ofYear, year)]));
}
