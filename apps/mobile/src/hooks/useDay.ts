import type { Day, DiaryDate } from "@diary/core";
import { useEffect } from "react";

import { isDayLoaded, storedDay } from "@/lib/diary/store";

import { useDiary, useDiaryState } from "./useDiary";

/** Keeps a day's words in memory while the component is mounted, and tells whether they have arrived. */
export function useDayLoaded(date: DiaryDate): boolean {
  const { months } = useDiary();
  useEffect(() => months.hold(date), [months, date]);
  return useDiaryState((state) => isDayLoaded(state, date));
}

/** A day as it is stored; undefined for the moment that it takes to read. */
export function useStoredDay(date: DiaryDate): Day | undefined {
  const day = useDiaryState((state) => storedDay(state, date));
  return useDayLoaded(date) ? day : undefined;
}
