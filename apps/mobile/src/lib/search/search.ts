import {
  countBefore,
  daysWithTerms,
  type DayWords,
  type DiaryDate,
  isSameSearch,
  narrowsSearch,
  type SearchTerm,
  searchTerms,
  wordsOf,
} from "@diary/core";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ActionContext } from "@/lib/diary/context";
import { createRetrier } from "@/lib/editing/retries";

/** How long the diary's words stay in memory once the field is empty, in case another search follows. */
const LINGER_MS = 60_000;
/** The first read is short, for results at once. The others are as long as a save can wait behind. */
const ENTRIES_AT_FIRST = 100;
const ENTRIES_PER_READ = 2000;
/** Time for the next read to reach SQLite, which then works while the last one is searched and drawn. */
const HEAD_START_MS = 10;
const AFTER_EVERY_DATE = "A";
const BEFORE_EVERY_DATE = "";

export interface SearchState {
  /** The field as typed. */
  query: string;
  /** Empty when nothing is being looked for. */
  terms: readonly SearchTerm[];
  /** Newest first. */
  found: readonly DayWords[];
  /** False until the first days have been searched. */
  hasBegun: boolean;
  /** False while older days are still to be read, so that `found` may grow. */
  isComplete: boolean;
}

export interface Search {
  store: StoreApi<SearchState>;
  setQuery(query: string): void;
}

interface ReadSoFar {
  /** Every day from `since` on, newest first. */
  days: DayWords[];
  since: DiaryDate;
  /** The results are sure to be whole only from this date on. */
  shownSince: DiaryDate;
}

const nothingRead = (): ReadSoFar => ({ days: [], since: AFTER_EVERY_DATE, shownSince: AFTER_EVERY_DATE });

/** Days, newest first, with `replacement` in place of the one on `date`. */
function replaceDay(days: readonly DayWords[], date: DiaryDate, replacement: DayWords[]): DayWords[] {
  const place = days.findIndex((day) => day.date <= date);
  if (place < 0) return days.concat(replacement);
  return days.slice(0, place).concat(replacement, days.slice(days[place]?.date === date ? place + 1 : place));
}

/**
 * The first key starts reading the diary's words, newest first. A read belongs to no query: what arrives is
 * matched against the terms of that moment, so an earlier query has no result that could replace a later one's.
 */
export function createSearch({ store: diary, data, events }: ActionContext): Search {
  const store = createStore<SearchState>(() => ({
    query: "",
    terms: [],
    found: [],
    hasBegun: false,
    isComplete: false,
  }));
  const reads = createRetrier({ code: "search-failed" });
  let read = nothingRead();
  let linger: ReturnType<typeof setTimeout> | undefined;

  const needsMore = (): boolean => store.getState().terms.length > 0 && !store.getState().isComplete;

  async function readRest(): Promise<void> {
    while (needsMore()) {
      const reading = read;
      const { summaries } = diary.getState();
      const count = read.since === AFTER_EVERY_DATE ? ENTRIES_AT_FIRST : ENTRIES_PER_READ;
      const from = summaries[countBefore(summaries, read.since) - count]?.date ?? BEFORE_EVERY_DATE;
      const batch = await data.readWords(from, read.since);
      if (reading !== read) continue;
      read.days = read.days.concat(batch);
      read.since = from;
      if (from === BEFORE_EVERY_DATE) showResults();
      else setTimeout(showResults, HEAD_START_MS);
    }
  }

  function showResults(): void {
    const { days, since, shownSince } = read;
    if (since === shownSince) return;
    read.shownSince = since;
    const unshown = days.filter(({ date }) => date < shownSince);
    store.setState(({ found, terms }) => ({
      found: found.filter(({ date }) => date >= shownSince).concat(daysWithTerms(unshown, terms)),
      hasBegun: true,
      isComplete: since === BEFORE_EVERY_DATE,
    }));
  }

  function forget(): void {
    read = nothingRead();
    store.setState({ found: [], hasBegun: false, isComplete: false });
  }

  function setQuery(query: string): void {
    const earlier = store.getState();
    const terms = searchTerms(query);
    const candidates = narrowsSearch(terms, earlier.terms) ? earlier.found : read.days;
    // A key that leaves the terms as they are, such as a space, redraws no card.
    const isSame = isSameSearch(terms, earlier.terms);
    store.setState(isSame ? { query } : { query, terms, found: daysWithTerms(candidates, terms) });
    clearTimeout(linger);
    if (terms.length > 0) reads.run("words", readRest);
    else linger = setTimeout(forget, LINGER_MS);
  }

  events.on("commit", ({ date, after }) => {
    if (date < read.since) return;
    const day = [wordsOf(date, after)];
    read.days = replaceDay(read.days, date, day);
    store.setState(({ found, terms }) => ({ found: replaceDay(found, date, daysWithTerms(day, terms)) }));
  });

  events.on("reload", () => {
    forget();
    // Delete all leads back to First launch, and the query goes with the rest.
    setQuery(diary.getState().settings.onboarded ? store.getState().query : "");
  });

  return { store, setQuery };
}
