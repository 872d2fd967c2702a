import { deleteDatabaseAsync } from "expo-sqlite";

// SQLite's files can't be renamed in a browser, so a diary is set aside by going on under the next name.
const SET_ASIDE = "diaries-set-aside";

const countSetAside = (): number => Number(localStorage.getItem(SET_ASIDE));
const nameAfter = (setAside: number): string => (setAside === 0 ? "diary.db" : `diary-${setAside + 1}.db`);

// Otherwise a browser that is short of space may evict the diary. An insecure page has no storage to ask.
void navigator.storage?.persist();

export const databaseName = (): string => nameAfter(countSetAside());

export async function setDatabaseAside(): Promise<void> {
  localStorage.setItem(SET_ASIDE, String(countSetAside() + 1));
}

export async function deleteDatabases(): Promise<void> {
  for (let index = 0; index <= countSetAside(); index++) {
    await deleteDatabaseAsync(nameAfter(index));
    await deleteDatabaseAsync(`${nameAfter(index)}-journal`);
  }
  localStorage.removeItem(SET_ASIDE);
}
