import { type DiaryDate, shiftDate, summaryOn } from "@diary/core";

import { isStorageFull, UnusableFileError } from "@/lib/data";
import type { ActionContext } from "@/lib/diary/context";
import { changeSettings } from "@/lib/diary/settings";
import type { DiaryState } from "@/lib/diary/store";
import { toast } from "@/lib/diary/toasts";
import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";

import { composeExport, yearsOf } from "./export-text";

const ENTRIES_BEFORE_OFFER = 14;
const DAYS_BEFORE_OFFER = 60;
const ENTRIES_AFTER_NOT_NOW = 30;

export type BackupToast =
  | { code: "export-failed" | "export-storage-full" | "repair-failed" | "repair-storage-full" }
  | { code: "folder-not-opened" | "backed-up" | "backup-failed" }
  | { code: "repaired"; days: number; spareDate: DiaryDate | null };

export interface Exporter {
  /** Tells whether a file was handed to the system, which doesn't say what became of it. */
  exportJson(): Promise<boolean>;
  dismissExportOffer(): void;
}

/** Whether so much exists only on this device that Today should say so. */
export function isExportDue({ summaries, settings, today }: DiaryState): boolean {
  if (settings.backupFolder || summaries.length < settings.exportOfferFrom) return false;
  if (!summaryOn(summaries, today)?.hasSentence) return false;
  if (summaries.length - settings.exportOfferBase >= ENTRIES_BEFORE_OFFER) return true;
  // A timestamp sorts just after its date.
  return (settings.lastExportAt ?? summaries[0]?.date ?? today) < shiftDate(today, 1 - DAYS_BEFORE_OFFER);
}

export function createExporter(context: ActionContext, editing: Editing): Exporter {
  const { store, data, device, writes } = context;
  return {
    async exportJson() {
      editing.flush();
      await writes.settle();
      const state = store.getState();
      const exportedAt = new Date().toISOString();
      try {
        const json = await composeExport(data.readYears, state, exportedAt).catch(async (error: unknown) => {
          if (!(error instanceof UnusableFileError)) throw error;
          return composeExport(yearsOf((await data.salvage()).rows), state, exportedAt);
        });
        await device.exportFiles.share(`one-sentence-diary-${state.today}.json`, json);
      } catch (error) {
        logFailure("Exporting", error);
        toast({ code: isStorageFull(error) ? "export-storage-full" : "export-failed" });
        return false;
      }
      const exportOfferBase = state.summaries.length;
      changeSettings(context, { lastExportAt: exportedAt, exportOfferBase, exportOfferFrom: 0 });
      return true;
    },

    dismissExportOffer: () =>
      changeSettings(context, { exportOfferFrom: store.getState().summaries.length + ENTRIES_AFTER_NOT_NOW }),
  };
}
