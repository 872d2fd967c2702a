import type { ActionContext } from "@/lib/diary/context";
import { changeSettings } from "@/lib/diary/settings";
import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";
import type { Reminders } from "@/lib/reminders/reminders";
import type { Search } from "@/lib/search/search";

import type { Backups } from "./backups";

/** A save waits for a copy that is under way, so none starts this soon after arriving or after a key. */
const QUIET_MS = 3000;

/** Decides when the spare copy and the backups are made. */
interface Upkeep {
  /** Called on launch and on each return to the foreground. */
  arrive(): void;
  /** Called when the app goes to the background. */
  leave(): void;
}

export function createUpkeep(
  context: ActionContext,
  editing: Editing,
  { exclusively }: Reminders,
  search: Search,
  backups: Backups | null,
): Upkeep {
  const { store, data, events, writes } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hasDiary = (): boolean => store.getState().settings.onboarded && !data.problem.getState();
  /** Changes with every key, in a day or in the search field. */
  const lastTyped = (): string => `${store.getState().lastKeyAt} ${search.store.getState().query}`;

  async function countEntries(): Promise<void> {
    await writes.settle();
    const { summaries, settings } = store.getState();
    if (hasDiary() && settings.entryCount !== summaries.length)
      changeSettings(context, { entryCount: summaries.length });
  }

  async function makeCopies(): Promise<void> {
    if (!hasDiary()) return;
    await data.refreshSpare().catch((error: unknown) => logFailure("Checking the diary", error));
    await backups?.update();
  }

  function arrive(): void {
    const typed = lastTyped();
    clearTimeout(timer);
    const own = setTimeout(() => void copyIfQuiet(), QUIET_MS);
    timer = own;

    async function copyIfQuiet(): Promise<void> {
      // An import that is under way ends by arriving again, and its last page should not wait behind a copy.
      await exclusively(() => Promise.resolve());
      if (timer !== own) return;
      return lastTyped() === typed ? makeCopies() : arrive();
    }
  }

  events.on("reload", arrive);

  return {
    arrive,

    // Nothing here may wait for a timer, as Android stops them in the background.
    leave() {
      editing.flush();
      void exclusively(countEntries);
      void backups?.update();
    },
  };
}
