import { createStore, type StoreApi } from "zustand/vanilla";

import type { Fault, Losses } from "@/lib/data";
import { logFailure } from "@/lib/log";

import type { ActionContext } from "./context";

export interface Rescue {
  /** While there is one, the rescue takes the place of every screen. */
  fault: StoreApi<Fault | null>;
  lookForDamage(): Promise<void>;
  countLosses(): Promise<Losses>;
}

export function createRescue({ data, events }: ActionContext): Rescue {
  const fault = createStore(data.fault.getState);
  // It outlasts the file until the store is emptied too, or the old screens would come back for a moment.
  data.fault.subscribe((found) => found && fault.setState(found));
  events.on("reload", () => fault.setState(data.fault.getState()));

  return {
    fault,
    lookForDamage: () => data.checkFile().catch((error: unknown) => logFailure("Checking the file", error)),

    async countLosses() {
      try {
        return (await data.salvage()).losses;
      } catch (error) {
        logFailure("Counting the losses", error);
        return { readableDays: 0, lostDays: 0, lostTasks: 0, mayBeMore: true };
      }
    },
  };
}
