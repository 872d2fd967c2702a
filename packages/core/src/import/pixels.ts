import { z } from "zod/v3";

import { readDate } from "./date-spellings";
import { isLevel, scoreOfLevel } from "./moods";
import { gatherNotes, type DatedNote } from "./notes";
import { anyList, rowProblemOf, numeric, optionalText } from "./schemas";
import type { Reader, RowProblem } from "./types";

// The keys of all three shapes that Pixels has written: flat, nested and current.
const pixel = z.object({
  date: z.string(),
  notes: optionalText,
  mood: z.unknown(),
  scores: anyList.nullish(),
  entries: z.array(z.object({ type: optionalText, value: z.unknown(), notes: optionalText })).nullish(),
  emotions: anyList.catch([]),
  tags: anyList.catch([]),
});

const moodScore = numeric.refine(isLevel).transform(scoreOfLevel);

function readPixel(row: unknown): DatedNote | RowProblem {
  const { data, error } = pixel.safeParse(row);
  if (!data) return rowProblemOf(error, "date");
  const entries = data.entries ?? [];
  const moods = entries.filter(({ type }) => /^(mood)?$/i.test(type)).map(({ value }) => value);
  const levels = [data.mood, ...(data.scores ?? []), ...moods].filter(Boolean);
  const odd = levels.find((level) => !moodScore.safeParse(level).success);
  return {
    date: readDate(data.date, "year") ?? data.date,
    texts: [data.notes, ...entries.map(({ notes }) => notes)],
    scores: levels.flatMap((level) => moodScore.safeParse(level).data ?? []),
    unused: data.emotions.length + data.tags.length > 0 ? ["Emotions and tags"] : [],
    problem: odd === undefined ? undefined : { reason: "bad-score", value: JSON.stringify(odd) },
  };
}

function isPixel(row: unknown): boolean {
  const { data } = pixel.safeParse(row);
  return numeric.safeParse(data?.mood).success || Boolean(data?.scores ?? data?.entries);
}

export function recognisePixels(json: unknown): Reader | null {
  if (!Array.isArray(json) || !json.some(isPixel)) return null;
  return (options) => gatherNotes({ source: "pixels", list: "entry", rows: json }, readPixel, options);
}
