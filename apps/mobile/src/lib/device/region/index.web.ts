import type { Region } from "@diary/core";

import { readLanguages } from "./languages";

type WithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser expo-localization knows neither the clock nor the first weekday, so both follow the language. */
export function region(): Region {
  const languages = readLanguages();
  // Built from parts, as the browser's own tag need not be valid.
  const locale: WithWeekInfo = new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale, {
    region: languages.country ?? undefined,
  });
  return {
    ...languages,
    uses24HourClock: null,
    weekStart: locale.getWeekInfo?.().firstDay === 1 ? 1 : 0,
  };
}
