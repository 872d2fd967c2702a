import { type Language, splitLanguageTag } from "../languages";
import type { WeekStart } from "./dates";

/** How the phone is set up. Null stands for what it doesn't say. */
export interface Region {
  languageTag: string;
  /** The phone's further languages, in order of preference. */
  otherLanguageTags?: string[];
  country: string | null;
  uses24HourClock: boolean | null;
  weekStart: WeekStart;
}

/** The bare language follows: given only a pair that Android lacks, as "en-JP", Hermes takes the phone's language. */
function inCountry(tag: string, { country }: Region): string[] {
  const { base = "en", script } = splitLanguageTag(tag);
  const language = script ? `${base}-${script}` : base;
  return /^([a-z]{2}|\d{3})$/i.test(country ?? "") ? [`${language}-${country}`, language] : [language];
}

const phoneLocales = (region: Region): string[] => inCountry(region.languageTag, region);

/** English also stands in for the languages that the app lacks, so it takes the order of the phone's own dates. */
export function dateLocales(language: Language, region: Region): string[] {
  if (language !== "en") return inCountry(language, region);
  const own = new Intl.DateTimeFormat(phoneLocales(region), {
    month: "long",
    day: "numeric",
    timeZone: "UTC",
  });
  return [/^(11|\p{L})/u.test(own.format(new Date("2001-11-22"))) ? "en-US" : "en-GB"];
}

/** These also choose plural forms, so they stay in `language`. For a decimal comma, English borrows a country's. */
export function numberLocales(language: Language, region: Region): string[] {
  if (language !== "en") return inCountry(language, region);
  const separator = /^12(\D)345,/.exec(new Intl.NumberFormat(phoneLocales(region)).format(12345.5))?.[1];
  return separator ? [separator === "." ? "en-DE" : "en-SE", "en"] : inCountry("en", region);
}

export function has24HourClock(region: Region): boolean {
  return (
    region.uses24HourClock ??
    !new Intl.DateTimeFormat(phoneLocales(region), { hour: "numeric" }).resolvedOptions().hour12
  );
}
