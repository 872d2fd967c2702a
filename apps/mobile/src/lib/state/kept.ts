import type { DiaryDate, KeptText } from "@diary/core";

import type { ActionContext } from "./context";
import type { Days } from "./days";
import { titleDraft } from "./drafts";
import { type DiaryState, latest } from "./store";

export interface Kept {
  discard(date: DiaryDate, kept: KeptText): void;
}

/** A day's kept text, less what stands in one of its fields. */
export function keptBesideFields(state: DiaryState, date: DiaryDate): KeptText[] {
  return latest(state, date, "kept").filter(({ id, kind, taskId }) => {
    if (kind !== "task") return state.drafts[date]?.keptId !== id;
    const hasField = taskId === null || latest(state, date, "tasks").some((task) => task.id === taskId);
    return !hasField || titleDraft(state, date, taskId ?? undefined)?.keptId !== id;
  });
}

export function createKept({ store }: ActionContext, days: Days): Kept {
  const keptOn = (date: DiaryDate): readonly KeptText[] => latest(store.getState(), date, "kept");
  return {
    discard(date, kept) {
      days.change(date, { kept: keptOn(date).filter(({ id }) => id !== kept.id) });
      days.offerUndo(date, kept.id, "Text discarded", () =>
        days.change(date, { kept: [...keptOn(date), kept] }),
      );
    },
  };
}
