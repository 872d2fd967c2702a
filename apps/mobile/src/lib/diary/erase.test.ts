import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { inventDays } from "../../../tools/seed";

it("removes every file, schedule, cached export and Undo, and the words in memory", async () => {
  const diary = await launch(inventDays(400, TODAY, false));
  await diary.reminders.add({ hour: 21, minute: 0 });
  diary.changeSettings({ theme: "dark" });
  for (const text of ["An overwritten secret", ""]) {
    diary.sentences.type(TODAY, text);
    diary.flush();
    await pass();
  }
  await pass(10_000);
  expect(disk.bytes("spare.db").includes("the soup was good")).toBe(true);

  await diary.deleteAll();
  await pass(10_000);
  expect([disk.files(), device.scheduler.scheduled, messages()]).toEqual([[], [], []]);
  expect(device.exportFiles.clear).toHaveBeenCalled();
  expect(diary.store.getState()).toMatchObject({
    summaries: [],
    settings: { theme: "system", onboarded: false },
  });
  expect(JSON.stringify(diary.store.getState())).not.toMatch(/soup|secret|library books/);
});

it("leaves nothing behind of a failing write, a waiting keystroke or a reminder on its way", async () => {
  const diary = await launch([]);
  disk.fail((sql) => sql.startsWith("INSERT"));
  diary.sentences.type(TODAY, "Retrying");
  diary.flush();
  await pass(1000);
  diary.sentences.type("2027-01-05", "Waiting");
  void diary.reminders.add({ hour: 8, minute: 0 });

  await diary.deleteAll();
  disk.interfere = null;
  await pass(60_000);
  expect([disk.files(), device.scheduler.scheduled, diary.store.getState().drafts]).toEqual([[], [], {}]);
});

it("keeps the diary and its pending words when it fails", async () => {
  const diary = await launch([{ date: "2027-01-05", sentence: "Kept" }]);
  disk.fail();
  jest.spyOn(disk.fileModule, "deleteDatabases").mockRejectedValueOnce(new Error("Permission denied"));
  diary.sentences.type(TODAY, "Pending");
  await diary.deleteAll();
  expect(messages()).toContain("Couldn't delete your data. Try again.");
  disk.interfere = null;
  await pass(4000);
  expect(disk.sentences()).toEqual({ "2027-01-05": "Kept", [TODAY]: "Pending" });
});

it("works with storage full, and saves again once there is room", async () => {
  const diary = await launch([{ date: TODAY, sentence: "A secret" }]);
  disk.fail(() => true);
  await diary.deleteAll();
  expect([disk.files(), messages(), diary.store.getState().settings.onboarded]).toEqual([[], [], false]);

  diary.sentences.type(TODAY, "A new start");
  diary.flush();
  await pass(1000);
  disk.interfere = null;
  await pass(4000);
  expect(disk.sentences()).toEqual({ [TODAY]: "A new start" });
});
