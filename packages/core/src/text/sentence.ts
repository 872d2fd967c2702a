import { charactersOf, MAX_CODE_UNITS, storedCharacters, storedText } from "./characters";

export const SENTENCE_LIMIT = 140;

export const ENDING_MARKS = "。．.！!？?";

const ENDING_MARK = new RegExp(`[${ENDING_MARKS}]`);
const QUOTED_CHARACTERS = 16;

export interface InnerMark {
  kind: "inner-mark";
  mark: string;
  /** The word before the mark, shortened to its end; empty when the mark comes first. */
  before: string;
  /** The start of what follows the mark without a space. */
  after: string;
}

/** An accepted `null` means that there is no sentence. */
export type Verdict = { kind: "accepted"; sentence: string | null } | InnerMark | { kind: "too-long" };

/** Applies the one-sentence rule to the text of the field. */
export function judgeSentence(text: string): Verdict {
  if (text.length > MAX_CODE_UNITS) return { kind: "too-long" };
  const sentence = storedText(text);
  const accepted: Verdict = { kind: "accepted", sentence: sentence || null };
  // Most sentences pass without being split into characters, which is the costly part.
  if (sentence.length <= SENTENCE_LIMIT && !ENDING_MARK.test(sentence.slice(0, -1))) return accepted;

  const characters = charactersOf(sentence);
  if (characters.length > SENTENCE_LIMIT) return { kind: "too-long" };

  const first = characters.length === sentence.length ? Math.max(0, sentence.search(ENDING_MARK)) : 0;
  for (let index = first; index < characters.length - 1; index++) {
    const mark = ENDING_MARK.exec(characters[index] ?? "")?.[0];
    if (!mark) continue;
    const [after = ""] = characters
      .slice(index + 1, index + 1 + QUOTED_CHARACTERS / 2)
      .join("")
      .split(/\s/);
    return { kind: "inner-mark", mark, before: lastWord(characters.slice(0, index)), after };
  }
  return accepted;
}

function lastWord(characters: string[]): string {
  const word = storedCharacters(characters.join("").trimEnd().split(/\s/).pop() ?? "");
  return (word.length > QUOTED_CHARACTERS ? "…" : "") + word.slice(-QUOTED_CHARACTERS).join("");
}
