import type { DiaryDate, WeekStats } from "@diary/core";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { adjustable } from "@/components/ui/adjustable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { useLeave } from "@/hooks/useLeave";
import { SPACE } from "@/theme";

export const PLOT_HEIGHT = 96;

interface WeekChartProps {
  title: string;
  testID: string;
  weeks: WeekStats[];
  /** Null for a week that has no score. */
  valueTextOf: (week: WeekStats) => string | null;
  /** Draws a column per week, and marks the one at `named`. */
  plot: (named: number) => ReactNode;
}

/** The frame of both weekly charts. It names one week: the one touched, or else the latest with a value. */
export function WeekChart({ title, testID, weeks, valueTextOf, plot }: WeekChartProps): ReactNode {
  const labels = useLabels();
  const { haptics } = useDevice();
  const today = useDiaryState((state) => state.today);
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<DiaryDate>();
  useLeave(useCallback(() => setTouched(undefined), []));

  const last = weeks.length - 1;
  const week =
    weeks.find((each) => each.start === touched) ??
    weeks.filter((each) => valueTextOf(each) !== null).pop() ??
    weeks[last];
  if (!week) return null;
  const named = weeks.indexOf(week);
  const value = valueTextOf(week);

  function touch({ x }: { x: number }): void {
    const index = Math.max(0, Math.min(last, Math.floor((x / width) * weeks.length)));
    if (index !== named) haptics.ticked();
    setTouched(weeks[index]?.start);
  }

  // A vertical drag is left to the page.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(touch),
    Gesture.Tap().runOnJS(true).maxDistance(12).maxDuration(10_000).onStart(touch),
  );

  return (
    <Card testID={testID}>
      <SpaceBetween style={styles.header}>
        <AppText face="eyebrow" role="heading" aria-level={3}>
          {title}
        </AppText>
        <AppText face="small" tone="quiet">{`Week of ${labels.shortDate(week.start)}`}</AppText>
      </SpaceBetween>
      <AppText face="title" tone={value ? "ink" : "quiet"}>
        {value ?? "–"}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          tabIndex={0}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
          {...adjustable({
            label: `${title} by week`,
            value: named,
            max: last,
            valueText: `Week of ${labels.date(week.start, today)}: ${value ?? "no score"}`,
            onChange: (index) => setTouched(weeks[index]?.start),
          })}
        >
          {plot(named)}
        </View>
      </GestureDetector>
      <SpaceBetween aria-hidden>
        <AppText face="label" tone="quiet">
          {labels.shortDate(weeks[0]?.start ?? today)}
        </AppText>
        <AppText face="label" tone="quiet">
          This week
        </AppText>
      </SpaceBetween>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  plot: { flexDirection: "row", height: PLOT_HEIGHT, marginTop: SPACE.md, marginBottom: SPACE.sm },
});
