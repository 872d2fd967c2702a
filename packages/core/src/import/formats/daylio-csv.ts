import { readTime } from "../dates/spellings";
import { Refusal } from "../refusal";
import { parseCsv } from "../table/parse-csv";
import { gatherTable } from "../table/table";
import { textOfHtml } from "../text/html";
import type { FileFormat } from "../types";

/** Until 2018, Daylio wrote its dates as translated text. */
const OLD_HEADER = /^\W{0,3}year\W+date\W+weekday\W+time\W+mood\b/im;
const HEAD_LENGTH = 2000;

export const daylioCsv: FileFormat = async ({ texts, onProgress }) => {
  const [{ text = "" } = {}, ...others] = await texts(/\.csv$/i);
  const head = text.slice(0, HEAD_LENGTH);
  if (OLD_HEADER.test(head)) throw new Refusal("old-daylio");
  const table = others.length === 0 && /full.?date/i.test(head) && (await parseCsv(text, onProgress));
  if (!table) return null;
  const names = table.header.map((name) => name.toLowerCase().replace(/[^a-z]/g, ""));
  if (!["fulldate", "mood", "activities"].every((name) => names.includes(name))) return null;

  const cell = (row: string[], name: string): string =>
    (names.includes(name) && row[names.indexOf(name)]) || "";

  return (options) =>
    gatherTable(
      "daylio",
      { ...table, dateColumn: names.indexOf("fulldate") },
      (row, moods) => {
        // In a row that is a cell short or long, the words are beside their columns.
        const scales = cell(row, "scales");
        const hasScales = /: *-?\d/.test(scales);
        const note = [cell(row, "note"), ...row.slice(names.length)].filter(Boolean).join(table.separator);
        return {
          time: readTime(cell(row, "time")),
          texts: [hasScales ? "" : scales, cell(row, "notetitle"), textOfHtml(note)],
          scores: moods.scoresOf(cell(row, "mood")),
          activities: cell(row, "activities").split(/\s\|\s/),
          unused: hasScales ? ["scales"] : [],
        };
      },
      options,
    );
};
