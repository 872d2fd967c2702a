import fc from "fast-check";
import { expect, it } from "vitest";

import { anyText, seen, wholeCharacter } from "../../test/arbitraries";
import { countCharacters, fitEdit } from "..";

it("leaves an ordinary edit and its caret alone", () => {
  expect(fitEdit("Tired.", "Tired. ")).toEqual({ text: "Tired. ", caret: null, refused: false });
});

it("cuts a paste to 140 characters", () => {
  expect(fitEdit("", "x".repeat(200))).toEqual({ text: "x".repeat(140), caret: 140, refused: false });
});

it("keeps a whole emoji at the cut", () => {
  const letters = "a".repeat(139);
  expect(fitEdit(letters, `${letters}👍🏽b`).text).toBe(`${letters}👍🏽`);
});

it("leaves the ending alone when typing in the middle of a full field", () => {
  const full = `${"a".repeat(136)} end`;
  expect(fitEdit(full, `aaX${full.slice(2)}`)).toEqual({ text: full, caret: 2, refused: false });
});

it("lets an accent join the last character of a full field", () => {
  const full = "e".repeat(140);
  expect(fitEdit(full, `${full}\u0301x`).text).toBe(`${full}\u0301`);
});

it("tells a paste from the old text that it resembles by the selection", () => {
  const paste = `The ${"x".repeat(200)}.`;
  expect(fitEdit("The end.", `${paste}The end.`, { start: 0, end: 0 }).text).toBe(
    `${paste.slice(0, 132)}The end.`,
  );
  expect(fitEdit("The end.", paste, { start: 0, end: 8 }).text).toBe(paste.slice(0, 140));
});

it("ignores a selection that cannot explain the edit", () => {
  expect(fitEdit("ab", `a${"x".repeat(200)}b`, { start: 2, end: 2 }).text).toBe(`a${"x".repeat(138)}b`);
});

it.each(["\n", "\r\n\r\n", "\u0085", "\u2028\u2029", "\n".repeat(100_000)])(
  "turns a run of line breaks into one space (%#)",
  (breaks) => {
    expect(fitEdit("!", `one${breaks}two!`)).toEqual({ text: "one two!", caret: 7, refused: false });
  },
);

it("cuts a megabyte", () => {
  expect(fitEdit("", "word\n".repeat(200_000)).text).toBe("word ".repeat(28));
});

it("refuses piled-up combining marks and keeps the old text", () => {
  expect(fitEdit("Rain", `Rain e${"\u0301".repeat(9000)}`)).toEqual({
    text: "Rain",
    caret: 4,
    refused: true,
  });
});

it("never splits a character or touches what was there", () => {
  const characters = (maxLength) => fc.array(wholeCharacter, { maxLength, size: "max" });
  fc.assert(
    fc.property(characters(140), characters(200), fc.nat(), fc.nat(), (old, pasted, a, b) => {
      const [from, to] = [a % (old.length + 1), b % (old.length + 1)].sort((x, y) => x - y);
      const [before, head, tail] = [old, old.slice(0, from), old.slice(to)].map((part) => part.join(""));
      const selection = { start: head.length, end: before.length - tail.length };
      const room = 140 - from - (old.length - to);

      const { text } = fitEdit(before, head + pasted.join("") + tail, selection);
      expect(seen(text)).toEqual([...old.slice(0, from), ...pasted.slice(0, room), ...old.slice(to)]);
    }),
    { numRuns: 300 },
  );
});

it("gives one line within the limit for any input", () => {
  fc.assert(
    fc.property(anyText, anyText, (first, second) => {
      const before = fitEdit("", first).text;
      const { text } = fitEdit(before, before + second);
      expect(text.startsWith(before)).toBe(true);
      expect(countCharacters(text)).toBeLessThanOrEqual(140);
      expect(text).not.toMatch(/[\r\n\u0085\u2028\u2029]/);
    }),
    { numRuns: 300 },
  );
});
