import type { DiaryDate } from "@diary/core";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { LINKS } from "@/links";

import { useDiary } from "./useDiary";

interface Destinations {
  today: () => void;
  day: (date: DiaryDate) => void;
  /** Opens a day over the one on screen, to which Back returns. */
  dayOnTop: (date: DiaryDate) => void;
  settings: () => void;
  back: () => void;
}

export function useGoTo(): Destinations {
  const diary = useDiary();
  const { date: openDay } = useLocalSearchParams<{ date?: DiaryDate }>();
  return useMemo(
    () => ({
      today() {
        diary.turnToToday();
        if (router.canDismiss()) router.dismissAll();
        router.navigate(LINKS.today);
      },
      day(date) {
        if (!openDay) return router.navigate(LINKS.day(date));
        // One day takes the place of another, so that they don't pile up behind Back.
        diary.tasks.submitTitles(openDay);
        router.setParams({ date });
      },
      dayOnTop: (date) => router.push(LINKS.day(date)),
      settings: () => router.navigate(LINKS.settings),
      back: () => (router.canGoBack() ? router.back() : router.replace(LINKS.today)),
    }),
    [diary, openDay],
  );
}
