import * as v from "@badrap/valita";

import { dateInZone, isDiaryDate } from "../../calendar";
import { type DatedNote, gatherNotes } from "../notes";
import { textOfMarkdown } from "../text/markdown";
import type { FileFormat, RowProblem, UnusedPart } from "../types";
import { anyList, matching, rowProblemOf } from "./schemas";

const unchecked = v.unknown().optional();
const journal = v.object({ entries: anyList });
const entry = v.object({
  creationDate: v.string(),
  timeZone: unchecked,
  text: v.string().nullable().optional(),
  photos: unchecked,
  videos: unchecked,
  audios: unchecked,
  pdfAttachments: unchecked,
  tags: unchecked,
});

/** On iOS, Hermes doesn't know every zone by every name. `dateInZone` works out a bare offset itself. */
function isKnownZone(timeZone: string): boolean {
  try {
    return /^(GMT|UTC)?[+-]\d/.test(timeZone) || Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const hasItems = (items: unknown): boolean => Array.isArray(items) && items.length > 0;

function unusedIn(data: v.Infer<typeof entry>): UnusedPart[] {
  const { photos, videos, audios, pdfAttachments, text, tags } = data;
  const unused: UnusedPart[] = hasItems(tags) ? ["tags"] : [];
  return [photos, videos, audios, pdfAttachments].some(hasItems) || text?.includes("dayone-moment:")
    ? ["media", ...unused]
    : unused;
}

/** A zip holds one JSON file for each journal. */
export const dayOne: FileFormat = async ({ json }) => {
  const rows = json.flatMap((file) => matching(journal, file)?.entries ?? []);
  if (!rows.some((row) => matching(entry, row))) return null;

  return async (options) => {
    const zones = new Map([[options.timeZone, true]]);
    let unknownZones = 0;

    function readEntry(row: unknown): DatedNote | RowProblem {
      const data = matching(entry, row);
      if (!data) return rowProblemOf(entry, row, "creationDate");
      const { creationDate } = data;
      const timeZone = typeof data.timeZone === "string" ? data.timeZone.replaceAll("\\", "").trim() : "";
      const written = creationDate.slice(0, 10);
      const time = Date.parse(creationDate);
      if (!isDiaryDate(written) || Number.isNaN(time)) return { reason: "bad-date", value: creationDate };

      const hasZone = zones.get(timeZone) ?? isKnownZone(timeZone);
      zones.set(timeZone, hasZone);
      // A time with its own offset, or with none, is already the writer's.
      const isLocal = !creationDate.endsWith("Z") && !(hasZone && /T.*[+-]/.test(creationDate));
      if (!isLocal && !hasZone) unknownZones++;
      const date = isLocal ? written : dateInZone(time, hasZone ? timeZone : options.timeZone);
      return { date, time, texts: [textOfMarkdown(data.text ?? "")], unused: unusedIn(data) };
    }

    const diary = await gatherNotes({ source: "day-one", list: "entry", rows }, readEntry, options);
    return { ...diary, unknownZones };
  };
};
