import { type Day, type DiaryDate, type KeptText, type Step, storable, storedText } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { isEditable, latestDay, without } from "@/lib/diary/store";

import { applyChange } from "./changes";
import { type FieldId, keptInField, NEW_TASK, savedText, SENTENCE } from "./fields";

const PAUSE_MS = 600;
/** Leaves time for the write, so that a crash costs at most two seconds of typing. */
const LONGEST_MS = 1800;

type Timer = ReturnType<typeof setTimeout>;

/** A draft is a field's text from a keystroke until it is stored, as kept text if as nothing else. */
export interface Drafts {
  /** Records a keystroke. Once typing pauses, `save` is called; without one, the text is kept. */
  type(date: DiaryDate, field: FieldId, text: string, save?: () => void): void;
  keep(date: DiaryDate, field: FieldId): void;
  /** Stores `parts` in the place of what was typed, in one change. */
  finish(date: DiaryDate, field: FieldId, parts: Partial<Day>): Step;
  /** Saves what is still waiting for its pause. */
  flush(): void;
}

export function createDrafts(context: ActionContext): Drafts {
  const { store, device } = context;
  const waiting = new Map<string, { pause: Timer; interval: Timer; end: () => void }>();

  function storeInstead(date: DiaryDate, field: FieldId, parts: Partial<Day>, copy: KeptText[]): Step {
    const old = keptInField(store.getState(), date, field);
    const others = latestDay(store.getState(), date).kept.filter((each) => each !== old);
    return applyChange(context, { [date]: { ...parts, kept: [...others, ...copy] } });
  }

  function finish(date: DiaryDate, field: FieldId, parts: Partial<Day>, copy?: KeptText): Step {
    const step = storeInstead(date, field, parts, copy ? [copy] : []);
    store.setState(({ drafts, keptInSentenceField }) => {
      const rest = without(drafts[date] ?? {}, field);
      return {
        drafts: Object.keys(rest).length > 0 ? { ...drafts, [date]: rest } : without(drafts, date),
        ...(copy &&
          field === SENTENCE && { keptInSentenceField: { ...keptInSentenceField, [date]: copy.id } }),
      };
    });
    return step;
  }

  function keep(date: DiaryDate, field: FieldId): void {
    const state = store.getState();
    const draft = state.drafts[date]?.[field];
    if (draft === undefined) return;
    if (["", savedText(state, date, field)].includes(storedText(draft)))
      return void storeInstead(date, field, {}, []);
    const copy = keptInField(state, date, field) ?? {
      id: device.newId(),
      kind: field === SENTENCE ? "unfinished" : "task",
      taskId: field === SENTENCE || field === NEW_TASK ? null : field,
      createdAt: new Date().toISOString(),
    };
    finish(date, field, {}, { ...copy, text: storable(draft) });
  }

  return {
    keep,
    finish,
    flush: () => waiting.forEach(({ end }) => end()),

    type(date, field, text, save = () => keep(date, field)) {
      if (!isEditable(store.getState(), date)) return;
      store.setState(({ drafts }) => ({
        drafts: { ...drafts, [date]: { ...drafts[date], [field]: text } },
        lastKeyAt: Date.now(),
      }));

      const key = `${date} ${field}`;
      clearTimeout(waiting.get(key)?.pause);
      const interval = waiting.get(key)?.interval ?? setInterval(keep, LONGEST_MS, date, field);
      const pause = setTimeout(end, PAUSE_MS);
      waiting.set(key, { pause, interval, end });
      function end(): void {
        clearTimeout(pause);
        clearInterval(interval);
        waiting.delete(key);
        save();
      }
    },
  };
}
