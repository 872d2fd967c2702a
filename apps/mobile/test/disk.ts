// Takes the place of expo-sqlite's native module, so that its own JavaScript and real SQLite run on a real file.
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { Database } from "node-sqlite3-wasm";

// Jest's expo-file-system keeps its files in memory, out of SQLite's reach.
jest.mock("@/lib/data/files", () => require("./disk").disk.fileModule);

const NAME = "diary.db";
const SUCCESSOR = "repaired.db";

let folder;
let connections = [];
const path = (name = NAME) => join(folder, name);

function connect(name = NAME) {
  const db = Object.assign(new Database(path(name)), { name });
  connections.push(db);
  return db;
}

export const disk = {
  /** Every statement that the app has sent. */
  log: [],
  /** Awaited before each statement; it may throw or stall. */
  interfere: null,

  /** Starts afresh with this diary, and `others` by name. */
  reset(bytes, others = {}) {
    disk.remove();
    folder = mkdtempSync(join(tmpdir(), "diary-"));
    if (bytes) writeFileSync(path(), bytes);
    for (const [name, content] of Object.entries(others)) writeFileSync(path(name), content);
    disk.log = [];
    disk.interfere = null;
  },
  remove() {
    connections.forEach((db) => db.close());
    connections = [];
    if (folder) rmSync(folder, { recursive: true });
    folder = undefined;
  },
  /** Fails the statements that `matches` picks, as a full disk would. */
  fail(matches = (sql) => sql === "COMMIT") {
    disk.interfere = (sql, params) => {
      if (matches(sql, params)) throw new Error("database or disk is full");
    };
  },
  rows: (sql) => (connections.findLast(({ name }) => name === NAME) ?? connect()).all(sql),
  sentences: () =>
    Object.fromEntries(disk.rows("SELECT * FROM DayEntry").map((row) => [row.date, row.sentence])),
  bytes: (name) => readFileSync(path(name)),
  // This SQLite locks a file by making a folder beside it.
  files: () => readdirSync(folder).filter((name) => !name.endsWith(".lock")),
  /** Every file as a kill would leave it, for `reset`. */
  snapshot: () => Object.fromEntries(disk.files().map((name) => [name, disk.bytes(name)])),
  transactions: () => disk.log.filter((sql) => sql === "BEGIN").length,

  fileModule: {
    SPARE_NAME: "spare.db",
    successorName: () => SUCCESSOR,
    databaseName() {
      if (!existsSync(path()) && existsSync(path(SUCCESSOR))) renameSync(path(SUCCESSOR), path());
      return NAME;
    },
    deleteDatabase: async (name) =>
      [name, `${name}-journal`].forEach((each) => rmSync(path(each), { force: true })),
    setDatabaseAside: async () => renameSync(path(), path("damaged.db")),
    deleteDatabases: async () => disk.files().forEach((name) => rmSync(path(name))),
  },
};

async function send(sql, params) {
  // A pragma takes no parameters, so the revision is logged as if it were one.
  disk.log.push(sql.replace(/(?<=application_id = )\d+/, "?"));
  await disk.interfere?.(sql, params);
}

class NativeDatabase {
  constructor(databasePath) {
    this.databasePath = databasePath;
  }
  async initAsync() {
    this.db = connect(basename(this.databasePath));
    // This build turns foreign keys on by default; a phone's does not.
    this.db.exec("PRAGMA foreign_keys = OFF");
  }
  async execAsync(sql) {
    await send(sql, []);
    this.db.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.sql = sql;
  }
  async closeAsync() {
    // An app whose disk was reset has been killed, and must not reconnect to the next one.
    if (!this.db.isOpen) await new Promise(() => {});
    connections = connections.filter((db) => db !== this.db);
    this.db.close();
  }
}

class NativeStatement {
  async runAsync({ db }, texts, blobs) {
    const params = Object.values({ ...texts, ...blobs });
    await send(
      this.sql,
      params.map((param) => (ArrayBuffer.isView(param) ? Buffer.from(param).toString() : param)),
    );
    const rows = db.all(this.sql, params);
    this.columns = Object.keys(rows[0] ?? {});
    const changes = this.sql.startsWith("INSERT") ? db.get("SELECT changes() AS count").count : 0;
    return { lastInsertRowId: 0, changes, firstRowValues: rows[0] && Object.values(rows[0]) };
  }
  async stepAsync() {
    return null;
  }
  async getColumnNamesAsync() {
    return this.columns;
  }
  async finalizeAsync() {}
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/mock/document/Folder of SQLite",
  // This SQLite lacks the backup API, so the copy is of the file. The browser tests run the real one.
  async backupDatabaseAsync(target, _schema, source) {
    await send("BACKUP", []);
    target.db.exec("SELECT * FROM sqlite_schema");
    writeFileSync(path(target.db.name), disk.bytes(source.db.name));
  },
  ensureDatabasePathExistsAsync: async () => {},
};
