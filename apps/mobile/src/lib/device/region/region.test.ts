import { labelsFor } from "@diary/core";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import { region } from ".";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn(), Weekday: {} }));

it.each([
  ["ios", "hi-IN", /^9:00 PM$/],
  ["ios", "zh-Hant-TW", /^\D+9:00$/],
  ["ios", "en-US", /^21:00$/],
  ["android", "zh-Hant-TW", /^21:00$/],
])("on %s in %s, what is reported as a 24-hour clock reads %s", (OS, languageTag, time) => {
  jest.replaceProperty(Platform, "OS", OS);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  getLocales.mockReturnValue([{ languageTag, regionCode: languageTag.slice(-2) }]);
  expect(labelsFor(region()).clock({ hour: 21, minute: 0 })).toMatch(time);
});

it("keeps the phone's country under a language that is set for this app alone", () => {
  getCalendars.mockReturnValue([{}]);
  getLocales.mockReturnValue([
    { languageTag: "es", regionCode: null },
    { languageTag: "en-MX", regionCode: "MX" },
  ]);
  expect(region()).toMatchObject({ languageTag: "es", otherLanguageTags: ["en-MX"], country: "MX" });
});
