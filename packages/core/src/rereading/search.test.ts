import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { anyText, FAMILY, seen } from "../../test/arbitraries";
import { foldForSearch } from "./fold";
import { excerptWithTerms, linesWithTerms, markMatches } from "./marks";
import { daysWithTerms } from "./search";
import { matchableText } from "./spellings";
import { narrowsSearch, searchTerms } from "./terms";

const day = ({ kept = "", ...words }) => ({
  date: "2027-01-06",
  sentence: "",
  tasks: "",
  kept: [{ text: kept }],
  ...words,
});
const finds = (query, words) => daysWithTerms([day(words)], searchTerms(query)).length === 1;
const marked = (query, text) =>
  markMatches(text, searchTerms(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join("");

describe("search", () => {
  it.each([
    ["cafe", "At the [Café] again"],
    ["CAFÉ", "[cafe\u0301]!"],
    ["привет", "[Привет] мир"],
    ["елка", "[Ёлка]"],
    ["雨", "今日は[雨]"],
    ["3.5", "Ran [3․5] km"],
    ["ＡＢＣ", "[abc]"],
    ["abc", "[𝐀𝐁𝐂]d"],
    ["strasse", "Große [Straße] 4"],
    ["s", "Fu[ß]ball"],
    ["soup", "ﬁne… İ Æß [soup]"],
    ["istanbul", "[İstanbul]"],
    ["lodz", "[Łódź]"],
    ["viet", "[Việt] Nam"],
    ["ΟΔΟΣ", "[οδόσ]τρωμα, [οδός]"],
    ["mum’s", "[Mum's] birthday"],
    ["wait...", "[Wait…]"],
    ["ガス", "[ｶﾞｽ]代"],
    ["がき", "[か\u3099き]"],
    ["한", "[\u1112\u1161\u11ab]글"],
    ["ㅋㅋ", "[ㅋㅋ]ㅠㅠ"],
    ["كتب احمد", "[كَتَبَ] [أحمد]"],
    ["שלום", "[שָׁלוֹם]"],
    ["❤", "I [❤️] you"],
    ["👍", `${FAMILY}[👍🏽]`],
    ["ana", "b[anana]"],
    ["rain ain", "[Rain]"],
    ["%", "100[%]"],
    ["_", "a[_]b"],
    ["(", ":[(]"],
    [".*", "a[.*]b"],
    ["^-\\", "a[^-\\]b"],
    ['"art"', "A party, then [art]."],
    ["“art”", "Artful? No: l’[art]"],
    ["«мир»", "Мирный [мир]"],
    ['"long  walk" home', "A [long walk] [home], a long walkway"],
    ['"art"', "今日は[art]の日"],
    ['"雨"', "今日は[雨]だった"],
    ['"3"', "13, 31 and [3]"],
    ['5"', 'A [5"] nail, 5 of them'],
    ['"art', '["art]ful'],
    ["らーめん", "[ラーメン]を食べた"],
    ["ラーメン", "[らーめん]"],
    ["مدرسه", "[مدرسة]"],
    ["كتاب", "[کتاب]"],
    ["3", "[٣] [۳] [३]"],
    ["जिंदगी", "[ज़िंदगी]"],
    ["जिंदगी", "[\u095bिंदगी]"],
    ["didnt", "I [didn’t]"],
    ["didn't", "I [didnt]"],
    ["hawaii", "[Hawaiʻi]"],
    ["'", "didn[’]t"],
    ["a-b", "[a—b]"],
    ["하", "[학]교"],
    ["학ㄱ", "[학교]에"],
    ["🇺🇸", "🇦🇺🇸🇪[🇺🇸]"],
  ])("%s finds and marks %s", (query, expected) => {
    const sentence = expected.replace(/[[\]]/g, "");
    expect(finds(query, { sentence })).toBe(true);
    expect(marked(query, sentence)).toBe(expected);
  });

  it.each([
    ...["%", "_", "(", ".*", "\\", " ", "\u0301"].map((query) => [query, "Rain all day."]),
    ["かき", "がき"],
    ["ハン", "パン"],
    ["ﾊ", "ﾊﾟﾝ"],
    ["कल", "कुल"],
    ["दिन", "दान"],
    ["ปา", "ป่า"],
    ["า", "ทำ"],
    ["하교", "학교"],
    ["산", "사는"],
    ['"하"', "학"],
    ['"art"', "party"],
    ["“art”", "arté"],
    ['"art', "art"],
    ['""', "Rain"],
    ["🇺🇸", "🇦🇺🇸🇪"],
    ["큐", "ㅋㅠ"],
    ["мои", "мой"],
  ])("%s does not find %s", (query, sentence) => {
    expect(finds(query, { sentence })).toBe(false);
  });

  it("needs every word, in any order and any part of the day, but never across two parts", () => {
    expect(finds("soup rain", { sentence: "Rain, then soup" })).toBe(true);
    expect(finds(" soup\u3000rain ", { tasks: "Gym\nMake soup", kept: "Rain." })).toBe(true);
    expect(finds("soup rain", { sentence: "Soup" })).toBe(false);
    expect(finds("raingym", { sentence: "Rain", tasks: "Gym" })).toBe(false);
    expect(finds('"rain gym"', { sentence: "Rain", tasks: "Gym" })).toBe(false);
  });

  it("takes a pasted page as a query", () => {
    const page = "あいうえお".repeat(1600);
    expect([finds(page, { kept: page }), finds(`"${page}"`, { kept: page })]).toEqual([true, true]);
  });

  // Each letter with its spellings. The naive count compares letters by their place here, and never folds.
  const LETTERS = [
    ["e", "E", "é", "E\u0300", "ｅ"],
    ["o", "Ø", "ố"],
    ["и", "И", "и\u0301"],
    ["й", "И\u0306"],
    ["σ", "ς", "Σ"],
    ["カ", "ｶ", "か"],
    ["ガ", "ｶﾞ", "カ\u3099"],
    ["한", "\u1112\u1161\u11ab"],
    ["ب", "بَ"],
    [".", "․"],
    ["🌧", "🌧️"],
    ...[..."교ㅠ雨%*"].map((letter) => [letter]),
  ];
  const word = (maxLength) =>
    fc.array(fc.tuple(fc.nat(LETTERS.length - 1), fc.nat()), { minLength: 1, maxLength }).map((picks) => ({
      text: picks.map(([letter, form]) => LETTERS[letter][form % LETTERS[letter].length]).join(""),
      letters: picks.map(([letter]) => `<${letter}>`).join(""),
    }));

  it("agrees with a naive count over random diaries in several scripts", () => {
    const diaries = fc.array(fc.tuple(word(12), word(12), word(12)), { minLength: 20 });
    fc.assert(
      fc.property(diaries, fc.array(word(2), { minLength: 1, maxLength: 3 }), (diary, query) => {
        const days = diary.map(([a, b, c]) => day({ sentence: a.text, tasks: b.text, kept: c.text }));
        const naive = days.filter((_, index) =>
          query.every(({ letters }) => diary[index].some((part) => part.letters.includes(letters))),
        );
        expect(daysWithTerms(days, searchTerms(query.map(({ text }) => text).join(" ")))).toEqual(naive);
      }),
    );
  });

  const unfolded = Array.from({ length: 0x3100 }, (_, code) => String.fromCharCode(code)).filter(
    (character) => matchableText(`A${character}`).startsWith("A"),
  );

  it("leaves unfolded only characters that fold to one other or to none", () => {
    expect(unfolded.length).toBeGreaterThan(700);
    expect(unfolded.filter((character) => foldForSearch(character).length > 1)).toEqual([]);
  });

  it("finds in text that it left unfolded just what it would find after folding", () => {
    const piece = fc.oneof(fc.constantFrom(...unfolded), fc.constantFrom(..." '’eÉ-—\u200d\u064e"));
    const text = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(""));
    fc.assert(
      fc.property(text, text, text, fc.constantFrom("", '"'), (before, sought, after, quote) => {
        const whole = before + sought + after;
        for (const { pattern } of searchTerms(quote + sought + quote)) {
          const mark = (text) => text.replace(pattern, "<$&>");
          expect(foldForSearch(mark(whole))).toBe(mark(foldForSearch(whole)));
        }
      }),
    );
  });

  it("folds each character by itself, and marks whole characters without changing the text", () => {
    const texts = fc.oneof(
      anyText,
      word(12).map(({ text }) => text),
    );
    fc.assert(
      fc.property(texts, fc.nat(), (text, pick) => {
        const characters = seen(text);
        expect(characters.map(foldForSearch).join("")).toBe(foldForSearch(text));
        const terms = searchTerms(characters[pick % characters.length] ?? "");
        const runs = markMatches(text, terms);
        expect(runs.flatMap((run) => seen(run.text))).toEqual(characters);
        expect(runs.some((run) => run.isMatch)).toBe(terms.length > 0);
      }),
    );
  });

  it.each([
    ["sou", "soup", true],
    ["soup", "soup r", true],
    ["soup", "sou", false],
    ["soup rain", "soup", false],
    ["", "s", false],
    ["하", "한", true],
    ["한", "하나", false],
    ['"art', '"art"', false],
    ['"art"', '"arts"', false],
    ['"art"', '"art" s', true],
  ])("after %j, %j narrows the search: %s", (earlier, query, narrows) => {
    expect(narrowsSearch(searchTerms(query), searchTerms(earlier))).toBe(narrows);
  });
});

describe("what a result shows", () => {
  it("puts one title for each word first", () => {
    const titles = "Buy soup\nGym\nMake soup\nEat soup\nFix the RAIN gutter";
    expect(linesWithTerms(titles, searchTerms("soup rain"))).toEqual([
      "Buy soup",
      "Fix the RAIN gutter",
      "Make soup",
      "Eat soup",
    ]);
  });

  it("shows short kept text whole, and none that doesn't match", () => {
    expect(excerptWithTerms("Long day.\nDinner with Sam.", searchTerms("sam"))).toBe(
      "Long day. Dinner with Sam.",
    );
    expect(excerptWithTerms("Long day.", searchTerms("sam"))).toBe("");
  });

  it("cuts long kept text at words, around each word sought", () => {
    const filler = "große… ".repeat(5000);
    expect(excerptWithTerms(`${filler}Sam ${filler}Café`, searchTerms("cafe sam"))).toMatch(
      /^… (große… ){3,4}Sam (große… ){7,9}… (große… ){3,4}Café$/,
    );
  });

  it("cuts text without spaces between characters", () => {
    const text = `${FAMILY.repeat(500)}雨${FAMILY.repeat(500)}`;
    expect(excerptWithTerms(text, searchTerms("雨"))).toBe(`… ${FAMILY.repeat(30)}雨${FAMILY.repeat(60)} …`);
  });
});
