import { type Labels, labelsFor } from "@diary/core";
import { i18n } from "@lingui/core";
import { compileMessage } from "@lingui/message-utils/compileMessage";
import type { StoreApi } from "zustand/vanilla";

import type { DiaryState } from "@/lib/diary/store";

import { CATALOGUES } from "./catalogues";
import { setPageLanguage } from "./platform";

i18n.setMessagesCompiler(compileMessage);

export { i18n };

export function activateLanguage({ language, numberLocales }: Labels): void {
  const { messages } = CATALOGUES[language].load();
  i18n.loadAndActivate({ locale: language, locales: numberLocales, messages });
  setPageLanguage(language);
}

/** Keeps the app in the language of the diary's setting, or else of the phone. */
export function followLanguage(store: StoreApi<DiaryState>): void {
  const activate = ({ region, settings }: DiaryState): void =>
    activateLanguage(labelsFor(region, settings.language));
  activate(store.getState());
  store.subscribe((state, before) => {
    if (state.region !== before.region || state.settings.language !== before.settings.language)
      activate(state);
  });
}
