import type { DiaryDate } from "@diary/core";
import { router } from "expo-router";
import { useMemo } from "react";

import { useDiary } from "./useDiary";

interface Destinations {
  today: () => void;
  day: (date: DiaryDate) => void;
  settings: () => void;
  back: () => void;
}

export function useGoTo(): Destinations {
  const diary = useDiary();
  return useMemo(
    () => ({
      today() {
        diary.turnToToday();
        if (router.canDismiss()) router.dismissAll();
        router.navigate("/");
      },
      day: (date) => router.navigate(`/day/${date}`),
      settings: () => router.navigate("/settings"),
      back: () => (router.canGoBack() ? router.back() : router.replace("/")),
    }),
    [diary],
  );
}
