import type { ProgressCallback } from "@diary/core/import";

import type { ActionContext } from "@/lib/diary/context";
import { reload } from "@/lib/diary/loading";
import { changeSettings } from "@/lib/diary/settings";
import { stampsNow } from "@/lib/diary/stamps";
import type { Editing } from "@/lib/editing/editing";
import type { Reminders } from "@/lib/reminders/reminders";

import type { LastImport } from "./import";
import { type ImportPlan, preferencesAfter } from "./import-plan";
import { undoDays, undoPreferences } from "./import-undo";

/** How long the work may hold the screen before it lets a frame through. */
const SLICE_MS = 100;

export interface ImportContext extends ActionContext {
  editing: Editing;
  reminders: Reminders;
}

/** Pauses long work now and then, so that the screen can draw. */
export function pausingToDraw(onPause?: (done: number) => void): ProgressCallback {
  let drawnAt = Date.now();
  return (done) => {
    if (Date.now() - drawnAt < SLICE_MS) return;
    onPause?.(done);
    return new Promise((resolve) => setTimeout(resolve, 0)).then(() => void (drawnAt = Date.now()));
  };
}

/** A reload would drop whatever is still unsaved. */
export async function saveTyping({ editing, writes }: ImportContext): Promise<void> {
  editing.flush();
  if (!(await writes.settle())) throw new Error("An earlier change is not saved.");
}

export async function writePlan(
  context: ImportContext,
  plan: ImportPlan,
  onProgress: ProgressCallback,
): Promise<LastImport> {
  const { store, data, device } = context;
  const { merge } = plan;
  const { settings, reminders } = store.getState();
  const after = preferencesAfter(store.getState(), plan);
  // Editing on from the old state would write over what has just changed.
  const showStored = (): Promise<void> => reload(context).catch(device.restart);

  await data.writeSettings({ ...settings, isImporting: true });
  try {
    const stamps = stampsNow(device);
    await data.writeImport({ merge, stamps, ...after }, onProgress);
  } catch (error) {
    changeSettings(context, { isImporting: false });
    throw error;
  }
  await showStored();

  return {
    async takeBack() {
      await saveTyping(context);
      const editedDays = await undoDays(context, merge.changed, pausingToDraw());
      await undoPreferences(context, { settings, reminders }, after).finally(showStored);
      return editedDays;
    },
  };
}
