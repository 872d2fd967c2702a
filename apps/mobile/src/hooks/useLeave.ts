import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Calls `onLeave` when the screen loses focus or the component goes away. Pass a stable function. */
export function useLeave(onLeave: () => void): void {
  useFocusEffect(useCallback(() => onLeave, [onLeave]));
}
