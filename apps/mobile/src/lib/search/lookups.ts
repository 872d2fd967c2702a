import {
  type ByDate,
  daysToRecall,
  type DiaryDate,
  indexTitles,
  summaryOn,
  type UsedTitles,
} from "@diary/core";

import type { DiaryData } from "@/lib/data";
import type { ActionContext } from "@/lib/diary/context";
import type { DiaryState } from "@/lib/diary/store";
import { logFailure } from "@/lib/log";

/** Small reads across the years, which load no month. They are extras, so a failed one finds nothing. */
export interface Lookups {
  sentencesOn(dates: readonly DiaryDate[]): Promise<ByDate<string>>;
  usedTitles(): Promise<UsedTitles>;
}

function nothing(error: unknown): never[] {
  logFailure("Looking up earlier days", error);
  return [];
}

async function readSentences(data: DiaryData, dates: readonly DiaryDate[]): Promise<ByDate<string>> {
  return dates.length > 0 ? Object.fromEntries(await data.readSentences(dates).catch(nothing)) : {};
}

/** Launch waits for what Today recalls, which would otherwise push the page down just as it is touched. */
export async function readRecalled(
  data: DiaryData,
  { summaries, today, settings }: DiaryState,
): Promise<ByDate<string>> {
  if (!settings.showOnThisDay || !summaryOn(summaries, today)?.hasSentence) return {};
  return readSentences(data, daysToRecall(summaries, today).dates.slice(0, 1));
}

export function createLookups({ data, store, events }: ActionContext): Lookups {
  events.on("commit", ({ date }) => date in store.getState().recalled && store.setState({ recalled: {} }));
  return {
    sentencesOn: (dates) => readSentences(data, dates),
    usedTitles: () => data.readUsedTitles().catch(nothing).then(indexTitles),
  };
}
