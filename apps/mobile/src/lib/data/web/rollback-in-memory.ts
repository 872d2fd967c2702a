import type { AccessHandlePoolVFS as FilePool } from "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";

import { SQLITE_FULL, SQLITE_OK } from "./sqlite-calls";

const JOURNAL = /-journal$/;

/**
 * Lets a database be read after storage filled in the middle of a commit. SQLite first has to write the old pages
 * back from the journal, which the browser may refuse too, so those pages are held in memory instead. The journal
 * then stays as it is, and SQLite plays it back at each transaction until the pages have really been written.
 */
export function rollBackInMemory(pool: FilePool): void {
  const [open, read, write, remove] = [
    pool.jOpen.bind(pool),
    pool.jRead.bind(pool),
    pool.jWrite.bind(pool),
    pool.jDelete.bind(pool),
  ] as const;
  const files = new Map<number, { isJournal: boolean; held: Map<number, Uint8Array> }>();
  /** By a database's path, its held pages by offset. */
  const databases = new Map<string, Map<number, Uint8Array>>();
  /** Only in a rollback does a write to the database follow straight on a read of the journal. */
  let wasJournalRead = false;

  pool.jOpen = (path, id, ...rest) => {
    // A temporary file has no path.
    const database = String(path).replace(JOURNAL, "");
    const held = databases.get(database) ?? new Map<number, Uint8Array>();
    databases.set(database, held);
    files.set(id, { isJournal: JOURNAL.test(path), held });
    return open(path, id, ...rest);
  };

  pool.jRead = (id, bytes, offset) => {
    const result = read(id, bytes, offset);
    wasJournalRead = files.get(id)?.isJournal ?? false;
    files.get(id)?.held.forEach((page, start) => {
      if (!wasJournalRead && offset >= start)
        bytes.set(page.subarray(offset - start, offset - start + bytes.length));
    });
    return result;
  };

  pool.jWrite = (id, bytes, offset) => {
    const file = files.get(id);
    const isRollback = wasJournalRead && file?.isJournal === false;
    wasJournalRead = false;
    // A private window tells that it is full by a short write, which the pool reports as an I/O error.
    if (!isRollback)
      return !file?.held.size && write(id, bytes, offset) === SQLITE_OK ? SQLITE_OK : SQLITE_FULL;
    file.held.set(offset, bytes.slice());
    try {
      if (write(id, bytes, offset) === SQLITE_OK) file.held.delete(offset);
    } catch {
      // The page stays held.
    }
    return SQLITE_OK;
  };

  pool.jDelete = (path) => {
    databases.get(path)?.clear();
    return databases.get(path.replace(JOURNAL, ""))?.size ? SQLITE_OK : remove(path);
  };
}
