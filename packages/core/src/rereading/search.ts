import type { DiaryDate } from "../calendar/dates";
import type { Day } from "../records";
import { foldForSearch } from "./fold";

/** All the words of a day. Titles and kept texts are joined by line breaks; a missing part is empty. */
export interface DayWords {
  date: DiaryDate;
  sentence: string;
  tasks: string;
  kept: string;
}

export interface SearchableDay extends DayWords {
  folded: string;
}

export function wordsOf(date: DiaryDate, day: Day): DayWords {
  return {
    date,
    sentence: day.sentence ?? "",
    tasks: day.tasks.map((task) => task.title).join("\n"),
    kept: day.kept.map((kept) => kept.text).join("\n"),
  };
}

export function toSearchable({ date, sentence, tasks, kept }: DayWords): SearchableDay {
  return { date, sentence, tasks, kept, folded: foldForSearch(`${sentence}\n${tasks}\n${kept}`) };
}

/** The folded words of a query. No character has a special meaning. */
export function searchTerms(query: string): string[] {
  return [...new Set(foldForSearch(query).split(/\s+/))].filter(Boolean);
}

/** The days that hold every term, in the order given. */
export function daysWithTerms(days: readonly SearchableDay[], terms: readonly string[]): SearchableDay[] {
  if (terms.length === 0) return [];
  return days.filter(({ folded }) => terms.every((term) => folded.includes(term)));
}

/** Whether every day that `terms` find is among those that `earlier` found, as after one more key. */
export function narrowsSearch(terms: readonly string[], earlier: readonly string[]): boolean {
  return earlier.length > 0 && earlier.every((old, index) => terms[index]?.includes(old));
}
