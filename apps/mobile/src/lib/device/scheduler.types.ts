/** "unasked" means that the system would still show its prompt. */
export type Permission = "granted" | "denied" | "unasked";

export interface ReminderScheduler {
  /** False in the browser, where nothing can be scheduled. */
  readonly canRing: boolean;
  requestPermission(): Promise<"granted" | "denied">;
  /** Never prompts. This is how a grant made in the system's settings is noticed. */
  readPermission(): Promise<Permission>;
  /** Schedules one daily notification. Returns its id, or null without permission. */
  schedule(hour: number, minute: number): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls back when a notification is tapped, also the one that launched the app. Returns the unsubscribe. */
  onOpen(callback: () => void): () => void;
}
