import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

import type { Haptics } from "@/lib/device/types";

// Confirm came with Android 11, and is refused before it.
const WRITTEN = Number(Platform.Version) >= 30 ? AndroidHaptics.Confirm : AndroidHaptics.Long_Press;

/** The system's own feedback, which is finer than the vibrator and follows the touch feedback setting. */
export const haptics: Haptics = {
  pressed: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  lifted: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  ticked: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  dayWritten: () => void performAndroidHapticsAsync(WRITTEN),
};
