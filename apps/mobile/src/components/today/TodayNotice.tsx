import { shiftDate, summaryOn } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { useBackupNotice } from "@/components/backup/BackupNotice";
import { AppText } from "@/components/ui/AppText";
import { NoticeLine } from "@/components/ui/NoticeLine";
import { Press } from "@/components/ui/Press";
import { Unfold } from "@/components/ui/Unfold";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";

import { UnsavedNotice } from "./UnsavedNotice";
import { BlankYesterday, StillYesterday } from "./YesterdayNotices";

/** Today's one line: the first of these that has something to say. */
export function TodayNotice(): ReactNode {
  const today = useDiaryState((state) => state.today);
  const isStale = useDiaryState((state) => state.shownDate !== today);
  const isSmallHours = useDiaryState((state) => state.isSmallHours);
  const summaries = useDiaryState((state) => state.summaries);
  const unsaved = useDiaryState((state) => state.unfinishedDates)
    .filter((date) => date < today)
    .pop();
  const backupNotice = useBackupNotice();
  const wasWritten = (daysAgo: number): boolean =>
    summaryOn(summaries, shiftDate(today, -daysAgo))?.hasSentence ?? false;

  function notice(): ReactNode {
    if (isStale) return <TurnThePage />;
    if (unsaved) return <UnsavedNotice date={unsaved} />;
    if (!wasWritten(1) && isSmallHours) return <StillYesterday today={today} />;
    if (!wasWritten(1) && wasWritten(2)) return <BlankYesterday today={today} />;
    return backupNotice;
  }

  return <Unfold>{notice()}</Unfold>;
}

function TurnThePage(): ReactNode {
  const { t } = useLingui();
  const today = useDiaryState((state) => state.today);
  const date = useLabels().date(today, today);
  return (
    <NoticeLine>
      <Press onPress={useGoTo().today}>
        <AppText>{t`It's now ${date}. Turn the page`}</AppText>
      </Press>
    </NoticeLine>
  );
}
