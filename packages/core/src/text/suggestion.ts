import { storedCharacters } from "./characters";
import { ENDING_MARKS, judgeSentence } from "./sentence";

const MARK = `[${ENDING_MARKS}]`;
const CLOSERS = `["'”’»)\\]）」』]*`;
const KANA = "\\u3041-\\u30ff";
const CJK = `${KANA}\\u3400-\\u9fff`;
const ABBREVIATIONS = "Mrs|Mr|Ms|Mx|Dr|Prof|Sr|Jr|St|Mt|Capt|Rev|vs|etc|approx|[B-HJ-Z]";
const NOT_IN_WORD = "(^|[^\\p{L}\\p{N}'’.])";

const pattern = (source: string): RegExp => new RegExp(source, "gu");

const ELLIPSIS = /[.。．]{3,}/g;
const MARK_RUN = pattern(`(${MARK})(?:\\s*${MARK})+`);
const DECIMAL_POINT = pattern("(\\p{Nd})[.．](?=\\p{Nd})");
const DOTTED_LETTERS = pattern(`${NOT_IN_WORD}((?:[A-Za-z]\\.){2,})(?![A-Za-z])`);
const ABBREVIATION = pattern(`${NOT_IN_WORD}(${ABBREVIATIONS})\\.(?=[\\s,;:)])`);
const EARLY_END = pattern(`(${MARK})([^\\p{L}\\p{N}]+)$`);
const QUOTED_SPEECH = pattern(`[!?](["”’»])(?=\\s+\\p{Ll})`);
const BEFORE_QUOTE_END = pattern("。(?=[」』）])");
const CJK_BREAK = pattern(`(.)(?:[。．！？]|[.!?](?=\\s*[${CJK}]))(${CLOSERS})\\s*(?=.)`);
const SPACED_BREAK = pattern(`(\\S)\\s*${MARK}(${CLOSERS})[,;:]?(?=\\s)`);
const ANY_MARK = pattern(MARK);
const MARK_WITH_ACCENT = new RegExp(`^${MARK}.|.${MARK}`);
const HAS_KANA = new RegExp(`[${KANA}]`);

/** Punctuation-only rewrites, from the most particular to the most general. */
const REWRITES: ((text: string) => string)[] = [
  (text) => text.replace(ELLIPSIS, "…"),
  (text) => text.replace(MARK_RUN, "$1"),
  (text) => text.replace(DECIMAL_POINT, "$1·"),
  (text) =>
    text.replace(DOTTED_LETTERS, (whole: string, lead: string, letters: string, at: number) => {
      const endsSentence = at + whole.length === text.length;
      return lead + letters.replace(/\./g, "") + (endsSentence ? "." : "");
    }),
  (text) => text.replace(ABBREVIATION, "$1$2"),
  (text) =>
    text.replace(EARLY_END, (_, mark: string, tail: string) => tail.replace(ANY_MARK, "").trimEnd() + mark),
  (text) => text.replace(QUOTED_SPEECH, "$1").replace(BEFORE_QUOTE_END, ""),
  (text) => text.replace(CJK_BREAK, HAS_KANA.test(text) ? "$1$2、" : "$1$2，"),
  (text) => text.replace(SPACED_BREAK, "$1$2;"),
];

/** The same words as one valid sentence, or null where no plain rewrite exists (as in `example.com`). */
export function suggestRewrite(text: string): string | null {
  if (judgeSentence(text).kind !== "inner-mark") return null;
  const characters = storedCharacters(text);
  // Moving such a mark would leave its accent on a neighbouring letter.
  if (characters.some((character) => MARK_WITH_ACCENT.test(character))) return null;

  const verdict = judgeSentence(REWRITES.reduce((draft, rewrite) => rewrite(draft), characters.join("")));
  return verdict.kind === "accepted" ? verdict.sentence : null;
}
