import type { Day, DiaryDate } from "@diary/core";
import type { Emitter } from "nanoevents";
import type { StoreApi } from "zustand/vanilla";

import type { DiaryData } from "@/lib/data";
import type { Device } from "@/lib/device/types";

import type { Retrier } from "@/lib/editing/retries";
import type { DiaryState } from "./store";

/** A change to one day that has reached the database. */
interface Commit {
  date: DiaryDate;
  before: Day;
  after: Day;
}

export type DiaryEvents = Emitter<{
  commit: (commit: Commit) => void;
  /** A date got its first sentence. One that is cleared and written again does not count. */
  firstSentence: (date: DiaryDate) => void;
  /** The store was read afresh, after an import or an erase. Whatever was derived from the old rows is stale. */
  reload: () => void;
}>;

/** What each group of actions works with. */
export interface ActionContext {
  store: StoreApi<DiaryState>;
  data: DiaryData;
  device: Device;
  writes: Retrier;
  events: DiaryEvents;
}
