// Takes the place of expo-sqlite's native module, so that its own JavaScript and real SQLite run on a real file.
import { mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Database } from "node-sqlite3-wasm";

// Jest's expo-file-system keeps its files in memory, out of SQLite's reach.
jest.mock("@/lib/data/files", () => require("./disk").disk.fileModule);

const NAME = "diary.db";

let folder;
let connections = [];
const path = (name = NAME) => join(folder, name);

function connect() {
  const db = new Database(path());
  connections.push(db);
  return db;
}

export const disk = {
  /** Every statement that the app has sent. */
  log: [],
  /** Awaited before each statement; it may throw or stall. */
  interfere: null,

  reset(bytes) {
    disk.remove();
    folder = mkdtempSync(join(tmpdir(), "diary-"));
    if (bytes) writeFileSync(path(), bytes);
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
  rows: (sql) => (connections.at(-1) ?? connect()).all(sql),
  sentences: () =>
    Object.fromEntries(disk.rows("SELECT * FROM DayEntry").map((row) => [row.date, row.sentence])),
  bytes: (name) => readFileSync(path(name)),
  files: () => readdirSync(folder),
  transactions: () => disk.log.filter((sql) => sql === "BEGIN").length,

  fileModule: {
    databaseName: () => NAME,
    setDatabaseAside: async () => renameSync(path(), path("damaged.db")),
    deleteDatabases: async () => disk.files().forEach((name) => rmSync(path(name))),
  },
};

async function send(sql, params) {
  disk.log.push(sql);
  await disk.interfere?.(sql, params);
}

class NativeDatabase {
  async initAsync() {
    this.db = connect();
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
  async runAsync({ db }, params, _blobs, asArray) {
    await send(this.sql, Object.values(params));
    const rows = db.all(this.sql, asArray ? Object.values(params) : params);
    this.columns = Object.keys(rows[0] ?? {});
    return { lastInsertRowId: 0, changes: 0, firstRowValues: rows[0] && Object.values(rows[0]) };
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
  defaultDatabaseDirectory: "/",
  ensureDatabasePathExistsAsync: async () => {},
};
