import { labelsFor } from "@diary/core";

import { inWords } from "@/components/ui/wording";
import { TOASTS, UNDOS } from "@/components/shell/toast-wording";
import { openDiary } from "@/lib/diary/diary";
import { toastStore } from "@/lib/diary/toasts";
import { i18n } from "@/locale";

import { diaryFile } from "../tools/seed";
import { disk } from "./disk";
import { device } from "./stand-ins";

export const TODAY = "2027-01-06";

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let running;
afterEach(() => (running = undefined));

/** The words of the toasts, and then of the step that Undo would take back. */
export function messages() {
  const history = running?.store.getState().history ?? [];
  const labels = labelsFor(device.region());
  const shown = [...toastStore.getState().toasts, ...history.slice(-1)];
  return shown.map((each) => i18n._(inWords({ ...TOASTS, ...UNDOS }, each, labels)));
}

/** Starts the app's state without its screens: on a new diary of `days`, or else on what the disk holds. */
export async function launch(days) {
  if (days) disk.reset(diaryFile(days));
  const diary = (running = await openDiary(device));
  diary.resume();
  await pass();
  disk.log = [];
  return diary;
}

/** Ends the app as the system would: timers stop, and only what has committed is left. */
export async function kill() {
  await pass();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  disk.reset(null, disk.snapshot());
  toastStore.setState({ toasts: [] });
}

export async function restart() {
  await kill();
  return launch();
}

export async function undo(message) {
  expect(messages().at(-1)).toBe(message);
  running.undo();
  await pass();
}

export async function write(diary, text, date = TODAY) {
  diary.sentences.type(date, text);
  await pass(600);
}

/** An `interfere` that lets `count` steps pass and holds the next for ever, as if the app had ended there. */
export function stopAfter(count) {
  const interfere = () => (interfere.hasStopped = count-- <= 0) && new Promise(() => {});
  return interfere;
}
