import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { useDiaryState } from "@/hooks/useDiary";
import { usePalette } from "@/theme";

// In a browser, a plain push collapses the screen below, and the Timeline would lose its place.
const PUSHED = Platform.select({ web: { presentation: "transparentModal" } as const });

/** Only First launch exists until it has been answered, and again after Delete all data. */
export function DiaryStack(): ReactNode {
  const onboarded = useDiaryState((state) => state.settings.onboarded);
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a drag anywhere would go back, also one that is meant for the slider.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: usePalette().paper },
      }}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="day/[date]" options={PUSHED} />
        <Stack.Screen name="settings" options={PUSHED} />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="import" options={PUSHED} />
    </Stack>
  );
}
