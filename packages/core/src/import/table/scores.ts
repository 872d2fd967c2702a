import type { MoodNames } from "../moods";
import type { DatedNote } from "../notes";
import type { ScoreRange } from "../types";

const range = (min: number, max: number): ScoreRange => ({ min, max });

const [FIVE_LEVELS, OUT_OF_10, OUT_OF_100] = [range(1, 5), range(0, 10), range(0, 100)];
/** The first that holds a column's numbers is its likeliest. */
const GUESSED = [
  FIVE_LEVELS,
  range(0, 5),
  OUT_OF_10,
  range(0, 20),
  OUT_OF_100,
  ...[1, 2, 3, 5, 10].map((most) => range(-most, most)),
];
const OFFERED = [...GUESSED, range(1, 3), range(1, 4), range(0, 4), range(1, 7), range(0, 50)];
/** Up to this share of a column's numbers may be slips of the hand. */
const SLIPS = 0.05;

const SCORE = /^([-+]?\d+(?:[.,]\d+)?(?:e[+-]\d+)?)\s*(?:(%)|(?:\/|out of)\s*(\d+))?$/i;
const RANGE_IN_HEADER = /(?:((?:\B-)?\b\d{1,3}) ?(?:[-–~…]|\.\.+|to) ?\+?|(?:\/|\bof) ?)(\d{1,4})\b/i;

const withPlainSigns = (text: string): string => text.normalize("NFKC").replace(/−|^–/g, "-");

/** Five stars are five levels, of which one is the worst. 7 out of 10 is 70, whether or not there is a 0. */
const outOf = (max: number): ScoreRange => (max === 5 ? FIVE_LEVELS : range(0, max));

function parseScore(cell: string): { value: number; range?: ScoreRange } | null {
  const [, value, percent, max] = SCORE.exec(cell) ?? SCORE.exec(withPlainSigns(cell)) ?? [];
  if (!value) return null;
  return {
    value: Number(value.replace(",", ".")),
    range: percent ? OUT_OF_100 : max ? outOf(Number(max)) : undefined,
  };
}

function statedRange(header: string, lowest: number): ScoreRange | undefined {
  const [, from, to] = RANGE_IN_HEADER.exec(withPlainSigns(header)) ?? [];
  const [min, max] = [Number(from ?? 0), Number(to)];
  if (!(min <= 1 && min < max)) return undefined;
  return (from === undefined && lowest >= 1) || (min === 1 && max >= 10) ? outOf(max) : range(min, max);
}

/** `values` are in order. */
function guessedRange(values: number[]): { range: ScoreRange; isSure: boolean } {
  const holding = (skipped: number): ScoreRange | undefined =>
    GUESSED.find(({ min, max }) => min <= (values[skipped] ?? 0) && (values.at(-1 - skipped) ?? max) <= max);
  const { length } = values;
  const ofAll = holding(0) ?? OUT_OF_100;
  const ofMost = holding(length > 2 ? Math.ceil(length * SLIPS) : 0) ?? OUT_OF_100;
  // Among a handful, one number above 5 is nothing odd.
  if (length < 5 && ofAll === OUT_OF_10) return { range: ofAll, isSure: true };
  const isUsual = [FIVE_LEVELS, OUT_OF_10, OUT_OF_100].includes(ofAll);
  const nearsTop = length < 10 || (values.at(-1) ?? 0) > ofAll.max * 0.7;
  return { range: ofMost, isSure: ofAll === ofMost && isUsual && nearsTop };
}

/** What a column's plain numbers are out of, and the ranges that would suit most of them. Null if it has none. */
export function findRange(
  header: string,
  cells: string[],
): { range: ScoreRange; isSure: boolean; options: ScoreRange[] } | null {
  const numbers: number[] = [];
  for (const cell of cells) {
    const score = cell && parseScore(cell);
    if (score && !score.range) numbers.push(score.value);
  }
  numbers.sort((a, b) => a - b);
  const [lowest, median] = [numbers[0], numbers[numbers.length >> 1]];
  if (lowest === undefined || median === undefined) return null;

  const stated = statedRange(header, lowest);
  const possible = numbers.filter((value) => value >= -10 && value <= 100);
  const found = stated ? { range: stated, isSure: true } : guessedRange(possible);
  const others = OFFERED.filter(
    ({ min, max }) => min <= median && median <= max && (min !== found.range.min || max !== found.range.max),
  );
  const bySize = (a: ScoreRange, b: ScoreRange): number =>
    Number(a.min < 0) - Number(b.min < 0) || a.max - b.max || b.min - a.min;
  return { ...found, options: [found.range, ...others].sort(bySize) };
}

export function readScore(
  cell: string,
  columnRange: ScoreRange | undefined,
  moods: MoodNames,
): Pick<DatedNote, "scores" | "problem"> {
  if (!/\p{Nd}/u.test(cell)) return { scores: /^[-–—?]*$|^n\/?a$/i.test(cell) ? [] : moods.scoresOf(cell) };
  const parsed = parseScore(cell);
  const { min, max } = parsed?.range ?? columnRange ?? OUT_OF_100;
  const score = (((parsed?.value ?? NaN) - min) * 100) / (max - min);
  return score >= 0 && score <= 100 ? { scores: [score] } : { problem: { reason: "bad-score", value: cell } };
}
