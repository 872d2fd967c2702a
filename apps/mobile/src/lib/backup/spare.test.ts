import {
  contentsOf,
  contentsOfFile,
  datedDays,
  fullFile,
  openChecked,
  problemOf,
} from "../../../test/damage";
import { kill, launch, messages, pass, restart, stopAfter, TODAY, write } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { importFile, preview } from "../../../test/import";
import { damagedAround } from "../../../tools/database-file";
import { diaryFile } from "../../../tools/seed";

const FILE = fullFile(datedDays(150));

const spareHolds = (text) => disk.files().includes("spare.db") && disk.bytes("spare.db").includes(text);

it.each([
  ["a launch", () => restart()],
  ["a return", (diary) => diary.resume()],
  ["an import", (diary) => importFile(diary, "date,text\n2026-03-14,Imported")],
])("is renewed within 10 s of %s, and deleted words leave it then", async (_, arrive) => {
  const diary = await launch([{ date: TODAY, sentence: "A secret" }]);
  await pass(10_000);
  await write(diary, "Rain");
  await pass(60_000);
  expect([spareHolds("A secret"), spareHolds("Rain")]).toEqual([true, false]);
  await arrive(diary);
  await pass(10_000);
  expect([spareHolds("A secret"), contentsOfFile(disk.bytes("spare.db"))]).toEqual([false, contentsOf()]);
});

it("is not copied again for a new day, but is for a changed setting", async () => {
  await launch(datedDays(3));
  await pass(24 * 3_600_000);
  const diary = await restart();
  await pass(10_000);
  expect(disk.log).not.toContain("BACKUP");
  diary.changeSettings({ lock: true });
  diary.resume();
  await pass(10_000);
  expect(contentsOfFile(disk.bytes("spare.db"))).toBe(contentsOf());
});

it("waits until no one is typing", async () => {
  const diary = await launch([]);
  for (let length = 1; length <= 30; length++) await write(diary, "z".repeat(length));
  expect(disk.log).not.toContain("BACKUP");
  await pass(6000);
  expect(spareHolds("z".repeat(30))).toBe(true);
});

it("waits for a search to be typed, too", async () => {
  const diary = await launch(datedDays(3));
  for (let length = 1; length <= 10; length++) {
    diary.search.setQuery("z".repeat(length));
    await pass(1000);
  }
  expect(disk.log).not.toContain("BACKUP");
  await pass(6000);
  expect(disk.log).toContain("BACKUP");
});

it("lets a slow import finish and be seen first", async () => {
  const diary = await launch([]);
  const job = await preview(diary, "date,text\n2026-03-14,Imported");
  disk.interfere = (sql) =>
    sql.includes("INTO DayEntry") && new Promise((resolve) => setTimeout(resolve, 5000));
  void job.confirm();
  await pass(6000);
  expect([job.state.getState().stage, disk.log.includes("BACKUP")]).toEqual(["done", false]);
  await pass(3000);
  expect(spareHolds("Imported")).toBe(true);
});

it("stays as it was when the diary fails its check", async () => {
  const older = fullFile(datedDays(3));
  const diary = await openChecked(damagedAround(diaryFile(datedDays(150)), "On 2026-09-15"), older);
  expect([problemOf(diary), disk.bytes("spare.db").equals(older)]).toEqual(["damaged", true]);
});

it.each([
  ["a page", damagedAround(FILE, "On 2026-09-15")],
  ["its header", Buffer.from(FILE).fill(0, 0, 16)],
])("is made anew when %s is damaged, and the diary goes on", async (_, spare) => {
  const diary = await openChecked(FILE, spare);
  expect([problemOf(diary), contentsOfFile(disk.bytes("spare.db"))]).toEqual([null, contentsOf()]);
});

it("is whole after a kill at any step", async () => {
  await write(await openChecked(FILE), "Since the copy");
  let step = 0;
  for (; !spareHolds("Since the copy"); step++) {
    expect(disk.bytes("spare.db").equals(FILE)).toBe(true);
    await restart();
    disk.interfere = stopAfter(step);
    await pass(10_000);
    await kill();
  }
  expect([step > 5, contentsOfFile(disk.bytes("spare.db"))]).toEqual([true, contentsOf()]);
});

describe("when storage runs short", () => {
  const fillStorage = () => disk.fail((sql) => sql === "COMMIT" && disk.files().includes("spare.db"));

  it("gives up its space, so that the save never fails", async () => {
    const diary = await openChecked(diaryFile([]));
    fillStorage();
    await write(diary, "Saved at once");
    expect([disk.sentences(), disk.files(), messages()]).toEqual([
      { [TODAY]: "Saved at once" },
      ["diary.db"],
      [],
    ]);
  });

  it("stays if the diary turns out to need it", async () => {
    disk.reset(damagedAround(FILE, "On 2026-09-15"), { "spare.db": FILE });
    const diary = await launch();
    fillStorage();
    await write(diary, "Waits for the repair");
    expect([problemOf(diary), spareHolds("On 2026-09-15")]).toEqual(["damaged", true]);
  });
});

it("does not stand in the way of First launch while it has no entries", async () => {
  const diary = await openChecked(null, diaryFile([]));
  expect([problemOf(diary), diary.store.getState().settings.onboarded]).toEqual([null, false]);
});
