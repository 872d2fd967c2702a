import { type DiaryDate, monthOf, type TrendPoint, withCapital } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { adjustable } from "@/components/ui/adjustable";
import { AppText } from "@/components/ui/AppText";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { useLeave } from "@/hooks/useLeave";
import { SPACE } from "@/theme";

import type { Period } from "./usePeriod";

export const PLOT_HEIGHT = 88;

interface TrendChartProps {
  testID: string;
  period: Period;
  words: {
    title: string;
    /** For a screen reader. */
    plot: string;
    /** In place of the whole chart, when no point has anything to draw. */
    empty: string;
    /** In place of the plot, in the diary's first week. */
    firstWeek: string;
  };
  isDrawn: (point: TrendPoint) => boolean;
  /** Null for a point that has no score. */
  valueTextOf: (point: TrendPoint) => string | null;
  /** Draws a column per point, and marks the one at `named`. */
  plot: (named: number) => ReactNode;
}

/** The frame of both charts. It names one week or month: the one touched, or else the latest with a value. */
export function TrendChart({
  testID,
  period,
  words,
  isDrawn,
  valueTextOf,
  plot,
}: TrendChartProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { haptics } = useDevice();
  const today = useDiaryState((state) => state.today);
  const firstDate = useDiaryState((state) => state.summaries[0]?.date ?? today);
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<DiaryDate>();
  useLeave(useCallback(() => setTouched(undefined), []));

  const { year, points } = period;
  const begun = points.filter(({ start }) => start <= today);
  const last = begun.length - 1;
  const point =
    begun.find(({ start }) => start === touched) ?? begun.filter((each) => valueTextOf(each) !== null).pop();
  if (!point || !points.some(isDrawn)) {
    return (
      <View testID={testID} style={styles.chart}>
        <Note text={words.empty} />
      </View>
    );
  }
  const named = points.indexOf(point);
  const value = valueTextOf(point);
  const isFirstWeek = !year && begun.every(({ start }) => start <= firstDate);
  const nameWith = (date: string): string => (year ? labels.month(monthOf(point.start)) : t`Week of ${date}`);
  const date = nameWith(labels.date(point.start, today));
  const contents = value ?? t`no score`;

  function touch({ x }: { x: number }): void {
    const index = Math.max(0, Math.min(last, Math.floor((x / width) * points.length)));
    if (index !== named) haptics.ticked();
    setTouched(points[index]?.start);
  }

  // A vertical drag is left to the page.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(touch),
    Gesture.Tap().runOnJS(true).maxDistance(12).maxDuration(10_000).onStart(touch),
  );

  return (
    <View testID={testID} style={styles.chart}>
      <SpaceBetween style={styles.header}>
        <AppText face="eyebrow" role="heading" aria-level={2} style={styles.wrapping}>
          {words.title}
        </AppText>
        <Note text={withCapital(nameWith(labels.shortDate(point.start)))} />
      </SpaceBetween>
      <AppText face="title" tone={value ? "ink" : "quiet"}>
        {value ?? "–"}
      </AppText>
      {isFirstWeek ? (
        <Note text={words.firstWeek} />
      ) : (
        <>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              collapsable={false}
              tabIndex={0}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
              style={styles.plot}
              {...adjustable({
                label: words.plot,
                value: named,
                max: last,
                valueText: t`${date}: ${contents}`,
                onChange: (index) => setTouched(points[index]?.start),
              })}
            >
              {plot(named)}
            </View>
          </GestureDetector>
          <Axis period={period} />
        </>
      )}
    </View>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <AppText face="small" tone="quiet" style={styles.wrapping}>
      {text}
    </AppText>
  );
}

/** Each month's initial, or the first week and the last. */
function Axis({ period: { year, points } }: { period: Period }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const names = year
    ? points.map(({ start }) => labels.monthInitial(monthOf(start)))
    : [...points.slice(0, 1).map(({ start }) => labels.shortDate(start)), t`This week`];
  return (
    <View aria-hidden style={styles.axis}>
      {names.map((name, index) => (
        <AppText key={index} face="label" tone="quiet" style={year !== null && styles.month}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two share a row on a wide screen.
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  header: { rowGap: 0 },
  wrapping: { flexShrink: 1 },
  plot: { marginTop: SPACE.md, marginBottom: SPACE.sm },
  axis: { flexDirection: "row", justifyContent: "space-between" },
  month: { flex: 1, textAlign: "center" },
});
