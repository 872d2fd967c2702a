import type { DaySummary } from "@diary/core";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Press } from "@/components/ui/Press";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

export const EntryCard = memo(function EntryCard({ summary }: { summary: DaySummary }): ReactNode {
  const labels = useLabels();
  const { date, hasSentence, score, taskCount } = summary;
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  const day = useStoredDay(date);
  return (
    <Press testID={`timeline-card-${date}`} onPress={() => goTo.day(date)} style={styles.place}>
      <Card style={styles.card}>
        <SpaceBetween>
          <AppText face="eyebrow">{labels.fullDate(date, today)}</AppText>
          {score !== null && <ScoreChip score={score} />}
        </SpaceBetween>
        {/* The space holds a line open until the month's words have been read. */}
        {hasSentence && <AppText face="quote">{day?.sentence ?? "\u00a0"}</AppText>}
        {taskCount > 0 && (
          <AppText face="small" tone="quiet">
            {labels.counted(taskCount, "task")}
          </AppText>
        )}
      </Card>
    </Press>
  );
});

const styles = StyleSheet.create({
  place: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
  card: { gap: SPACE.sm },
});
