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

export interface ExportFiles {
  share(name: string, json: string): Promise<void>;
  /** Removes the copies that sharing left in the cache. */
  clear(): void;
}

export interface Touches {
  pressed(): void;
  lifted(): void;
  dayWritten(): void;
}

export interface Device {
  appVersion: string;
  timeZone(): string | undefined;
  newId(): string;
  restart(): void;
  openSystemSettings(): Promise<void>;
  /** Makes the system's own parts (keyboard, pickers) follow the app's theme; null follows the system. */
  overrideScheme(scheme: "light" | "dark" | null): void;
  paintWindow(color: string): void;
  hideSplash(): void;
  haptics: Touches;
  scheduler: ReminderScheduler;
  exportFiles: ExportFiles;
}
