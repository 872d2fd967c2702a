import type { DiaryMonth } from "@diary/core";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { claimTap } from "@/components/ui/TapShield";
import { EASE, SPACE } from "@/theme";

/** How far a swipe must go, counting where its speed would carry it in `COAST_SECONDS`. */
const TURNING_DISTANCE = 56;
const COAST_SECONDS = 0.1;
/** How far to the side a new month starts. */
const ENTRANCE = 120;

interface MonthSliderProps {
  month: DiaryMonth;
  hasLater: boolean;
  onStep: (months: number) => void;
  children: ReactNode;
}

/** Follows a sideways swipe, and slides each new month in from its side. */
export function MonthSlider({ month, hasLater, onStep, children }: MonthSliderProps): ReactNode {
  const offset = useSharedValue(0);
  const shown = useRef(month);
  useLayoutEffect(() => {
    if (month === shown.current) return;
    offset.set(month > shown.current ? ENTRANCE : -ENTRANCE);
    offset.set(withTiming(0, EASE));
    shown.current = month;
  }, [month, offset]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) =>
      offset.set(translationX > 0 || hasLater ? translationX : translationX / 5),
    )
    .onEnd(({ translationX, velocityX, absoluteX, absoluteY }, completed) => {
      // A mouse ends its drag with a click on the day that it carried along.
      scheduleOnRN(claimTap, { nativeEvent: { pageX: absoluteX, pageY: absoluteY } });
      const reach = translationX + velocityX * COAST_SECONDS;
      const turns = completed && Math.abs(reach) > TURNING_DISTANCE && (reach > 0 || hasLater);
      if (turns) scheduleOnRN(onStep, -Math.sign(reach));
      else offset.set(withTiming(0, EASE));
    });

  const sliding = useAnimatedStyle(() => ({
    opacity: Math.max(0.1, 1 - Math.abs(offset.get()) / (2 * ENTRANCE)),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="calendar-month" collapsable={false} style={styles.window}>
        <Animated.View style={[styles.month, sliding]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { marginHorizontal: -SPACE.gutter, overflow: "hidden" },
  // Less than the gutter, which keeps seven columns at 44 points on a 320-point screen.
  month: { paddingHorizontal: 6 },
});
