import { NewerDiaryError } from "@/lib/data";

export type OpenFailure = "newer" | "in-use" | "full" | "unreadable";

export function openFailureOf(error: unknown): OpenFailure {
  if (error instanceof NewerDiaryError) return "newer";
  if (isStorageFull(error)) return "full";
  // The browser gives the database file to one tab at a time.
  return /NoModificationAllowedError|Access Handle/.test(String(error)) ? "in-use" : "unreadable";
}

/** In the words of SQLite, a browser, Android and iOS. */
export function isStorageFull(error: unknown): boolean {
  return /disk is full|QuotaExceeded|No space left|enough space/.test(String(error));
}
