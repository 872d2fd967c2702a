import type { DiaryDate } from "../calendar";
import { judgeTitle, storable } from "../text";
import { sentenceOf } from "./text/sentence";
import type { ImportedDay } from "./types";

export const blankDay = (date: DiaryDate): ImportedDay => ({
  date,
  sentence: null,
  score: null,
  tasks: [],
  kept: [],
});

export const isVisible = (text: string): boolean => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text);

/** Text that SQLite returns as it was given, with its lines. */
export function storableLines(text: string): string {
  if (!/[\0\r\u0085\u2028\u2029\ud800-\udfff]/.test(text)) return text;
  return text
    .split(/\r\n?|\n/)
    .map(storable)
    .join("\n");
}

/** The texts that say something, ready to store. */
export const tidyTexts = (texts: readonly string[]): string[] =>
  texts.map((text) => text && storableLines(text).trim()).filter((text) => text && isVisible(text));

/** Gives the day its sentence from tidy texts, and keeps them whole if the sentence doesn't. */
export function setNotes(day: ImportedDay, notes: string[]): void {
  if (notes.length === 0) return;
  const text = notes.join("\n\n");
  const { sentence, isWhole } = sentenceOf(text);
  day.notes = notes;
  day.sentence = sentence;
  if (!isWhole) day.kept.push({ kind: "original", text, taskId: null });
}

/** Adds a task, or kept text if the title is too long for one. */
export function addTask(day: ImportedDay, { id, title, createdAt }: ImportedDay["tasks"][number]): void {
  const verdict = judgeTitle(title, 0);
  if (verdict.kind === "accepted") day.tasks.push({ id, title: verdict.title, createdAt });
  if (verdict.kind === "too-long") keepText(day, storableLines(title));
}

export function keepText(day: ImportedDay, text: string): void {
  if (isVisible(text)) day.kept.push({ kind: "imported", text, taskId: null });
}
