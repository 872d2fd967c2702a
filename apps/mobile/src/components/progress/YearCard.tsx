import {
  buildYearGrid,
  type DaySummaries,
  describeYear,
  type DiaryDate,
  type DiaryYear,
  GRID_WEEKS,
  shiftDate,
  summariesBetween,
  type WeekStart,
  yearsWithEntries,
} from "@diary/core";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Card } from "@/components/ui/Card";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Segments } from "@/components/ui/Segments";
import { useStat } from "@/hooks/useStats";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

import { ContributionGrid } from "./ContributionGrid";
import { GridLegend } from "./GridLegend";
import { BY_SCORE, BY_WRITING } from "./shadings";

const SHADINGS = [
  { value: BY_WRITING, label: "Written" },
  { value: BY_SCORE, label: "Score" },
];

/** An entry dated after today has no cell, so it brings no year. */
const chartedYears = (summaries: DaySummaries, today: DiaryDate): DiaryYear[] =>
  yearsWithEntries(summariesBetween(summaries, "", shiftDate(today, 1)));

/** The grid with its controls and stats. It opens on the last 53 weeks, and steps back by calendar year. */
export function YearCard({ onOpen }: { onOpen: (date: DiaryDate) => void }): ReactNode {
  const labels = useLabels();
  const [year, setYear] = useState<DiaryYear | null>(null);
  const [shading, setShading] = useState(BY_WRITING);
  const years = useStat(chartedYears);
  const grid = useStat(
    useCallback(
      (summaries: DaySummaries, today: DiaryDate, weekStart: WeekStart) =>
        buildYearGrid(summaries, today, weekStart, year),
      [year],
    ),
  );
  // Its last entry was deleted, or the clock went back.
  if (year && !years.includes(year)) setYear(null);

  const place = year ? years.indexOf(year) : -1;
  const step = (by: number): void => setYear(years[place + by] ?? null);
  const title = year ?? `Last ${GRID_WEEKS} weeks`;
  const stats = years.length === 0 ? "Write today to start" : describeYear(grid, labels);

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <GlyphButton
            glyph="previous"
            label="Earlier year"
            repeats
            disabled={place === years.length - 1}
            onPress={() => step(1)}
          />
          <LiveRegion spoken={title} style={styles.period}>
            <AppText
              testID="grid-period"
              role="heading"
              aria-level={2}
              face={year ? "body" : "small"}
              weight="strong"
              style={styles.centred}
            >
              {title}
            </AppText>
          </LiveRegion>
          <GlyphButton glyph="next" label="Later year" repeats disabled={!year} onPress={() => step(-1)} />
        </View>
        <View style={styles.shadings}>
          <Segments
            compact
            label="Shade the days by"
            options={SHADINGS}
            value={shading}
            onChange={setShading}
          />
        </View>
      </View>
      <ContributionGrid title={title} grid={grid} shading={shading} onOpen={onOpen} />
      <LiveRegion spoken={stats}>
        <AppText testID="grid-figures" face="small" weight="medium">
          {stats}
        </AppText>
      </LiveRegion>
      <GridLegend names={shading.legend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  controls: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm, marginBottom: SPACE.xs },
  // Its width does not depend on the title, so the arrows stay under the finger.
  stepper: { flexDirection: "row", flexGrow: 100, flexBasis: 160, marginLeft: -SPACE.lg },
  // Reaches into the arrows' empty margins.
  period: { flex: 1, justifyContent: "center", marginHorizontal: -10, pointerEvents: "none" },
  centred: { textAlign: "center" },
  shadings: { flexGrow: 1, maxWidth: "100%" },
});
