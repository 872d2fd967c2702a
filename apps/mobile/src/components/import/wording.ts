import type { Labels } from "@diary/core";
import {
  type ImportSource,
  MAX_FILE_MB,
  MAX_TEXT_MB,
  type Refusal,
  type RefusalReason,
} from "@diary/core/import";

export const SOURCE_NAMES: Record<ImportSource, string> = {
  export: "One Sentence Diary export",
  daylio: "Daylio",
  "day-one": "Day One",
  pixels: "Pixels",
  spreadsheet: "Spreadsheet",
};

export const READABLE_FILES =
  "This app reads its own exports, Daylio's CSV and backup, Day One's JSON and zip, Pixels' JSON, and spreadsheets saved as CSV.";

export const WRITE_FAILED = "Couldn't save, so nothing was imported. Free some storage and try again.";

const SAVE_AS_CSV = "Open it in your spreadsheet app and save it as “CSV UTF-8”.";

const FAILURES: Record<RefusalReason | "read-failed", [title: string, detail: string]> = {
  "read-failed": ["Couldn't read this file", "Save it to this device and choose it again."],
  empty: ["This file is empty", "Export it again, and choose the new file."],
  "file-too-large": [
    "This file is too large",
    `The limit is ${MAX_FILE_MB} MB. Export it again without photos.`,
  ],
  "text-too-large": [
    "This file is too large",
    `The limit is ${MAX_TEXT_MB} MB of text. Export it again without photos, or a few years at a time.`,
  ],
  "not-utf-8": ["This file's text isn't UTF-8", SAVE_AS_CSV],
  "cut-off": ["This file is cut off or damaged", "Export or copy it again, and choose the new file."],
  "newer-export": ["This export is from a newer version", "Update the app, then import it."],
  "old-daylio": ["This Daylio export is too old", "Its dates can't be read. Make a fresh export in Daylio."],
  workbook: ["This spreadsheet isn't a CSV file", SAVE_AS_CSV],
  "open-quote": [
    "A quotation mark isn't closed",
    "The file may be cut off. Mend that row, or export the file again.",
  ],
  "no-dates": [
    "This file has no column of dates",
    `Each row needs a date with its year, like 2021-02-13. ${READABLE_FILES}`,
  ],
  "no-text": [
    "This file has dates, but no column of text",
    "A column of numbers is read only if its header is Score, Mood or Rating.",
  ],
  "side-by-side": [
    "This file has several columns of dates",
    "Put the days under one another, each in its own row.",
  ],
  unknown: ["No diary was found in this file", READABLE_FILES],
};

export function describeFailure(
  failure: Refusal | "read-failed",
  labels: Labels,
): { title: string; detail: string } {
  const { reason, row } = failure === "read-failed" ? { reason: failure, row: undefined } : failure;
  const [title, detail] = FAILURES[reason];
  return { title: row ? `${title} in row ${labels.number(row)}` : title, detail };
}
