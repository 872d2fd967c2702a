import { dateOfDay, type DiaryDate, isDiaryDate } from "../calendar";

/** Which part comes first in a date like 02/04/21. */
export type DateOrder = "month" | "day" | "year";

// English, German, French, Spanish, Italian, Portuguese and Dutch. Any start of three letters or more will do.
const MONTHS = [
  "january januar jänner janvier enero gennaio janeiro januari",
  "february februar février febrero febbraio fevereiro februari",
  "march märz mrz mars marzo março maart mrt",
  "april avril abril aprile",
  "may mai mayo maggio maio mei",
  "june juni juin junio giugno junho",
  "july juli juillet julio luglio julho",
  "august août agosto augustus",
  "september septembre septiembre settembre setembro",
  "october oktober octobre octubre ottobre outubro",
  "november novembre noviembre novembro",
  "december dezember décembre diciembre dicembre dezembro",
].map((names) => ` ${names}`);

export const WEEKDAY =
  /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|(mon|diens|donners|frei|sams|sonn)tag|mittwoch|mo|di|mi|do|fr|sa|so|(lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miércoles|jueves|viernes|sábado|domingo)$/i;
const FILLER = /^(st|nd|rd|th|of|the|de|er|[年月日년월일])$/;
const TIME =
  /(?:t|\bat )?(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:z|utc|gmt)?\s*(?:[+-]\d\d:?\d\d)?/;
const LONGEST_DATE = 60;
/** A date cell that has lost its format is saved as a count of days. These are 1982 to 2036. */
export const DAY_COUNT = /^[34]\d{4}([.,]\d+)?$/;
const SPREADSHEET_DAY_OF_1970 = 25_569;

export function dateOf(year: number, month: number, day: number): DiaryDate {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/** Minutes since midnight, from text that holds `20:39` or `8:39 PM`. */
export function readTime(text: string): number | undefined {
  const [, hour, minute, half] = TIME.exec(text.slice(0, LONGEST_DATE).toLowerCase()) ?? [];
  if (!hour) return undefined;
  return (half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour)) * 60 + Number(minute);
}

function existing(year = "", month = "", day = ""): DiaryDate | null {
  const century = year.length !== 2 ? 0 : Number(year) < 50 ? 2000 : 1900;
  const date = dateOf(century + Number(year), Number(month), Number(day));
  return isDiaryDate(date) ? date : null;
}

/** The date that a cell spells, as written, whatever time or zone follows it. `order` settles only what is open. */
export function readDate(cell: string, order: DateOrder): DiaryDate | null {
  if (isDiaryDate(cell)) return cell;
  if (cell.length > LONGEST_DATE || cell === "") return null;
  const text = cell.normalize("NFKC").toLowerCase().replace(TIME, " ").trim();
  if (DAY_COUNT.test(text)) return dateOfDay(parseInt(text, 10) - SPREADSHEET_DAY_OF_1970);

  const parts = /^(19\d\d|20\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = "", second = "", third = ""] = parts;
  const [word, ...others] = (text.match(/\p{L}+/gu) ?? []).filter(
    (each) => !WEEKDAY.test(each) && !FILLER.test(each),
  );
  if (word !== undefined) {
    const months = MONTHS.flatMap((names, index) => (names.includes(` ${word}`) ? `${index + 1}` : []));
    if (word.length < 3 || months.length !== 1 || others.length > 0 || parts.length !== 2) return null;
    return first.length === 4 ? existing(first, months[0], second) : existing(second, months[0], first);
  }
  if (parts.length !== 3) return null;
  if (first.length === 4 || order === "year") return existing(first, second, third);
  return order === "month" ? existing(third, first, second) : existing(third, second, first);
}
