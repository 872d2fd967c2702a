import fc from "fast-check";

export const FAMILY = "👨‍👩‍👧‍👦";

const platformSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

/** Graphemes by the platform's own rules, as a second opinion. */
export const seen = (text) => Array.from(platformSegmenter.segment(text), (part) => part.segment);

export const wholeCharacter = fc.constantFrom(
  "a",
  "b",
  " ",
  "雨",
  "한",
  "e\u0301",
  "👍🏽",
  "👍",
  FAMILY,
  "🇯🇵",
  "🌧️",
);

export const prose = fc
  .array(
    fc.oneof(
      wholeCharacter,
      fc.constantFrom(..."。．.！!？?", ". ", "...", '"', "”", ")", "」", ",", "\u200b", "\u0301", "\u3000"),
      fc.constantFrom("Tired", "slept", "Dr", "W", "a.m.", "3", "5", "寝た", "شكرا", "नमस्ते", "$1", "1️⃣"),
    ),
    { maxLength: 14 },
  )
  .map((parts) => parts.join(""));

export const anyText = fc.oneof(
  prose,
  fc.string({ unit: "binary", maxLength: 300, size: "max" }),
  fc.array(fc.nat(0xffff)).map((units) => String.fromCharCode(...units)),
);
