import { bestDaysOf, type DiaryDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DaySheet } from "@/components/calendar/DaySheet";
import { AppText } from "@/components/ui/AppText";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useLabels } from "@/hooks/useLabels";
import { useSheet } from "@/hooks/useSheet";
import { useStreaks } from "@/hooks/useStats";
import { COLUMN_WIDTH, SPACE } from "@/theme";

import { BestDays } from "./BestDays";
import { GRID_PAGE_WIDTH } from "./ContributionGrid";
import { PeriodGrid } from "./PeriodGrid";
import { ScoreTrend } from "./ScoreTrend";
import { TaskTrend } from "./TaskTrend";
import { usePeriod } from "./usePeriod";

export function ProgressPage(): ReactNode {
  const { t } = useLingui();
  const sheet = useSheet<DiaryDate>();
  return (
    <Page maxWidth={GRID_PAGE_WIDTH}>
      <Scroller>
        <PageHeader eyebrow={t`All time`} title={t`Progress`} />
        <Totals />
        <PeriodStats onOpen={sheet.open} />
      </Scroller>
      {sheet.subject && <DaySheet date={sheet.subject} onClosed={sheet.close} />}
    </Page>
  );
}

function Totals(): ReactNode {
  const { t } = useLingui();
  const { current, longest } = useStreaks();
  const entries = useDiaryState((state) => state.summaries.length);
  return (
    <View style={styles.tiles}>
      <Tile value={current} label={t`Current streak`} testID="streak-current" />
      <Tile value={longest} label={t`Longest streak`} testID="streak-longest" />
      <Tile value={entries} label={t`Entries`} testID="entries-total" />
    </View>
  );
}

function Tile({ value, label, testID }: { value: number; label: string; testID: string }): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <AppText face={useIsNarrow() ? "title" : "display"} testID={testID}>
        {useLabels().number(value)}
      </AppText>
      <AppText face="small" tone="quiet">
        {label}
      </AppText>
    </View>
  );
}

// Memoised, so that opening the sheet does not draw the charts again.
const PeriodStats = memo(function PeriodStats({ onOpen }: { onOpen: (date: DiaryDate) => void }): ReactNode {
  const { t } = useLingui();
  const period = usePeriod();
  const { entries, end } = period.grid;
  return (
    <View style={styles.blocks}>
      <PeriodGrid period={period} onOpen={onOpen} />
      <View style={styles.charts}>
        <ScoreTrend period={period} />
        <TaskTrend period={period} />
      </View>
      <BestDays
        testID="best-days"
        title={t`Best days`}
        days={bestDaysOf(entries)}
        seenFrom={end}
        onOpen={onOpen}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: SPACE.block },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    maxWidth: COLUMN_WIDTH,
    marginTop: -SPACE.md,
    marginBottom: SPACE.lg,
  },
  tile: { flexGrow: 1, maxWidth: "100%" },
  charts: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.gutter, columnGap: 2 * SPACE.block },
});
