import { weekdayOf } from "../../calendar";
import { weekdayNamed } from "./names";
import { datePartsOf, readDate, TIME } from "./spellings";

/** Those of the languages whose month names are known. */
const LETTER = "[a-zà-öø-ÿа-яё]";
const GAP = "[ ,./_-]{1,3}";
const DAY = "\\d\\d?(?:st|nd|rd|th|er|º)?";
const SHAPES = [
  "\\d{4} ?[年년] ?\\d\\d? ?[月월] ?\\d\\d? ?[日일号號]",
  "\\d{4}(?:[-/_]|\\. ?)\\d\\d?(?:[-/_]|\\. ?)\\d\\d?(?:[t_]\\d\\d[-._]?\\d\\d(?:[-._]?\\d\\d)?)?",
  "\\d\\d?(?:[-/]|\\. ?)\\d\\d?(?:[-/]|\\. ?)\\d{4}",
  "\\d\\d?[-/.]\\d\\d?[-/.]\\d\\d",
  "(?:19|20)\\d\\d[01]\\d[0-3]\\d(?:[t_-]?\\d{4}(?:\\d\\d)?)?",
  `${DAY}${GAP}(?:(?:de|of) )?${LETTER}{3,10}${GAP}(?:de )?\\d{4}(?: ?г(?:ода|\\.))?`,
  `${LETTER}{3,10}${GAP}${DAY}${GAP}\\d{4}`,
];
/** Markdown or brackets, perhaps a weekday, and the date. */
const OPENING = new RegExp(
  `^[\\s#>*_•[(【-]{0,12}(?:(${LETTER}{2,11}(?:-feira)?)[., ]{1,3})??(${SHAPES.join("|")})(?![\\d/])`,
  "i",
);
const CLOCK = new RegExp(`^(?:,? +|_)?${TIME.source}`, "i");
/** "Am Morgen" and "21:05 am tired" start with a word, and not with half of the day. */
const WORD_AM = / Am$|^(\D*(?:1[3-9]|2\d):[\d:]+) am$/;
const LONE_WORD =
  /^(?:[,.]? )?(?:[–—-] )?([(（][^\s()]{1,13}[)）]|[^\s\d:,;|.*\]]{2,13}(?= *(?:$|[:.*\]\d–—-])))/;
const CLOSING = /^(?:[\])】]|\*+|_+)*(?:\s*(?:[:：–—]|[.-](?=\s|$))(?:[*_]+(?=\s|$))?)?/;

export interface LeadingDate {
  /** As written, with any time. It may be one that doesn't exist. */
  date: string;
  rest: string;
}

/** A line or a file name that starts with a date, as that date and the rest. */
export function leadingDate(line: string): LeadingDate | null {
  const [opening, weekday, day = ""] = OPENING.exec(line) ?? [];
  if (!opening || (weekday && weekdayNamed(weekday) === undefined) || !datePartsOf(day)) return null;

  let rest = line.slice(opening.length);
  const [beside = "", word = ""] = LONE_WORD.exec(rest) ?? [];
  if (word && isWeekdayOf(word, day)) rest = rest.slice(beside.length);
  const time = CLOCK.exec(rest)?.[0].replace(WORD_AM, "$1") ?? "";
  return { date: day + time, rest: rest.slice(time.length).replace(CLOSING, "") };
}

/** On any other day, "Sun" is the diarist's own word. */
function isWeekdayOf(word: string, written: string): boolean {
  const weekday = weekdayNamed(word);
  if (weekday === undefined) return false;
  return [readDate(written, "day"), readDate(written, "month")].some(
    (date) => date !== null && weekdayOf(date) === weekday,
  );
}
