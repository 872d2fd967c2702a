import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf, importFile, offerFile, preview } from "../../../test/import";

const FIXTURES = join(__dirname, "../../../fixtures");
const fileWith = async (days) => exportOf(await launch(days));
const titles = () => disk.rows("SELECT title FROM Task ORDER BY date, position").map(({ title }) => title);
const kept = () => disk.rows("SELECT kind, text FROM KeptText ORDER BY date, position");

it.each(readdirSync(FIXTURES))("restores every field of the %s export on a new phone", async (version) => {
  const text = readFileSync(join(FIXTURES, version, "export.json"), "utf8");
  const { dayEntries, tasks, keptTexts = [], reminders, settings, exportedAt } = JSON.parse(text);
  const diary = await launch();
  await importFile(diary, text);

  const state = diary.store.getState();
  const lastExport = { lastExportAt: exportedAt, exportOfferBase: dayEntries.length };
  expect(state.settings).toMatchObject({ ...settings, ...lastExport, lock: false });
  expect(state.summaries).toHaveLength(dayEntries.length);
  expect(messages()).toEqual([expect.stringMatching(/^Imported \d+ days$/)]);
  expect(await exportOf(diary)).toMatchObject({
    dayEntries,
    tasks,
    keptTexts,
    reminders: reminders.map((each) => ({
      ...each,
      notificationId: each.enabled ? expect.any(String) : null,
    })),
  });
});

describe("into a diary that has entries", () => {
  it("fills what is empty, keeps what is ours, and sets the other sentence beside it", async () => {
    const file = await fileWith([
      { date: "2027-01-01", sentence: "Theirs", score: 10, tasks: ["Gym", "Post"] },
      { date: "2027-01-02", sentence: "Only theirs", score: 20 },
      { date: "2027-01-03", score: 30 },
    ]);
    file.settings.theme = "dark";
    file.reminders = [{ id: "r", hour: 8, minute: 0, enabled: true }];
    const diary = await launch([
      { date: "2027-01-01", sentence: "Ours", score: 0, tasks: ["Gym, renamed since"] },
      { date: "2027-01-02", score: 20 },
    ]);
    const { settings } = diary.store.getState();

    const { merge } = await importFile(diary, file);
    expect(merge.counts).toEqual({ new: 1, addedTo: 2, same: 0, blank: 0, otherSentence: 1, otherScore: 1 });
    expect(disk.rows("SELECT sentence, score, taskCount FROM DayEntry")).toEqual([
      { sentence: "Ours", score: 0, taskCount: 2 },
      { sentence: "Only theirs", score: 20, taskCount: 0 },
      { sentence: null, score: 30, taskCount: 0 },
    ]);
    expect(titles()).toEqual(["Gym, renamed since", "Post"]);
    expect(kept()).toEqual([{ kind: "imported", text: "Theirs" }]);
    expect(diary.store.getState()).toMatchObject({ settings, reminders: [] });
  });

  it("keeps as text the tasks that a full day has no room for", async () => {
    const file = await fileWith([{ date: TODAY, tasks: ["Task 3", "Fits", "Over", "Also over"] }]);
    file.tasks.forEach((task) => (task.id = task.title));
    const diary = await launch([{ date: TODAY, tasks: Array.from({ length: 29 }, (_, n) => `Task ${n}`) }]);
    await importFile(diary, file);
    expect([titles().at(-1), kept()]).toEqual(["Fits", [{ kind: "imported", text: "Over\nAlso over" }]]);
  });

  it("keeps what was written after the preview was made", async () => {
    const file = await fileWith([{ date: TODAY, sentence: "Theirs" }]);
    const diary = await launch([]);
    const job = await preview(diary, file);
    diary.apply({ [TODAY]: { sentence: "Ours" } });
    await job.confirm();
    expect([disk.sentences(), kept()]).toEqual([{ [TODAY]: "Ours" }, [{ kind: "imported", text: "Theirs" }]]);
  });
});

it("counts a day that has only an unplaced mood, and writes it only once that is placed", async () => {
  const diary = await launch([]);
  const job = await preview(diary, "Date,Mood\n2021-02-13,sleepy");
  expect(job.state.getState().plan).toMatchObject({ hasChanges: false, merge: { counts: { blank: 1 } } });
  job.answer({ moods: new Map([["sleepy", 50]]) });
  job.answer({ moods: new Map([["sleepy", 25]]) });
  await pass();
  await job.confirm();
  expect(disk.rows("SELECT score FROM DayEntry")).toEqual([{ score: 25 }]);
});

it("leaves the lock as this phone has it", async () => {
  const file = await fileWith([{ date: TODAY, sentence: "Rain" }]);
  const diary = await launch([]);
  diary.changeSettings({ lock: true });
  await importFile(diary, { ...file, settings: { ...file.settings, lock: false } });
  expect(disk.rows("SELECT lock FROM Settings")).toEqual([{ lock: 1 }]);
});

it("writes nothing before the confirmation or when it fails, and can try again", async () => {
  const file = await fileWith([{ date: TODAY, sentence: "Rain", tasks: ["Gym"] }]);
  const diary = await launch([]);
  const before = disk.bytes();
  const job = await preview(diary, file);
  disk.fail((sql) => sql.includes("INTO Task"));
  await job.confirm();
  expect(job.state.getState()).toMatchObject({ stage: "waiting", failure: "write-failed" });
  expect(disk.bytes().equals(before)).toBe(true);

  disk.interfere = null;
  await Promise.all([job.confirm(), job.confirm()]);
  expect([job.state.getState().stage, titles()]).toEqual(["done", ["Gym"]]);
});

it.each([
  ["refused", () => {}],
  ["unreadable", (file) => (file.read = () => Promise.reject(new Error("No such file")))],
])("lets go of a file that is %s", async (_, spoil) => {
  const diary = await launch([]);
  const file = offerFile("{}");
  spoil(file);
  await diary.importer.choose();
  await pass();
  expect(diary.importer.current.getState().state.getState().failure).not.toBeNull();
  expect(file.close).toHaveBeenCalledTimes(1);
});
