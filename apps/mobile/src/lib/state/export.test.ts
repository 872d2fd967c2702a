import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { inventDays } from "../../../tools/seed";

const TABLES = ["DayEntry", "Task", "Reminder", "Settings"];
const allRows = () => TABLES.flatMap((table) => disk.rows(`SELECT * FROM ${table}`));

describe("export", () => {
  it("writes what is pending, and parses back identical to the rows", async () => {
    const diary = await launch([
      { date: "2020-02-29", sentence: "雨だった。", score: 0, tasks: ['Say "hi" \\', "<b>👍🏽</b>"] },
    ]);
    await diary.reminders.add({ hour: 21, minute: 0 });
    diary.sentences.type(TODAY, `"👨‍👩‍👧‍👦" '); DROP TABLE x;--`);
    await diary.exportJson();

    const [name, json] = device.exportFiles.share.mock.calls[0];
    expect(name).toBe("one-sentence-diary-2027-01-06.json");
    expect(disk.sentences()[TODAY]).toContain("👨‍👩‍👧‍👦");
    expect(JSON.parse(json.join(""))).toEqual({
      format: "one-sentence-diary",
      version: 2,
      keptTexts: [],
      exportedAt: "2027-01-06T12:00:00.000Z",
      dayEntries: disk.rows("SELECT date, sentence, score, createdAt, updatedAt FROM DayEntry ORDER BY date"),
      tasks: disk.rows("SELECT * FROM Task ORDER BY position"),
      reminders: disk.rows("SELECT * FROM Reminder").map((row) => ({ ...row, enabled: true })),
      settings: {
        theme: "system",
        weekStart: 0,
        onboarded: true,
        lastOpenedDate: TODAY,
        showOnThisDay: true,
      },
    });
  });

  it("refuses to hand out a file that lacks unsaved words", async () => {
    const diary = await launch([]);
    disk.fail((sql) => sql.startsWith("INSERT"));
    diary.sentences.type(TODAY, "Rain");
    await diary.exportJson();
    expect(device.exportFiles.share).not.toHaveBeenCalled();
    expect(messages()).toContain("Couldn't export: your latest changes aren't saved yet");
  });

  it("reports a failure to share", async () => {
    device.exportFiles.share.mockRejectedValue(new Error("no space"));
    await (await launch([])).exportJson();
    expect(messages()).toEqual(["Couldn't export your diary"]);
  });
});

describe("delete all", () => {
  it("removes every row, schedule, cached export and Undo, and the words in the file", async () => {
    const diary = await launch(inventDays(400, TODAY, false));
    await diary.reminders.add({ hour: 21, minute: 0 });
    diary.changeSettings({ theme: "dark" });
    for (const text of ["An overwritten secret", ""]) {
      diary.sentences.replace(TODAY, text);
      await pass();
    }
    expect(disk.bytes().includes("the soup was good")).toBe(true);

    await diary.deleteAll();
    await pass(10_000);
    expect([allRows(), device.scheduler.scheduled, messages()]).toEqual([[], [], []]);
    expect(device.exportFiles.clear).toHaveBeenCalled();
    expect(disk.bytes().toString("latin1")).not.toMatch(/soup|secret|library books/);
    expect(diary.store.getState()).toMatchObject({
      summaries: [],
      settings: { theme: "system", onboarded: false },
    });
    expect(JSON.stringify(diary.store.getState())).not.toMatch(/soup|secret|library books/);
  });

  it("leaves nothing behind of a failing write, a waiting keystroke or a reminder on its way", async () => {
    const diary = await launch([]);
    disk.fail((sql) => sql.startsWith("INSERT"));
    diary.sentences.replace(TODAY, "Retrying");
    await pass(1000);
    diary.sentences.type("2027-01-05", "Waiting");
    void diary.reminders.add({ hour: 8, minute: 0 });

    await diary.deleteAll();
    disk.interfere = null;
    await pass(60_000);
    expect([allRows(), device.scheduler.scheduled, diary.store.getState().drafts]).toEqual([[], [], {}]);
  });

  it("keeps the diary and its pending words when it fails", async () => {
    const diary = await launch([{ date: "2027-01-05", sentence: "Kept" }]);
    disk.fail();
    diary.sentences.type(TODAY, "Pending");
    await diary.deleteAll();
    expect(messages()).toContain("Couldn't delete your data. Your diary is unchanged.");
    disk.interfere = null;
    await pass(4000);
    expect(disk.sentences()).toEqual({ "2027-01-05": "Kept", [TODAY]: "Pending" });
  });
});
