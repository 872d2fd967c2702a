import { dateInZone, type DiaryDate, monthOf } from "@diary/core";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type DiaryData, NewerDiaryError, openDiaryData, type Settings } from "@/lib/data";
import type { Device } from "@/lib/device/types";

import { createCustody, type Custody } from "./custody";
import { createDays, type Days } from "./days";
import { createReminders, EVENING, type Reminders } from "./reminders";
import { createRetrier } from "./retries";
import { createSentences, type Sentences } from "./sentences";
import { blankState, type DiaryState, type Workings } from "./store";
import { createTasks, type Tasks } from "./tasks";

export interface Diary extends Custody {
  store: StoreApi<DiaryState>;
  days: Days;
  sentences: Sentences;
  tasks: Tasks;
  reminders: Reminders;
  changeSettings(change: Partial<Settings>): void;
  finishFirstLaunch(options: { remind: boolean }): Promise<void>;
  /** Saves all that is typed, now. Called on leaving an editor or the app. */
  flush(): void;
  /** Notices a new date without moving the Today tab forward. */
  readClock(): void;
  /** Moves the Today tab to the device's date. */
  turnToToday(): void;
  /** Called on launch and on each return to the foreground. */
  resume(): void;
}

export type OpeningFault = "newer" | "in-use" | "unreadable";

export function openingFault(error: unknown): OpeningFault {
  if (error instanceof NewerDiaryError) return "newer";
  // The browser gives the database file to one tab at a time.
  return /NoModificationAllowedError|Access Handle/.test(String(error)) ? "in-use" : "unreadable";
}

export async function openDiary(device: Device): Promise<Diary> {
  const currentDate = (): DiaryDate => dateInZone(Date.now(), device.timeZone());
  const data: DiaryData = await openDiaryData();
  const blank = blankState(currentDate());
  const month = monthOf(blank.today);
  const stored = await data.readOverview(month);
  const store = createStore<DiaryState>(() => ({
    ...blank,
    outline: stored.outline,
    months: { [month]: stored.days },
    reminders: stored.reminders,
    settings: stored.settings ?? blank.settings,
  }));

  const writes = createRetrier("Couldn't save, retrying");
  const workings: Workings = { store, data, device, writes };
  const days = createDays(workings, (...commit) => sentences.committed(...commit));
  const sentences: Sentences = createSentences(workings, days);
  const tasks = createTasks(workings, days);
  const reminders = createReminders(workings);

  function flush(): void {
    sentences.flush();
    tasks.flush();
    // The system may suspend the app before a back-off ends.
    void writes.settle();
  }

  function changeSettings(change: Partial<Settings>): void {
    store.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
    writes.run("settings", () => data.writeSettings(store.getState().settings));
  }

  function readClock(): void {
    const today = currentDate();
    if (today !== store.getState().today) store.setState({ today });
  }

  function turnToToday(): void {
    readClock();
    const { today, shownDate } = store.getState();
    if (shownDate === today) return;
    flush();
    store.setState({ shownDate: today });
  }

  return {
    ...createCustody(workings, reminders, flush),
    store,
    days,
    sentences,
    tasks,
    reminders,
    changeSettings,
    flush,
    readClock,
    turnToToday,

    async finishFirstLaunch({ remind }) {
      if (remind) await reminders.add(EVENING);
      changeSettings({ onboarded: true });
    },

    resume() {
      turnToToday();
      const { today, settings } = store.getState();
      if (settings.lastOpenedDate !== today) changeSettings({ lastOpenedDate: today });
      void reminders.reconcile();
    },
  };
}
