import fc from "fast-check";
import { expect, it } from "vitest";

import {
  dateInZone,
  dateOfDay,
  dayNumber,
  hourInZone,
  isDiaryDate,
  monthRows,
  shiftMonth,
  weekdayOf,
} from "..";

it("numbers days and weekdays as the UTC calendar does", () => {
  fc.assert(
    fc.property(fc.integer({ min: -350_000, max: 2_900_000 }), (day) => {
      const date = dateOfDay(day);
      expect(dayNumber(date)).toBe(day);
      expect(weekdayOf(date)).toBe(new Date(`${date}T00:00Z`).getUTCDay());
    }),
  );
});

it.each([
  "2027-02-30",
  "2027-02-29",
  "2100-02-29",
  "2027-13-01",
  "2027-00-10",
  "2027-1-6",
  "abc",
  "",
  "0000-01-01",
])("knows that %j is no date", (text) => expect(isDiaryDate(text)).toBe(false));

it.each(["2028-02-29", "2000-02-29", "1927-12-31"])("knows that %s is a date", (text) => {
  expect(isDiaryDate(text)).toBe(true);
});

it.each([
  ["2027-01-06T01:25:00Z", "America/New_York", "2027-01-05"],
  ["2027-01-05T23:00:00Z", "Asia/Tokyo", "2027-01-06"],
  ["2027-01-05T23:00:00Z", "America/Los_Angeles", "2027-01-05"],
  ["2026-12-31T10:00:00Z", "Pacific/Kiritimati", "2027-01-01"],
  ["2026-09-06T03:59:59Z", "America/Santiago", "2026-09-05"],
  ["2026-09-06T04:00:00Z", "America/Santiago", "2026-09-06"],
  ["2027-01-05T15:59:59Z", "GMT+08:00", "2027-01-05"],
  ["2027-01-05T16:00:00Z", "GMT+08:00", "2027-01-06"],
  ["2027-01-05T18:30:00Z", "GMT+0530", "2027-01-06"],
  ["2027-01-06T03:29:59Z", "GMT-03:30", "2027-01-05"],
  ["2027-01-06T05:00:00Z", "GMT-5", "2027-01-06"],
  ["2027-01-06T07:00:00Z", "Etc/GMT+8", "2027-01-05"],
])("at %s in %s the date is %s", (instant, zone, date) => {
  expect(dateInZone(Date.parse(instant), zone)).toBe(date);
});

it("takes the engine's own zone for one that it can't name", () => {
  expect(dateInZone(0, "Etc/Unknown")).toBe(dateInZone(0, undefined));
});

it.each([
  ["America/New_York", 0],
  ["America/Chicago", 23],
  ["GMT+08:00", 13],
])("at 05:10 UTC in %s the hour is %i", (zone, hour) => {
  expect(hourInZone(Date.parse("2027-01-06T05:10:00Z"), zone)).toBe(hour);
});

it("lays a month out from either first weekday", () => {
  expect(monthRows("2027-01", 0)[0]).toEqual([null, null, null, null, null, "2027-01-01", "2027-01-02"]);
  expect(monthRows("2027-01", 0)).toHaveLength(6);
  expect(monthRows("2027-02", 1).flat()).toHaveLength(28);
  expect(monthRows("2028-02", 1).flat().filter(Boolean)).toHaveLength(29);
});

it("steps months over a year's end", () => {
  expect([shiftMonth("2027-01", -1), shiftMonth("2026-12", 1)]).toEqual(["2026-12", "2027-01"]);
});
