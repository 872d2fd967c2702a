import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";
import type { Reminders } from "@/lib/reminders/reminders";

import type { ActionContext } from "./context";
import { reloadEmpty } from "./loading";
import { toast, toastStore } from "./toasts";

/** Removes every file of the app's own, and returns to First launch. */
export function deleteAll(context: ActionContext, editing: Editing, reminders: Reminders): Promise<void> {
  const { data, device, writes } = context;
  return reminders.exclusively(async () => {
    // Flushing empties the autosave timers, so that holding the retries holds every write.
    editing.flush();
    try {
      await writes.supersede(() => {
        device.exportFiles.clear();
        return data.erase();
      });
    } catch (error) {
      logFailure("Deleting the diary", error);
      return toast({ code: "delete-failed" });
    }
    toastStore.setState({ toasts: [] });
    reloadEmpty(context);
    device.folders?.forget();
  });
}
