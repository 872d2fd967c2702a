import { fileOf } from "../../../packages/core/test/files";
import { pass } from "./diary";
import { device } from "./stand-ins";

/** Makes the file chooser return `content`. */
export function offerFile(content, size) {
  const file = Object.assign(fileOf(content, size), { close: jest.fn() });
  device.pickFile = async () => file;
  return file;
}

/** Chooses a file and waits for its preview. */
export async function preview(diary, content) {
  offerFile(content);
  await diary.importer.choose();
  await pass();
  return diary.importer.current.getState();
}

/** Imports a file, and returns the plan that its preview showed. */
export async function importFile(diary, content, answers) {
  const job = await preview(diary, content);
  if (answers) job.answer(answers);
  await pass();
  await job.confirm();
  await pass();
  expect(job.state.getState()).toMatchObject({ stage: "done", failure: null });
  return job.state.getState().plan;
}

export async function exportOf(diary) {
  await diary.exportJson();
  await pass();
  return JSON.parse(device.exportFiles.share.mock.lastCall[1].join(""));
}
