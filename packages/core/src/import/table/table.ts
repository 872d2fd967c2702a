import { DAY_COUNT, isDate } from "../dates/spellings";
import { MOST_COLUMNS } from "../limits";
import { createMoodNames, type MoodNames } from "../moods";
import { type DatedNote, gatherSpeltNotes } from "../notes";
import type { ImportedDiary, ImportSource, ReadOptions, RowProblem } from "../types";

export const SAMPLE_ROWS = 200;
const DATE_HEADER = /(\b|_)(date|day|when|timestamp|datum|tag|jour|fecha|día|data)\b|дата|日付|日期|날짜/i;
const DATE_PART_HEADERS = [
  /^(year|jahr|année|año|ano|год|年|년|연도)$/i,
  /^(month|monat|mois|mes|mês|месяц|月|월)$/i,
  /^(day|date|tag|jour|día|dia|день|число|日|일)$/i,
];

/** The cells of a CSV file or of a workbook's sheet, with a column of dates. */
export interface Table {
  rows: string[][];
  /** Trimmed, and empty if the file has none. */
  header: string[];
  /** The index of the first row under the titles and the header. */
  start: number;
  dateColumn: number;
  /** The last row stops short, as in a file that was cut off. */
  endsShort?: boolean;
}

const isFilled = (cell: string): boolean => cell.trim() !== "";
const hasSeveral = (row: string[]): boolean => row.slice(0, MOST_COLUMNS).filter(isFilled).length > 1;

/** The first column with the most dates, and how many it has. */
function datesIn(rows: string[][]): { column: number; count: number } {
  const counts: number[] = [];
  for (const row of rows.filter(({ length }) => length > 1)) {
    row.slice(0, MOST_COLUMNS).forEach((cell, column) => {
      // A spelt date outweighs any number of cells that could as well be counts of steps.
      const weight = DAY_COUNT.test(cell.trim()) ? 1 / (SAMPLE_ROWS + 1) : Number(isDate(cell));
      counts[column] = (counts[column] ?? 0) + weight;
    });
  }
  const count = counts.reduce((most, each) => Math.max(most, each), 0);
  return { column: counts.indexOf(count), count };
}

/** Where year, month and day have a column each, joins them in the year's. */
function withDatesJoined(rows: string[][]): string[][] {
  for (const [at, names] of rows.slice(0, SAMPLE_ROWS).entries()) {
    const under = rows.slice(at + 1, at + 5);
    const columns = DATE_PART_HEADERS.map((part, place) =>
      names.slice(0, MOST_COLUMNS).findIndex(
        // "Day" can also head the weekdays.
        (name, column) =>
          part.test(name.trim()) &&
          (place === 1 || under.some((row) => /^\s*\d+\s*$/.test(row[column] ?? ""))),
      ),
    );
    if (columns.includes(-1)) continue;
    return rows.map((row, index) => {
      const parts = columns.map((column) => row[column]?.trim() ?? "").filter(Boolean);
      const date = parts.join(index === at ? " / " : "-");
      if (index < at) return row;
      return row.map((cell, column) => (column === columns[0] ? date : columns.includes(column) ? "" : cell));
    });
  }
  return rows;
}

/** The last row that names the date column; or else the last above the dates that could be a header. */
function findHeader(rows: string[][], dateColumn: number): number {
  const couldBe = (row: string[]): boolean => hasSeveral(row) && !/\d/.test(row[dateColumn] ?? "");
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

/** How many of a few rows have a date in the same column. */
export const countDatedRows = (sample: string[][]): number => datesIn(withDatesJoined(sample)).count;

export function findTable(cells: string[][]): Table | null {
  const rows = withDatesJoined(cells);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const { column: dateColumn, count } = datesIn(sample);
  if (count === 0) return null;
  const at = findHeader(sample, dateColumn);
  const header = rows[at]?.map((name) => name.trim()) ?? [];
  // Numbers that could as well be postcodes are dates only under a header that says so.
  if (count < 1 && !DATE_HEADER.test(header[dateColumn] ?? "")) return null;

  const start = at >= 0 ? at + 1 : rows.findIndex((row) => hasSeveral(row) || isDate(row[dateColumn]));
  return { rows, header, start, dateColumn };
}

/** Reads a table's dates and gathers its rows, of which `readRow` reads all but the date. */
export async function gatherTable(
  source: ImportSource,
  { rows, start, dateColumn, endsShort }: Table,
  readRow: (row: string[], moods: MoodNames) => Omit<DatedNote, "date">,
  options: ReadOptions,
): Promise<ImportedDiary> {
  const moods = createMoodNames(options.answers.moods);
  function dateIn(row: string[], index: number): string | RowProblem | null {
    if (index < start) return null;
    const date = row[dateColumn]?.trim();
    if (date) return date;
    return row.some(isFilled) ? { reason: "no-date" } : row.length > 1 ? { reason: "empty" } : null;
  }

  const diary = await gatherSpeltNotes(
    { source, list: "row", rows },
    dateIn,
    (row) => readRow(row, moods),
    options,
  );
  if (endsShort) diary.leftOut.unshift({ reason: "cut-off", list: "row", number: rows.length });
  diary.questions.moods = moods.own();
  return diary;
}
