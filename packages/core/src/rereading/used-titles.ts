import type { DoneTask } from "../records";
import { TASKS_PER_DAY } from "../text/title";
import { foldForSearch, UNSPACED_LETTER } from "./fold";

const MOST_OFFERED = 3;

const UNSPACED = new RegExp(`^${UNSPACED_LETTER}`);

/** Titles, best first, by their folded words. */
export type UsedTitles = ReadonlyMap<string, string>;

/** With a space before each word, so that looking for one finds only the start of a word. */
const foldWords = (text: string): string => ` ${foldForSearch(text).trim().replace(/\s+/g, " ")}`;

/** Takes titles best first, and keeps the best spelling of each. */
export function indexTitles(titles: readonly string[]): UsedTitles {
  const used = new Map<string, string>();
  for (const title of titles) {
    const words = foldWords(title);
    if (!used.has(words)) used.set(words, title);
  }
  return used;
}

/** The best few titles with a word that starts as `typed` does, other than those among the day's `tasks`. */
export function titlesToOffer(used: UsedTitles, typed: string, tasks: readonly DoneTask[]): string[] {
  const start = foldWords(typed);
  const letters = start.trim();
  if (letters === "" || tasks.length >= TASKS_PER_DAY) return [];
  const wanted = UNSPACED.test(letters) ? letters : start;
  const taken = new Set(tasks.map((task) => foldWords(task.title)));

  const offered: string[] = [];
  for (const [words, title] of used) {
    if (words.includes(wanted) && !taken.has(words)) offered.push(title);
    if (offered.length === MOST_OFFERED) break;
  }
  return offered;
}
