import { readTime, WEEKDAY } from "./date-spellings";
import { Refusal } from "./refusal";
import { isDate, type Table } from "./table";

// "Sleep score" and "Credit rating" are not the day's.
const SCORE_HEADER =
  /^((my|day|daily|overall|mood|happiness)[\s_-]*)*(score|mood|rating|happiness|stimmung|bewertung|punkte|humeur|puntuación|voto)(?![\s_-]*(?!out\b|of\b|level\b)\p{L})/iu;
const TITLE_HEADER = /^(title|titel|titre|título|titolo|subject|headline)$/i;
const TEXT_HEADER = /sentence|note|entry|text|diary|journal|comment|eintrag|notiz|satz|nota|phrase/i;
const NUMBER = /^[-+$€£]?\d[\d\s.,:/-]*(e[+-]\d+|%|kg|lbs?|km|mi|h|min)?$/i;
const SAMPLE_CELLS = 200;
/** A column of longer moods than this, on average, is prose. */
const LONGEST_MOOD = 20;

/** What a spreadsheet's columns hold, by index. */
interface Columns {
  /** The note, after its title if there is one. */
  texts: number[];
  score?: number;
  time?: number;
  /** Other words. */
  asides: number[];
  /** Other numbers and dates. */
  unused: number[];
}

type Kind = "date" | "time" | "weekday" | "number" | "text";

const KINDS: [Kind, (cell: string) => boolean][] = [
  ["date", isDate],
  ["time", (cell) => /^[\d:.\sapm]+$/i.test(cell) && readTime(cell) !== undefined],
  ["weekday", (cell) => WEEKDAY.test(cell)],
  ["number", (cell) => NUMBER.test(cell.normalize("NFKC"))],
];

export const isWords = (cell: string): boolean => cell !== "" && KINDS.every(([, test]) => !test(cell));

function kindOf(name: string, cells: string[]): Kind {
  // Notes like "Sun" or "5 km" look like something else.
  if (TEXT_HEADER.test(name) && cells.some((cell) => /^\p{L}/u.test(cell) && !isDate(cell))) return "text";
  return KINDS.find(([, test]) => cells.filter(test).length > cells.length / 2)?.[0] ?? "text";
}

export function findColumns({ rows, header, start, dateColumn }: Table): Columns {
  const samples: string[][] = [];
  for (const row of rows.slice(start)) {
    row.forEach((cell, index) => {
      const sample = (samples[index] ??= []);
      if (sample.length < SAMPLE_CELLS && index !== dateColumn && cell.trim()) sample.push(cell.trim());
    });
  }
  const all = samples.flatMap((cells, index) => {
    const name = header[index] ?? "";
    return cells.length > 0
      ? { index, name, cells, kind: kindOf(name, cells), size: cells.join("").length }
      : [];
  });

  const named = all.filter(
    ({ name, size, cells }) => SCORE_HEADER.test(name) && size <= cells.length * LONGEST_MOOD,
  );
  const score = named.find(({ kind }) => kind === "number") ?? named[0];
  const ofKind = (...kinds: Kind[]): typeof all =>
    all.filter((each) => each !== score && kinds.includes(each.kind));
  const words = ofKind("text");
  if (words.length > 1 && ofKind("date").some(({ name }) => name === (header[dateColumn] ?? ""))) {
    throw new Refusal("side-by-side");
  }

  const title = words.find(({ name }) => TITLE_HEADER.test(name));
  const longestFirst = words.filter((each) => each !== title).sort((a, b) => b.size - a.size);
  const note = longestFirst.find(({ name }) => TEXT_HEADER.test(name)) ?? longestFirst[0];
  const texts = [title, note].flatMap((each) => each?.index ?? []);
  if (texts.length === 0 && !score) throw new Refusal("no-text");
  return {
    texts,
    score: score?.index,
    time: ofKind("time")[0]?.index,
    asides: words.map(({ index }) => index).filter((index) => !texts.includes(index)),
    unused: ofKind("number", "date").map(({ index }) => index),
  };
}
