import type { DiaryDate } from "@diary/core";
import { useEffect } from "react";

import type { Day } from "@/lib/data";
import { isDayRead, storedDay } from "@/lib/state/store";

import { useDiary, useDiaryState } from "./useDiary";

/** Asks for a day's words, and tells whether they have arrived. */
export function useDayRead(date: DiaryDate): boolean {
  const { days } = useDiary();
  const isRead = useDiaryState((state) => isDayRead(state, date));
  useEffect(() => {
    if (!isRead) void days.read(date);
  }, [days, date, isRead]);
  return isRead;
}

/** A day as it is stored; undefined for the moment that it takes to read. */
export function useStoredDay(date: DiaryDate): Day | undefined {
  const day = useDiaryState((state) => storedDay(state, date));
  return useDayRead(date) ? day : undefined;
}
