import { graphemeSegments } from "unicode-segmenter/grapheme";

import {
  judgeSentence,
  keepDots,
  MAX_CODE_UNITS,
  type Rewrite,
  SENTENCE_LIMIT,
  storable,
  suggestRewrite,
} from "../../text";
import { isUnitPerCharacter } from "../../text/characters";
import { KEPT_DOT } from "../../text/dots";
import { ENDING_MARKS } from "../../text/sentence";

/** A blank line, or a line that starts with a capital or as a list's item. Any other break may only be wrapping. */
const PARAGRAPH_BREAK = /(\S)[^\S\n]*\n(?:\s*\n\s*| *(?=[\p{Lu}•✓☐]|- |\d+[.\u2024] ))(?:[•-] )?/gu;
const ITEM_NUMBER = /^( *\d+)\.(?= )/gm;
const PAUSE = new RegExp(`[${ENDING_MARKS}…,;:—、，]`);
const SENTENCE_END = /(?:[。．！？]+|[.!?]+(?![^\s"'”’»)\]\u3041-\u309f\u3400-\u9fff]))["'”’»)\]）」』]*/g;
const INNER_MARK = new RegExp(`[${ENDING_MARKS}].`);
const ONLY_MARKS = new RegExp(`^[\\s${ENDING_MARKS}]{2,}$`);
const LEADING_MARKS = new RegExp(`^[\\s${ENDING_MARKS}]+`);
const TRAILING_PAUSE = new RegExp(`[\\s,;:—${ENDING_MARKS}]+$`);
const FROM_FIRST_MARK = new RegExp(`[${ENDING_MARKS}][^]*`);
/** Words end at a space, and in Japanese and Chinese at hiragana, a Han character or punctuation. */
const WORD = /[^\s\u3000-\u30a0\u3400-\u9fff，]+/g;
const MARK_IN_WORD = /[!?！？][\p{L}\p{N}]/u;
/** Less than this before the last space means a script without spaces, or one very long word. */
const SHORTEST_CUT = SENTENCE_LIMIT / 2;
/** How far past a dot the text is needed, to tell whether a sentence ends there. */
const LOOKAHEAD = 20;

function onOneLine(note: string): string {
  if (!note.includes("\n")) return note;
  return storable(
    note
      .replace(/^• /, "")
      .replace(ITEM_NUMBER, `$1${KEPT_DOT}`)
      // A title would otherwise run into the text under it.
      .replace(PARAGRAPH_BREAK, (_, last: string) => (PAUSE.test(last) ? `${last} ` : `${last} — `)),
  );
}

/** The text as one sentence: as the editor would rewrite it, or else as it stands. */
function asSentence(text: string): Rewrite | null {
  const rewrite = INNER_MARK.test(text) && suggestRewrite(text);
  if (rewrite) return rewrite;
  const verdict = judgeSentence(text);
  return verdict.kind === "accepted" && verdict.sentence
    ? { sentence: verdict.sentence, looksTheSame: true }
    : null;
}

/** How many code units the first `count` characters take. */
function lengthOfFirst(text: string, count: number): number {
  if (isUnitPerCharacter(text.slice(0, count + 1))) return Math.min(count, text.length);
  for (const { index } of graphemeSegments(text)) if (count-- === 0) return index;
  return text.length;
}

/** No rewrite may split a name like P!nk or an address with a "?", so "…" takes its place. */
function withoutMarkedWords(line: string): string {
  if (!MARK_IN_WORD.test(line)) return line;
  return line.replace(WORD, (word) => (MARK_IN_WORD.test(word) && !suggestRewrite(word) ? "…" : word));
}

/** As many whole sentences as fit, or else as many words of the first. */
function openingOf(line: string): string | null {
  const room = lengthOfFirst(line, SENTENCE_LIMIT);
  const head = keepDots(line.slice(0, room + LOOKAHEAD));
  const ends = [...head.matchAll(SENTENCE_END)].map((end) => end.index + end[0].length);
  for (const end of [...ends, head.length].reverse()) {
    const sentence = end <= room && asSentence(head.slice(0, end))?.sentence;
    if (sentence) return sentence;
  }

  const most = lengthOfFirst(head, SENTENCE_LIMIT - 1);
  const space = most < head.length ? head.lastIndexOf(" ", most) : most;
  const words = head.slice(0, space >= SHORTEST_CUT ? space : most).replace(FROM_FIRST_MARK, "");
  return (words && asSentence(`${words.replace(TRAILING_PAUSE, "")}…`)?.sentence) || null;
}

/** The sentence that stands for a tidy note, and whether it reads as all of the note does. */
export function sentenceOf(note: string): { sentence: string | null; isWhole: boolean } {
  if (ONLY_MARKS.test(note)) return { sentence: null, isWhole: false };
  const line = onOneLine(note.slice(0, MAX_CODE_UNITS));
  if (note.length <= MAX_CODE_UNITS && lengthOfFirst(line, SENTENCE_LIMIT) === line.length) {
    const whole = asSentence(line);
    if (whole) return { sentence: whole.sentence, isWhole: whole.looksTheSame };
  }
  return { sentence: openingOf(withoutMarkedWords(line).replace(LEADING_MARKS, "")), isWhole: false };
}
