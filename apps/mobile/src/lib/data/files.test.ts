import { Directory, File, Paths } from "expo-file-system";

const { databaseName, deleteDatabases, setDatabaseAside } = jest.requireActual("./files");

const folder = new Directory(Paths.document, "SQLite");
const contents = () =>
  folder
    .list()
    .map((file) => file.textSync())
    .sort();

function store(name, text) {
  const file = new File(folder, name);
  file.create({ intermediates: true });
  file.write(text);
}

it("keeps each diary that is set aside, with its journal, until all are deleted", async () => {
  store(databaseName(), "first");
  store(`${databaseName()}-journal`, "first journal");
  await setDatabaseAside();
  jest.advanceTimersByTime(1000);
  store(databaseName(), "second");
  await setDatabaseAside();
  expect(contents()).toEqual(["first", "first journal", "second"]);
  expect(folder.list().filter(({ name }) => name.startsWith(databaseName()))).toEqual([]);

  store(databaseName(), "third");
  await deleteDatabases();
  expect([folder.exists, contents()]).toEqual([true, []]);
});
