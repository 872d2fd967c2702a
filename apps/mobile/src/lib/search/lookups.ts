import { type ByDate, type DiaryDate, indexTitles, type UsedTitles } from "@diary/core";

import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";

/** Small reads across the years, which load no month. They are extras, so a failed one finds nothing. */
export interface Lookups {
  sentencesOn(dates: readonly DiaryDate[]): Promise<ByDate<string>>;
  usedTitles(): Promise<UsedTitles>;
}

function nothing(error: unknown): never[] {
  logFailure("Looking up earlier days", error);
  return [];
}

export function createLookups({ data }: ActionContext): Lookups {
  return {
    sentencesOn: (dates) =>
      data
        .readSentences(dates)
        .catch(nothing)
        .then(Object.fromEntries<string>),
    usedTitles: () => data.readUsedTitles().catch(nothing).then(indexTitles),
  };
}
