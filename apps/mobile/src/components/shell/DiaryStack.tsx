import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useDiaryState } from "@/hooks/useDiary";
import { usePalette } from "@/theme";

/** Only First launch exists until it has been answered, and again after Delete all data. */
export function DiaryStack(): ReactNode {
  const onboarded = useDiaryState((state) => state.settings.onboarded);
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().paper } }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="day/[date]" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
