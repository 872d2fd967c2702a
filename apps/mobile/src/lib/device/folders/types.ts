import type { BackupFolder } from "@diary/core";

export interface FolderFile {
  /** Stays the same between launches. */
  id: string;
  name: string;
}

export interface Folder {
  list(): Promise<FolderFile[]>;
  /** Makes an empty file, and returns its id. */
  create(name: string): Promise<string>;
  write(id: string, text: string): Promise<void>;
  read(id: string): Promise<string>;
  remove(id: string): Promise<void>;
}

/** Lasting access to one folder outside the app. */
export interface Folders {
  /** Shows the system's folder picker. Null means that it was cancelled. */
  pick(): Promise<BackupFolder | null>;
  /** With `mayAsk`, which needs a tap, a browser asks to be allowed in again. */
  open(key: string, mayAsk: boolean): Promise<Folder | "gone" | "denied">;
  forget(): void;
}
