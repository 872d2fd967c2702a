/** The calls by which SQLite reaches a file's bytes. Each answers with a code, such as those below. */
export const FILE_CALLS = [
  "xRead",
  "xWrite",
  "xTruncate",
  "xSync",
  "xFileSize",
  "xClose",
  "xDelete",
] as const;

export const SQLITE_OK = 0;
export const SQLITE_IOERR = 10;
export const SQLITE_FULL = 13;
