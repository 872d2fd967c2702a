import { openDiary } from "@/lib/state/diary";
import { toastStore } from "@/lib/state/toasts";

import { diaryFile } from "../tools/seed";
import { disk } from "./disk";
import { device } from "./stand-ins";

export const TODAY = "2027-01-06";

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const toasts = () => toastStore.getState().toasts;
export const messages = () => toasts().map((toast) => toast.message);

/** Starts the app's state without its screens: on a new diary of `days`, or else on what the disk holds. */
export async function launch(days) {
  if (days) disk.reset(diaryFile(days));
  const diary = await openDiary(device);
  diary.resume();
  await pass();
  disk.log = [];
  return diary;
}
