import type { Day, DiaryDate } from "@diary/core";
import { useEffect } from "react";

import { isDayLoaded, storedDay } from "@/lib/diary/store";

import { useDiary, useDiaryState } from "./useDiary";

/** Keeps a day's words in memory while the component is mounted, and tells whether they have arrived. */
export function useDayLoaded(date: DiaryDate | null): boolean {
  const { months } = useDiary();
  useEffect(() => (date ? months.hold(date) : undefined), [months, date]);
  return useDiaryState((state) => date !== null && isDayLoaded(state, date));
}

/** A day as it is stored; undefined without a date, and for the moment that it takes to read. */
export function useStoredDay(date: DiaryDate | null): Day | undefined {
  const day = useDiaryState((state) => (date ? storedDay(state, date) : undefined));
  return useDayLoaded(date) ? day : undefined;
}
