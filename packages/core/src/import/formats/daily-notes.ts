import { leadingDate, type LeadingDate } from "../dates/leading";
import type { NamedText } from "../file/contents";
import { type DatedNote, gatherSpeltNotes } from "../notes";
import { forEachWithProgress } from "../progress";
import { isMarkdown, NOTE_FILE, textOfMarkdown } from "../text/markdown";
import type { FileFormat } from "../types";

/** The properties that Obsidian and others put above a note. */
const FRONT_MATTER = /^---\r?\n(\w[^\n]*:[^]*?)\n---[ \r]*(?:\n|$)/;
/** Notion ends each name with the page's id. */
const PAGE_ID = / [\da-f]{32}$/;

/** The date in `2024-03-14 Title.md`, `Journal 2024-03-14.md` or `2024/03/14.md`. */
function dateInName(path: string): LeadingDate | null {
  const stem = path.replace(NOTE_FILE, "").replace(PAGE_ID, "").normalize();
  const name = stem.slice(stem.lastIndexOf("/") + 1);
  const inFolders = /(?:^|\/)(\d{4}\/\d\d?[/-]\d\d?(?: [^/]*)?)$/.exec(stem)?.[1] ?? "";
  return leadingDate(name) ?? leadingDate(name.replace(/^\D+/, "")) ?? leadingDate(inFolders);
}

function readNote(file: NamedText, title: string): Omit<DatedNote, "date"> {
  const [above = "", properties = ""] = FRONT_MATTER.exec(file.text) ?? [];
  // A first line that repeats the date is no part of the note.
  const written = file.text
    .slice(above.length)
    .trimStart()
    .replace(/^.*/, (line) => leadingDate(line)?.rest.trimStart() ?? line);
  const text = isMarkdown(file) ? textOfMarkdown(written) : written;
  return { texts: text.trimStart().startsWith(title) ? [text] : [title, text], asides: [properties] };
}

/** A zip of text or Markdown files that are named by date. */
export const dailyNotes: FileFormat = async ({ members, texts, onProgress }) => {
  if (!members.some(({ name }) => NOTE_FILE.test(name) && dateInName(name))) return null;
  const rows: { file: NamedText; named: LeadingDate | null }[] = [];
  await forEachWithProgress(await texts(NOTE_FILE), onProgress, (file) =>
    rows.push({ file, named: dateInName(file.name) }),
  );

  return (options) =>
    gatherSpeltNotes(
      { source: "daily-notes", list: "file", rows },
      ({ file, named }) => named?.date ?? { reason: "bad-date", value: file.name.split("/").pop() },
      ({ file, named }) => readNote(file, named?.rest.replace(/^[\s,_-]+/, "") ?? ""),
      options,
    );
};
