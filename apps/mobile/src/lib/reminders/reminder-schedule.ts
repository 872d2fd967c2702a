import type { Reminder } from "@diary/core";

import { createQueue } from "@/lib/data";
import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import { toast } from "@/lib/diary/toasts";

/** How long a call to the system may take before it counts as failed. */
const CALL_MS = 5000;
/** How long anything waits for the permission prompt. A later answer still counts. */
const PROMPT_MS = 30_000;

/** The system's side of the reminders. No call rejects, and none waits for ever. */
interface ReminderSchedule {
  /** Cancels and schedules only what differs from the reminders. An error leaves them on, for the next try. */
  reconcile(): Promise<void>;
  /** Asks for permission, then reconciles. The reminder `id` is switched off if it can't be scheduled. */
  askAndReconcile(id?: string): Promise<void>;
  /** Tells whether the reminder is now off the schedule. */
  cancel(reminder: Reminder): Promise<boolean>;
  cancelAll(): Promise<void>;
}

function withDeadline<Result>(call: Promise<Result>, ms = CALL_MS): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The system did not answer")), ms);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createReminderSchedule(
  { store, device: { scheduler } }: ActionContext,
  update: (id: string, change: Partial<Reminder>) => Promise<unknown>,
): ReminderSchedule {
  const inTurn = createQueue();
  const find = (id?: string): Reminder | undefined =>
    store.getState().reminders.find((each) => each.id === id);
  const idOf = ({ hour, minute }: Reminder): string => scheduler.idFor(hour, minute);

  function complain(verb: "schedule" | "cancel", reminder: Reminder, error: unknown): void {
    logFailure(`The call to ${verb} a reminder`, error);
    toast({ code: verb === "cancel" ? "reminder-not-cancelled" : "reminder-not-scheduled", time: reminder });
  }

  /** Cancels whatever no reminder wants. Returns the ids that remain, each with whether it needs renewal. */
  async function prune(): Promise<Map<string | null, boolean>> {
    const permission = await withDeadline(scheduler.readPermission());
    store.setState({ permission });
    const listed = await withDeadline(scheduler.listScheduled());
    const wanted = store
      .getState()
      .reminders.filter((each) => each.enabled && permission === "granted")
      .map(idOf);
    const remaining = new Map(listed.map((each) => [each.notificationId, each.needsRenewal]));
    const strays = [...remaining.keys()].filter((id) => !wanted.includes(id));
    await Promise.all(
      strays.map((id) =>
        withDeadline(scheduler.cancel(id)).then(
          () => remaining.delete(id),
          (error) => logFailure("Cancelling a stray reminder", error),
        ),
      ),
    );
    return remaining;
  }

  async function arm(reminder: Reminder, scheduled: Map<string | null, boolean>): Promise<string | null> {
    const id = idOf(reminder);
    // While its earlier schedule stands, a second would make it ring twice.
    if (reminder.notificationId !== id && scheduled.has(reminder.notificationId))
      return reminder.notificationId;
    const isWanted = reminder.enabled && store.getState().permission === "granted";
    if (isWanted && (scheduled.get(id) ?? true))
      return withDeadline(scheduler.schedule(reminder.hour, reminder.minute));
    return scheduled.has(id) ? id : null;
  }

  async function reconcile(changedId?: string): Promise<void> {
    async function fail(reminder: Reminder, error: unknown): Promise<void> {
      complain("schedule", reminder, error);
      if (reminder.id === changedId) await update(reminder.id, { enabled: false });
    }

    const scheduled = await prune().catch((error) => {
      const changed = find(changedId);
      return changed ? fail(changed, error) : logFailure("Checking the reminders", error);
    });
    if (!scheduled) return;
    for (const reminder of store.getState().reminders) {
      try {
        const notificationId = await arm(reminder, scheduled);
        if (notificationId !== reminder.notificationId) await update(reminder.id, { notificationId });
      } catch (error) {
        await fail(reminder, error);
      }
    }
  }

  return {
    reconcile: () => inTurn(() => reconcile()),

    askAndReconcile(id) {
      const done = scheduler
        .requestPermission()
        .catch((error) => logFailure("Asking for permission", error))
        .then(() => inTurn(() => reconcile(id)));
      return withDeadline(done, PROMPT_MS).catch((error) => logFailure("Waiting for permission", error));
    },

    cancel: (reminder) =>
      inTurn(async () => {
        const notificationId = find(reminder.id)?.notificationId;
        if (!notificationId) return true;
        try {
          await withDeadline(scheduler.cancel(notificationId));
          await update(reminder.id, { notificationId: null });
          return true;
        } catch (error) {
          complain("cancel", reminder, error);
          return false;
        }
      }),

    cancelAll: () =>
      inTurn(() => withDeadline(scheduler.cancelAll())).catch((error) => {
        logFailure("Cancelling the reminders", error);
        toast({ code: "reminders-not-cancelled" });
      }),
  };
}
