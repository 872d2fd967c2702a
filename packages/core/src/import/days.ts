import type { DiaryDate } from "../calendar";
import { judgeTitle } from "../text";
import { sentenceOf, storableLines } from "./note-text";
import type { ImportedDay } from "./types";

export const blankDay = (date: DiaryDate): ImportedDay => ({
  date,
  sentence: null,
  score: null,
  tasks: [],
  kept: [],
});

export const isVisible = (text: string): boolean => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text);

export const byDate = (a: ImportedDay, b: ImportedDay): number => (a.date < b.date ? -1 : 1);

/** Gives the day its sentence, and keeps the whole note if that is longer. */
export function setNote(day: ImportedDay, text: string): void {
  const note = storableLines(text).trim();
  if (!isVisible(note)) return;
  const { sentence, isWhole } = sentenceOf(note);
  day.sentence = sentence;
  if (!isWhole) day.kept.push({ kind: "original", text: note, taskId: null });
}

/** Adds a task, or kept text if the title is too long for one. */
export function addTask(day: ImportedDay, { id, title, createdAt }: ImportedDay["tasks"][number]): void {
  const verdict = judgeTitle(title, 0);
  if (verdict.kind === "accepted") day.tasks.push({ id, title: verdict.title, createdAt });
  if (verdict.kind === "too-long") keepText(day, title);
}

export function keepText(day: ImportedDay, text: string): void {
  if (isVisible(text)) day.kept.push({ kind: "imported", text: storableLines(text), taskId: null });
}
