import { type DiaryYear, type Paper, yearsWithEntries } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { YearChoices } from "@/components/calendar/YearChoices";
import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { useStat } from "@/hooks/useStats";

interface BookSheetProps {
  /** Null is all of them. */
  year: DiaryYear | null;
  paper: Paper;
  onYear: (year: DiaryYear | null) => void;
  onPaper: (paper: Paper) => void;
  onSave: () => void;
  onClosed: () => void;
}

export function BookSheet({ year, paper, onYear, onPaper, onSave, onClosed }: BookSheetProps): ReactNode {
  const { t } = useLingui();
  const years = useStat(yearsWithEntries);
  const title = t`Year and paper`;
  const all = t({ message: "All", comment: "All years, beside 2027 and 2026. About as short." });
  return (
    <Sheet
      label={title}
      dragByHandleOnly
      onClosed={onClosed}
      footer={<TextButton label={t`Save the book`} testID="export-book-confirm" onPress={onSave} />}
    >
      <AppText face="eyebrow" role="heading">
        {title}
      </AppText>
      <YearChoices
        years={[all, ...years]}
        value={year ?? all}
        onChange={(chosen) => onYear(chosen === all ? null : chosen)}
      />
      <Segments<Paper>
        compact
        label={t({ message: "Paper", comment: "The book's paper size" })}
        options={[
          { value: "A4", label: "A4" },
          { value: "Letter", label: t({ message: "Letter", comment: "The US paper size" }) },
        ]}
        value={paper}
        onChange={onPaper}
      />
    </Sheet>
  );
}
