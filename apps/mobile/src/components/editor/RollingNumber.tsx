import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { useLabels } from "@/hooks/useLabels";

const ROLL = { duration: 320 };
const DISTANCE = 16;

/** A number that rolls up into place when it grows, and down when it shrinks. */
export function RollingNumber({ value, testID }: { value: number; testID: string }): ReactNode {
  const shown = useRef(value);
  const offset = useSharedValue(0);
  useLayoutEffect(() => {
    const from = Math.sign(value - shown.current);
    shown.current = value;
    if (from !== 0) offset.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0, ROLL)));
  }, [value, offset]);
  const rolling = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateY: offset.get() * DISTANCE }],
  }));

  return (
    <View style={{ overflow: "hidden" }}>
      <Animated.View style={rolling}>
        <AppText weight="strong" testID={testID}>
          {useLabels().number(value)}
        </AppText>
      </Animated.View>
    </View>
  );
}
