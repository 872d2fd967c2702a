import { describe, expect, it } from "vitest";

import { brief, read } from "../../../test/files";

const daysOf = async (text, answers = {}) => brief(await read(text, { answers }));
const rowsOf = (...dates) => dates.map((date) => `"${date}",Rain`).join("\n");

it.each([
  ["a header", 'Date,Note\n2021-02-04,"Rain, then sun"\n2021-02-13,Snow\n'],
  ["no header", '2021-02-04,"Rain, then sun"\n2021-02-13,Snow'],
  [
    "semicolons and a BOM",
    "\ufeffsep=;\r\nDATUM;EINTRAG\r\n04.02.2021;Rain, then sun\r\n13.02.2021;Snow\r\n",
  ],
  ["tabs, and the date last", "what\twhen\rRain, then sun\t2/4/2021\rSnow\t2/13/2021"],
  ["bars and spaces", "2021-02-04 | Rain, then sun\n2021-02-13 | Snow"],
  [
    "titles and blank rows",
    "My diary, 2021;\nExported;2024-01-05\n;\nDate;Note\n\n2021-02-04;Rain, then sun\n;\n2021-02-13;Snow",
  ],
  ["a header in another language", "Günlük\n\nTarih;Metin\n2021-02-04;Rain, then sun\n2021-02-13;Snow"],
  ["unquoted commas and no scores", "Date,Note,Score\n2021-02-04,Rain, then sun\n2021-02-13,Snow"],
  ["spaces after its commas", "Date, Note\n2021-02-04, Rain, then sun\n2021-02-13, Snow"],
  ["unquoted commas", "2021-02-04,Rain, then sun\n2021-02-13,Snow"],
  ["unquoted commas before a number", "Date,Note,Weight\n2021-02-04,Rain, then sun,71\n2021-02-13,Snow,70"],
  [
    "weekdays and numbers",
    ";#;Day;Date;Sleep score;Note\n;1;Thu;2021-02-04;80;Rain, then sun\n;2;Sat;2021-02-13;75;Snow",
  ],
  ["numbers without a header", "2021-02-04;Rain, then sun;71\n2021-02-13;Snow;70"],
  [
    "a day in two rows",
    "Date;Time;Note\n2021-02-13;;Snow\n2021-02-04;1:00 PM;then sun\n2021-02-04;9:00 AM;Rain,",
  ],
])("gives the same days with %s", async (_, text) => {
  expect(await daysOf(text)).toEqual([
    ["2021-02-04", "Rain, then sun", null],
    ["2021-02-13", "Snow", null],
  ]);
});

describe("dates", () => {
  it.each(
    `2021-2-13|2021/02/13|20210213|2/13/2021|2/13/21|13-02-2021|13. 2. 2021|13-Feb-21|Feb. 13, 2021|13. Februar 2021
    |Saturday, February 13th, 2021|13 février 2021|13 de febrero de 2021|2021年2月13日|２０２１／２／１３
    |2021-02-13_23-43-13|13.02.2021 20.15|13 февраля 2021 г.|sábado, 13 de fevereiro de 2021|2021年2月13日(土)
    |2021年2月13日土曜日|2021年2月13日 星期六|2021년 2월 13일 토요일|2021. 2. 13 오후 9:05:00
    |2021-02-13T23:30:00-08:00|2021-02-13T00:00:00.000Z|2/13/2021 11:30 PM|February 13, 2021 at 9:05 a.m.`.split(
      /\s*\|/,
    ),
  )("reads %s", async (date) => {
    expect(await read(rowsOf(date))).toMatchObject({
      days: [{ date: "2021-02-13" }],
      questions: { dateOrder: undefined },
    });
  });

  it("reads a count of days only under a header that names a date", async () => {
    expect(await daysOf("Date,Note\n44240,Snow")).toEqual([["2021-02-13", "Snow", null]]);
    expect(await read("Postcode,Town\n44240,Kent")).toEqual({ reason: "no-dates" });
  });

  it("asks when every date reads both ways", async () => {
    const text = rowsOf("2/2/2021", "2/4/2021");
    expect((await read(text)).questions.dateOrder).toEqual({
      example: "2/4/2021",
      readings: [
        { order: "day", date: "2021-04-02" },
        { order: "month", date: "2021-02-04" },
      ],
    });
    expect((await daysOf(text, { dateOrder: "month" }))[1][0]).toBe("2021-02-04");
    expect((await daysOf(text, { dateOrder: "day" }))[1][0]).toBe("2021-04-02");
  });

  it("asks when the order rests on one mistyped date", async () => {
    const days = Array.from({ length: 10 }, (_, n) => n + 1);
    const text = rowsOf(...days.map((day) => `3/${day}/2024`), "13/4/2024");
    expect((await read(text)).questions.open).toEqual(["dateOrder"]);
    const diary = await read(text, { answers: { dateOrder: "month" } });
    expect([diary.days.at(-1).date, diary.leftOut[0].value]).toEqual(["2024-03-10", "13/4/2024"]);
    expect((await read(rowsOf(...[...days, 13].map((day) => `${day}/3/2024`)))).questions.open).toEqual([]);
  });

  it.each(["Year,Month,Day,Note\n2024,3,14,Snow", "Day,Note,Date,Month,Year\nThu,Snow,14,March,2024"])(
    "joins the columns of %j",
    async (text) => expect(await daysOf(text)).toEqual([["2024-03-14", "Snow", null]]),
  );

  it("leaves out and names a date that is far from all the others", async () => {
    expect(await read(rowsOf("2024-03-13", "1024-03-14", "3024-03-15"))).toMatchObject({
      days: [{ date: "2024-03-13" }],
      leftOut: [
        { number: 3, reason: "far-date" },
        { number: 2, reason: "far-date", value: "1024-03-14" },
      ],
    });
    expect(await daysOf(rowsOf("1660-01-01", "1669-05-31"))).toHaveLength(2);
  });

  it("asks when a short year may come first", async () => {
    const { readings } = (await read(rowsOf("21-02-13", "21-02-14"))).questions.dateOrder;
    expect(readings.map(({ date }) => date)).toEqual(["2013-02-21", "2021-02-13"]);
  });

  it("asks when they contradict each other, and names those that then don't fit", async () => {
    expect(await read(rowsOf("2/13/2021", "14/2/2021"), { answers: { dateOrder: "month" } })).toMatchObject({
      questions: { dateOrder: { example: "2/13/2021" } },
      leftOut: [{ number: 2, reason: "bad-date", value: "14/2/2021" }],
    });
  });
});

it("reads a cell that starts with a quoted word", async () => {
  const days = await daysOf('2024-03-14,"Dune" at the cinema\n2024-03-15,"A ""cell"",\n""quoted"" whole"');
  expect(days.map(([, sentence]) => sentence)).toEqual(['"Dune" at the cinema', 'A "cell", "quoted" whole']);
});

it("reads every row of a long file whole, wherever its pieces end", async () => {
  const notes = Array.from({ length: 3000 }, (_, n) => `"${n}",\n${"a".repeat(n === 9 ? 1e5 : n % 97)}.`);
  const text = notes.map((note) => `\ufeff2024-03-14,"${note.replaceAll('"', '""')}"`).join("\r\n");
  expect((await read(text)).days[0].notes).toEqual(notes);
});

it("names the row in which a file is cut off", async () => {
  const text = "Date,Note,Score\n2024-03-14,Rain,70\n2024-03-15,Snow all day,80";
  expect((await read(text)).leftOut).toEqual([]);
  expect((await read(text.slice(0, -6))).leftOut).toEqual([{ reason: "cut-off", list: "row", number: 3 }]);
});

it("names or counts each row that it leaves out, and keeps the words beside a bad score", async () => {
  const diary = await read(
    "Date,Note,Score\n2021-02-30,Never,\n,Undated,\n2021-03-01,Kept,140\n2021-03-02,,\n2027-01-06,Today,\n2027-01-07,Ahead,",
  );
  expect(brief(diary)).toEqual([
    ["2021-03-01", "Kept", null],
    ["2027-01-06", "Today", null],
  ]);
  expect(diary.leftOut).toMatchObject([
    { number: 2, reason: "bad-date", value: "2021-02-30" },
    { number: 3, reason: "no-date" },
    { number: 4, reason: "bad-score", value: "140" },
    { number: 5, reason: "empty" },
    { number: 7, reason: "future" },
  ]);
});

it("takes the column that is named for notes, whatever they look like", async () => {
  const days = await daysOf("Date,Note\n2021-02-13,Sun\n2021-02-14,5 km\n2021-02-15,42");
  expect(days.map(([, sentence]) => sentence)).toEqual(["Sun", "5 km", "42"]);
});

it("keeps the words of other columns beside the day, and names the columns of numbers", async () => {
  const diary = await read("Date,Grateful for,Entry,Steps\n2021-02-01,A warm kitchen,<b>hi</b>,9000");
  expect(brief(diary)).toEqual([["2021-02-01", "<b>hi</b>", null, "imported: Grateful for: A warm kitchen"]]);
  expect(diary.unused).toMatchObject([{ header: "Steps" }]);
});

it.each([
  [{ reason: "not-utf-8" }, Buffer.from("2021-02-13,Café au lait", "latin1")],
  [{ reason: "not-utf-8" }, Buffer.from("\ufeff2021-02-13\tПривет", "utf16le")],
  [{ reason: "not-utf-8" }, Buffer.from("2021-02-13\tSnow", "utf16le")],
  [{ reason: "open-quote", row: 2 }, '2021-02-12,Rain\n2021-02-13,"Go, she said\n2021-02-14,Snow'],
  [{ reason: "no-dates" }, "Date,Note\n13 Feb,Snow"],
  [{ reason: "open-quote", row: 1 }, '2021-02-13,"Go, she said\n2021-02-14,"Snow"'],
  [{ reason: "cut-off", row: 2 }, Buffer.from("2021-02-12,Rain\n2021-02-13,Spä").subarray(0, -1)],
  [{ reason: "too-many-rows" }, `Date,Note\n2021-02-13,Snow${"\n".repeat(2 << 20)}`],
  [{ reason: "side-by-side" }, "Date,Note,Date,Note\n2021-01-01,Rain,2021-02-01,Snow"],
])("refuses with %o", async (refusal, content) => {
  expect(await read(content)).toEqual(refusal);
});
