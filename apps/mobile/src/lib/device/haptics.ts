import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Touches } from "./types";

export const haptics: Touches = {
  pressed: () => void impactAsync(ImpactFeedbackStyle.Light),
  lifted: () => void impactAsync(ImpactFeedbackStyle.Medium),
  dayWritten: () => void notificationAsync(NotificationFeedbackType.Success),
};
