import type { Settings } from "@diary/core";
import { createNanoEvents } from "nanoevents";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Device } from "@/lib/device/types";

import { type Backups, createBackups } from "@/lib/backup/backups";
import { type BookMaker, createBookMaker } from "@/lib/backup/book";
import { type Clock, createClock } from "./clock";
import type { ActionContext, DiaryEvents } from "./context";
import { createEditing, type Editing } from "@/lib/editing/editing";
import { deleteAll } from "./erase";
import { createExporter, type Exporter } from "@/lib/backup/export";
import { createImporter, type Importer } from "@/lib/import/import";
import { loadDiary } from "./loading";
import { createLock, type DiaryLock } from "@/lib/lock/lock";
import { createLookups, type Lookups } from "@/lib/search/lookups";
import { createMonths, type Months } from "./months";
import { createReminders, type Reminders } from "@/lib/reminders/reminders";
import { createRepair, type Repair } from "@/lib/backup/repair";
import { createUpkeep } from "@/lib/backup/upkeep";
import { createRetrier } from "@/lib/editing/retries";
import { createSearch, type Search } from "@/lib/search/search";
import { changeSettings } from "./settings";
import type { DiaryState } from "./store";

export interface Diary extends Editing, Clock, Exporter, BookMaker {
  store: StoreApi<DiaryState>;
  events: DiaryEvents;
  importer: Importer;
  months: Months;
  search: Search;
  lookups: Lookups;
  reminders: Reminders;
  lock: DiaryLock;
  repair: Repair;
  /** Null in a browser that has no folder picker. */
  backups: Backups | null;
  deleteAll(): Promise<void>;
  changeSettings(change: Partial<Settings>): void;
  finishFirstLaunch(options: { remind: boolean }): Promise<void>;
  /** Called on launch and on each return to the foreground. */
  resume(): void;
  /** Called when the app goes to the background. */
  suspend(): void;
}

export async function openDiary(device: Device, loading = loadDiary(device)): Promise<Diary> {
  const { data, state: initial } = await loading;
  const store = createStore<DiaryState>(() => initial);
  const events: DiaryEvents = createNanoEvents();
  const writes = createRetrier({ code: "save-failed" }, (isSaveFailing) => store.setState({ isSaveFailing }));

  const context: ActionContext = { store, data, device, writes, events };
  const editing = createEditing(context);
  const clock = createClock(context, editing);
  const reminders = createReminders(context);
  const importer = createImporter(context, editing, reminders);
  const backups = device.folders && createBackups(context, device.folders, reminders, importer);
  const search = createSearch(context);
  const upkeep = createUpkeep(context, editing, reminders, search, backups);
  const lock = createLock(context);
  lock.store.subscribe(({ isLocked }) => isLocked && device.exportFiles.closeShareSheet());

  return {
    ...editing,
    ...clock,
    ...createExporter(context, editing),
    ...createBookMaker(context, editing),
    store,
    events,
    months: createMonths(context),
    search,
    lookups: createLookups(context),
    importer,
    reminders,
    lock,
    repair: createRepair(context, editing, reminders),
    backups,
    deleteAll: () => deleteAll(context, editing, reminders),
    suspend: upkeep.leave,
    changeSettings: (change) => changeSettings(context, change),

    async finishFirstLaunch({ remind }) {
      await reminders.answerFirstLaunch(remind);
      changeSettings(context, { onboarded: true });
    },

    resume() {
      clock.turnUnlessTyping();
      const { today, settings, region, summaries } = store.getState();
      const current = device.region();
      if (JSON.stringify(current) !== JSON.stringify(region)) store.setState({ region: current });
      const entryCount = data.problem.getState() ? settings.entryCount : summaries.length;
      if (settings.lastOpenedDate !== today) changeSettings(context, { lastOpenedDate: today, entryCount });
      void reminders.reconcile();
      upkeep.arrive();
    },
  };
}
