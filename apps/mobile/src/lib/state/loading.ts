import { dateInZone, hourInZone, monthOf } from "@diary/core";

import type { DiaryData } from "@/lib/data";
import type { Device } from "@/lib/device/types";

import type { ActionContext } from "./context";
import { blankState, type DiaryState } from "./store";

const MORNING_HOUR = 4;

export function readTime(device: Device): Pick<DiaryState, "today" | "isSmallHours"> {
  const now = Date.now();
  const zone = device.timeZone();
  return { today: dateInZone(now, zone), isSmallHours: hourInZone(now, zone) < MORNING_HOUR };
}

/** The state of a diary that has just been opened. */
export async function readState(data: DiaryData, device: Device): Promise<DiaryState> {
  const time = readTime(device);
  const blank = blankState(time.today, device.region());
  const month = monthOf(blank.today);
  const { days, settings, ...stored } = await data.readOverview(month);
  return { ...blank, ...time, ...stored, months: { [month]: days }, settings: settings ?? blank.settings };
}

/** Reads the store afresh after an import or an erase. Whatever is typed or pending must be written first. */
export async function reload({ store, data, device, events }: ActionContext): Promise<void> {
  store.setState({ ...(await readState(data, device)), permission: store.getState().permission });
  events.emit("reload");
}
