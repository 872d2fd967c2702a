import { type ClockTime, MOST_REMINDERS, type Reminder } from "@diary/core";

import { createQueue, type Queue } from "@/lib/data";

import type { ActionContext } from "@/lib/diary/context";
import { createReminderSchedule } from "./reminder-schedule";
import type { DiaryState } from "@/lib/diary/store";
import { type Toast, toast } from "@/lib/diary/toasts";
import { offerUndo } from "@/lib/editing/undo";

export const EVENING: ClockTime = { hour: 21, minute: 0 };

export interface Reminders {
  /** Leaves the evening reminder or none, whatever an earlier answer that was cut short left behind. */
  answerFirstLaunch(remind: boolean): Promise<void>;
  add(time: ClockTime): Promise<void>;
  /** Also switches the reminder on. */
  retime(id: string, time: ClockTime): Promise<void>;
  setEnabled(id: string, enabled: boolean): Promise<void>;
  remove(id: string): Promise<void>;
  /** Brings the system's schedule in line after a launch, or a change of permission, time zone or language. */
  reconcile(): Promise<void>;
  /** Holds back changes to the reminders while `work` replaces their rows. It never waits for the system. */
  exclusively: Queue;
}

const minuteOfDay = ({ hour, minute }: ClockTime): number => hour * 60 + minute;
const isAt = (time: ClockTime) => (each: ClockTime) => minuteOfDay(each) === minuteOfDay(time);

export function isPermissionMissing({ permission, reminders }: DiaryState): boolean {
  return permission === "denied" || (permission === "unasked" && reminders.some((each) => each.enabled));
}

/** Whether a reminder other than `id` is at `time`. */
export function isTimeTaken(reminders: readonly Reminder[], time: ClockTime, id?: string): boolean {
  return reminders.filter(isAt(time)).some((each) => each.id !== id);
}

/** The evening, or the nearest earlier hour that has no reminder. */
export function freeTime(reminders: readonly Reminder[], time = EVENING): ClockTime {
  return isTimeTaken(reminders, time) ? freeTime(reminders, { ...time, hour: time.hour - 1 }) : time;
}

export function createReminders(context: ActionContext): Reminders {
  const { store, data, device, writes, events } = context;
  const exclusively = createQueue();
  const schedule = createReminderSchedule(context, update);

  const all = (): readonly Reminder[] => store.getState().reminders;
  const find = (id: string): Reminder | undefined => all().find((each) => each.id === id);
  const othersThan = (id: string): Reminder[] => all().filter((each) => each.id !== id);

  function keep(reminders: Reminder[]): void {
    store.setState({ reminders: reminders.sort((a, b) => minuteOfDay(a) - minuteOfDay(b)) });
    writes.run("reminders", () => data.writeReminders(all()));
  }

  /** Stores a reminder, or says why not. */
  function put(reminder: Reminder): boolean {
    const others = othersThan(reminder.id);
    const refusal: Toast | false = isTimeTaken(others, reminder)
      ? { code: "reminder-exists", time: reminder }
      : others.length >= MOST_REMINDERS && { code: "reminders-full" };
    if (refusal) toast(refusal);
    else keep([...others, reminder]);
    return !refusal;
  }

  /** Does nothing once the reminder is gone, so a slow answer from the system can't bring it back. */
  function update(id: string, change: Partial<Reminder>): Promise<boolean> {
    return exclusively(async () => {
      const reminder = find(id);
      return reminder !== undefined && put({ ...reminder, ...change });
    });
  }

  async function insert(reminder: Omit<Reminder, "notificationId">): Promise<void> {
    const isStored = await exclusively(async () => put({ ...reminder, notificationId: null }));
    if (isStored && reminder.enabled) await schedule.askAndReconcile(reminder.id);
  }

  /** Shows the change at once, and takes it back if the old schedule can't be cancelled. */
  async function edit(id: string, change: Partial<Reminder>): Promise<void> {
    const before = find(id);
    if (!before || !(await update(id, change))) return;
    if (!(await schedule.cancel(before))) await update(id, before);
    else if (find(id)?.enabled) await schedule.askAndReconcile(id);
  }

  const add = (time: ClockTime): Promise<void> => insert({ id: device.newId(), ...time, enabled: true });
  const drop = (id: string): Promise<void> => exclusively(async () => keep(othersThan(id)));

  // An erase leaves no reminders. An import can bring some to a phone that has never been asked.
  events.on(
    "reload",
    () => void (all().some((each) => each.enabled) ? schedule.askAndReconcile() : schedule.cancelAll()),
  );

  store.subscribe(({ settings }, before) => {
    if (settings.language !== before.settings.language) void schedule.reconcile();
  });

  return {
    exclusively,
    add,
    reconcile: schedule.reconcile,
    retime: (id, { hour, minute }) => edit(id, { hour, minute, enabled: true }),
    setEnabled: (id, enabled) => edit(id, { enabled }),

    async answerFirstLaunch(remind) {
      const earlier = all().find(isAt(EVENING));
      if (earlier) await drop(earlier.id);
      if (remind) await add(EVENING);
      else if (earlier) void schedule.reconcile();
    },

    async remove(id) {
      const reminder = find(id);
      if (!reminder || !(await schedule.cancel(reminder)) || !find(id)) return;
      await drop(id);
      offerUndo(context, { code: "reminder-deleted", time: reminder, restore: () => void insert(reminder) });
    },
  };
}
