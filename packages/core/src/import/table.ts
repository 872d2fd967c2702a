import Papa from "papaparse";

import { findDateOrder } from "./date-order";
import { DAY_COUNT, readDate } from "./date-spellings";
import { createMoodNames, type MoodNames } from "./moods";
import { gatherNotes, type DatedNote } from "./notes";
import { progressOfStep } from "./progress";
import { Refusal } from "./refusal";
import type { ImportedDiary, ImportSource, ReadOptions } from "./types";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_ROWS = 200;
/** More than a spreadsheet holds. Each row costs memory, even an empty one. */
const MOST_ROWS = 1_100_000;
const DATE_HEADER = /(\b|_)(date|day|when|timestamp|datum|tag|jour|fecha|día|data)\b|дата|日付|日期|날짜/i;

/** A CSV file with a column of dates. */
export interface Table {
  separator: string;
  rows: string[][];
  /** Trimmed, and empty if the file has none. */
  header: string[];
  /** The index of the first row under the titles and the header. */
  start: number;
  dateColumn: number;
}

export const isDate = (cell = ""): boolean =>
  Boolean(readDate(cell.trim(), "day") ?? readDate(cell.trim(), "month"));

const filled = (row: string[]): number => row.filter((cell) => cell.trim()).length;

/** The first column with the most dates, and how many it has. */
function datesIn(rows: string[][]): { column: number; count: number } {
  const counts: number[] = [];
  for (const row of rows.filter(({ length }) => length > 1)) {
    row.forEach((cell, column) => (counts[column] = (counts[column] ?? 0) + Number(isDate(cell))));
  }
  const count = counts.reduce((most, each) => Math.max(most, each), 0);
  return { column: counts.indexOf(count), count };
}

/** The last row that names the date column; or else the last above the dates that could be a header. */
function findHeader(rows: string[][], dateColumn: number): number {
  const couldBe = (row: string[]): boolean => filled(row) > 1 && !/\d/.test(row[dateColumn] ?? "");
  const isNamed = (row: string[]): boolean => couldBe(row) && DATE_HEADER.test(row[dateColumn] ?? "");
  const named = rows.findIndex(isNamed);
  const dated = rows.flatMap((row, index) => (isDate(row[dateColumn]) ? index : []));
  // One date above the header is a title's ("Exported, 2024-01-05"). Under more, the header is a repeat.
  const hasName = named >= 0 && named < (dated[1] ?? dated[0] ?? 0);
  const above = rows.slice(
    0,
    dated.find((index) => !hasName || index > named),
  );
  return above.map(hasName ? isNamed : couldBe).lastIndexOf(true);
}

export function parseTable(written: string): Table | null {
  const text = written.replace(/\r\n?/g, "\n");
  // Fast mode would split all of the text, however few rows are asked for.
  const parse = (delimiter: string, preview: number): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, { delimiter, preview, fastMode: false });
  // Papa's own guess goes by even rows, which titles and commas in prose upset.
  const [best] = SEPARATORS.map((separator) => {
    const sample = parse(separator, SAMPLE_ROWS).data;
    return { separator, sample, ...datesIn(sample) };
  }).sort((a, b) => b.count - a.count);
  if (!best?.count) return null;

  const { separator, sample, column: dateColumn } = best;
  const { data: rows, errors } = parse(separator, MOST_ROWS + 1);
  if (rows.length > MOST_ROWS) throw new Refusal("text-too-large");
  // The rows after an open quotation mark would all read as one cell.
  if (errors[0]) throw new Refusal("open-quote", (errors[0].row ?? 0) + 1);

  const at = findHeader(sample, dateColumn);
  const header = rows[at]?.map((name) => name.trim()) ?? [];
  // Numbers that could as well be postcodes are dates only under a header that says so.
  const isSpelt = (cell = ""): boolean => isDate(cell) && !DAY_COUNT.test(cell.trim());
  if (!DATE_HEADER.test(header[dateColumn] ?? "") && !sample.some((row) => isSpelt(row[dateColumn])))
    return null;

  const start = at >= 0 ? at + 1 : rows.findIndex((row) => filled(row) > 1 || isDate(row[dateColumn]));
  return { separator, rows, header, start, dateColumn };
}

/** Reads a table's dates and gathers its rows, of which `readRow` reads all but the date. */
export async function gatherTable(
  source: ImportSource,
  { rows, start, dateColumn }: Table,
  readRow: (row: string[], moods: MoodNames) => Omit<DatedNote, "date">,
  options: ReadOptions,
): Promise<ImportedDiary> {
  const { answers, onProgress } = options;
  const dateCell = (row: string[]): string => row[dateColumn]?.trim() ?? "";
  const { order, question } = await findDateOrder(
    rows.slice(start).map(dateCell),
    progressOfStep(onProgress, 0, 0.2),
  );
  const moods = createMoodNames(answers.moods);

  const diary = await gatherNotes(
    { source, list: "row", rows },
    (row, index) => {
      if (index < start || (row.length === 1 && filled(row) === 0)) return null;
      const value = dateCell(row);
      if (!value) return { reason: filled(row) > 0 ? "no-date" : "empty" };
      const date = readDate(value, answers.dateOrder ?? order);
      return date ? { date, ...readRow(row, moods) } : { reason: "bad-date", value };
    },
    { ...options, onProgress: progressOfStep(onProgress, 0.2, 1) },
  );
  return { ...diary, questions: { ...diary.questions, moods: moods.own(), dateOrder: question } };
}
