import type { MoodNames } from "../moods";
import type { DatedNote } from "../notes";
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

  const column = (name: string): ((row: string[]) => string) => {
    const index = names.indexOf(name);
    return (row) => (index >= 0 && row[index]) || "";
  };
  const [time, mood, activities] = [column("time"), column("mood"), column("activities")];
  const [scales, title, note] = [column("scales"), column("notetitle"), column("note")];
  const { separator } = table;

  function readRow(row: string[], moods: MoodNames): Omit<DatedNote, "date"> {
    // In a row that is a cell short or long, the words are beside their columns.
    const hasScales = /: *-?\d/.test(scales(row));
    const words =
      row.length > names.length
        ? [note(row), ...row.slice(names.length)].filter(Boolean).join(separator)
        : note(row);
    return {
      time: time(row),
      texts: [hasScales ? "" : scales(row), title(row), textOfHtml(words)],
      scores: moods.scoresOf(mood(row)),
      activities: activities(row).split(/\s\|\s/),
      unused: hasScales ? ["scales"] : [],
    };
  }
  return (options) =>
    gatherTable("daylio", { ...table, dateColumn: names.indexOf("fulldate") }, readRow, options);
};
