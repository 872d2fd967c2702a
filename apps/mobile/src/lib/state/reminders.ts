import type { ClockTime, Reminder } from "@diary/core";

import { createQueue, type Queue } from "@/lib/data";

import type { ActionContext } from "./context";
import type { DiaryState } from "./store";
import { toast } from "./toasts";

export const MOST_REMINDERS = 5;
export const EVENING: ClockTime = { hour: 21, minute: 0 };

export interface Reminders {
  answerFirstLaunch(remind: boolean): Promise<void>;
  add(time: ClockTime): Promise<void>;
  retime(id: string, time: ClockTime): Promise<void>;
  setEnabled(id: string, enabled: boolean): Promise<void>;
  remove(id: string): Promise<void>;
  /** Brings the system's schedule in line after a launch, or a change of permission or time zone. */
  reconcile(): Promise<void>;
  /** Runs `work` between reminder changes, so that none can finish after it and bring a reminder back. */
  exclusively: Queue;
}

export function isPermissionMissing({ permission, reminders }: DiaryState): boolean {
  return permission === "denied" || (permission === "unasked" && reminders.some((each) => each.enabled));
}

export function createReminders({ store, data, device, writes }: ActionContext): Reminders {
  const { scheduler } = device;
  const queue = createQueue();
  let scheduledUnder: string | null = null;

  const all = (): readonly Reminder[] => store.getState().reminders;
  const othersThan = (id: string): Reminder[] => all().filter((each) => each.id !== id);

  function inTurn(job: () => Promise<void>): Promise<void> {
    return queue(job).catch(() => {
      scheduledUnder = null;
      toast("Couldn't update your reminders");
    });
  }

  function keep(reminders: Reminder[]): void {
    reminders.sort((a, b) => a.hour - b.hour || a.minute - b.minute);
    store.setState({ reminders });
    writes.run("reminders", () => data.writeReminders(all()));
  }

  async function arm(reminder: Reminder, { ask }: { ask: boolean }): Promise<Reminder> {
    const unscheduled = { ...reminder, notificationId: null };
    if (!reminder.enabled) return unscheduled;
    try {
      if (ask) store.setState({ permission: await scheduler.requestPermission() });
      return { ...reminder, notificationId: await scheduler.schedule(reminder.hour, reminder.minute) };
    } catch {
      toast(`Couldn't schedule the ${store.getState().labels.clock(reminder)} reminder`);
      return { ...unscheduled, enabled: false };
    }
  }

  async function put(reminder: Reminder): Promise<void> {
    const time = store.getState().labels.clock(reminder);
    const others = othersThan(reminder.id);
    if (others.some((each) => store.getState().labels.clock(each) === time))
      return toast(`You already have a reminder at ${time}`);
    if (others.length >= MOST_REMINDERS) return toast(`You can have up to ${MOST_REMINDERS} reminders`);
    // Kept first, so that the switch moves at once and the reminder outlives an unanswered prompt.
    keep([...others, reminder]);
    if (reminder.notificationId) await scheduler.cancel(reminder.notificationId);
    keep([...others, await arm(reminder, { ask: true })]);
  }

  const add = (time: ClockTime): Promise<void> =>
    inTurn(() => put({ id: device.newId(), ...time, enabled: true, notificationId: null }));

  function withReminder(id: string, job: (reminder: Reminder) => Promise<void>): Promise<void> {
    return inTurn(async () => {
      const reminder = all().find((each) => each.id === id);
      if (reminder) await job(reminder);
    });
  }

  return {
    exclusively: queue,

    add,

    answerFirstLaunch: (remind) => (remind ? add(EVENING) : Promise.resolve()),

    retime: (id, { hour, minute }) => withReminder(id, (reminder) => put({ ...reminder, hour, minute })),

    setEnabled: (id, enabled) => withReminder(id, (reminder) => put({ ...reminder, enabled })),

    remove: (id) =>
      withReminder(id, async ({ notificationId }) => {
        if (notificationId) await scheduler.cancel(notificationId);
        keep(othersThan(id));
      }),

    reconcile: () =>
      inTurn(async () => {
        const permission = await scheduler.readPermission();
        store.setState({ permission });
        // Rebuilding on every return would cancel a reminder that Android is about to deliver late.
        const conditions = `${permission} ${device.timeZone()}`;
        const missing =
          permission === "granted" && all().some((each) => each.enabled && !each.notificationId);
        if (conditions === scheduledUnder && !missing) return;

        await scheduler.cancelAll();
        const armed: Reminder[] = [];
        for (const reminder of all()) armed.push(await arm(reminder, { ask: false }));
        if (armed.length > 0) keep(armed);
        scheduledUnder = conditions;
      }),
  };
}
