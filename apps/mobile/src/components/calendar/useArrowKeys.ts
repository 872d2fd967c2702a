import { type DiaryDate, type DiaryMonth, isDiaryDate, monthOf, shiftDate } from "@diary/core";
import { useEffect, useState } from "react";
import { Platform, type ViewProps } from "react-native";

import { useDiaryState } from "@/hooks/useDiary";

const DAYS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

export const dayCellId = (date: DiaryDate): string => `calendar-day-${date}`;

/** Props for a view around the day cells. In a browser, arrow keys move the focus among them and into other months. */
export function useArrowKeys(show: (month: DiaryMonth) => void): ViewProps | undefined {
  const today = useDiaryState((state) => state.today);
  // An object, so that a move to the same date as the last one focuses it again.
  const [move, setMove] = useState<{ to: DiaryDate }>();
  useEffect(() => {
    // Scrolling to a month that is still sliding in would leave it off centre.
    if (move) document.getElementById(dayCellId(move.to))?.focus({ preventScroll: true });
  }, [move]);

  function onKeyDown(event: KeyboardEvent): void {
    const days = DAYS_BY_KEY[event.key];
    const from = (event.target as HTMLElement).id.replace(dayCellId(""), "");
    if (!days || event.altKey || event.metaKey || !isDiaryDate(from)) return;
    event.preventDefault();
    const to = shiftDate(from, days);
    if (to > today || !isDiaryDate(to)) return;
    show(monthOf(to));
    setMove({ to });
  }

  return Platform.select({ web: { onKeyDown } as ViewProps });
}
