import { countStreaks, type DiaryDate, type Outline, type Streaks, type WeekStart } from "@diary/core";
import { useMemo } from "react";

import { useDiaryState } from "./useDiary";

/** Derives a figure again only when a commit changes the outline, the date turns or the first weekday changes. */
export function useFigure<Figure>(
  derive: (outline: Outline, today: DiaryDate, weekStart: WeekStart) => Figure,
): Figure {
  const outline = useDiaryState((state) => state.outline);
  const today = useDiaryState((state) => state.today);
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  return useMemo(() => derive(outline, today, weekStart), [derive, outline, today, weekStart]);
}

export function useStreaks(): Streaks {
  return useFigure(countStreaks);
}
