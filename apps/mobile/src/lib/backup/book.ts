import {
  buildBook,
  type DiaryYear,
  estimatePages,
  labelsFor,
  type Paper,
  PAPER_MARGIN,
  PAPER_SIZES,
  summariesInYear,
} from "@diary/core";
import { Platform } from "react-native";

import { logFailure } from "@/lib/log";

import type { ActionContext } from "@/lib/diary/context";
import type { Editing } from "@/lib/editing/editing";
import { toast } from "@/lib/diary/toasts";

export type BookToast = { code: "book-unsaved" | "book-empty" | "book-too-long" | "book-failed" };

export interface BookMaker {
  /** One year, or with null all of them. */
  saveBook(year: DiaryYear | null, paper: Paper): Promise<void>;
}

/** A phone lays the whole book out in a web view, and Android ends the app if that runs out of memory. */
const MOST_PAGES = Platform.OS === "web" ? Infinity : 1000;

/** For iOS. Android takes the margins from the book's styles. */
const MARGINS = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

export function createBookMaker(
  { store, data, device, writes, events }: ActionContext,
  editing: Editing,
): BookMaker {
  return {
    async saveBook(year, paper) {
      editing.flush();
      if (!(await writes.settle())) return toast({ code: "book-unsaved" });
      const { summaries, today, settings, region } = store.getState();
      const entries = year ? summariesInYear(summaries, year) : summaries;
      if (entries.length === 0) return toast({ code: "book-empty" });
      if (estimatePages(entries) > MOST_PAGES) return toast({ code: "book-too-long" });

      // A long book takes seconds, and Delete all must not be followed by a fresh copy in the cache.
      let isStale = false;
      const stopWatching = events.on("reload", () => (isStale = true));
      try {
        const { weekStart } = settings;
        const { years, html } = await buildBook({
          entries,
          readMonth: data.readMonth,
          paper,
          today,
          weekStart,
          labels: labelsFor(region),
        });
        if (isStale) return;
        const page = { ...PAPER_SIZES[paper], margins: MARGINS };
        await device.exportFiles.shareBook(`one-sentence-diary-${years}`, html, page);
        if (isStale) device.exportFiles.clear();
      } catch (error) {
        logFailure("Making the book", error);
        toast({ code: "book-failed" });
      } finally {
        stopWatching();
      }
    },
  };
}
