import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getCalendars } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";

import { exportFiles } from "./export-files";
import { pickFile } from "./file-picker";
import { haptics } from "./haptics";
import { region } from "./region";
import { scheduler } from "./scheduler";
import { overrideScheme } from "./scheme";
import { screenLock } from "./screen-lock";
import type { Device } from "./types";

// The splash stays until the stored theme and the right first screen are drawn.
void SplashScreen.preventAutoHideAsync();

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
  hideSplash: SplashScreen.hide,
  haptics,
  scheduler,
  screenLock,
  exportFiles,
  pickFile,
};
