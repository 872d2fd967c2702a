import { decodeHTML } from "entities";
import fc from "fast-check";
import { expect, it } from "vitest";

import { prose } from "../../test/arbitraries";
import { labelsFor } from "../calendar";
import { buildBook, usualPaper } from ".";

const labels = labelsFor({ languageTag: "en-US", country: "US", uses24HourClock: false, weekStart: 0 });

function bookOf(given, paper = "A4") {
  const days = Object.entries(given).map(([date, { sentence = null, score = null, tasks = [] }]) => [
    date,
    { sentence, score, tasks: tasks.map((title) => ({ title })), kept: [] },
  ]);
  return buildBook({
    entries: days.map(([date, { sentence, score, tasks }]) => ({
      date,
      hasSentence: sentence !== null,
      score,
      taskCount: tasks.length,
    })),
    readMonth: async (month) => Object.fromEntries(days.filter(([date]) => date.startsWith(month))),
    paper,
    today: "2027-01-06",
    weekStart: 0,
    labels,
  });
}
const all = (html, pattern) => Array.from(html.matchAll(pattern), (match) => match[1]);

it("runs from the oldest entry, with a title page a year and a heading for each month that has entries", async () => {
  const { years, html } = await bookOf({
    "2024-02-29": { sentence: "Leapt", score: 0 },
    "2024-12-31": { score: 81 },
    "2027-01-01": { tasks: ["Gym"] },
  });
  expect(years).toBe("2024-2027");
  expect(all(html, /<(?:h\d|time[^>]*)>(.*?)</g).join()).toBe(
    "2024,February 2024,Thu 29,December 2024,Tue 31,2027,January 2027,Fri 1",
  );
  expect(all(html, /<\/h1><p>(.*?)</g)).toEqual(["1 day written · average score 40.5", "0 days written"]);
  expect(all(html, /"Score">(.*?)</g)).toEqual(["0", "81"]);
});

it("counts and prints entries dated after today", async () => {
  const { html } = await bookOf({
    "2027-01-07": { sentence: "Tokyo" },
    "2099-05-01": { sentence: "Wrong clock" },
  });
  expect(all(html, /<p>(.*?)</g)).toEqual(["1 day written", "Tokyo", "1 day written", "Wrong clock"]);
});

it("prints any text as typed", async () => {
  const markup = fc.constantFrom("<b>hi</b> & co", "</p>", "&amp;", "<!--", `"'`, "$&");
  const text = fc.tuple(prose, markup, prose).map((parts) => parts.join(""));
  await fc.assert(
    fc.asyncProperty(text, text, async (sentence, title) => {
      const { html } = await bookOf({ "2027-01-05": { sentence, tasks: [title] } });
      const printed = all(html, /(?:<\/time><p|<bdi)[^>]*>([^<]*)<\//g);
      expect(printed.map((each) => decodeHTML(each))).toEqual([sentence, title]);
    }),
    { numRuns: 200 },
  );
});

it("prints a kept dot as the full stop that was typed", async () => {
  expect((await bookOf({ "2027-01-05": { sentence: "Ran 3\u20245 km" } })).html).toContain("Ran 3.5 km");
});

it("sets each text in the direction of most of its letters", async () => {
  const { html } = await bookOf({
    "2027-01-04": { sentence: "Netflix مع العائلة طوال المساء", tasks: ["Gym", "Zoom עם המשפחה"] },
    "2027-01-05": { sentence: "سلام is all that I could say" },
  });
  expect(all(html, / dir="rtl">(\w+)/g)).toEqual(["Netflix", "Zoom"]);
});

it.each([
  ["US", "Letter"],
  ["MX", "Letter"],
  ["GB", "A4"],
  ["JP", "A4"],
  [null, "A4"],
])("in %s is set for %s", async (country, paper) => {
  const { html } = await bookOf({ "2027-01-05": { score: 1 } }, usualPaper(country));
  expect(html).toContain(`size: ${paper};`);
});
