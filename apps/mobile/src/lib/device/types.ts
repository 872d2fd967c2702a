import type { Region } from "@diary/core";

import type { ExportFiles } from "./export-files/types";
import type { FilePicker } from "./file-picker/types";
import type { Folders } from "./folders/types";
import type { ReminderScheduler } from "./scheduler/types";
import type { ScreenLock } from "./screen-lock/types";

export interface Haptics {
  pressed(): void;
  lifted(): void;
  /** The score slider passed a multiple of ten. */
  ticked(): void;
  dayWritten(): void;
}

export interface Device {
  appVersion: string;
  timeZone(): string | undefined;
  region(): Region;
  newId(): string;
  restart(): void;
  openSystemSettings(): Promise<void>;
  /** Makes the system's own parts (keyboard, pickers) follow the app's theme; null follows the system. */
  overrideScheme(scheme: "light" | "dark" | null): void;
  paintWindow(color: string): void;
  hideSplash(): void;
  haptics: Haptics;
  scheduler: ReminderScheduler;
  /** Null in the browser. */
  screenLock: ScreenLock | null;
  exportFiles: ExportFiles;
  pickFile: FilePicker;
  /** Null in a browser that has no folder picker. */
  folders: Folders | null;
}
