import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Database } from "node-sqlite3-wasm";

import { launch, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { importFile } from "../../../test/import";
import { exportFile } from "../../../tools/export-file";
import { inventDays, inventFullDays } from "../../../tools/seed";

const CONTENTS = `SELECT (SELECT count(*) || ' ' || sum(taskCount) FROM DayEntry) AS entries,
  (SELECT count(*) FROM Task) AS tasks, (SELECT count(*) FROM KeptText) AS kept,
  (SELECT * FROM pragma_integrity_check) AS integrity`;

/** What the next launch finds in these files. */
function reopen(files) {
  const folder = fs.mkdtempSync(join(tmpdir(), "diary-"));
  for (const [name, bytes] of files) fs.writeFileSync(join(folder, name), bytes);
  // This build of SQLite takes its own lock for a live writer's, and would leave the journal unplayed.
  const { accessSync } = fs;
  const spy = jest
    .spyOn(fs, "accessSync")
    .mockImplementation((path, mode) => accessSync(path.replace(/\.lock$/, ".none"), mode));
  const db = new Database(join(folder, "diary.db"));
  try {
    return db.all(CONTENTS);
  } finally {
    spy.mockRestore();
    db.close();
    fs.rmSync(folder, { recursive: true });
  }
}

it("leaves all of a file or none, whichever write to the disk a kill comes before", async () => {
  const diary = await launch(inventDays(100, TODAY, true));
  const none = disk.rows(CONTENTS);

  // A kill leaves the database and its journal just as they are at that moment.
  const kills = [];
  const { writeSync } = fs;
  const spy = jest.spyOn(fs, "writeSync").mockImplementation((...write) => {
    kills.push(
      disk
        .files()
        .filter((name) => /db(-journal)?$/.test(name))
        .map((name) => [name, disk.bytes(name)]),
    );
    return writeSync(...write);
  });
  await importFile(diary, exportFile(inventFullDays(60, TODAY))).finally(() => spy.mockRestore());
  const all = disk.rows(CONTENTS);

  const [[, untouched]] = kills[0];
  expect(kills.filter(([[, database]]) => !database.equals(untouched)).length).toBeGreaterThanOrEqual(50);
  expect(all).not.toEqual(none);
  for (const files of kills) expect([none, all]).toContainEqual(reopen(files));
});
