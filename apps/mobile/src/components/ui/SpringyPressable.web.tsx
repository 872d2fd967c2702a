import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, type ViewProps, type ViewStyle } from "react-native";

import { PRESSED } from "@/theme";

/** A CSS transition costs nothing to mount, and goes on while the next screen is being drawn. */
export function SpringyPressable({ style, ...rest }: PressableProps & Pick<ViewProps, "style">): ReactNode {
  return <Pressable style={({ pressed }) => [style, styles.springy, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: "opacity, transform",
    transitionDuration: `${PRESSED.duration}ms`,
  } as ViewStyle,
  pressed: { opacity: 1 - PRESSED.fade, transform: [{ scale: 1 - PRESSED.shrink }] },
});
