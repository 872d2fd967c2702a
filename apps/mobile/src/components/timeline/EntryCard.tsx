import { counted, type DayMark, fullDateLabel } from "@diary/core";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Press } from "@/components/ui/Press";
import { ScoreChip } from "@/components/ui/ScoreChip";
import { Spread } from "@/components/ui/Spread";
import { Words } from "@/components/ui/Words";
import { useStoredDay } from "@/hooks/useDay";
import { useDiaryState } from "@/hooks/useDiary";
import { useGoTo } from "@/hooks/useGoTo";
import { SPACE } from "@/theme";

export const EntryCard = memo(function EntryCard({ mark }: { mark: DayMark }): ReactNode {
  const { date, hasSentence, score, taskCount } = mark;
  const goTo = useGoTo();
  const today = useDiaryState((state) => state.today);
  const day = useStoredDay(date);
  return (
    <Press testID={`timeline-card-${date}`} onPress={() => goTo.day(date)} style={styles.place}>
      <Card style={styles.card}>
        <Spread>
          <Words face="eyebrow">{fullDateLabel(date, today)}</Words>
          {score !== null && <ScoreChip score={score} />}
        </Spread>
        {/* The space holds a line open until the month's words have been read. */}
        {hasSentence && <Words face="quote">{day?.sentence ?? "\u00a0"}</Words>}
        {taskCount > 0 && (
          <Words face="small" tone="quiet">
            {counted(taskCount, "task")}
          </Words>
        )}
      </Card>
    </Press>
  );
});

const styles = StyleSheet.create({
  place: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
  card: { gap: SPACE.sm },
});
