import { deleteDatabaseAsync } from "expo-sqlite";

import { logFailure } from "@/lib/log";

// SQLite's files can't be renamed in a browser, so a diary is set aside by going on under the next name.
const SET_ASIDE = "diaries-set-aside";

const countSetAside = (): number => Number(localStorage.getItem(SET_ASIDE));
const nameAfter = (setAside: number): string => (setAside === 0 ? "diary.db" : `diary-${setAside + 1}.db`);

// Otherwise a browser that is short of space may evict the diary. An insecure page has no storage to ask.
navigator.storage?.persist?.().catch((error: unknown) => logFailure("Asking to keep the storage", error));

export const SPARE_NAME = "spare.db";

export const successorName = (): string => nameAfter(countSetAside() + 1);

export const databaseName = (): string => nameAfter(countSetAside());

export async function setDatabaseAside(): Promise<void> {
  localStorage.setItem(SET_ASIDE, String(countSetAside() + 1));
}

export async function deleteDatabase(name: string): Promise<void> {
  await deleteDatabaseAsync(name);
  await deleteDatabaseAsync(`${name}-journal`);
}

export async function deleteDatabases(): Promise<void> {
  await deleteDatabase(SPARE_NAME);
  await deleteDatabase(successorName());
  for (let index = 0; index <= countSetAside(); index++) await deleteDatabase(nameAfter(index));
  localStorage.removeItem(SET_ASIDE);
}
