import { readFileSync } from "node:fs";
import { join } from "node:path";

import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

const { databaseName, deleteDatabase, deleteDatabases, setDatabaseAside, SPARE_NAME, successorName } =
  jest.requireActual("./files");

/** The file at the path that expo-sqlite hands to SQLite for this name. */
async function opened(name, suffix = "") {
  const { nativeDatabase } = await openDatabaseAsync(name);
  return new File(`file://${nativeDatabase.databasePath}${suffix}`);
}

async function store(text, name, suffix) {
  const file = await opened(name, suffix);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

it("sets aside, replaces and deletes the files that expo-sqlite opens, and keeps their folder", async () => {
  const folder = (await store("first", databaseName())).parentDirectory;
  const contents = () =>
    folder
      .list()
      .map((file) => file.textSync())
      .sort();
  await store("first journal", databaseName(), "-journal");
  for (const repaired of ["second", "third"]) {
    await store(repaired, successorName());
    await setDatabaseAside();
    expect((await opened(databaseName())).textSync()).toBe(repaired);
    expect((await opened(databaseName(), "-journal")).exists).toBe(false);
    jest.advanceTimersByTime(1000);
  }
  await store("half built", successorName());
  await store("its journal", successorName(), "-journal");
  expect((await opened(databaseName())).textSync()).toBe("third");
  await deleteDatabase(successorName());
  expect(contents()).toEqual(["first", "first journal", "second", "third"]);

  await store("spare", SPARE_NAME);
  await deleteDatabases();
  expect([folder.exists, contents()]).toEqual([true, []]);
});

it("keeps the folder that the installed expo-sqlite uses on iOS out of backups", () => {
  const read = (...path) => readFileSync(join(...path), "utf8");
  const library = read(require.resolve("expo-sqlite/package.json"), "../ios/SQLiteModule.swift");
  const ours = read(__dirname, "../../../modules/diary-system/ios/BackupExclusionSubscriber.swift");
  const [, used] = /"defaultDatabaseDirectory"[^}]*documentDirectory\?\.appendingPathComponent\("(.+?)"/.exec(
    library,
  );
  const [, marked] = /var folder = URL\.documentsDirectory\.appendingPathComponent\("(.+?)"/.exec(ours);
  expect(marked).toBe(used);
});
