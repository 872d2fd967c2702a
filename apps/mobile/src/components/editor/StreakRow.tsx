import { type DiaryDate, shiftDate, summaryOn } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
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
  const { t } = useLingui();
  const styles = useStyles();
  const labels = useLabels();
  const today = useDiaryState((state) => state.today);
  const isWritten = useDiaryState((state) => summaryOn(state.summaries, date)?.hasSentence);
  const { current } = useStreaks();
  const streak = labels.number(current + 1);
  // The number rolls, so it is a view of its own. The translation says where it stands among the words.
  const number = "\0";
  const [before, after] = t({
    message: plural(current, { one: `${number} day streak`, other: `${number} day streak` }),
  }).split(number);

  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <View style={styles.count}>
          {before ? <AppText style={styles.unit}>{before}</AppText> : null}
          <RollingNumber value={current} testID="streak-current" />
          <AppText style={styles.unit}>{after}</AppText>
        </View>
        {date === today && current > 0 && !isWritten && (
          <AppText face="small" tone="quiet">{t`Write today to make it ${streak}`}</AppText>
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
