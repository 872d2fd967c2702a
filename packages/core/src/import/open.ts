import type { ByteSource } from "./file/bytes";
import { openContents } from "./file/contents";
import { csv } from "./formats/csv";
import { dailyNotes } from "./formats/daily-notes";
import { datedLines } from "./formats/dated-lines";
import { dayOne } from "./formats/day-one";
import { daylioBackup } from "./formats/daylio-backup";
import { daylioCsv } from "./formats/daylio-csv";
import { ownExport } from "./formats/own-export";
import { pixels } from "./formats/pixels";
import { workbook } from "./formats/workbook";
import type { ProgressCallback } from "./progress";
import { Refusal } from "./refusal";
import type { FileFormat, Reader } from "./types";

/** The first that knows a file reads it, so the least particular come last. */
const FORMATS: FileFormat[] = [
  workbook,
  ownExport,
  daylioBackup,
  dayOne,
  pixels,
  daylioCsv,
  dailyNotes,
  datedLines,
  csv,
];

/** Knows a file by its content, and returns its reader. It rejects only if `file.read` or `onProgress` does. */
export async function openDiaryFile(
  file: ByteSource,
  onProgress: ProgressCallback,
): Promise<Reader | Refusal> {
  try {
    const contents = await openContents(file, onProgress);
    for (const format of FORMATS) {
      const reader = await format(contents);
      if (reader) return reader;
    }
    return new Refusal("unknown");
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
