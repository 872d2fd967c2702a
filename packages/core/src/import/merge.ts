import type { DiaryDate } from "../calendar";
import { type Day, EMPTY_DAY, hasContent, isEntry, type Snapshot, type Stamps } from "../records";
import { TASKS_PER_DAY } from "../text";
import { forEachWithProgress, type ProgressCallback } from "./progress";
import type { ImportedDay } from "./types";

/** What the diary holds that a file could run into. */
export interface StoredDays {
  days: Readonly<Record<DiaryDate, Day>>;
  /** Those of the file's task ids that are in use, on any day. */
  taskIds: readonly string[];
}

/** The rows that an import writes. Tasks and kept texts are new; an entry may be one with its gaps filled. */
export interface Merge extends Pick<Snapshot, "tasks" | "keptTexts"> {
  dayEntries: (Snapshot["dayEntries"][number] & { taskCount: number })[];
  /** Of the file's days, each is new, added to, the same or blank. */
  counts: Record<"new" | "addedTo" | "same" | "blank" | "otherSentence" | "otherScore", number>;
}

/** Adds the tasks that the day lacks. Returns how many it then has, and the titles that found no room. */
function mergeTasks(
  merge: Merge,
  { date, tasks }: ImportedDay,
  ours: Day,
  usedIds: Set<string>,
  { now, newId }: Stamps,
): { taskCount: number; surplus: string[] } {
  const isOurs = (task: ImportedDay["tasks"][number]): boolean =>
    ours.tasks.some(({ id, title }) => id === task.id || title === task.title);
  const lacking = tasks.filter((task) => !isOurs(task));
  const added = lacking.splice(0, TASKS_PER_DAY - ours.tasks.length);
  added.forEach(({ id: given, title, createdAt = now }, index) => {
    const id = given === undefined || usedIds.has(given) ? newId() : given;
    usedIds.add(id);
    merge.tasks.push({ id, date, title, position: ours.tasks.length + index, createdAt });
  });

  const taskCount = ours.tasks.length + added.length;
  if (lacking.length === 0) return { taskCount, surplus: [] };
  const surplus = new Set(lacking.map(({ title }) => title));
  for (const { title } of added) surplus.delete(title);
  for (const line of ours.kept.flatMap(({ text }) => text.split("\n"))) surplus.delete(line);
  return { taskCount, surplus: [...surplus] };
}

function mergeDay(merge: Merge, theirs: ImportedDay, ours: Day, usedIds: Set<string>, stamps: Stamps): void {
  if (!hasContent(theirs)) return void merge.counts.blank++;
  const { now, newId } = stamps;
  const { date, createdAt = now, updatedAt = now } = theirs;
  const sentence = ours.sentence ?? theirs.sentence;
  const score = ours.score ?? theirs.score;
  const { taskCount, surplus } = mergeTasks(merge, theirs, ours, usedIds, stamps);

  const isFilled = sentence !== ours.sentence || score !== ours.score || taskCount > ours.tasks.length;
  if (isFilled) {
    merge.dayEntries.push({
      date,
      sentence,
      score,
      taskCount,
      createdAt,
      updatedAt: isEntry(ours) ? now : updatedAt,
    });
  }

  const otherSentence = theirs.sentence === sentence ? null : theirs.sentence;
  const offered = [...theirs.kept];
  for (const text of [otherSentence, surplus.join("\n")]) {
    if (text && !offered.some((each) => each.text === text))
      offered.push({ kind: "imported", text, taskId: null });
  }
  const known = new Set([ours.sentence, ...ours.kept.map(({ text }) => text)]);
  const kept = offered.filter(({ text }) => !known.has(text));
  const keptIds = new Set(ours.kept.map(({ id }) => id));
  kept.forEach((each, index) => {
    const id = each.id === undefined || keptIds.has(each.id) ? newId() : each.id;
    keptIds.add(id);
    merge.keptTexts.push({
      ...each,
      id,
      date,
      position: ours.kept.length + index,
      createdAt: each.createdAt ?? now,
    });
  });

  merge.counts[ours === EMPTY_DAY ? "new" : isFilled || kept.length > 0 ? "addedTo" : "same"]++;
  if (otherSentence !== null && !known.has(otherSentence)) merge.counts.otherSentence++;
  if (theirs.score !== null && theirs.score !== score) merge.counts.otherScore++;
}

/** Works out what a file adds to the diary. Nothing stored is replaced, and merging again adds nothing. */
export async function mergeDays(
  days: readonly ImportedDay[],
  stored: StoredDays,
  stamps: Stamps,
  onProgress: ProgressCallback,
): Promise<Merge> {
  const counts = { new: 0, addedTo: 0, same: 0, blank: 0, otherSentence: 0, otherScore: 0 };
  const merge: Merge = { dayEntries: [], tasks: [], keptTexts: [], counts };
  const usedIds = new Set(stored.taskIds);
  await forEachWithProgress(days, onProgress, (day) =>
    mergeDay(merge, day, stored.days[day.date] ?? EMPTY_DAY, usedIds, stamps),
  );
  return merge;
}
