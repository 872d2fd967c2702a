import {
  holdsWords,
  isUnfinished,
  judgeSentence,
  judgeTitle,
  KEPT_KINDS,
  shiftDate,
  storable,
} from "@diary/core";
import fc from "fast-check";

import { launch, pass, TODAY } from "../../../test/diary";
import { disk } from "../../../test/disk";
import { exportOf, importFile } from "../../../test/import";
import { device } from "../../../test/stand-ins";

const RUNS = { seed: 140, numRuns: 60 };
const createdAt = "2026-05-05T05:05:05.005Z";

// Few dates and few words, so that two diaries often meet.
const words = fc.oneof(
  fc.constantFrom("Gym", "Rain", "雨だった。", "👨‍👩‍👧‍👦", "'); DROP TABLE x;--", '"\\', "12", "null", "[1]"),
  fc.string({ unit: "binary", minLength: 1 }).map(storable),
);
const day = fc.record({
  date: fc.nat(4).map((back) => shiftDate(TODAY, -back * 20)),
  sentence: fc.option(words.map((text) => judgeSentence(text).sentence ?? null)),
  score: fc.option(fc.nat(100)),
  titles: fc.array(
    words.map((text) => judgeTitle(text, 0).title ?? "Blank"),
    { maxLength: 30, size: "max" },
  ),
  kept: fc.array(
    fc.record({
      kind: fc.constantFrom(...KEPT_KINDS),
      text: fc.array(words, { minLength: 1, maxLength: 2 }).map((lines) => lines.join("\n")),
    }),
    { maxLength: 3 },
  ),
});
const contents = fc.record({
  days: fc.uniqueArray(day, { selector: ({ date }) => date }),
  settings: fc.record({
    theme: fc.constantFrom("system", "light", "dark"),
    weekStart: fc.constantFrom(0, 1),
    showOnThisDay: fc.boolean(),
  }),
  hours: fc.uniqueArray(fc.nat(23), { maxLength: 5 }),
});

async function diaryOf({ days, settings, hours }) {
  const diary = await launch([]);
  diary.changeSettings(settings);
  for (const hour of hours) await diary.reminders.add({ hour, minute: 0 });
  for (const { date, titles, kept, ...rest } of days) {
    await diary.months.load(date);
    diary.apply({
      [date]: {
        ...rest,
        tasks: titles.map((title) => ({ id: device.newId(), title, createdAt })),
        kept: kept.map((each) => ({ ...each, id: device.newId(), taskId: null, createdAt })),
      },
    });
    await pass(7);
  }
  return diary;
}

/** An export without what belongs to the moment or the phone. */
async function rowsOf(diary) {
  const file = await exportOf(diary);
  return {
    ...file,
    exportedAt: null,
    reminders: file.reminders.map((each) => ({ ...each, notificationId: null })),
  };
}

it("exports the same after a restore into an empty diary", () =>
  fc.assert(
    fc.asyncProperty(contents, async (content) => {
      const file = await rowsOf(await diaryOf(content));
      disk.reset();
      const diary = await launch();
      await importFile(diary, file);
      expect(await rowsOf(diary)).toEqual(file);
    }),
    RUNS,
  ));

it("finds nothing new in a file that was just imported, and changes nothing", () =>
  fc.assert(
    fc.asyncProperty(contents, contents, async (theirs, ours) => {
      const file = await rowsOf(await diaryOf(theirs));
      const diary = await diaryOf(ours);
      await importFile(diary, file);
      const once = await rowsOf(diary);
      await pass(1000);
      expect((await importFile(diary, file)).hasChanges).toBe(false);
      expect(await rowsOf(diary)).toEqual(once);
    }),
    RUNS,
  ));

it("is back as it was after Undo", () =>
  fc.assert(
    fc.asyncProperty(contents, contents, async (theirs, ours) => {
      const file = await rowsOf(await diaryOf(theirs));
      const diary = await diaryOf(ours);
      const before = await rowsOf(diary);
      await importFile(diary, file);
      await diary.importer.undo();
      const dayEntries = before.dayEntries.map((entry) => ({ ...entry, updatedAt: expect.any(String) }));
      expect(await rowsOf(diary)).toEqual({ ...before, dayEntries });
    }),
    RUNS,
  ));

const linesOf = ({ dayEntries, tasks, keptTexts }) =>
  [...dayEntries, ...tasks, ...keptTexts].flatMap(
    ({ date, sentence, title, text }) =>
      (sentence ?? title ?? text)?.split("\n").map((line) => `${date} ${line}`) ?? [],
  );

it("never removes or changes what was there, and drops no word of the file", () =>
  fc.assert(
    fc.asyncProperty(contents, contents, async (theirs, ours) => {
      const file = await rowsOf(await diaryOf(theirs));
      const diary = await diaryOf(ours);
      const before = await rowsOf(diary);
      // An id that is in use on another day must not cost the task, or the import.
      const clash = file.tasks.find(({ date }) => before.tasks[0] && date !== before.tasks[0].date);
      if (clash) clash.id = before.tasks[0].id;
      await importFile(diary, file);
      const after = await rowsOf(diary);

      expect(after.tasks).toEqual(expect.arrayContaining(before.tasks));
      expect(after.keptTexts).toEqual(expect.arrayContaining(before.keptTexts));
      for (const was of before.dayEntries) {
        const is = after.dayEntries.find(({ date }) => date === was.date);
        expect(is).toMatchObject({
          sentence: was.sentence ?? is.sentence,
          score: was.score ?? is.score,
          createdAt: was.createdAt,
        });
      }
      // Half-typed text is left out where the day has its words.
      const finished = { ...file, keptTexts: file.keptTexts.filter((each) => !isUnfinished(each)) };
      expect(linesOf(after)).toEqual(expect.arrayContaining(linesOf(finished)));
      for (const { date, text } of file.keptTexts) {
        const rows = [...after.dayEntries, ...after.tasks, ...after.keptTexts].filter(
          (row) => row.date === date,
        );
        expect(rows.some((row) => holdsWords(row.sentence ?? row.title ?? row.text ?? null, text))).toBe(
          true,
        );
      }
      expect(
        disk.rows(
          "SELECT date FROM DayEntry d WHERE taskCount <> (SELECT count(*) FROM Task WHERE date = d.date)",
        ),
      ).toEqual([]);
    }),
    RUNS,
  ));
