import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "@/lib/device/types";

export const haptics: Haptics = {
  pressed: () => void impactAsync(ImpactFeedbackStyle.Light),
  lifted: () => void impactAsync(ImpactFeedbackStyle.Medium),
  ticked: () => void selectionAsync(),
  dayWritten: () => void notificationAsync(NotificationFeedbackType.Success),
};
