import * as v from "@badrap/valita";

import { readDate } from "../dates/spellings";
import { isLevel, scoreOfLevel } from "../moods";
import { type DatedNote, gatherNotes } from "../notes";
import type { FileFormat, RowProblem } from "../types";
import { anyList, listOrNone, matching, numberOf, optionalText, rowProblemOf } from "./schemas";

// The keys of all three shapes that Pixels has written: flat, nested and current.
const pixel = v.object({
  date: v.string(),
  notes: optionalText,
  mood: v.unknown().optional(),
  scores: anyList.nullable().optional(),
  entries: v
    .array(v.object({ type: optionalText, value: v.unknown().optional(), notes: optionalText }))
    .nullable()
    .optional(),
  emotions: listOrNone,
  tags: listOrNone,
});

function readPixel(row: unknown): DatedNote | RowProblem {
  const data = matching(pixel, row);
  if (!data) return rowProblemOf(pixel, row, "date");
  const entries = data.entries ?? [];
  const moods = entries.filter(({ type }) => /^(mood)?$/i.test(type)).map(({ value }) => value);
  const levels = [data.mood, ...(data.scores ?? []), ...moods].filter(Boolean);
  const odd = levels.find((level) => !isLevel(numberOf(level)));
  return {
    date: readDate(data.date, "year") ?? data.date,
    texts: [data.notes, ...entries.map(({ notes }) => notes)],
    scores: levels.map(numberOf).filter(isLevel).map(scoreOfLevel),
    unused: data.emotions.length + data.tags.length > 0 ? ["emotions"] : [],
    problem: odd === undefined ? undefined : { reason: "bad-score", value: JSON.stringify(odd) },
  };
}

function isPixel(row: unknown): boolean {
  const data = matching(pixel, row);
  return !Number.isNaN(numberOf(data?.mood)) || Boolean(data?.scores ?? data?.entries);
}

export const pixels: FileFormat = async ({ json: [rows] }) => {
  if (!Array.isArray(rows) || !rows.some(isPixel)) return null;
  return (options) => gatherNotes({ source: "pixels", list: "entry", rows }, readPixel, options);
};
