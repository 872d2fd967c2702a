import { monthOf } from "@diary/core";

import { launch, messages, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf } from "../../../test/exports";
import { asVersion1, damagedAround, PAGE_BYTES, withDatabase } from "../../../tools/database-file";
import { diaryFile, inventDays, inventFullDays } from "../../../tools/seed";
import { storedDay } from "@/lib/diary/store";

const DAYS = inventDays(400, TODAY, false).map((day) => ({
  ...day,
  sentence: `On ${day.date}: ${day.sentence}`,
  tasks: day.tasks.map((title) => `Task of ${day.date}: ${title}`),
}));
const FILE = diaryFile(DAYS);
const FILES = [
  [1, asVersion1(FILE)],
  [2, FILE],
];

const fileProblemOf = (diary) => diary.rescue.problem.getState();

function open(file) {
  disk.reset(file);
  return launch();
}

/** Every sentence and title that SQLite returns when asked for one date at a time. */
function wordsByDate(file) {
  return withDatabase(file, (db) => {
    db.exec("PRAGMA writable_schema = ON; BEGIN");
    const queries = ["SELECT sentence AS words FROM DayEntry", "SELECT title AS words FROM Task"];
    return queries.flatMap((query) =>
      DAYS.flatMap(({ date }) => {
        try {
          return db
            .all(`${query} WHERE date = ?`, date)
            .flatMap(({ words }) => words?.replaceAll("\0", "") ?? []);
        } catch {
          return [];
        }
      }),
    );
  }).result;
}

async function expectHonestRescue(file) {
  const diary = await open(file);
  expect(diary.store.getState().settings.onboarded).toEqual(true);

  for (const month of new Set(DAYS.map(({ date }) => monthOf(date)))) diary.months.hold(`${month}-01`);
  await pass();
  const isShownWrong = ({ date, sentence, tasks }) => {
    const day = storedDay(diary.store.getState(), date);
    return day.sentence !== sentence || day.tasks.length !== tasks.length;
  };
  if (!fileProblemOf(diary)) expect(DAYS.filter(isShownWrong).map(({ date }) => date)).toEqual([]);
  await diary.rescue.lookForDamage();
  if (!fileProblemOf(diary)) expect(diary.store.getState().summaries.length).toEqual(DAYS.length);

  const { dayEntries, tasks } = await exportOf(diary);
  const sentences = dayEntries.flatMap(({ sentence }) => sentence ?? []);
  const rescued = new Set([...sentences, ...tasks.map(({ title }) => title)]);
  expect(wordsByDate(file).filter((words) => !rescued.has(words))).toEqual([]);

  const losses = await diary.rescue.countLosses();
  const lostDays = DAYS.length - sentences.length;
  const lostTasks = DAYS.flatMap((day) => day.tasks).length - tasks.length;
  if (!losses.mayBeMore) expect(losses).toMatchObject({ lostDays, lostTasks });
  expect(messages()).toEqual([]);
}

describe.each(FILES)("a 400-day diary of version %i", (_, file) => {
  const pages = Array.from({ length: file.length / PAGE_BYTES }, (_, page) => page);

  it.each(pages)("is rescued with page %i overwritten", (page) =>
    expectHonestRescue(Buffer.from(file).fill(0, page * PAGE_BYTES, (page + 1) * PAGE_BYTES)),
  );

  // A query meets no error there; it just returns fewer rows.
  it.each(pages)("is rescued with a bit lost from the row count of page %i", (page) => {
    const damaged = Buffer.from(file);
    const at = (page * PAGE_BYTES || 100) + 4;
    damaged[at] &= damaged[at] - 1;
    return expectHonestRescue(damaged);
  });

  it.each([0.01, 0.3, 0.7, 0.97])("is rescued when cut short at %f of its length", async (share) => {
    await expectHonestRescue(file.subarray(0, Math.floor(file.length * share)));
  });
});

it("counts the days of a lost page, and keeps their scores and tasks", async () => {
  const diary = await open(damagedAround(FILE, "On 2026-06-15"));
  const { dayEntries, tasks } = await exportOf(diary);
  const { readableDays, lostDays, ...rest } = await diary.rescue.countLosses();
  expect([lostDays > 0, readableDays + lostDays, rest]).toEqual([
    true,
    400,
    { lostTasks: 0, mayBeMore: false },
  ]);
  expect(tasks.map(({ title }) => title)).toEqual(DAYS.flatMap((day) => day.tasks));
  for (const { date, score } of DAYS.filter((day) => day.tasks.length > 0)) {
    expect(dayEntries.find((entry) => entry.date === date).score).toBe(score);
  }
});

it("exports the words of a write that met the damage, and writes nothing more", async () => {
  const { rootpage } = withDatabase(FILE, (db) =>
    db.get("SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_Task_1'"),
  ).result;
  const diary = await open(Buffer.from(FILE).fill(0, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
  const before = disk.bytes();
  expect(fileProblemOf(diary)).toBeNull();

  diary.sentences.type(TODAY, "Saw Dr. Lee");
  diary.apply({ [TODAY]: { tasks: [{ id: "t", title: "Just done", createdAt: new Date().toISOString() }] } });
  await pass(10_000);
  const { tasks, keptTexts } = await exportOf(diary);
  expect([fileProblemOf(diary), tasks.at(-1).title, keptTexts[0].text]).toEqual([
    "damaged",
    "Just done",
    "Saw Dr. Lee",
  ]);
  expect([disk.bytes().equals(before), messages()]).toEqual([true, []]);
});

it("sets the file aside on starting again, and only Delete all removes it", async () => {
  const damaged = damagedAround(FILE, `On ${TODAY}`);
  const diary = await open(damaged);
  await diary.startAgain();
  expect([fileProblemOf(diary), diary.store.getState().settings.onboarded]).toEqual([null, false]);

  diary.sentences.type(TODAY, "A new start");
  diary.flush();
  await pass();
  expect([disk.sentences(), disk.bytes("damaged.db").equals(damaged)]).toEqual([
    { [TODAY]: "A new start" },
    true,
  ]);
  await diary.deleteAll();
  expect(disk.files()).toEqual([]);
});

it.each([
  [
    "stays on",
    withDatabase(FILE, (db) => db.exec("UPDATE Settings SET lock = 1")).bytes,
    `On ${TODAY}`,
    true,
  ],
  ["stays off", FILE, `On ${TODAY}`, false],
  ["stays off in version 1", FILES[0][1], `On ${TODAY}`, false],
  ["counts as on when the settings are lost", FILE, "system2020", true],
])("the lock of a damaged diary %s", async (_, file, text, lock) => {
  const diary = await open(damagedAround(file, text));
  expect([fileProblemOf(diary), diary.store.getState().settings.lock]).toEqual(["damaged", lock]);
});

it("notices, in a file too large to check whole, that days are missing from its table", async () => {
  const days = inventFullDays(2500, TODAY);
  const file = diaryFile(days);
  const sound = await open(file);
  await sound.rescue.lookForDamage();
  expect([file.length > 2000 * PAGE_BYTES, fileProblemOf(sound)]).toEqual([true, null]);

  const at = file.indexOf(days[100].sentence);
  file[at - (at % PAGE_BYTES) + 4]--;
  const diary = await open(file);
  await diary.rescue.lookForDamage();
  expect([fileProblemOf(diary), await diary.rescue.countLosses()]).toEqual([
    "damaged",
    { readableDays: 2499, lostDays: 1, lostTasks: 0, mayBeMore: false },
  ]);
});
