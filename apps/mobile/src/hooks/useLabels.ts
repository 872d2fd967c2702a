import { type Labels, labelsFor } from "@diary/core";

import { useDiaryState } from "./useDiary";

/** Dates, clock times and numbers in the app's language, as the phone's region writes them. */
export function useLabels(): Labels {
  const region = useDiaryState((state) => state.region);
  const language = useDiaryState((state) => state.settings.language);
  return labelsFor(region, language);
}
