import type { ClockTime } from "@diary/core";

import type { Permission, ReminderScheduler } from "@/lib/device/scheduler/types";

export interface MemoryScheduler extends ReminderScheduler {
  permission: Permission;
  /** What the user answers to the system's prompt. */
  answer: "granted" | "denied";
  broken: boolean;
  scheduled: (ClockTime & { id: string })[];
  tappedBeforeLaunch: boolean;
  tap(): void;
  times(): [hour: number, minute: number][];
}

/** The in-memory `ReminderScheduler`. */
export function createScheduler(): MemoryScheduler {
  let onTap: (() => void) | null = null;
  const scheduler: MemoryScheduler = {
    canRing: true,
    permission: "unasked",
    answer: "granted",
    broken: false,
    scheduled: [],
    tappedBeforeLaunch: false,

    async requestPermission() {
      if (scheduler.permission === "unasked") scheduler.permission = scheduler.answer;
      return scheduler.permission;
    },
    readPermission: async () => scheduler.permission,
    idFor: (hour, minute) => `${hour}:${minute}`,
    listScheduled: async () =>
      scheduler.scheduled.map(({ id }) => ({ notificationId: id, needsRenewal: false })),
    async schedule(hour, minute) {
      if (scheduler.broken) throw new Error("cannot schedule");
      if (scheduler.permission !== "granted") return null;
      const id = scheduler.idFor(hour, minute);
      scheduler.scheduled = [...scheduler.scheduled.filter((each) => each.id !== id), { id, hour, minute }];
      return id;
    },
    async cancel(id) {
      scheduler.scheduled = scheduler.scheduled.filter((each) => each.id !== id);
    },
    async cancelAll() {
      scheduler.scheduled = [];
    },
    onOpen(callback) {
      onTap = callback;
      if (scheduler.tappedBeforeLaunch) callback();
      return () => (onTap = null);
    },
    tap: () => onTap?.(),
    times: () => scheduler.scheduled.map(({ hour, minute }) => [hour, minute]),
  };
  return scheduler;
}
