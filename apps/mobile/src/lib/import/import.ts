import { createStore, type StoreApi } from "zustand/vanilla";

import type { PickedFile } from "@/lib/device/file-picker/types";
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
  /** Starts reading a file that is at hand. */
  open(file: PickedFile): void;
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

  function open(file: PickedFile): void {
    // The readers and their libraries load now, rather than at launch.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const loaded = require("./import-job") as { startImport: typeof startImport };
    replace(loaded.startImport(context, editing, reminders, file));
  }

  return {
    current,
    open,
    close: () => replace(null),

    async choose() {
      try {
        const file = await context.device.pickFile();
        if (file) open(file);
        return file !== null;
      } catch (error) {
        logFailure("Choosing a file", error);
        toast({ code: "file-not-opened" });
        return false;
      }
    },
  };
}
