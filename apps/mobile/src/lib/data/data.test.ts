import { EMPTY_DAY } from "@diary/core";

import { disk } from "../../../test/disk";
import { damagedAround } from "../../../tools/database-file";
import { diaryFile, inventDays } from "../../../tools/seed";
import { openDiaryData } from ".";
import { MIGRATIONS } from "./migrations";

const open = () => openDiaryData().readOverview("2027-01");
const writeDay = (data, date, parts) =>
  data.writeDays({ [date]: { ...EMPTY_DAY, ...parts } }, Object.keys(parts));
const task = (id, title = id) => ({ id, title, createdAt: "2027-01-06T12:00:00.000Z" });

it("refuses a newer database and leaves it untouched", async () => {
  disk.rows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = disk.bytes();
  const data = openDiaryData();
  await data.readOverview("2027-01");
  await expect(writeDay(data, "2027-01-06", { score: 1 })).rejects.toThrow("newer");
  expect(disk.bytes()).toEqual(before);
});

it("leaves no half-made schema when a migration fails", async () => {
  disk.fail();
  await expect(open()).rejects.toThrow("full");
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
  const data = openDiaryData();
  await expect(writeDay(data, date, change)).rejects.toThrow(/constraint|cannot store/);
  expect(disk.sentences()).toEqual({});
});

it("reads every summary at launch without touching the rows of other months", async () => {
  const days = inventDays(400, "2027-01-06", true);
  const unwritten = days.find(({ sentence }) => sentence === null);
  const bare = days.map((day) => (day === unwritten ? { ...day, tasks: [] } : day));
  disk.reset(damagedAround(diaryFile(bare), `${unwritten.date}T20`));
  expect((await open()).summaries).toEqual(
    bare.map(({ date, sentence, score, tasks }) => ({
      date,
      hasSentence: sentence !== null,
      score,
      taskCount: tasks.length,
    })),
  );
});

it("enforces foreign keys", async () => {
  await open();
  expect(() => disk.rows("INSERT INTO Task VALUES ('a', '2027-01-06', 'Orphan', 0, '')")).toThrow(
    "FOREIGN KEY",
  );
});

it("keeps overlapping transactions apart", async () => {
  const data = openDiaryData();
  const results = await Promise.allSettled([
    writeDay(data, "2027-01-04", { sentence: "First" }),
    writeDay(data, "2027-01-05", { sentence: "Fails late", tasks: [task("a", "")] }),
    writeDay(data, "2027-01-06", { sentence: "Third" }),
  ]);
  expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(disk.sentences()).toEqual({ "2027-01-04": "First", "2027-01-06": "Third" });
});

it("saves again after a failure in which even the rollback would fail", async () => {
  const data = openDiaryData();
  let isBroken = false;
  disk.fail((sql) => (isBroken ||= sql === "COMMIT"));
  await expect(writeDay(data, "2027-01-05", { sentence: "Half written" })).rejects.toThrow("full");
  disk.interfere = null;
  await writeDay(data, "2027-01-06", { sentence: "Saved" });
  expect(disk.sentences()).toEqual({ "2027-01-06": "Saved" });
});
