// Takes the place of expo-notifications, with what a phone keeps between launches.
import { randomUUID } from "node:crypto";

import { PermissionStatus } from "expo";
import type * as Real from "expo-notifications";
import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { SchedulableTriggerInputTypes } from "expo-notifications/build/Notifications.types";

const DAY_MS = 86_400_000;
type Call = keyof typeof calls;

class NotificationSystem {
  status = PermissionStatus.UNDETERMINED;
  /** What the user answers to the prompt. */
  answer: PermissionStatus | Promise<PermissionStatus> = PermissionStatus.GRANTED;
  requests = new Map<string, Real.NotificationRequestInput>();
  channels = new Map<string, AndroidImportance>();
  channelNames = new Map<string, string | null>();
  lastTap: Real.NotificationResponse | null = null;
  listeners = new Set<(tap: Real.NotificationResponse) => void>();
  trouble: Partial<Record<Call, "fail" | "hang">> = {};
  log: Call[] = [];

  tap() {
    const tap = { actionIdentifier: "default" } as Real.NotificationResponse;
    this.lastTap = tap;
    this.listeners.forEach((listener) => listener(tap));
  }

  reset() {
    Object.assign(this, new NotificationSystem());
  }
}

export const system: NotificationSystem = new NotificationSystem();

const permissions = (): Real.NotificationPermissionsStatus => ({
  status: system.status,
  granted: system.status === PermissionStatus.GRANTED,
  canAskAgain: system.status !== PermissionStatus.DENIED,
  expires: "never",
});

const channel = (id: string): Real.NotificationChannel | null =>
  system.channels.has(id)
    ? ({
        id,
        name: system.channelNames.get(id),
        importance: system.channels.get(id),
      } as Real.NotificationChannel)
    : null;

const calls = {
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    if (system.status === PermissionStatus.UNDETERMINED) system.status = await system.answer;
    return permissions();
  },
  getNotificationChannelAsync: async (id) => channel(id),
  async setNotificationChannelAsync(id, { name, importance }) {
    system.channelNames.set(id, name);
    system.channels.set(id, Math.min(importance, system.channels.get(id) ?? importance));
    return channel(id);
  },
  // Like the real one, it does not check the permission.
  async scheduleNotificationAsync({ identifier = randomUUID(), ...request }) {
    system.requests.set(identifier, { identifier, ...request });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...system.requests.values()] as Real.NotificationRequest[],
  async getNextTriggerDateAsync(trigger) {
    const { hour, minute } = trigger as Real.DailyTriggerInput;
    const today = new Date().setUTCHours(hour, minute, 0, 0);
    return today < Date.now() ? today + DAY_MS : today;
  },
  cancelScheduledNotificationAsync: async (id) => void system.requests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.requests.clear(),
} satisfies Partial<typeof Real>;

function troubled(name: Call) {
  return async (...args: unknown[]) => {
    system.log.push(name);
    if (system.trouble[name] === "fail") throw new Error(`${name} failed`);
    if (system.trouble[name] === "hang") await new Promise(() => {});
    return Reflect.apply(calls[name], null, args);
  };
}

export const notifications: Partial<typeof Real> = {
  ...Object.fromEntries(Object.keys(calls).map((name) => [name, troubled(name as Call)])),
  AndroidImportance,
  PermissionStatus,
  SchedulableTriggerInputTypes,
  setNotificationHandler() {},
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    system.listeners.add(listener);
    return { remove: () => void system.listeners.delete(listener) };
  },
};
