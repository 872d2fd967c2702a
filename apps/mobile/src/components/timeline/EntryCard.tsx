import { type DaySummary, type DiaryDate, summaryOn } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DiaryText } from "@/components/ui/DiaryText";
import { Press } from "@/components/ui/Press";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, themed } from "@/theme";

/** A day's date, task count and score, over whichever of its words `children` show. */
export function DayCard({ date, children }: { date: DiaryDate; children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const styles = useStyles();
  const goTo = useGoTo();
  const { score = null, taskCount = 0 } = useDiaryState((state) => summaryOn(state.summaries, date)) ?? {};
  const isUnfinished = useDiaryState((state) => state.unfinishedDates.includes(date));

  function open(): void {
    Keyboard.dismiss();
    goTo.day(date);
  }

  return (
    <Press testID={`timeline-card-${date}`} onPress={open} style={styles.card}>
      <SpaceBetween>
        <AppText face="eyebrow">{`${labels.weekday(date)} ${Number(date.slice(8))}`}</AppText>
        <View style={styles.stats}>
          {isUnfinished && <AppText face="small" tone="quiet">{t`Not saved yet`}</AppText>}
          {taskCount > 0 && (
            <AppText face="small" tone="quiet">
              {labels.counted(taskCount, "task")}
            </AppText>
          )}
          {score !== null && <ScoreChip score={score} />}
        </View>
      </SpaceBetween>
      {children}
    </Press>
  );
}

export const EntryCard = memo(function EntryCard({ summary }: { summary: DaySummary }): ReactNode {
  const day = useStoredDay(summary.date);
  return (
    <DayCard date={summary.date}>
      {/* The space holds a line open until the month's words have been read. */}
      {summary.hasSentence && <DiaryText face="quote" text={day?.sentence ?? "\u00a0"} />}
    </DayCard>
  );
});

const useStyles = themed((palette) => ({
  card: {
    gap: SPACE.xs,
    marginHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  stats: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
}));
