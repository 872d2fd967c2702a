import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from "react-native-reanimated";

/** Reanimated reads the reduce-motion setting only at launch. This passes later changes on to every animation. */
export function LiveReducedMotion(): ReactNode {
  const atLaunch = useReducedMotion();
  const [reduced, setReduced] = useState(atLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => subscription.remove();
  }, []);

  return reduced === atLaunch ? null : (
    <ReducedMotionConfig mode={reduced ? ReduceMotion.Always : ReduceMotion.Never} />
  );
}
