import type { Region } from "@diary/core";
import { getCalendars, getLocales, Weekday } from "expo-localization";

export function region(): Region {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const { languageTag, regionCode } = getLocales()[0];
  return {
    languageTag,
    country: regionCode,
    uses24HourClock: uses24hourClock,
    weekStart: firstWeekday === Weekday.MONDAY ? 1 : 0,
  };
}
