/** "unasked" means that the system would still show its prompt. A muted channel counts as "denied". */
export type Permission = "granted" | "denied" | "unasked";

interface ScheduledReminder {
  notificationId: string;
  /** It is in another language, or the system may have dropped its alarm and none is due. */
  needsRenewal: boolean;
}

export interface ReminderScheduler {
  /** False in the browser, where nothing can be scheduled. */
  readonly canRing: boolean;
  requestPermission(): Promise<"granted" | "denied">;
  /** Schedules one daily notification, in place of any with its id. Returns the id, or null without permission. */
  schedule(hour: number, minute: number): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls back when a notification is tapped, also the one that launched the app. Returns the unsubscribe. */
  onOpen(callback: () => void): () => void;

  /** Never prompts. This is how a grant made in the system's settings is noticed. */
  readPermission(): Promise<Permission>;
  /** The id that `schedule` would return here and now. */
  idFor(hour: number, minute: number): string;
  listScheduled(): Promise<ScheduledReminder[]>;
  /** Present where reminders can be late until a system setting allows alarms. Settles on returning from it. */
  openAlarmSetting?: () => Promise<void>;
}
