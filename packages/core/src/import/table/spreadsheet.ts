import { MOST_COLUMNS } from "../limits";
import type { Reader, TableColumn } from "../types";
import { chooseColumns, type Column, describeColumns, isTitle, isWords } from "./columns";
import { findRange, readScore } from "./scores";
import { gatherTable, type Table } from "./table";

/** A header is repeated beside every day. */
const LONGEST_HEADER = 300;

const shown = ({ index, header, example }: Column): TableColumn => ({ index, header, example });
const cellOf = (row: string[], column: number | null | undefined): string => row[column ?? -1]?.trim() ?? "";

/** Reads a table of the diarist's own, whose columns have to be guessed or asked for. */
export function spreadsheetReader(table: Table): Reader {
  const columns = describeColumns(table);
  const body = table.rows.slice(table.start);
  const isTooWide = body.some((row) => row.length > MOST_COLUMNS && row.slice(MOST_COLUMNS).some(Boolean));

  return async (options) => {
    const { answers } = options;
    const { chosen, open } = chooseColumns(table, columns, answers);
    const others = columns.filter(({ index }) => !Object.values(chosen).includes(index));
    const title = chosen.text === null ? undefined : others.find(isTitle);
    const time = others.find(({ kind }) => kind === "time");
    const words = others.filter((column) => column.kind === "text" && column !== title);
    const unused = others.filter(({ kind }) => kind === "number" || kind === "date");
    const scores = findRange(
      cellOf(table.header, chosen.score),
      body.map((row) => cellOf(row, chosen.score)),
    );
    const range = answers.scoreRange ?? scores?.range;

    function asidesOf(row: string[]): string[] {
      return [
        ...words.filter(({ index }) => cellOf(row, index)),
        ...unused.filter(({ index }) => isWords(cellOf(row, index))),
      ].map(({ index, header }) => (header && `${header.slice(0, LONGEST_HEADER)}: `) + cellOf(row, index));
    }

    const diary = await gatherTable(
      "spreadsheet",
      { ...table, dateColumn: chosen.date },
      (row, moods) => ({
        time: time && cellOf(row, time.index),
        texts: [cellOf(row, title?.index), cellOf(row, chosen.text)],
        asides: asidesOf(row),
        ...readScore(cellOf(row, chosen.score), range, moods),
      }),
      options,
    );

    const { questions } = diary;
    questions.table = { columns: columns.map(shown), chosen };
    questions.open.unshift(...open);
    if (scores && range) questions.scoreRange = { chosen: range, options: scores.options };
    if (scores?.isSure === false && !answers.scoreRange) questions.open.push("scoreRange");
    diary.unused.push(...unused.map(shown));
    if (isTooWide) diary.unused.unshift("further-columns");
    return diary;
  };
}
