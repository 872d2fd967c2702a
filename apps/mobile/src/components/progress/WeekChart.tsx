import type { WeekFigures } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

export const PLOT_HEIGHT = 96;

interface WeekChartProps {
  title: string;
  note?: string;
  weeks: WeekFigures[];
  speak: (week: WeekFigures) => string;
  /** What stands in a week's column. */
  column: (week: WeekFigures, index: number) => ReactNode;
  backdrop?: ReactNode;
  /** Room around the plot for an axis or for values. */
  margins?: ViewStyle;
}

/** The frame of both weekly charts: a column per week, each of which a screen reader can read. */
export function WeekChart({
  title,
  note,
  weeks,
  speak,
  column,
  backdrop,
  margins,
}: WeekChartProps): ReactNode {
  const labels = useLabels();
  const today = useDiaryState((state) => state.today);
  return (
    <Card>
      <AppText face="eyebrow">{title}</AppText>
      {note && (
        <AppText face="small" tone="quiet">
          {note}
        </AppText>
      )}
      <View style={[styles.plot, margins]}>
        {backdrop}
        {weeks.map((week, index) => (
          <View
            key={week.start}
            accessible
            role="img"
            aria-label={`Week of ${labels.date(week.start, today)}: ${speak(week)}`}
            style={styles.column}
          >
            {column(week, index)}
          </View>
        ))}
      </View>
      <SpaceBetween aria-hidden>
        <AppText face="label" tone="quiet">
          {labels.date(weeks[0]?.start ?? today, today)}
        </AppText>
        <AppText face="label" tone="quiet">
          This week
        </AppText>
      </SpaceBetween>
    </Card>
  );
}

/** A week's value, written `bottom` points above the base line. It may be wider than its column. */
export function WeekValue({ bottom, children }: { bottom: number; children: ReactNode }): ReactNode {
  return (
    <AppText face="label" style={[styles.value, { bottom }]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: "row", height: PLOT_HEIGHT, marginTop: SPACE.block, marginBottom: SPACE.sm },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  value: { position: "absolute", width: 48, textAlign: "center" },
});
