import { countStreaks, type DaySummaries, type DiaryDate, type Streaks, type WeekStart } from "@diary/core";
import { useMemo } from "react";

import { useDiaryState } from "./useDiary";

/** Derives a stat again only when a commit changes the summaries, the date turns or the first weekday changes. */
export function useStat<Stat>(
  derive: (summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart) => Stat,
): Stat {
  const summaries = useDiaryState((state) => state.summaries);
  const today = useDiaryState((state) => state.today);
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  return useMemo(() => derive(summaries, today, weekStart), [derive, summaries, today, weekStart]);
}

export function useStreaks(): Streaks {
  return useStat(countStreaks);
}
