import { collectGraphemes } from "unicode-segmenter/grapheme";

import { foldForSearch } from "./fold";
import type { SearchTerm } from "./terms";

const CHARACTERS_BEFORE = 30;
const CHARACTERS_AFTER = 60;

export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Splits a short text into runs that do and don't match. A match takes in the whole of each character it touches. */
export function markMatches(text: string, terms: readonly SearchTerm[]): TextRun[] {
  const folded = foldForSearch(text);
  const matched = new Uint8Array(folded.length);
  for (const { pattern } of terms) {
    const everywhere = new RegExp(pattern, "gu");
    for (let match; (match = everywhere.exec(folded));) {
      matched.fill(1, match.index, everywhere.lastIndex);
      // Matches can overlap, so the next is sought from this one's second character.
      const [first = ""] = match[0];
      everywhere.lastIndex = match.index + first.length;
    }
  }
  if (!matched.includes(1)) return [{ text, isMatch: false }];

  const runs: TextRun[] = [];
  let at = 0;
  for (const character of collectGraphemes(text)) {
    const last = runs[runs.length - 1];
    const end = at + foldForSearch(character).length;
    // A character that folds to nothing goes with the one before it.
    const isMatch = end === at ? Boolean(last?.isMatch) : matched.subarray(at, end).includes(1);
    if (last?.isMatch === isMatch) last.text += character;
    else runs.push({ text: character, isMatch });
    at = end;
  }
  return runs;
}

/** The lines that hold a term. The first of each term leads, so that a few are enough to show them all. */
export function linesWithTerms(text: string, terms: readonly SearchTerm[]): string[] {
  const lines = text.split("\n");
  const folded = foldForSearch(text).split("\n");
  const byTerm = terms.map(({ pattern }) => lines.filter((_, index) => pattern.test(folded[index] ?? "")));
  return [...new Set([...byTerm.flatMap((found) => found.slice(0, 1)), ...byTerm.flat()])];
}

/** Where a position in the folded text lies in the text. Bisects, as a long note has too many characters to walk. */
function unfoldedOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (foldForSearch(text.slice(0, middle)).length < foldedOffset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The range around a match, in whole characters, and in whole words where the text has spaces. */
function surroundings(text: string, at: number, length: number): [from: number, to: number] {
  const reach = (CHARACTERS_AFTER + length) * 16;
  const before = collectGraphemes(text.slice(Math.max(0, at - reach), at)).slice(-CHARACTERS_BEFORE);
  const after = collectGraphemes(text.slice(at, at + reach)).slice(0, length + CHARACTERS_AFTER);
  if (before.join("").length < at) before.splice(0, before.indexOf(" ") + 1);
  const lastSpace = after.lastIndexOf(" ");
  if (at + after.join("").length < text.length && lastSpace > length) after.length = lastSpace;
  return [at - before.join("").length, at + after.join("").length];
}

/** The passages around each term's first match, on one line, with "…" for the rest. Empty if none matches. */
export function excerptWithTerms(text: string, terms: readonly SearchTerm[]): string {
  const folded = foldForSearch(text);
  const passages = terms
    .map(({ pattern }) => pattern.exec(folded))
    .filter((match) => match !== null)
    .map((match) => surroundings(text, unfoldedOffset(text, match.index), match[0].length))
    .sort(([a], [b]) => a - b);

  let excerpt = "";
  let end = 0;
  for (const [from, to] of passages) {
    excerpt += from > end ? ` … ${text.slice(from, to)}` : text.slice(end, to);
    end = Math.max(end, to);
  }
  if (end > 0 && end < text.length) excerpt += " …";
  return excerpt.replace(/[ \t\r\n]+/g, " ").trim();
}
