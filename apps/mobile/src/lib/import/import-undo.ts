import { type Day, type DiaryDate, EMPTY_DAY, type Settings, stepOf, undoingChange } from "@diary/core";
import { forEachWithProgress, type Merge, type MergedDay, type ProgressCallback } from "@diary/core/import";

import type { ActionContext } from "@/lib/diary/context";
import { stampsNow } from "@/lib/diary/stamps";

import { type Preferences, timesOf } from "./import-plan";

/** Equal for days that read the same. */
function wordsOf({ sentence, score, tasks, kept }: MergedDay): string {
  return JSON.stringify([sentence, score, tasks.map(({ title }) => title), kept.map(({ text }) => text)]);
}

/** Takes back what an import did to days, in one transaction. Returns how many stay, as they were edited since. */
export async function undoDays(
  { data, device }: ActionContext,
  changed: Merge["changed"],
  onProgress: ProgressCallback,
): Promise<number> {
  const stored = await data.readDays(
    changed.map(({ date }) => date),
    onProgress,
  );
  const stamps = stampsNow(device);
  const undone: Record<DiaryDate, Day> = {};
  let edited = 0;
  await forEachWithProgress(changed, onProgress, ({ date, before, after }) => {
    const day = stored[date] ?? EMPTY_DAY;
    if (wordsOf(day) === wordsOf(after)) {
      const step = stepOf({ [date]: day }, () => before);
      undone[date] = { ...day, ...undoingChange(step, () => day, stamps)[date] };
    } else if (wordsOf(day) !== wordsOf(before)) edited++;
  });
  await data.writeDays(undone, ["sentence", "score", "tasks", "kept"]);
  return edited;
}

/** The same for settings and reminders. First launch stays answered. */
export async function undoPreferences(
  { store, data }: ActionContext,
  before: Preferences,
  after: Preferences,
): Promise<void> {
  const { settings, reminders } = store.getState();
  const untouched = Object.entries(before.settings).filter(
    ([name]) => settings[name as keyof Settings] === after.settings[name as keyof Settings],
  );
  await data.writeSettings({ ...settings, ...Object.fromEntries(untouched), onboarded: true });
  if (timesOf(reminders) === timesOf(after.reminders)) await data.writeReminders(before.reminders);
}
