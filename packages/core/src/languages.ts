export const LANGUAGES = ["en", "ja", "zh-Hans", "zh-Hant", "ko", "es", "pt-BR", "fr", "de", "ru"] as const;

export type Language = (typeof LANGUAGES)[number];
