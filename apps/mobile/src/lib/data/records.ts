import type { DiaryDate, WeekStart } from "@diary/core";

export interface DoneTask {
  id: string;
  title: string;
  createdAt: string;
}

export interface Day {
  sentence: string | null;
  score: number | null;
  tasks: readonly DoneTask[];
}

/** The entries of one month. A date that is absent has no entry. */
export type MonthOfDays = Readonly<Record<DiaryDate, Day>>;

export interface ClockTime {
  hour: number;
  minute: number;
}

export interface Reminder extends ClockTime {
  id: string;
  enabled: boolean;
  notificationId: string | null;
}

export type ThemeChoice = "system" | "light" | "dark";

export interface Settings {
  theme: ThemeChoice;
  weekStart: WeekStart;
  onboarded: boolean;
  lastOpenedDate: DiaryDate;
}

/** Every field of every row. */
export interface Snapshot {
  dayEntries: {
    date: DiaryDate;
    sentence: string | null;
    score: number | null;
    createdAt: string;
    updatedAt: string;
  }[];
  tasks: (DoneTask & { date: DiaryDate; position: number })[];
  reminders: Reminder[];
  settings: Settings | null;
}
