import { forEachWithProgress } from "../progress";
import { Refusal } from "../refusal";
import { chooseColumns, describeColumns, isWords } from "../table/columns";
import { type CsvTable, parseCsv } from "../table/parse-csv";
import { spreadsheetReader } from "../table/spreadsheet";
import type { FileFormat } from "../types";

/** Joins the last cells of a typed line where they read as one text: "Rain" and " then sun". */
function rejoinEnd(row: string[], separator: string): string[] {
  let first = row.length - 1;
  while (first > 0 && /^ \p{L}/u.test(row[first] ?? "")) first--;
  if (first === row.length - 1) return row;
  const pieces = row.slice(first);
  const isOneText = /^\S/.test(pieces[0] ?? "") && pieces.every((piece) => isWords(piece.trim()));
  return isOneText ? [...row.slice(0, first), pieces.join(separator)] : row;
}

/** Puts a typed line's note back together where separators in it, left unquoted, made too many cells. */
function rejoinNotes(table: CsvTable): CsvTable {
  const { rows, header, start, separator } = table;
  const body = rows.slice(start).filter(({ length }) => length > 1);
  const width = header.length || body.reduce((least, { length }) => Math.min(least, length), Infinity);
  if (body.every(({ length }) => length <= width)) return table;

  const exact = body.filter(({ length }) => length === width);
  const model = {
    ...table,
    rows: exact.length > 0 ? exact : body.map((row) => row.slice(0, width)),
    start: 0,
  };
  const note = chooseColumns(model, describeColumns(model), {}).chosen.text ?? width - 1;
  const rejoin = (row: string[]): string[] => {
    const end = note + 1 + row.map(Boolean).lastIndexOf(true) + 1 - width;
    return end > note + 1
      ? [...row.slice(0, note), row.slice(note, end).join(separator), ...row.slice(end)]
      : row;
  };
  return { ...table, rows: rows.map(rejoin) };
}

/** A spreadsheet saved as CSV, or lines typed to look like one. */
export const csv: FileFormat = async ({ texts, onProgress }) => {
  const [file, ...others] = await texts(/\.[ct]sv$/i);
  if (!file || others.length > 0) return null;
  const table = await parseCsv(file.text, onProgress);
  if (!table && /[,;\t|]\S/.test(file.text)) throw new Refusal("no-dates");
  if (!table) return null;
  const rows: string[][] = [];
  await forEachWithProgress(table.rows, onProgress, (row) => rows.push(rejoinEnd(row, table.separator)));
  return spreadsheetReader(rejoinNotes({ ...table, rows }));
};
