import { type DiaryDate, judgeSentence, type KeptText } from "@diary/core";

import { createAutosave } from "./autosave";
import type { ActionContext } from "./context";
import type { Days } from "./days";
import { fieldText, withCopy } from "./drafts";
import { type Draft, isEditable, latest } from "./store";

const UNFINISHED = { kind: "unfinished", taskId: null } as const;

/** Gets the sentence field's text to the database: as the sentence if it can be one, and otherwise as kept text. */
interface SentenceDrafts {
  type(date: DiaryDate, text: string): void;
  /** Puts a draft into the field and saves it at once. Unsaved text with another `keptId` stays as kept text. */
  put(date: DiaryDate, draft: Partial<Draft> & Pick<Draft, "text">): void;
  current(date: DiaryDate): Draft;
  flush(): void;
}

export function createSentenceDrafts({ store, device }: ActionContext, days: Days): SentenceDrafts {
  const autosave = createAutosave(save, backUp);

  function current(date: DiaryDate): Draft {
    const state = store.getState();
    return state.drafts[date] ?? { text: fieldText(state, date), keptId: device.newId() };
  }

  function setDraft(date: DiaryDate, draft: Draft): void {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [date]: draft } }));
  }

  const keptWith = (date: DiaryDate, draft: Draft): readonly KeptText[] =>
    withCopy(latest(store.getState(), date, "kept"), draft, UNFINISHED);

  function backUp(date: DiaryDate): void {
    const state = store.getState();
    const draft = state.drafts[date];
    if (!draft) return;
    const verdict = judgeSentence(draft.text);
    const isSentence = verdict.kind === "accepted" && verdict.sentence === latest(state, date, "sentence");
    days.change(date, { kept: keptWith(date, isSentence ? { ...draft, text: "" } : draft) });
  }

  function save(date: DiaryDate): void {
    const draft = store.getState().drafts[date];
    if (!draft) return;
    const verdict = judgeSentence(draft.text);
    if (verdict.kind !== "accepted") return backUp(date);
    // One change, so that the copy goes in the transaction that brings the sentence.
    days.change(date, { sentence: verdict.sentence, kept: keptWith(date, { ...draft, text: "" }) });
  }

  return {
    current,
    flush: autosave.flush,

    type(date, text) {
      if (!isEditable(store.getState(), date)) return;
      setDraft(date, { ...current(date), text });
      autosave.keystroke(date);
    },

    put(date, { text, keptId = device.newId() }) {
      if (!isEditable(store.getState(), date)) return;
      backUp(date);
      setDraft(date, { text, keptId });
      save(date);
    },
  };
}
