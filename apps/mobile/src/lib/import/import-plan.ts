import { MOST_REMINDERS, type Reminder, type Settings } from "@diary/core";
import {
  type Answers,
  type ImportedDiary,
  type Merge,
  mergeDays,
  type ProgressCallback,
  progressOfStep,
} from "@diary/core/import";

import type { ActionContext } from "@/lib/diary/context";
import { stampsNow } from "@/lib/diary/stamps";
import type { DiaryState } from "@/lib/diary/store";

export interface ImportPlan {
  diary: ImportedDiary;
  merge: Merge;
  /** The file has other settings or reminders than a diary that is in use, so the diarist chooses. */
  offersSettings: boolean;
  takesSettings: boolean;
  /** Taking them makes a difference that can be seen. */
  restoresSettings: boolean;
  hasChanges: boolean;
}

export interface Preferences {
  settings: Settings;
  reminders: readonly Reminder[];
}

function withOthers(ours: readonly Reminder[], theirs: readonly Reminder[]): Reminder[] {
  const isOurs = (other: Reminder): boolean =>
    ours.some(({ id, hour, minute }) => id === other.id || (hour === other.hour && minute === other.minute));
  return [...ours, ...theirs.filter((each) => !isOurs(each))].slice(0, MOST_REMINDERS);
}

/** The lock is never in a file. */
export function preferencesAfter(
  { settings, reminders, summaries }: DiaryState,
  { diary: { backup }, merge, takesSettings }: Pick<ImportPlan, "diary" | "merge" | "takesSettings">,
): Preferences {
  const done = { onboarded: true, isImporting: false };
  if (!backup || !takesSettings) return { settings: { ...settings, ...done }, reminders };
  const restored = { ...settings, ...backup.settings, ...done };
  if (summaries.length > 0) return { settings: restored, reminders: withOthers(reminders, backup.reminders) };
  // The file is then an export of all that the diary holds.
  const lastExport = { lastExportAt: backup.exportedAt, exportOfferBase: merge.dayEntries.length };
  return { settings: { ...restored, ...lastExport }, reminders: backup.reminders };
}

/** Equal for lists of reminders that look the same. */
export function timesOf(reminders: readonly Reminder[]): string {
  return JSON.stringify(reminders.map(({ hour, minute, enabled }) => [hour, minute, enabled]).sort());
}

function asShown({
  settings: { theme, language, weekStart, showOnThisDay },
  reminders,
}: Preferences): string {
  return [theme, language, weekStart, showOnThisDay, timesOf(reminders)].join();
}

export async function planImport(
  { store, data, device }: ActionContext,
  diary: ImportedDiary,
  { withSettings }: Answers,
  onProgress: ProgressCallback,
): Promise<ImportPlan> {
  const dates = diary.days.map(({ date }) => date);
  const stored = await data.readDays(dates, progressOfStep(onProgress, 0, 0.6));
  const stamps = stampsNow(device);
  const merge = await mergeDays(diary.days, stored, stamps, progressOfStep(onProgress, 0.6, 1));

  const state = store.getState();
  const isEmpty = state.summaries.length === 0;
  const differs = asShown(preferencesAfter(state, { diary, merge, takesSettings: true })) !== asShown(state);
  const takesSettings = isEmpty || (withSettings ?? diary.days.length > state.summaries.length);
  const restoresSettings = differs && takesSettings;
  return {
    diary,
    merge,
    offersSettings: differs && !isEmpty,
    takesSettings,
    restoresSettings,
    hasChanges: restoresSettings || merge.changed.length > 0,
  };
}
