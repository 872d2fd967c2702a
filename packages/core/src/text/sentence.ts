import { countCharacters, MAX_CODE_UNITS, storedCharacters, storedText } from "./characters";

export const SENTENCE_LIMIT = 140;

export const ENDING_MARKS = "。．.！!？?";

const ENDING_MARK = new RegExp(`[${ENDING_MARKS}]`);
const QUOTED_CHARACTERS = 16;

export interface InnerMark {
  mark: string;
  /** The word before the mark, shortened to its end; empty when the mark comes first. */
  before: string;
  /** The start of what follows the mark without a space. */
  after: string;
}

/** An accepted `null` means that there is no sentence. */
export type Verdict = { kind: "accepted"; sentence: string | null } | { kind: "inner-mark" | "too-long" };

/** Applies the one-sentence rule to the text of the field. */
export function judgeSentence(text: string): Verdict {
  if (text.length > MAX_CODE_UNITS) return { kind: "too-long" };
  const sentence = storedText(text);
  if (sentence.length > SENTENCE_LIMIT && countCharacters(sentence) > SENTENCE_LIMIT)
    return { kind: "too-long" };
  const mark = sentence.search(ENDING_MARK);
  if (mark >= 0 && countCharacters(sentence.slice(mark)) > 1) return { kind: "inner-mark" };
  return { kind: "accepted", sentence: sentence || null };
}

/** The mark for which the rule refuses a text, and the words around it. */
export function findInnerMark(text: string): InnerMark | null {
  if (judgeSentence(text).kind !== "inner-mark") return null;
  const characters = storedCharacters(text);
  const index = characters.findIndex((character) => ENDING_MARK.test(character));
  const [after = ""] = characters
    .slice(index + 1, index + 1 + QUOTED_CHARACTERS / 2)
    .join("")
    .split(/\s/);
  return { mark: text.charAt(text.search(ENDING_MARK)), before: lastWord(characters.slice(0, index)), after };
}

function lastWord(characters: string[]): string {
  const word = storedCharacters(characters.join("").trimEnd().split(/\s/).pop() ?? "");
  return (word.length > QUOTED_CHARACTERS ? "…" : "") + word.slice(-QUOTED_CHARACTERS).join("");
}
