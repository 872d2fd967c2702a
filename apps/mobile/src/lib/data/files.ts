// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- expo-sqlite can't rename or list its files.
import { Directory, File, Paths } from "expo-file-system";

const NAME = "diary.db";

/** expo-sqlite's folder. It stays, since it carries the mark that keeps its files out of iOS backups. */
const folder = (): Directory => new Directory(Paths.document, "SQLite");

export const databaseName = (): string => NAME;

export async function setDatabaseAside(): Promise<void> {
  const prefix = `damaged-${Date.now()}-`;
  for (const name of [NAME, `${NAME}-journal`]) {
    const file = new File(folder(), name);
    if (file.exists) await file.move(new File(folder(), prefix + name));
  }
}

export async function deleteDatabases(): Promise<void> {
  const files = folder().list();
  // By name, those set aside go first: if one of them fails, the diary is still whole.
  for (const file of files.sort((a, b) => (a.name < b.name ? -1 : 1))) file.delete();
}
