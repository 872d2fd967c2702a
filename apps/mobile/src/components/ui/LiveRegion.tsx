import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, View, type ViewProps } from "react-native";

import { useIsLocked } from "@/hooks/useIsLocked";

interface LiveRegionProps extends ViewProps {
  spoken: string;
  /** Each rise says the same words again. */
  repeats?: number;
}

/** Content that a screen reader reads when it changes. iOS has no live regions, so there `spoken` is announced. */
export function LiveRegion({ spoken, repeats = 0, ...rest }: LiveRegionProps): ReactNode {
  const isLocked = useIsLocked();
  const last = useRef({ spoken, repeats });
  useEffect(() => {
    if (
      Platform.OS === "ios" &&
      !isLocked &&
      spoken &&
      (spoken !== last.current.spoken || repeats > last.current.repeats)
    ) {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
    last.current = { spoken, repeats };
  }, [spoken, repeats, isLocked]);

  // React Native would flatten a view that draws nothing, and the region would go with it.
  return <View aria-live={isLocked ? "off" : "polite"} collapsable={false} {...rest} />;
}
