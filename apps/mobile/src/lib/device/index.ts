import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getCalendars } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Platform } from "react-native";

import { exportFiles } from "./export-files";
import { pickFile } from "./file-picker";
import { folders } from "./folders";
import { haptics } from "./haptics";
import { region } from "./region";
import { scheduler } from "./scheduler";
import { overrideScheme } from "./scheme";
import { screenLock } from "./screen-lock";
import type { Device } from "./types";

// The splash stays until the stored theme and the right first screen are drawn.
void SplashScreen.preventAutoHideAsync();

function hideSplash(): void {
  // If the app is left under the splash on Android 12 or 13, Expo drops the listener that removes it. This sets it again.
  if (Platform.OS === "android") SplashScreen.setOptions({});
  SplashScreen.hide();
}

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? "",
  // Asked of the system each time: Hermes's `Date` keeps the zone that the app started in.
  timeZone: () => getCalendars()[0].timeZone ?? undefined,
  region,
  newId: randomUUID,
  restart: () => void reloadAppAsync(),
  openSystemSettings: openSettings,
  overrideScheme,
  paintWindow: (color) => void setBackgroundColorAsync(color),
  hideSplash,
  haptics,
  scheduler,
  screenLock,
  exportFiles,
  pickFile,
  folders,
};
