import { readFileSync } from "node:fs";
import { join } from "node:path";

import { zipSync } from "fflate";

import { openDiaryFile, Refusal } from "../src/import";

const TODAY = "2027-01-06";
export const noPause = () => {};

export const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : new TextEncoder().encode(typeof content === "string" ? content : JSON.stringify(content));

/** A file of bytes, text or JSON, which counts how much of it has been read. */
export function fileOf(content, size) {
  const bytes = bytesOf(content);
  const file = {
    size: size ?? bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      file.bytesRead += length;
      return bytes.subarray(offset, offset + length);
    },
  };
  return file;
}

/** The file's diary, or its refusal. */
export async function read(content, options = {}) {
  const reader = await openDiaryFile(content.read ? content : fileOf(content), options.onProgress ?? noPause);
  if (reader instanceof Refusal) return reader;
  return reader({ today: TODAY, timeZone: "UTC", answers: {}, onProgress: noPause, ...options });
}

export const fixture = (name) => new Uint8Array(readFileSync(join(__dirname, "imports", name)));

export const zipOf = (members) =>
  zipSync(Object.fromEntries(Object.entries(members).map(([name, content]) => [name, bytesOf(content)])));

/** A workbook whose sheets are given as the XML of their rows. Styles 1 to 3 are a date, a time and a percentage. */
export const workbookParts = (sheets, { strings = [], properties = "" } = {}) => ({
  "xl/workbook.xml": `<workbook>${properties}<sheets>${sheets.map((_, n) => `<sheet r:id="r${n}"/>`).join("")}</sheets></workbook>`,
  "xl/_rels/workbook.xml.rels": `<Relationships>${sheets.map((_, n) => `<Relationship Id="r${n}" Target="worksheets/s${9 - n}.xml"/>`).join("")}</Relationships>`,
  "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd\\.mm\\.yyyy"/></numFmts>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="20"/><xf numFmtId="9"/></cellXfs></styleSheet>`,
  "xl/sharedStrings.xml": `<sst>${strings.map((text) => `<si>${text}</si>`).join("")}</sst>`,
  ...Object.fromEntries(
    sheets.map((rows, n) => [
      `xl/worksheets/s${9 - n}.xml`,
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    ]),
  ),
});

/** A row's XML. A cell is text, a number, or a number and its style. */
export function sheetRow(...cells) {
  const xmlOf = (cell) => {
    if (typeof cell === "string") return `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
    const [number, style = 0] = [cell].flat();
    return `<c s="${style}"><v>${number}</v></c>`;
  };
  return `<row>${cells.map(xmlOf).join("")}</row>`;
}

export const daylioBackup = (json) =>
  zipOf({ "backup.daylio": Buffer.from(bytesOf(json)).toString("base64").replace(/.{76}/g, "$&\n") });

/** Each day as its date, sentence and score, then any task titles and kept texts. */
export const brief = ({ days }) =>
  days.map(({ date, sentence, score, tasks, kept }) => [
    date,
    sentence,
    score,
    ...tasks.map(({ title }) => title),
    ...kept.map(({ kind, text }) => `${kind}: ${text}`),
  ]);
