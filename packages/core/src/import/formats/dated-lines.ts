import { leadingDate } from "../dates/leading";
import { isVisible } from "../days";
import type { NamedText } from "../file/contents";
import { MOST_ROWS } from "../limits";
import { gatherSpeltNotes } from "../notes";
import { forEachWithProgress, type ProgressCallback } from "../progress";
import { Refusal } from "../refusal";
import { guessSeparator } from "../table/parse-csv";
import { isMarkdown, NOTE_FILE, textOfMarkdown } from "../text/markdown";
import type { FileFormat } from "../types";

const LINE_END = /\r\n?|\n/;
const SAMPLE_LINES = 2000;

/** A dated line and those under it. Text above the first date is a passage without one. */
interface Passage {
  date: string | null;
  lineNumber: number;
  lines: string[];
  isMarkdown: boolean;
}

/** A CSV file's lines can start with dates too, but a separator follows those. */
async function hasDatedLines({ text }: NamedText, onProgress: ProgressCallback): Promise<boolean> {
  const dated = text.split(LINE_END, SAMPLE_LINES).flatMap((line) => leadingDate(line) ?? []);
  const inProse = dated.filter(({ rest }) => !/^ *[,;\t|]/.test(rest)).length;
  return inProse > dated.length / 2 && inProse >= (await guessSeparator(text, onProgress)).datedRows;
}

async function addPassages(
  passages: Passage[],
  file: NamedText,
  onProgress: ProgressCallback,
): Promise<void> {
  const lines = file.text.split(LINE_END, MOST_ROWS + 1);
  if (lines.length > MOST_ROWS) throw new Refusal("too-many-rows");
  const style = { isMarkdown: isMarkdown(file) };
  let passage: Passage | undefined;
  await forEachWithProgress(lines, onProgress, (line, index) => {
    const { date = null, rest = line } = leadingDate(line) ?? {};
    if (passage && !date) return void passage.lines.push(line);
    if (!isVisible(line)) return;
    passage = { date, lineNumber: index + 1, lines: [rest.replace(/^[\s,;|]+/, "")], ...style };
    passages.push(passage);
  });
}

/** Text or Markdown in which each day starts on a line that starts with its date. */
export const datedLines: FileFormat = async ({ texts, onProgress }) => {
  const files = await texts(NOTE_FILE);
  let isDated = false;
  for (const file of files) isDated ||= await hasDatedLines(file, onProgress);
  if (!isDated) return null;
  const rows: Passage[] = [];
  for (const file of files) await addPassages(rows, file, onProgress);

  return (options) =>
    gatherSpeltNotes(
      { source: "text", list: "line", rows, numberOf: ({ lineNumber }) => lineNumber },
      ({ date }) => date ?? { reason: "no-date" },
      ({ lines, isMarkdown }) => ({
        texts: [isMarkdown ? textOfMarkdown(lines.join("\n")) : lines.join("\n")],
      }),
      options,
    );
};
