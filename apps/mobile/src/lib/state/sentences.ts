import { type DiaryDate, judgeSentence, type KeptText, storable } from "@diary/core";

import type { ActionContext } from "./context";
import type { Days } from "./days";
import { createSentenceDrafts } from "./sentence-drafts";
import { type Draft, latest } from "./store";

const UNDO = "sentence";

/** The ways to change a day's sentence. Each one that can cost words offers Undo. */
export interface Sentences {
  /** Starts a round of editing: Undo goes back to the sentence as it is now. */
  focus(date: DiaryDate): void;
  /** Records a keystroke. The text is saved once typing has stopped, if it is valid then. */
  type(date: DiaryDate, text: string): void;
  rewrite(date: DiaryDate, text: string): void;
  continueKept(date: DiaryDate, kept: KeptText): void;
  /** Moves a sentence to a loaded day that has none. */
  move(from: DiaryDate, to: DiaryDate): void;
  /** Saves what is still waiting for its pause. */
  flush(): void;
}

export function createSentences(context: ActionContext, days: Days): Sentences {
  const { store, events } = context;
  const drafts = createSentenceDrafts(context, days);
  const sentenceOn = (date: DiaryDate): string | null => latest(store.getState(), date, "sentence");

  /** For each date that is being typed on: the sentence at focus, and the longest one saved since. */
  const rounds = new Map<DiaryDate, { atFocus: string | null; longest: string }>();
  events.on("reload", () => rounds.clear());

  function put(date: DiaryDate, draft: Pick<Draft, "text"> | Draft): void {
    rounds.delete(date);
    drafts.put(date, draft);
  }

  events.on("commit", ({ date, before, after: { sentence } }) => {
    const round = rounds.get(date);
    const draft = store.getState().drafts[date];
    if (!round || !draft || sentence === before.sentence) return;
    if (sentence && sentence.length >= round.longest.length) round.longest = sentence;

    const text = round.atFocus ?? round.longest;
    const undo = (): void => put(date, { ...draft, text });
    if (sentence === null) {
      const field = judgeSentence(draft.text);
      if (field.kind === "accepted" && field.sentence === null)
        days.offerUndo(date, UNDO, "Sentence cleared", undo);
    } else if (date < store.getState().shownDate && round.atFocus && !sentence.includes(round.atFocus)) {
      days.offerUndo(date, UNDO, "Sentence changed", undo);
    }
  });

  /** Returns what puts the field, and the sentence behind it, back as they are now. */
  function checkpoint(date: DiaryDate): () => void {
    drafts.flush();
    const sentence = sentenceOn(date);
    const draft = drafts.current(date);
    return () => {
      put(date, draft);
      days.change(date, { sentence });
    };
  }

  function move(from: DiaryDate, to: DiaryDate, onMoved?: () => void): void {
    drafts.flush();
    const text = sentenceOn(from);
    if (text === null || sentenceOn(to) !== null) return;
    // The words leave one day only once they are safe on the other.
    const stop = events.on("commit", ({ date, after }) => {
      if (date !== to || after.sentence === null) return;
      stop();
      if (after.sentence !== text || sentenceOn(from) !== text) return;
      put(from, { text: "" });
      onMoved?.();
    });
    put(to, { text });
  }

  return {
    flush: drafts.flush,

    focus: (date) => void rounds.delete(date),

    type(date, text) {
      if (!rounds.has(date)) rounds.set(date, { atFocus: sentenceOn(date), longest: "" });
      // Undo would now overwrite new words.
      days.withdrawUndo(date, UNDO);
      drafts.type(date, text);
    },

    rewrite(date, text) {
      days.offerUndo(date, UNDO, "Sentence rewritten", checkpoint(date));
      put(date, { ...drafts.current(date), text });
    },

    continueKept(date, kept) {
      const restore = checkpoint(date);
      const replaced = sentenceOn(date);
      put(date, { text: storable(kept.text), keptId: kept.id });
      if (replaced === null || sentenceOn(date)?.includes(replaced)) return;
      days.offerUndo(date, UNDO, "Sentence replaced", () => {
        restore();
        days.change(date, { kept: [...latest(store.getState(), date, "kept"), kept] });
      });
    },

    move: (from, to) =>
      move(from, to, () =>
        days.offerUndo(to, UNDO, `Moved to ${store.getState().labels.weekday(to)}`, () => move(to, from)),
      ),
  };
}
