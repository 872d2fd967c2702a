import fc from "fast-check";
import { expect, it } from "vitest";

import { anyText, FAMILY, prose } from "../../../test/arbitraries";
import { read } from "../../../test/files";
import { judgeSentence } from "../../text";
import { textOfHtml } from "./html";
import { textOfMarkdown } from "./markdown";
import { sentenceOf } from "./sentence";

it.each([
  ["Rain all day.", "Rain all day.", true],
  ["Ran 3.5 km with Dr. Lee.", "Ran 3․5 km with Dr․ Lee.", true],
  ["A title\n\nand its\nnote", "A title — and its note", true],
  ["Went to the gym\nÉmile called,\nI cooked", "Went to the gym — Émile called, I cooked", true],
  ["Wow! Mia took her first steps.", "Wow — Mia took her first steps.", false],
  [`Up early. Saw Dr. Lee! ${"And so on ".repeat(14)}`, "Up early — Saw Dr․ Lee!", false],
  [`疲れた。早く寝た。${"雨".repeat(140)}`, "疲れた、早く寝た。", false],
  ["Saw P!nk at St. Mary's. Wow", "Saw … at St․ Mary's — Wow", false],
  ["Watched https://example.com/watch?v=1 with Sam", "Watched … with Sam", false],
  [
    "Errands\n\n✓ gym\n☐ milk\n• bread\n1. Went home",
    "Errands — ✓ gym — ☐ milk — bread — 1․ Went home",
    true,
  ],
  ["Saw Dr. Lee. All clear.", "Saw Dr․ Lee — All clear.", false],
  ["疲れた。早く寝た。", "疲れた、早く寝た。", false],
  ['She said "Leave." So I did.', 'She said "Leave" — So I did.', false],
  ["Wait... What?", "Wait… What?", false],
  ["...and then it rained! Again.", "…and then it rained — Again.", false],
  ["word ".repeat(40).trim(), `${"word ".repeat(28).trim()}…`, false],
  ["雨".repeat(141), `${"雨".repeat(139)}…`, false],
  [FAMILY.repeat(141), `${FAMILY.repeat(139)}…`, false],
  ["?!", null, false],
])("takes the sentence of %j", (note, sentence, isWhole) => {
  expect(sentenceOf(note)).toEqual({ sentence, isWhole });
});

it.each([
  ["Tea &amp; cake &#128512; R&D &copy", "Tea & cake 😀 R&D &copy"],
  ["a <b and c> d <3 <sigh>", "a <b and c> d <3 <sigh>"],
  ["<ul><li>One</li><li>Two</li></ul>", "• One\n• Two\n"],
  ["<ol><li><p>One</p></li><li>Two</ol>", "1. One\n2. Two\n"],
  [
    "<a class=x href='https://example.com/?a=1&copy=2'><b>Map</b></a>",
    "Map (https://example.com/?a=1&copy=2)",
  ],
  ['<a href="https://example.com">Here</a><br/>&lt;b&gt;', "Here (https://example.com)\n<b>"],
])("makes plain text of the HTML %s", (html, text) => {
  expect(textOfHtml(html)).toBe(text);
});

it.each([
  ["**Bold and _slanted_**, ==marked== ~~gone~~", "Bold and slanted, marked gone"],
  ["2 * 3 * 4, snake_case_name, #tag, >5 km", "2 * 3 * 4, snake_case_name, #tag, >5 km"],
  ["\\# Not a title\\, \\*nor bold\\* C:\\\\temp", "# Not a title, *nor bold* C:\\temp"],
  ["> See [the map](https://example.com/a_b_c)", "See the map (https://example.com/a_b_c)"],
  ["2*3*4, 2**3**4, 3~4 or 5~6 km", "2*3*4, 2**3**4, 3~4 or 5~6 km"],
  ["- [x] Gym\n- [ ] Milk\n  - oat\n\n3. Third\n4. Fourth", "✓ Gym\n☐ Milk\n  • oat\n\n3. Third\n4. Fourth"],
  [
    "[**Dune**](https://example.com/Dune_(film)) <https://example.com>",
    "Dune (https://example.com/Dune_(film)) https://example.com",
  ],
  ["`<b>*a*</b> &amp;` and **lov**ely [[Sam]]", "<b>*a*</b> &amp; and lovely Sam"],
  ["~~Gone~~ and back", "Gone and back"],
  ["[mood]: great", "[mood]: great"],
  ["| a | b |\n|---|---|\n| 1 | 2 |", "a · b\n1 · 2"],
  ["Before![](dayone-moment://A1)after", "Before after"],
])("makes plain text of the Markdown %s", (markdown, text) => {
  expect(textOfMarkdown(markdown)).toBe(text);
});

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;
const date = "2021-02-13";
const manyOf = (text) =>
  fc.array(fc.tuple(text, fc.constantFrom("", " ", "\n", "\n\n"))).map((parts) => parts.flat().join(""));

it.each([
  ["Pixels", anyText, (notes) => notes.map((each) => ({ date, scores: [3], notes: each }))],
  ["Day One", prose, (notes) => ({ entries: notes.map((text) => ({ creationDate: date, text })) })],
  [
    "Daylio",
    prose,
    (notes) =>
      `full_date,mood,activities,note${notes.map((each) => `\n${date},meh,,${quoted(each)}`).join("")}`,
  ],
  [
    "a spreadsheet",
    anyText,
    (notes) => `Date,Note,Score${notes.map((each) => `\n${date},${quoted(each)},50`).join("")}`,
  ],
])("keeps every word of any note from %s, under a sentence that passes the rule", (_, text, fileWith) =>
  fc.assert(
    fc.asyncProperty(fc.array(manyOf(text), { minLength: 1, maxLength: 3 }), async (notes) => {
      const { sentence = null, kept = [] } = (await read(fileWith(notes))).days[0] ?? {};
      expect(judgeSentence(sentence ?? "")).toEqual({ kind: "accepted", sentence });
      const words = (each) =>
        each.replaceAll("\u200b", "").match(/[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu) ?? [];
      expect(words(kept[0]?.text ?? sentence ?? "")).toEqual(words(notes.join(" ")));
    }),
    { numRuns: 500 },
  ),
);
