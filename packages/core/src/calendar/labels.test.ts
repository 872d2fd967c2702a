import fc from "fast-check";
import { expect, it } from "vitest";

import { labelsFor } from "..";

const labels = (languageTag, country, uses24HourClock = null) =>
  labelsFor({ languageTag, country, uses24HourClock, weekStart: 0 });

it("labels dates, with the year only when it differs", () => {
  const us = labels("en-US", "US");
  expect(us.fullDate("2027-01-05", "2027-01-06")).toBe("Tuesday, January 5");
  expect(us.fullDate("2026-12-31", "2027-01-06")).toBe("Thursday, December 31, 2026");
  expect(labels("de-DE", "DE").fullDate("2026-12-31")).toBe("Thursday, 31 December 2026");
  expect(us.weekdays(1).at(-1)).toBe("Sunday");
});

it.each([
  ["en-US", "US", "January 6", "9:00 PM", "12,345.5"],
  ["en-GB", "GB", "6 January", "21:00", "12,345.5"],
  ["de-DE", "DE", "6 January", "21:00", "12.345,5"],
  ["de", null, "6 January", "21:00", "12.345,5"],
  ["en-US", "DE", "6 January", "21:00", "12.345,5"],
  ["pt-BR", "BR", "6 January", "21:00", "12.345,5"],
  ["ja-JP", "JP", "January 6", "21:00", "12,345.5"],
  ["zh-Hans-CN", "CN", "January 6", "21:00", "12,345.5"],
  ["ar-EG", "EG", "6 January", "9:00 PM", "12,345.5"],
  ["fa-IR", "IR", "6 January", "21:00", "12,345.5"],
  ["th-TH-u-ca-buddhist-nu-thai", "TH", "6 January", "21:00", "12,345.5"],
  ["en_GB", "GB", "6 January", "21:00", "12,345.5"],
  ["en-US@posix", null, "January 6", "9:00 PM", "12,345.5"],
  ["C", "", "January 6", "9:00 PM", "12,345.5"],
])("%s in %s reads %s, %s and %s", (tag, country, ...expected) => {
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
