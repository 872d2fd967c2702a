import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logFailure } from "@/lib/log";

import { checkIntegrity } from "./recovery/checks";
import { type FileProblem, UnusableFileError, fileProblemOf, NewerDiaryError } from "./recovery/problems";
import { databaseName } from "./files";
import { MIGRATIONS } from "./migrations";
import { createQueue } from "./queue";

type Access = <Result>(work: (db: SQLiteDatabase) => Promise<Result>) => Promise<Result>;

/** All access takes its turn in one queue, as overlapping transactions corrupt each other. */
export interface Connection {
  /** Opens and migrates the file when it has to. Once there is a problem it refuses, so that no write adds to it. */
  read: Access;
  /** The same, as one transaction. */
  transact: Access;
  /** Reads the file as it is, whatever its version or state. */
  readAsIs: Access;
  /** Closes the file for `dispose` to take away. The next transaction starts a new one. */
  replace(dispose: () => Promise<void>): Promise<void>;
  problem: StoreApi<FileProblem | null>;
}

// With the default rollback journal, secure_delete leaves no copy of deleted words; a WAL file would.
const FOR_USE = "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON;";
// A writable schema makes SQLite accept a file that is shorter than its header says.
const AS_IS = "PRAGMA query_only = ON; PRAGMA writable_schema = ON;";

export function createConnection(): Connection {
  const queue = createQueue();
  const problem = createStore<FileProblem | null>(() => null);
  let current: SQLiteDatabase | undefined;

  async function open(pragmas: string): Promise<SQLiteDatabase> {
    // Android closes a shared connection when the first of its wrappers is collected.
    current = keepingCauses(await openDatabaseAsync(databaseName(), { useNewConnection: true }));
    await current.execAsync(pragmas);
    return current;
  }

  async function close(): Promise<void> {
    await current?.closeAsync().catch((error: unknown) => logFailure("Closing the diary", error));
    current = undefined;
  }

  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return queue(() =>
      job().catch(async (error: unknown) => {
        // Closing rolls back. Whatever state the failure left, the next try starts as a launch does.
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
      return work(current ?? (await migrate(await open(FOR_USE))));
    });

  return {
    problem,
    read,

    transact: (work) =>
      read(async (db) => {
        await db.execAsync("BEGIN");
        const result = await work(db);
        await db.execAsync("COMMIT");
        return result;
      }),

    readAsIs: (work) =>
      inTurn(async () => {
        await close();
        return work(await open(AS_IS)).finally(close);
      }),

    replace: (dispose) =>
      inTurn(async () => {
        await close();
        await dispose();
        problem.setState(null);
      }),
  };
}

export async function readVersion(db: SQLiteDatabase): Promise<number> {
  return (await db.getFirstAsync<{ user_version: number }>("PRAGMA user_version"))?.user_version ?? 0;
}

async function migrate(db: SQLiteDatabase): Promise<SQLiteDatabase> {
  const version = await readVersion(db);
  if (version === MIGRATIONS.length) return db;
  if (version > MIGRATIONS.length) {
    throw new NewerDiaryError(`The diary is version ${version}; this app reads up to ${MIGRATIONS.length}.`);
  }
  // The steps would carry damage over into new indexes, which would then vouch for it.
  await checkIntegrity(db);
  try {
    const steps = MIGRATIONS.slice(version).join("\n");
    await db.execAsync(`BEGIN; ${steps} PRAGMA user_version = ${MIGRATIONS.length};`);
    await db.execAsync("COMMIT");
    return db;
  } catch (error) {
    if (version === 0 || fileProblemOf(error)) throw error;
    logFailure("Migrating", error);
    throw new UnusableFileError("not-upgraded");
  }
}

/** Finalizing a failed statement fails too, and in a browser that error would take the place of the cause. */
function keepingCauses(db: SQLiteDatabase): SQLiteDatabase {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (sql) => {
    const statement = await prepare(sql);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () => finalize().catch((error: unknown) => logFailure("Finalizing", error));
    return statement;
  };
  return db;
}
