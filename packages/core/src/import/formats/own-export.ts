import * as v from "@badrap/valita";

import { type DiaryDate, isDiaryDate } from "../../calendar";
import { EXPORT_FORMAT, hasContent, KEPT_KINDS, MOST_REMINDERS, type Reminder } from "../../records";
import { exportedSettings, validSettings } from "../../settings";
import { judgeSentence } from "../../text";
import { addTask, blankDay, setNotes, storableLines, tidyTexts } from "../days";
import { forEachWithProgress, type ProgressCallback, progressOfStep } from "../progress";
import { Refusal } from "../refusal";
import type { FileFormat, ImportedDay, ImportedDiary, LeftOutRow, RowProblem } from "../types";
import { anyList, lenient, matching, rowProblemOf } from "./schemas";

const isUpTo = (most: number, found: unknown): found is number =>
  typeof found === "number" && Number.isInteger(found) && found >= 0 && found <= most;

/** An id or a timestamp. The merge replaces one that is damaged, so that it doesn't cost the row its words. */
const tokenOf = (found: unknown): string | undefined =>
  typeof found === "string" && /^[ -~]{1,200}$/.test(found) ? found : undefined;

const unchecked = v.unknown().optional();
const dated = { id: unchecked, date: v.string(), position: unchecked, createdAt: unchecked };

const header = v.object({ format: v.literal(EXPORT_FORMAT.format), version: v.number() });
const body = v.object({
  exportedAt: lenient((time) =>
    typeof time === "string" && /Z$/.test(time) && Date.parse(time) ? time : null,
  ),
  dayEntries: anyList,
  tasks: anyList,
  keptTexts: anyList.optional((): unknown[] => []),
  reminders: anyList.optional((): unknown[] => []),
  settings: lenient((found) => exportedSettings(validSettings(found))),
});
const entryRow = v.object({
  date: v.string(),
  sentence: v.string().nullable(),
  score: unchecked,
  createdAt: unchecked,
  updatedAt: unchecked,
});
const taskRow = v.object({ ...dated, title: v.string() });
const keptRow = v.object({ ...dated, kind: unchecked, text: v.string().assert(Boolean), taskId: unchecked });
const reminderRow = v.object({
  id: v.string().assert((id) => tokenOf(id) !== undefined),
  hour: v.number().assert((hour) => isUpTo(23, hour)),
  minute: v.number().assert((minute) => isUpTo(59, minute)),
  enabled: v.boolean(),
});

function takeEntry(day: ImportedDay, row: v.Infer<typeof entryRow>): RowProblem | void {
  const { sentence, score = null } = row;
  day.createdAt = tokenOf(row.createdAt);
  day.updatedAt = tokenOf(row.updatedAt);
  const verdict = judgeSentence(sentence ?? "");
  if (verdict.kind === "accepted") day.sentence = verdict.sentence;
  else setNotes(day, tidyTexts([sentence ?? ""]));
  if (score !== null && !isUpTo(100, score)) return { reason: "bad-score", value: JSON.stringify(score) };
  day.score = score;
}

function takeTask(day: ImportedDay, { id, title, createdAt }: v.Infer<typeof taskRow>): void {
  addTask(day, { id: tokenOf(id), title, createdAt: tokenOf(createdAt) });
}

function takeKept(day: ImportedDay, { id, kind, text, taskId, createdAt }: v.Infer<typeof keptRow>): void {
  day.kept.push({
    id: tokenOf(id),
    kind: KEPT_KINDS.find((each) => each === kind) ?? "imported",
    text: storableLines(text),
    taskId: tokenOf(taskId) ?? null,
    createdAt: tokenOf(createdAt),
  });
}

/** The indexes of rows, in an order in which each day's come by their position. An export has them so already. */
function inPosition(rows: unknown[]): number[] {
  const field = (index: number, name: string): unknown =>
    (rows[index] as Record<string, unknown> | null)?.[name];
  const position = (index: number): number => {
    const found = field(index, "position");
    return typeof found === "number" ? found : 0;
  };
  const follows = (index: number): boolean =>
    position(index) ===
    (index > 0 && field(index, "date") === field(index - 1, "date") ? position(index - 1) + 1 : 0);
  const indexes = rows.map((_, index) => index);
  return indexes.every(follows) ? indexes : indexes.sort((a, b) => position(a) - position(b));
}

async function readExport(file: v.Infer<typeof body>, onProgress: ProgressCallback): Promise<ImportedDiary> {
  const days = new Map<DiaryDate, ImportedDay>();
  const entryDates = new Set<DiaryDate>();
  const leftOut: LeftOutRow[] = [];
  const reminders: Reminder[] = [];

  const readRows = <Row>(
    list: LeftOutRow["list"],
    rows: unknown[],
    schema: v.Type<Row>,
    [from, to]: [number, number],
    take: (row: Row) => RowProblem | void,
  ): Promise<void> =>
    forEachWithProgress(inPosition(rows), progressOfStep(onProgress, from, to), (index) => {
      const row = matching(schema, rows[index]);
      const problem = row ? take(row) : rowProblemOf(schema, rows[index], "date");
      if (problem) leftOut.push({ ...problem, list, number: index + 1 });
    });

  // Any row can begin a day: an export from a damaged diary may hold tasks without their entry.
  const onItsDay =
    <Row extends { date: string }>(take: (day: ImportedDay, row: Row) => RowProblem | void) =>
    (row: Row): RowProblem | void => {
      if (!days.has(row.date) && isDiaryDate(row.date)) days.set(row.date, blankDay(row.date));
      const day = days.get(row.date);
      return day ? take(day, row) : { reason: "bad-date", value: row.date };
    };

  const takeNewEntry: typeof takeEntry = (day, row) => {
    if (entryDates.has(day.date)) return { reason: "repeated" };
    entryDates.add(day.date);
    return takeEntry(day, row);
  };

  await readRows("entry", file.dayEntries, entryRow, [0, 0.3], onItsDay(takeNewEntry));
  await readRows("task", file.tasks, taskRow, [0.3, 0.9], onItsDay(takeTask));
  await readRows("kept", file.keptTexts, keptRow, [0.9, 1], onItsDay(takeKept));
  await readRows("reminder", file.reminders, reminderRow, [1, 1], (row) => {
    const isTwin = ({ id, hour, minute }: Reminder): boolean =>
      id === row.id || (hour === row.hour && minute === row.minute);
    if (reminders.some(isTwin)) return { reason: "repeated" };
    if (reminders.length === MOST_REMINDERS) return { reason: "unreadable" };
    const { id, hour, minute, enabled } = row;
    reminders.push({ id, hour, minute, enabled, notificationId: null });
  });

  return {
    source: "export",
    days: [...days.values()].filter(hasContent).sort((a, b) => (a.date < b.date ? -1 : 1)),
    leftOut,
    unused: [],
    questions: { open: [] },
    backup: { exportedAt: file.exportedAt, settings: file.settings, reminders },
  };
}

export const ownExport: FileFormat = async ({ json: [json] }) => {
  const version = matching(header, json)?.version;
  if (version === undefined) return null;
  if (version > EXPORT_FORMAT.version) throw new Refusal("newer-export");
  const file = matching(body, json);
  if (!file) throw new Refusal("cut-off");
  return ({ onProgress }) => readExport(file, onProgress);
};
