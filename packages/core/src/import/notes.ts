import { dayNumber, type DiaryDate, isDiaryDate } from "../calendar";
import { findDateOrder } from "./dates/order";
import { readDate, readTime } from "./dates/spellings";
import { addTask, blankDay, isVisible, keepText, setNotes, tidyTexts } from "./days";
import { forEachWithProgress, progressOfStep } from "./progress";
import type {
  ImportedDay,
  ImportedDiary,
  ImportSource,
  LeftOutRow,
  ReadOptions,
  RowProblem,
  UnusedPart,
} from "./types";

/** One row or entry of another app's file. A day can have several. */
export interface DatedNote {
  /** Not yet known to exist. */
  date: DiaryDate;
  /** Orders the notes of a day. It can be the cell that spells it, which is read only if the day has several. */
  time?: number | string;
  /** Plain text, the title first. */
  texts: string[];
  /** Null stands for a mood that has no place yet. */
  scores?: (number | null)[];
  activities?: string[];
  /** Words beside the note, which are kept apart from its sentence. */
  asides?: string[];
  unused?: UnusedPart[];
  /** What was wrong with a part of the row. The rest of it is imported. */
  problem?: RowProblem;
}

interface NoteRows<Row> {
  source: ImportSource;
  list: LeftOutRow["list"];
  rows: readonly Row[];
  /** What the diarist knows a row by, where that isn't its place among `rows`. */
  numberOf?: (row: Row) => number;
}

const FAR_DAYS = 50 * 365;
/** More days than this are a diary from another time, and no slips of the hand. */
const MOST_STRAYS = 3;

/** A note that says something, with its texts and activities tidied. */
interface TidyNote extends Required<Omit<DatedNote, "unused" | "problem">> {
  /** That of its row. */
  number: number;
}

/** Oldest first. Files come nearly in order, so this costs less than a map would. */
function groupByDate(all: TidyNote[]): { date: DiaryDate; notes: TidyNote[] }[] {
  const groups: ReturnType<typeof groupByDate> = [];
  for (const note of all.sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)))) {
    const last = groups.at(-1);
    if (last?.date === note.date) last.notes.push(note);
    else groups.push({ date: note.date, notes: [note] });
  }
  return groups;
}

/** Of dates in order, the few that lie a lifetime from all the others. */
function strayDates(dates: readonly DiaryDate[]): Set<DiaryDate> {
  const groups: DiaryDate[][] = [];
  let previous = -Infinity;
  for (const date of dates) {
    if (dayNumber(date) - previous > FAR_DAYS) groups.unshift([]);
    groups[0]?.push(date);
    previous = dayNumber(date);
  }
  const [, ...smaller] = groups.sort((a, b) => b.length - a.length);
  return new Set(smaller.filter(({ length }) => length <= MOST_STRAYS).flat());
}

const timeOf = ({ time }: TidyNote): number => (typeof time === "string" ? (readTime(time) ?? 0) : time);

/** A day's notes as one, in the order of their times. */
function joined(notes: TidyNote[]): Omit<TidyNote, "date" | "time" | "number"> {
  if (notes.length === 1) return notes[0]!;
  const times = new Map(notes.map((note) => [note, timeOf(note)]));
  notes.sort((a, b) => times.get(a)! - times.get(b)!);
  return {
    texts: notes.flatMap(({ texts }) => texts),
    scores: notes.flatMap(({ scores }) => scores),
    activities: notes.flatMap(({ activities }) => activities),
    asides: notes.flatMap(({ asides }) => asides),
  };
}

function dayOf(date: DiaryDate, notes: TidyNote[]): ImportedDay {
  const { texts, scores, activities, asides } = joined(notes);
  const day = blankDay(date);
  setNotes(day, texts);
  keepText(day, asides.join("\n"));
  for (const title of new Set(activities)) addTask(day, { title });
  const placed = scores.filter((score) => score !== null);
  if (placed.length > 0) day.score = Math.round(placed.reduce((sum, score) => sum + score) / placed.length);
  return day;
}

/** Gathers another app's rows into days. A row that reads as null is a title or a header. */
export async function gatherNotes<Row>(
  { source, list, rows, numberOf }: NoteRows<Row>,
  readRow: (row: Row, index: number) => DatedNote | RowProblem | null,
  { today, answers, onProgress }: ReadOptions,
): Promise<ImportedDiary> {
  const taken: TidyNote[] = [];
  const leftOut: LeftOutRow[] = [];
  const unused = new Set<UnusedPart>();
  let hasActivities = false;

  function take(note: DatedNote, number: number): RowProblem | undefined {
    const { date, time = 0, scores = [], problem } = note;
    if (!isDiaryDate(date)) return { reason: "bad-date", value: date };
    if (date > today)
      return { reason: dayNumber(date) - dayNumber(today) > FAR_DAYS ? "far-date" : "future", value: date };
    note.unused?.forEach((part) => unused.add(part));
    const listed = note.activities?.map((name) => name.trim()).filter(isVisible) ?? [];
    const [texts, asides] = [tidyTexts(note.texts), tidyTexts(note.asides ?? [])];
    hasActivities ||= listed.length > 0;
    if (texts.length + scores.length + asides.length + listed.length === 0)
      return problem ?? { reason: "empty" };

    taken.push({
      number,
      date,
      time,
      texts,
      scores,
      activities: answers.withoutActivities ? [] : listed,
      asides,
    });
    return problem;
  }

  await forEachWithProgress(rows, progressOfStep(onProgress, 0, 0.5), (row, index) => {
    const note = readRow(row, index);
    const number = numberOf?.(row) ?? index + 1;
    const problem = note && ("reason" in note ? note : take(note, number));
    if (problem) leftOut.push({ reason: problem.reason, value: problem.value, list, number });
  });

  const groups = groupByDate(taken);
  const strays = strayDates(groups.map(({ date }) => date));
  const days: ImportedDay[] = [];
  await forEachWithProgress(groups, progressOfStep(onProgress, 0.5, 1), ({ date, notes }) => {
    if (!strays.has(date)) days.push(dayOf(date, notes));
    else for (const { number } of notes) leftOut.push({ reason: "far-date", value: date, list, number });
  });
  return { source, days, leftOut, unused: [...unused], questions: { open: [], hasActivities } };
}

/** The same for rows whose dates a person spelt, and which may put the day or the month first. */
export async function gatherSpeltNotes<Row>(
  file: NoteRows<Row>,
  dateIn: (row: Row, index: number) => string | RowProblem | null,
  readRow: (row: Row, index: number) => Omit<DatedNote, "date">,
  options: ReadOptions,
): Promise<ImportedDiary> {
  const { answers, onProgress } = options;
  const written = file.rows.map(dateIn);
  const cells = written.filter((cell) => typeof cell === "string");
  const { order, question } = await findDateOrder(cells, progressOfStep(onProgress, 0, 0.1));

  function readNote(row: Row, index: number): DatedNote | RowProblem | null {
    const value = written[index] ?? null;
    if (typeof value !== "string") return value;
    const date = readDate(value, answers.dateOrder ?? order);
    if (!date) return { reason: "bad-date", value };
    const note = readRow(row, index);
    return Object.assign(note, { date, time: note.time ?? value });
  }
  const diary = await gatherNotes(file, readNote, {
    ...options,
    onProgress: progressOfStep(onProgress, 0.1, 1),
  });
  diary.questions.dateOrder = question;
  if (question && !answers.dateOrder) diary.questions.open.push("dateOrder");
  return diary;
}
