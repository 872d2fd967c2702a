import {
  type Day,
  type DaySummaries,
  type DiaryDate,
  type DiaryMonth,
  EMPTY_DAY,
  type Labels,
  labelsFor,
  monthOf,
  type MonthOfDays,
  type Region,
  type Reminder,
  type Settings,
} from "@diary/core";

import type { Permission } from "@/lib/device/scheduler.types";

export type ByDate<Value> = Readonly<Record<DiaryDate, Value>>;

/** A field's text as typed, valid or not. */
export interface Draft {
  text: string;
  /** The kept text that holds a copy for as long as the draft is not saved. */
  keptId: string;
}

export interface DiaryState {
  /** The device's date. */
  today: DiaryDate;
  /** The date on the Today tab. It catches up with `today` on focus, never under someone typing. */
  shownDate: DiaryDate;
  /** Whether it is so soon after midnight that the diarist may still mean yesterday. */
  isSmallHours: boolean;
  labels: Labels;

  /** Committed: every entry without its words. All figures derive from this. */
  summaries: DaySummaries;
  /** Committed: the dates that have unfinished text, oldest first. */
  unfinishedDates: readonly DiaryDate[];
  /** Committed: the words of the months read so far. */
  months: Readonly<Record<DiaryMonth, MonthOfDays>>;

  /** The sentence fields that have been typed in. */
  drafts: ByDate<Draft>;
  /** Task titles being typed, by task id or `NEW_TASK`. */
  titleDrafts: ByDate<Readonly<Record<string, Draft>>>;
  /** The task that was last tapped to be edited, until its title is submitted. */
  editedTask: string | null;
  /** Valid changes that are due to be written and have not committed yet. */
  pending: ByDate<Partial<Day>>;
  /** Dates whose last write failed. */
  failing: ByDate<true>;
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
    labels: labelsFor(region),
    summaries: [],
    unfinishedDates: [],
    months: { [monthOf(today)]: {} },
    drafts: {},
    titleDrafts: {},
    editedTask: null,
    pending: {},
    failing: {},
    isSaveFailing: false,
    settings: {
      theme: "system",
      weekStart: region.weekStart,
      onboarded: false,
      lastOpenedDate: today,
      showOnThisDay: true,
      lock: false,
      lastExportAt: null,
      exportOfferBase: 0,
    },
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
