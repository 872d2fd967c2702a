import { logFailure } from "@/lib/log";

import type { ActionContext } from "./context";
import type { Editing } from "@/lib/editing/editing";
import { reloadEmpty } from "./loading";
import type { Reminders } from "@/lib/reminders/reminders";
import { type Toast, toast, toastStore } from "./toasts";

/** The two ways back to First launch. */
export interface Eraser {
  deleteAll(): Promise<void>;
  /** Sets a damaged file aside, where it stays until Delete all. */
  startAgain(): Promise<void>;
}

export function createEraser(context: ActionContext, editing: Editing, reminders: Reminders): Eraser {
  const { data, device, writes } = context;

  function leaveDiary(dispose: () => Promise<void>, complaint: Toast): Promise<void> {
    return reminders.exclusively(async () => {
      // Flushing empties the autosave timers, so that holding the retries holds every write.
      editing.flush();
      try {
        await writes.supersede(dispose);
      } catch (error) {
        logFailure("Leaving the diary", error);
        return toast(complaint);
      }
      toastStore.setState({ toasts: [] });
      reloadEmpty(context);
    });
  }

  function erase(): Promise<void> {
    device.exportFiles.clear();
    return data.erase();
  }

  return {
    deleteAll: () => leaveDiary(erase, { code: "delete-failed" }),
    startAgain: () => leaveDiary(data.setAside, { code: "set-aside-failed" }),
  };
}
