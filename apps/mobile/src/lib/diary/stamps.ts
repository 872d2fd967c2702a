import type { Stamps } from "@diary/core";

import type { Device } from "@/lib/device/types";

/** The time and the ids for rows that are made now. */
export function stampsNow({ newId }: Device): Stamps {
  return { now: new Date().toISOString(), newId };
}
