import { type DiaryYear, type Paper, yearsWithEntries } from "@diary/core";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Buttons";
import { Segments } from "@/components/ui/Segments";
import { Sheet } from "@/components/ui/Sheet";
import { YearChoices } from "@/components/calendar/YearChoices";
import { useStat } from "@/hooks/useStats";

export interface BookChoice {
  /** Null is all of them. */
  year: DiaryYear | null;
  paper: Paper;
}

interface BookSheetProps {
  choice: BookChoice;
  onChange: (choice: BookChoice) => void;
  onSave: () => void;
  onClosed: () => void;
}

const ALL = "All";
const PAPERS = (["A4", "Letter"] as const).map((value) => ({ value, label: value }));

export function BookSheet({ choice, onChange, onSave, onClosed }: BookSheetProps): ReactNode {
  const years = useStat(yearsWithEntries);
  return (
    <Sheet
      label="Year and paper"
      dragByHandleOnly
      onClosed={onClosed}
      footer={<TextButton label="Save the book" onPress={onSave} />}
    >
      <AppText face="eyebrow" role="heading">
        Year and paper
      </AppText>
      <YearChoices
        years={[ALL, ...years]}
        value={choice.year ?? ALL}
        onChange={(year) => onChange({ ...choice, year: year === ALL ? null : year })}
      />
      <Segments
        compact
        label="Paper"
        options={PAPERS}
        value={choice.paper}
        onChange={(paper) => onChange({ ...choice, paper })}
      />
    </Sheet>
  );
}
