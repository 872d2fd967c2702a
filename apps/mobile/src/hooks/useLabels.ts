import { type Labels, labelsFor } from "@diary/core";

import { useDiaryState } from "./useDiary";

/** Dates, clock times and numbers as the phone's region writes them. */
export function useLabels(): Labels {
  return labelsFor(useDiaryState((state) => state.region));
}
