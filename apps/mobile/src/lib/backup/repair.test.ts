import { EMPTY_DAY } from "@diary/core";

import { MIGRATIONS } from "@/lib/data/migrations";
import { latestDay } from "@/lib/diary/store";

import {
  altered,
  contentsOf,
  contentsOfFile,
  datedDays,
  fullFile,
  openChecked,
  problemOf,
  repaired,
} from "../../../test/damage";
import { kill, launch, messages, pass, stopAfter, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf } from "../../../test/exports";
import { asVersion1, damagedAround, damagedRoot, PAGE_BYTES } from "../../../tools/database-file";
import { diaryFile } from "../../../tools/seed";

const DAYS = datedDays(150);
const FILE = fullFile(DAYS);
const WHOLE = contentsOfFile(FILE);
const DAMAGED = damagedAround(FILE, "On 2026-10-15");

const entryOn = (date) => disk.rows(`SELECT * FROM DayEntry WHERE date = '${date}'`)[0];

it.each([
  ["no spare", null],
  ["a spare that is damaged in the same place", DAMAGED],
  ["a spare that is no database", Buffer.alloc(8192, "no diary")],
])("with %s, names the lost dates and keeps their scores and tasks", async (_, spare) => {
  const { lostDates, wholeDays, mayBeMore } = await repaired(DAMAGED, spare);
  expect(lostDates).toContain("2026-10-15");
  expect([wholeDays + lostDates.length, mayBeMore]).toEqual([150, false]);
  for (const { date, sentence, score, tasks } of DAYS) {
    const expected = { sentence: lostDates.includes(date) ? null : sentence, score, taskCount: tasks.length };
    expect({ sentence: null, score: null, taskCount: 0, ...entryOn(date) }).toMatchObject(expected);
  }
});

it.each(["DayEntry", "Task"])(
  "with %s lost, brings back nothing that was deleted since the spare",
  async (table) => {
    const days = ["01", "02", "03", "04"].map((day) => ({
      date: `2027-01-${day}`,
      sentence: "Old",
      score: 1,
      tasks: ["First", "Second"],
    }));
    const spare = diaryFile(days);
    const diary = await launch(days);
    diary.apply({
      "2027-01-01": EMPTY_DAY,
      "2027-01-02": { sentence: null, score: 2 },
      "2027-01-03": { tasks: latestDay(diary.store.getState(), "2027-01-03").tasks.slice(0, 1) },
      [TODAY]: { sentence: "New", score: 6, tasks: [{ id: "t", title: "New", createdAt: TODAY }] },
    });
    await pass();

    const { lostDates } = await repaired(damagedRoot(disk.bytes(), table), spare);
    expect(lostDates).toEqual([TODAY]);
    expect(disk.rows("SELECT date, sentence, score, taskCount FROM DayEntry").map(Object.values)).toEqual([
      ["2027-01-02", null, 2, 2],
      ["2027-01-03", "Old", 1, 1],
      ["2027-01-04", "Old", 1, 2],
      table === "Task" ? [TODAY, "New", 6, 0] : [TODAY, null, 6, 1],
    ]);
  },
);

describe("one bad field costs nothing else", () => {
  const file = diaryFile([{ date: "2026-03-15", sentence: "Good soup", score: 77, tasks: ["Gym"] }]);
  const flipped = (at, bit) => Buffer.from(file).fill(file[at] ^ bit, at, at + 1);
  const minus51 = flipped(file.indexOf("Good soup") + "Good soup".length, 0x80);

  it.each([
    ["a score of -51", minus51, null, null],
    ["a score of -51 that the spare still has", minus51, file, 77],
    ["a sentence that has become a blob", flipped(file.indexOf("2026-03-15Good") - 5, 1), null, 77],
  ])("%s", async (_, damaged, spare, score) => {
    const entry = { sentence: "Good soup", score };
    expect((await exportOf(await openChecked(damaged, spare))).dayEntries).toMatchObject([entry]);
    expect((await repaired(damaged, spare)).lostDates).toEqual(score ? [] : ["2026-03-15"]);
    expect(entryOn("2026-03-15")).toMatchObject({ ...entry, taskCount: 1 });
  });
});

it("counts the days of a cut file, even those whose dates went with it", async () => {
  await launch(datedDays(973));
  const file = disk.bytes();
  const report = await repaired(file.subarray(0, Math.round((file.length * 0.6) / PAGE_BYTES) * PAGE_BYTES));
  expect(report.unnamedDays).toBeGreaterThan(0);
  expect(report.wholeDays + report.lostDates.length + report.unnamedDays).toBe(973);
});

it.each([
  ["Reminder", { areRemindersLost: true, areSettingsLost: false }],
  ["Settings", { areRemindersLost: false, areSettingsLost: true }],
])("gets the %s page back from the spare, or else says that it is lost", async (table, lost) => {
  expect(await repaired(damagedRoot(FILE, table))).toMatchObject({ ...lost, wholeDays: 150 });
  await repaired(damagedRoot(FILE, table), FILE);
  expect(contentsOf()).toBe(WHOLE);
});

describe("the lock of a damaged diary", () => {
  const unlocked = diaryFile(DAYS);
  it.each([
    ["stays on", FILE, "DayEntry", null, true],
    ["stays off", unlocked, "DayEntry", null, false],
    ["stays off in version 1", asVersion1(unlocked), "DayEntry", null, false],
    ["is the spare's when the settings are lost", unlocked, "Settings", unlocked, false],
    ["counts as on when there is no spare either", unlocked, "Settings", null, true],
  ])("%s", async (_, file, table, spare, lock) => {
    const diary = await openChecked(damagedRoot(file, table), spare);
    expect([problemOf(diary), diary.store.getState().settings.lock]).toEqual(["damaged", lock]);
  });
});

describe("the file's version", () => {
  const withVersion = (version) => altered(FILE, `PRAGMA user_version = ${version}`);

  it.each([0, 1, 2, 31])("with bit %i flipped can be repaired", async (bit) => {
    const version = MIGRATIONS.length ^ (1 << bit);
    const diary = await openChecked(withVersion(version), FILE);
    expect(problemOf(diary)).toBe(version > MIGRATIONS.length ? "newer-or-damaged" : "damaged");
    await diary.repair.run();
    expect([contentsOf(), disk.bytes("damaged.db").equals(withVersion(version))]).toEqual([WHOLE, true]);
  });

  it("is believed when the spare is newer too", async () => {
    expect(problemOf(await openChecked(withVersion(99), withVersion(99)))).toBe("newer");
  });
});

it("writes nothing once a save has met the damage, and Repair stores what was typed", async () => {
  disk.reset(damagedRoot(FILE, "sqlite_autoindex_Task_1"));
  const diary = await launch();
  const before = disk.bytes();
  diary.sentences.type(TODAY, "Saw Dr. Lee");
  diary.apply({ [TODAY]: { tasks: [{ id: "t", title: "Just done", createdAt: new Date().toISOString() }] } });
  await pass(1000);
  expect([problemOf(diary), disk.bytes().equals(before), messages()]).toEqual(["damaged", true, []]);

  await diary.repair.run();
  await kill();
  expect(latestDay((await launch()).store.getState(), TODAY)).toMatchObject({
    tasks: [{ title: "Just done" }],
    kept: [{ text: "Saw Dr. Lee" }],
  });
});

it("changes nothing when the repaired file finds no room, and works once there is some", async () => {
  const diary = await openChecked(DAMAGED, FILE);
  const before = disk.snapshot();
  disk.fail();
  await diary.repair.run();
  expect(messages()).toEqual(["Storage is full. Free some space, then repair again."]);
  expect(disk.files().map((name) => before[name]?.equals(disk.bytes(name)))).toEqual([true, true]);
  disk.interfere = null;
  await diary.repair.run();
  expect(contentsOf()).toBe(WHOLE);

  await diary.deleteAll();
  expect(disk.files()).toEqual([]);
});

it("loses nothing more when it is killed at any step", async () => {
  const file = fullFile(datedDays(5));
  disk.reset(damagedRoot(file, "Settings"), { "spare.db": file });
  let step = 0;
  for (let diary; problemOf((diary = await launch())); step++) {
    disk.interfere = stopAfter(step);
    void diary.repair.run();
    await kill();
  }
  expect([step > 10, contentsOf()]).toEqual([true, contentsOfFile(file)]);
});
