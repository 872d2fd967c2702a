import { z } from "zod/v3";

import { dateInZone, isDiaryDate } from "../calendar";
import { gatherNotes, type DatedNote } from "./notes";
import { textOfMarkdown } from "./plain-text";
import { anyList, rowProblemOf, optionalText } from "./schemas";
import type { Reader, RowProblem } from "./types";

const hasItems = z.unknown().transform((items) => Array.isArray(items) && items.length > 0);
const journal = z.object({ entries: anyList });
const entry = z.object({
  creationDate: z.string(),
  timeZone: z.string().catch(""),
  text: optionalText,
  photos: hasItems,
  videos: hasItems,
  audios: hasItems,
  pdfAttachments: hasItems,
  tags: hasItems,
});

function readEntry(row: unknown, deviceZone: string | undefined): DatedNote | RowProblem {
  const { data, error } = entry.safeParse(row);
  if (!data) return rowProblemOf(error, "creationDate");
  const { creationDate, text } = data;
  const written = creationDate.slice(0, 10);
  const time = Date.parse(creationDate);
  if (!isDiaryDate(written) || Number.isNaN(time)) return { reason: "bad-date", value: creationDate };

  const zone = data.timeZone.replaceAll("\\", "").trim();
  // A time with its own offset, or with none, is already the writer's.
  const isLocal = !creationDate.endsWith("Z") && !(zone && /T.*[+-]/.test(creationDate));
  const holds = {
    "Photos and other media":
      data.photos || data.videos || data.audios || data.pdfAttachments || text.includes("dayone-moment:"),
    Tags: data.tags,
  };
  return {
    date: isLocal ? written : dateInZone(time, zone || deviceZone),
    time,
    texts: [textOfMarkdown(text)],
    unused: Object.entries(holds).flatMap(([name, isHeld]) => (isHeld ? name : [])),
  };
}

/** A zip holds one JSON file for each journal. */
export function recogniseDayOne(files: unknown[]): Reader | null {
  const rows = files.flatMap((json) => journal.safeParse(json).data?.entries ?? []);
  if (!rows.some((row) => entry.safeParse(row).success)) return null;
  return (options) =>
    gatherNotes(
      { source: "day-one", list: "entry", rows },
      (row) => readEntry(row, options.timeZone),
      options,
    );
}
