import { isStorageFull } from "@/lib/data";

export type OpenFailure = "no-storage" | "in-use" | "full" | "unreadable";

/** An insecure page, an old browser, blocked site data, and the private windows of Firefox and Safari. */
const NO_STORAGE = /navigator\.storage|createSyncAccessHandle is not|SecurityError|UnknownError/;
/** The browser gives the database file to one tab at a time. */
const IN_USE = /NoModificationAllowedError|Access Handle/;

export function openFailureOf(error: unknown): OpenFailure {
  if (isStorageFull(error)) return "full";
  if (IN_USE.test(String(error))) return "in-use";
  return NO_STORAGE.test(String(error)) ? "no-storage" : "unreadable";
}
