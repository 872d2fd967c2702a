import type { DayWords, DiaryDate, KeptWords } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "./connection";
import { readJson } from "./json";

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

type EntryRow = [date: DiaryDate, sentence: string | null, score: number | null, tasks: string | null];

/** The words of the days from `from` up to, but not including, `until`; newest first. */
async function readWords(db: SQLiteDatabase, from: DiaryDate, until: DiaryDate): Promise<DayWords[]> {
  // The indexes give the order. Sorting and joining here would take SQLite half as long again.
  const [entries, keptTexts] = await readJson<[EntryRow[], [DiaryDate, KeptWords[]][]]>(
    db,
    `'[' || (SELECT json_group_array(json_array(date, sentence, score,
               (SELECT group_concat(title, char(10)) FROM Task WHERE Task.date = DayEntry.date)))
             FROM DayEntry WHERE date >= ?1 AND date < ?2) ||
     ',' || (SELECT json_group_array(json_array(date, json(kept))) FROM (
               SELECT date, json_group_array(json_object('kind', kind, 'text', text)) AS kept
               FROM KeptText WHERE date >= ?1 AND date < ?2 GROUP BY date)) || ']'`,
    from,
    until,
  );
  const days = new Map<DiaryDate, DayWords>();
  for (const [date, sentence, score, tasks] of entries)
    days.set(date, { date, sentence: sentence ?? "", score, tasks: tasks ?? "", kept: [] });
  for (const [date, kept] of keptTexts)
    days.set(date, { date, sentence: "", score: null, tasks: "", ...days.get(date), kept });
  return [...days.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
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
