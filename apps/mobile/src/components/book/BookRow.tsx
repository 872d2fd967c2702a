import { type DiaryYear, usualPaper } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

import { ActionRow } from "@/components/settings/Rows";
import { TextButton } from "@/components/ui/Buttons";
import { useBusy } from "@/hooks/useBusy";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { useSheet } from "@/hooks/useSheet";

import { BookSheet } from "./BookSheet";
import { useBookWords } from "./useBookWords";

/** Asks for the period and the paper, then makes the book. */
export function BookRow(): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const words = useBookWords();
  const sheet = useSheet<true>();
  const hasEntries = useDiaryState((state) => state.summaries.length > 0);
  const paper = useDiaryState(({ settings, region }) => settings.paper ?? usualPaper(region.country));
  const [year, setYear] = useState<DiaryYear | null>(null);
  const [busy, save] = useBusy(() => {
    sheet.close();
    return diary.saveBook(year, paper, words);
  });

  return (
    <>
      <ActionRow
        glyph="book"
        label={busy ? t`Making the book…` : t`Save as a book`}
        testID="export-book"
        busy={busy}
        // An empty diary has nothing to ask about, and saving says so.
        onPress={hasEntries ? () => sheet.open(true) : save}
      />
      {busy && (
        <TextButton look="bare" label={t`Cancel`} testID="export-book-cancel" onPress={diary.cancelBook} />
      )}
      {sheet.subject && (
        <BookSheet
          year={year}
          paper={paper}
          onYear={setYear}
          onPaper={(chosen) => diary.changeSettings({ paper: chosen })}
          onSave={save}
          onClosed={sheet.close}
        />
      )}
    </>
  );
}
