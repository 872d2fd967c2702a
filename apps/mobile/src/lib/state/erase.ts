import { logFailure } from "@/lib/log";

import type { ActionContext } from "./context";
import type { Editing } from "./editing";
import { reload } from "./loading";
import type { Reminders } from "./reminders";
import { toast, toastStore } from "./toasts";

export interface Eraser {
  deleteAll(): Promise<void>;
}

export function createEraser(context: ActionContext, editing: Editing, reminders: Reminders): Eraser {
  const { data, device, writes } = context;

  async function erase(): Promise<void> {
    // Flushing empties the autosave timers, so that holding the retries holds every write.
    editing.flush();
    try {
      device.exportFiles.clear();
      await writes.supersede(data.erase);
    } catch (error) {
      logFailure("Erasing", error);
      return toast("Couldn't delete your data. Your diary is unchanged.");
    }
    await reload(context);
    // An Undo would bring words back.
    toastStore.setState({ toasts: [] });
    await device.scheduler
      .cancelAll()
      .catch(() => toast("Couldn't cancel your reminders. Reopen the app to stop them."));
  }

  return { deleteAll: () => reminders.exclusively(erase) };
}
