import {
  type BookWords,
  buildBook,
  type DiaryMonth,
  type DiaryYear,
  estimatePages,
  type MonthOfDays,
  pagesOfOriginals,
  type Paper,
  PAPER_MARGIN,
  PAPER_SIZES,
  summariesInYear,
} from "@diary/core";
import { Platform } from "react-native";

import type { ActionContext } from "@/lib/diary/context";
import { toast } from "@/lib/diary/toasts";
import type { Editing } from "@/lib/editing/editing";
import { logFailure } from "@/lib/log";

export type BookToast = {
  code: "book-unsaved" | "book-empty" | "book-too-long" | "book-too-slow" | "book-failed";
};

export interface BookMaker {
  /** One year, or with null all of them. Resolves once the book is shared, refused, cancelled or overdue. */
  saveBook(year: DiaryYear | null, paper: Paper, words: BookWords): Promise<void>;
  cancelBook(): void;
}

/** A phone lays the whole book out in a web view, and Android ends the app if that runs out of memory. */
const MOST_PAGES = Platform.OS === "web" ? Infinity : 1000;

/** That web view can die without a word, and printing then never ends. */
const deadlineMs = (pages: number): number => 60_000 + 200 * pages;

/** Only iOS takes these. Elsewhere the margins are in the book's styles. */
const MARGINS = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

export function createBookMaker(
  { store, data, device, writes, events }: ActionContext,
  editing: Editing,
): BookMaker {
  let current: AbortController | undefined;
  const cancelBook = (): void => current?.abort();
  // A long book takes seconds, and Delete all must not be followed by a fresh copy in the cache.
  events.on("reload", cancelBook);

  async function makeBook(
    year: DiaryYear | null,
    paper: Paper,
    words: BookWords,
    job: AbortController,
  ): Promise<void> {
    editing.flush();
    if (!(await writes.settle())) return toast({ code: "book-unsaved" });
    const { summaries, today, settings } = store.getState();
    const entries = year ? summariesInYear(summaries, year) : summaries;
    if (entries.length === 0) return toast({ code: "book-empty" });
    let pages = estimatePages(entries);
    if (pages > MOST_PAGES) return toast({ code: "book-too-long" });

    async function readMonth(month: DiaryMonth): Promise<MonthOfDays> {
      if (job.signal.aborted) throw new Error("The book was cancelled.");
      const days = await data.readMonth(month);
      pages += pagesOfOriginals(days);
      return days;
    }
    const { weekStart } = settings;
    const isForIos = Platform.OS === "ios";
    const { years, html } = await buildBook({ entries, readMonth, paper, today, weekStart, words, isForIos });
    if (job.signal.aborted) return;
    if (pages > MOST_PAGES) return toast({ code: "book-too-long" });

    const deadline = setTimeout(() => {
      toast({ code: "book-too-slow" });
      job.abort();
    }, deadlineMs(pages));
    job.signal.addEventListener("abort", () => clearTimeout(deadline));
    const page = { ...PAPER_SIZES[paper], margins: MARGINS };
    await device.exportFiles.shareBook(`one-sentence-diary-${years}`, html, page, () => {
      // The share sheet may stay open for as long as the diarist likes.
      clearTimeout(deadline);
      return job.signal.aborted ? "discard" : "share";
    });
    // Delete all was already under way when the printing ended.
    if (!store.getState().settings.onboarded) device.exportFiles.clear();
  }

  return {
    cancelBook,

    saveBook(year, paper, words) {
      cancelBook();
      const job = (current = new AbortController());
      void makeBook(year, paper, words, job)
        .catch((error: unknown) => {
          if (job.signal.aborted) return;
          logFailure("Making the book", error);
          toast({ code: "book-failed" });
        })
        .finally(() => job.abort());
      return new Promise((resolve) => job.signal.addEventListener("abort", () => resolve()));
    },
  };
}
