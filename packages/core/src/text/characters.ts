import { collectGraphemes, countGraphemes } from "unicode-segmenter/grapheme";

/** Bounds text whose few characters hide thousands of combining marks. */
export const MAX_CODE_UNITS = 4000;

export const LINE_BREAKS = "\\r\\n\\u0085\\u2028\\u2029";

// SQLite's bindings end a string at NUL, so it can only be stored as a space.
const BREAK_RUN = new RegExp(`[${LINE_BREAKS}\\0]+`, "g");
// Pairs are matched too: with the u flag, Babel's rewrite would take the character before a lone half.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const BREAK_OR_SURROGATE = new RegExp(`[${LINE_BREAKS}\\0\\ud800-\\udfff]`);
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}]+$/u;
const INVISIBLE_EDGE = /^[\s\p{Default_Ignorable_Code_Point}]|[\s\p{Default_Ignorable_Code_Point}]$/u;
/** An import tidies every title and sentence, and most need only this one look. */
const TIDY_LATIN = /^(?! )[ -~\u00c0-\u02ff]*[!-~\u00c0-\u02ff]$/;

/** Whether each code unit is a character, as in most Latin and Cyrillic text. That spares the costly splitting. */
export const isUnitPerCharacter = (text: string): boolean =>
  /^[ -\u02ff\u0400-\u0482\u2010-\u2027]*$/.test(text);

/** A character is what a person sees: a grapheme. */
export function countCharacters(text: string): number {
  return isUnitPerCharacter(text) ? text.length : countGraphemes(text);
}

export function charactersOf(text: string): string[] {
  return isUnitPerCharacter(text) ? text.split("") : collectGraphemes(text);
}

/** A field's text on one line and well formed, which SQLite returns as it was given. */
export function storable(text: string): string {
  if (!BREAK_OR_SURROGATE.test(text)) return text;
  return text.replace(SURROGATES, (units) => (units.length === 2 ? units : "\ufffd")).replace(BREAK_RUN, " ");
}

/**
 * A text as it is stored: on one line, well formed and trimmed.
 * Trimming takes whole characters, so an emoji or a word keeps its own trailing joiner or selector.
 */
export function storedText(text: string): string {
  if (TIDY_LATIN.test(text)) return text;
  const line = storable(text);
  if (!INVISIBLE_EDGE.test(line.slice(0, 2) + line.slice(-2))) return line;
  const characters = collectGraphemes(line);
  let start = 0;
  let end = characters.length;
  while (start < end && INVISIBLE.test(characters[start] ?? "")) start++;
  while (end > start && INVISIBLE.test(characters[end - 1] ?? "")) end--;
  return characters.slice(start, end).join("");
}

export function storedCharacters(text: string): string[] {
  return charactersOf(storedText(text));
}

const withoutPunctuation = (text: string): string => text.replace(/[\s\p{P}]/gu, "");

/** Whether `text` contains `words`, so that putting it in their place loses punctuation at most. */
export function holdsWords(text: string | null, words: string): boolean {
  return text !== null && withoutPunctuation(text).includes(withoutPunctuation(words));
}

/** As much of a text as is shown at first: about `length` code units, ending after a line, a word or a character. */
export function startOfText(text: string, length = 1000): string {
  if (text.length <= length) return text;
  const head = text.slice(0, length);
  const end = ["\n", " "].map((gap) => head.lastIndexOf(gap) + 1).find((at) => at > length / 2);
  return end ? head.slice(0, end) : collectGraphemes(head).slice(0, -1).join("") || head;
}
