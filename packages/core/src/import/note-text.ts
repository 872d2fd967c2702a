import { judgeSentence, keepDots, MAX_CODE_UNITS, SENTENCE_LIMIT, storable, suggestRewrite } from "../text";
import { storedCharacters } from "../text/characters";
import { ENDING_MARKS } from "../text/sentence";

const WORDS_THEN_ENDING = new RegExp(
  `([^${ENDING_MARKS}\\s][^${ENDING_MARKS}]*)([${ENDING_MARKS}]*["'”’»)\\]）」』]*)`,
);
/** A blank line, or a line that starts with a capital. Any other break may only be wrapping. */
const PARAGRAPH_BREAK = /(\S)[^\S\n]*\n(?:\s*\n\s*| *(?=\p{Lu}))/gu;
const PAUSE = new RegExp(`[${ENDING_MARKS}…,;:—、，]`);
/** Less than this before the last space means a script without spaces, or one very long word. */
const SHORTEST_CUT = SENTENCE_LIMIT / 2;

/** Text that SQLite returns as it was given, with its lines. */
export function storableLines(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(storable)
    .join("\n");
}

function accepted(text: string): string | null {
  const verdict = judgeSentence(text);
  return verdict.kind === "accepted" ? verdict.sentence : null;
}

function shorten(words: string): string | null {
  const characters = storedCharacters(words);
  const space = characters.lastIndexOf(" ", SENTENCE_LIMIT - 1);
  const cut = characters.slice(0, space >= SHORTEST_CUT ? space : SENTENCE_LIMIT - 1).join("");
  return accepted(`${cut.replace(/[\s,;:—]+$/, "")}…`);
}

/** The sentence that stands for a trimmed note, and whether it holds all of the note. */
export function sentenceOf(note: string): { sentence: string | null; isWhole: boolean } {
  const head = note
    .slice(0, MAX_CODE_UNITS)
    // A title would otherwise run into the text under it.
    .replace(PARAGRAPH_BREAK, (_, last: string) => (PAUSE.test(last) ? `${last} ` : `${last} — `));
  const line = keepDots(storable(head));
  const whole = accepted(line);
  if (whole !== null) return { sentence: whole, isWhole: note.length <= MAX_CODE_UNITS };

  const [first = "", words = "", ending = ""] = WORDS_THEN_ENDING.exec(line) ?? [];
  const sentence =
    accepted(first) ??
    suggestRewrite(first)?.sentence ??
    accepted(words + ending.charAt(0)) ??
    accepted(words);
  return { sentence: sentence ?? (words.length > SENTENCE_LIMIT ? shorten(words) : null), isWhole: false };
}
