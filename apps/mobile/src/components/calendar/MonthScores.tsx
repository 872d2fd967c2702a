import { type DiaryDate, type DiaryMonth, monthScores } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BestDays } from "@/components/progress/BestDays";
import { AppText } from "@/components/ui/AppText";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

/** A month's average and best day, once it has a score. */
export function MonthScores({
  month,
  onOpen,
}: {
  month: DiaryMonth;
  onOpen: (date: DiaryDate) => void;
}): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const summaries = useDiaryState((state) => state.summaries);
  const today = useDiaryState((state) => state.today);
  const { average, best } = monthScores(summaries, today, month);
  if (average === null) return null;
  return (
    <View style={styles.scores}>
      <View accessible>
        <AppText face="eyebrow">{t`Average score`}</AppText>
        <AppText face="title" testID="month-average">
          {labels.number(average, 1)}
        </AppText>
      </View>
      <BestDays
        testID="month-best"
        title={t`Best day`}
        days={best ? [best] : []}
        seenFrom={`${month}-01`}
        onOpen={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({ scores: { gap: SPACE.gutter, paddingVertical: SPACE.lg } });
