import * as Notifications from "expo-notifications";

import type { Permission, ReminderScheduler } from "./scheduler.types";

const CHANNEL = "reminders";

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android needs the channel before it will prompt or ring. The call does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function readPermission(): Promise<Permission> {
  // Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

export const scheduler: ReminderScheduler = {
  canRing: true,
  readPermission,

  async requestPermission() {
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status === Notifications.PermissionStatus.GRANTED ? "granted" : "denied";
  },

  async schedule(hour, minute) {
    if ((await readPermission()) !== "granted") return null;
    await createChannel();
    return Notifications.scheduleNotificationAsync({
      content: { title: "One sentence for today?", sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: CHANNEL },
    });
  },

  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  onOpen(callback) {
    const handleTap = (): void => {
      Notifications.clearLastNotificationResponse();
      callback();
    };
    // The tap that launched the app came before any listener.
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
