import { AccessHandlePoolVFS as FilePool } from "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";

import { joinWrites } from "./join-writes";
import { rollBackInMemory } from "./rollback-in-memory";
import { FILE_CALLS, SQLITE_FULL, SQLITE_IOERR, SQLITE_OK } from "./sqlite-calls";

/** SQLite's own file ids are addresses. */
const SPARE_FILE_ID = -1;
/** The diary and its spare copy, each with a journal. As many again are kept free, which is enough for two repairs. */
const FILES_IN_USE = 4;
const HANDOVER_MS = 2000;
/** What expo-sqlite calls its pool, and so the folder of every stored diary. */
const POOL_NAME = "expo-sqlite";

/** Waits briefly for the previous page's worker to end, and so to close the files. */
function takeLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForEver = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(name, { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForEver).catch(reject);
  });
}

async function openPool(): Promise<FilePool> {
  const pool = new AccessHandlePoolVFS(POOL_NAME);
  rollBackInMemory(pool);
  joinWrites(pool);
  // The pool lets the browser's exceptions fly through SQLite, which then never ends or undoes its transaction.
  for (const call of FILE_CALLS) {
    const unguarded = pool[call]!.bind(pool);
    pool[call] = (...args) => {
      try {
        return unguarded(...args);
      } catch (error) {
        return (error as Error).name === "QuotaExceededError" ? SQLITE_FULL : SQLITE_IOERR;
      }
    };
  }

  // Without the lock, the files fail to open too, and their error names the cause.
  await takeLock(POOL_NAME).catch(() => undefined);
  await pool.isReady();
  const wanted = Math.max(pool.getSize(), FILES_IN_USE) + FILES_IN_USE;
  // With storage full, the diary can still be read.
  await pool.addCapacity(wanted - pool.getCapacity()).catch(() => 0);
  return pool;
}

/** SQLite's files in a browser, made safe against failing writes. Metro puts this in the place of expo-sqlite's class. */
export class AccessHandlePoolVFS extends FilePool {
  static async create(_name: string, module: unknown): Promise<FilePool> {
    const pool = await opening;
    pool._module = module;
    return pool;
  }

  /**
   * Empties the file, which to SQLite is the same. The pool forgets a file before it records the deletion, so
   * if that write failed, the next launch would find an old journal and roll back over everything saved since.
   */
  override jDelete(path: string): number {
    const out = new DataView(new ArrayBuffer(4));
    this.jAccess(path, 0, out);
    if (out.getInt32(0) === 0) return SQLITE_OK;
    this.jOpen(path, SPARE_FILE_ID, 0, out);
    this.jTruncate(SPARE_FILE_ID, 0);
    return this.jClose(SPARE_FILE_ID);
  }
}

// This runs as the worker starts, so the files open while SQLite's code loads. `create` reports a failure.
const opening = openPool();
void Promise.allSettled([opening]);
