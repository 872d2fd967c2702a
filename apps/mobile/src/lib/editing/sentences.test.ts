import { launch, messages, pass, TODAY, write } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { inventDays } from "../../../tools/seed";
import { fieldText, saveStatus } from "./fields";
import { toastStore } from "@/lib/diary/toasts";

const status = (diary, date = TODAY) => saveStatus(diary.store.getState(), date);
const field = (diary, date = TODAY) => fieldText(diary.store.getState(), date);

describe("autosave", () => {
  it("does no database work until 600 ms after the last key, then writes once", async () => {
    const diary = await launch([]);
    for (const text of ["R", "Ra", "Rain"]) {
      diary.sentences.type(TODAY, text);
      await pass(599);
    }
    expect([disk.log, status(diary)]).toEqual([[], "saving"]);
    await pass(1);
    expect([disk.transactions(), status(diary), disk.sentences()]).toEqual([1, "saved", { [TODAY]: "Rain" }]);
  });

  it("sends the same statements whatever the diary's size", async () => {
    const logs = [];
    for (const count of [1, 3650]) {
      await write(await launch(inventDays(count, TODAY, false)), "Rain");
      logs.push(disk.log);
    }
    expect(logs[1]).toEqual(logs[0]);
    expect(disk.transactions()).toBe(1);
  });

  it("writes at once on leaving, and not again", async () => {
    const diary = await launch([]);
    diary.sentences.type(TODAY, "Rain");
    diary.flush();
    await pass();
    expect(disk.sentences()).toEqual({ [TODAY]: "Rain" });
    await pass(1000);
    expect(disk.transactions()).toBe(1);
  });

  it("stores the trimmed text, and lets go of the draft", async () => {
    const diary = await launch([]);
    await write(diary, "Tired. ");
    expect([disk.sentences()[TODAY], diary.store.getState().drafts, status(diary)]).toEqual([
      "Tired.",
      {},
      "saved",
    ]);
  });

  it("keeps the stored sentence while the field breaks the rule", async () => {
    const diary = await launch([]);
    await write(diary, "Tired.");
    await write(diary, "Tired. Slept early.");
    diary.flush();
    await pass();
    expect([disk.sentences()[TODAY], field(diary), status(diary)]).toEqual([
      "Tired.",
      "Tired. Slept early.",
      "not-saved",
    ]);
  });

  it("creates no row for spaces or zero-width characters", async () => {
    const diary = await launch([]);
    await write(diary, " \u200b ");
    expect([disk.log, status(diary)]).toEqual([[], "blank"]);
  });

  it("changes only the date that was typed on", async () => {
    const diary = await launch([{ date: "2027-01-05", sentence: "Fifth" }]);
    await write(diary, "Fourth", "2027-01-04");
    expect(disk.sentences()).toEqual({ "2027-01-04": "Fourth", "2027-01-05": "Fifth" });
  });

  it("leaves the score, the tasks and createdAt untouched", async () => {
    const diary = await launch([{ date: TODAY, score: 0, tasks: ["Gym"] }]);
    const tasks = disk.rows("SELECT * FROM Task");
    await write(diary, "Rain");
    expect(disk.rows("SELECT * FROM DayEntry")).toEqual([
      {
        date: TODAY,
        sentence: "Rain",
        score: 0,
        taskCount: 1,
        createdAt: "2027-01-06T20:00:00.000Z",
        updatedAt: "2027-01-06T12:00:00.600Z",
      },
    ]);
    expect(disk.rows("SELECT * FROM Task")).toEqual(tasks);
  });

  it.each(["'); DROP TABLE x;--", "<b>hi</b>", "👨‍👩‍👧‍👦".repeat(140), '{"a": "\\n"}', "123", "null"])(
    "reads back text %# as it was typed",
    async (text) => {
      await write(await launch([]), text);
      expect(field(await launch())).toBe(text);
    },
  );

  it("does not say saved while another value is on its way to the disk", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    disk.interfere = () => new Promise((resolve) => setTimeout(resolve, 100));
    await write(diary, "Sun");
    diary.sentences.type(TODAY, "Rain");
    expect(status(diary)).toBe("saving");
    await pass(2000);
    expect([disk.sentences()[TODAY], status(diary)]).toEqual(["Rain", "saved"]);
  });

  it("does not say saved while a score or a task is on its way", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    diary.days.setScore(TODAY, 72);
    expect(status(diary)).toBe("saving");
    await pass();
    diary.tasks.typeTitle(TODAY, "new", "Gym");
    diary.tasks.submitTitle(TODAY, "new");
    expect(status(diary)).toBe("saving");
    await pass();
    expect(status(diary)).toBe("saved");
  });

  it("celebrates only the first sentence of a date", async () => {
    const diary = await launch([{ date: "2027-01-05", sentence: "Old" }]);
    await write(diary, "Older", "2027-01-05");
    expect(device.haptics.dayWritten).not.toHaveBeenCalled();
    for (const text of ["Rain", "Rain again", "", "Sun"]) await write(diary, text);
    expect(device.haptics.dayWritten).toHaveBeenCalledTimes(1);
  });
});

describe("a failing write", () => {
  it("complains once, keeps the text, backs off to a cap and lands the newest value", async () => {
    const diary = await launch([]);
    const shown = [];
    const unsubscribe = toastStore.subscribe(() => shown.push(...messages()));
    disk.fail();
    await write(diary, "Rain");
    await write(diary, "Rain and soup");
    await pass(60_000);
    expect([disk.sentences(), field(diary), status(diary)]).toEqual([{}, "Rain and soup", "not-saved"]);
    expect(disk.transactions()).toBeLessThan(40);

    disk.interfere = null;
    await pass(4000);
    unsubscribe();
    expect([disk.sentences()[TODAY], status(diary)]).toEqual(["Rain and soup", "saved"]);
    expect([shown, messages()]).toEqual([["Couldn't save, retrying"], []]);
  });

  it("of a score also shows as not saved", async () => {
    const diary = await launch([{ date: TODAY, sentence: "Rain" }]);
    disk.fail();
    diary.days.setScore(TODAY, 72);
    await pass();
    expect(status(diary)).toBe("not-saved");
  });

  it("does not hold up other dates, or count towards the stats", async () => {
    const diary = await launch([]);
    disk.fail((_, params) => params.join().includes("Stuck"));
    await write(diary, "Stuck");
    await write(diary, "Free", "2027-01-05");
    expect(disk.sentences()).toEqual({ "2027-01-05": "Free" });
    expect(diary.store.getState().summaries).toHaveLength(1);
  });
});

describe("dates", () => {
  it("stores under the local date", async () => {
    jest.setSystemTime(Date.parse("2027-01-06T01:25:00Z"));
    device.zone = "America/New_York";
    const diary = await launch([]);
    await write(diary, "Evening", diary.store.getState().shownDate);
    expect(disk.sentences()).toEqual({ "2027-01-05": "Evening" });
  });

  it("keeps the date on screen over midnight, until a return five minutes after the last key", async () => {
    jest.setSystemTime(Date.parse("2027-01-06T23:59:59.800Z"));
    const diary = await launch([]);
    await write(diary, "Late");
    diary.readClock();
    expect(diary.store.getState()).toMatchObject({ today: "2027-01-07", shownDate: TODAY });

    diary.sentences.type(TODAY, "Later");
    await pass(299_000);
    diary.resume();
    expect(diary.store.getState().shownDate).toBe(TODAY);
    await pass(1000);
    diary.resume();
    await pass();
    expect([disk.sentences(), diary.store.getState().shownDate]).toEqual([
      { [TODAY]: "Later" },
      "2027-01-07",
    ]);
    expect(disk.rows("SELECT lastOpenedDate FROM Settings")).toEqual([{ lastOpenedDate: "2027-01-07" }]);
  });

  it("lets a sentence be finished when the zone moves west", async () => {
    jest.setSystemTime(Date.parse("2027-01-06T01:00:00Z"));
    const diary = await launch([]);
    await write(diary, "Flying");
    device.zone = "America/Los_Angeles";
    diary.readClock();
    await write(diary, "Flying home");
    expect([diary.store.getState().today, disk.sentences()]).toEqual([
      "2027-01-05",
      { [TODAY]: "Flying home" },
    ]);
  });

  it("writes nothing to a future date, or to a month that has not been read", async () => {
    const diary = await launch([{ date: "2026-05-01", sentence: "Unread" }]);
    for (const date of ["2027-01-07", "2026-05-01"]) {
      diary.sentences.type(date, "No");
      diary.days.setScore(date, 5);
      diary.tasks.typeTitle(date, "new", "No");
    }
    diary.flush();
    await pass(1000);
    expect(disk.log).toEqual([]);
  });

  it("retries reading a month", async () => {
    const diary = await launch([{ date: "2026-05-01", sentence: "Spring" }]);
    disk.fail();
    void diary.months.load("2026-05-01");
    await pass();
    expect(messages()).toEqual(["Couldn't read your diary, retrying"]);
    disk.interfere = null;
    await pass(250);
    expect(field(diary, "2026-05-01")).toBe("Spring");
  });
});
