import { describe, expect, it } from "vitest";

import { brief, daylioBackup, fileOf, fixture, read, zipOf } from "../../../test/files";

const DAYLIO = "full_date,date,weekday,time,mood,activities,note_title,note\n";
const PHOTO = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1, 1]);

describe("Daylio's CSV", () => {
  it("joins a day's entries in time order, with their mean mood and each activity once", async () => {
    const diary = await read(fixture("daylio.csv"));
    expect(brief(diary)).toEqual([
      ["2021-02-04", null, 0],
      ["2021-02-13", "Café — Tea & cake, then 3․5 km home", null],
      [
        "2021-02-14",
        "Long day — Dinner with Sam was lovely.",
        88,
        "walk",
        "cooking",
        "original: Long day.\n\nDinner with Sam was lovely.",
      ],
    ]);
    expect(diary).toMatchObject({
      source: "daylio",
      unused: ["scales"],
      questions: { moods: ["vaguely ok"], hasActivities: true },
    });
  });

  it("follows the answers about moods and activities", async () => {
    const answers = { moods: new Map([["vaguely ok", 0]]), withoutActivities: true };
    const diary = await read(fixture("daylio.csv"), { answers });
    expect(diary.days).toMatchObject([{ score: 0 }, { score: 0 }, { tasks: [] }]);
    expect(diary.questions).toMatchObject({ moods: ["vaguely ok"], hasActivities: true });
  });

  it.each([
    "awful,fugly,meh,good,rad",
    "Lausig,Schlecht,Ok,Gut,Super",
    "horrible,mauvais,mouais,bien,super",
    "malissimo,male,così così,bene,alla grande",
    "okropnie,źle,tak sobie,dobrze,wspaniale",
  ])("scores %s from 0 to 100", async (names) => {
    const rows = names.split(",").map((name, index) => `2021-02-0${index + 1},,,,${name},,,`);
    expect((await read(DAYLIO + rows.join("\n"))).days.map(({ score }) => score)).toEqual([
      0, 25, 50, 75, 100,
    ]);
  });

  it("keeps the words of a row with a cell too few or too many, and an activity too long for a task", async () => {
    const long = "x".repeat(81);
    expect(
      brief(await read(`${DAYLIO}2021-02-01,,,,meh,${long},Short\n2021-02-02,,,,meh,,,Rain, then sun`)),
    ).toEqual([
      ["2021-02-01", "Short", 50, `imported: ${long}`],
      ["2021-02-02", "Rain, then sun", 50],
    ]);
  });

  it("puts the morning first where times are written with a dot", async () => {
    const diary = await read(`${DAYLIO}2021-02-01,,,20.15,meh,,,Evening\n2021-02-01,,,8.15,meh,,,Morning`);
    expect(diary.days[0].sentence).toBe("Morning — Evening");
  });

  it("reads one that a spreadsheet app has saved again", async () => {
    const text = `${DAYLIO.toUpperCase()}2/13/2021,13-Feb,Saturday,20:39,good,,,Snow`.replaceAll(",", ";");
    expect(await read(text)).toMatchObject({ source: "daylio", days: [{ date: "2021-02-13", score: 75 }] });
  });
});

it("reads Daylio's backup, where January is 0 and the best mood is 1", async () => {
  const diary = await read(daylioBackup(fixture("daylio-backup.json")));
  expect(brief(diary)).toEqual([
    ["2020-12-01", null, 25],
    ["2021-01-31", "Sunday — Sun & frost — then rain", 63, "ménage"],
  ]);
  expect(diary.unused).toEqual(["media"]);
});

describe("Day One", () => {
  const journal = (...entries) => ({ entries });

  it.each([
    ["America/Los_Angeles", "2021-02-28"],
    ["Pacific/Auckland", "2021-03-01"],
    ["UTC", "2021-03-01"],
  ])("dates an entry in its own zone, and only one without any by a device in %s", async (timeZone, date) => {
    const diary = await read(fixture("day-one.json"), { timeZone });
    expect(diary.days.map((day) => [day.date, day.sentence])).toEqual([
      ["2021-02-13", "The coast — Walked to the old lighthouse — Then a late dinner!"],
      ["2021-02-15", "Landed (at last)"],
      ["2021-02-16", "No zone, but an offset"],
    ]);
    expect(diary.days[0].kept[0].text).toBe(
      "The coast\n\nWalked to the old lighthouse.\n\nThen a late dinner!",
    );
    expect(diary).toMatchObject({
      unused: ["media"],
      leftOut: [{ number: 5, reason: "empty" }],
    });

    const zoneless = journal({ creationDate: "2021-03-01T02:00:00Z", text: "Where?" });
    expect((await read(zoneless, { timeZone })).days[0].date).toBe(date);
  });

  it("counts the entries that it dates in the device's zone, for want of their own", async () => {
    const zones = ["Nowhere/Land", undefined, "Asia/Tokyo", "GMT+0800"];
    const entries = zones.map((timeZone) => ({
      creationDate: "2021-03-01T20:00:00Z",
      timeZone,
      text: "Rain",
    }));
    const { days, unknownZones } = await read(journal(...entries));
    expect([days.map(({ date }) => date), unknownZones]).toEqual([["2021-03-01", "2021-03-02"], 2]);
  });

  it("goes on past odd entries", async () => {
    const text = "Kept";
    const diary = await read(
      journal(
        null,
        { text },
        { text, creationDate: "2021-02-30T12:00:00Z" },
        { text, creationDate: "2031-02-01T12:00:00Z" },
        { text, creationDate: "2021-02-01T12:00:00", timeZone: "Nowhere/Land" },
      ),
    );
    expect(brief(diary)).toEqual([["2021-02-01", "Kept", null]]);
    expect(diary.leftOut.map(({ reason }) => reason)).toEqual([
      "unreadable",
      "no-date",
      "bad-date",
      "future",
    ]);
  });

  it("reads every journal in a zip, and never unpacks a photo", async () => {
    const entry = (hour, text) => journal({ creationDate: `2021-02-01T${hour}:00:00Z`, text });
    const zip = zipOf({
      "photos/a.jpeg": new Uint8Array(1000),
      "Work.json": entry(15, "a long meeting"),
      "Übrige.json": entry(10, "Up early,"),
      "__MACOSX/._Work.json": PHOTO,
    });
    // The photo's packed bytes follow its 30-byte header and its name. These can't be inflated.
    zip.fill(0xff, 43, 50);
    expect(brief(await read(zip))).toEqual([["2021-02-01", "Up early, a long meeting", null]]);
  });
});

it("reads all three shapes of Pixels, where the best mood is 5", async () => {
  expect(brief(await read(fixture("pixels.json")))).toEqual([
    ["2021-02-04", null, 0],
    ["2021-02-13", "First snow.", 100],
    ["2021-02-14", "Up and down", 63],
    ["2021-02-15", "No mood today", null],
  ]);
});

it.each([
  ["a photo", "unknown", () => PHOTO],
  ["a letter", "unknown", () => "Dear Sam,\nthank you, it was lovely."],
  ["a zip of photos", "unknown", () => zipOf({ "a.jpeg": PHOTO })],
  ["an OpenDocument sheet", "other-document", () => zipOf({ "content.xml": "<office/>" })],
  ["an old Excel file", "other-document", () => Uint8Array.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
  ["an 80 MB video", "unknown", () => fileOf("\0\0\0\x18ftypmp42".padEnd(5000, "\0"), 80 << 20)],
  ["half a zip", "cut-off", () => daylioBackup(fixture("daylio-backup.json")).subarray(0, 200)],
  [
    "an old Daylio export",
    "old-daylio",
    () => "year,date,weekday,time,mood,activities,note\n2017,5 mai,,,bien,,",
  ],
  ["a small zip of too much text", "text-too-large", () => zipOf({ "a.json": new Uint8Array(65 << 20) })],
])("refuses %s as %s", async (_, reason, content) => {
  expect(await read(content())).toEqual({ reason });
});
