import { dateInZone, hourInZone, monthOf } from "@diary/core";

import { type DiaryData, openDiaryData } from "@/lib/data";
import type { Device } from "@/lib/device/types";
import { readRecalled } from "@/lib/search/lookups";

import type { ActionContext } from "./context";
import { blankState, type DeviceTime, type DiaryState } from "./store";

const MORNING_HOUR = 4;

export function readTime(device: Device): DeviceTime {
  const now = Date.now();
  const zone = device.timeZone();
  return { today: dateInZone(now, zone), isSmallHours: hourInZone(now, zone) < MORNING_HOUR };
}

export interface LoadedDiary {
  data: DiaryData;
  state: DiaryState;
}

/** Opens the database and reads what the first screen needs. */
export async function loadDiary(device: Device): Promise<LoadedDiary> {
  const data = openDiaryData();
  return { data, state: await readState(data, device) };
}

async function readState(data: DiaryData, device: Device): Promise<DiaryState> {
  const blank = blankState(readTime(device), device.region());
  const month = monthOf(blank.today);
  const { days, settings, ...stored } = await data.readOverview(month);
  const state = {
    ...blank,
    ...stored,
    months: { [month]: days },
    settings: { ...blank.settings, ...settings },
  };
  return { ...state, recalled: await readRecalled(data, state) };
}

/** Reads the store afresh after an import. Whatever is typed or pending must be written first. */
export async function reload(context: ActionContext): Promise<void> {
  replaceState(context, await readState(context.data, context.device));
}

/** The same for a diary that is known to be empty. It needs no database, which may not fit on a full disk. */
export function reloadEmpty(context: ActionContext): void {
  replaceState(context, blankState(readTime(context.device), context.device.region()));
}

function replaceState({ store, events }: ActionContext, state: DiaryState): void {
  store.setState({ ...state, permission: store.getState().permission });
  events.emit("reload");
}
