import { describe, expect, it } from "vitest";

import { brief, read } from "../../../test/files";

const sentences = ({ days }) => days.map(({ sentence }) => sentence);

describe("columns", () => {
  it("dates a form's answers by their Date, and not by when they were sent", async () => {
    const rows = [13, 14, 15].map((day) => `3/16/2024 21:05:${day},3/${day}/2024,Day ${day},8`);
    const diary = await read(["Timestamp,Date,How was your day?,Rating", ...rows].join("\n"));
    expect(brief(diary)).toEqual([13, 14, 15].map((day) => [`2024-03-${day}`, `Day ${day}`, 80]));
    expect(diary.questions).toMatchObject({ open: [], table: { chosen: { date: 1, text: 2, score: 3 } } });
  });

  it.each([
    "Date,Highlight,Comments\n2024-03-14,Rain,\n2024-03-15,Snow,A long comment on the snow",
    "Date,Entry type,Description\n2024-03-14,Personal,Rain\n2024-03-15,Work,Snow",
    "Steps,Date,What happened\n31000,2024-03-14,Rain\n42000,2024-03-15,Snow",
  ])("finds the text in %j", async (text) => {
    const diary = await read(text);
    expect([sentences(diary), diary.questions.open]).toEqual([["Rain", "Snow"], []]);
  });

  it.each([
    ["date", "Created,Updated,Note\n2024-03-13,2024-03-14,Snow", { date: 1 }],
    ["text", "Date,Morning,Evening\n2024-03-14,Much rain,Snow", { text: 2 }],
  ])("asks for the %s where two columns could be it", async (part, text, answers) => {
    expect((await read(text)).questions.open).toEqual([part]);
    expect(await read(text, { answers })).toMatchObject({
      days: [{ date: "2024-03-14", sentence: "Snow" }],
      questions: { open: [] },
    });
  });

  it("asks where it knows no column, and takes any as the score", async () => {
    const text = "Date,Vibes\n2024-03-14,71";
    expect((await read(text)).questions.open).toEqual(["text"]);
    const diary = await read(text, { answers: { score: 1 } });
    expect([brief(diary), diary.questions.open]).toEqual([[["2024-03-14", null, 71]], []]);
  });

  it("keeps the words of a column that the diarist takes out of its place", async () => {
    const diary = await read("Date,Note,Score\n2024-03-14,Snow,71", { answers: { text: null, score: null } });
    expect(brief(diary)).toEqual([["2024-03-14", null, null, "imported: Note: Snow"]]);
  });

  it("reads the first of 100,000 columns, and says that the others are not imported", async () => {
    const diary = await read(`Date,Note${",n".repeat(100_000)}\n2024-03-14,Snow${",1".repeat(100_000)}`);
    expect([sentences(diary), diary.unused[0]]).toEqual([["Snow"], "further-columns"]);
    expect(diary.questions.table.columns).toHaveLength(200);
  });
});

describe("scores", () => {
  async function scoresOf(header, cells, answers = {}) {
    const rows = cells.split(";").map((cell, index) => `2021-02-${index + 1};Rain;${cell}`);
    const { days, questions } = await read([`Date;Note;${header}`, ...rows].join("\n"), { answers });
    return questions.open.length > 0 ? questions.open : days.map(({ score }) => score);
  }

  it.each([
    ["Score", "0;72,5;100", [0, 73, 100]],
    ["Day rating", "7/10;40%;５０", [70, 40, 50]],
    ["Mood (1-5)", "1;3;4", [0, 50, 75]],
    ["Mood (0-5)", "0;3;4", [0, 60, 80]],
    ["Mood (1–10)", "1;7", [10, 70]],
    ["Mood (−2 to +2)", "−2;0;+1", [0, 50, 75]],
    ["Mood out of 10", "1;3;4", [10, 30, 40]],
    ["Score /20", "4;15", [20, 75]],
    ["mood", "1;3;5", [0, 50, 100]],
    ["Rating", "1;3;8", [10, 30, 80]],
    ["Mood", "Good;n/a;😀", [75, null, null]],
    ["Rating", "1;140;8", [10, null, 80]],
    ["Weight", "70;71;72", [null, null, null]],
  ])("reads %s %s", async (header, cells, scores) => {
    expect(await scoresOf(header, cells)).toEqual(scores);
  });

  it.each([
    ["7;8;11;6", [0, 10], [70, 80, null, 60]],
    ["7;8;77;6", [0, 10], [70, 80, null, 60]],
    ["12;15;18", [0, 20], [60, 75, 90]],
    ["0;3;5", [0, 5], [0, 60, 100]],
    ["-2;0;1;2", [-2, 2], [0, 50, 75, 100]],
    ["1;4;7;7;1;4;7;7;1;4", [1, 7], [0, 50, 100, 100, 0, 50, 100, 100, 0, 50]],
  ])("asks what %s are out of", async (cells, [min, max], scores) => {
    expect(await scoresOf("Score", cells)).toEqual(["scoreRange"]);
    expect(await scoresOf("Score", cells, { scoreRange: { min, max } })).toEqual(scores);
  });
});
