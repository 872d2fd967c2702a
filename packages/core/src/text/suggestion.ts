import { storedCharacters } from "./characters";
import { keepDots } from "./dots";
import { ENDING_MARKS, judgeSentence } from "./sentence";

export interface Rewrite {
  sentence: string;
  /** Only dots were kept, sentences were joined, or marks were merged, moved or dropped. */
  change: "dots" | "joined" | "marks";
  looksTheSame: boolean;
}

const MARK = `[${ENDING_MARKS}]`;
const CLOSERS = `["'”’“»«)\\]）」』]*`;
const KANA = "\\u3041-\\u30ff";
const CJK = `${KANA}\\u3400-\\u9fff`;

const pattern = (source: string): RegExp => new RegExp(source, "gu");

const ELLIPSIS = /[.。．]{3,}/g;
const MARK_RUN = pattern(`(${MARK})(?:\\s*${MARK})+`);
const END_BEFORE_CLOSER = pattern(`(${MARK})(\\s*${CLOSERS})${MARK}?$`);
const END_BEFORE_EMOJI = pattern(`${MARK}[^\\p{L}\\p{N}]+$`);
const INNER_MARK = pattern(`${MARK}(?!$)`);
const QUOTED_SPEECH = pattern(`[!?](["”’»)])(?=,|\\s+\\p{Ll})`);
const BEFORE_QUOTE_END = pattern("。(?=[」』）])");
// Never between digits, where a comma would make one number of two.
const CJK_BREAK = pattern(
  `(?!\\p{Nd}.\\s*\\p{Nd})(.)(?:[。．！？]|[.!?](?=\\s*[${CJK}]))(${CLOSERS})\\s*(?=.)`,
);
const SPACED_BREAK = pattern(`(\\S)\\s*${MARK}(${CLOSERS})[,;:]?\\s+(?:[—–-]\\s+)?`);
const MARK_WITH_ACCENT = new RegExp(`^${MARK}.|.${MARK}`);
const HAS_KANA = new RegExp(`[${KANA}]`);

function tidyMarks(text: string): string {
  return text
    .replace(ELLIPSIS, "…")
    .replace(MARK_RUN, "$1")
    .replace(END_BEFORE_CLOSER, "$2$1")
    .replace(END_BEFORE_EMOJI, (tail) => tail.replace(INNER_MARK, ""))
    .replace(QUOTED_SPEECH, "$1")
    .replace(BEFORE_QUOTE_END, "");
}

function joinSentences(text: string, dash: string): string {
  return text
    .replace(CJK_BREAK, HAS_KANA.test(text) ? "$1$2、" : "$1$2，")
    .replace(SPACED_BREAK, `$1$2${dash}`);
}

/** The same words as one valid sentence, or null where no safe rewrite exists (as for the `?` in a link). */
export function suggestRewrite(text: string): Rewrite | null {
  if (judgeSentence(text).kind !== "inner-mark") return null;
  const characters = storedCharacters(text);
  // Moving such a mark would leave its accent on a neighbouring letter.
  if (characters.some((character) => MARK_WITH_ACCENT.test(character))) return null;

  const dotted = keepDots(characters.join(""));
  const tidied = tidyMarks(dotted);
  // A full field has no room for the space before the dash.
  for (const dash of [" — ", "— "]) {
    const joined = joinSentences(tidied, dash);
    const verdict = judgeSentence(joined);
    if (verdict.kind !== "accepted" || verdict.sentence === null) continue;
    const change = joined !== tidied ? "joined" : tidied !== dotted ? "marks" : "dots";
    return { sentence: verdict.sentence, change, looksTheSame: change === "dots" };
  }
  return null;
}
