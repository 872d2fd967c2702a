import type { Labels } from "@diary/core";
import type { Refusal } from "@diary/core/import";
import { MAX_EXPORT_MB, MAX_TEXT_MB, MAX_WORKBOOK_MB, MOST_ROWS } from "@diary/core/import-limits";
import type { MessageDescriptor } from "@lingui/core";
import { msg, ph, plural } from "@lingui/core/macro";

export const READABLE_FILES = msg`This app reads its own exports, Daylio, Day One and Pixels, Excel and CSV tables, text or Markdown with a date before each day, and a zip of daily notes.`;

const TOO_LARGE = msg`This file is too large`;

export function describeFailure(
  failure: Refusal | "read-failed",
  labels: Labels,
): [title: MessageDescriptor, detail: MessageDescriptor] {
  if (failure === "read-failed")
    return [msg`Couldn't read this file`, msg`Save it to this device and choose it again.`];
  const row = failure.row && labels.number(failure.row);
  const mostRows = MOST_ROWS;
  switch (failure.reason) {
    case "empty":
      return [msg`This file is empty`, msg`Export or copy it again, and choose the new file.`];
    case "export-too-large":
      return [TOO_LARGE, msg`The limit for an export is ${ph({ megabytes: MAX_EXPORT_MB })} MB.`];
    case "text-too-large":
      return [
        TOO_LARGE,
        msg`The limit is ${ph({ megabytes: MAX_TEXT_MB })} MB of text. Export a few years at a time.`,
      ];
    case "workbook-too-large":
      return [
        TOO_LARGE,
        msg`The limit for a workbook is ${ph({ megabytes: MAX_WORKBOOK_MB })} MB once unpacked. Save the diary's sheet as “CSV UTF-8”.`,
      ];
    case "too-many-rows":
      return [
        TOO_LARGE,
        msg({
          message: plural(mostRows, {
            one: "The limit is # row, counting empty ones.",
            other: "The limit is # rows, counting empty ones.",
          }),
        }),
      ];
    case "not-utf-8":
      return [
        msg`This file's text isn't UTF-8`,
        msg`Save it again as UTF-8. In a spreadsheet app, choose “CSV UTF-8”.`,
      ];
    case "cut-off":
      return [
        row ? msg`This file is cut off in row ${row}` : msg`This file is cut off or damaged`,
        msg`Export or copy it again, and choose the new file.`,
      ];
    case "locked-zip":
      return [
        msg`This zip has a password or an unusual compression`,
        msg`Unpack it, and zip it again without one.`,
      ];
    case "newer-export":
      return [msg`This export is from a newer version`, msg`Update the app, then import it.`];
    case "old-daylio":
      return [
        msg`This Daylio export is too old`,
        msg`Its dates can't be read. Make a fresh export in Daylio.`,
      ];
    case "other-document":
      return [
        msg`This kind of document can't be read`,
        msg`Save it as plain text, as CSV, or as an Excel workbook (.xlsx) without a password.`,
      ];
    case "open-quote":
      return [
        msg`A quotation mark isn't closed in row ${ph({ row: row ?? "" })}`,
        msg`The file may be cut off. Mend that row, or export the file again.`,
      ];
    case "no-dates":
      return [
        msg`This file has no column of dates`,
        msg`Each row needs a date with its year, like 2021-02-13.`,
      ];
    case "side-by-side":
      return [
        msg`This file has several columns of dates`,
        msg`Put the days under one another, each in its own row.`,
      ];
    case "unknown":
      return [msg`No diary was found in this file`, READABLE_FILES];
  }
}
