import type { MonthOfDays } from "../records";
import { longerOriginals } from "../rereading/originals";
import type { DaySummaries } from "../stats/summaries";

/** In points, as is the margin. */
export const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } } as const;
export const PAPER_MARGIN = 60;

export type Paper = keyof typeof PAPER_SIZES;

const LETTER_COUNTRIES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function usualPaper(country: string | null): Paper {
  return LETTER_COUNTRIES.includes(country ?? "") ? "Letter" : "A4";
}

const ENTRIES_PER_PAGE = 15;
const TASKS_PER_PAGE = 250;
const CHARACTERS_PER_PAGE = 4000;

/** Roughly how long a book of `entries` is, before any of their words are read. */
export function estimatePages(entries: DaySummaries): number {
  const tasks = entries.reduce((total, entry) => total + entry.taskCount, 0);
  return Math.ceil(entries.length / ENTRIES_PER_PAGE + tasks / TASKS_PER_PAGE);
}

/** What a month's imported notes add to that. */
export function pagesOfOriginals(days: MonthOfDays): number {
  const originals = Object.values(days).flatMap(longerOriginals);
  return originals.reduce((total, text) => total + text.length, 0) / CHARACTERS_PER_PAGE;
}
