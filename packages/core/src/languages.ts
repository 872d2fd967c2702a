export const LANGUAGES = ["en", "ja", "zh-Hans", "zh-Hant", "ko", "es", "pt-BR", "fr", "de", "ru"] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageChoice = "system" | Language;

/** Reads whatever a system calls its locale. Intl would throw on "en_US", "en-US@posix" or "C". */
export function splitLanguageTag(tag: string): { base?: string; script?: string; country?: string } {
  const [, base, script, country] =
    /^([a-z]{2,3})(?:[-_]([a-z]{4}))?(?:[-_]([a-z]{2}))?(?![a-z])/.exec(tag.toLowerCase()) ?? [];
  return { base, script, country };
}

function languageOfTag(tag: string): Language | undefined {
  const { base, script, country = "" } = splitLanguageTag(tag);
  if (base !== "zh") return LANGUAGES.find((language) => language.split("-")[0] === base);
  const isTraditional = script ? script === "hant" : ["tw", "hk", "mo"].includes(country);
  return isTraditional ? "zh-Hant" : "zh-Hans";
}

/** The first of the phone's languages that the app has, or else English. */
export function matchLanguage(tags: readonly string[]): Language {
  return tags.map(languageOfTag).find(Boolean) ?? "en";
}
