import type { ScreenLock } from "./screen-lock.types";

/** A browser has no lock. */
export const screenLock: ScreenLock | null = null;
