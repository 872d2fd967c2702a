import Papa from "papaparse";

import { MOST_ROWS } from "../limits";
import { type ProgressCallback, progressOfStep } from "../progress";
import { Refusal } from "../refusal";
import { countDatedRows, findTable, SAMPLE_ROWS, type Table } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
/** Enough for the first rows of even a very wide table. */
const SAMPLE_LENGTH = 4 << 20;
const PIECE_LENGTH = 32 << 10;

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

/** Up to `most` rows, parsed a piece at a time. It stops at a row whose quotation mark is never closed. */
async function parseRows(
  written: string,
  delimiter: string,
  most: number,
  onProgress: ProgressCallback,
): Promise<{ rows: string[][]; hasOpenQuote: boolean }> {
  // Papa would drop a byte order mark that starts a piece, and miscount. Joined files have them between rows.
  const text = requoted(written.replace(/^\ufeff+/gm, ""), delimiter);
  const rows: string[][] = [];
  let hasOpenQuote = false;
  for (let next = 0, end = 0; end < text.length && rows.length < most && !hasOpenQuote;) {
    await onProgress(next / text.length);
    const start = next;
    // What is left of the last piece is parsed again, so a row longer than a piece doubles the next.
    end += Math.max(PIECE_LENGTH, end - start);
    Papa.parse<string[]>(text.slice(start, end), {
      delimiter,
      newline: "\n",
      fastMode: false,
      step({ data, errors, meta }) {
        const rowEnd = start + meta.cursor;
        if (hasOpenQuote || (rowEnd >= end && end < text.length)) return;
        hasOpenQuote = errors.length > 0;
        next = rowEnd;
        // A copy has no spare room, which in a million short rows is most of the memory.
        rows.push(data.slice());
      },
    });
  }
  return { rows: rows.slice(0, most), hasOpenQuote };
}

/** Papa's own guess goes by even rows, which titles and commas in prose upset. This one goes by the dates. */
export async function guessSeparator(
  text: string,
  onProgress: ProgressCallback,
): Promise<{ separator: string; datedRows: number }> {
  const head = text
    .slice(0, SAMPLE_LENGTH)
    .split(/\r\n?|\n/, 10 * SAMPLE_ROWS)
    .join("\n");
  let best = { separator: ",", datedRows: 0 };
  for (const separator of SEPARATORS.filter((each) => head.includes(each))) {
    const { rows } = await parseRows(head, separator, SAMPLE_ROWS, progressOfStep(onProgress, 0, 0));
    const datedRows = countDatedRows(rows);
    if (datedRows > best.datedRows) best = { separator, datedRows };
  }
  return best;
}

export async function parseCsv(written: string, onProgress: ProgressCallback): Promise<CsvTable | null> {
  const { separator, datedRows } = await guessSeparator(written, onProgress);
  if (datedRows === 0) return null;
  const text = written.replace(/\r\n?/g, "\n");
  const { rows, hasOpenQuote } = await parseRows(text, separator, MOST_ROWS + 1, onProgress);
  if (rows.length > MOST_ROWS) throw new Refusal("too-many-rows");
  // The rows after it would all read as one cell.
  if (hasOpenQuote) throw new Refusal("open-quote", rows.length);

  const table = findTable(rows);
  if (!table) return null;
  // A program gives every row all of its cells. Someone who types the lines may not.
  const last = rows.at(-1) ?? [];
  const others = rows.slice(Math.max(0, table.start - 1), -1).filter(({ length }) => length > 1);
  const endsShort =
    last.join("").trim() !== "" && others.length > 0 && others.every(({ length }) => length > last.length);
  return { ...table, separator, endsShort };
}
