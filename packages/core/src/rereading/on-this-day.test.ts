import { expect, it } from "vitest";

import { daysToRecall } from "./on-this-day";

const entry = (date, hasSentence = true) => ({ date, hasSentence, score: 50, taskCount: 0 });
const recalled = (date, written) =>
  daysToRecall(
    written.map((each) => entry(each)),
    date,
  );

it.each([
  [
    "2027-01-06",
    ["2020-01-06", "2026-01-05", "2026-01-06", "2026-12-06"],
    "years",
    ["2026-01-06", "2020-01-06"],
  ],
  ["2025-01-06", ["2024-01-06", "2025-01-06", "2026-01-06"], "years", ["2024-01-06", "2026-01-06"]],
  [
    "2022-01-06",
    ["2018-01-06", "2023-01-06", "2026-01-06"],
    "years",
    ["2023-01-06", "2026-01-06", "2018-01-06"],
  ],
  ["2027-01-06", ["2026-12-06", "2026-12-30"], "month", ["2026-12-06"]],
  ["2027-03-31", ["2027-02-28", "2027-03-03"], "month", ["2027-02-28"]],
  ["2027-01-06", ["2026-12-30", "2027-01-05"], "week", ["2026-12-30"]],
  ["2027-02-28", ["2024-02-28", "2024-02-29"], "years", ["2024-02-28", "2024-02-29"]],
  ["2028-02-28", ["2024-02-28", "2024-02-29"], "years", ["2024-02-28"]],
  ["2028-02-29", ["2024-02-29", "2027-02-28"], "years", ["2024-02-29"]],
])("on %s, with %j written, recalls by %s %j", (date, written, apart, dates) => {
  expect(recalled(date, written)).toEqual({ apart, dates });
});

it("recalls nothing from an empty diary, other dates or days without a sentence", () => {
  expect(recalled("2027-01-06", []).dates).toEqual([]);
  expect(recalled("2027-03-01", ["2024-02-29"]).dates).toEqual([]);
  expect(daysToRecall([entry("2026-01-06", false)], "2027-01-06").dates).toEqual([]);
});
