import { type DiaryDate, judgeSentence, judgeTitle, type KeptText, type TitleVerdict } from "@diary/core";

import { type DiaryState, isEntryPending, latestDay, storedDay } from "@/lib/diary/store";

/** A day's text fields are the sentence, the one that adds a task, and one per task, named by the task's id. */
export type FieldId = string;
export const SENTENCE: FieldId = "sentence";
export const NEW_TASK: FieldId = "new";

type SaveStatus = "blank" | "saving" | "saved" | "not-saved";

export function savedText(state: DiaryState, date: DiaryDate, field: FieldId): string {
  const { sentence, tasks } = latestDay(state, date);
  return (field === SENTENCE ? sentence : tasks.find(({ id }) => id === field)?.title) ?? "";
}

export function keptInField(state: DiaryState, date: DiaryDate, field: FieldId): KeptText | undefined {
  return latestDay(state, date).kept.find(({ id, kind, taskId }) =>
    field === SENTENCE
      ? id === state.keptInSentenceField[date]
      : kind === "task" && (taskId ?? NEW_TASK) === field,
  );
}

/** What has been typed into a field and has not become a sentence or a title. */
export function typedText(state: DiaryState, date: DiaryDate, field = SENTENCE): string | undefined {
  return state.drafts[date]?.[field] ?? keptInField(state, date, field)?.text;
}

export function fieldText(state: DiaryState, date: DiaryDate, field = SENTENCE): string {
  return typedText(state, date, field) ?? savedText(state, date, field);
}

/** A day's kept text, less what stands in one of its fields. */
export function keptBesideFields(state: DiaryState, date: DiaryDate): KeptText[] {
  const { tasks, kept } = latestDay(state, date);
  const fields = kept.length > 0 ? [SENTENCE, NEW_TASK, ...tasks.map(({ id }) => id)] : [];
  const inFields = fields.map((field) => keptInField(state, date, field));
  return kept.filter((each) => !inFields.includes(each));
}

/** An edit that was refused, or cut short by a restart, stays open too. */
export function isBeingEdited(state: DiaryState, date: DiaryDate, taskId: string): boolean {
  return state.editedTask === taskId || typedText(state, date, taskId) !== undefined;
}

export function titleVerdict(state: DiaryState, date: DiaryDate, field: FieldId): TitleVerdict {
  const others = latestDay(state, date).tasks.filter(({ id }) => id !== field);
  return judgeTitle(fieldText(state, date, field), others.length);
}

/** Derived by comparing the field with what has committed, so "saved" cannot be shown early. */
export function saveStatus(state: DiaryState, date: DiaryDate): SaveStatus {
  const stored = storedDay(state, date).sentence;
  const verdict = judgeSentence(fieldText(state, date));
  if (state.failing.includes(date) || verdict.kind !== "accepted") return "not-saved";
  if (verdict.sentence !== stored || isEntryPending(state, date)) return "saving";
  return stored === null ? "blank" : "saved";
}
