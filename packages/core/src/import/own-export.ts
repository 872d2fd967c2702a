import { z } from "zod/v3";

import { type DiaryDate, isDiaryDate } from "../calendar";
import { EXPORT_FORMAT, hasContent, KEPT_KINDS, MOST_REMINDERS, type Reminder } from "../records";
import { exportedSettings, validSettings } from "../settings";
import { judgeSentence } from "../text";
import { addTask, blankDay, byDate, setNote } from "./days";
import { storableLines } from "./note-text";
import { forEachWithProgress, type ProgressCallback, progressOfStep } from "./progress";
import { Refusal } from "./refusal";
import { anyList, rowProblemOf } from "./schemas";
import type { ImportedDay, ImportedDiary, LeftOutRow, Reader, RowProblem } from "./types";

/** An id or a timestamp. */
const token = z.string().regex(/^[ -~]{1,200}$/);
const upTo = (most: number): z.ZodNumber => z.number().int().min(0).max(most);
const dated = { id: token, date: z.string(), position: z.number(), createdAt: token };

const header = z.object({ format: z.literal(EXPORT_FORMAT.format), version: z.number() });
const body = z.object({
  exportedAt: z.string().datetime().nullable().catch(null),
  dayEntries: anyList,
  tasks: anyList,
  keptTexts: anyList.default([]),
  reminders: anyList.default([]),
  settings: z.unknown().transform((found) => exportedSettings(validSettings(found))),
});
const entryRow = z.object({
  date: z.string(),
  sentence: z.string().nullable(),
  score: upTo(100).nullable(),
  createdAt: token,
  updatedAt: token,
});
const taskRow = z.object({ ...dated, title: z.string() });
const keptRow = z.object({
  ...dated,
  kind: z.enum(KEPT_KINDS),
  text: z.string().min(1),
  taskId: token.nullable(),
});
const reminderRow = z.object({ id: token, hour: upTo(23), minute: upTo(59), enabled: z.boolean() });

function problemOfRow(row: unknown, error: z.ZodError): RowProblem {
  if (error.issues[0]?.path[0] !== "score") return rowProblemOf(error, "date");
  return { reason: "bad-score", value: JSON.stringify((row as { score: unknown }).score) };
}

async function readExport(file: z.infer<typeof body>, onProgress: ProgressCallback): Promise<ImportedDiary> {
  const days = new Map<DiaryDate, ImportedDay>();
  const leftOut: LeftOutRow[] = [];
  const reminders: Reminder[] = [];

  const readRows = <Row>(
    name: LeftOutRow["list"],
    rows: unknown[],
    schema: z.ZodType<Row>,
    step: ProgressCallback,
    take: (row: Row) => RowProblem | void,
  ): Promise<void> =>
    forEachWithProgress(rows, step, (row, index) => {
      const parsed = schema.safeParse(row);
      const problem = parsed.success ? take(parsed.data) : problemOfRow(row, parsed.error);
      if (problem) leftOut.push({ ...problem, list: name, number: index + 1 });
    });

  // Any row can begin a day: an export from a damaged diary may hold tasks without their entry.
  const onItsDay =
    <Row extends { date: string }>(take: (row: Row, day: ImportedDay) => RowProblem | void) =>
    (row: Row): RowProblem | void => {
      if (!days.has(row.date) && isDiaryDate(row.date)) days.set(row.date, blankDay(row.date));
      const day = days.get(row.date);
      return day ? take(row, day) : { reason: "bad-date", value: row.date };
    };

  async function inPosition<Row extends { date: string; position: number }>(
    name: LeftOutRow["list"],
    rows: unknown[],
    schema: z.ZodType<Row>,
    step: ProgressCallback,
    add: (day: ImportedDay, row: Row) => void,
  ): Promise<void> {
    const found = new Map<ImportedDay, Row[]>();
    const collect = onItsDay<Row>((row, day) => {
      if (!found.has(day)) found.set(day, []);
      found.get(day)?.push(row);
    });
    await readRows(name, rows, schema, progressOfStep(step, 0, 0.5), collect);
    await forEachWithProgress([...found], progressOfStep(step, 0.5, 1), ([day, own]) =>
      own.sort((a, b) => a.position - b.position).forEach((row) => add(day, row)),
    );
  }

  await readRows("entry", file.dayEntries, entryRow, progressOfStep(onProgress, 0, 0.4), onItsDay(takeEntry));
  await inPosition("task", file.tasks, taskRow, progressOfStep(onProgress, 0.4, 0.9), addTask);
  await inPosition("kept", file.keptTexts, keptRow, progressOfStep(onProgress, 0.9, 1), addKept);
  await readRows("reminder", file.reminders, reminderRow, progressOfStep(onProgress, 1, 1), (row) => {
    const isTwin = ({ id, hour, minute }: Reminder): boolean =>
      id === row.id || (hour === row.hour && minute === row.minute);
    if (reminders.some(isTwin)) return { reason: "repeated" };
    if (reminders.length === MOST_REMINDERS) return { reason: "unreadable" };
    reminders.push({ ...row, notificationId: null });
  });

  return {
    source: "export",
    days: [...days.values()].filter(hasContent).sort(byDate),
    leftOut,
    unused: [],
    questions: {},
    backup: { exportedAt: file.exportedAt, settings: file.settings, reminders },
  };
}

function takeEntry({ sentence, ...rest }: z.infer<typeof entryRow>, day: ImportedDay): RowProblem | void {
  if (day.createdAt !== undefined) return { reason: "repeated" };
  Object.assign(day, rest);
  const verdict = judgeSentence(sentence ?? "");
  if (verdict.kind === "accepted") day.sentence = verdict.sentence;
  else setNote(day, sentence ?? "");
}

function addKept(day: ImportedDay, { id, kind, text, taskId, createdAt }: z.infer<typeof keptRow>): void {
  day.kept.push({ id, kind, text: storableLines(text), taskId, createdAt });
}

export function recogniseExport(json: unknown): Reader | null {
  const version = header.safeParse(json).data?.version;
  if (version === undefined) return null;
  if (version > EXPORT_FORMAT.version) throw new Refusal("newer-export");
  const file = body.safeParse(json).data;
  if (!file) throw new Refusal("cut-off");
  return ({ onProgress }) => readExport(file, onProgress);
}
