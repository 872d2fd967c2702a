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

/** Each open screen shows the streak, and counting it visits every entry, so they share one count. */
const counted = new WeakMap<DaySummaries, Record<DiaryDate, Streaks>>();

function countOnce(summaries: DaySummaries, today: DiaryDate): Streaks {
  const streaks = counted.get(summaries)?.[today] ?? countStreaks(summaries, today);
  counted.set(summaries, { [today]: streaks });
  return streaks;
}

export function useStreaks(): Streaks {
  return useStat(countOnce);
}
