import { type DiaryDate, isDiaryDate } from "../calendar";
import { addTask, blankDay, byDate, isVisible, keepText, setNote } from "./days";
import { forEachWithProgress, progressOfStep } from "./progress";
import type { ImportedDay, ImportedDiary, ImportSource, LeftOutRow, ReadOptions, RowProblem } from "./types";

/** One row or entry of another app's file. A day can have several. */
export interface DatedNote {
  /** Not yet known to exist. */
  date: DiaryDate;
  /** Orders the notes of a day. */
  time?: number;
  /** Plain text, the title first. */
  texts: string[];
  /** Null stands for a mood that has no place yet. */
  scores?: (number | null)[];
  activities?: string[];
  /** Words beside the note, which are kept apart from its sentence. */
  asides?: string[];
  /** Names for what the row holds and the diary has no place for. */
  unused?: string[];
  /** What was wrong with a part of the row. The rest of it is imported. */
  problem?: RowProblem;
}

function dayOf(date: DiaryDate, notes: DatedNote[]): ImportedDay {
  notes.sort((a, b) => (a.time ?? 0) - (b.time ?? 0));
  const day = blankDay(date);
  setNote(day, notes.flatMap(({ texts }) => texts.filter(isVisible).map((text) => text.trim())).join("\n\n"));
  keepText(day, notes.flatMap(({ asides = [] }) => asides).join("\n"));
  for (const title of new Set(notes.flatMap(({ activities = [] }) => activities))) addTask(day, { title });
  const scores = notes.flatMap(({ scores = [] }) => scores).filter((score) => score !== null);
  if (scores.length > 0) day.score = Math.round(scores.reduce((sum, score) => sum + score) / scores.length);
  return day;
}

/** Gathers another app's rows into days. A row that reads as null is a title or a header. */
export async function gatherNotes<Row>(
  { source, list, rows }: { source: ImportSource; list: "row" | "entry"; rows: readonly Row[] },
  readRow: (row: Row, index: number) => DatedNote | RowProblem | null,
  { today, answers, onProgress }: ReadOptions,
): Promise<ImportedDiary> {
  const byDay = new Map<DiaryDate, DatedNote[]>();
  const leftOut: LeftOutRow[] = [];
  const unused = new Set<string>();
  let hasActivities = false;

  function take(note: DatedNote): RowProblem | undefined {
    if (!isDiaryDate(note.date)) return { reason: "bad-date", value: note.date };
    if (note.date > today) return { reason: "future" };
    note.unused?.forEach((name) => unused.add(name));
    const listed = note.activities?.map((name) => name.trim()).filter(isVisible) ?? [];
    hasActivities ||= listed.length > 0;
    const activities = answers.withoutActivities ? [] : listed;
    if (!note.texts.some(isVisible) && !note.scores?.length && !note.asides?.length && listed.length === 0) {
      return note.problem ?? { reason: "empty" };
    }
    if (!byDay.has(note.date)) byDay.set(note.date, []);
    byDay.get(note.date)?.push({ ...note, activities });
    return note.problem && { ...note.problem, isPartial: true };
  }

  await forEachWithProgress(rows, progressOfStep(onProgress, 0, 0.4), (row, index) => {
    const note = readRow(row, index);
    const problem = note && ("reason" in note ? note : take(note));
    if (problem) leftOut.push({ ...problem, list, number: index + 1 });
  });
  const days: ImportedDay[] = [];
  await forEachWithProgress([...byDay], progressOfStep(onProgress, 0.4, 1), ([date, notes]) =>
    days.push(dayOf(date, notes)),
  );
  return {
    source,
    days: days.sort(byDate),
    leftOut,
    unused: [...unused],
    questions: { hasActivities },
  };
}
