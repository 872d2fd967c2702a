import { AccessHandlePoolVFS as FilePool } from "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";

const SQLITE_OK = 0;
const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

const FILE_CALLS = ["xRead", "xWrite", "xTruncate", "xSync", "xFileSize", "xClose", "xDelete"] as const;
/** SQLite's own file ids are addresses. */
const SPARE_FILE_ID = -1;
/** A database and its journal. */
const FILES_PER_DIARY = 2;

/** SQLite's files in a browser, made safe against failing writes. Metro puts this in the place of expo-sqlite's class. */
export class AccessHandlePoolVFS extends FilePool {
  static async create(name: string, module: unknown): Promise<FilePool> {
    const pool = new AccessHandlePoolVFS(name, module);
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

    await pool.isReady();
    if (pool.getCapacity() - pool.getSize() < FILES_PER_DIARY) await pool.addCapacity(FILES_PER_DIARY);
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
