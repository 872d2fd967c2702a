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
}

export interface SearchableDay extends DayWords {
  /** All its words, as a term's pattern needs them. */
  matchable: string;
}

export function wordsOf(date: DiaryDate, { sentence, score, tasks, kept }: Day): DayWords {
  return { date, sentence: sentence ?? "", score, tasks: tasks.map((task) => task.title).join("\n"), kept };
}

export function keptLines(kept: readonly KeptWords[]): string {
  return kept.map(({ text }) => text).join("\n");
}

export function toSearchable({ date, sentence, score, tasks, kept }: DayWords): SearchableDay {
  const matchable = matchableText(`${sentence}\n${tasks}\n${keptLines(kept)}`);
  return { date, sentence, score, tasks, kept, matchable };
}

/** The days that hold every term, in the order given. */
export function daysWithTerms(days: readonly SearchableDay[], terms: readonly SearchTerm[]): SearchableDay[] {
  if (terms.length === 0) return [];
  return days.filter(({ matchable }) => terms.every(({ pattern }) => pattern.test(matchable)));
}
