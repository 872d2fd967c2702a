import Papa from "papaparse";

import { Refusal } from "../refusal";
import { countDatedRows, findTable, MOST_ROWS, SAMPLE_ROWS, type Table } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
/** Enough for the first rows of even a very wide table. */
const SAMPLE_LENGTH = 4 << 20;

export interface CsvTable extends Table {
  separator: string;
}

/** Quotes each cell that only starts with a quoted word, as `"Dune" at the cinema` does. Papa would read on past its end. */
function requoted(text: string, separator: string): string {
  const cell = new RegExp(`(^|[${separator}\\n]) *("[^"]*(?:""[^"]*)*")([^${separator}\\n]*)`, "g");
  return text.replace(cell, (written, before: string, quoted: string, rest: string) => {
    if (rest.trim() === "") return before + quoted;
    // Across lines, it is a quotation mark that was never closed.
    return quoted.includes("\n") ? written : `${before}"${(quoted + rest).replaceAll('"', '""')}"`;
  });
}

function parse(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // Fast mode would split all of the text, however few rows are asked for.
  return Papa.parse<string[]>(text, { delimiter, preview, fastMode: false });
}

/** Papa's own guess goes by even rows, which titles and commas in prose upset. This one goes by the dates. */
export function guessSeparator(text: string): { separator: string; datedRows: number } {
  const head = text
    .slice(0, SAMPLE_LENGTH)
    .split(/\r\n?|\n/, 10 * SAMPLE_ROWS)
    .join("\n");
  return SEPARATORS.map((separator) => ({
    separator,
    datedRows: countDatedRows(parse(requoted(head, separator), separator, SAMPLE_ROWS).data),
  })).reduce((best, each) => (each.datedRows > best.datedRows ? each : best));
}

export function parseCsv(written: string): CsvTable | null {
  const { separator, datedRows } = guessSeparator(written);
  if (datedRows === 0) return null;
  const text = requoted(written.replace(/\r\n?/g, "\n"), separator);
  const { data: rows, errors } = parse(text, separator, MOST_ROWS + 1);
  if (rows.length > MOST_ROWS) throw new Refusal("too-many-rows");
  // The rows after an open quotation mark would all read as one cell.
  if (errors[0]) throw new Refusal("open-quote", (errors[0].row ?? 0) + 1);

  const table = findTable(rows);
  if (!table) return null;
  // A program gives every row all of its cells. Someone who types the lines may not.
  const last = rows.at(-1) ?? [];
  const others = rows.slice(Math.max(0, table.start - 1), -1).filter(({ length }) => length > 1);
  const endsShort =
    last.join("").trim() !== "" && others.length > 0 && others.every(({ length }) => length > last.length);
  return { ...table, separator, endsShort };
}
