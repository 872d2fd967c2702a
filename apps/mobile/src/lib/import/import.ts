import { createStore, type StoreApi } from "zustand/vanilla";

import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import type { Editing } from "@/lib/editing/editing";
import type { ImportJob, startImport } from "./import-job";
import type { Reminders } from "@/lib/reminders/reminders";
import { toast } from "@/lib/diary/toasts";

export type ImportToast =
  { code: "file-not-opened" | "settings-restored" } | { code: "imported"; days: number };

export interface Importer {
  /** The import of the file that was chosen last, until its page is left. */
  current: StoreApi<ImportJob | null>;
  /** Opens the file chooser, and starts reading. Tells whether a file was chosen. */
  choose(): Promise<boolean>;
  close(): void;
}

export function createImporter(context: ActionContext, editing: Editing, reminders: Reminders): Importer {
  const current = createStore<ImportJob | null>(() => null);

  function replace(job: ImportJob | null): void {
    current.getState()?.cancel();
    current.setState(job, true);
  }

  return {
    current,
    close: () => replace(null),

    async choose() {
      try {
        const choosing = context.device.pickFile();
        // The readers and their libraries load while the chooser opens, rather than at launch.
        // eslint-disable-next-line @typescript-eslint/no-require-imports
        const loaded = require("./import-job") as { startImport: typeof startImport };
        const file = await choosing;
        if (!file) return false;
        replace(loaded.startImport(context, editing, reminders, file));
        return true;
      } catch (error) {
        logFailure("Choosing a file", error);
        toast({ code: "file-not-opened" });
        return false;
      }
    },
  };
}
