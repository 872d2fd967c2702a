import { type DiaryDate, TREND_WEEKS, weeklyStats } from "@diary/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DaySheet } from "@/components/calendar/DaySheet";
import { AppText } from "@/components/ui/AppText";
import { Page, Scroller } from "@/components/ui/Page";
import { PageHeader } from "@/components/ui/PageHeader";
import { useDiaryState } from "@/hooks/useDiary";
import { useStat, useStreaks } from "@/hooks/useStats";
import { useLabels } from "@/hooks/useLabels";
import { useSheet } from "@/hooks/useSheet";
import { SPACE } from "@/theme";

import { ScoreTrend } from "./ScoreTrend";
import { TaskTrend } from "./TaskTrend";
import { YearCard } from "./YearCard";

export function ProgressPage(): ReactNode {
  const sheet = useSheet<DiaryDate>();
  return (
    <Page>
      <Scroller>
        <PageHeader eyebrow="All time" title="Progress" />
        <Stats onOpen={sheet.open} />
      </Scroller>
      {sheet.subject && <DaySheet date={sheet.subject} onClosed={sheet.close} />}
    </Page>
  );
}

// Memoised, so that opening the sheet does not draw the charts again.
const Stats = memo(function Stats({ onOpen }: { onOpen: (date: DiaryDate) => void }): ReactNode {
  const { current, longest } = useStreaks();
  const entries = useDiaryState((state) => state.summaries.length);
  const weeks = useStat(weeklyStats);
  return (
    <View style={styles.blocks}>
      <View style={styles.tiles}>
        <Tile value={current} label="Current streak" testID="streak-current" />
        <Tile value={longest} label="Longest streak" testID="streak-longest" />
        <Tile value={entries} label="Entries" testID="entries-total" />
      </View>
      <YearCard onOpen={onOpen} />
      <AppText
        face="eyebrow"
        role="heading"
        aria-level={2}
        style={styles.heading}
      >{`Last ${TREND_WEEKS} weeks`}</AppText>
      <ScoreTrend weeks={weeks} />
      <TaskTrend weeks={weeks} />
    </View>
  );
});

function Tile({ value, label, testID }: { value: number; label: string; testID: string }): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <AppText face="display" testID={testID}>
        {useLabels().number(value)}
      </AppText>
      <AppText face="small" tone="quiet">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACE.lg },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md, marginBottom: SPACE.xs },
  heading: { marginTop: SPACE.sm, marginBottom: -SPACE.sm },
  tile: { flexGrow: 1 },
});
