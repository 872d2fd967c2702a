import { describe, expect, it } from "vitest";

import { fileOf, noPause, read } from "../../../test/files";
import { openDiaryFile } from "..";

const MB = 1 << 20;
const STAMP = "2027-01-01T20:00:00.000Z";
const entry = (date, rest) => ({
  date,
  sentence: "Rain.",
  score: 0,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...rest,
});
const task = (id, position, rest) => ({
  id,
  date: "2027-01-01",
  title: id,
  position,
  createdAt: STAMP,
  ...rest,
});
const exported = (rest) => ({
  format: "one-sentence-diary",
  version: 2,
  exportedAt: STAMP,
  dayEntries: [entry("2027-01-01", { sentence: "雨だった。" })],
  tasks: [],
  reminders: [],
  settings: null,
  ...rest,
});

describe("our own export", () => {
  it("reads the same with a BOM and Windows line ends", async () => {
    const text = JSON.stringify(exported(), null, 2);
    const clean = await read(text);
    expect(clean.days).toMatchObject([{ date: "2027-01-01", sentence: "雨だった。", score: 0 }]);
    expect(await read(`\ufeff${text.replaceAll("\n", "\r\n")}`)).toEqual(clean);
  });

  it("names each bad row and reads the rest, dates ahead of the clock included", async () => {
    const dayEntries = [
      entry("2027-02-30"),
      entry("2027-01-02", { score: 140 }),
      null,
      entry("2099-01-01"),
      entry("2099-01-01"),
      entry(undefined),
    ];
    const { days, leftOut } = await read(exported({ dayEntries, tasks: [task("a", 0, { title: 5 })] }));
    expect(days).toMatchObject([
      { date: "2027-01-02", sentence: "Rain.", score: null },
      { date: "2099-01-01" },
    ]);
    expect(leftOut).toEqual([
      { list: "entry", number: 1, reason: "bad-date", value: "2027-02-30" },
      { list: "entry", number: 2, reason: "bad-score", value: "140" },
      { list: "entry", number: 3, reason: "unreadable" },
      { list: "entry", number: 5, reason: "repeated" },
      { list: "entry", number: 6, reason: "no-date" },
      { list: "task", number: 1, reason: "unreadable" },
    ]);
  });

  it("keeps the words of a row whose score, id, position or timestamp is damaged", async () => {
    const dayEntries = [entry("2027-01-01", { score: -51, createdAt: "\0" })];
    const tasks = [task("Gym", "first", { id: null, createdAt: 5 })];
    expect(await read(exported({ dayEntries, tasks }))).toMatchObject({
      days: [{ sentence: "Rain.", score: null, createdAt: undefined, tasks: [{ title: "Gym" }] }],
      leftOut: [{ reason: "bad-score", value: "-51" }],
    });
  });

  it("puts tasks in position, and keeps those whose entry is missing", async () => {
    const { days } = await read(exported({ dayEntries: [], tasks: [task("b", 7), task("a", 2)] }));
    expect(days).toMatchObject([{ sentence: null, tasks: [{ id: "a" }, { id: "b" }] }]);
  });

  it("keeps words that were edited past the rules", async () => {
    const [sentence, title] = ["Tired. Slept early.", "x".repeat(81)];
    const file = exported({
      dayEntries: [entry("2027-01-01", { sentence })],
      tasks: [task("a", 0, { title })],
    });
    expect((await read(file)).days).toMatchObject([
      { sentence: "Tired — Slept early.", tasks: [], kept: [{ text: sentence }, { text: title }] },
    ]);
  });

  it("takes neither the lock, nor reminders that the app would refuse", async () => {
    const reminders = [1, 1, 2, 24, 3, 4, 5, 6].map((hour, id) => ({
      id: `${id}`,
      hour,
      minute: 0,
      enabled: true,
    }));
    const { backup } = await read(exported({ reminders, settings: { theme: "dark", lock: true } }));
    expect(backup.settings).toEqual({ theme: "dark" });
    expect(backup.reminders.map(({ hour }) => hour)).toEqual([1, 2, 3, 4, 5]);
  });

  it("is named as cut off wherever it is cut, even inside a character", async () => {
    const bytes = new TextEncoder().encode(JSON.stringify(exported()));
    for (let length = 1; length < bytes.length; length++) {
      expect(await read(bytes.subarray(0, length))).toEqual({ reason: "cut-off" });
    }
  });
});

it.each([
  ["newer-export", exported({ version: 3, dayEntries: "of another shape" })],
  ["cut-off", exported({ dayEntries: undefined })],
  ["empty", ""],
  ["empty", "\ufeff \r\n"],
  ["unknown", { name: "a-package", version: "1.0.0" }],
  ["unknown", [1, 2]],
])("refuses a file as %s", async (reason, content) => {
  expect(await read(content)).toEqual({ reason });
});

it.each([
  ["export-too-large", 200 * MB + 1, JSON.stringify(exported())],
  ["text-too-large", 64 * MB + 1, "date,note"],
])("refuses a file as %s without reading it", async (reason, size, start) => {
  const file = fileOf(start.padEnd(5000), size);
  expect(await openDiaryFile(file, noPause)).toEqual({ reason });
  expect(file.bytesRead).toBeLessThan(5000);
});

it("restores an export of its own that is past the limit on text", async () => {
  expect((await read(JSON.stringify(exported()).padEnd(64 * MB + 1))).days).toHaveLength(1);
});
