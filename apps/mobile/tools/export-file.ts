import { randomUUID } from "node:crypto";

import { EXPORT_FORMAT, type Snapshot } from "@diary/core";

import type { SeedDay } from "./seed";

/** The export of a diary that holds `days`. Its ids are random, as real ones are: those cost the most to index. */
export function exportFile(days: SeedDay[]): string {
  const evening = (date: string): string => `${date}T20:00:00.000Z`;
  const rows: Snapshot = {
    dayEntries: days.map(({ date, sentence = null, score = null }) => ({
      date,
      sentence,
      score,
      createdAt: evening(date),
      updatedAt: evening(date),
    })),
    tasks: days.flatMap(({ date, tasks = [] }) =>
      tasks.map((title, position) => ({ id: randomUUID(), date, title, position, createdAt: evening(date) })),
    ),
    keptTexts: [],
    reminders: [],
    settings: null,
  };
  return JSON.stringify({ ...EXPORT_FORMAT, exportedAt: new Date().toISOString(), ...rows });
}
