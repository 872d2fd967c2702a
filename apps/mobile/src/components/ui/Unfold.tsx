import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { EASE } from "@/theme";

/** Taller than any content, so that what is not yet measured takes no room. */
const UNMEASURED = 100_000;

/** Eases its child in when there is one and out when there is none, moving what lies below with it. */
export function Unfold({ children }: { children: ReactNode }): ReactNode {
  // The last child stays until it has folded away.
  const [last, setLast] = useState(children);
  if (children && last !== children) setLast(children);
  const [hasBeenEmpty, setHasBeenEmpty] = useState(!children);
  if (!children && !hasBeenEmpty) setHasBeenEmpty(true);

  // Most are empty, and then cost no animation.
  return last ? (
    <Fold isOpen={Boolean(children)} startsOpen={!hasBeenEmpty} setLast={setLast}>
      {last}
    </Fold>
  ) : null;
}

interface FoldProps {
  isOpen: boolean;
  startsOpen: boolean;
  setLast: (child: null) => void;
  children: ReactNode;
}

function Fold({ isOpen, startsOpen, setLast, children }: FoldProps): ReactNode {
  const progress = useSharedValue(Number(startsOpen));
  const height = useSharedValue(UNMEASURED);
  useEffect(() => {
    progress.set(
      withTiming(Number(isOpen), EASE, (finished) => {
        if (finished && !isOpen) scheduleOnRN(setLast, null);
      }),
    );
  }, [isOpen, progress, setLast]);

  // A margin in place of a height leaves the open content to ordinary layout.
  const folded = useAnimatedStyle(() => ({
    opacity: progress.get(),
    marginBottom: (progress.get() - 1) * height.get(),
  }));

  return (
    <View aria-hidden={!isOpen} style={[styles.frame, !isOpen && styles.leaving]}>
      <Animated.View style={folded} onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" }, leaving: { pointerEvents: "none" } });
