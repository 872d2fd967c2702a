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

/** `count` entries that end on `last`, the same on every run. With `gaps`, about one day in seven is missed. */
export function inventDays(count: number, last: DiaryDate, gaps: boolean): SeedDay[] {
  let state = 7;
  const below = (limit: number): number => (state = (state * 48_271) % 2_147_483_647) % limit;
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

/** The database file of a diary that is past First launch and holds `days`. */
export function diaryFile(days: SeedDay[]): Buffer {
  return withDatabase(new Uint8Array(), (db) => {
    db.exec(
      `PRAGMA secure_delete = ON; BEGIN; ${MIGRATIONS.join("\n")} PRAGMA user_version = ${MIGRATIONS.length};`,
    );
    db.run(
      "INSERT INTO Settings (id, theme, weekStart, onboarded, lastOpenedDate) VALUES (1, 'system', 0, 1, '2020-01-01')",
    );
    let serial = 0;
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
        const id = `00000000-0000-4000-8000-${String(serial++).padStart(12, "0")}`;
        db.run("INSERT INTO Task VALUES (?, ?, ?, ?, ?)", [id, date, title, position, time]);
      });
    }
    db.exec("COMMIT");
  }).bytes;
}
