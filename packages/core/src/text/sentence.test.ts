import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { anyText, FAMILY, seen } from "../../test/arbitraries";
import { countCharacters, judgeSentence, judgeTitle, suggestRewrite } from "..";
import { findInnerMark } from "./sentence";

describe("the one-sentence rule", () => {
  it.each([
    "No mark at all",
    "Well… fine.",
    "🌧️",
    "雨だった。",
    "Did it rain？",
    "Hello‼️ there",
    "'); DROP TABLE x;--",
    "<b>hi</b>",
    "അവന്\u200d",
    "🏴󠁧󠁢󠁷󠁬󠁳󠁿",
    "a".repeat(140),
    FAMILY.repeat(140),
  ])("accepts %s unchanged", (text) => {
    expect(judgeSentence(text)).toEqual({ kind: "accepted", sentence: text });
  });

  it.each([
    ["Tired. ", "Tired."],
    ["\u3000\u00a0Tired.\u200b\ufeff", "Tired."],
    ["a\0b", "a b"],
    ["a\ud83db", "a\ufffdb"],
    ["a\udc4db", "a\ufffdb"],
    ["", null],
    ["   ", null],
    ["\u200b\u200c\u200d\u2060 \ufeff", null],
  ])("stores %j as %j", (text, sentence) => {
    expect(judgeSentence(text)).toEqual({ kind: "accepted", sentence });
  });

  it.each([..."。．.！!？?"])("allows %s only at the end", (mark) => {
    expect(judgeSentence(`a b${mark}`).kind).toBe("accepted");
    expect(judgeSentence(`a b${mark}\u0301`).kind).toBe("accepted");
    expect(judgeSentence(`a b${mark} c`).kind).toBe("inner-mark");
    expect(findInnerMark(`a b${mark} c`)).toEqual({ mark, before: "b", after: "" });
  });

  it.each([
    ["Tired . Slept", "Tired"],
    [".NET all day", ""],
    [`${"あ".repeat(30)}。寝た`, `…${"あ".repeat(16)}`],
  ])("names the word before the mark in %s", (text, before) => {
    expect(findInnerMark(text)).toMatchObject({ before });
  });

  it("refuses 141 characters, and over 4,000 code units", () => {
    expect(judgeSentence("a".repeat(141)).kind).toBe("too-long");
    expect(judgeSentence("e" + "\u0301".repeat(3999)).kind).toBe("accepted");
    expect(judgeSentence("e" + "\u0301".repeat(4000)).kind).toBe("too-long");
  });

  it("counts what a person sees", () => {
    expect([FAMILY, "e\u0301", "🇯🇵", "👍🏽", "Tired. "].map(countCharacters)).toEqual([1, 1, 1, 1, 7]);
  });

  it("judges any input, and accepts again what it stores", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const verdict = judgeSentence(text);
        suggestRewrite(text);
        if (verdict.kind !== "accepted" || verdict.sentence === null) return;
        expect(judgeSentence(verdict.sentence)).toEqual(verdict);
        expect(seen(verdict.sentence).slice(0, -1).join("")).not.toMatch(/[。．.！!？?]/);
        expect(verdict.sentence.isWellFormed()).toBe(true);
      }),
    );
  });
});

describe("task titles", () => {
  it.each([
    ["  Gym.  Twice. ", 0, { kind: "accepted", title: "Gym.  Twice." }],
    ["Call\r\nhome", 29, { kind: "accepted", title: "Call home" }],
    [FAMILY.repeat(80), 0, { kind: "accepted", title: FAMILY.repeat(80) }],
    ["a".repeat(81), 0, { kind: "too-long" }],
    ["a".repeat(1_000_000), 0, { kind: "too-long" }],
    [" \u200b", 0, { kind: "empty" }],
    ["Gym", 30, { kind: "day-full" }],
  ])("case %#", (text, others, verdict) => {
    expect(judgeTitle(text, others)).toEqual(verdict);
  });
});
