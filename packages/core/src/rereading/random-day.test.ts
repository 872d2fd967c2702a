import { expect, it } from "vitest";

import { summary, TODAY } from "../../test/diaries";
import { dayToReread, hasDayToReread } from "./random-day";

const UNREAD = [
  summary("2027-01-05", { hasSentence: false, score: 1 }),
  summary(TODAY),
  summary("2027-01-07"),
];
const picks = (summaries, last) =>
  [0, 0.5, 0.999].map((chance) => dayToReread(summaries, TODAY, last, chance));

it("picks among the past days that have a sentence, and never the last one again if there is another", () => {
  const [a, b, c] = ["2020-01-01", "2021-01-01", "2022-01-01"];
  const diary = (...dates) => [...dates.map((date) => summary(date)), ...UNREAD];
  expect(picks(diary(a, b, c))).toEqual([a, b, c]);
  expect(picks(diary(a, b), a)).toEqual([b, b, b]);
  expect(picks(diary(a), a)).toEqual([a, a, a]);
  expect([hasDayToReread(diary(a), TODAY), hasDayToReread(diary(), TODAY)]).toEqual([true, false]);
});
