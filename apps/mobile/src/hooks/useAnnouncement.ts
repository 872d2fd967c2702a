import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `text` on iOS when it changes. iOS has no live regions; Android and browsers use `aria-live`. */
export function useAnnouncement(text: string): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (Platform.OS === "ios" && text && text !== spoken.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    spoken.current = text;
  }, [text]);
}
