import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { PRESSED } from "@/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: PRESSED.duration, dampingRatio: 0.8 };

/** Sinks a little under a finger. */
export function SpringyPressable({ style, ...rest }: PressableProps & Pick<ViewProps, "style">): ReactNode {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED.fade * depth.get(),
    transform: [{ scale: 1 - PRESSED.shrink * depth.get() }],
  }));

  return (
    <AnimatedPressable
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      style={[style, pressed]}
      {...rest}
    />
  );
}
