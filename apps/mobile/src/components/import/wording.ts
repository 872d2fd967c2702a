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

export const READABLE_FILES = "This app reads its own exports.";

export const WRITE_FAILED = "Couldn't save, so nothing was imported. Free some storage and try again.";

const FAULTS: Record<RefusalReason | "read-failed", [title: string, detail: string]> = {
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
  "not-utf-8": [
    "This file's text isn't UTF-8",
    "Open it in your spreadsheet app and save it as “CSV UTF-8”.",
  ],
  "cut-off": ["This file is cut off or damaged", "Export or copy it again, and choose the new file."],
  "newer-export": ["This export is from a newer version", "Update the app, then import it."],
  unknown: ["This isn't a diary file that the app knows", READABLE_FILES],
};

export function describeFault(fault: Refusal | "read-failed"): { title: string; detail: string } {
  const [title, detail] = FAULTS[fault === "read-failed" ? fault : fault.reason];
  return { title, detail };
}
