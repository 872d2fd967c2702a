import { type DiaryDate, judgeSentence, type KeptText, storable } from "@diary/core";

import { type DiaryState, type Draft, latest, storedDay } from "./store";

/** Stands in for a task's id while its title is still in the add field. */
export const NEW_TASK = "new";

export type SaveStatus = "blank" | "saving" | "saved" | "not-saved";

export function fieldText(state: DiaryState, date: DiaryDate): string {
  return state.drafts[date]?.text ?? storedDay(state, date).sentence ?? "";
}

/** What was typed into a task's field and not submitted, in this run of the app or an earlier one. */
export function titleDraft(state: DiaryState, date: DiaryDate, id = NEW_TASK): Draft | undefined {
  const typed = state.titleDrafts[date]?.[id];
  if (typed) return typed;
  const kept = latest(state, date, "kept").find(
    ({ kind, taskId }) => kind === "task" && (taskId ?? NEW_TASK) === id,
  );
  return kept && { text: kept.text, keptId: kept.id };
}

/** Derived by comparing the field with what has committed, so "saved" cannot be shown early. */
export function saveStatus(state: DiaryState, date: DiaryDate): SaveStatus {
  if (state.failing[date]) return "not-saved";
  const stored = storedDay(state, date).sentence;
  const draft = state.drafts[date];
  if (draft) {
    const verdict = judgeSentence(draft.text);
    if (verdict.kind !== "accepted") return "not-saved";
    if (verdict.sentence !== stored) return "saving";
  }
  if (Object.keys(state.pending[date] ?? {}).some((part) => part !== "kept")) return "saving";
  return stored === null ? "blank" : "saved";
}

/** `kept` with a draft's copy brought up to date, or removed if the draft is blank. With no change, the same array. */
export function withCopy(
  kept: readonly KeptText[],
  { keptId: id, text: typed }: Draft,
  origin: Pick<KeptText, "kind" | "taskId">,
): readonly KeptText[] {
  const text = typed.trim() && storable(typed);
  const old = kept.find((each) => each.id === id);
  if (text === (old?.text ?? "")) return kept;
  const others = kept.filter((each) => each !== old);
  return text
    ? [...others, { id, ...origin, text, createdAt: old?.createdAt ?? new Date().toISOString() }]
    : others;
}
