import type { ReactNode } from "react";
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useDevice } from "@/hooks/useDiary";
import { useIsLocked } from "@/hooks/useIsLocked";
import { THUMB } from "@/theme";

import { SpringyPressable } from "./SpringyPressable";
import { claimTap } from "./TapShield";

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

  return (
    <SpringyPressable
      role="button"
      onPress={(event) => {
        if (isLocked || (!repeats && !claimTap(event))) return;
        haptics.pressed();
        onPress();
      }}
      style={[styles.target, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: THUMB, minWidth: THUMB, justifyContent: "center" },
});
