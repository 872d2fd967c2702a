import { expect, it } from "vitest";

import { isMostlyRightToLeft } from "..";

it.each([
  ["iPhone الجديد وصل اليوم", true],
  ["Zoom עם סבתא כל הערב", true],
  ["Learned to write שלום today", false],
  ["123 🌧️", false],
  ["", false],
])("%s reads right to left: %s", (text, expected) => {
  expect(isMostlyRightToLeft(text)).toBe(expected);
});
