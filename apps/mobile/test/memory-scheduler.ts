import { randomUUID } from "node:crypto";

/** The in-memory `ReminderScheduler`. */
export function createScheduler() {
  let onTap = null;
  const scheduler = {
    canRing: true,
    permission: "unasked",
    /** What the user answers to the system's prompt. */
    answer: "granted",
    broken: false,
    scheduled: [],
    tappedBeforeLaunch: false,

    async requestPermission() {
      if (scheduler.permission === "unasked") scheduler.permission = scheduler.answer;
      return scheduler.permission;
    },
    readPermission: async () => scheduler.permission,
    async schedule(hour, minute) {
      if (scheduler.broken) throw new Error("cannot schedule");
      if (scheduler.permission !== "granted") return null;
      const id = randomUUID();
      scheduler.scheduled.push({ id, hour, minute });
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
    tap: () => onTap(),
    times: () => scheduler.scheduled.map(({ hour, minute }) => [hour, minute]),
  };
  return scheduler;
}
