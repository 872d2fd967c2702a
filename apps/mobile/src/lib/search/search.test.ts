import { launch, messages, pass, restart, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf, importFile } from "../../../test/import";
import { inventDays } from "../../../tools/seed";

const YEARS = inventDays(1000, TODAY, true);
const datesWith = (word) =>
  YEARS.filter((day) => [day.sentence, ...day.tasks].join().includes(word))
    .map((day) => day.date)
    .reverse();
const found = (diary) => diary.search.store.getState().found.map((day) => day.date);

async function search(diary, query, ms = 0) {
  diary.search.setQuery(query);
  await pass(ms);
  return found(diary);
}

function write(diary, date, sentence) {
  diary.sentences.type(date, sentence);
  diary.flush();
}

function slowEachTurn(ms) {
  disk.interfere = (sql) =>
    /^BEGIN|group_concat\(title/.test(sql) && new Promise((resolve) => setTimeout(resolve, ms));
}

it("reads the diary at the first key, and never for a further one", async () => {
  const diary = await launch(YEARS);
  expect(await search(diary, " ")).toEqual([]);
  expect(disk.log).toEqual([]);
  diary.search.setQuery("book");
  expect(found(diary)).toEqual([]);
  await pass();

  disk.log = [];
  for (const word of ["book", "books", "boo", "soup"])
    expect(await search(diary, word)).toEqual(datesWith(word));
  expect(disk.log).toEqual([]);
});

it.each([99, 100, 101, 2101])("finds each of %i days once, wherever its reads end", async (count) => {
  const days = inventDays(count, TODAY, false);
  expect(await search(await launch(days), ",", 100)).toEqual(days.map(({ date }) => date).reverse());
});

it("never lets a slow earlier query replace a later one", async () => {
  const diary = await launch(YEARS);
  slowEachTurn(100);
  expect(await search(diary, "soup", 150)).toContain(datesWith("soup")[0]);
  expect(diary.search.store.getState().isComplete).toBe(false);

  const shown = [];
  diary.search.store.subscribe(() => shown.push(...found(diary)));
  expect(await search(diary, "kettle", 1000)).toEqual(datesWith("kettle"));
  expect([...new Set(shown)]).toEqual(datesWith("kettle"));
});

it("lets a save through while reading, and finds it on either side of what has been read", async () => {
  const diary = await launch(YEARS);
  const oldest = YEARS[0].date;
  await diary.months.load(oldest);
  slowEachTurn(100);
  await search(diary, "priya", 50);
  write(diary, TODAY, "Priya came round");
  write(diary, oldest, "Met Priya");
  await pass(300);
  expect(disk.sentences()[oldest]).toBe("Met Priya");
  expect(found(diary)).toEqual([TODAY]);
  await pass(1000);
  expect(found(diary)).toEqual([TODAY, oldest]);
});

it("follows edits, imports and Delete all", async () => {
  const file = await exportOf(await launch([{ date: "2020-05-05", tasks: ["Make soup"] }]));
  const diary = await launch([{ date: "2027-01-04", sentence: "Soup" }]);
  await search(diary, "soup");
  write(diary, "2027-01-02", "More soup");
  write(diary, TODAY, "Soup again");
  await pass();
  expect(found(diary)).toEqual([TODAY, "2027-01-04", "2027-01-02"]);

  diary.days.remove("2027-01-04");
  await pass();
  expect(await search(diary, "sou")).toEqual([TODAY, "2027-01-02"]);

  await importFile(diary, JSON.stringify(file));
  expect(found(diary)).toEqual([TODAY, "2027-01-02", "2020-05-05"]);

  await diary.deleteAll();
  expect(diary.search.store.getState().query).toBe("");
  expect(await search(diary, "soup")).toEqual([]);
});

it("finds a day that holds only kept text", async () => {
  const before = await launch([]);
  write(before, "2027-01-04", "Saw Dr. Lee and the scan was clear.");
  const diary = await restart();
  expect(diary.store.getState().summaries).toEqual([]);
  expect(await search(diary, "scan")).toEqual(["2027-01-04"]);
});

it("says when it can't read, and finishes once it can", async () => {
  const diary = await launch(YEARS);
  disk.fail((sql) => sql.startsWith("SELECT"));
  await search(diary, "soup");
  expect(messages()).toEqual(["Couldn't search your diary, retrying"]);
  expect(diary.search.store.getState().isComplete).toBe(false);
  disk.interfere = null;
  await pass(1000);
  expect(found(diary)).toEqual(datesWith("soup"));
});

it("lets go of the words a minute after the field is emptied", async () => {
  const diary = await launch(YEARS);
  await search(diary, "soup");
  await search(diary, "", 60_000);
  disk.log = [];
  expect(await search(diary, "soup")).toEqual(datesWith("soup"));
  expect(disk.log).not.toEqual([]);
});
