import {
  type Day,
  type DiaryDate,
  type DiaryYear,
  EXPORT_FORMAT,
  type ExportedSettings,
  isEntry,
  yearOf,
} from "@diary/core";

import { type DayRows, type DiaryData, FaultError } from "@/lib/data";

import type { DiaryState } from "./store";

const TABLES = ["dayEntries", "tasks", "keptTexts"] as const;
const noRows = (): DayRows => ({ dayEntries: [], tasks: [], keptTexts: [] });

/**
 * The export's JSON, in parts of at most a year: what is stored, with what is pending written over it.
 * A row takes one line and no indentation, which keeps a long diary within the size that can be imported.
 */
export async function composeExport(
  data: DiaryData,
  state: DiaryState,
  exportedAt: string,
): Promise<string[]> {
  const pending = Object.entries(state.pending);

  /** One text per table. */
  function toLines(stored: DayRows, year: DiaryYear): string[] {
    const rows = pending
      .filter(([date]) => yearOf(date) === year)
      .reduce((sofar, [date, change]) => withChange(sofar, date, change, exportedAt), stored);
    return TABLES.map((table) =>
      [...rows[table]]
        .sort(inOrder)
        .map((row) => JSON.stringify(row))
        .join(",\n"),
    );
  }

  const years = await data.readYears(toLines).catch(async (error: unknown) => {
    if (!(error instanceof FaultError)) throw error;
    const { rows } = await data.salvage();
    return new Map([...byYear(rows)].map(([year, ofYear]) => [year, toLines(ofYear, year)]));
  });
  for (const year of pending.map(([date]) => yearOf(date))) {
    if (!years.has(year)) years.set(year, toLines(noRows(), year));
  }

  const lists = TABLES.flatMap((table, index) => {
    const parts = [...years.keys()].sort().flatMap((year) => years.get(year)?.[index] || []);
    return [`"${table}":[`, ...parts.map((part, place) => `${place > 0 ? "," : ""}\n${part}`), "\n],\n"];
  });
  const { theme, weekStart, onboarded, lastOpenedDate, showOnThisDay } = state.settings;
  const settings: ExportedSettings = { theme, weekStart, onboarded, lastOpenedDate, showOnThisDay };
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

function byYear(rows: DayRows): Map<DiaryYear, DayRows> {
  const years = new Map<DiaryYear, DayRows>();
  for (const table of TABLES) {
    for (const row of rows[table]) {
      const ofYear = years.get(yearOf(row.date)) ?? noRows();
      (ofYear[table] as Placed[]).push(row);
      years.set(yearOf(row.date), ofYear);
    }
  }
  return years;
}

function onDates({ dayEntries, tasks, keptTexts }: DayRows, isWanted: (date: DiaryDate) => boolean): DayRows {
  const wanted = ({ date }: Placed): boolean => isWanted(date);
  return {
    dayEntries: dayEntries.filter(wanted),
    tasks: tasks.filter(wanted),
    keptTexts: keptTexts.filter(wanted),
  };
}

/** The rows as they would be had the change been written at `now`. */
function withChange(rows: DayRows, date: DiaryDate, change: Partial<Day>, now: string): DayRows {
  const day = onDates(rows, (each) => each === date);
  const others = onDates(rows, (each) => each !== date);
  const placed = <Row>(row: Row, position: number): Row & Required<Placed> => ({ ...row, date, position });

  const { kept, ...entryChange } = change;
  const { tasks: newTasks, ...columns } = entryChange;
  const tasks = newTasks?.map(placed) ?? day.tasks;
  const entry = {
    date,
    sentence: null,
    score: null,
    createdAt: now,
    updatedAt: now,
    ...day.dayEntries[0],
    ...columns,
  };
  if (Object.keys(entryChange).length > 0) entry.updatedAt = now;

  if (isEntry({ ...entry, tasks })) others.dayEntries.push(entry);
  others.tasks.push(...tasks);
  others.keptTexts.push(...(kept?.map(placed) ?? day.keptTexts));
  return others;
}
