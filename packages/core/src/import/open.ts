import { recogniseDayOne } from "./day-one";
import { recogniseDaylioBackup } from "./daylio-backup";
import { OLD_DAYLIO_HEADER, recogniseDaylioCsv } from "./daylio-csv";
import { recogniseExport } from "./own-export";
import type { ProgressCallback } from "./progress";
import { recognisePixels } from "./pixels";
import { Refusal } from "./refusal";
import { recogniseSpreadsheet } from "./spreadsheet";
import { parseTable } from "./table";
import type { Reader } from "./types";
import { type ByteSource, looksLikeJson, parseJson, unpack } from "./unpack";

function recogniseCsv(text: string): Reader | null {
  // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
  if (/^\0?([^\0]\0){3}/.test(text)) throw new Refusal("not-utf-8");
  if (OLD_DAYLIO_HEADER.test(text)) throw new Refusal("old-daylio");
  const table = parseTable(text);
  if (table) return recogniseDaylioCsv(table) ?? recogniseSpreadsheet(table);
  if (/[,;\t|]\S/.test(text)) throw new Refusal("no-dates");
  return null;
}

function recognise(texts: string[]): Reader | null {
  const [text] = texts;
  if (text === undefined) return null;
  if (texts.length > 1) return recogniseDayOne(texts.filter(looksLikeJson).map(parseJson));
  if (text.trim() === "") throw new Refusal("empty");
  if (!looksLikeJson(text)) return recogniseCsv(text);
  const json = parseJson(text);
  return (
    recogniseExport(json) ?? recogniseDaylioBackup(json) ?? recogniseDayOne([json]) ?? recognisePixels(json)
  );
}

/** Knows a file by its content, and returns its reader. It rejects only if `file.read` or `onProgress` does. */
export async function openDiaryFile(
  file: ByteSource,
  onProgress: ProgressCallback,
): Promise<Reader | Refusal> {
  try {
    return recognise(await unpack(file, onProgress)) ?? new Refusal("unknown");
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
