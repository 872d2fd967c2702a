import type { DiaryDate } from "../calendar";
import {
  type ByDate,
  type Day,
  EMPTY_DAY,
  hasContent,
  isEntry,
  isUnfinished,
  type KeptText,
  type Snapshot,
  type Stamps,
} from "../records";
import { holdsWords, TASKS_PER_DAY } from "../text";
import { forEachWithProgress, type ProgressCallback } from "./progress";
import { isMadeFrom } from "./text/same-note";
import type { ImportedDay } from "./types";

/** A day with what a file adds to it. The file's tasks get their final ids as they are written. */
export type MergedDay = Omit<Day, "tasks"> & { tasks: readonly OfferedTask[] };

/** What an import writes. Kept texts are new; an entry may be one with its gaps filled. */
export interface Merge extends Pick<Snapshot, "keptTexts"> {
  dayEntries: (Snapshot["dayEntries"][number] & { taskCount: number })[];
  /** The days that the import changes, oldest first. */
  changed: { date: DiaryDate; before: Day; after: MergedDay }[];
  /** Of the file's days, each is new, added to, the same or blank. */
  counts: Record<"new" | "addedTo" | "same" | "blank" | "otherSentence" | "otherScore", number>;
}

type OfferedTask = ImportedDay["tasks"][number];
type OfferedText = ImportedDay["kept"][number];

const fromImport = (text: string): OfferedText => ({ kind: "imported", text, taskId: null });

/** Adds the tasks that the day lacks. Returns all that it then has, and the titles that found no room. */
function mergeTasks(theirs: readonly OfferedTask[], ours: Day): { tasks: OfferedTask[]; surplus: string[] } {
  const lacking = theirs.filter(
    (task) => !ours.tasks.some(({ id, title }) => id === task.id || title === task.title),
  );
  const tasks = [...ours.tasks, ...lacking.splice(0, TASKS_PER_DAY - ours.tasks.length)];
  if (lacking.length === 0) return { tasks, surplus: [] };
  const surplus = new Set(lacking.map(({ title }) => title));
  for (const { title } of tasks) surplus.delete(title);
  for (const line of ours.kept.flatMap(({ text }) => text.split("\n"))) surplus.delete(line);
  return { tasks, surplus: [...surplus] };
}

/** Adds kept texts, and returns all that the day then has. */
function mergeKept(
  merge: Merge,
  date: DiaryDate,
  offered: OfferedText[],
  ours: Day,
  stamps: Stamps,
): KeptText[] {
  const kept = [...ours.kept];
  const usedIds = new Set(kept.map(({ id }) => id));
  for (const { id: given, createdAt = stamps.now, ...words } of offered) {
    const id = given === undefined || usedIds.has(given) ? stamps.newId() : given;
    let row = { ...words, id, date, position: kept.length, createdAt };
    // In a field, half-typed text would take the place of what the diarist has finished since.
    if (ours !== EMPTY_DAY && isUnfinished(row)) {
      const titles = ours.tasks.map(({ title }) => title);
      if ([...textsOf(ours), ...titles].some((text) => holdsWords(text, words.text))) continue;
      row = { ...row, ...fromImport(words.text) };
    }
    usedIds.add(id);
    kept.push(row);
    merge.keptTexts.push(row);
  }
  return kept;
}

function textsOf({ sentence, kept }: Day): string[] {
  const texts = kept.map(({ text }) => text);
  return sentence === null ? texts : [sentence, ...texts];
}

function mergeDay(merge: Merge, theirs: ImportedDay, ours: Day, stamps: Stamps): void {
  if (!hasContent(theirs)) return void merge.counts.blank++;
  const { date, notes, createdAt = stamps.now } = theirs;
  const sentence = ours.sentence ?? theirs.sentence;
  const score = ours.score ?? theirs.score;
  const { tasks, surplus } = mergeTasks(theirs.tasks, ours);

  const isFilled = sentence !== ours.sentence || score !== ours.score || tasks.length > ours.tasks.length;
  const updatedAt = isEntry(ours) ? stamps.now : (theirs.updatedAt ?? stamps.now);
  if (isFilled)
    merge.dayEntries.push({ date, sentence, score, taskCount: tasks.length, createdAt, updatedAt });

  const known = new Set<string | null>(textsOf(ours));
  if (notes && isMadeFrom(textsOf(ours), notes)) known.add(theirs.sentence).add(notes.join("\n\n"));
  const otherSentence = theirs.sentence === sentence || known.has(theirs.sentence) ? null : theirs.sentence;
  const offered = [...theirs.kept];
  for (const text of [otherSentence, surplus.join("\n")]) {
    if (text && !offered.some((each) => each.text === text)) offered.push(fromImport(text));
  }
  const unknown = offered.filter(({ text }) => !known.has(text));
  const kept = unknown.length > 0 ? mergeKept(merge, date, unknown, ours, stamps) : ours.kept;

  const isChanged = isFilled || kept.length > ours.kept.length;
  if (isChanged) merge.changed.push({ date, before: ours, after: { sentence, score, tasks, kept } });
  merge.counts[ours === EMPTY_DAY ? "new" : isChanged ? "addedTo" : "same"]++;
  if (otherSentence !== null) merge.counts.otherSentence++;
  if (theirs.score !== null && theirs.score !== score) merge.counts.otherScore++;
}

/** Works out what a file adds to the diary. Nothing stored is replaced, and merging again adds nothing. */
export async function mergeDays(
  days: readonly ImportedDay[],
  stored: ByDate<Day>,
  stamps: Stamps,
  onProgress: ProgressCallback,
): Promise<Merge> {
  const counts = { new: 0, addedTo: 0, same: 0, blank: 0, otherSentence: 0, otherScore: 0 };
  const merge: Merge = { dayEntries: [], keptTexts: [], changed: [], counts };
  await forEachWithProgress(days, onProgress, (day) =>
    mergeDay(merge, day, stored[day.date] ?? EMPTY_DAY, stamps),
  );
  return merge;
}
