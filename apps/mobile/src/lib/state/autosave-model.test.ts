import fc from "fast-check";

import { pass } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { diaryFile } from "../../../tools/seed";
import { openDiary } from "./diary";
import { fieldText, saveStatus } from "./sentences";

// What each text must be stored as; undefined where it breaks the rule.
const TEXTS = new Map([
  ["Rain", "Rain"],
  [" Rain, then soup. ", "Rain, then soup."],
  ["雨だった。", "雨だった。"],
  ["👨‍👩‍👧‍👦 home", "👨‍👩‍👧‍👦 home"],
  ["", null],
  [" \u200b", null],
  ["Tired. Slept early.", undefined],
]);
const SEEDED = [
  { date: "2026-12-01", sentence: "Never opened" },
  { date: "2026-12-29", sentence: "Old", score: 0, tasks: ["Gym"] },
  { date: "2026-12-30", sentence: "Rain" },
];
const DAY_MS = 86_400_000;

const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom(...TEXTS.keys()) }) },
  { weight: 4, arbitrary: fc.record({ pause: fc.constantFrom(1, 250, 599, 600, 1500) }) },
  { weight: 2, arbitrary: fc.record({ open: fc.constantFrom("2026-12-28", "2026-12-29", "2026-12-30") }) },
  {
    weight: 2,
    arbitrary: fc.record({ disk: fc.constantFrom("sound", "slow", "BEGIN", "INSERT", "DELETE", "COMMIT") }),
  },
  fc.constant({ background: true }),
  fc.constant({ midnight: true }),
);

/** The rulings, with no queue, retry or database. */
class Model {
  due = Object.fromEntries(SEEDED.map((day) => [day.date, day.sentence]));
  typed = {};
  date = "2026-12-31";
  idleFor = null;

  type(text) {
    this.typed[this.date] = text;
    this.idleFor = 0;
  }
  pause(ms) {
    if (this.idleFor !== null && (this.idleFor += ms) >= 600) this.leave();
  }
  leave() {
    const value = this.idleFor === null ? undefined : TEXTS.get(this.typed[this.date]);
    if (value !== undefined) this.due[this.date] = value;
    this.idleFor = null;
  }
}

function setDisk(mode) {
  if (mode === "sound") disk.interfere = null;
  else if (mode === "slow") disk.interfere = () => new Promise((resolve) => setTimeout(resolve, 200));
  else disk.fail((sql) => sql.startsWith(mode));
}

async function play(diary, model, action) {
  if (action.type !== undefined) {
    diary.sentences.type(model.date, action.type);
    model.type(action.type);
  } else if (action.pause) {
    await pass(action.pause);
    model.pause(action.pause);
  } else if (action.disk) {
    setDisk(action.disk);
  } else if (action.midnight) {
    jest.setSystemTime(Date.now() + DAY_MS);
    diary.readClock();
  } else {
    diary.flush();
    model.leave();
    if (action.background) diary.resume();
    model.date = action.open ?? new Date().toISOString().slice(0, 10);
    if (action.background) expect(diary.store.getState().shownDate).toBe(model.date);
    // An editor opens only once its month has been read.
    const { interfere } = disk;
    if (model.date.slice(0, 7) in diary.store.getState().months) return;
    setDisk("sound");
    void diary.months.load(model.date);
    await pass(300);
    disk.interfere = interfere;
  }
}

it("ends 1,000 random sequences with the last valid text that was due on each date, and nothing else changed", async () => {
  const file = diaryFile(SEEDED);
  const playAll = async (steps) => {
    jest.clearAllTimers();
    jest.setSystemTime(Date.parse("2026-12-31T12:00:00Z"));
    disk.reset(file);
    const diary = await openDiary(device);
    const untouched = disk.rows("SELECT * FROM DayEntry WHERE date = '2026-12-01'");
    const model = new Model();

    for (const action of steps) await play(diary, model, action);
    setDisk("sound");
    await pass(10_000);
    model.pause(10_000);

    const state = diary.store.getState();
    const rows = Object.entries(model.due).filter(([date, value]) => value !== null || date === "2026-12-29");
    expect(disk.sentences()).toEqual(Object.fromEntries(rows));
    expect(state.summaries.map((mark) => [mark.date, mark.hasSentence])).toEqual(
      rows.map(([date, value]) => [date, value !== null]).sort(),
    );
    expect(disk.rows("SELECT * FROM DayEntry WHERE date = '2026-12-01'")).toEqual(untouched);
    expect(disk.rows("SELECT score, title FROM DayEntry JOIN Task USING (date)")).toEqual([
      { score: 0, title: "Gym" },
    ]);
    for (const [date, text] of Object.entries(model.typed)) {
      expect(fieldText(state, date)).toBe(text);
      expect(saveStatus(state, date)).toMatch(
        TEXTS.get(text) === undefined ? "not-saved" : /^(saved|blank)$/,
      );
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 25, size: "max" }), playAll), {
    seed: 600,
    numRuns: 1000,
  });
});
