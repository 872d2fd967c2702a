import { type DiaryDate, shiftDate } from "@diary/core";

import { MIGRATIONS } from "../src/lib/data/migrations";
import { withDatabase } from "./database-file";

export interface SeedDay {
  date: DiaryDate;
  sentence?: string | null;
  score?: number | null;
  tasks?: string[];
}

const OPENINGS = [
  "Rain all day",
  "Up early",
  "A slow morning",
  "Too many meetings",
  "First sun in a week",
  "Slept badly",
];
const ENDINGS = [
  "but the soup was good.",
  "and walked home the long way.",
  "then an hour with a book.",
  "so I called an old friend and we talked until the kettle went cold.",
  "and the bread finally rose.",
];
const TASKS = ["Gym", "Email report", "Return library books", "Water the plants"];

function seededRandom(seed: number): (limit: number) => number {
  return (limit) => (seed = (seed * 48_271) % 2_147_483_647) % limit;
}

/** `count` entries that end on `last`, the same on every run. With `gaps`, about one day in seven is missed. */
export function inventDays(count: number, last: DiaryDate, gaps: boolean): SeedDay[] {
  const below = seededRandom(7);
  let back = -1;
  return Array.from({ length: count }, (_, index) => {
    const missable = gaps && index > 11;
    back += missable && below(7) === 0 ? 2 : 1;
    const sentence = `${OPENINGS[below(OPENINGS.length)]}, ${ENDINGS[below(ENDINGS.length)]}`;
    const onlyScore = missable && below(15) === 0;
    return {
      date: shiftDate(last, -back),
      sentence: onlyScore ? null : sentence,
      score: onlyScore || below(4) > 0 ? 35 + below(66) : null,
      tasks: TASKS.slice(below(TASKS.length + 2)),
    };
  }).reverse();
}

const SYLLABLES = "ba ce di fo gu ha jé ki lo mu na pe qui ro sü ta ve wi xo yu zan tor min sel".split(" ");

/** The fullest diary that is likely: every day has 140 characters of varied words, a score and 10 to 30 tasks. */
export function inventFullDays(count: number, last: DiaryDate): SeedDay[] {
  const below = seededRandom(11);
  const word = (): string =>
    Array.from({ length: 1 + below(3) }, () => SYLLABLES[below(SYLLABLES.length)]).join("");
  // Newest first, so that diaries of every size end on the same days.
  return inventDays(count, last, false)
    .reverse()
    .map(({ date, sentence }) => {
      let text = sentence?.slice(0, -1) ?? "";
      while (text.length < 139) text += ` ${word()}`;
      return {
        date,
        sentence: `${text.slice(0, 139)}.`,
        score: below(101),
        tasks: Array.from({ length: 10 + below(21) }, () => `${TASKS[below(TASKS.length)]} ${word()}`),
      };
    })
    .reverse();
}

/** The rows below are written as this version of the database holds them, and the app's migrations do the rest. */
export const SEED_VERSION = 2;

/** The database file of a diary that is past First launch and holds `days`. */
export function diaryFile(days: SeedDay[], version = MIGRATIONS.length): Buffer {
  return withDatabase(new Uint8Array(), (db) => {
    db.exec("PRAGMA secure_delete = ON; PRAGMA cache_size = -200000; BEGIN");
    for (const step of MIGRATIONS.slice(0, SEED_VERSION)) db.exec(step);
    db.run(
      "INSERT INTO Settings (id, theme, weekStart, onboarded, lastOpenedDate) VALUES (1, 'system', 0, 1, '2020-01-01')",
    );
    // Ids are scattered as real ones are, since that sets the cost of their index.
    const below = seededRandom(3);
    const hex = (digits: number): string =>
      below(16 ** digits)
        .toString(16)
        .padStart(digits, "0");
    const addTask = db.prepare("INSERT INTO Task VALUES (?, ?, ?, ?, ?)");
    for (const { date, sentence = null, score = null, tasks = [] } of days) {
      const time = `${date}T20:00:00.000Z`;
      db.run("INSERT INTO DayEntry VALUES (?, ?, ?, ?, ?, ?)", [
        date,
        sentence,
        score,
        time,
        time,
        tasks.length,
      ]);
      tasks.forEach((title, position) => {
        const id = `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;
        addTask.run([id, date, title, position, time]);
      });
    }
    addTask.finalize();
    for (const step of MIGRATIONS.slice(SEED_VERSION, version)) db.exec(step);
    db.exec(`PRAGMA user_version = ${version}; COMMIT`);
  }).bytes;
}
