import type { Region } from "@diary/core";
import { getLocales } from "expo-localization";

export function readLanguages(): Pick<Region, "languageTag" | "otherLanguageTags" | "country"> {
  const locales = getLocales();
  return {
    languageTag: locales[0].languageTag,
    otherLanguageTags: locales.slice(1).map((each) => each.languageTag),
    // A language that Android has set for this app alone comes first, and names no country.
    country: locales.find((each) => each.regionCode)?.regionCode ?? null,
  };
}
