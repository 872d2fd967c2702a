import { createStore, type StoreApi } from "zustand/vanilla";

import type { PickedFile } from "@/lib/device/file-picker/types";
import type { ActionContext } from "@/lib/diary/context";
import { changeSettings } from "@/lib/diary/settings";
import { toast } from "@/lib/diary/toasts";
import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";
import type { Reminders } from "@/lib/reminders/reminders";

import type { ImportJob } from "./import-job";
import { loadImportJob } from "./load-job";

export type ImportToast =
  | { code: "file-not-opened" | "import-interrupted" | "import-not-undone" }
  | { code: "import-undone"; editedDays: number };

/** An import that has been written. */
export interface LastImport {
  /** Resolves to the number of days that stay, because they were edited since. */
  takeBack(): Promise<number>;
}

export interface Importer {
  /** The import of the file that was chosen last, until its page is left. */
  current: StoreApi<ImportJob | null>;
  /** What `undo` would take back. */
  last: StoreApi<LastImport | null>;
  /** Starts reading a file that is at hand. */
  open(file: PickedFile): void;
  /** Opens the file chooser, and starts reading. Tells whether a file was chosen. */
  choose(): Promise<boolean>;
  close(): void;
  undo(): Promise<void>;
}

export function createImporter(context: ActionContext, editing: Editing, reminders: Reminders): Importer {
  const current = createStore<ImportJob | null>(() => null);
  const last = createStore<LastImport | null>(() => null);
  // The next import, a repair and Delete all each end the offer.
  context.events.on("reload", () => last.setState(null, true));

  if (context.store.getState().settings.isImporting) {
    toast({ code: "import-interrupted" });
    changeSettings(context, { isImporting: false });
  }

  function replace(job: ImportJob | null): void {
    current.getState()?.cancel();
    current.setState(job, true);
  }

  async function start(picking: Promise<PickedFile | null> | PickedFile): Promise<boolean> {
    try {
      const [file, { startImport }] = await Promise.all([picking, loadImportJob()]);
      if (file)
        replace(startImport({ ...context, editing, reminders }, file, (done) => last.setState(done, true)));
      return file !== null;
    } catch (error) {
      logFailure("Choosing a file", error);
      toast({ code: "file-not-opened" });
      return false;
    }
  }

  return {
    current,
    last,
    open: (file) => void start(file),
    choose: () => start(context.device.pickFile()),
    close: () => replace(null),

    undo: () =>
      reminders.exclusively(async () => {
        try {
          const editedDays = await last.getState()?.takeBack();
          if (editedDays === undefined) return;
          replace(null);
          toast({ code: "import-undone", editedDays });
        } catch (error) {
          logFailure("Undoing an import", error);
          toast({ code: "import-not-undone" });
        }
      }),
  };
}
