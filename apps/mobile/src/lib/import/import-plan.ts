import type { Reminder, Settings } from "@diary/core";
import {
  type ImportedDiary,
  type Merge,
  mergeDays,
  type ProgressCallback,
  progressOfStep,
} from "@diary/core/import";

import type { ActionContext } from "@/lib/diary/context";
import type { DiaryState } from "@/lib/diary/store";

export interface ImportPlan {
  diary: ImportedDiary;
  merge: Merge;
  /** The file's settings and reminders will replace ours. */
  restoresSettings: boolean;
  hasChanges: boolean;
}

interface Preferences {
  settings: Settings;
  reminders: readonly Reminder[];
}

/** Only a diary without entries takes its settings and reminders from a file. The lock is never in a file. */
export function preferencesAfter(
  { settings, reminders, summaries }: DiaryState,
  { diary: { backup }, merge }: Pick<ImportPlan, "diary" | "merge">,
): Preferences {
  if (!backup || summaries.length > 0) return { settings: { ...settings, onboarded: true }, reminders };
  const lastExport = { lastExportAt: backup.exportedAt, exportOfferBase: merge.dayEntries.length };
  return {
    settings: { ...settings, ...backup.settings, ...lastExport, onboarded: true },
    reminders: backup.reminders,
  };
}

function asShown({ settings: { theme, weekStart, showOnThisDay }, reminders }: Preferences): string {
  const times = reminders.map(({ hour, minute, enabled }) => [hour, minute, enabled]).sort();
  return JSON.stringify([theme, weekStart, showOnThisDay, times]);
}

export async function planImport(
  { store, data, device }: ActionContext,
  diary: ImportedDiary,
  onProgress: ProgressCallback,
): Promise<ImportPlan> {
  const stored = await data.readOverlap(diary.days, progressOfStep(onProgress, 0, 0.6));
  const stamps = { now: new Date().toISOString(), newId: device.newId };
  const merge = await mergeDays(diary.days, stored, stamps, progressOfStep(onProgress, 0.6, 1));
  const state = store.getState();
  const restoresSettings = asShown(preferencesAfter(state, { diary, merge })) !== asShown(state);
  return {
    diary,
    merge,
    restoresSettings,
    hasChanges: restoresSettings || merge.counts.new + merge.counts.addedTo > 0,
  };
}
