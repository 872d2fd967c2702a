import { dateOfDay, type DiaryDate, isDiaryDate } from "../../calendar";
import { monthNamed, weekdayNamed } from "./names";

/** Which part comes first in a date like 02/04/21. */
export type DateOrder = "month" | "day" | "year";

/** A date's three numbers as written. One of four digits is its year. */
type DateParts = readonly [string, string, string];

const PLAIN_DATE = /^(\d{1,4})[-/.](\d\d?)[-/.](\d{1,4})$/;
const PACKED_DATE = /^(19\d\d|20\d\d)(\d\d)(\d\d)(?:[t_ -]?\d{4}(?:\d\d)?z?)?$/;
/** A time as a file's name has it, or with a dot: `_23-43-13`, ` 20.15`. */
const TIME_WITHOUT_COLON = /^(\d+\D\d+\D\d+)[t_ -](\d\d?)[-._h]?(\d\d)(?:[-._]?\d\d)?z?$/;
export const TIME =
  /(?:t|\bat |(午前|上午|오전|午後|下午|오후) ?)?(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)?(?:\s*([ap])\.?\s?m\b\.?)?(?:\s*(?:z|utc|gmt)\b)?(?:\s*[+-]\d\d:?\d\d)?/i;
const WORD = /\(\p{L}\)|[日月]曜日|[일월]요일|[年月日년월일]|\p{L}+(?:-feira)?/gu;
const FILLER = /^(st|nd|rd|th|of|the|de|er|o|г|года|[年月日号號년월일])$/;
const LONGEST_DATE = 60;
/** A date cell that has lost its format is saved as a count of days. These are 1982 to 2036. */
export const DAY_COUNT = /^[34]\d{4}([.,]\d+)?$/;
export const SPREADSHEET_DAY_OF_1970 = 25_569;

export function dateOf(year: number, month: number, day: number): DiaryDate {
  return `${year}-${month < 10 ? "0" : ""}${month}-${day < 10 ? "0" : ""}${day}`;
}

const tidied = (cell: string): string =>
  cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(TIME_WITHOUT_COLON, "$1 $2:$3")
    .replace(/(:\d\d:\d\d),\d+/, "$1");

/** Minutes since midnight, from a cell that is `8.15` or holds `20:39` or `8:39 PM`. */
export function readTime(cell: string): number | undefined {
  if (cell.length > LONGEST_DATE || PLAIN_DATE.test(cell)) return undefined;
  const text = tidied(cell.trim()).replace(/^(\d\d?)[.h](\d\d)(?=\s*([ap]|$))/, "$1:$2");
  const [, before, hour, minute, after] = TIME.exec(text) ?? [];
  if (!hour) return undefined;
  const half = before ?? after;
  return (
    (half ? (Number(hour) % 12) + (/[p後下후]/.test(half) ? 12 : 0) : Number(hour)) * 60 + Number(minute)
  );
}

/** The numbers of the date that a cell spells, whatever weekday, time or zone stands beside it. */
export function datePartsOf(cell: string): DateParts | null {
  const plain = PLAIN_DATE.exec(cell);
  if (plain) return [plain[1]!, plain[2]!, plain[3]!];
  return cell.length <= LONGEST_DATE && /[\d０-９]/.test(cell) ? partsOfSpelling(tidied(cell)) : null;
}

function partsOfSpelling(spelling: string): DateParts | null {
  const text = spelling.replace(TIME, " ").trim();
  if (DAY_COUNT.test(text)) return datePartsOf(dateOfDay(parseInt(text, 10) - SPREADSHEET_DAY_OF_1970));

  const numbers = PACKED_DATE.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  if (numbers.length < 2) return null;
  const [first = "", second = "", third = ""] = numbers;
  const [word, ...others] = (text.match(WORD) ?? []).filter(
    (each) => !FILLER.test(each) && weekdayNamed(each) === undefined,
  );
  if (word === undefined) return numbers.length === 3 ? [first, second, third] : null;
  const month = monthNamed(word);
  if (!month || others.length > 0 || numbers.length !== 2) return null;
  return first.length === 4
    ? [first, `${month}`, second]
    : [`${fullYear(second)}`.padStart(4), `${month}`, first];
}

const fullYear = (year: string): number =>
  (year.length !== 2 ? 0 : Number(year) < 50 ? 2000 : 1900) + Number(year);

function existing(year: string, month: string, day: string): DiaryDate | null {
  const date = dateOf(fullYear(year), Number(month), Number(day));
  return isDiaryDate(date) ? date : null;
}

/** `order` settles only what the numbers leave open. */
export function dateOfParts([first, second, third]: DateParts, order: DateOrder): DiaryDate | null {
  if (first.length === 4 || order === "year") return existing(first, second, third);
  return order === "month" ? existing(third, first, second) : existing(third, second, first);
}

export function readDate(cell: string, order: DateOrder): DiaryDate | null {
  if (isDiaryDate(cell)) return cell;
  const parts = datePartsOf(cell);
  return parts && dateOfParts(parts, order);
}

export function isDate(cell = ""): boolean {
  const parts = datePartsOf(cell.trim());
  return parts !== null && (dateOfParts(parts, "day") ?? dateOfParts(parts, "month")) !== null;
}
