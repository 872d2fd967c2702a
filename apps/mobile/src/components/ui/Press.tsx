import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useDevice } from "@/hooks/useDiary";
import { useIsLocked } from "@/hooks/useIsLocked";
import { THUMB } from "@/theme";

import { claimTap } from "./TapShield";

const SpringyPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 150, dampingRatio: 0.8 };

interface PressProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void;
  /** Counts every tap, however quick, as a stepper should. Otherwise a double tap acts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped: big enough for a thumb, with a small spring and a light haptic. */
export function Press({ onPress, repeats, style, ...rest }: PressProps): ReactNode {
  const { haptics } = useDevice();
  // A hardware keyboard can reach what the lock hides.
  const isLocked = useIsLocked();
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - 0.3 * depth.get(),
    transform: [{ scale: 1 - 0.03 * depth.get() }],
  }));

  return (
    <SpringyPressable
      role="button"
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      onPress={(event) => {
        if (isLocked || (!repeats && !claimTap(event))) return;
        haptics.pressed();
        onPress();
      }}
      style={[styles.target, style, pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: THUMB, minWidth: THUMB, justifyContent: "center" },
});
