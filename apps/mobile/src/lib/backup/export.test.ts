import { shiftDate } from "@diary/core";

import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf } from "../../../test/exports";
import { device } from "../../../test/stand-ins";
import { inventDays } from "../../../tools/seed";
import { isExportDue } from "./export";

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
        language: "system",
        weekStart: 0,
        onboarded: true,
        lastOpenedDate: TODAY,
        showOnThisDay: true,
      },
    });
  });

  it("holds, while writes fail, just what it holds once they have landed", async () => {
    const diary = await launch([
      { date: "2026-12-31", sentence: "Untouched", tasks: ["Stays"] },
      { date: "2027-01-02", sentence: "To be cleared" },
      { date: "2027-01-03", sentence: "Old", score: 5, tasks: ["Gone"] },
      { date: "2027-01-04", sentence: "Beside kept text" },
    ]);
    const createdAt = new Date().toISOString();
    const kept = [{ id: "k", kind: "unfinished", text: "Saw Dr. Lee", taskId: null, createdAt }];
    await diary.months.load("2019-05-01");
    disk.fail();
    diary.apply({ "2019-05-01": { score: 0 } });
    diary.apply({ "2027-01-02": { sentence: null } });
    diary.apply({ "2027-01-03": { sentence: "New", tasks: [{ id: "t", title: "Gym", createdAt }] } });
    diary.apply({ "2027-01-04": { kept } });
    diary.apply({ "2027-01-05": { kept } });
    diary.sentences.type(TODAY, "Still in the field");
    diary.changeSettings({ theme: "dark" });
    await diary.reminders.add({ hour: 8, minute: 0 });

    const failing = await exportOf(diary);
    expect(failing.dayEntries.map(({ sentence }) => sentence)).toEqual([
      null,
      "Untouched",
      "New",
      "Beside kept text",
      "Still in the field",
    ]);
    disk.interfere = null;
    diary.flush();
    await pass();
    expect(await exportOf(await launch())).toEqual(failing);
  });

  it("reads one state of the diary, whatever is saved meanwhile", async () => {
    const diary = await launch(inventDays(800, TODAY, false));
    disk.interfere = (sql) => sql.includes("BETWEEN") && diary.apply({ [TODAY]: { sentence: "Meanwhile" } });
    expect(JSON.stringify(await exportOf(diary))).not.toContain("Meanwhile");
    const transaction = disk.log.slice(disk.log.indexOf("BEGIN"), disk.log.indexOf("ROLLBACK"));
    const reads = (log) => log.filter((sql) => sql.includes("BETWEEN")).length;
    expect([reads(transaction), reads(disk.log)]).toEqual([12, 12]);
  });

  it("gives each row one line", async () => {
    const diary = await launch(inventDays(800, TODAY, true));
    const { dayEntries, tasks } = await exportOf(diary);
    const lines = device.exportFiles.share.mock.lastCall[1].join("").split(/,?\n/);
    expect(dayEntries).toHaveLength(800);
    expect(lines.filter((line) => /^\{"(date|id)"/.test(line))).toEqual(
      [...dayEntries, ...tasks].map((row) => JSON.stringify(row)),
    );
  });

  it("remembers when it was made", async () => {
    await (await launch([])).exportJson();
    await pass();
    expect((await launch()).store.getState().settings.lastExportAt).toBe("2027-01-06T12:00:00.000Z");
  });

  it.each([
    ["Another share request is being processed", "Couldn't export your diary"],
    ["write failed: ENOSPC (No space left on device)", "Couldn't export your diary: storage is full"],
  ])("reports %s, and counts as no export", async (cause, message) => {
    device.exportFiles.share.mockRejectedValue(new Error(cause));
    const diary = await launch([]);
    await diary.exportJson();
    expect([messages(), diary.store.getState().settings.lastExportAt]).toEqual([[message], null]);
  });
});

describe("the offer of an export", () => {
  const isDue = (diary) => isExportDue(diary.store.getState());

  it.each([
    [13, TODAY, false],
    [14, TODAY, true],
    [100, "2027-01-05", false],
  ])("with %i entries up to %s is due: %s", async (count, last, expected) => {
    expect(isDue(await launch(inventDays(count, last, false)))).toBe(expected);
  });

  it.each([
    [59, false],
    [60, true],
  ])("with few entries and %i days of changes is due: %s", async (days, expected) => {
    const first = shiftDate(TODAY, -days);
    const diary = await launch([first, TODAY].map((date) => ({ date, sentence: "A day" })));
    expect(isDue(diary)).toBe(expected);
    diary.changeSettings({ lastExportAt: `${first}T12:00:00.000Z` });
    expect(isDue(diary)).toBe(expected);
    await diary.exportJson();
    expect(isDue(diary)).toBe(false);
  });

  it("is never due while there is a backup folder", async () => {
    const diary = await launch(inventDays(45, TODAY, false));
    await diary.backups.chooseFolder();
    expect(isDue(diary)).toBe(false);
  });

  it.each([
    [14, "exportJson"],
    [30, "dismissExportOffer"],
  ])("waits for %i more entries after %s", async (count, action) => {
    await (await launch(inventDays(45, TODAY, false)))[action]();
    await pass();
    const diary = await launch();
    diary.months.hold("2020-01-01");
    await pass();
    for (let day = 0; day < count; day++) {
      expect(isDue(diary)).toBe(false);
      diary.apply({ [shiftDate("2020-01-01", day)]: { score: 50 } });
      await pass();
    }
    expect(isDue(diary)).toBe(true);
  });
});
