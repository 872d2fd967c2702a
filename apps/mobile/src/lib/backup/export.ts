import { summaryOn } from "@diary/core";

import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import type { Editing } from "@/lib/editing/editing";
import { composeExport } from "./export-text";
import { isStorageFull } from "@/lib/diary/open-failure";
import { changeSettings } from "@/lib/diary/settings";
import type { DiaryState } from "@/lib/diary/store";
import { toast } from "@/lib/diary/toasts";

const ENTRIES_BETWEEN_OFFERS = 30;

export type BackupToast = { code: "export-failed" | "export-storage-full" | "set-aside-failed" };

export interface Exporter {
  /** Tells whether a file was handed to the system, which doesn't say what became of it. */
  exportJson(): Promise<boolean>;
  dismissExportOffer(): void;
}

export function isExportDue({ summaries, settings, today }: DiaryState): boolean {
  if (summaries.length - settings.exportOfferBase < ENTRIES_BETWEEN_OFFERS) return false;
  return summaryOn(summaries, today)?.hasSentence ?? false;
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
        const json = await composeExport(data, state, exportedAt);
        await device.exportFiles.share(`one-sentence-diary-${state.today}.json`, json);
      } catch (error) {
        logFailure("Exporting", error);
        toast({ code: isStorageFull(error) ? "export-storage-full" : "export-failed" });
        return false;
      }
      changeSettings(context, { lastExportAt: exportedAt, exportOfferBase: state.summaries.length });
      return true;
    },

    dismissExportOffer: () => changeSettings(context, { exportOfferBase: store.getState().summaries.length }),
  };
}
