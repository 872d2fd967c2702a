import { type DiaryDate, type DiaryMonth, monthOf, type Outline } from "@diary/core";
import type { StoreApi } from "zustand/vanilla";

import type { Day, DiaryData, MonthOfDays, Reminder, Settings } from "@/lib/data";
import type { Device, Permission } from "@/lib/device/types";

import type { Retrier } from "./retries";

export type ByDate<Value> = Readonly<Record<DiaryDate, Value>>;

export interface DiaryState {
  /** The device's date. */
  today: DiaryDate;
  /** The date on the Today tab. It catches up with `today` on focus, never under someone typing. */
  shownDate: DiaryDate;

  /** Committed: every entry without its words. All figures derive from this. */
  outline: Outline;
  /** Committed: the words of the months read so far. */
  months: Readonly<Record<DiaryMonth, MonthOfDays>>;

  /** The sentence field as typed, valid or not. */
  drafts: ByDate<string>;
  /** Task titles being typed, by task id or `NEW_TASK`. */
  titleDrafts: ByDate<Readonly<Record<string, string>>>;
  /** Valid changes that are due to be written and have not committed yet. */
  pending: ByDate<Partial<Day>>;
  /** Dates whose last write failed. */
  failing: ByDate<true>;
  /** The latest sentence commit of each date since launch. */
  commits: ByDate<"first" | "later">;

  settings: Settings;
  reminders: readonly Reminder[];
  permission: Permission;
}

/** What each group of actions works with. */
export interface Workings {
  store: StoreApi<DiaryState>;
  data: DiaryData;
  device: Device;
  writes: Retrier;
}

const NO_ENTRY: Day = { sentence: null, score: null, tasks: [] };

export function blankState(today: DiaryDate): DiaryState {
  return {
    today,
    shownDate: today,
    outline: [],
    months: { [monthOf(today)]: {} },
    drafts: {},
    titleDrafts: {},
    pending: {},
    failing: {},
    commits: {},
    settings: { theme: "system", weekStart: 0, onboarded: false, lastOpenedDate: today },
    reminders: [],
    permission: "unasked",
  };
}

export function isDayRead(state: DiaryState, date: DiaryDate): boolean {
  return monthOf(date) in state.months;
}

/** Only a day that has been read may be edited, or a write could replace words that were never shown. */
export function isEditable(state: DiaryState, date: DiaryDate): boolean {
  return date <= state.today && isDayRead(state, date);
}

export function storedDay(state: DiaryState, date: DiaryDate): Day {
  return state.months[monthOf(date)]?.[date] ?? NO_ENTRY;
}

/** A part of a day as it will be once what is pending commits. */
export function latest<Part extends keyof Day>(state: DiaryState, date: DiaryDate, part: Part): Day[Part] {
  const pending = state.pending[date]?.[part];
  return pending === undefined ? storedDay(state, date)[part] : pending;
}

export function without<Value>(record: Readonly<Record<string, Value>>, key: string): Record<string, Value> {
  const rest = { ...record };
  delete rest[key];
  return rest;
}
