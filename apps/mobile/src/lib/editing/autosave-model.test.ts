import { holdsWords, shiftDate } from "@diary/core";
import fc from "fast-check";

import { Model, SENTENCES, TITLES } from "../../../test/autosave-model";
import { kill, pass } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { device } from "../../../test/stand-ins";
import { withDatabase } from "../../../tools/database-file";
import { diaryFile } from "../../../tools/seed";
import { openDiary } from "@/lib/diary/diary";
import { fieldText, NEW_TASK, saveStatus } from "./fields";
import { latestDay } from "@/lib/diary/store";

const SEEDED = diaryFile([
  { date: "2026-12-01", sentence: "Never opened" },
  { date: "2026-12-29", sentence: "Old", score: 0, tasks: ["Gym"] },
  { date: "2026-12-30", sentence: "Rain" },
]);
const DAY_MS = 86_400_000;

const often = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(...values)),
});
const steps = fc.array(
  fc.oneof(
    often(6, "type", ...SENTENCES.keys()),
    often(7, "pause", 1, 250, 599, 600, 1500, 2000),
    often(1, "typeOn", ...SENTENCES.keys()),
    often(3, "title", ...TITLES),
    often(2, "score", 0, 72, null),
    often(2, "open", "2026-12-28", "2026-12-29", "2026-12-30"),
    often(2, "disk", "sound", "sound", "slow", "BEGIN", "INSERT", "DELETE", "COMMIT"),
    often(1, "outsideWrite", "Imported", "Repaired"),
    ...[
      "move",
      "undo",
      "undo",
      "submit",
      "submit",
      "removeTask",
      "background",
      "midnight",
      "kill",
      "kill",
    ].map((name) => often(1, name, null)),
  ),
  { maxLength: 30, size: "max" },
);

const today = () => new Date().toISOString().slice(0, 10);

function setDisk(mode) {
  if (mode === "sound") disk.interfere = null;
  else if (mode === "slow") disk.interfere = () => new Promise((resolve) => setTimeout(resolve, 200));
  else disk.fail((sql) => sql.startsWith(mode));
}

function readDays() {
  const days = {};
  const day = (date) =>
    (days[date] ??= { sentence: null, score: null, tasks: [], title: "", unfinished: [] });
  for (const { date, title } of disk.rows("SELECT * FROM Task ORDER BY position"))
    day(date).tasks.push(title);
  for (const { date, sentence, score, taskCount } of disk.rows("SELECT * FROM DayEntry")) {
    Object.assign(day(date), { sentence, score });
    expect(taskCount).toBe(day(date).tasks.length);
  }
  for (const { date, kind, text } of disk.rows("SELECT * FROM KeptText")) {
    if (kind === "task") day(date).title += text;
    else day(date).unfinished.push(text);
  }
  return days;
}

async function start() {
  const diary = await openDiary(device);
  const earlier = disk.rows("SELECT id, text FROM KeptText WHERE kind = 'unfinished'");
  return { diary, earlier, model: new Model(today(), readDays()) };
}

function shownDays({ store }) {
  const state = store.getState();
  const dates = new Set([...Object.values(state.months), ...state.pending].flatMap(Object.keys));
  return [...dates].map((date) => ({ date, ...latestDay(state, date) }));
}

const wordsIn = (diary) =>
  shownDays(diary)
    .flatMap(({ sentence, tasks, kept }) =>
      [sentence ?? [], tasks.map(({ title }) => title), kept.map(({ text }) => text)].flat(),
    )
    .sort();

/** After a move or an Undo, the model expects on disk what the screen then shows. Returns the words from before it. */
function rearrange(run, action) {
  const { diary, model } = run;
  diary.flush();
  model.leave();
  const before = wordsIn(diary);
  action();
  const state = diary.store.getState();
  for (const { date, sentence, score, tasks, kept } of shownDays(diary)) {
    const title = kept.map(({ kind, text }) => (kind === "task" ? text : "")).find(Boolean) ?? "";
    const parts = { sentence, score, title, tasks: tasks.map((task) => task.title) };
    for (const [part, value] of Object.entries(parts)) model.set(part, value, date);
    if (fieldText(state, date) !== model.typed[date]) model.forgetField(date);
  }
  return before;
}

const PLAY = {
  type({ diary, model }, text) {
    diary.sentences.type(model.date, text);
    model.type(text);
  },
  async typeOn(run, text) {
    for (let key = 0; key < 4; key++) {
      PLAY.type(run, text);
      await PLAY.pause(run, 500);
    }
  },
  async pause({ model }, ms) {
    await pass(ms);
    model.pause(ms);
  },
  title({ diary, model }, text) {
    diary.tasks.typeTitle(model.date, NEW_TASK, text);
    model.set("title", text);
  },
  submit({ diary, model }) {
    diary.tasks.submitTitle(model.date, NEW_TASK);
    model.submit();
  },
  removeTask({ diary, model }) {
    diary.tasks.remove(model.date, latestDay(diary.store.getState(), model.date).tasks[0]?.id);
    model.set("tasks", model.day.tasks.slice(1));
  },
  score({ diary, model }, score) {
    diary.days.setScore(model.date, score);
    model.set("score", score);
  },
  outsideWrite({ diary, model }, sentence) {
    diary.flush();
    diary.apply({ [model.date]: { sentence } });
    model.leave();
    model.set("sentence", sentence);
    if (SENTENCES.get(model.typed[model.date]) !== undefined) model.forgetField(model.date);
  },
  move(run) {
    const { diary, model } = run;
    PLAY.submit(run);
    const before = rearrange(run, () => diary.days.move(model.date, shiftDate(model.date, -1)));
    expect(wordsIn(diary)).toEqual(before);
  },
  undo(run) {
    let step;
    const before = rearrange(run, () => {
      step = run.diary.store.getState().history.at(-1);
      run.diary.undo();
    });
    // Only the words that the step itself brought may go.
    const staying = [
      ...wordsIn(run.diary),
      ...Object.values(step?.change ?? {}).map((day) => day.sentence ?? null),
    ];
    expect(before.filter((words) => !staying.some((text) => holdsWords(text, words)))).toEqual([]);
  },
  disk({ model }, mode) {
    setDisk(mode);
    model.soundSince = mode === "sound" ? Math.min(model.soundSince, model.now) : Infinity;
  },
  midnight({ diary }) {
    jest.setSystemTime(Date.now() + DAY_MS);
    diary.readClock();
  },
  async open(run, date) {
    const { diary, model } = run;
    diary.flush();
    model.leave();
    model.date = date;
    // An editor opens only once its month has been read.
    if (date.slice(0, 7) in diary.store.getState().months) return;
    const { interfere } = disk;
    setDisk("sound");
    void diary.months.load(date);
    await PLAY.pause(run, 300);
    disk.interfere = interfere;
  },
  async background(run) {
    run.diary.resume();
    run.diary.turnToToday();
    expect(run.diary.store.getState().shownDate).toBe(today());
    await PLAY.open(run, today());
  },
  async kill(run) {
    await kill();
    const next = await start();
    expect(run.model.lostFrom(readDays())).toEqual([]);
    expect(next.earlier).toEqual(expect.arrayContaining(run.earlier));
    Object.assign(run, next);
  },
};

const property = (file) =>
  fc.asyncProperty(steps, async (sequence) => {
    jest.clearAllTimers();
    jest.setSystemTime(Date.parse("2026-12-31T12:00:00Z"));
    disk.reset(file);
    const run = await start();
    for (const [name, value] of [...sequence, ["disk", "sound"], ["pause", 10_000]])
      await PLAY[name](run, value);

    Object.keys(run.model.typed).forEach(run.diary.months.hold);
    await pass();
    const state = run.diary.store.getState();
    const isEntry = ({ sentence, score, tasks }) => sentence !== null || score !== null || tasks.length > 0;
    const content = (days) =>
      Object.entries(days)
        .filter(([, day]) => isEntry(day) || day.title)
        .map(([date, { sentence, score, tasks, title }]) => ({ date, sentence, score, tasks, title }))
        .sort((a, b) => a.date.localeCompare(b.date));
    const due = content(run.model.days);
    expect(content(readDays())).toEqual(due);
    expect(run.model.lostFrom(readDays())).toEqual([]);
    expect(state.summaries).toEqual(
      due.filter(isEntry).map(({ date, sentence, score, tasks }) => ({
        date,
        hasSentence: sentence !== null,
        score,
        taskCount: tasks.length,
      })),
    );
    for (const [date, text] of Object.entries(run.model.typed)) {
      const value = SENTENCES.get(text);
      expect(fieldText(state, date)).toBe(value === undefined ? text : (value ?? ""));
      expect(saveStatus(state, date)).toBe(value === undefined ? "not-saved" : value ? "saved" : "blank");
    }
  });

it.each([600, 601, 602, 603])(
  "stores or keeps whatever stood for two seconds, through random edits, faults and kills (seed %i)",
  (seed) => fc.assert(property(SEEDED), { seed, numRuns: 125 }),
);

it("leaves what was stored at first, after any run of changes is undone in order", () => {
  const [blank, ...written] = ["2027-01-02", "2027-01-03", "2027-01-04", "2027-01-05"];
  const elsewhere = "2027-01-01";
  const { bytes } = withDatabase(
    diaryFile([
      { date: blank, score: 1, tasks: Array(28).fill("Old") },
      ...written.map((date) => ({ date, sentence: `It was ${date}`, score: 82, tasks: [..."ABC"] })),
    ]),
    (db) =>
      db.exec(
        `INSERT INTO KeptText SELECT date, date, 0, 'unfinished', NULL, '', 'Kept. On ' || date FROM DayEntry`,
      ),
  );
  const stored = () =>
    ["date, sentence, score, taskCount FROM DayEntry", "* FROM Task", "* FROM KeptText"].map((rows) =>
      disk.rows(`SELECT ${rows} WHERE date > '${elsewhere}' ORDER BY 1`),
    );
  const pick = (list, number) => list[number % list.length];
  // Filling a blank costs nothing and so has no Undo.
  const CHANGES = {
    typeOver: (diary, date, day, n) =>
      day.sentence && diary.sentences.type(date, pick(["", "Slip", "雨"], n)),
    score: (diary, date, day, n) =>
      day.score !== null &&
      [n % 100, pick([null, 5], n)].forEach((score) => diary.days.setScore(date, score)),
    removeTask: (diary, date, day, n) => diary.tasks.remove(date, pick(day.tasks, n)?.id),
    discard: (diary, date, day, n) => day.kept[0] && diary.days.discardKept(date, pick(day.kept, n)),
    saveKept: (diary, date, { sentence, kept: [kept] }) =>
      sentence && kept && diary.sentences.saveKept(date, kept, kept.text.replace(".", "")),
    move: (diary, date, _, n) =>
      diary.days.move(
        date,
        pick(
          [blank, ...written].filter((to) => to !== date),
          n,
        ),
      ),
    remove: (diary, date) => diary.days.remove(date),
    outsideWrite: (diary, _date, _day, n) => diary.apply({ [elsewhere]: { sentence: `Import ${n}` } }),
    disk: (_diary, _date, _day, n) => setDisk(pick(["sound", "slow", "INSERT", "COMMIT"], n)),
  };
  const change = fc.tuple(
    fc.constantFrom(...Object.keys(CHANGES)),
    fc.constantFrom(blank, ...written),
    fc.nat(999),
  );

  return fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 20, size: "max" }), async (changes) => {
      jest.clearAllTimers();
      disk.reset(bytes);
      const diary = await openDiary(device);
      const first = stored();
      for (const [name, date, number] of changes) {
        CHANGES[name](diary, date, latestDay(diary.store.getState(), date), number);
        diary.leaveDay();
        await pass(number);
      }
      const outside = latestDay(diary.store.getState(), elsewhere).sentence;
      while (diary.store.getState().history.length > 0) diary.undo();
      setDisk("sound");
      await pass(10_000);
      expect([stored(), disk.sentences()[elsewhere] ?? null]).toEqual([first, outside]);
    }),
    { seed: 600, numRuns: 150 },
  );
});

it.each(["KeptText", "Task"])("would notice if rows of %s were dropped", async (table) => {
  const { bytes } = withDatabase(SEEDED, (db) =>
    db.exec(`CREATE TRIGGER Planted BEFORE INSERT ON ${table} BEGIN SELECT RAISE(IGNORE); END`),
  );
  const { errorInstance } = await fc.check(property(bytes), { seed: 600, endOnFailure: true });
  expect(errorInstance.matcherResult.pass).toBe(false);
});
