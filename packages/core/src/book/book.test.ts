import { decodeHTML } from "entities";
import fc from "fast-check";
import { expect, it } from "vitest";

import { prose } from "../../test/arbitraries";
import { labelsFor } from "../calendar";
import { buildBook, usualPaper } from ".";

const labels = labelsFor({ languageTag: "en-US", country: "US", uses24HourClock: false, weekStart: 0 });

const words = {
  labels,
  name: "Diary <3",
  figures: ({ daysWritten, averageScore }) => `${daysWritten} written, ${averageScore}`,
  gridLabel: (year) => `"${year}"`,
  levels: ["None", "Some", "More", "All"],
  scoreNote: "Scores",
};

function bookOf(given, options) {
  const days = Object.entries(given).map(
    ([date, { sentence = null, score = null, tasks = [], kept = [] }]) => [
      date,
      { sentence, score, tasks: tasks.map((title) => ({ title })), kept },
    ],
  );
  return buildBook({
    entries: days.map(([date, { sentence, score, tasks }]) => ({
      date,
      hasSentence: sentence !== null,
      score,
      taskCount: tasks.length,
    })),
    readMonth: async (month) => Object.fromEntries(days.filter(([date]) => date.startsWith(month))),
    paper: "A4",
    today: "2027-01-06",
    weekStart: 0,
    words,
    ...options,
  });
}
const all = (html, pattern) => Array.from(html.matchAll(pattern), (match) => match[1]);

it("runs from the oldest entry, with a heading for each year and month that has entries", async () => {
  const { years, html } = await bookOf({
    "2024-02-29": { sentence: "Leapt", score: 0 },
    "2024-12-31": { score: 81 },
    "2027-01-01": { tasks: ["Gym"] },
  });
  expect(years).toBe("2024-2027");
  expect(all(html, /<(?:h\d|time[^>]*)>(.*?)</g).join()).toBe(
    "2024,February 2024,Thursday 29,December 2024,Tuesday 31,2027,January 2027,Friday 1",
  );
  expect(all(html, /<\/h1><p>(.*?)</g)).toEqual(["1 written, 40.5", "0 written, null"]);
  expect(all(html, /"score">(.*?)</g)).toEqual(["0", "81"]);
});

it("counts and prints entries dated after today", async () => {
  const { html } = await bookOf({
    "2027-01-07": { sentence: "Tokyo" },
    "2099-05-01": { sentence: "Wrong clock" },
  });
  expect(all(html, /<p>(.*?)</g)).toEqual(["1 written, null", "Tokyo", "1 written, null", "Wrong clock"]);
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
  const { html } = await bookOf({ "2027-01-05": { score: 1 } }, { paper: usualPaper(country) });
  expect(html).toContain(`size: ${paper};`);
});

it("prints an imported original that says more than its sentence, and no other kept text", async () => {
  const kept = [
    { kind: "original", text: "Wow! First steps." },
    { kind: "original", text: "Wow! First steps.\nThen <cake>." },
    { kind: "unfinished", text: "Half. A thought" },
  ];
  const { html } = await bookOf({ "2027-01-05": { sentence: "Wow — First steps.", kept } });
  expect(all(html, /<blockquote>([^<]*)</g)).toEqual(["Wow! First steps.\nThen &lt;cake&gt;."]);
});

it("stays small for an entry a year over a thousand years, and gives a full year its title page", async () => {
  const sparse = Array.from({ length: 1000 }, (_, year) => `${1020 + year}-07-01`);
  const full = Array.from({ length: 30 }, (_, day) => `2026-01-${String(day + 1).padStart(2, "0")}`);
  const { html } = await bookOf(
    Object.fromEntries([...sparse, ...full].map((date) => [date, { sentence: "Rain" }])),
  );
  expect(all(html, /class="cover".*?<h1>(\d+)/g)).toEqual(["1020", "2026"]);
  expect(all(html, /<h1>(\d+)/g)).toHaveLength(1001);
  expect(html.length).toBeLessThan(400_000);
});

it("leaves the margins to iOS, and there names the month at each date", async () => {
  const days = { "2027-01-05": { score: 1 } };
  const [usual, ios] = [await bookOf(days), await bookOf(days, { isForIos: true })];
  expect([usual, ios].map(({ html }) => /@page {[^@]*margin/.test(html))).toEqual([true, false]);
  expect(ios.html).toContain("Tuesday 5<br>Jan 2027");
});

it("says its language, and keeps its own words as text", async () => {
  const japanese = labelsFor(
    { languageTag: "ja-JP", country: "JP", uses24HourClock: true, weekStart: 0 },
    "ja",
  );
  const { html } = await bookOf({ "2027-01-05": { score: 1 } }, { words: { ...words, labels: japanese } });
  for (const part of ['<html lang="ja">', "<h2>2027年1月<", "Diary &lt;3", 'label="&quot;2027&quot;"'])
    expect(html).toContain(part);
});
