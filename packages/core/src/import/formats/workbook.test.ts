import { expect, it } from "vitest";

import { brief, read, sheetRow, workbookParts, zipOf } from "../../../test/files";

const workbook = (...parts) => zipOf(workbookParts(...parts));
const MARCH_14 = 45_365;

it("reads the first sheet that has dates, with its times and percentages", async () => {
  const diary = await read(
    workbook([
      sheetRow("About", "this workbook"),
      sheetRow("My diary") +
        sheetRow("Date", "Time", "Note", "Score") +
        sheetRow([MARCH_14, 1], [0.875, 2], "then tea &amp; cake", [0.8, 3]) +
        sheetRow([MARCH_14 + 0.999, 1], [0.25, 2], "Rain,_x000D_", [0.6, 3]) +
        sheetRow("15/3/2024", "", "Typed as text", 55),
      sheetRow([MARCH_14, 1], "Another sheet"),
    ]),
  );
  expect(brief(diary)).toEqual([
    ["2024-03-14", "Rain, then tea & cake", 70],
    ["2024-03-15", "Typed as text", 55],
  ]);
});

it("follows shared strings, skipped cells and rows, and dates counted from 1904", async () => {
  const strings = ["<r><t>雨</t></r><r><t>だった</t></r><rPh><t>アメ</t></rPh>"];
  const text = (row) => `<c r="D${row}" t="s"><v>0</v></c>`;
  const rows = `<row r="3"><c r="B3" s="1"><f>B2+1</f><v>${MARCH_14 - 1462}</v></c>${text(3)}</row><row r="7">${text(7)}</row>`;
  const diary = await read(workbook([rows], { strings, properties: '<workbookPr date1904="1"/>' }));
  expect(brief(diary)).toEqual([["2024-03-14", "雨だった", null]]);
  expect(diary.leftOut).toMatchObject([{ number: 7, reason: "no-date" }]);
});

it.each([
  ["no dates", "no-dates", () => workbook([sheetRow("Postcode", "Town") + sheetRow(44_240, "Kent")])],
  ["too much XML", "workbook-too-large", () => workbook([" ".repeat(32 << 20)])],
  [
    "one long string in many cells",
    "workbook-too-large",
    () =>
      workbook(['<row><c t="s"><v>0</v></c></row>'.repeat(400)], { strings: [`<t>${"a".repeat(1e5)}</t>`] }),
  ],
  ["a row far down", "too-many-rows", () => workbook(['<row r="999999999"/>'])],
])("refuses a workbook with %s", async (_, reason, content) => {
  expect(await read(content())).toEqual({ reason });
});
