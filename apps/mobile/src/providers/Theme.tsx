import type { ThemeChoice } from "@diary/core";
import { type ReactNode, useEffect } from "react";
import { useColorScheme, View } from "react-native";

import { useDevice } from "@/hooks/useDiary";
import { SystemBars } from "@/lib/device/SystemBars";
import { PaletteContext, PALETTES } from "@/theme";

/** Paints the window, and lifts the splash once the first frame has been laid out in the right theme. */
export function Theme({ choice, children }: { choice: ThemeChoice; children: ReactNode }): ReactNode {
  const device = useDevice();
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const palette = PALETTES[choice === "system" ? system : choice];

  useEffect(() => device.overrideScheme(choice === "system" ? null : choice), [device, choice]);
  useEffect(() => device.paintWindow(palette.paper), [device, palette]);

  return (
    <PaletteContext value={palette}>
      <SystemBars icons={palette.scheme === "dark" ? "light" : "dark"} />
      <View style={{ flex: 1, backgroundColor: palette.paper }} onLayout={device.hideSplash}>
        {children}
      </View>
    </PaletteContext>
  );
}
