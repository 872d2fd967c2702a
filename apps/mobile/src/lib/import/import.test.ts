import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { NEW_TASK } from "@/lib/editing/fields";

import { launch, messages, pass, restart, TODAY } from "../../../test/diary";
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
    const diary = await launch([
      { date: "2027-01-01", sentence: "Ours", score: 0, tasks: ["Gym, renamed since"] },
      { date: "2027-01-02", score: 20 },
    ]);

    const { merge } = await importFile(diary, file);
    expect(merge.counts).toEqual({ new: 1, addedTo: 2, same: 0, blank: 0, otherSentence: 1, otherScore: 1 });
    expect(disk.rows("SELECT sentence, score, taskCount FROM DayEntry")).toEqual([
      { sentence: "Ours", score: 0, taskCount: 2 },
      { sentence: "Only theirs", score: 20, taskCount: 0 },
      { sentence: null, score: 30, taskCount: 0 },
    ]);
    expect(titles()).toEqual(["Gym, renamed since", "Post"]);
    expect(kept()).toEqual([{ kind: "imported", text: "Theirs" }]);
  });

  it.each([
    ["more days than the diary", 2, undefined, true],
    ["more days, and the switch turned off", 2, false, false],
    ["no more days", 1, undefined, false],
    ["no more days, and the switch turned on", 1, true, true],
  ])("offers the settings and reminders of a file with %s", async (_, length, withSettings, isRestored) => {
    const file = await fileWith(Array.from({ length }, (_, n) => ({ date: `2026-05-0${n + 1}`, score: 5 })));
    file.settings.theme = "dark";
    file.reminders = [8, 21].map((hour) => ({ id: `r${hour}`, hour, minute: 0, enabled: true }));
    const diary = await launch([{ date: TODAY, sentence: "A new phone" }]);
    for (const hour of [12, 21]) await diary.reminders.add({ hour, minute: 0 });

    expect((await importFile(diary, file, { withSettings })).offersSettings).toBe(true);
    const { settings, reminders } = diary.store.getState();
    expect([settings.theme, reminders.map(({ hour }) => hour)]).toEqual(
      isRestored ? ["dark", [8, 12, 21]] : ["system", [12, 21]],
    );
  });

  it("never puts a file's half-typed text into a field", async () => {
    const diary = await launch([{ date: TODAY, tasks: ["Gym"] }]);
    const [{ id }] = disk.rows("SELECT id FROM Task");
    diary.tasks.typeTitle(TODAY, id, "Gym and sw");
    diary.tasks.typeTitle(TODAY, NEW_TASK, "Call the ba");
    await pass(600);
    const file = await exportOf(diary);
    expect(file.keptTexts).toHaveLength(2);
    diary.tasks.typeTitle(TODAY, id, "Gym and swimming");
    diary.tasks.typeTitle(TODAY, NEW_TASK, "Post");
    diary.tasks.submitTitles(TODAY);
    await pass(600);

    await importFile(diary, file);
    for (const field of [id, NEW_TASK]) diary.tasks.submitTitle(TODAY, field);
    await pass();
    expect([titles(), kept()]).toEqual([
      ["Gym and swimming", "Post"],
      [{ kind: "imported", text: "Call the ba" }],
    ]);
  });

  it("keeps as text the tasks that a full day has no room for", async () => {
    const file = await fileWith([{ date: TODAY, tasks: ["Task 3", "Fits", "Over", "Also over"] }]);
    file.tasks.forEach((task) => (task.id = task.title));
    const diary = await launch([{ date: TODAY, tasks: Array.from({ length: 29 }, (_, n) => `Task ${n}`) }]);
    await importFile(diary, file);
    expect([titles().at(-1), kept()]).toEqual(["Fits", [{ kind: "imported", text: "Over\nAlso over" }]]);
  });

  it("gives a new id to a task whose own is taken, here or in the file, and can still undo it", async () => {
    const file = await fileWith([{ date: "2026-05-01", tasks: ["Taken", "Free", "Twin"] }]);
    const diary = await launch([{ date: TODAY, tasks: ["Ours"] }]);
    const ids = () => disk.rows("SELECT id FROM Task ORDER BY date, position").map(({ id }) => id);
    const [ours] = ids();
    [ours, "free", "free"].forEach((id, index) => (file.tasks[index].id = id));

    await importFile(diary, file);
    expect(titles()).toEqual(["Taken", "Free", "Twin", "Ours"]);
    expect([ids()[1], ids()[3], new Set(ids()).size]).toEqual(["free", ours, 4]);
    await diary.importer.undo();
    expect(ids()).toEqual([ours]);
  });

  it("leaves every task with its entry, and the diary checking for that again", async () => {
    const file = await fileWith([{ date: TODAY, tasks: ["Gym"] }]);
    await importFile(await launch([{ date: "2026-05-01", score: 5 }]), { ...file, dayEntries: [] });
    expect([titles(), disk.rows("PRAGMA foreign_key_check")]).toEqual([["Gym"], []]);
    expect(disk.rows("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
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

it("writes nothing while a question is open, and gives a column only one purpose", async () => {
  const diary = await launch([]);
  const job = await preview(diary, "Date,Morning,Evening\n2021-02-13,Rain,Snow");
  await job.confirm();
  expect(disk.sentences()).toEqual({});
  job.answer({ score: 2 });
  job.answer({ text: 2 });
  await pass();
  expect(job.state.getState().plan.diary.questions.table.chosen).toEqual({ date: 0, text: 2, score: null });
  await job.confirm();
  expect(disk.sentences()).toEqual({ "2021-02-13": "Snow" });
});

it("says once, at the next launch, that an import was cut short", async () => {
  const job = await preview(await launch([]), `${TODAY},Rain`);
  let onDisk;
  disk.interfere = (sql) => sql.includes("INTO DayEntry") && new Promise(() => (onDisk = disk.bytes()));
  void job.confirm();
  await pass();
  disk.reset(onDisk);
  await launch();
  expect([disk.sentences(), messages()]).toEqual([{}, [expect.stringContaining("import didn't finish")]]);

  await importFile(await restart(), `${TODAY},Rain`);
  expect(messages()).toEqual([]);
  await restart();
  expect(messages()).toEqual([]);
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
  expect(disk.bytes().equals(before)).toBe(true);
  disk.fail((sql) => sql.includes("INTO Task"));
  await job.confirm();
  expect(job.state.getState()).toMatchObject({ stage: "waiting", failure: "write-failed" });
  await pass();
  expect(disk.sentences()).toEqual({});
  expect(disk.rows("SELECT others ->> 'isImporting' AS mark FROM Settings")).toEqual([{ mark: 0 }]);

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
