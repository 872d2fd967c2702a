import type { SQLiteDatabase } from "expo-sqlite";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logFailure } from "@/lib/log";

import { databaseName } from "./files";
import { MIGRATIONS } from "./migrations";
import { AS_IS, closeFile, openFile, readVersion, withFile } from "./open";
import { createQueue } from "./queue";
import { checkFile, checkIntegrity } from "./recovery/checks";
import {
  assertUndamaged,
  type FileProblem,
  fileProblemOf,
  isStorageFull,
  UnusableFileError,
} from "./recovery/problems";
import { deleteSpare, spareHasDays, spareVersion } from "./recovery/spare";

type Work<Result> = (db: SQLiteDatabase) => Promise<Result>;
type Access = <Result>(work: Work<Result>) => Promise<Result>;

/** All access takes its turn in one queue, as overlapping transactions corrupt each other. */
export interface Connection {
  /** Opens and migrates the file when it has to. Once there is a problem it refuses, so that no write adds to it. */
  read: Access;
  /** The same, as one transaction. */
  transact: Access;
  /** A transaction for very many rows. It doesn't check that each task has its entry. */
  transactInBulk: Access;
  /** A transaction for which the spare copy gives up its space. */
  save: Access;
  /** Reads the file as it is, whatever its version or state. */
  readAsIs: Access;
  /** Closes the file for `dispose` to take away. The next transaction opens what is then in its place. */
  replace(dispose: () => Promise<void>): Promise<void>;
  problem: StoreApi<FileProblem | null>;
}

// With the default rollback journal, secure_delete leaves no copy of deleted words; a WAL file would.
const FOR_USE =
  "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON; PRAGMA cache_size = -2000;";
// Random ids land all over their index, whose pages the usual 2 MB of cache would write out again and again.
const FOR_BULK = "PRAGMA foreign_keys = OFF; PRAGMA cache_size = -64000;";

export function createConnection(): Connection {
  const queue = createQueue();
  const problem = createStore<FileProblem | null>(() => null);
  let current: SQLiteDatabase | undefined;

  async function reopen(): Promise<SQLiteDatabase> {
    await close();
    current = await openFile(databaseName());
    await current.execAsync(FOR_USE);
    await migrate(current);
    return current;
  }

  async function close(): Promise<void> {
    if (current) await closeFile(current);
    current = undefined;
  }

  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return queue(() =>
      job().catch(async (error: unknown) => {
        // Whatever state the failure left, the next try starts as a launch does.
        await close();
        const found = fileProblemOf(error);
        if (!found) throw error;
        logFailure("Using the diary", error);
        problem.setState(found);
        throw new UnusableFileError(found);
      }),
    );
  }

  const read: Access = (work) =>
    inTurn(async () => {
      const known = problem.getState();
      if (known) throw new UnusableFileError(known);
      return work(current ?? (await reopen()));
    });

  return {
    problem,
    read,
    transact: (work) => read((db) => inTransaction(db, work)),

    transactInBulk: (work) =>
      read(async (db) => {
        await db.execAsync(FOR_BULK);
        const result = await inTransaction(db, work);
        // It is committed, so from here on nothing may report it as failed.
        await db.execAsync(FOR_USE).catch(close);
        return result;
      }),

    save: (work) =>
      read((db) =>
        inTransaction(db, work).catch(async (error: unknown) => {
          if (!isStorageFull(error) || (await spareVersion()) === 0) throw error;
          const reopened = await reopen();
          // A damaged diary needs its spare more than this save.
          await checkFile(reopened);
          await deleteSpare();
          return inTransaction(reopened, work);
        }),
      ),

    readAsIs: (work) =>
      inTurn(async () => {
        await close();
        return withFile(databaseName(), work, AS_IS);
      }),

    replace: (dispose) =>
      inTurn(async () => {
        await close();
        await dispose();
        problem.setState(null);
      }),
  };
}

async function inTransaction<Result>(db: SQLiteDatabase, work: Work<Result>): Promise<Result> {
  await db.execAsync("BEGIN");
  const result = await work(db);
  await db.execAsync("COMMIT");
  return result;
}

async function migrate(db: SQLiteDatabase): Promise<void> {
  const version = await readVersion(db);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length)
    throw new UnusableFileError((await spareVersion()) > MIGRATIONS.length ? "newer" : "newer-or-damaged");
  // A file that was emptied or removed must not pass for a new diary.
  assertUndamaged(version > 0 || (version === 0 && !(await spareHasDays())));
  // The steps would carry damage over into new indexes, which would then vouch for it.
  await checkIntegrity(db);
  try {
    const steps = MIGRATIONS.slice(version).join("\n");
    await db.execAsync(`BEGIN; ${steps} PRAGMA user_version = ${MIGRATIONS.length};`);
    await db.execAsync("COMMIT");
  } catch (error) {
    if (version === 0 || fileProblemOf(error)) throw error;
    logFailure("Migrating", error);
    throw new UnusableFileError("not-upgraded");
  }
}
