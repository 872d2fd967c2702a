import { readTime } from "./date-spellings";
import { textOfHtml } from "./plain-text";
import { gatherTable, type Table } from "./table";
import type { Reader } from "./types";

/** Until 2018, Daylio wrote its dates as translated text. */
export const OLD_DAYLIO_HEADER = /^\W{0,3}year\W+date\W+weekday\W+time\W+mood\b/im;

export function recogniseDaylioCsv(table: Table): Reader | null {
  const names = table.header.map((name) => name.toLowerCase().replace(/[^a-z]/g, ""));
  if (!["fulldate", "mood", "activities"].every((name) => names.includes(name))) return null;

  return (options) =>
    gatherTable(
      "daylio",
      { ...table, dateColumn: names.indexOf("fulldate") },
      (row, moods) => {
        const cell = (name: string): string => row[names.indexOf(name)] ?? "";
        // In a row that is a cell short or long, the words are beside their columns.
        const hasScales = /: *-?\d/.test(cell("scales"));
        const note = [cell("note"), ...row.slice(names.length)].filter(Boolean).join(table.separator);
        return {
          time: readTime(cell("time")),
          texts: [hasScales ? "" : cell("scales"), cell("notetitle"), textOfHtml(note)],
          scores: moods.scoresOf(cell("mood")),
          activities: cell("activities").split(/\s\|\s/),
          unused: hasScales ? ["Scales"] : [],
        };
      },
      options,
    );
}
