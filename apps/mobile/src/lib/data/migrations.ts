/**
 * Step `n` takes the database from version `n` to `n + 1`. A released step is never edited: add another.
 *
 * Text lengths are checked by the core, not here. SQLite counts code points, so it would refuse
 * 140 emoji, and that write would be retried for ever.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE DayEntry (
     date TEXT PRIMARY KEY CHECK (date IS date(date, '+0 days')),
     sentence TEXT CHECK (sentence <> ''),
     score INTEGER CHECK (score BETWEEN 0 AND 100),
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   ) STRICT, WITHOUT ROWID;

   CREATE TABLE Task (
     id TEXT PRIMARY KEY,
     date TEXT NOT NULL REFERENCES DayEntry (date) ON DELETE CASCADE,
     title TEXT NOT NULL CHECK (title <> ''),
     position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 29),
     createdAt TEXT NOT NULL,
     UNIQUE (date, position)
   ) STRICT;

   CREATE TABLE Reminder (
     id TEXT PRIMARY KEY,
     hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
     minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
     enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
     notificationId TEXT,
     UNIQUE (hour, minute)
   ) STRICT;

   CREATE TABLE Settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
     weekStart INTEGER NOT NULL CHECK (weekStart IN (0, 1)),
     onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
     lastOpenedDate TEXT NOT NULL
   ) STRICT;`,

  // Kept text has no foreign key, as it can stand beside a day that is no entry.
  // DaySummary and WithoutSentence hold all that the stats need, so launch reads neither sentences nor tasks.
  // SQLite would look each row up in the table for an indexed expression, or a column named only in the WHERE.
  `CREATE TABLE KeptText (
     id TEXT NOT NULL,
     date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
     position INTEGER NOT NULL,
     kind TEXT NOT NULL CHECK (kind IN ('unfinished', 'task', 'imported', 'original')),
     taskId TEXT,
     createdAt TEXT NOT NULL,
     text TEXT NOT NULL CHECK (text <> ''),
     PRIMARY KEY (date, position)
   ) STRICT;
   CREATE INDEX UnfinishedDate ON KeptText (date) WHERE kind IN ('unfinished', 'task');

   ALTER TABLE DayEntry ADD COLUMN taskCount INTEGER NOT NULL DEFAULT 0;
   UPDATE DayEntry SET taskCount = (SELECT count(*) FROM Task WHERE Task.date = DayEntry.date);
   CREATE INDEX DaySummary ON DayEntry (date, score, taskCount);
   CREATE INDEX WithoutSentence ON DayEntry (date, sentence) WHERE sentence IS NULL;

   ALTER TABLE Settings ADD COLUMN showOnThisDay INTEGER NOT NULL DEFAULT 1 CHECK (showOnThisDay IN (0, 1));
   ALTER TABLE Settings ADD COLUMN lock INTEGER NOT NULL DEFAULT 0 CHECK (lock IN (0, 1));
   ALTER TABLE Settings ADD COLUMN lastExportAt TEXT;
   ALTER TABLE Settings ADD COLUMN exportOfferBase INTEGER NOT NULL DEFAULT 0;`,

  `ALTER TABLE Settings ADD COLUMN others TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(others));`,
];
