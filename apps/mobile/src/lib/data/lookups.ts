import type { ByDate, DayWords, DiaryDate, KeptWords } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "./connection";
import { readJson, readJsonColumns } from "./json";

const RECENT_TASKS = 5000;

export interface LookupQueries {
  readWords(from: DiaryDate, until: DiaryDate): Promise<DayWords[]>;
  readSentences(dates: readonly DiaryDate[]): Promise<[DiaryDate, string][]>;
  readUsedTitles(): Promise<string[]>;
}

/** Each is one statement, so it needs no transaction. */
export function lookupQueries({ read }: Connection): LookupQueries {
  return {
    readWords: (from, until) => read((db) => readWords(db, from, until)),
    readSentences: (dates) => read((db) => readSentences(db, dates)),
    readUsedTitles: () => read(readUsedTitles),
  };
}

/** The entries as a list per column, and the kept texts by date. */
interface WordLists {
  dates: DiaryDate[];
  sentences: (string | null)[];
  scores: (number | null)[];
  tasks: (string | null)[];
  kept: ByDate<KeptWords[]>;
}

/** The words of the days from `from` up to, but not including, `until`; newest first. */
async function readWords(db: SQLiteDatabase, from: DiaryDate, until: DiaryDate): Promise<DayWords[]> {
  // The indexes give the order. Sorting and joining here would take SQLite half as long again.
  const { dates, sentences, scores, tasks, kept } = await readJsonColumns<WordLists>(
    db,
    `SELECT json_group_array(date) AS dates, json_group_array(sentence) AS sentences, json_group_array(score) AS scores,
       json_group_array((SELECT group_concat(title, char(10)) FROM Task WHERE Task.date = DayEntry.date)) AS tasks,
       (SELECT json_group_object(date, json(texts)) FROM (
          SELECT date, json_group_array(json_object('kind', kind, 'text', text)) AS texts
          FROM KeptText WHERE date >= ?1 AND date < ?2 GROUP BY date)) AS kept
     FROM DayEntry WHERE date >= ?1 AND date < ?2`,
    from,
    until,
  );
  const withEntry = new Set(dates);
  const onlyKept = Object.keys(kept).filter((date) => !withEntry.has(date));
  // Those come after the entries, where the other lists have run out.
  const days = dates.concat(onlyKept).map((date, index) => ({
    date,
    sentence: sentences[index] ?? "",
    score: scores[index] ?? null,
    tasks: tasks[index] ?? "",
    kept: kept[date] ?? [],
  }));
  return days.sort((a, b) => (a.date < b.date ? 1 : -1));
}

/** The sentences that `dates` have. */
function readSentences(db: SQLiteDatabase, dates: readonly DiaryDate[]): Promise<[DiaryDate, string][]> {
  return readJson(
    db,
    `SELECT json_group_array(json_array(date, sentence)) FROM DayEntry
     WHERE date IN (SELECT value FROM json_each(?)) AND sentence IS NOT NULL`,
    JSON.stringify(dates),
  );
}

/** The titles of the latest tasks: the most used first, and among equals the most recent. */
function readUsedTitles(db: SQLiteDatabase): Promise<string[]> {
  return readJson(
    db,
    `SELECT json_group_array(title) FROM (
       SELECT title FROM (SELECT title, date FROM Task ORDER BY date DESC LIMIT ${RECENT_TASKS})
       GROUP BY title ORDER BY count(*) DESC, max(date) DESC)`,
  );
}
