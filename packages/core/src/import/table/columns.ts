import { weekdayNamed } from "../dates/names";
import { DAY_COUNT, isDate, readDate, readTime } from "../dates/spellings";
import { MOST_COLUMNS } from "../limits";
import { Refusal } from "../refusal";
import type { Answers, ColumnChoice, TableColumn } from "../types";
import { SAMPLE_ROWS, type Table } from "./table";

/** The day that a row is about, where a timestamp is only when it was written. */
const DAY_HEADER =
  /^((entry|full|diary|journal)[\s_-]*)?(date|day|datum|tag|jour|fecha|día|data|дата|日付|日期|날짜)$/i;
// "Sleep score" and "Credit rating" are not the day's.
const SCORE_HEADER =
  /^((my|day|daily|overall|mood|happiness)[\s_-]*)*(score|mood|rating|happiness|stimmung|bewertung|punkte|humeur|puntuación|ánimo|humor|voto|оценка|настроение|気分|点数|評価|心情|评分|評分|기분|점수)(?![\s_-]*(?!out\b|of\b|level\b)\p{L})/iu;
const TITLE_HEADER =
  /^(title|titel|titre|título|titolo|subject|headline|заголовок|タイトル|标题|標題|제목)$/i;
const TEXT_HEADER =
  /sentence|note|entry|text|diary|journal|description|highlight|content|eintrag|notiz|satz|nota|phrase|frase|текст|запись|заметка|日記|日记|内容|內容|メモ|일기|내용/i;
/** Words about an entry, rather than the entry. */
const LABEL_HEADER =
  /(\b|_)(id|type|kind|category|tags?|labels?|status|author|location|place|weather|emotions?)$/i;
const TIME_HEADER = /^(time|zeit|uhrzeit|heure|hora|время|時刻|时间|時間|시간)$/i;
const NUMBER = /^[-+−$€£]?\d[\d\s.,:/-]*(e[+-]\d+|%|kg|lbs?|km|mi|h|min)?$/i;
/** No date, time, weekday or number is longer. */
const LONGEST_VALUE = 60;
/** A column of longer moods than this, on average, is prose. */
const LONGEST_MOOD = 20;

type Kind = "date" | "time" | "weekday" | "number" | "text";

/** A column that has something in it. */
export interface Column extends TableColumn {
  kind: Kind;
  /** How many rows fill it. */
  filled: number;
  meanLength: number;
}

const KINDS: [Kind, (cell: string) => boolean][] = [
  ["date", (cell) => isDate(cell) && !DAY_COUNT.test(cell)],
  ["time", (cell) => /^\d+:[\d:.\sapm]+$/i.test(cell) && readTime(cell) !== undefined],
  ["weekday", (cell) => weekdayNamed(cell) !== undefined],
  ["number", (cell) => NUMBER.test(cell.normalize("NFKC"))],
];

export const isWords = (cell: string): boolean =>
  cell.length > LONGEST_VALUE || (cell !== "" && KINDS.every(([, test]) => !test(cell)));

export const isTitle = ({ header, kind }: Column): boolean => kind === "text" && TITLE_HEADER.test(header);

function kindOf(header: string, cells: string[]): Kind {
  const most = (test: (cell: string) => boolean): boolean => cells.filter(test).length > cells.length / 2;
  // Notes like "Sun" or "5 km" look like something else, and so does a time like 8.15.
  if (TEXT_HEADER.test(header) && cells.some((cell) => /^\p{L}/u.test(cell) && !isDate(cell))) return "text";
  if (TIME_HEADER.test(header) && most((cell) => !isDate(cell) && readTime(cell) !== undefined))
    return "time";
  const kind = KINDS.find(([, test]) => most((cell) => cell.length <= LONGEST_VALUE && test(cell)))?.[0];
  // Weekdays take turns. A column that says "Sam" day after day is about Sam.
  return kind === "weekday" && cells.length > 1 && most((cell) => cell === cells[0])
    ? "text"
    : (kind ?? "text");
}

export function describeColumns({ rows, header, start, dateColumn }: Table): Column[] {
  const found: { cells: string[]; filled: number }[] = [];
  for (const row of rows.slice(start)) {
    for (let index = 0; index < row.length && index < MOST_COLUMNS; index++) {
      const cell = row[index]?.trim();
      if (!cell) continue;
      const column = (found[index] ??= { cells: [], filled: 0 });
      if (column.filled++ < SAMPLE_ROWS) column.cells.push(cell);
    }
  }
  const columns = found.flatMap(({ cells, filled }, index): Column => {
    const name = header[index] ?? "";
    const kind = index === dateColumn ? "date" : kindOf(name, cells);
    const meanLength = cells.reduce((sum, { length }) => sum + length, 0) / cells.length;
    return { index, header: name, example: cells[0] ?? "", kind, filled, meanLength };
  });

  const twins = columns.filter(
    ({ kind, header: name }) => kind === "date" && name === (header[dateColumn] ?? ""),
  );
  if (twins.length > 1 && columns.filter(({ kind }) => kind === "text").length > 1)
    throw new Refusal("side-by-side");
  return columns;
}

/** Those that pass the test, or all if none does. */
function preferring(columns: Column[], test: (column: Column) => boolean): Column[] {
  return columns.some(test) ? columns.filter(test) : columns;
}

function dateCandidates({ rows, start }: Table, columns: Column[]): Column[] {
  const dates = columns.filter(({ kind }) => kind === "date");
  const named = preferring(dates, ({ header }) => DAY_HEADER.test(header));
  const agreeOn = (row: string[]): boolean =>
    new Set(named.map(({ index }) => readDate(row[index]?.trim() ?? "", "day") ?? row[index])).size === 1;
  return named.length > 1 && rows.slice(start).every(agreeOn) ? named.slice(0, 1) : named;
}

/** The likeliest first. */
function textCandidates(columns: Column[]): Column[] {
  const words = columns.filter(({ kind }) => kind === "text");
  const notLabels = preferring(words, ({ header }) => !LABEL_HEADER.test(header));
  const notes = preferring(notLabels, (column) => !isTitle(column));
  const isNamed = ({ header }: Column): boolean => TEXT_HEADER.test(header);
  const isFull = ({ filled }: Column): boolean => notes.every((other) => filled > other.filled / 2);
  const possible = notes.filter((column) => isNamed(column) || isFull(column));
  return preferring(possible, (column) => isNamed(column) && isFull(column)).sort(
    (a, b) => b.filled * b.meanLength - a.filled * a.meanLength,
  );
}

function likelyScore(columns: Column[]): Column | undefined {
  const named = columns.filter(
    ({ header, meanLength }) => SCORE_HEADER.test(header) && meanLength <= LONGEST_MOOD,
  );
  return preferring(named, ({ kind }) => kind === "number")[0];
}

/** The diarist's choices, and guesses for the rest. `open` names those that are too close to call. */
export function chooseColumns(
  table: Table,
  columns: Column[],
  answers: Answers,
): { chosen: ColumnChoice; open: (keyof ColumnChoice)[] } {
  const except = (...taken: unknown[]): Column[] => columns.filter(({ index }) => !taken.includes(index));
  const dates = dateCandidates(table, columns);
  const { date = dates[0]?.index ?? table.dateColumn } = answers;
  const { score = likelyScore(except(date, answers.text))?.index ?? null } = answers;
  const texts = textCandidates(except(date, score));
  const { text = texts[0]?.index ?? null } = answers;

  const isOpen = { date: dates.length > 1, text: texts.length > 1 || (text === null && score === null) };
  const open = (["date", "text"] as const).filter((part) => isOpen[part] && answers[part] === undefined);
  return { chosen: { date, text, score }, open };
}
