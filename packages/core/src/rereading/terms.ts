import { foldForSearch, UNSPACED_LETTER } from "./fold";
import { spellingsOf } from "./spellings";

/** A word or a quoted phrase of a query. */
export interface SearchTerm {
  /** Folded, and without apostrophes. */
  text: string;
  /** It was quoted, so it is not found inside a longer word. */
  isWhole: boolean;
  /** Finds it in folded or matchable text. */
  pattern: RegExp;
}

/** A longer term is sought by its start, as engines refuse a pattern of many thousand parts. */
const LONGEST_TERM = 500;

const WORD_LETTER = `(?!${UNSPACED_LETTER})[\\p{L}\\p{N}\\p{M}]`;
/** A flag is two of these, so a match must not start between them. */
const FLAG_HALF = "[\\u{1f1e6}-\\u{1f1ff}]";

// Unicode orders Korean syllables by first consonant, vowel and last consonant, of which the first is none.
const FIRST_SYLLABLE = 0xac00;
const FIRST_CONSONANTS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const PER_VOWEL = 28;
const PER_CONSONANT = 21 * PER_VOWEL;

const is = (kind: string, character = ""): boolean => new RegExp(kind, "u").test(character);

/** The range of syllables that a term's last character may be on its way to: "학" for "하", "교" for the end of "학ㄱ". */
function syllablesBegun(text: string): string {
  const range = (first: number, count: number): string =>
    [first, first + count - 1].map((place) => String.fromCharCode(FIRST_SYLLABLE + place)).join("-");
  const place = text.charCodeAt(text.length - 1) - FIRST_SYLLABLE;
  if (/[가-힣]$/.test(text) && place % PER_VOWEL === 0) return range(place, PER_VOWEL);
  const consonant = FIRST_CONSONANTS.indexOf(text.slice(-1));
  return consonant >= 0 && /[가-힣].$/.test(text) ? range(consonant * PER_CONSONANT, PER_CONSONANT) : "";
}

function toTerm(words: string, isQuoted: boolean): SearchTerm {
  const characters = [...(words.replace(/'/g, "").trim() || words)].slice(0, LONGEST_TERM);
  const last = characters.length - 1;
  const text = characters.join("");
  const isWhole = isQuoted && characters.length < LONGEST_TERM;
  const ignored = `[${spellingsOf("")}]`;
  const letter = `(?!${ignored})${WORD_LETTER}`;

  const parts = characters.map((character, index) => {
    // A line break parts one task from the next, so a phrase doesn't cross it.
    if (character === " ") return `[^\\S\\n](?:${ignored}*[^\\S\\n])*`;
    const spellings = spellingsOf(character).replace(/[\\\]^-]/g, "\\$&");
    return `[${spellings}${index === last && !isWhole ? syllablesBegun(text) : ""}]`;
  });
  const source = [
    is(FLAG_HALF, characters[0]) && `(?=${FLAG_HALF})(?<=(?<!${FLAG_HALF})(?:${FLAG_HALF}{2})*)`,
    isWhole && is(WORD_LETTER, characters[0]) && `(?=${parts[0]})(?<!${letter}${ignored}*)`,
    parts.join(`[${spellingsOf("'")}${spellingsOf("")}]*`),
    isWhole && is(WORD_LETTER, characters[last]) && `(?!${ignored}*${letter})`,
  ];
  return { text, isWhole, pattern: new RegExp(source.filter(Boolean).join(""), "u") };
}

/** A query's words and quoted phrases. No other character has a special meaning, nor has an unclosed quote. */
export function searchTerms(query: string): SearchTerm[] {
  // Splitting puts what was quoted at the odd places.
  const terms = foldForSearch(query)
    .replace(/'+/g, "'")
    .split(/"([^"]*)"/)
    .flatMap((part, place) => {
      const isQuoted = place % 2 === 1;
      const words = part.trim().split(/\s+/);
      return (isQuoted ? [words.join(" ")] : words).filter(Boolean).map((each) => toTerm(each, isQuoted));
    });
  return [...new Map(terms.map((term) => [term.pattern.source, term])).values()];
}

const isSameTerm = (one: SearchTerm, other: SearchTerm | undefined): boolean =>
  one.pattern.source === other?.pattern.source;

export function isSameSearch(terms: readonly SearchTerm[], earlier: readonly SearchTerm[]): boolean {
  return terms.length === earlier.length && earlier.every((old, index) => isSameTerm(old, terms[index]));
}

/** Whether every day that `terms` find is among those that `earlier` found, as after one more key. */
export function narrowsSearch(terms: readonly SearchTerm[], earlier: readonly SearchTerm[]): boolean {
  return (
    earlier.length > 0 &&
    earlier.every((old, index) =>
      old.isWhole ? isSameTerm(old, terms[index]) : old.pattern.test(terms[index]?.text ?? ""),
    )
  );
}
