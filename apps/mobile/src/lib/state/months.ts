import { type DiaryDate, monthOf } from "@diary/core";

import type { ActionContext } from "./context";
import { createRetrier } from "./retries";
import { isDayLoaded } from "./store";

export interface Months {
  /** Reads the words of a date's month unless they are in memory. Resolves after the first try; retries go on. */
  load(date: DiaryDate): Promise<void>;
}

export function createMonths({ store, data }: ActionContext): Months {
  const reads = createRetrier("Couldn't read your diary, retrying");

  return {
    async load(date) {
      const month = monthOf(date);
      const isLoaded = (): boolean => isDayLoaded(store.getState(), date);
      if (isLoaded()) return;
      reads.run(month, async () => {
        if (isLoaded()) return;
        const days = await data.readMonth(month);
        store.setState(({ months }) => ({ months: { ...months, [month]: days } }));
      });
      await reads.settle();
    },
  };
}
