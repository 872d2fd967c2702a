import {
  type DaySummaries,
  type DiaryDate,
  isWritten,
  type Level,
  levelsBetween,
  shiftDate,
} from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDiaryState } from "@/hooks/useDiary";
import { useFigure, useStreaks } from "@/hooks/useFigures";
import { useFirstSavePop } from "@/hooks/useFirstSavePop";
import { CORNER, SPACE, themed, usePalette } from "@/theme";

const lastSevenDays = (summaries: DaySummaries, today: DiaryDate): Level[] =>
  levelsBetween(summaries, shiftDate(today, -6), today);

export function StreakCard({ nudge }: { nudge: boolean }): ReactNode {
  const styles = useStyles();
  const tones = usePalette().levels;
  const { current } = useStreaks();
  const week = useFigure(lastSevenDays);
  const todayLevel = week[6] ?? 0;
  const pop = useFirstSavePop(useDiaryState((state) => state.today));

  return (
    <Card style={styles.card}>
      <SpaceBetween>
        <View accessible style={styles.words}>
          <AppText>
            <AppText weight="strong" testID="streak-current">
              {current}
            </AppText>
            {" day streak"}
          </AppText>
          {nudge && current > 0 && !isWritten(todayLevel) && (
            <AppText face="small" tone="quiet">{`Write today to make it ${current + 1}`}</AppText>
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={`A sentence on ${week.filter(isWritten).length} of the last 7 days`}
          style={styles.week}
        >
          {week.slice(0, 6).map((level, index) => (
            <View key={index} style={[styles.cell, { backgroundColor: tones[level] }]} />
          ))}
          <View style={styles.ring}>
            <Animated.View
              testID="streak-today"
              style={[styles.cell, { backgroundColor: tones[todayLevel] }, pop]}
            />
          </View>
        </View>
      </SpaceBetween>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  // Tall enough for both lines, so that the page holds still when the first save removes one.
  card: { minHeight: 66, justifyContent: "center", paddingVertical: SPACE.md },
  words: { flexShrink: 1 },
  week: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  cell: { width: 14, height: 14, borderRadius: CORNER.cell },
  ring: { padding: 1, borderWidth: 1, borderRadius: CORNER.cell + 2, borderColor: palette.ink },
}));
