import fc from "fast-check";
import { expect, it } from "vitest";

import { prose, seen } from "../../test/arbitraries";
import { judgeSentence, suggestRewrite } from "..";

const asRead = (text) => text.replaceAll("\u2024", ".");

it.each([
  ["Tired. Slept early.", "Tired — Slept early.", "joined"],
  ["tired. slept early", "tired — slept early", "joined"],
  ["I didn't. Slept.", "I didn't — Slept.", "joined"],
  ["Long day. 3 meetings.", "Long day — 3 meetings.", "joined"],
  ["Lay in the sun. Burnt.", "Lay in the sun — Burnt.", "joined"],
  ["Ran 3.5 km. Tired now! Bed.", "Ran 3․5 km․ Tired now — Bed.", "joined"],
  ["疲れた。早く寝た。", "疲れた、早く寝た。", "joined"],
  ["累了。早点睡了。", "累了，早点睡了。", "joined"],
  ["피곤했다. 일찍 잤다.", "피곤했다 — 일찍 잤다.", "joined"],
  ["(Sunday.) Walked.", "(Sunday) — Walked.", "joined"],
  ["Quelle journée ! Au lit.", "Quelle journée — Au lit.", "joined"],
  [`Tired. S${"a".repeat(132)}`, `Tired— S${"a".repeat(132)}`, "joined"],
  ["「行こう。」と言った。", "「行こう」と言った。", "marks"],
  ["Wait...", "Wait…", "marks"],
  ["Really?!", "Really?", "marks"],
  ["Great day! 🎉", "Great day 🎉", "marks"],
  ["Great day! 🎉!", "Great day 🎉!", "marks"],
  ['She said "go."', 'She said "go".', "marks"],
  ['"Go!" she said.', '"Go" she said.', "marks"],
])("rewrites %s", (text, sentence, change) => {
  expect(suggestRewrite(text)).toMatchObject({ sentence, change });
});

it.each([
  "Ran 3.5 km.",
  "Saw Dr. Lee.",
  "Saw Prof. W. Lee.",
  "Up at 5 a.m. again",
  "Got a B. Happy.",
  "Tried plan B. It worked.",
  "Moved into No. 12",
  "Bought example.com",
  ".NET all day",
  "Due Jan. 15",
  "Grew to 5ft. 6in.",
  "2 lbs. of beef",
  "Got my Ph.D. today",
  "Omas 80. Geburtstag",
  "10.000 Schritte",
  "z. B. mit Lachs",
  "Café con la Sra. García",
  "Жил на ул. Мира",
  "डॉ. शर्मा से मिला",
])("keeps each inner dot of %s", (text) => {
  const { sentence, change } = suggestRewrite(text);
  expect([asRead(sentence), change, judgeSentence(sentence).kind]).toEqual([text, "dots", "accepted"]);
});

it.each(["Fine.", "Read example.com/?page=2", "Saw P!nk", "得了100。200元没了"])(
  "has no rewrite for %s",
  (text) => {
    expect(suggestRewrite(text)).toBeNull();
  },
);

it("always passes the rule and keeps every letter, digit and emoji in order", () => {
  const words = (text) => seen(text).filter((each) => /[\p{L}\p{N}\p{Emoji_Presentation}🌧]/u.test(each));
  let offered = 0;
  fc.assert(
    fc.property(prose, (text) => {
      const sentence = suggestRewrite(text)?.sentence;
      if (!sentence) return;
      offered++;
      expect(judgeSentence(sentence)).toEqual({ kind: "accepted", sentence });
      expect(words(sentence)).toEqual(words(text));
    }),
    { numRuns: 5000 },
  );
  expect(offered).toBeGreaterThan(500);
});

it("never changes a number or an address", () => {
  const number = fc.stringMatching(/^[$-]?\d{0,3}([.,:]\d{1,3}){1,3}$/);
  const address = fc
    .oneof(fc.domain(), fc.ipV4(), fc.emailAddress(), fc.webUrl())
    .filter((each) => /^\w.*\w$/.test(each));
  const word = fc.constantFrom("Tired", "slept", "Dr", "B", "寝た", "累了", "🎉");
  const gap = fc.constantFrom(" ", " ", ". ", "! ", "?! ", "... ", "。", ", ", '." ');
  const numbers = (text) => text.match(/\d+([.,:，、]\d+)*/g);
  let offered = 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.oneof(number, address, word), gap), { maxLength: 4 }), (parts) => {
      const text = parts.flat().join("");
      const sentence = suggestRewrite(text)?.sentence;
      if (!sentence) return;
      offered++;
      for (const [part] of parts) expect(asRead(sentence)).toContain(part);
      expect(numbers(asRead(sentence))).toEqual(numbers(text));
    }),
    { numRuns: 3000 },
  );
  expect(offered).toBeGreaterThan(1000);
});
