import type { KeptText } from "../records";
import { charactersOf, isUnitPerCharacter, storedText } from "./characters";
import { keepDots, KEPT_DOT } from "./dots";
import { ENDING_MARKS, findInnerMark, type InnerMark, judgeSentence } from "./sentence";

export interface Rewrite {
  sentence: string;
  /** Only dots were kept, so it reads exactly as it was typed. */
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
const EMOJI = "\\u2600-\\u27bf\\u2b50\\u{1f000}-\\u{1faff}";
const BEFORE_EMOJI = pattern(`(${MARK})(\\s*[${EMOJI}][^\\p{L}\\p{N}\\p{P}\\p{Sc}]*?)\\s*(?=[\\p{L}\\p{N}])`);
// “ and « close a quotation in German, and open one elsewhere. A dot before a new sentence is left to the join.
const BEFORE_QUOTE_END = pattern(
  `\\s?(?!\\.\\S\\s+\\p{Lu})${MARK}(?=[”」』）]|(?:\\s?»|['’“«])(?![\\p{L}\\p{N}])|"(?![A-Za-z\\d])|\\)(?:,|\\s+\\p{Ll}))`,
);
/** The mark in a name such as Yahoo!ニュース. Others, as in P!nk, have no space after them and so split nothing. */
const IN_NAME =
  /[A-Za-z][!！][\u30a1-\u30ff]|Yahoo[!！](?:[\u3400-\u9fff]| ?(?:News|Mail|Finance|Japan))|Panic! at/gi;
// Never between digits, where a comma would make one number of two.
const CJK_BREAK = pattern(
  `(?:[。．！？]|[.!?](?=\\s*[${CJK}]))(?<=..)(?!(?<=\\p{Nd}.)\\s*\\p{Nd})(${CLOSERS})\\s*(?=.)`,
);
const SPACED_BREAK = pattern(`(\\S)\\s*${MARK}(${CLOSERS})[,;:]?\\s+(?:[—–-]\\s+)?`);
// A space that was left out, as in "Tired.Slept". Korean has no capitals to go by.
const TIGHT_BREAK = pattern(`${MARK}(?:(?=\\p{Lu}\\p{Ll})(?<=\\p{L}{2}.)|(?=[가-힣])(?<=[가-힣].))`);
const MARK_WITH_ACCENT = new RegExp(`^${MARK}.|.${MARK}`);
const EXCLAMATION = /[!！]/;
const HAS_KANA = new RegExp(`[${KANA}]`);

function tidyMarks(text: string): string {
  return text
    .replace(ELLIPSIS, "…")
    .replace(MARK_RUN, "$1")
    .replace(END_BEFORE_CLOSER, "$2$1")
    .replace(END_BEFORE_EMOJI, (tail) => tail.replace(INNER_MARK, ""))
    .replace(BEFORE_QUOTE_END, "")
    .replace(BEFORE_EMOJI, "$2$1 ");
}

function joinBreaks(text: string, dash: string, comma: string): string {
  return text
    .replace(CJK_BREAK, `$1${comma}`)
    .replace(SPACED_BREAK, `$1$2${dash}`)
    .replace(TIGHT_BREAK, dash);
}

function joinSentences(text: string, dash: string): string {
  const comma = HAS_KANA.test(text) ? "、" : "，";
  let joined = "";
  let from = 0;
  for (const { 0: name, index } of EXCLAMATION.test(text) ? text.matchAll(IN_NAME) : []) {
    const mark = index + name.search(EXCLAMATION);
    joined += joinBreaks(text.slice(from, mark), dash, comma) + text.charAt(mark);
    from = mark + 1;
  }
  return joined + joinBreaks(text.slice(from), dash, comma);
}

/** The text with every mark gone that can safely go. */
function rewritten(dotted: string): string {
  const tidied = tidyMarks(dotted);
  const joined = joinSentences(tidied, " — ");
  // A full field has no room for the space before the dash.
  return judgeSentence(joined).kind === "too-long" ? joinSentences(tidied, "— ") : joined;
}

/** The same words as one valid sentence, or null where no safe rewrite exists (as for the `?` in a link). */
export function suggestRewrite(text: string, reading: "likely" | "unlikely" = "likely"): Rewrite | null {
  if (judgeSentence(text).kind !== "inner-mark") return null;
  const line = storedText(text);
  // Moving such a mark would leave its accent on a neighbouring letter.
  if (!isUnitPerCharacter(line) && charactersOf(line).some((character) => MARK_WITH_ACCENT.test(character)))
    return null;

  const dotted = keepDots(line, reading);
  const verdict = judgeSentence(rewritten(dotted));
  if (verdict.kind !== "accepted" || verdict.sentence === null) return null;
  return { sentence: verdict.sentence, looksTheSame: verdict.sentence === dotted };
}

/** The likelier rewrite, and then the other one where every stray mark is a dot that can be read either way. */
export function suggestRewrites(text: string): Rewrite[] {
  const likely = suggestRewrite(text);
  if (!likely) return [];
  const other = /[!?。！？]\s*\S/.test(text) ? null : suggestRewrite(text, "unlikely");
  return other && other.sentence !== likely.sentence ? [likely, other] : [likely];
}

/** What one tap would save of text that was typed into the sentence field. */
export function sentenceFromKept({ kind, text }: KeptText): Rewrite | null {
  if (kind !== "unfinished") return null;
  const verdict = judgeSentence(text);
  const sentence = verdict.kind === "accepted" && verdict.sentence;
  return sentence ? { sentence, looksTheSame: true } : suggestRewrite(text);
}

/** The mark that the diarist has to remove, as no rewrite can. Null for text that is valid or has a rewrite. */
export function markToRemove(text: string): InnerMark | null {
  const first = findInnerMark(text);
  if (!first || suggestRewrite(text)) return null;
  const left = findInnerMark(rewritten(keepDots(text.trim())));
  if (!left) return first;
  return {
    ...left,
    before: left.before.replaceAll(KEPT_DOT, "."),
    after: left.after.replaceAll(KEPT_DOT, "."),
  };
}
