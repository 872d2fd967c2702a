import { type Labels, labelsFor } from "@diary/core";
import { i18n } from "@lingui/core";
import type { StoreApi } from "zustand/vanilla";

import type { DiaryState } from "@/lib/diary/store";

import { CATALOGUES } from "./catalogues";
import { setPageLanguage } from "./platform";

export { i18n };

export function activateLanguage({ language, numberLocales }: Labels): void {
  const { messages } = CATALOGUES[language].load();
  i18n.loadAndActivate({ locale: language, locales: numberLocales, messages });
  setPageLanguage(language);
}

function followState({ region, settings }: DiaryState, before?: DiaryState): void {
  if (region !== before?.region || settings.language !== before.settings.language)
    activateLanguage(labelsFor(region, settings.language));
}

/** Keeps the app in the language of the diary's setting, or else of the phone. A second call adds no listener. */
export function followLanguage(store: StoreApi<DiaryState>): void {
  followState(store.getState());
  store.subscribe(followState);
}
