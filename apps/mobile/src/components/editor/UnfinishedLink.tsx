import type { DiaryDate } from "@diary/core";
import type { ReactNode } from "react";

import { LinkButton } from "@/components/ui/Buttons";
import { Unfold } from "@/components/ui/Unfold";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

/** Leads to the latest day before `date` that has unfinished text, which nothing else would point at. */
export function UnfinishedLink({ date }: { date: DiaryDate }): ReactNode {
  const goTo = useGoTo();
  const labels = useLabels();
  const latest = useDiaryState((state) => state.unfinishedDates.filter((each) => each < date).pop());
  return (
    <Unfold>
      {latest && (
        <LinkButton
          label={`Unfinished text from ${labels.date(latest, date)} ›`}
          onPress={() => goTo.day(latest)}
        />
      )}
    </Unfold>
  );
}
