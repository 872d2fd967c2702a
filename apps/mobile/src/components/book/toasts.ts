import { msg } from "@lingui/core/macro";

import type { Wording } from "@/components/ui/wording";
import type { BookToast } from "@/lib/backup/book";

export const BOOK_TOASTS: Wording<BookToast> = {
  "book-unsaved": () => msg`Couldn't make the book: your latest changes aren't saved yet`,
  "book-empty": () => msg`The book starts with your first entry`,
  "book-too-long": () => msg`Too long for one book. Choose a year at a time.`,
  "book-too-slow": () => msg`Making the book took too long. Try again, or choose one year.`,
  "book-failed": () => msg`Couldn't make the book`,
};
