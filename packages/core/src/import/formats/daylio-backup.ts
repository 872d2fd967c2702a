import * as v from "@badrap/valita";
import { strToU8 } from "fflate";

import { dateOf } from "../dates/spellings";
import { readText, sourceOf } from "../file/bytes";
import { type Contents, parseJson } from "../file/contents";
import { isLevel, scoreOfLevel } from "../moods";
import { type DatedNote, gatherNotes } from "../notes";
import { decoded } from "../refusal";
import { textOfHtml } from "../text/html";
import type { FileFormat, RowProblem } from "../types";
import {
  anyList,
  lenient,
  listOrNone,
  matching,
  numberOf,
  numeric,
  optionalText,
  rowProblemOf,
} from "./schemas";

declare const atob: (base64: string) => string;

const backup = v.object({ dayEntries: anyList, customMoods: anyList, tags: listOrNone });
const mood = v.object({ id: numeric, mood_group_id: numeric.assert(isLevel) });
const tag = v.object({ id: numeric, name: v.string() });
const entry = v.object({
  year: numeric,
  month: numeric,
  day: numeric,
  hour: lenient(numberOf),
  minute: lenient(numberOf),
  mood: lenient(numberOf),
  note_title: optionalText,
  note: optionalText,
  tags: listOrNone,
  assets: listOrNone,
});

function byId<Row extends { id: number }>(rows: unknown[], schema: v.Type<Row>): Map<number, Row> {
  return new Map(rows.flatMap((row) => matching(schema, row) ?? []).map((row) => [row.id, row]));
}

/** The backup is JSON in base64, whose opening brace comes out as "ew" or "ey". */
async function jsonOf({ texts, json, onProgress }: Contents): Promise<unknown> {
  const [file] = await texts(/\.daylio$/i);
  if (!file || !/^e[wy][\w+/]{40}/.test(file.text)) return json[0];
  const bytes = decoded(() => strToU8(atob(file.text), true));
  return parseJson(await readText(sourceOf(bytes), onProgress));
}

export const daylioBackup: FileFormat = async (contents) => {
  const file = matching(backup, await jsonOf(contents));
  if (!file) return null;
  const moods = byId(file.customMoods, mood);
  const tags = byId(file.tags, tag);

  function readEntry(row: unknown): DatedNote | RowProblem {
    const data = matching(entry, row);
    if (!data) return rowProblemOf(entry, row, "year", "month", "day");
    const group = moods.get(data.mood)?.mood_group_id;
    return {
      // January is 0, and the best mood is 1.
      date: dateOf(data.year, data.month + 1, data.day),
      time: (data.hour || 0) * 60 + (data.minute || 0),
      texts: [data.note_title, textOfHtml(data.note)],
      scores: group ? [scoreOfLevel(6 - group)] : [],
      activities: data.tags.map((id) => tags.get(numberOf(id))?.name ?? ""),
      unused: data.assets.length > 0 ? ["media"] : [],
    };
  }
  return (options) =>
    gatherNotes({ source: "daylio", list: "entry", rows: file.dayEntries }, readEntry, options);
};
