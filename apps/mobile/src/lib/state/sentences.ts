import { type DiaryDate, judgeSentence } from "@diary/core";

import type { ActionContext } from "./context";
import type { Days } from "./days";
import { type DiaryState, isEditable, latest, storedDay } from "./store";
import { dismissToast, toast } from "./toasts";

const AUTOSAVE_MS = 600;

export type SaveStatus = "blank" | "saving" | "saved" | "not-saved";

export interface Sentences {
  /** Records a keystroke. The text is saved once typing has stopped, if it is valid then. */
  type(date: DiaryDate, text: string): void;
  /** Sets the whole text and saves it at once. */
  replace(date: DiaryDate, text: string): void;
  /** Saves what is still waiting for its pause. */
  flush(): void;
}

export function fieldText(state: DiaryState, date: DiaryDate): string {
  return state.drafts[date] ?? storedDay(state, date).sentence ?? "";
}

/** Derived by comparing the field with what has committed, so "saved" cannot be shown early. */
export function saveStatus(state: DiaryState, date: DiaryDate): SaveStatus {
  if (state.failing[date]) return "not-saved";
  const stored = storedDay(state, date).sentence;
  const draft = state.drafts[date];
  if (draft !== undefined) {
    const verdict = judgeSentence(draft);
    if (verdict.kind !== "accepted") return "not-saved";
    if (verdict.sentence !== stored || latest(state, date, "sentence") !== stored) return "saving";
  }
  return stored !== null ? "saved" : "blank";
}

export function createSentences({ store, events }: ActionContext, days: Days): Sentences {
  const timers = new Map<DiaryDate, ReturnType<typeof setTimeout>>();
  const undoKey = (date: DiaryDate): string => `cleared ${date}`;

  function save(date: DiaryDate): void {
    clearTimeout(timers.get(date));
    timers.delete(date);
    const state = store.getState();
    const verdict = judgeSentence(fieldText(state, date));
    if (verdict.kind === "accepted" && verdict.sentence !== latest(state, date, "sentence")) {
      days.change(date, { sentence: verdict.sentence });
    }
  }

  function type(date: DiaryDate, text: string): void {
    if (!isEditable(store.getState(), date)) return;
    // Undo would now overwrite new words.
    dismissToast(undoKey(date));
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [date]: text } }));
    clearTimeout(timers.get(date));
    timers.set(
      date,
      setTimeout(() => save(date), AUTOSAVE_MS),
    );
  }

  function replace(date: DiaryDate, text: string): void {
    type(date, text);
    save(date);
  }

  events.on("commit", ({ date, before: { sentence }, after }) => {
    if (sentence === null || after.sentence !== null) return;
    const field = judgeSentence(fieldText(store.getState(), date));
    if (field.kind === "accepted" && field.sentence === null) {
      toast("Sentence cleared", { key: undoKey(date), undo: () => replace(date, sentence) });
    }
  });

  return {
    type,
    replace,

    flush: () => [...timers.keys()].forEach(save),
  };
}
