import type { ScreenLock } from "./types";

/** A browser has no lock. */
export const screenLock: ScreenLock | null = null;
