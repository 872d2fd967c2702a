import type { DiaryDate } from "../calendar/dates";
import type { Day } from "../records";
import type { KeptWords } from "./originals";
import { matchableText } from "./spellings";
import type { SearchTerm } from "./terms";

/** A day as search reads it. Titles are joined by line breaks, and a missing text is empty. */
export interface DayWords {
  date: DiaryDate;
  sentence: string;
  score: number | null;
  tasks: string;
  kept: readonly KeptWords[];
  /** All its words, as a term's pattern needs them. One search leaves them here for the next. */
  matchable?: string;
}

export function wordsOf(date: DiaryDate, { sentence, score, tasks, kept }: Day): DayWords {
  return { date, sentence: sentence ?? "", score, tasks: tasks.map((task) => task.title).join("\n"), kept };
}

export function keptLines(kept: readonly KeptWords[]): string {
  return kept.map(({ text }) => text).join("\n");
}

function matchableWords({ sentence, tasks, kept }: DayWords): string {
  let words = `${sentence}\n${tasks}`;
  for (const { text } of kept) words += `\n${text}`;
  return matchableText(words);
}

/** The days that hold every term, in the order given. */
export function daysWithTerms(days: readonly DayWords[], terms: readonly SearchTerm[]): DayWords[] {
  const [first, ...rest] = terms;
  if (!first) return [];
  const found = days.filter((day) => first.pattern.test((day.matchable ??= matchableWords(day))));
  return rest.length > 0 ? daysWithTerms(found, rest) : found;
}
