import { NewerDiaryError } from "@/lib/data";

export type OpeningFault = "newer" | "in-use" | "unreadable";

export function openingFault(error: unknown): OpeningFault {
  if (error instanceof NewerDiaryError) return "newer";
  // The browser gives the database file to one tab at a time.
  return /NoModificationAllowedError|Access Handle/.test(String(error)) ? "in-use" : "unreadable";
}
