import { t } from "@lingui/core/macro";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { getCalendars } from "expo-localization";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Permission, ReminderScheduler } from "./types";

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = Notifications;

const CHANNEL = "daily-reminders";
/** A reminder whose next time is further off than this fell due lately, and Android may still deliver it. */
const JUST_DUE_MS = 22 * 3_600_000;

const reminderText = (): string =>
  t({ message: "One sentence for today?", comment: "The reminder's notification" });

/** The ids scheduled since launch. */
const armed = new Set<string>();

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

/** Android needs the channel before it will prompt or ring. Returns whether the diarist has muted it. */
async function prepareChannel(): Promise<{ isMuted: boolean }> {
  if (Platform.OS !== "android") return { isMuted: false };
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  const name = t`Reminders`;
  // Setting a channel again renames it, and keeps what the diarist has chosen for it.
  if (channel?.name !== name)
    await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.HIGH });
  return { isMuted: channel?.importance === AndroidImportance.NONE };
}

async function readPermission(): Promise<Permission> {
  if ((await prepareChannel()).isMuted) return "denied";
  // Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

/** Names the zone too, since Android fixes an alarm's instant and does not move it after a flight. */
function idFor(hour: number, minute: number): string {
  return `daily-${hour}-${minute}-${getCalendars()[0].timeZone}`;
}

async function needsRenewal({
  identifier,
  content,
  trigger,
}: Notifications.NotificationRequest): Promise<boolean> {
  if (content.title !== reminderText()) return true;
  // A forced stop clears an Android app's alarms, and leaves them in the library's list.
  if (Platform.OS !== "android" || armed.has(identifier)) return false;
  const next = await Notifications.getNextTriggerDateAsync(trigger as Notifications.DailyTriggerInput);
  return next !== null && next - Date.now() < JUST_DUE_MS;
}

async function openAlarmSetting(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  // An alarm is exact only if that was allowed when it was set.
  armed.clear();
}

export const scheduler: ReminderScheduler = {
  canRing: true,
  readPermission,
  idFor,
  // From Android 14, exact alarms start out denied.
  openAlarmSetting: Platform.OS === "android" && Platform.Version >= 34 ? openAlarmSetting : undefined,

  async requestPermission() {
    const { isMuted } = await prepareChannel();
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status === PermissionStatus.GRANTED && !isMuted ? "granted" : "denied";
  },

  async schedule(hour, minute) {
    if ((await readPermission()) !== "granted") return null;
    const id = await Notifications.scheduleNotificationAsync({
      identifier: idFor(hour, minute),
      content: { title: reminderText(), sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: CHANNEL },
    });
    armed.add(id);
    return id;
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return Promise.all(
      requests.map(async (each) => ({
        notificationId: each.identifier,
        needsRenewal: await needsRenewal(each),
      })),
    );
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
