/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every catalogue at launch. */
import type { Language } from "@diary/core";
import type { Messages } from "@lingui/core";

interface Catalogue {
  /** What the language calls itself. */
  name: string;
  load: () => { messages: Messages };
}

export const CATALOGUES: Record<Language, Catalogue> = {
  en: { name: "English", load: () => require("./en.po") },
  ja: { name: "日本語", load: () => require("./ja.po") },
  "zh-Hans": { name: "简体中文", load: () => require("./zh-Hans.po") },
  "zh-Hant": { name: "繁體中文", load: () => require("./zh-Hant.po") },
  ko: { name: "한국어", load: () => require("./ko.po") },
  es: { name: "Español", load: () => require("./es.po") },
  "pt-BR": { name: "Português (Brasil)", load: () => require("./pt-BR.po") },
  fr: { name: "Français", load: () => require("./fr.po") },
  de: { name: "Deutsch", load: () => require("./de.po") },
  ru: { name: "Русский", load: () => require("./ru.po") },
};
