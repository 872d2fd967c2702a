import { expect, it } from "vitest";

import { noPause, read } from "../../test/files";
import { mergeDays } from ".";

const DATE = "2024-03-14";
const dayOne = (text) => ({ entries: [{ creationDate: DATE, text }] });
const daylio = (...rows) =>
  `full_date,mood,activities,time,note${rows.map((row) => `\n${DATE},,,${row}`).join("")}`;

/** The texts that a file adds to a day with this sentence and original. */
async function added(file, sentence, original) {
  const kept = original ? [{ id: "k", kind: "original", text: original }] : [];
  const stored = { [DATE]: { sentence, score: null, tasks: [], kept } };
  const merge = await mergeDays((await read(file)).days, stored, { now: "", newId: () => "id" }, noPause);
  return [...merge.dayEntries.map((entry) => entry.sentence), ...merge.keptTexts.map(({ text }) => text)];
}

// Each sentence and original is what release 2.0.0 stored for the file.
it.each([
  [dayOne("Wow! Mia took her first steps."), "Wow!", "Wow! Mia took her first steps."],
  [dayOne("Saw P!nk at St. Mary's. Wow"), "Saw P!", "Saw P!nk at St. Mary's. Wow"],
  [dayOne("Watched TV. Went to bed."), "Watched TV․ Went to bed."],
  [dayOne("- [x] Gym\n- [ ] Milk"), "- [x] Gym - [ ] Milk"],
  [dayOne("1. One\n1. Two\n1. Three"), "1․ One 1․ Two 1․ Three"],
  [dayOne("?!"), null, "?!"],
  [daylio(",<ol><li>One</li><li>Two</li></ol>"), "- One - Two"],
  [daylio(",<a href='https://example.com'><b>Map</b></a>"), "Map"],
  [daylio("20.15,Evening", "8.15,Morning"), "Evening — Morning"],
])("finds nothing new in %j, which release 2.0.0 imported as %j", async (file, sentence, original = "") => {
  expect(await added(file, sentence, original)).toEqual([]);
});

it.each([
  ["Happy", "Not Happy"],
  ["Ran 6 km", "Ran 5 km"],
  ["Rain 😀", "Rain 😢"],
])("keeps %j beside %j", async (theirs, ours) => {
  expect(await added(dayOne(theirs), ours)).toEqual([theirs]);
});
