import { device } from "./stand-ins";

/** Exports a diary, and returns the file as parsed. */
export async function exportOf(diary) {
  expect(await diary.exportJson()).toBe(true);
  return lastExport();
}

export const lastExport = () => JSON.parse(device.exportFiles.share.mock.lastCall[1].join(""));
