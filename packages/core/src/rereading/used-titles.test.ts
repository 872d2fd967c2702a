import { expect, it } from "vitest";

import { indexTitles, titlesToOffer } from "./used-titles";

const used = indexTitles([
  "Gym",
  "Call Gran",
  "gym",
  "Jogging",
  "Groceries",
  "Garden",
  "Écrire",
  "部屋の掃除",
]);
const offered = (typed, taken = []) =>
  titlesToOffer(
    used,
    typed,
    taken.map((title) => ({ title })),
  );

it.each([
  ["g", ["Gym", "Call Gran", "Groceries"]],
  [" GR", ["Call Gran", "Groceries"]],
  ["call  g", ["Call Gran"]],
  ["ec", ["Écrire"]],
  ["掃除", ["部屋の掃除"]],
  ["ym", []],
  [" ", []],
])("for %j, offers %j", (typed, titles) => {
  expect(offered(typed)).toEqual(titles);
});

it("offers nothing that the day has, and nothing once it is full", () => {
  expect(offered("g", ["GYM"])).toEqual(["Call Gran", "Groceries", "Garden"]);
  expect(offered("g", Array(30).fill("Read"))).toEqual([]);
});
