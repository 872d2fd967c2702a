// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- expo-sqlite can't rename or list its files.
import { Directory, File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";

const NAME = "diary.db";

/** It is never deleted, since it carries the mark that keeps its files out of iOS backups. */
const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory as string}`);
const file = (name: string): File => new File(folder(), name);

export const SPARE_NAME = "spare.db";

/** Where a repair builds the file that takes the diary's place once that is set aside. */
export const successorName = (): string => "repaired.db";

export function databaseName(): string {
  // Done on opening, so that a kill just after the setting aside still ends in the repaired diary.
  if (!file(NAME).exists && file(successorName()).exists) file(successorName()).rename(NAME);
  return NAME;
}

export async function setDatabaseAside(): Promise<void> {
  const prefix = `damaged-${Date.now()}-`;
  // The journal goes first, or it could be played back into the next diary.
  for (const name of [`${NAME}-journal`, NAME]) if (file(name).exists) file(name).rename(prefix + name);
}

export async function deleteDatabase(name: string): Promise<void> {
  for (const each of [file(name), file(`${name}-journal`)]) if (each.exists) each.delete();
}

export async function deleteDatabases(): Promise<void> {
  // The diary goes last: if another file fails, it is still whole.
  for (const each of folder().list()) if (!each.name.startsWith(NAME)) each.delete();
  await deleteDatabase(NAME);
}
