import { t } from "@lingui/core/macro";
import { authenticateAsync, cancelAuthenticate } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { LockReason, ScreenLock } from "./types";

const FULL_BLUR = 1;

const PROMPTS: Record<LockReason, () => string> = {
  unlock: () => t`Unlock your diary`,
  "turn-on": () => t`Turn on the diary's lock`,
  "turn-off": () => t`Turn off the diary's lock`,
};

export const screenLock: ScreenLock | null = {
  async authenticate(reason) {
    const onAndroid = Platform.OS === "android";
    // A prompt that went down with its activity never answers, and would block every later one.
    if (onAndroid) await cancelAuthenticate();
    const result = await authenticateAsync({ promptMessage: PROMPTS[reason](), requireConfirmation: false });
    if (result.success) return "passed";
    // On iOS, "not_enrolled" says only that no face or finger is known.
    if (result.error === (onAndroid ? "not_enrolled" : "passcode_not_set")) return "no-passcode";
    return result.error.endsWith("_cancel") ? "cancelled" : "failed";
  },

  async coverAppSwitcher(isCovered) {
    // Lifted first: on Android the library ignores a repeated request, even for a new window.
    if (Platform.OS === "android") {
      await allowScreenCaptureAsync();
      if (isCovered) await preventScreenCaptureAsync();
    } else {
      await disableAppSwitcherProtectionAsync();
      if (isCovered) await enableAppSwitcherProtectionAsync(FULL_BLUR);
    }
  },
};
