import fc from "fast-check";
import { expect, it } from "vitest";

import { prose, seen } from "../../test/arbitraries";
import { judgeSentence, markToRemove, suggestRewrite, suggestRewrites } from "..";

const asRead = (text) => text.replaceAll("\u2024", ".");

it.each([
  ["Tired. Slept early.", "Tired — Slept early."],
  ["tired. slept early", "tired — slept early"],
  ["I didn't. Slept.", "I didn't — Slept."],
  ["Long day. 3 meetings.", "Long day — 3 meetings."],
  ["Lay in the sun. Burnt.", "Lay in the sun — Burnt."],
  ["Ran 3.5 km. Tired now! Bed.", "Ran 3․5 km — Tired now — Bed."],
  ["疲れた。早く寝た。", "疲れた、早く寝た。"],
  ["累了。早点睡了。", "累了，早点睡了。"],
  ["피곤했다. 일찍 잤다.", "피곤했다 — 일찍 잤다."],
  ["(Sunday.) Walked.", "(Sunday) — Walked."],
  ["Quelle journée ! Au lit.", "Quelle journée — Au lit."],
  [`Tired. S${"a".repeat(132)}`, `Tired— S${"a".repeat(132)}`],
  ["「行こう。」と言った。", "「行こう」と言った。"],
  ["「おかえり！」と娘が言った。", "「おかえり」と娘が言った。"],
  ["她说：“你好！”然后走了。", "她说：“你好”然后走了。"],
  ['"왜?"라고 물었다.', '"왜"라고 물었다.'],
  ['Mia asked "why?" all day.', 'Mia asked "why" all day.'],
  ["“Go!” Mia said.", "“Go” Mia said."],
  ["„Hallo!“ rief sie.", "„Hallo“ rief sie."],
  ["« Salut ! » a dit Léa.", "« Salut » a dit Léa."],
  ["Wow!Great day.Slept well.", "Wow — Great day — Slept well."],
  ["좋았다!내일도 화이팅", "좋았다 — 내일도 화이팅"],
  ["GOT THE JOB!!", "GOT THE JOB!"],
  ["Great day!😊 Went out.", "Great day😊 — Went out."],
  ["Great day! 👍🏽 Went out.", "Great day 👍🏽 — Went out."],
  ["楽しかった！😊早く寝た。", "楽しかった😊、早く寝た。"],
  ["今日はBBQ！楽しかった", "今日はBBQ、楽しかった"],
  ["Wait...", "Wait…"],
  ["Really?!", "Really?"],
  ["Great day! 🎉", "Great day 🎉"],
  ["Great day! 🎉!", "Great day 🎉!"],
  ['She said "go."', 'She said "go".'],
  ['"Go!" she said.', '"Go" she said.'],
])("rewrites %s", (text, sentence) => {
  expect(suggestRewrite(text)).toEqual({ sentence, looksTheSame: false });
});

it.each([
  "Ran 3.5 km.",
  "Saw Dr. Lee.",
  "Saw Prof.Lee about Node.js",
  "Saw Prof. W. Lee.",
  "Up at 5 a.m. again",
  "Got a B. Happy.",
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
  const { sentence, looksTheSame } = suggestRewrite(text);
  expect([asRead(sentence), looksTheSame, judgeSentence(sentence).kind]).toEqual([text, true, "accepted"]);
});

it.each([
  ["Tired. Slept early.", ["Tired — Slept early."]],
  ["Ran 3.5 km with Dr. Lee", ["Ran 3.5 km with Dr. Lee"]],
  ["Met the Asst. Manager", ["Met the Asst. Manager", "Met the Asst — Manager"]],
  ["Met the Regl. Manager", ["Met the Regl — Manager", "Met the Regl. Manager"]],
  ["Watched TV. Went to bed.", ["Watched TV — Went to bed.", "Watched TV. Went to bed."]],
  ["Tried plan B. It worked.", ["Tried plan B — It worked.", "Tried plan B. It worked."]],
  ["Watched TV. Wow! Bed.", ["Watched TV — Wow — Bed."]],
  ["Fine.", []],
])("offers for %s, the likelier first: %j", (text, offers) => {
  expect(suggestRewrites(text).map(({ sentence }) => asRead(sentence))).toEqual(offers);
  expect(markToRemove(text)).toBeNull();
});

it.each([
  ["Saw P!nk", "P!nk"],
  ["Paid $3.50 to see P!nk", "P!nk"],
  ["Tired. Saw P!nk", "P!nk"],
  ["Yahoo!ニュース", "Yahoo!ニュース"],
  ["Saw Panic! at the Disco", "Panic!"],
  ["Read example.com/?page=2", "example.com/?page=2"],
  ["得了100。200元没了", "得了100。200元没了"],
])("has no rewrite for %s, and points at %s", (text, quoted) => {
  const { before, mark, after } = markToRemove(text);
  expect([suggestRewrites(text), before + mark + after]).toEqual([[], quoted]);
  expect(mark).not.toBe(".");
});

it("always passes the rule and keeps every letter, digit and emoji in order", () => {
  const words = (text) => seen(text).filter((each) => /[\p{L}\p{N}\p{Emoji_Presentation}🌧]/u.test(each));
  let offered = 0;
  fc.assert(
    fc.property(prose, (text) => {
      const sentence = suggestRewrites(text).at(-(text.length % 2))?.sentence;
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
