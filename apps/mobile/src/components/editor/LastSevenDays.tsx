import { type DiaryDate, levelOf, shiftDate, summaryOn } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { SPOKEN_LEVELS } from "@/components/ui/level-names";
import { Press } from "@/components/ui/Press";
import { useDiaryState } from "@/hooks/useDiary";
import { useFirstSavePop } from "@/hooks/useFirstSavePop";
import { useGoTo } from "@/hooks/useGoTo";
import { useLabels } from "@/hooks/useLabels";
import { themed, usePalette } from "@/theme";

/** The end of the contribution grid. Each cell opens its day, and the one that is `shown` has a ring. */
export function LastSevenDays({ today, shown }: { today: DiaryDate; shown: DiaryDate }): ReactNode {
  const styles = useStyles();
  const dates = Array.from({ length: 7 }, (_, index) => shiftDate(today, index - 6));
  return (
    <View style={styles.week}>
      {dates.map((date) => (
        <Cell key={date} date={date} isShown={date === shown} />
      ))}
    </View>
  );
}

function Cell({ date, isShown }: { date: DiaryDate; isShown: boolean }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const labels = useLabels();
  const goTo = useGoTo();
  const level = useDiaryState((state) => levelOf(summaryOn(state.summaries, date)));
  const backgroundColor = usePalette().levels[level];
  const [weekday, contents] = [labels.weekday(date), t(SPOKEN_LEVELS[level])];
  const pop = useFirstSavePop(date);
  return (
    <Press
      testID={`streak-day-${date}`}
      aria-label={t`Open ${weekday}: ${contents}`}
      onPress={() => isShown || goTo.day(date)}
      style={styles.day}
    >
      <View style={[styles.ring, isShown && styles.shown]}>
        <Animated.View testID="streak-cell" style={[styles.cell, { backgroundColor }, pop]} />
      </View>
      <AppText face="label" tone="quiet">
        {labels.weekdayInitial(date)}
      </AppText>
    </Press>
  );
}

const useStyles = themed((palette) => ({
  week: { flexDirection: "row", marginRight: -3 },
  // Narrower than a thumb, so that seven fit beside the streak. A miss is one step from the right day.
  day: { minWidth: 27, minHeight: 52, alignItems: "center", gap: 2 },
  ring: { padding: 1.5, borderWidth: 1, borderRadius: 8, borderColor: "transparent" },
  shown: { borderColor: palette.ink },
  cell: { width: 20, height: 20, borderRadius: 6 },
}));
