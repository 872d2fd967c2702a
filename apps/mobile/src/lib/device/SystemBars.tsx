import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** Colours the icons of the status bar, and of Android's three-button bar. */
export function SystemBars({ icons }: { icons: "light" | "dark" }): ReactNode {
  return (
    <>
      <StatusBar style={icons} />
      <NavigationBar style={icons} />
    </>
  );
}
