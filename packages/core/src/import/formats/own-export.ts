import * as v from "@badrap/valita";

import { type DiaryDate, isDiaryDate } from "../../calendar";
import { EXPORT_FORMAT, hasContent, KEPT_KINDS, MOST_REMINDERS, type Reminder } from "../../records";
import { exportedSettings, validSettings } from "../../settings";
import { judgeSentence } from "../../text";
import { addTask, blankDay, setNotes, storableLines, tidyTexts } from "../days";
import { forEachWithProgress, type ProgressCallback, progressOfStep } from "../progress";
import { Refusal } from "../refusal";
import type { FileFormat, ImportedDay, ImportedDiary, LeftOutRow, RowProblem } from "../types";
import { anyList, lenient, matching } from "./schemas";

const TOKEN = /^[ -~]{1,200}$/;
const UNREADABLE: RowProblem = { reason: "unreadable" };

const isUpTo = (most: number, found: unknown): found is number =>
  typeof found === "number" && Number.isInteger(found) && found >= 0 && found <= most;

/** An id or a timestamp. The merge replaces one that is damaged, so that it doesn't cost the row its words. */
const tokenOf = (found: unknown): string | undefined =>
  typeof found === "string" && TOKEN.test(found) ? found : undefined;

/** A row as the file has it. There can be a million, so each field is checked where it is taken, without a schema. */
type Fields = Partial<Record<string, unknown>>;

const fieldsOf = (row: unknown): Fields | null =>
  typeof row === "object" && !Array.isArray(row) ? (row as Fields | null) : null;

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
const reminderRow = v.object({
  id: v.string().assert((id) => tokenOf(id) !== undefined),
  hour: v.number().assert((hour) => isUpTo(23, hour)),
  minute: v.number().assert((minute) => isUpTo(59, minute)),
  enabled: v.boolean(),
});

function takeEntry(day: ImportedDay, row: Fields): RowProblem | void {
  const { sentence, score = null } = row;
  if (sentence !== null && typeof sentence !== "string") return UNREADABLE;
  day.createdAt = tokenOf(row.createdAt);
  day.updatedAt = tokenOf(row.updatedAt);
  const verdict = judgeSentence(sentence ?? "");
  if (verdict.kind === "accepted") day.sentence = verdict.sentence;
  else setNotes(day, tidyTexts([sentence ?? ""]));
  if (score !== null && !isUpTo(100, score)) return { reason: "bad-score", value: JSON.stringify(score) };
  day.score = score;
}

function takeTask(day: ImportedDay, { id, title, createdAt }: Fields): RowProblem | void {
  if (typeof title !== "string") return UNREADABLE;
  addTask(day, { id: tokenOf(id), title, createdAt: tokenOf(createdAt) });
}

function takeKept(day: ImportedDay, { id, kind, text, taskId, createdAt }: Fields): RowProblem | void {
  if (typeof text !== "string" || text === "") return UNREADABLE;
  day.kept.push({
    id: tokenOf(id),
    kind: KEPT_KINDS.find((each) => each === kind) ?? "imported",
    text: storableLines(text),
    taskId: tokenOf(taskId) ?? null,
    createdAt: tokenOf(createdAt),
  });
}

function positionOf(row: unknown): number {
  const position = fieldsOf(row)?.position;
  return typeof position === "number" ? position : 0;
}

/** The indexes of rows, in an order in which each day's come by their position. An export has them so already. */
function inPosition(rows: unknown[]): number[] {
  function follows(row: unknown, index: number): boolean {
    const isSameDay = index > 0 && fieldsOf(row)?.date === fieldsOf(rows[index - 1])?.date;
    return positionOf(row) === (isSameDay ? positionOf(rows[index - 1]) + 1 : 0);
  }
  const indexes = rows.map((_, index) => index);
  return rows.every(follows) ? indexes : indexes.sort((a, b) => positionOf(rows[a]) - positionOf(rows[b]));
}

function takeReminder(reminders: Reminder[], fields: Fields): RowProblem | void {
  const row = matching(reminderRow, fields);
  if (!row) return UNREADABLE;
  const { id, hour, minute, enabled } = row;
  if (reminders.some((other) => other.id === id || (other.hour === hour && other.minute === minute)))
    return { reason: "repeated" };
  if (reminders.length === MOST_REMINDERS) return UNREADABLE;
  reminders.push({ id, hour, minute, enabled, notificationId: null });
}

async function readExport(file: v.Infer<typeof body>, onProgress: ProgressCallback): Promise<ImportedDiary> {
  const days = new Map<DiaryDate, ImportedDay>();
  const withEntry = new Set<ImportedDay>();
  const leftOut: LeftOutRow[] = [];
  const reminders: Reminder[] = [];

  const readRows = (
    list: LeftOutRow["list"],
    rows: unknown[],
    [from, to]: [number, number],
    take: (row: Fields) => RowProblem | void,
  ): Promise<void> =>
    forEachWithProgress(inPosition(rows), progressOfStep(onProgress, from, to), (index) => {
      const row = fieldsOf(rows[index]);
      const problem = row ? take(row) : UNREADABLE;
      if (problem) leftOut.push({ ...problem, list, number: index + 1 });
    });

  const onItsDay =
    (take: typeof takeEntry) =>
    (row: Fields): RowProblem | void => {
      const { date } = row;
      if (typeof date !== "string") return { reason: "no-date" };
      let day = days.get(date);
      // Any row can begin a day: an export from a damaged diary may hold tasks without their entry.
      if (!day && isDiaryDate(date)) days.set(date, (day = blankDay(date)));
      return day ? take(day, row) : { reason: "bad-date", value: date };
    };

  const takeNewEntry: typeof takeEntry = (day, row) => {
    if (withEntry.has(day)) return { reason: "repeated" };
    const problem = takeEntry(day, row);
    if (problem !== UNREADABLE) withEntry.add(day);
    return problem;
  };

  await readRows("entry", file.dayEntries, [0, 0.3], onItsDay(takeNewEntry));
  await readRows("task", file.tasks, [0.3, 0.9], onItsDay(takeTask));
  await readRows("kept", file.keptTexts, [0.9, 1], onItsDay(takeKept));
  await readRows("reminder", file.reminders, [1, 1], (row) => takeReminder(reminders, row));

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
