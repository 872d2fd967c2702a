import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { naiveAverage } from "../../test/averages";
import { forRandomDiaries, step, summary, TODAY, weekday } from "../../test/diaries";
import {
  countStreaks,
  dateInZone,
  levelOf,
  monthlyStats,
  summariesInMonth,
  yearsWithEntries,
  weeklyStats,
  withSummary,
} from "..";

const january = (...days) => days.map((day) => summary(`2027-01-0${day}`));

describe("streaks", () => {
  it.each([
    [[], 0, 0],
    [[6], 1, 1],
    [[3, 4, 5], 3, 3],
    [[2, 3, 4], 0, 3],
    [[1, 2, 3, 5, 6], 2, 3],
    [[1, 2, 3, 4, 5, 6], 6, 6],
    [[7], 0, 1],
    [[5, 6, 7], 2, 3],
  ])("January %j gives %i and %i on the 6th", (days, current, longest) => {
    expect(countStreaks(january(...days), TODAY)).toEqual({ current, longest });
  });

  it("is broken by a day with only a score or tasks", () => {
    const summaries = withSummary(
      january(4, 6),
      summary("2027-01-05", { hasSentence: false, score: 50, taskCount: 2 }),
    );
    expect(countStreaks(summaries, TODAY)).toEqual({ current: 1, longest: 1 });
  });

  it.each([
    ["Europe/Berlin", "2026-03-28"],
    ["America/Santiago", "2026-09-05"],
    ["America/Santiago", "2026-04-03"],
    ["Australia/Lord_Howe", "2026-10-03"],
    ["Pacific/Kiritimati", "2026-12-30"],
  ])("counts three days across the clock change in %s from %s", (zone, first) => {
    const halfHours = Array.from({ length: 48 * 6 }, (_, index) => Date.parse(first) + (index - 48) * 18e5);
    const lived = [...new Set(halfHours.map((instant) => dateInZone(instant, zone)))];
    const dates = lived.filter((date) => date >= first).slice(0, 3);
    expect(dates).toEqual([first, step(first, 1), step(first, 2)]);
    expect(
      countStreaks(
        dates.map((date) => summary(date)),
        dates[2],
      ).current,
    ).toBe(3);
  });

  it("agrees with a day-by-day count", () => {
    forRandomDiaries(({ today, summaries, byDate }) => {
      const runEndingAt = (date) => (byDate.get(date)?.hasSentence ? 1 + runEndingAt(step(date, -1)) : 0);
      expect(countStreaks(summaries, today)).toEqual({
        current: runEndingAt(today) || runEndingAt(step(today, -1)),
        longest: Math.max(0, ...summaries.map((day) => runEndingAt(day.date))),
      });
    });
  });
});

it.each([
  [false, null, 0, 0],
  [false, 0, 0, 1],
  [false, null, 1, 1],
  [false, 50, 1, 1],
  [true, null, 0, 2],
  [true, 50, 0, 2],
  [true, null, 3, 2],
  [true, 0, 1, 3],
])("sentence %s, score %s and %i tasks make level %i", (hasSentence, score, taskCount, level) => {
  expect(levelOf({ date: TODAY, hasSentence, score, taskCount })).toBe(level);
});

describe("the summaries", () => {
  it("stays in order through additions, changes and removals", () => {
    const edit = fc.record({ back: fc.nat(9), hasSentence: fc.boolean(), score: fc.constantFrom(null, 0) });
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
        const entries = edits.map(({ back, ...more }) => summary(step(TODAY, -back), more));
        const expected = [...new Map(entries.map((each) => [each.date, each])).values()]
          .filter((each) => each.hasSentence || each.score !== null)
          .sort((a, b) => a.date.localeCompare(b.date));
        expect(entries.reduce(withSummary, [])).toEqual(expected);
      }),
    );
  });

  it("keeps its identity when only the words changed", () => {
    const summaries = january(5, 6);
    expect(withSummary(summaries, summary(TODAY))).toBe(summaries);
  });

  it("finds the years, and a month's entries", () => {
    const summaries = ["2025-03-31", "2026-12-01", "2026-12-31", "2027-01-01"].map((date) => summary(date));
    expect(yearsWithEntries(summaries)).toEqual(["2027", "2026", "2025"]);
    expect(summariesInMonth(summaries, "2026-12")).toHaveLength(2);
  });
});

describe("weekly stats", () => {
  const scored = (...scores) => scores.map((score, index) => summary(step("2027-01-02", index), { score }));
  const lastAverages = (summaries, weekStart) =>
    weeklyStats(summaries, TODAY, weekStart)
      .map((week) => week.averageScore)
      .slice(-3);

  it("follows the first weekday and leaves a gap for an unscored week", () => {
    expect(lastAverages(scored(40, 80, 60), 0)).toEqual([null, 40, 70]);
    expect(lastAverages(scored(40, 80, 60), 1)).toEqual([null, 60, 60]);
  });

  it("counts 0, skips null and rounds to one decimal place", () => {
    expect(lastAverages(scored(0, 0, null, 1, 1), 0)).toEqual([null, 0, 0.7]);
    expect(lastAverages(scored(null, 70, 70, 70, 71), 0)).toEqual([null, null, 70.3]);
  });

  it("leaves out tomorrow, as the grid does", () => {
    expect(lastAverages(scored(null, null, null, null, 40, 100), 0)).toEqual([null, null, 40]);
  });

  it("agrees with a day-by-day count", () => {
    forRandomDiaries(({ today, weekStart, summaries, byDate }) => {
      const weeks = weeklyStats(summaries, today, weekStart);
      expect(weeks).toHaveLength(12);
      weeks.forEach((week, index) => {
        const dates = Array.from({ length: 7 }, (_, day) => step(week.start, day));
        const days = dates.filter((date) => date <= today).flatMap((date) => byDate.get(date) ?? []);
        expect(weekday(week.start)).toBe(weekStart);
        expect(dates).toContain(step(today, (index - 11) * 7));
        expect(week.tasks).toBe(days.reduce((total, day) => total + day.taskCount, 0));
        expect(week.averageScore).toBe(naiveAverage(days));
      });
    });
  });
});

it("counts a year's months as a day-by-day count does", () => {
  forRandomDiaries(({ today, summaries }) => {
    for (const year of [today.slice(0, 4), String(today.slice(0, 4) - 1)]) {
      const naive = Array.from({ length: 12 }, (_, index) => {
        const month = `${year}-${String(index + 1).padStart(2, "0")}`;
        const days = summaries.filter(({ date }) => date.startsWith(month) && date <= today);
        const tasks = days.reduce((total, day) => total + day.taskCount, 0);
        return { start: `${month}-01`, averageScore: naiveAverage(days), tasks };
      });
      expect(monthlyStats(summaries, today, year)).toEqual(naive);
    }
  });
});
