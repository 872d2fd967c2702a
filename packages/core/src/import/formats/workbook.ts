import { Parser } from "htmlparser2";

import { SPREADSHEET_DAY_OF_1970 } from "../dates/spellings";
import { MB } from "../file/bytes";
import { MAX_WORKBOOK_MB, MOST_COLUMNS, MOST_ROWS } from "../limits";
import type { ProgressCallback } from "../progress";
import { Refusal } from "../refusal";
import { spreadsheetReader } from "../table/spreadsheet";
import { findTable } from "../table/table";
import type { FileFormat } from "../types";

const PARTS =
  /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml|sharedStrings\.xml|worksheets\/[^/]+)$/i;
const PIECE_LENGTH = 64 << 10;
const DEEPEST_ELEMENT = 100;
const DAYS_FROM_1900_TO_1904 = 1462;
/** The ids of Excel's own formats for dates and times, East Asian ones included. */
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

type Attributes = Partial<Record<string, string>>;
type NumberStyle = "date" | "percent" | "plain";

interface XmlVisitor {
  /** Elements are named without their namespace. */
  open?: (name: string, attributes: Attributes, parent: string | undefined) => void;
  /** Gets the text of each shared string and each cell. */
  value?: (text: string) => void;
}

type ReadPart = (path: string, visitor: XmlVisitor) => Promise<void>;

/** What a sheet's cells refer to. */
interface Lookups {
  strings: string[];
  styles: NumberStyle[];
  dayOf1970: number;
}

async function visitXml(
  xml: string,
  { open, value }: XmlVisitor,
  onProgress: ProgressCallback,
): Promise<void> {
  const path: string[] = [];
  let text = "";
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(":") + 1);
        open?.(name, attributes, path.at(-1));
        if (path.push(name) > DEEPEST_ELEMENT) throw new Refusal("cut-off");
      },
      ontext(piece) {
        // rPh holds the reading of Japanese text, which Excel doesn't show.
        if ((path.at(-1) === "t" || path.at(-1) === "v") && path.at(-2) !== "rPh") text += piece;
      },
      onclosetag() {
        const name = path.pop();
        if (name !== "si" && name !== "c") return;
        value?.(
          text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
        );
        text = "";
      },
    },
    { xmlMode: true },
  );
  for (let at = 0; at < xml.length; at += PIECE_LENGTH) {
    await onProgress(at / xml.length);
    parser.write(xml.slice(at, at + PIECE_LENGTH));
  }
  if (path.length > 0) throw new Refusal("cut-off");
}

async function readStyles(readPart: ReadPart): Promise<NumberStyle[]> {
  const codes = new Map([
    ["9", "%"],
    ["10", "%"],
  ]);
  const styles: NumberStyle[] = [];
  await readPart("styles.xml", {
    open(name, { numFmtId = "", formatCode = "" }, parent) {
      // Quoted words, escapes and colours say nothing of the number.
      if (name === "numFmt") codes.set(numFmtId, formatCode.slice(0, 255).replace(/".*?"|\\.|\[.*?\]/g, ""));
      if (parent !== "cellXfs") return;
      const code = codes.get(numFmtId);
      const isDate = code === undefined ? DATE_FORMAT_ID.test(numFmtId) : /[ymdh]/i.test(code);
      styles.push(isDate ? "date" : code?.includes("%") ? "percent" : "plain");
    },
  });
  return styles;
}

/** A cell as text. A date is a count of days, and a time alone is less than one. */
function cellText(value: string, { t: type = "n", s: style }: Attributes, lookups: Lookups): string {
  if (value === "") return value;
  if (type === "s") return lookups.strings[Number(value)] ?? "";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  const number = Number(value);
  if (type !== "n" || Number.isNaN(number)) return value;

  const shown = lookups.styles[Number(style ?? 0)];
  if (shown === "percent") return `${Number((number * 100).toPrecision(12))}%`;
  const seconds = Math.round((number - (number < 1 ? 0 : lookups.dayOf1970)) * 86_400);
  const instant = shown === "date" && (new Date(seconds * 1000).toJSON() as string | null);
  if (!instant) return String(Number(number.toPrecision(15)));
  return number < 1 ? instant.slice(11, 16) : instant.slice(0, 16).replace("T00:00", "").replace("T", " ");
}

/** "AB12" is in column 27, counted from 0. */
function columnOf(reference: string): number {
  const letters = /^[A-Z]{0,3}/.exec(reference)?.[0] ?? "";
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

async function readSheet(readPart: ReadPart, path: string, lookups: Lookups): Promise<string[][]> {
  const rows: string[][] = [];
  const blank: string[] = [];
  let row: string[] = [];
  let cell: Attributes = {};
  let column = -1;
  // A few bytes can repeat a long shared string or skip many cells, so the limit holds for the result too.
  let room = MAX_WORKBOOK_MB * MB;

  await readPart(path, {
    open(name, attributes) {
      if (name === "c") cell = attributes;
      if (name !== "row") return;
      const number = Math.max(Number(attributes.r) || 0, rows.length + 1);
      if (number > MOST_ROWS) throw new Refusal("too-many-rows");
      // A copy has no spare room, which in many short rows is most of the memory.
      if (row.length > 0) rows[rows.length - 1] = row.slice();
      while (rows.length < number) rows.push(blank);
      [row, column] = [[], -1];
    },
    value(value) {
      column = Math.min(MOST_COLUMNS, Math.max(column + 1, columnOf(cell.r ?? "")));
      const text = cellText(value, cell, lookups);
      if (text === "") return;
      room -= text.length + 8 * (column + 1 - row.length);
      if (room < 0) throw new Refusal("workbook-too-large");
      while (row.length < column) row.push("");
      row[column] = text;
      rows[rows.length - 1] = row;
    },
  });
  return rows;
}

/** An Excel workbook's first sheet that has dates. */
export const workbook: FileFormat = async ({ members, texts, onProgress }) => {
  if (!members.some(({ name }) => name === "xl/workbook.xml")) return null;
  const size = members.reduce((sum, member) => sum + (PARTS.test(member.name) ? member.size : 0), 0);
  if (size > MAX_WORKBOOK_MB * MB) throw new Refusal("workbook-too-large");
  const parts = new Map((await texts(PARTS)).map(({ name, text }) => [name.toLowerCase(), text]));
  const readPart: ReadPart = (path, visitor) =>
    visitXml(parts.get(`xl/${path.toLowerCase()}`) ?? "", visitor, onProgress);

  const lookups: Lookups = {
    strings: [],
    styles: await readStyles(readPart),
    dayOf1970: SPREADSHEET_DAY_OF_1970,
  };
  const paths = new Map<unknown, string>();
  const sheets = new Set<string>();
  await readPart("sharedStrings.xml", { value: (text) => lookups.strings.push(text) });
  await readPart("_rels/workbook.xml.rels", {
    open: (_, { Id, Target = "" }) => paths.set(Id, Target.replace(/^\/xl\//, "")),
  });
  await readPart("workbook.xml", {
    open(name, { date1904, state = "visible", "r:id": id }) {
      if (date1904 === "1" || date1904 === "true") lookups.dayOf1970 -= DAYS_FROM_1900_TO_1904;
      if (name === "sheet" && state === "visible") sheets.add(paths.get(id) ?? "");
    },
  });

  for (const path of sheets) {
    const table = findTable(await readSheet(readPart, path, lookups));
    if (table) return spreadsheetReader(table);
  }
  throw new Refusal("no-dates");
};
