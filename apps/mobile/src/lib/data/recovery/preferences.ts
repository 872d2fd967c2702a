import { MOST_REMINDERS, type Reminder, type Settings } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import { readSettings } from "@/lib/data/reads";
import type { Source } from "@/lib/data/rows";

import { isToken, isUpTo } from "./fields";
import { isTableSound } from "./salvage";
import { tryRows, unreadable } from "./scan";
import { readSpare } from "./spare";

/** Neither the diary nor its spare copy could vouch for these. */
export interface LostPreferences {
  areSettingsLost: boolean;
  areRemindersLost: boolean;
}

interface Preferences extends LostPreferences {
  settings: Partial<Settings>;
  reminders: Reminder[];
}

const REMINDERS: Source = { from: "Reminder", columns: ["id", "hour", "minute", "enabled"] };

const minuteOfDay = ({ hour, minute }: Reminder): number => hour * 60 + minute;

async function readPreferences(db: SQLiteDatabase): Promise<Preferences> {
  const settings = await readSettings(db).catch(unreadable);
  const reminders = (await tryRows<Reminder>(db, REMINDERS, "true")) ?? [];
  return {
    settings: settings ?? {},
    reminders: reminders
      .filter(({ id, hour, minute }) => isToken(id) && isUpTo(23, hour) && isUpTo(59, minute))
      .map((reminder) => ({ ...reminder, enabled: Boolean(reminder.enabled), notificationId: null })),
    areSettingsLost: !settings || !(await isTableSound(db, "Settings")),
    areRemindersLost: !(await isTableSound(db, "Reminder")),
  };
}

/** The settings and reminders of a file that can't be used. The spare copy stands in for what is damaged. */
export async function salvagePreferences(db: SQLiteDatabase): Promise<Preferences> {
  const own = await readPreferences(db);
  const spare = own.areSettingsLost || own.areRemindersLost ? await readSpare(readPreferences) : own;
  const areSettingsLost = own.areSettingsLost && spare.areSettingsLost;
  // Settings that can't be trusted count as locked, or damage would be a way round the lock.
  const lock = areSettingsLost || Boolean(own.settings.lock) || Boolean(spare.settings.lock);
  const settings = own.areSettingsLost ? { ...spare.settings, ...own.settings, lock } : own.settings;
  const found = [...own.reminders, ...(own.areRemindersLost ? spare.reminders : [])];
  const reminders = found
    .filter(
      (one) => one === found.find((each) => each.id === one.id || minuteOfDay(each) === minuteOfDay(one)),
    )
    .slice(0, MOST_REMINDERS)
    .sort((a, b) => minuteOfDay(a) - minuteOfDay(b));
  return {
    settings: { ...settings, onboarded: true },
    reminders,
    areSettingsLost,
    areRemindersLost: own.areRemindersLost && spare.areRemindersLost,
  };
}
