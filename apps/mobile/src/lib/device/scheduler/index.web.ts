import type { ReminderScheduler } from "./types";

/** A page cannot schedule a local notification, so here reminders are stored but never ring. */
export const scheduler: ReminderScheduler = {
  canRing: false,
  requestPermission: () => Promise.resolve("denied"),
  readPermission: () => Promise.resolve("denied"),
  schedule: () => Promise.resolve(null),
  cancel: () => Promise.resolve(),
  cancelAll: () => Promise.resolve(),
  onOpen: () => () => undefined,
  idFor: (hour, minute) => `${hour}:${minute}`,
  listScheduled: () => Promise.resolve([]),
};
