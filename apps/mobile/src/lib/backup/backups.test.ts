import { shiftDate } from "@diary/core";

import { datedDays, problemOf } from "../../../test/damage";
import { kill, launch, messages, pass, restart, stopAfter, TODAY, write } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf } from "../../../test/exports";
import { device } from "../../../test/stand-ins";
import { damagedAround } from "../../../tools/database-file";
import { worthKeeping } from "./backup-files";

const FIRST = "one-sentence-diary-2027-01-06T12-00-00Z.json";

const settingsOf = (diary) => diary.store.getState().settings;
const lastBackedUp = () => device.folders.newest().dayEntries.at(-1).sentence;

async function backedUp(days = datedDays(3)) {
  const diary = await launch(days);
  await diary.backups.chooseFolder();
  return diary;
}

async function leave(diary) {
  diary.suspend();
  await pass();
}

it("writes nothing until a folder is picked, and then an ordinary export at once", async () => {
  const diary = await launch(datedDays(3));
  device.folders.pick.mockResolvedValueOnce(null);
  await diary.backups.chooseFolder();
  await leave(diary);
  expect([device.folders.names(), messages()]).toEqual([[], []]);

  await diary.backups.chooseFolder();
  expect([device.folders.names(), device.folders.newest()]).toEqual([[FIRST], await exportOf(diary)]);
});

it("backs up on leaving, with what was still being typed, and always to a new file", async () => {
  const diary = await backedUp();
  diary.sentences.type(TODAY, "Just typed");
  await leave(diary);
  expect([device.folders.names(), lastBackedUp()]).toEqual([[FIRST.replace("00Z", "01Z")], "Just typed"]);
});

it.each([
  ["launch", restart],
  ["return", (diary) => diary.resume()],
])("backs up within 10 s of the next %s, only if the diary has changed", async (_, arrive) => {
  let diary = await backedUp();
  await pass(24 * 3_600_000);
  diary = (await arrive(diary)) ?? diary;
  await pass(10_000);
  expect(device.folders.names()).toEqual([FIRST]);

  await write(diary, "Changed");
  await arrive(diary);
  await pass(10_000);
  expect([device.folders.names().length, lastBackedUp()]).toEqual([2, "Changed"]);
});

it("keeps the last of each of the seven latest days and of twelve months", () => {
  const files = Array.from({ length: 1000 }, (_, index) => {
    const date = shiftDate(TODAY, Math.floor(index / 2) - 499);
    return { id: `${date} ${index % 2 ? "late" : "early"}`, date, isWhole: true };
  });
  const days = Array.from({ length: 7 }, (_, back) => shiftDate(TODAY, -back));
  const monthEnds = "02-28 03-31 04-30 05-31 06-30 07-31 08-31 09-30 10-31 11-30".split(" ");
  const expected = [...days, ...monthEnds.map((day) => `2026-${day}`)].map((date) => `${date} late`);
  expect(new Set(worthKeeping(files).map(({ id }) => id))).toEqual(new Set(expected));
});

it("removes only files that this install wrote", async () => {
  const others = ["notes.txt", "one-sentence-diary-2027-01-06T11-00-00Z.json", FIRST];
  for (const name of others) device.folders.files.set(name, "Not ours");
  const diary = await backedUp();
  for (let day = 1; day <= 9; day++) {
    await pass(24 * 3_600_000);
    diary.resume();
    await write(diary, `Change ${day}`);
    await leave(diary);
  }
  expect(others.map((name) => device.folders.files.get(name))).toEqual(others.map(() => "Not ours"));
  expect(device.folders.names()).toHaveLength(others.length + 7);
});

it("does not count a file that reads back short, and keeps the one before", async () => {
  const diary = await backedUp();
  const { files } = device.folders;
  device.folders.interfere = (call, id) => call === "read" && files.set(id, files.get(id).slice(0, -9));
  await write(diary, "Changed");
  await leave(diary);
  expect(device.folders.names()).toEqual([FIRST]);
  expect(settingsOf(diary)).toMatchObject({
    lastBackup: { at: "2027-01-06T12:00:00.000Z" },
    backupFailure: { reason: "failed" },
  });
});

it("always leaves a whole backup when it is killed at any step, and tidies up afterwards", async () => {
  await backedUp();
  const { files } = device.folders;
  const whole = () => [...files.values()].filter((text) => text.endsWith("}\n"));
  let step = 0;
  for (let stop; stop?.hasStopped !== false; step++) {
    const diary = await restart();
    await write(diary, `Step ${step}`);
    disk.interfere = stop = stopAfter(step);
    device.folders.interfere = (call, id, text) => {
      if (call === "write") files.set(id, text.slice(0, 300));
      return stop();
    };
    diary.suspend();
    await kill();
    expect(whole()).not.toEqual([]);

    device.folders.interfere = null;
    await launch();
    await pass(10_000);
    expect([lastBackedUp(), [...files.values()].filter(Boolean)]).toEqual([`Step ${step}`, whole()]);
  }
  expect([step > 15, whole().length]).toEqual([true, 1]);
});

it.each([
  ["gone", () => (device.folders.refusal = "gone"), 2],
  ["denied", () => (device.folders.refusal = "denied"), 1],
  ["full", () => (device.folders.interfere = () => Promise.reject(new Error("No space left on device"))), 1],
])("remembers since when the folder is %s, and mends that in one step", async (reason, fail, picks) => {
  const diary = await backedUp();
  fail();
  await write(diary, "Changed");
  await leave(diary);
  await pass(24 * 3_600_000);
  const later = await restart();
  await pass(10_000);
  expect(settingsOf(later).backupFailure).toEqual({ reason, since: TODAY });

  device.folders.interfere = null;
  await later.backups.mend();
  expect([settingsOf(later).backupFailure, lastBackedUp()]).toEqual([null, "Changed"]);
  expect(device.folders.pick).toHaveBeenCalledTimes(picks);
});

it("offers an empty diary the newest backup that can be read, and never backs it up", async () => {
  await backedUp(datedDays(2));
  await pass(60_000);
  await backedUp(datedDays(3));
  device.folders.files.set("one-sentence-diary-2027-01-06T13-00-00Z.json", '{"format":"one-sentence-diary",');
  const names = device.folders.names();

  await kill();
  const diary = await launch([]);
  expect(await diary.backups.chooseFolder()).toBe(true);
  await pass(10_000);
  await leave(diary);
  expect([device.folders.names(), disk.sentences()]).toEqual([names, {}]);
  await Promise.all([diary.importer.current.getState().confirm(), pass(1000)]);
  expect(Object.keys(disk.sentences())).toHaveLength(3);
});

it("never backs up a damaged diary", async () => {
  await write(await backedUp(datedDays(150)), "Changed");
  await kill();
  disk.reset(damagedAround(disk.bytes(), "On 2026-09-15"));
  const diary = await launch();
  await leave(diary);
  expect([problemOf(diary), device.folders.names()]).toEqual(["damaged", [FIRST]]);
});

it("is forgotten by Delete all, even in the middle of a backup, and its files stay", async () => {
  const diary = await backedUp();
  await write(diary, "Changed");
  device.folders.interfere = (call) => call === "create" && diary.deleteAll();
  await leave(diary);
  await pass(10_000);
  expect([settingsOf(diary).backupFolder, disk.files(), device.folders.names()]).toEqual([null, [], [FIRST]]);
  expect(device.folders.forget).toHaveBeenCalled();
});
