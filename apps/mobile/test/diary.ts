import { openDiary } from "@/lib/state/diary";
import { dismissToast, toastStore } from "@/lib/state/toasts";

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

/** Ends the app as the system would: timers stop, and only what has committed is left. */
export async function kill() {
  await pass();
  jest.clearAllTimers();
  disk.reset(disk.bytes());
  toastStore.setState({ toasts: [] });
}

export async function restart() {
  await kill();
  return launch();
}

export async function undo(message) {
  const { key, undo } = toasts().find((toast) => toast.message === message);
  dismissToast(key);
  undo();
  await pass();
}

export async function write(diary, text, date = TODAY) {
  diary.sentences.type(date, text);
  await pass(600);
}
