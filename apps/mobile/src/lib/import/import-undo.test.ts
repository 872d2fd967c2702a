import { launch, messages, pass, restart, TODAY, write } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { importFile } from "../../../test/import";

const FILE = `2021-02-13,Snow. A lot of it.\n${TODAY},Rain`;

it("leaves the days and settings that were edited since, even if that is not saved yet", async () => {
  const diary = await launch([]);
  await importFile(diary, FILE);
  diary.changeSettings({ theme: "dark" });
  diary.sentences.type(TODAY, "Rain, then sun");
  await diary.importer.undo();
  expect([disk.sentences(), disk.rows("SELECT * FROM KeptText")]).toEqual([
    { [TODAY]: "Rain, then sun" },
    [],
  ]);
  expect(diary.store.getState()).toMatchObject({ summaries: [{ date: TODAY }], settings: { theme: "dark" } });
  expect(messages()).toEqual(["Import undone. 1 day that you edited since stays."]);
});

it("takes back only the last import, and only once", async () => {
  const diary = await launch([]);
  await importFile(diary, "2021-02-13,Snow");
  await importFile(diary, `${TODAY},Rain`);
  await diary.importer.undo();
  await write(diary, "Rain");
  await diary.importer.undo();
  expect(disk.sentences()).toEqual({ "2021-02-13": "Snow", [TODAY]: "Rain" });
});

it("is no longer offered after a restart or Delete all", async () => {
  await importFile(await launch([]), FILE);
  const diary = await restart();
  expect(diary.importer.last.getState()).toBeNull();
  await importFile(diary, "2021-02-14,Thaw");
  await diary.deleteAll();
  expect(diary.importer.last.getState()).toBeNull();
});

it("changes nothing when it fails, and can be tried again", async () => {
  const diary = await launch([]);
  await importFile(diary, FILE);
  disk.fail((sql) => sql.includes("DELETE FROM DayEntry"));
  await diary.importer.undo();
  expect(messages()).toEqual(["Couldn't undo the import. Try again."]);
  expect(disk.rows("SELECT * FROM KeptText")).toHaveLength(1);

  disk.interfere = null;
  await diary.importer.undo();
  await pass();
  expect(disk.sentences()).toEqual({});
});
