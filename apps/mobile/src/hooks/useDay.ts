import type { Day, DiaryDate } from "@diary/core";
import { useEffect } from "react";

import { isDayLoaded, storedDay } from "@/lib/state/store";

import { useDiary, useDiaryState } from "./useDiary";

/** Asks for a day's words, and tells whether they have arrived. */
export function useDayLoaded(date: DiaryDate): boolean {
  const { months } = useDiary();
  const isLoaded = useDiaryState((state) => isDayLoaded(state, date));
  useEffect(() => {
    if (!isLoaded) void months.load(date);
  }, [months, date, isLoaded]);
  return isLoaded;
}

/** A day as it is stored; undefined for the moment that it takes to read. */
export function useStoredDay(date: DiaryDate): Day | undefined {
  const day = useDiaryState((state) => storedDay(state, date));
  return useDayLoaded(date) ? day : undefined;
}
