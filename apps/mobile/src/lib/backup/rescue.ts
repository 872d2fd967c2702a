import { createStore, type StoreApi } from "zustand/vanilla";

import type { FileProblem, Losses } from "@/lib/data";
import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";

export interface Rescue {
  /** While there is one, the rescue takes the place of every screen. */
  problem: StoreApi<FileProblem | null>;
  lookForDamage(): Promise<void>;
  countLosses(): Promise<Losses>;
}

export function createRescue({ data, events }: ActionContext): Rescue {
  const problem = createStore(data.problem.getState);
  // It outlasts the file until the store is emptied too, or the old screens would come back for a moment.
  data.problem.subscribe((found) => found && problem.setState(found));
  events.on("reload", () => problem.setState(data.problem.getState()));

  return {
    problem,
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
