import { type DiaryDate, shiftDate, summaryOn } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useDiaryState } from "@/hooks/useDiary";
import { useStreaks } from "@/hooks/useStats";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, themed } from "@/theme";

import { LastSevenDays } from "./LastSevenDays";
import { RollingNumber } from "./RollingNumber";

export function StreakRow({ date }: { date: DiaryDate }): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const today = useDiaryState((state) => state.today);
  const isWritten = useDiaryState((state) => summaryOn(state.summaries, date)?.hasSentence);
  const { current } = useStreaks();

  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <View style={styles.count}>
          <RollingNumber value={current} testID="streak-current" />
          <AppText style={styles.unit}> day streak</AppText>
        </View>
        {date === today && current > 0 && !isWritten && (
          <AppText
            face="small"
            tone="quiet"
          >{`Write today to make it ${labels.number(current + 1)}`}</AppText>
        )}
      </View>
      {date > shiftDate(today, -7) && <LastSevenDays today={today} shown={date} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    rowGap: SPACE.sm,
    paddingTop: SPACE.md,
    marginBottom: -SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flexGrow: 1, flexBasis: 140 },
  count: { flexDirection: "row", flexWrap: "wrap" },
  unit: { flexShrink: 1 },
}));
