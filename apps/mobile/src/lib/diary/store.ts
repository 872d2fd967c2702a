import {
  type ByDate,
  type Change,
  type Day,
  type DaySummaries,
  type DiaryDate,
  type DiaryMonth,
  EMPTY_DAY,
  INITIAL_SETTINGS,
  monthOf,
  type MonthOfDays,
  type Region,
  type Reminder,
  type Settings,
} from "@diary/core";

import type { Permission } from "@/lib/device/scheduler/types";
import type { FieldId } from "@/lib/editing/fields";
import type { Undo } from "@/lib/editing/undo";

export interface DiaryState {
  /** The device's date. */
  today: DiaryDate;
  /** The date on the Today tab. It catches up with `today` on focus, never under someone typing. */
  shownDate: DiaryDate;
  /** Whether it is so soon after midnight that the diarist may still mean yesterday. */
  isSmallHours: boolean;
  region: Region;

  /** Committed: every entry without its words. All stats derive from this. */
  summaries: DaySummaries;
  /** Committed: the dates that have unfinished text, oldest first. */
  unfinishedDates: readonly DiaryDate[];
  /** Committed: the words of the months read so far. */
  months: Readonly<Record<DiaryMonth, MonthOfDays>>;
  /** Committed: the earlier sentence that Today showed at launch, for as long as its day is unchanged. */
  recalled: ByDate<string>;

  /** Text that has been typed and not yet stored, valid or not. */
  drafts: ByDate<Readonly<Record<FieldId, string>>>;
  /** The id of the kept text that the field shows in the place of the sentence, for as long as that text exists. */
  keptInSentenceField: ByDate<string>;
  /** When a key was last typed on any day, by `Date.now()`. */
  lastKeyAt: number;
  /** The task that was last tapped to be edited, until its title is submitted. */
  editedTask: string | null;
  /** Changes that are shown but have not committed yet. Each is one transaction, and no two share a date. */
  pending: readonly Change[];
  /** What can be undone, oldest first. */
  history: readonly Undo[];
  /** Dates whose last write failed. */
  failing: readonly DiaryDate[];
  /** Whether any write is failing: of a day, the settings or the reminders. */
  isSaveFailing: boolean;

  settings: Settings;
  reminders: readonly Reminder[];
  permission: Permission;
}

export type DeviceTime = Pick<DiaryState, "today" | "isSmallHours">;

export function blankState({ today, isSmallHours }: DeviceTime, region: Region): DiaryState {
  return {
    today,
    shownDate: today,
    isSmallHours,
    region,
    summaries: [],
    unfinishedDates: [],
    months: { [monthOf(today)]: {} },
    recalled: {},
    drafts: {},
    keptInSentenceField: {},
    lastKeyAt: 0,
    editedTask: null,
    pending: [],
    history: [],
    failing: [],
    isSaveFailing: false,
    settings: { ...INITIAL_SETTINGS, weekStart: region.weekStart, lastOpenedDate: today },
    reminders: [],
    permission: "unasked",
  };
}

export function isDayLoaded(state: DiaryState, date: DiaryDate): boolean {
  return monthOf(date) in state.months;
}

/** The Today tab's date stays open if the zone moves west under it, so that a sentence can be finished. */
export function isFuture(state: DiaryState, date: DiaryDate): boolean {
  return date > state.today && date > state.shownDate;
}

/** Only a day that has been read may be edited, or a write could replace words that were never shown. */
export function isEditable(state: DiaryState, date: DiaryDate): boolean {
  return !isFuture(state, date) && isDayLoaded(state, date);
}

export function storedDay(state: DiaryState, date: DiaryDate): Day {
  return state.months[monthOf(date)]?.[date] ?? EMPTY_DAY;
}

export function pendingOn(state: DiaryState, date: DiaryDate): Change | undefined {
  return state.pending.find((change) => date in change);
}

/** Whether a day's sentence, score or tasks are waiting to be written. Kept text is no part of its entry. */
export function isEntryPending(state: DiaryState, date: DiaryDate): boolean {
  return Object.keys(pendingOn(state, date)?.[date] ?? {}).some((part) => part !== "kept");
}

/** A day as it will be once what is pending commits. Select one of its parts, since the object can be new each time. */
export function latestDay(state: DiaryState, date: DiaryDate): Day {
  const parts = pendingOn(state, date)?.[date];
  return parts ? { ...storedDay(state, date), ...parts } : storedDay(state, date);
}

export function without<Value>(record: Readonly<Record<string, Value>>, key: string): Record<string, Value> {
  const rest = { ...record };
  delete rest[key];
  return rest;
}
