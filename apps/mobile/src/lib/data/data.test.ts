import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { disk } from "../../../test/disk";
import { NewerDiaryError, openDiaryData } from ".";
import { MIGRATIONS } from "./migrations";

const FIXTURES = join(__dirname, "../../../fixtures");
const task = (id, title = id) => ({ id, title, createdAt: "2027-01-06T12:00:00.000Z" });

it("has a fixture for every database version", () => {
  expect(readdirSync(FIXTURES).sort()).toEqual(MIGRATIONS.map((_, index) => `v${index + 1}`).sort());
});

it.each(readdirSync(FIXTURES))(
  "opens the %s diary whole, and still exports each of its fields",
  async (version) => {
    disk.reset(readFileSync(join(FIXTURES, version, "diary.db")));
    const { dayEntries, tasks, reminders, settings } = JSON.parse(
      readFileSync(join(FIXTURES, version, "export.json"), "utf8"),
    );
    expect(dayEntries.length).toBeGreaterThan(0);
    expect(await (await openDiaryData()).readSnapshot()).toMatchObject({
      dayEntries,
      tasks,
      reminders,
      settings,
    });
  },
);

it("refuses a newer database and leaves it untouched", async () => {
  disk.rows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = disk.bytes();
  await expect(openDiaryData()).rejects.toBeInstanceOf(NewerDiaryError);
  expect(disk.bytes()).toEqual(before);
});

it("leaves no half-made schema when a migration fails", async () => {
  disk.fail();
  await expect(openDiaryData()).rejects.toThrow("full");
  expect(disk.rows("SELECT name FROM sqlite_schema")).toEqual([]);
});

it.each([
  ["2027-02-30", { sentence: "No such day" }],
  ["abc", { sentence: "No such day" }],
  ["2027-01-06", { sentence: "" }],
  ["2027-01-06", { score: 101 }],
  ["2027-01-06", { score: 1.5 }],
  ["2027-01-06", { sentence: "Rolled back", tasks: [task("a", "")] }],
  ["2027-01-06", { tasks: Array.from({ length: 31 }, (_, index) => task(`t${index}`)) }],
])("constrains %s, case %#", async (date, change) => {
  const data = await openDiaryData();
  await expect(data.writeDay(date, change)).rejects.toThrow(/constraint|cannot store/);
  expect(disk.sentences()).toEqual({});
});

it("enforces foreign keys", async () => {
  await openDiaryData();
  expect(() => disk.rows("INSERT INTO Task VALUES ('a', '2027-01-06', 'Orphan', 0, '')")).toThrow(
    "FOREIGN KEY",
  );
});

it("keeps overlapping transactions apart", async () => {
  const data = await openDiaryData();
  const results = await Promise.allSettled([
    data.writeDay("2027-01-04", { sentence: "First" }),
    data.writeDay("2027-01-05", { sentence: "Fails late", tasks: [task("a", "")] }),
    data.writeDay("2027-01-06", { sentence: "Third" }),
  ]);
  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(disk.sentences()).toEqual({ "2027-01-04": "First", "2027-01-06": "Third" });
});
