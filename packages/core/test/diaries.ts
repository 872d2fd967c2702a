import fc from "fast-check";

import { dateInZone } from "../src/calendar";

export const TODAY = "2027-01-06";
export const summary = (date, more = {}) => ({ date, hasSentence: true, score: null, taskCount: 0, ...more });

// The naive side walks the UTC calendar and shares no code with the core.
export const step = (date, days) => new Date(Date.parse(date) + days * 864e5).toISOString().slice(0, 10);
export const weekday = (date) => new Date(date).getUTCDay();

const diaries = fc
  .record({
    anchor: fc.constantFrom(
      "2024-02-29",
      "2026-12-31",
      "2028-12-31",
      "2040-12-31",
      "2100-02-28",
      "2026-09-06",
      "2026-04-05",
      "2026-10-04",
    ),
    minutes: fc.integer({ min: -6000, max: 6000 }),
    zone: fc.constantFrom("America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati", "Europe/Berlin"),
    weekStart: fc.constantFrom(0, 1),
    days: fc.array(
      fc.record({
        hasSentence: fc.nat(4).map(Boolean),
        score: fc.option(fc.nat(100), { freq: 2 }),
        taskCount: fc.nat(1),
      }),
      { maxLength: 400, size: "max" },
    ),
  })
  .map(({ anchor, minutes, zone, weekStart, days }) => {
    const today = dateInZone(Date.parse(anchor) + minutes * 60_000, zone);
    const summaries = days
      .map((day, back) => ({ date: step(today, 2 - back), ...day }))
      .filter((day) => day.hasSentence || day.score !== null || day.taskCount > 0)
      .reverse();
    return { today, weekStart, summaries, byDate: new Map(summaries.map((day) => [day.date, day])) };
  });
export const forRandomDiaries = (check) => fc.assert(fc.property(diaries, check), { numRuns: 150 });
