import type { DiaryDate } from "@diary/core";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type FileProblem, isStorageFull, type LostPreferences } from "@/lib/data";
import type { ActionContext } from "@/lib/diary/context";
import { reload } from "@/lib/diary/loading";
import { toast } from "@/lib/diary/toasts";
import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";
import type { Reminders } from "@/lib/reminders/reminders";

import { pendingDates, withPending } from "./pending-rows";

export interface RepairReport extends LostPreferences {
  wholeDays: number;
  /** The days that lost a part, or all, in order. */
  lostDates: DiaryDate[];
  /** How many more are gone, whose dates nothing records. */
  unnamedDays: number;
  /** Even that count may be short. */
  mayBeMore: boolean;
  /** The day of the spare copy that filled in, if one did. */
  spareDate: DiaryDate | null;
}

interface RepairState {
  /** While there is one, the Repair page takes the place of every screen. */
  problem: FileProblem | null;
  /** Of the repair that has just ended, until it is dismissed. */
  report: RepairReport | null;
}

export interface Repair {
  store: StoreApi<RepairState>;
  run(): Promise<void>;
  dismissReport(): void;
}

export function hasLosses(report: RepairReport): boolean {
  const { lostDates, unnamedDays, mayBeMore, areSettingsLost, areRemindersLost } = report;
  return lostDates.length + unnamedDays > 0 || mayBeMore || areSettingsLost || areRemindersLost;
}

export function createRepair(context: ActionContext, editing: Editing, reminders: Reminders): Repair {
  const { data, device, events, writes } = context;
  const store = createStore<RepairState>(() => ({ problem: data.problem.getState(), report: null }));
  // It outlasts the file until the store is read afresh too, or the old screens would come back for a moment.
  data.problem.subscribe((problem) => problem && store.setState({ problem }));
  events.on("reload", () => store.setState({ problem: data.problem.getState(), report: null }));

  async function rebuild(): Promise<RepairReport> {
    const { rows, lostDates, mayBeMore, ...rest } = await data.salvage();
    const state = context.store.getState();
    const { settings, summaries } = state;
    const typed = pendingDates(state);
    const whole = withPending(rows, state, typed, new Date().toISOString());
    const visit = { lastOpenedDate: state.today, entryCount: whole.dayEntries.length };
    await data.replaceFile({ ...whole, settings: { ...settings, ...visit }, reminders: state.reminders });

    const lost = new Set(lostDates.filter((date) => !typed.includes(date)));
    const known = new Set([...rows.dayEntries.map(({ date }) => date), ...lostDates]).size;
    return {
      ...rest,
      wholeDays: whole.dayEntries.filter(({ date }) => !lost.has(date)).length,
      lostDates: [...lost],
      unnamedDays: mayBeMore ? Math.max(0, (summaries.length || settings.entryCount) - known) : 0,
      mayBeMore: mayBeMore && !rest.spareDate,
    };
  }

  async function run(): Promise<void> {
    let report!: RepairReport;
    editing.flush();
    try {
      await writes.supersede(async () => void (report = await rebuild()));
    } catch (error) {
      logFailure("Repairing", error);
      return toast({ code: isStorageFull(error) ? "repair-storage-full" : "repair-failed" });
    }
    await reload(context).catch(device.restart);
    store.setState({ report });
    if (!hasLosses(report)) toast({ code: "repaired", days: report.wholeDays, spareDate: report.spareDate });
  }

  return {
    store,
    run: () => reminders.exclusively(run),
    dismissReport: () => store.setState({ report: null }),
  };
}
