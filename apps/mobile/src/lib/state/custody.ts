import type { Reminders } from "./reminders";
import { blankState, type Workings } from "./store";
import { toast, toastStore } from "./toasts";

const EXPORT_FORMAT = { format: "one-sentence-diary", version: 1 };

/** Taking the whole diary out, and destroying it. */
export interface Custody {
  exportJson(): Promise<void>;
  deleteAll(): Promise<void>;
}

export function createCustody(
  { store, data, device, writes }: Workings,
  reminders: Reminders,
  flush: () => void,
): Custody {
  async function erase(): Promise<void> {
    // Flushing empties the autosave timers, so that holding the retries holds every write.
    flush();
    try {
      device.exportFiles.clear();
      await writes.supersede(data.erase);
    } catch {
      return toast("Couldn't delete your data. Your diary is unchanged.");
    }
    const { today, permission } = store.getState();
    store.setState({ ...blankState(today), permission });
    // An Undo would bring words back.
    toastStore.setState({ toasts: [] });
    await device.scheduler
      .cancelAll()
      .catch(() => toast("Couldn't cancel your reminders. Reopen the app to stop them."));
  }

  return {
    async exportJson() {
      flush();
      if (!(await writes.settle())) return toast("Couldn't export: your latest changes aren't saved yet");
      try {
        const file = {
          ...EXPORT_FORMAT,
          exportedAt: new Date().toISOString(),
          ...(await data.readSnapshot()),
        };
        const name = `one-sentence-diary-${store.getState().today}.json`;
        await device.exportFiles.share(name, JSON.stringify(file, null, 2));
      } catch {
        toast("Couldn't export your diary");
      }
    },

    deleteAll: () => reminders.exclusively(erase),
  };
}
