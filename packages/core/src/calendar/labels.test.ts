import { expect, it } from "vitest";

import { labelsFor } from "..";

const us = labelsFor({ languageTag: "en-US", country: "US", uses24HourClock: true, weekStart: 0 });

it("labels dates, with the year only when it differs", () => {
  expect(us.fullDate("2027-01-05", "2027-01-06")).toBe("Tuesday, January 5");
  expect(us.fullDate("2026-12-31", "2027-01-06")).toBe("Thursday, December 31, 2026");
  expect(us.clock({ hour: 7, minute: 5 })).toBe("07:05");
  expect(us.weekdays(1).at(-1)).toBe("Sunday");
});
