import type { DiaryDate } from "@diary/core";
import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useDiary } from "./useDiary";

/** A style that pops once, when the first sentence of `date` commits. */
export function useFirstSavePop(date: DiaryDate): AnimatedStyle<ViewStyle> {
  const { events } = useDiary();
  const scale = useSharedValue(1);

  useEffect(
    () =>
      events.on("firstSentence", (written) => {
        if (written !== date) return;
        scale.set(
          withSequence(
            withTiming(0.2, { duration: 0 }),
            withTiming(1.45, { duration: 220 }),
            withTiming(1, { duration: 180 }),
          ),
        );
      }),
    [events, date, scale],
  );

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
