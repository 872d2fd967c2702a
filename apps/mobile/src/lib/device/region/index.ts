import type { Region } from "@diary/core";
import { getCalendars, Weekday } from "expo-localization";
import { Platform } from "react-native";

import { readLanguages } from "./languages";

/**
 * Their 12-hour clocks name a part of the day in place of AM or PM. On iOS, expo-localization takes that for a
 * 24-hour clock (expo/expo#51244), so Intl has to decide.
 */
const NAMES_PARTS_OF_DAY = /^(hi|zh-(Hant-)?TW)\b/;

export function region(): Region {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const languages = readLanguages();
  const isDoubtful =
    Platform.OS === "ios" && uses24hourClock && NAMES_PARTS_OF_DAY.test(languages.languageTag);
  return {
    ...languages,
    uses24HourClock: isDoubtful ? null : uses24hourClock,
    weekStart: firstWeekday === Weekday.MONDAY ? 1 : 0,
  };
}
