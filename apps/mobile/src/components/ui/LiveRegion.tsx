import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, View, type ViewProps } from "react-native";

import { useIsLocked } from "@/hooks/useIsLocked";

/** Content that a screen reader reads when it changes. iOS has no live regions, so there `spoken` is announced. */
export function LiveRegion({ spoken, ...rest }: ViewProps & { spoken: string }): ReactNode {
  const isLocked = useIsLocked();
  const last = useRef(spoken);
  useEffect(() => {
    if (Platform.OS === "ios" && !isLocked && spoken && spoken !== last.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
    last.current = spoken;
  }, [spoken, isLocked]);

  // React Native would flatten a view that draws nothing, and the region would go with it.
  return <View aria-live={isLocked ? "off" : "polite"} collapsable={false} {...rest} />;
}
