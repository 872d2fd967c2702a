import {
  buildYearGrid,
  type DaySummaries,
  type DiaryDate,
  type DiaryYear,
  monthlyStats,
  summariesUpTo,
  type TrendPoint,
  weeklyStats,
  type WeekStart,
  type YearGrid,
  yearsWithEntries,
} from "@diary/core";
import { useCallback, useState } from "react";

import { useStat } from "@/hooks/useStats";

/** What Progress shows: the last 53 weeks, or a year that has entries. */
export interface Period {
  /** Null for the last 53 weeks. */
  year: DiaryYear | null;
  grid: YearGrid;
  /** A year's months, or the last twelve weeks. */
  points: TrendPoint[];
  hasEarlier: boolean;
  stepBack: (periods: 1 | -1) => void;
}

const livedYears = (summaries: DaySummaries, today: DiaryDate): DiaryYear[] =>
  yearsWithEntries(summariesUpTo(summaries, today));

export function usePeriod(): Period {
  const [year, setYear] = useState<DiaryYear | null>(null);
  const years = useStat(livedYears);
  const stats = useStat(
    useCallback(
      (summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart) => ({
        grid: buildYearGrid(summaries, today, weekStart, year),
        points: year ? monthlyStats(summaries, today, year) : weeklyStats(summaries, today, weekStart),
      }),
      [year],
    ),
  );
  // Its last entry was deleted, or the clock went back.
  if (year && !years.includes(year)) setYear(null);

  const place = year ? years.indexOf(year) : -1;
  return {
    year,
    ...stats,
    hasEarlier: place < years.length - 1,
    stepBack: (periods) => setYear(years[place + periods] ?? null),
  };
}
