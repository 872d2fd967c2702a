import type { Haptics } from "@/lib/device/types";

// A browser has only a coarse buzz, and logs an error when it comes without a tap.
const still = (): void => undefined;

export const haptics: Haptics = { pressed: still, lifted: still, ticked: still, dayWritten: still };
