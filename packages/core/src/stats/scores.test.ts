import { expect, it } from "vitest";

import { naiveAverage } from "../../test/averages";
import { forRandomDiaries, step, summary } from "../../test/diaries";
import { bestDaysOf, compareScores, monthScores, scoreShade } from ".";

const scored = (...scores) => scores.map((score, index) => summary(step("2026-03-01", index), { score }));

/** Counts down from 100, and at each score back from the newest day. */
const naiveRanking = (days) =>
  Array.from({ length: 101 }, (_, below) =>
    days.filter((day) => day.hasSentence && day.score === 100 - below).reverse(),
  ).flat();

it("leaves no score blank, and shades 0–24, 25–49, 50–69, 70–84 and 85–100", () => {
  const days = scored(null, 0, 24, 25, 49, 50, 69, 70, 84, 85, 100);
  expect(days.map(scoreShade)).toEqual([0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
});

it("names best days from ten scored days, and compares averages from five", () => {
  const days = scored(null, 90, 0, 90, 10, 95, 10, 90, 10, 10, 10);
  expect(bestDaysOf(days).map(({ date }) => date)).toEqual(["2026-03-06", "2026-03-08", "2026-03-04"]);
  expect(bestDaysOf(days.slice(0, -1))).toEqual([]);
  expect(compareScores(days.slice(0, 6), days)).toEqual({ average: 57, usual: 41.5 });
  expect(compareScores(days.slice(0, 5), days)).toBeNull();
});

it("agrees with a naive count on best days, a month's scores and a comparison", () => {
  forRandomDiaries(({ today, summaries }) => {
    const countScored = (days) => days.filter((day) => day.score !== null).length;
    expect(bestDaysOf(summaries)).toEqual(
      naiveRanking(summaries).slice(0, countScored(summaries) < 10 ? 0 : 3),
    );

    const month = today.slice(0, 7);
    const lived = summaries.filter(({ date }) => date.startsWith(month) && date <= today);
    expect(monthScores(summaries, today, month)).toEqual({
      average: naiveAverage(lived),
      best: naiveRanking(lived)[0],
    });

    const found = summaries.filter((day) => day.taskCount > 0);
    expect(compareScores(found, summaries)).toEqual(
      countScored(found) < 5 ? null : { average: naiveAverage(found), usual: naiveAverage(summaries) },
    );
  });
});
