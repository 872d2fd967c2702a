// Every readable row of the damaged diary stays, and the spare copy fills in the rest. The spare is older, so it
// gives nothing that the diary still shows to have been deleted since.
import { type DiaryDate, isEntry, TASKS_PER_DAY } from "@diary/core";

import type { DayRows } from "@/lib/data/rows";

import { badFields, type Dated, mended, noonOf } from "./fields";
import type { Entry, Readable } from "./salvage";

export interface Recovered {
  rows: DayRows;
  /** The days that lost a part, or all, in order. */
  lostDates: DiaryDate[];
  /** Rows may be gone that nothing in the diary's file records. */
  mayBeMore: boolean;
}

type Task = DayRows["tasks"][number];

/** The fields that the diarist wrote. */
const WRITTEN = ["sentence", "score", "title", "text"];

const dateOf = ({ date }: Dated): DiaryDate => date;
const keptKey = ({ date, id }: Dated & { id: string }): string => date + id;
const keyed = <Row>(rows: Row[], key: (row: Row) => string): Map<string, Row> =>
  new Map(rows.map((row) => [key(row), row]));

function grouped<Row extends Dated>(rows: Row[]): Map<DiaryDate, Row[]> {
  const groups = new Map<DiaryDate, Row[]>(rows.map(({ date }) => [date, []]));
  for (const row of rows) groups.get(row.date)?.push(row);
  return groups;
}

function renumbered<Row extends { position: number }>(rows: Row[]): Row[] {
  return rows.sort((a, b) => a.position - b.position).map((row, position) => ({ ...row, position }));
}

export function fillIn(diary: Readable, spare: Readable): Recovered {
  const lost = new Set<DiaryDate>();

  /** The diary's rows, mended, and the rows that only the spare has. */
  function pair<Row extends Dated>(own: Row[], spares: Row[], key: (row: Row) => string): [Row[], Row[]] {
    const twins = keyed(spares, key);
    const rows = own.map((row) => {
      const found = twins.get(key(row));
      const twin = found && mended(found);
      if (badFields(row).some((name) => WRITTEN.includes(name) && (twin?.[name] ?? null) === null))
        lost.add(row.date);
      return mended(row, twin);
    });
    for (const row of own) twins.delete(key(row));
    return [[...keyed(rows, key).values()], [...twins.values()].map((row) => mended(row))];
  }

  const [entries, spareEntries] = pair(diary.entries.rows, spare.entries.rows, dateOf).map((rows) =>
    keyed(rows, dateOf),
  ) as [Map<DiaryDate, Entry>, Map<DiaryDate, Entry>];
  const [tasks, spareTasks] = pair(diary.tasks.rows, spare.tasks.rows, ({ id }) => id).map((rows) =>
    grouped(rows.filter(({ title }) => title)),
  ) as [Map<DiaryDate, Task[]>, Map<DiaryDate, Task[]>];
  const kept = pair(diary.kept.rows, spare.kept.rows, keptKey).flat();
  const listed = keyed(
    diary.listed.rows.map((row) => mended(row)),
    dateOf,
  );
  const unwritten = new Set(diary.unwritten.rows.map(dateOf));

  // While either the table or its index is whole, a day that is in neither was deleted.
  const areDatesUnknown = diary.entries.hasGaps && diary.listed.hasGaps;
  const dates = new Set([
    ...entries.keys(),
    ...listed.keys(),
    ...tasks.keys(),
    ...(areDatesUnknown ? [...spareEntries.keys(), ...spare.listed.rows.map(dateOf)] : []),
  ]);
  let mayBeMore = areDatesUnknown || !diary.kept.isSound;

  function rebuiltEntry(date: DiaryDate): Entry {
    const old = spareEntries.get(date);
    const sentence = unwritten.has(date) ? null : (old?.sentence ?? null);
    const hadNone = unwritten.has(date) || (old && diary.unwritten.hasGaps);
    if (sentence === null && !hadNone) lost.add(date);
    const blank = { date, score: null, createdAt: noonOf(date), updatedAt: noonOf(date) };
    return { ...blank, ...old, taskCount: null, ...listed.get(date), sentence };
  }

  function tasksOf({ date, taskCount = null }: Entry): Task[] {
    const own = tasks.get(date) ?? [];
    if (diary.tasks.isSound) return own;
    // If the spare has more than are missing, those whose places are empty are the likelier.
    const isTaken = (task: Task): number => Number(own.some(({ position }) => position === task.position));
    const others = (spareTasks.get(date) ?? []).sort((a, b) => isTaken(a) - isTaken(b));
    const all = [...own, ...others].slice(0, Math.max(own.length, taskCount ?? TASKS_PER_DAY));
    if (taskCount === null) mayBeMore = true;
    else if (all.length < taskCount) lost.add(date);
    return all;
  }

  const days = [...dates].sort().flatMap((date) => {
    const entry = entries.get(date) ?? rebuiltEntry(date);
    const { sentence, score, createdAt, updatedAt } = entry;
    const done = renumbered(tasksOf(entry)).slice(0, TASKS_PER_DAY);
    return isEntry({ ...entry, tasks: done })
      ? { row: { date, sentence, score, createdAt, updatedAt }, done }
      : [];
  });
  const rows = {
    dayEntries: days.map(({ row }) => row),
    tasks: days.flatMap(({ done }) => done),
    keptTexts: [...grouped(kept.filter(({ text }) => text)).values()].flatMap(renumbered),
  };
  return { rows, lostDates: [...lost].sort(), mayBeMore };
}
