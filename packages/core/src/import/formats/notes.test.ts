import { describe, expect, it } from "vitest";

import { brief, fixture, read, zipOf } from "../../../test/files";

const TWO_DAYS = [
  ["2024-03-14", "Sun, then rain", null],
  ["2024-03-15", "3 eggs", null],
];

describe("dated lines", () => {
  it.each([
    "2024-03-14 |2024-03-15 ",
    "14/3/2024: |15/3/2024: ",
    "3/14/24 - |3/15/24 - ",
    "[2024-03-14 21:05] |[2024-03-15 09:05:00 AM] ",
    "2024-03-14T21:05 |2024-03-15, 9:05 pm — ",
    "## March 14, 2024\n\n|\n## March 15th, 2024\n",
    "Thursday, 14 March 2024\r\n|Fri. 15. März 2024\r\n",
    "2024-03-14, Thursday\n|2024-03-15 (Fri) ",
    "- **2024-03-14:** |* **2024-03-15**: ",
    "[[2024-03-14]] |[[2024-03-15]] ",
    "2024年3月14日（木）|2024년 3월 15일 금요일\n",
    "14 марта 2024 г. |15 de marzo de 2024. ",
  ])("reads days that start as %j", async (starts) => {
    const [first, second] = starts.split("|");
    const diary = await read(`\ufeff${first}Sun, then rain\n${second}3 eggs\n`);
    expect([diary.source, brief(diary), diary.leftOut]).toEqual(["text", TWO_DAYS, []]);
  });

  it("takes the text up to the next date, in time order, and leaves plain text as it is", async () => {
    const diary = await read(
      "[2024-03-14 21:05] Late.\nMet on 2024-01-02 ¯\\_(ツ)_/¯\n\n[2024-03-14 08:00] *yawn*",
    );
    expect(diary.days[0].kept[0].text).toBe("*yawn*\n\nLate.\nMet on 2024-01-02 ¯\\_(ツ)_/¯");
  });

  it("loses no word that only looks like a weekday or a time's", async () => {
    const diary = await read("2024-03-14 Sun\n2024-03-15 08:00 Am See\n2024-03-16 21:05 am tired");
    expect(diary.days.map(({ sentence }) => sentence)).toEqual(["Sun", "Am See", "am tired"]);
  });

  it("reads Markdown, and names the text above the first date", async () => {
    const diary = await read(fixture("dated-lines.md"));
    expect(brief(diary)).toEqual([
      ["2021-02-04", "Rain all day, but the soup was good.", null],
      ["2021-02-13", "✓ Gym — ☐ Call Zoë (https://example․com/zoe)", null],
    ]);
    expect(diary.leftOut).toEqual([{ reason: "no-date", list: "line", number: 1 }]);
  });

  it("asks for the order of dates, and names one that doesn't exist", async () => {
    expect(await read("3/4/2024 Rain\n\n30/2/2024 Never")).toMatchObject({
      questions: { open: ["dateOrder"] },
      leftOut: [{ reason: "bad-date", number: 3, value: "30/2/2024" }],
    });
  });

  it("leaves a table alone, even if a line of a note starts with a date", async () => {
    const text = 'Note,Date\n"Plans:\n2025-01-01 party",2024-03-14\nSnow,2024-03-15';
    expect(await read(text)).toMatchObject({ source: "spreadsheet", days: [{}, {}] });
  });
});

describe("a zip of daily notes", () => {
  it.each([
    ["Diary/2024-03-14.md", "Diary/2024-03-15 Friday.txt"],
    ["journals/2024_03_14.md", "20240315.MD"],
    ["2024/03/14.md", "2024/03-15.md"],
    ["Journal 14.03.2024.txt", `March 15, 2024 ${"0a".repeat(16)}.md`],
  ])("has a day for %s and for %s", async (first, second) => {
    const diary = await read(zipOf({ [first]: "Sun, then rain\n", [second]: "# 2024-03-15\n\n3 eggs" }));
    expect([diary.source, brief(diary)]).toEqual(["daily-notes", TWO_DAYS]);
  });

  it("keeps a name's title and a note's properties, and names the notes that have no date", async () => {
    const diary = await read(
      zipOf({
        ".obsidian/app.json": "{",
        "__MACOSX/._2024-03-14.md": "\0\x05",
        "Ideas.md": "Buy a boat",
        "2024-03-14 The coast.md": "---\nplace: Dover\n---\nA *long* walk",
      }),
    );
    expect(brief(diary)).toEqual([["2024-03-14", "The coast — A long walk", null, "imported: place: Dover"]]);
    expect(diary.leftOut).toMatchObject([{ list: "file", value: "Ideas.md" }]);
  });

  it("reads dated lines in files that are named otherwise", async () => {
    const zip = zipOf({ "a.txt": "2024-03-14 Sun, then rain", "b.md": "2024-03-15 3 eggs" });
    expect(brief(await read(zip))).toEqual(TWO_DAYS);
  });
});
