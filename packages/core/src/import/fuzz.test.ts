import fc from "fast-check";
import { expect, it } from "vitest";

import { bytesOf, daylioBackup, fixture, read, sheetRow, workbookParts, zipOf } from "../../test/files";
import { isDiaryDate } from "../calendar";
import { judgeSentence, judgeTitle } from "../text";
import { Refusal } from ".";

const row = { id: "a", date: "2021-02-13", position: 0, createdAt: "2021-02-13T20:00:00.000Z" };
const OUR_EXPORT = bytesOf({
  format: "one-sentence-diary",
  version: 2,
  dayEntries: [{ ...row, sentence: "雨だった。", score: 72, updatedAt: row.createdAt }],
  tasks: [{ ...row, title: "Gym" }],
  keptTexts: [{ ...row, kind: "unfinished", text: "Saw Dr. Lee", taskId: null }],
  reminders: [{ id: "r", hour: 21, minute: 0, enabled: true }],
  settings: { theme: "dark", weekStart: 1 },
});
const JSON_FILES = [OUR_EXPORT, ...["day-one.json", "pixels.json", "daylio-backup.json"].map(fixture)];
const ZIPPED = [
  workbookParts([sheetRow("Date", "Note", "Score") + sheetRow([44240.5, 1], "Snow", [0.7, 3])]),
  { "2021-02-13.md": "---\ntags: a\n---\n# 2021-02-13\n- [x] *Gym*", "14.02.2021 Snow.txt": "Rain" },
];
const FILES = [
  ...ZIPPED.map(zipOf),
  ...JSON_FILES,
  ...["daylio.csv", "spreadsheet.csv", "dated-lines.md"].map(fixture),
  daylioBackup(fixture("daylio-backup.json")),
  zipOf({ "Journal.json": fixture("day-one.json") }),
];

/** A named refusal, or days that the database would take and that are in proportion to the file. */
async function expectSound(content) {
  const result = await read(content);
  if (result instanceof Refusal) return;
  expect(JSON.stringify(result.days).length).toBeLessThan(2000 + 20 * bytesOf(content).length);
  for (const { date, sentence, score, tasks, kept } of result.days) {
    expect(isDiaryDate(date)).toBe(true);
    expect(judgeSentence(sentence ?? "")).toEqual({ kind: "accepted", sentence });
    expect(score === null || (Number.isInteger(score) && score >= 0 && score <= 100)).toBe(true);
    for (const { title } of tasks) expect(judgeTitle(title, 0)).toEqual({ kind: "accepted", title });
    for (const { text } of kept)
      expect(text !== "" && text.isWellFormed() && !text.includes("\0")).toBe(true);
  }
}

it("survives cut and mangled bytes", () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...bytesOf('",;\n\\{[0-9<')));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.array(byte, { maxLength: 3 })), { maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FILES),
      edits,
      fc.option(fc.nat(), { freq: 2 }),
      (file, changes, cut) => {
        const bytes = [...file];
        for (const [at, removed, added] of changes) bytes.splice(at % bytes.length, removed, ...added);
        return expectSound(Uint8Array.from(bytes.slice(0, cut === null ? undefined : cut % bytes.length)));
      },
    ),
    { numRuns: 5000 },
  );
});

it("survives mangled text inside a sound zip", () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom("<row r='9e9'>", "<c r='ZZZ1'>", "1e99", "-", "</", "_xD800_"),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZIPPED),
      fc.nat(),
      fc.nat(),
      fc.nat(5),
      piece,
      (members, which, at, removed, added) => {
        const [name, text] = Object.entries(members)[which % Object.keys(members).length];
        const mangled = text.slice(0, at % text.length) + added + text.slice((at % text.length) + removed);
        return expectSound(zipOf({ ...members, [name]: mangled }));
      },
    ),
    { numRuns: 1000 },
  );
});

it("survives any value in any place of a JSON file", () => {
  const places = (node) =>
    node && typeof node === "object"
      ? Object.keys(node).flatMap((key) => [[node, key], ...places(node[key])])
      : [];
  const value = fc.oneof(
    fc.jsonValue({ stringUnit: "binary" }),
    fc.constantFrom("\ud800", "\0", "", -1, 1e99),
  );
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...JSON_FILES), fc.nat(), value, async (file, at, replacement) => {
      const json = JSON.parse(new TextDecoder().decode(file));
      const [node, key] = places(json)[at % places(json).length];
      node[key] = replacement;
      await expectSound(json);
    }),
    { numRuns: 3000 },
  );
});

// Work that grew with the square of a note would take hours here.
it.each([
  "<",
  "<b ",
  '<a href="',
  "[",
  "![a](",
  "**a ",
  " ",
  "\n",
  "&",
  "\\",
  ". ",
  "1.",
  "\u0301",
  "> ",
  "- ",
  '"',
  ",",
])("gets through a megabyte of %j", async (piece) => {
  const text = `a${piece.repeat((1 << 20) / piece.length)}a`;
  await expectSound({ entries: [{ creationDate: row.createdAt, text }] });
  await expectSound(`${row.date} ${text}`);
  await expectSound(`Date,Note,Mood\n${row.date},${text},${text}`);
});
