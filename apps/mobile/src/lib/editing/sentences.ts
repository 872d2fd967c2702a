import { type DiaryDate, holdsWords, judgeSentence, type KeptText, type Rewrite } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { isEditable, latestDay } from "@/lib/diary/store";

import { applyChange } from "./changes";
import type { Drafts } from "./drafts";
import { keptInField, SENTENCE, typedText } from "./fields";
import { dropUndos, offerUndo, type Visits } from "./undo";

/** The ways to change a day's sentence. Each one that can cost words offers Undo. */
export interface Sentences {
  /** Records a keystroke. Once typing pauses, the text is saved, or kept if it breaks the rule. */
  type(date: DiaryDate, text: string): void;
  /** Saves a rewrite in the place of the field's text. */
  rewrite(date: DiaryDate, rewrite: Rewrite): void;
  /** Saves `sentence` in the place of a kept text. */
  saveKept(date: DiaryDate, kept: KeptText, sentence: string): void;
  /** Puts kept text into the field. Unsaved text that was there is kept in its turn. */
  continueKept(date: DiaryDate, kept: KeptText): void;
}

export function createSentences(context: ActionContext, drafts: Drafts, visits: Visits): Sentences {
  const { store } = context;

  /** Stores the field's text as the sentence, and offers Undo if that costs words. */
  function saveField(date: DiaryDate, sentence: string | null, isRewritten = false): void {
    const visit = visits.to(date);
    const old = latestDay(store.getState(), date).sentence;
    const wasKept = keptInField(store.getState(), date, SENTENCE) !== undefined;
    const step = drafts.finish(date, SENTENCE, { sentence });
    if (sentence === old && !isRewritten) return;

    // Slow backspacing saves on the way, and Undo must bring back more than the last stump.
    const whole = old !== null && visit.beforeDeleting?.includes(old) ? visit.beforeDeleting : old;
    visit.beforeDeleting = whole;
    const isMostlyGone =
      !sentence || (!whole?.includes(sentence) && sentence.length * 2 < (old ?? "").length);
    const lost = visit.sentence && !holdsWords(sentence, visit.sentence) ? visit.sentence : null;
    const restored = lost ?? (isMostlyGone ? whole : null);

    dropUndos(context, (undo) => undo.date === date && undo.held === "sentence");
    if (restored !== null) {
      // Undo may discard only what came in one quick burst, as a slip does. It keeps any other words as text.
      const slip = old === restored && !wasKept ? sentence : null;
      offerUndo(context, {
        code: sentence ? "sentence-changed" : "sentence-cleared",
        date,
        held: lost ? "sentence" : undefined,
        change: { [date]: { sentence: slip } },
        inverse: { [date]: { sentence: restored } },
      });
    } else if (isRewritten) offerUndo(context, { code: "sentence-rewritten", date, ...step });
  }

  function saveOrKeep(date: DiaryDate): void {
    const text = typedText(store.getState(), date);
    if (text === undefined) return;
    const verdict = judgeSentence(text);
    if (verdict.kind === "accepted") saveField(date, verdict.sentence);
    else drafts.keep(date, SENTENCE);
  }

  function saveKept(date: DiaryDate, { id }: KeptText, sentence: string): void {
    if (!isEditable(store.getState(), date)) return;
    visits.end();
    const day = latestDay(store.getState(), date);
    const step = applyChange(context, {
      [date]: { sentence, kept: day.kept.filter((each) => each.id !== id) },
    });
    if (day.sentence !== null && !holdsWords(sentence, day.sentence))
      offerUndo(context, { code: "sentence-replaced", date, ...step });
  }

  return {
    saveKept,
    type: (date, text) => drafts.type(date, SENTENCE, text, () => saveOrKeep(date)),

    rewrite(date, { sentence, looksTheSame }) {
      drafts.flush();
      saveField(date, sentence, !looksTheSame);
    },

    continueKept(date, kept) {
      const verdict = judgeSentence(kept.text);
      if (verdict.kind === "accepted" && verdict.sentence) return saveKept(date, kept, verdict.sentence);
      visits.end();
      // The field is about to hide the sentence, so even today's is worth an Undo.
      visits.to(date).sentence = latestDay(store.getState(), date).sentence;
      store.setState((state) => ({ keptInSentenceField: { ...state.keptInSentenceField, [date]: kept.id } }));
    },
  };
}
