import { countStreaks, type DaySummaries, type DiaryDate, type Streaks, type WeekStart } from "@diary/core";
import { useMemo } from "react";

import { useDiaryState } from "./useDiary";

/** Derives a figure again only when a commit changes the summaries, the date turns or the first weekday changes. */
export function useFigure<Figure>(
  derive: (summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart) => Figure,
): Figure {
  const summaries = useDiaryState((state) => state.summaries);
  const today = useDiaryState((state) => state.today);
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  return useMemo(() => derive(summaries, today, weekStart), [derive, summaries, today, weekStart]);
}

export function useStreaks(): Streaks {
  return useFigure(countStreaks);
}
