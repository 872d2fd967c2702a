import type { AccessHandlePoolVFS as FilePool } from "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";

import { FILE_CALLS, SQLITE_OK } from "./sqlite-calls";

const JOINED_BYTES = 256 << 10;

/**
 * An import commits thousands of pages in a row, and a browser takes several times longer to write them one by one.
 * Once such a run is longer than any ordinary save, its pages are written in batches. Every other call writes the
 * batch first and fails if that does, so SQLite never builds on a page that isn't there.
 */
export function joinWrites(pool: FilePool): void {
  const write = pool.jWrite.bind(pool);
  const batch = new Uint8Array(JOINED_BYTES);
  let run: { id: number; start: number; end: number; held: number } | undefined;

  function writeBatch(): number {
    if (!run?.held) return SQLITE_OK;
    const { id, end, held } = run;
    run.held = 0;
    return write(id, batch.subarray(0, held), end - held);
  }

  function endRun(): number {
    const result = writeBatch();
    run = undefined;
    return result;
  }

  pool.jWrite = (id, bytes, offset) => {
    const goesOn = run?.id === id && run.end === offset;
    const failure = goesOn ? run!.held + bytes.length > JOINED_BYTES && writeBatch() : endRun();
    if (failure) return failure;
    run ??= { id, start: offset, end: offset, held: 0 };
    run.end += bytes.length;
    if (offset - run.start < JOINED_BYTES) return write(id, bytes, offset);
    batch.set(bytes.subarray(), run.held);
    run.held += bytes.length;
    return SQLITE_OK;
  };

  for (const name of FILE_CALLS.filter((each) => each !== "xWrite")) {
    const call = pool[name]!.bind(pool);
    pool[name] = (...args) => endRun() || call(...args);
  }
}
