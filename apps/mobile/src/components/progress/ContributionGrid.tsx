import { buildYearGrid, cellPosition, type DiaryDate } from "@diary/core";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef, useScrollOffset } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LEVEL_NAMES } from "@/components/ui/level-names";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useDiaryState } from "@/hooks/useDiary";
import { useFigure } from "@/hooks/useFigures";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, usePalette } from "@/theme";

import { levelPaths, PITCH } from "./grid-paths";
import { GRID_WIDTH, GridCells } from "./GridCells";
import { YearMiniature } from "./YearMiniature";

const LABELLED_WEEKDAYS = ["Monday", "Wednesday", "Friday"];
const WEEKDAY_WIDTH = 18;

export function ContributionGrid({ onOpen }: { onOpen: (date: DiaryDate) => void }): ReactNode {
  const labels = useLabels();
  const tones = usePalette().levels;
  const grid = useFigure(buildYearGrid);
  const paths = useMemo(() => levelPaths(grid.levels), [grid]);
  const weekStart = useDiaryState((state) => state.settings.weekStart);
  const isEmpty = useDiaryState((state) => state.summaries.length === 0);

  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scroller);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const centreOn = (x: number): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, Math.min(x - visibleWidth / 2, GRID_WIDTH - visibleWidth)),
      animated: false,
    });

  useEffect(() => {
    scroller.current?.scrollTo({ x: GRID_WIDTH - visibleWidth, animated: false });
  }, [scroller, visibleWidth, grid.start]);

  return (
    <Card style={styles.card}>
      {isEmpty && <AppText weight="medium">Write today to start</AppText>}
      <View
        style={styles.body}
        onLayout={({ nativeEvent: { layout } }) => {
          // Whole columns only.
          setVisibleWidth(Math.floor((layout.width - WEEKDAY_WIDTH) / PITCH) * PITCH);
        }}
      >
        <View aria-hidden style={styles.weekdays}>
          {labels.weekdays(weekStart).map((name) => (
            <View key={name} style={styles.weekday}>
              <AppText face="label" tone="quiet">
                {LABELLED_WEEKDAYS.includes(name) ? name[0] : ""}
              </AppText>
            </View>
          ))}
        </View>
        <View style={{ width: visibleWidth }}>
          <Animated.ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
          >
            <View>
              <View aria-hidden style={styles.months}>
                {grid.months.map(({ column, month }) => (
                  <AppText key={column} face="label" tone="quiet" style={[styles.month, monthPlace(column)]}>
                    {labels.monthName(month).slice(0, 3)}
                  </AppText>
                ))}
              </View>
              <GridCells
                grid={grid}
                paths={paths}
                onOpen={onOpen}
                onStep={(cell) => centreOn(cellPosition(cell).column * PITCH)}
              />
            </View>
          </Animated.ScrollView>
        </View>
      </View>
      <YearMiniature paths={paths} offset={offset} visibleWidth={visibleWidth} onSeek={centreOn} />
      <SpaceBetween>
        {LEVEL_NAMES.map((name, level) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: tones[level] }]} />
            <AppText face="label" tone="quiet">
              {name}
            </AppText>
          </View>
        ))}
      </SpaceBetween>
    </Card>
  );
}

/** A name over the last column is wider than that column, so it hangs from the right edge. */
function monthPlace(column: number): { left: number } | { right: number } {
  return (column + 1) * PITCH === GRID_WIDTH ? { right: 0 } : { left: column * PITCH + 2 };
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  body: { flexDirection: "row", justifyContent: "space-between" },
  weekdays: { width: WEEKDAY_WIDTH, justifyContent: "flex-end" },
  weekday: { height: PITCH, justifyContent: "center" },
  months: { height: 20 },
  month: { position: "absolute" },
  key: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
