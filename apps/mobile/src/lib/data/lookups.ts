import type { DayWords, DiaryDate } from "@diary/core";
import type { SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "./connection";
import { readJson } from "./json";

/** Few enough that a save never waits long behind one read. */
const DAYS_PER_READ = 366;
const RECENT_TASKS = 5000;

export interface LookupQueries {
  readWordsBefore(date: DiaryDate): Promise<DayWords[]>;
  readSentences(dates: readonly DiaryDate[]): Promise<[DiaryDate, string][]>;
  readUsedTitles(): Promise<string[]>;
}

export function lookupQueries({ transact }: Connection): LookupQueries {
  return {
    readWordsBefore: (date) => transact((db) => readWordsBefore(db, date)),
    readSentences: (dates) => transact((db) => readSentences(db, dates)),
    readUsedTitles: () => transact(readUsedTitles),
  };
}

/** The words of the next batch of days before `date`, newest first. Empty once there are no more. */
function readWordsBefore(db: SQLiteDatabase, date: DiaryDate): Promise<DayWords[]> {
  return readJson(
    db,
    `SELECT json_group_array(json_object('date', date, 'sentence', ifnull(sentence, ''), 'score', score,
       'tasks', ifnull((SELECT group_concat(title, char(10))
         FROM (SELECT title FROM Task WHERE date = Day.date ORDER BY position)), ''),
       'kept', json((SELECT json_group_array(json_object('kind', kind, 'text', text))
         FROM (SELECT kind, text FROM KeptText WHERE date = Day.date ORDER BY position)))))
     FROM (SELECT date FROM DayEntry WHERE date < ?1 UNION SELECT date FROM KeptText WHERE date < ?1
           ORDER BY date DESC LIMIT ${DAYS_PER_READ}) AS Day LEFT JOIN DayEntry USING (date)`,
    date,
  );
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
