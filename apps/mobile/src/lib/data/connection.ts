import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { MIGRATIONS } from "./migrations";
import { createQueue } from "./queue";

type Transact = <Result>(work: (db: SQLiteDatabase) => Promise<Result>) => Promise<Result>;

export class NewerDiaryError extends Error {}

/** Opens and migrates the database. All access is through the result, as overlapping transactions corrupt each other. */
export async function connect(): Promise<Transact> {
  const db = await openDatabaseAsync("diary.db");
  // With the default rollback journal, secure_delete leaves no copy of deleted words; a WAL file would.
  await db.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");

  const queue = createQueue();
  const transact: Transact = <Result>(work: (db: SQLiteDatabase) => Promise<Result>) =>
    queue(async () => {
      let result!: Result;
      await db.withTransactionAsync(async () => {
        result = await work(db);
      });
      return result;
    });

  await transact(migrate);
  return transact;
}

async function migrate(db: SQLiteDatabase): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>("PRAGMA user_version"))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDiaryError(`The diary is version ${version}; this app reads up to ${MIGRATIONS.length}.`);
  }
  if (version < MIGRATIONS.length) {
    await db.execAsync(`${MIGRATIONS.slice(version).join("\n")} PRAGMA user_version = ${MIGRATIONS.length};`);
  }
}
