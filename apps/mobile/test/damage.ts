import { withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { launch, pass, TODAY } from "./diary";
import { disk } from "./disk";

/** Days whose every text names its date, so that a test can aim at it. */
export const datedDays = (count) =>
  inventDays(count, TODAY, false).map(({ date, score, tasks }, index) => ({
    date,
    score,
    sentence: `On ${date}`,
    tasks: index % 5 === 0 ? tasks.map((title) => `Task of ${date}: ${title}`) : [],
  }));

export const altered = (file, sql) => withDatabase(file, (db) => db.exec(sql)).bytes;

/** A diary with something in every table. */
export const fullFile = (days) =>
  altered(
    diaryFile(days),
    `UPDATE Settings SET theme = 'dark', lock = 1, lastOpenedDate = '${TODAY}';
     INSERT INTO Reminder VALUES ('a', 8, 0, 0, NULL), ('b', 21, 30, 0, NULL);
     INSERT INTO KeptText VALUES ('k', '2026-12-01', 0, 'unfinished', NULL, '2026-12-01T20:00:00.000Z', 'Hm. Well')`,
  );

/** All that the diarist put into a database, as one text that is quick to compare. */
export function contentsOf(query = disk.rows) {
  const all = (table, columns) =>
    `(SELECT json_group_array(json_array(${columns})) FROM (SELECT * FROM ${table} ORDER BY ${columns}))`;
  const tables = [
    all("DayEntry", "date, sentence, score, createdAt, updatedAt, taskCount"),
    all("Task", "date, position, id, title, createdAt"),
    all("KeptText", "date, position, id, kind, text, taskId, createdAt"),
    all("Reminder", "id, hour, minute, enabled"),
    all("Settings", "theme, weekStart, onboarded, lock"),
  ];
  return query(`SELECT ${tables.join(" || ")} AS text`)[0].text;
}

export const contentsOfFile = (file) => withDatabase(file, (db) => contentsOf((sql) => db.all(sql))).result;

export const problemOf = (diary) => diary.repair.store.getState().problem;

/** Launches on these files, and waits for the check that follows. */
export async function openChecked(file, spare) {
  jest.clearAllTimers();
  disk.reset(file, spare ? { "spare.db": spare } : {});
  const diary = await launch();
  await pass(10_000);
  return diary;
}

export async function repaired(file, spare) {
  const diary = await openChecked(file, spare);
  expect(problemOf(diary)).toBe("damaged");
  await diary.repair.run();
  expect(problemOf(diary)).toBeNull();
  return diary.repair.store.getState().report;
}
