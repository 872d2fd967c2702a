import fc from "fast-check";
import { expect, it } from "vitest";

import { labelsFor, LANGUAGES, withCapital } from "..";

const region = (languageTag, country, uses24HourClock = null) => ({
  languageTag,
  country,
  uses24HourClock,
  weekStart: 0,
});
const labels = (...phone) => labelsFor(region(...phone), "en");

it("labels dates, with the year only when it differs", () => {
  const us = labels("en-US", "US");
  expect(us.fullDate("2027-01-05", "2027-01-06")).toBe("Tuesday, January 5");
  expect(us.fullDate("2026-12-31", "2027-01-06")).toBe("Thursday, December 31, 2026");
  expect(labels("de-DE", "DE").fullDate("2026-12-31")).toMatch(/^Thursday,? 31 December 2026$/);
  expect([us.weekdays(1).at(-1), us.weekdays(0, "short")[1], us.dayOfMonth("2027-01-06")]).toEqual([
    "Sunday",
    "Mon",
    "Wednesday 6",
  ]);
});

it.each([
  ["en-US", "US", "January 6", "9:00 PM", "12,345.5"],
  ["en-GB", "GB", "6 January", "21:00", "12,345.5"],
  ["de-DE", "DE", "6 January", "21:00", "12.345,5"],
  ["de", null, "6 January", "21:00", "12.345,5"],
  ["en-US", "DE", "6 January", "21:00", "12.345,5"],
  ["pt-BR", "BR", "6 January", "21:00", "12.345,5"],
  ["pl-PL", "PL", "6 January", "21:00", "12\u00a0345,5"],
  ["ja-JP", "JP", "January 6", "21:00", "12,345.5"],
  ["zh-Hans-CN", "CN", "January 6", "21:00", "12,345.5"],
  ["ar-EG", "EG", "6 January", "9:00 PM", "12,345.5"],
  ["fa-IR", "IR", "6 January", "21:00", "12,345.5"],
  ["th-TH-u-ca-buddhist-nu-thai", "TH", "6 January", "21:00", "12,345.5"],
  ["en_GB", "GB", "6 January", "21:00", "12,345.5"],
  ["en-US@posix", null, "January 6", "9:00 PM", "12,345.5"],
  ["C", "", "January 6", "9:00 PM", "12,345.5"],
])("in English, %s in %s reads %s, %s and %s", (tag, country, ...expected) => {
  const { date, clock, number, month } = labels(tag, country);
  expect([date("2027-01-06", "2027-01-06"), clock({ hour: 21, minute: 0 }), number(12345.5, 1)]).toEqual(
    expected,
  );
  expect(month("2027-01")).toBe("January 2027");
});

it("puts the phone's clock setting above its region's habit", () => {
  const times = [0, 7, 12].map((hour) => ({ hour, minute: 5 }));
  expect(times.map(labels("en-US", "US", true).clock)).toEqual(["00:05", "07:05", "12:05"]);
  expect(times.map(labels("de-DE", "DE", false).clock)).toEqual(["12:05 AM", "7:05 AM", "12:05 PM"]);
});

it("stays in English whatever the system calls its locale", () => {
  fc.assert(
    fc.property(fc.string(), fc.option(fc.string({ maxLength: 3 })), (tag, country) => {
      expect(labels(tag, country).date("2027-01-06")).toMatch(/^(January 6,|6 January) 2027$/);
    }),
    { numRuns: 300 },
  );
});

it.each([
  [["sv-SE", "de-DE", "en-US"], "de"],
  [["sv-SE", "fil-PH", "kok-IN"], "en"],
  [["en-GB", "ja-JP"], "en"],
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh_MO"], "zh-Hant"],
  [["zh-Hant-US"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh"], "zh-Hans"],
  [["pt-PT"], "pt-BR"],
  [["es-MX"], "es"],
  [["es-419"], "es"],
  [["C", "RU_ru.UTF-8"], "ru"],
])("a phone in %j gets %s", ([first, ...otherLanguageTags], language) => {
  expect(labelsFor({ ...region(first, null), otherLanguageTags }).language).toBe(language);
});

it.each([
  ["ja-JP-u-ca-japanese", "JP", "1月6日", "2027年1月", "66.0"],
  ["zh-CN", "CN", "1月6日", "2027年1月", "66.0"],
  ["zh-TW-u-ca-roc", "TW", "1月6日", "2027年1月", "66.0"],
  ["ko-KR", "KR", "1월 6일", "2027년 1월", "66.0"],
  ["es-ES", "ES", "6 de enero", "Enero de 2027", "66,0"],
  ["es-MX", "MX", "6 de enero", "Enero de 2027", "66.0"],
  ["pt-PT", "PT", "6 de janeiro", "Janeiro de 2027", "66,0"],
  ["fr-FR", "FR", "6 janvier", "Janvier 2027", "66,0"],
  ["de-DE", "DE", "6. Januar", "Januar 2027", "66,0"],
  ["de-CH", "CH", "6. Januar", "Januar 2027", "66.0"],
  ["ru-RU", "RU", "6 января", "Январь 2027", "66,0"],
])("%s in %s reads %s, %s and %s", (tag, country, ...expected) => {
  const { date, month, number } = labelsFor(region(tag, country));
  expect([date("2027-01-06", "2027-01-06"), withCapital(month("2027-01")), number(66, 1)]).toEqual(expected);
});

it.each(LANGUAGES)("%s keeps the Gregorian calendar and Latin digits in any country", (language) => {
  for (const phone of [region("th-TH", "TH"), region("fa-IR", "IR"), region("ar-SA", "SA")]) {
    const { year, number } = labelsFor(phone, language);
    expect(year("2027") + number(12)).toMatch(/^2027\D?12$/);
  }
});

it("writes a 12-hour clock in the language's words", () => {
  const evening = (tag) => labelsFor(region(tag, null, false)).clock({ hour: 21, minute: 0 });
  expect([evening("ja"), evening("zh-TW")]).toEqual(["午後9:00", expect.stringMatching(/^(下午|晚上)9:00$/)]);
});

it.each([
  ["ja", "3日 日曜日"],
  ["zh-Hant", "3日 星期日"],
  ["ko", "3일 일요일"],
])(
  "keeps a day apart from its weekday in %s, and marks an axis with bare numbers",
  (languageTag, expected) => {
    const labels = labelsFor({ languageTag, country: null, uses24HourClock: true, weekStart: 0 });
    expect([labels.dayOfMonth("2027-01-03"), labels.monthInitial("2027-10")]).toEqual([expected, "10"]);
  },
);
