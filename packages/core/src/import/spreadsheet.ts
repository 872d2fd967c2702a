import { findColumns, isWords } from "./columns";
import { readTime } from "./date-spellings";
import { type MoodNames, scoreOfLevel } from "./moods";
import type { DatedNote } from "./notes";
import { gatherTable, type Table } from "./table";
import type { Reader } from "./types";

export const SCORE_SCALES = [5, 10, 100] as const;

const SCORE = /^(-?\d+(?:[.,]\d+)?(?:e[+-]\d+)?)\s*(?:(%)|(?:\/|out of)\s*(\d+))?$/i;
const SCALE_IN_HEADER = /(?:\b[01]\s*(?:[-–]|to)|\/|\bof)\s*(\d+)/i;

function parseScore(cell: string): { value: number; scale?: number } | null {
  const [, value, percent, scale] = SCORE.exec(cell.normalize("NFKC").trim()) ?? [];
  if (!value) return null;
  return { value: Number(value.replace(",", ".")), scale: percent ? 100 : scale ? Number(scale) : undefined };
}

/** The smallest scale that nearly all of the plain numbers fit, so that one slip doesn't change the rest. */
function likelyScale(cells: string[]): number {
  const values = cells
    .flatMap((cell) => parseScore(cell) ?? [])
    .flatMap(({ value, scale }) => (scale || value > 100 ? [] : value));
  const fit = (scale: number): boolean =>
    values.filter((value) => value <= scale).length > values.length * 0.98;
  return SCORE_SCALES.find(fit) ?? 100;
}

function readScore(
  cell: string,
  columnScale: number,
  moods: MoodNames,
): Pick<DatedNote, "scores" | "problem"> {
  if (!/\p{Nd}/u.test(cell)) return { scores: /^[-–—?]*$|^n\/?a$/i.test(cell) ? [] : moods.scoresOf(cell) };
  const { value = NaN, scale = columnScale } = parseScore(cell) ?? {};
  const score = scale === 5 ? scoreOfLevel(value) : (value * 100) / scale;
  return score >= 0 && score <= 100 ? { scores: [score] } : { problem: { reason: "bad-score", value: cell } };
}

/** Joins the last cells of a typed line where they read as one text: "Rain" and " then sun". */
function rejoinEnd(row: string[], separator: string): string[] {
  let first = row.length - 1;
  while (first > 0 && /^ \p{L}/u.test(row[first] ?? "")) first--;
  const pieces = row.slice(first);
  const isOneText =
    pieces.length > 1 && /^\S/.test(pieces[0] ?? "") && pieces.every((piece) => isWords(piece.trim()));
  return isOneText ? [...row.slice(0, first), pieces.join(separator)] : row;
}

/** Puts a typed line's note back together where separators in it, left unquoted, made too many cells. */
function rejoinNotes(table: Table): Table {
  const { rows, header, start, separator } = table;
  const body = rows.slice(start).filter(({ length }) => length > 1);
  const width = header.length || body.reduce((least, { length }) => Math.min(least, length), Infinity);
  if (body.every(({ length }) => length <= width)) return table;

  const exact = body.filter(({ length }) => length === width);
  const model = exact.length > 0 ? exact : body.map((row) => row.slice(0, width));
  const note = findColumns({ ...table, rows: model, start: 0 }).texts.pop() ?? width - 1;
  const rejoin = (row: string[]): string[] => {
    const end = note + 1 + row.map(Boolean).lastIndexOf(true) + 1 - width;
    return end > note + 1
      ? [...row.slice(0, note), row.slice(note, end).join(separator), ...row.slice(end)]
      : row;
  };
  return { ...table, rows: rows.map(rejoin) };
}

export function recogniseSpreadsheet(written: Table): Reader {
  const table = rejoinNotes({
    ...written,
    rows: written.rows.map((row) => rejoinEnd(row, written.separator)),
  });
  const { header, dateColumn } = table;
  const { texts, score = -1, time = dateColumn, asides, unused } = findColumns(table);
  const stated = Number(SCALE_IN_HEADER.exec(header[score] ?? "")?.[1]);
  const scale = stated || likelyScale(table.rows.slice(table.start).map((row) => row[score] ?? ""));

  return async (options) => {
    const scoreScale = options.answers.scoreScale ?? scale;
    const diary = await gatherTable(
      "spreadsheet",
      table,
      (row, moods) => {
        const cell = (column: number): string => row[column]?.trim() ?? "";
        const beside = [...asides.filter(cell), ...unused.filter((column) => isWords(cell(column)))];
        return {
          time: readTime(cell(time)),
          texts: texts.map(cell),
          asides: beside.map((column) => (header[column] ? `${header[column]}: ` : "") + cell(column)),
          ...readScore(cell(score), scoreScale, moods),
        };
      },
      options,
    );
    return {
      ...diary,
      unused: unused.map((column) => header[column] || `Column ${column + 1}`),
      questions: { ...diary.questions, scoreScale: stated || scale === 100 ? undefined : scoreScale },
    };
  };
}
