import type { Touches } from "./types";

// A browser has only a coarse buzz, and logs an error when it comes without a tap.
const still = (): void => undefined;

export const haptics: Touches = { pressed: still, lifted: still, dayWritten: still };
