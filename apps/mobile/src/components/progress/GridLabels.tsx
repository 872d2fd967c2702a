import { GRID_PITCH, type YearGrid, yearOf } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";

export const WEEKDAY_WIDTH = 18;

const LABELLED_WEEKDAYS = ["Monday", "Wednesday", "Friday"];

export function WeekdayLetters(): ReactNode {
  const labels = useLabels();
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  return (
    <View aria-hidden style={styles.weekdays}>
      {labels.weekdays(weekStart).map((name) => (
        <View key={name} style={styles.weekday}>
          <AppText face="label" tone="quiet">
            {LABELLED_WEEKDAYS.includes(name) ? name[0] : ""}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MonthNames({ grid }: { grid: YearGrid }): ReactNode {
  const labels = useLabels();
  return (
    <View aria-hidden testID="grid-months" style={styles.months}>
      {grid.months.map(({ month, column, span, withYear }) => (
        <AppText
          key={month}
          face="label"
          tone="quiet"
          // A name that would run past the last column hangs from the right edge.
          style={[
            styles.month,
            column + span > grid.columns ? { right: 2 } : { left: column * GRID_PITCH + 2 },
          ]}
        >
          {labels.monthName(month).slice(0, 3) + (withYear ? ` ${yearOf(month)}` : "")}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { width: WEEKDAY_WIDTH, justifyContent: "flex-end" },
  weekday: { height: GRID_PITCH, justifyContent: "center" },
  months: { height: 20 },
  month: { position: "absolute" },
});
