import { type GridLayout, monthsInBand, shiftDate, weekdayOf, type YearGrid, yearOf } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useLabels } from "@/hooks/useLabels";

export const WEEKDAY_WIDTH = 16;

/** Monday, Wednesday and Friday. */
const LABELLED_WEEKDAYS = [1, 3, 5];
/** A month with this many columns has room to spare for a neighbour's longer name. */
const ROOMY_SPAN = 4;

interface BandLabelsProps {
  grid: YearGrid;
  layout: GridLayout;
  band: number;
}

/** The months over one band of the grid and the weekdays beside it, around the room for its cells. */
export function BandLabels({ grid, layout, band }: BandLabelsProps): ReactNode {
  const labels = useLabels();
  const week = Array.from({ length: 7 }, (_, row) => shiftDate(grid.start, row));
  return (
    <View aria-hidden>
      <MonthNames grid={grid} layout={layout} band={band} />
      <View style={{ height: 7 * layout.pitch }}>
        {week.map(
          (date, row) =>
            LABELLED_WEEKDAYS.includes(weekdayOf(date)) && (
              <View key={row} style={[styles.weekday, { top: row * layout.pitch, height: layout.pitch }]}>
                <AppText face="label" tone="quiet">
                  {labels.weekdayInitial(date)}
                </AppText>
              </View>
            ),
        )}
      </View>
    </View>
  );
}

function MonthNames({ grid, layout, band }: BandLabelsProps): ReactNode {
  const labels = useLabels();
  const months = monthsInBand(grid, layout, band);
  // One column is too narrow for a name, but the month that has just begun must have one.
  const named = months.filter(({ month, span }) => span > 1 || grid.end.startsWith(month));
  return (
    <View testID="grid-months" style={[styles.months, { height: layout.headroom }]}>
      <View style={{ width: (named[0]?.column ?? 0) * layout.pitch }} />
      {named.map(({ month, span }, index) => {
        const withYear = band === 0 && index === 0 && yearOf(month) !== yearOf(grid.end);
        const width = span * layout.pitch;
        return (
          <AppText
            key={month}
            face="label"
            tone="quiet"
            style={[
              styles.month,
              withYear && styles.withYear,
              withYear || span < ROOMY_SPAN ? { minWidth: width } : { width, flexShrink: 1 },
            ]}
          >
            {withYear ? labels.shortMonth(month) : labels.shortMonthName(month)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  weekday: { position: "absolute", justifyContent: "center" },
  months: { flexDirection: "row", alignItems: "flex-end", paddingLeft: WEEKDAY_WIDTH },
  month: { flexShrink: 0, padding: 2 },
  withYear: { paddingRight: 8 },
});
