import { z } from "zod/v3";

import { dateOf } from "./date-spellings";
import { isLevel, scoreOfLevel } from "./moods";
import { gatherNotes, type DatedNote } from "./notes";
import { textOfHtml } from "./plain-text";
import { anyList, rowProblemOf, numeric, optionalText } from "./schemas";
import type { Reader, RowProblem } from "./types";

const backup = z.object({ dayEntries: anyList, customMoods: anyList, tags: anyList.catch([]) });
const mood = z.object({ id: numeric, mood_group_id: numeric.refine(isLevel) });
const tag = z.object({ id: numeric, name: z.string() });
const entry = z.object({
  year: numeric,
  month: numeric,
  day: numeric,
  hour: numeric.catch(0),
  minute: numeric.catch(0),
  mood: numeric.catch(NaN),
  note_title: optionalText,
  note: optionalText,
  tags: z.array(numeric.catch(NaN)).catch([]),
  assets: anyList.catch([]),
});

function byId<Row extends { id: number }>(
  rows: unknown[],
  schema: z.ZodType<Row, z.ZodTypeDef, unknown>,
): Map<number, Row> {
  return new Map(rows.flatMap((row) => schema.safeParse(row).data ?? []).map((row) => [row.id, row]));
}

export function recogniseDaylioBackup(json: unknown): Reader | null {
  const file = backup.safeParse(json).data;
  if (!file) return null;
  const moods = byId(file.customMoods, mood);
  const tags = byId(file.tags, tag);

  function readEntry(row: unknown): DatedNote | RowProblem {
    const { data, error } = entry.safeParse(row);
    if (!data) return rowProblemOf(error, "year", "month", "day");
    const group = moods.get(data.mood)?.mood_group_id;
    return {
      // January is 0, and the best mood is 1.
      date: dateOf(data.year, data.month + 1, data.day),
      time: data.hour * 60 + data.minute,
      texts: [data.note_title, textOfHtml(data.note)],
      scores: group ? [scoreOfLevel(6 - group)] : [],
      activities: data.tags.flatMap((id) => tags.get(id)?.name ?? []),
      unused: data.assets.length > 0 ? ["Photos and other media"] : [],
    };
  }
  return (options) =>
    gatherNotes({ source: "daylio", list: "entry", rows: file.dayEntries }, readEntry, options);
}
