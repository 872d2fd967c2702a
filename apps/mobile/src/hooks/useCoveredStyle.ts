import { useIsFocused } from "expo-router";
import { Platform, type ViewStyle } from "react-native";

const HIDDEN = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

/** In a browser, takes a screen that lies under another out of the Tab key's reach, and keeps its layout. */
export function useCoveredStyle(): ViewStyle | undefined {
  return useIsFocused() ? undefined : HIDDEN;
}
