import { cellOn, cellPosition, type DiaryDate, GRID_PITCH, gridPaths, type YearGrid } from "@diary/core";
import { type ReactNode, useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef, useScrollOffset } from "react-native-reanimated";

import { useDiaryState } from "@/hooks/useDiary";

import { GridCells } from "./GridCells";
import { MonthNames, WEEKDAY_WIDTH, WeekdayLetters } from "./GridLabels";
import type { Shading } from "./shadings";
import { YearMiniature } from "./YearMiniature";

interface ContributionGridProps {
  title: string;
  grid: YearGrid;
  shading: Shading;
  onOpen: (date: DiaryDate) => void;
}

/** The cells at a size for a finger, scrolling sideways over a miniature of the whole. */
export function ContributionGrid({ title, grid, shading, onOpen }: ContributionGridProps): ReactNode {
  const paths = useMemo(() => gridPaths(grid, shading.shadeOf), [grid, shading]);
  const width = grid.columns * GRID_PITCH;
  const today = useDiaryState((state) => state.today);
  // A past year opens on its last entry, since its December may be blank.
  const lastEntry = grid.entries[grid.entries.length - 1];
  const home = cellOn(grid, lastEntry && cellOn(grid, today) > grid.lastCell ? lastEntry.date : today);

  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scroller);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const scrollTo = useCallback(
    (x: number) =>
      scroller.current?.scrollTo({ x: Math.max(0, Math.min(x, width - visibleWidth)), animated: false }),
    [scroller, width, visibleWidth],
  );
  const centreOn = (x: number): void => scrollTo(x - visibleWidth / 2);
  const homeOffset = (cellPosition(home).column + 1) * GRID_PITCH - visibleWidth;
  useEffect(() => {
    scrollTo(homeOffset);
  }, [scrollTo, homeOffset, grid.start]);

  return (
    <>
      <View
        style={styles.body}
        onLayout={({ nativeEvent: { layout } }) => {
          // Whole columns only.
          setVisibleWidth(Math.floor((layout.width - WEEKDAY_WIDTH) / GRID_PITCH) * GRID_PITCH);
        }}
      >
        <WeekdayLetters />
        <View style={{ width: visibleWidth }}>
          <Animated.ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            // A phone may lay a 54th column out after the effect has scrolled.
            onContentSizeChange={() => scrollTo(homeOffset)}
          >
            <View>
              <MonthNames grid={grid} />
              <GridCells
                key={`${title} ${grid.start}`}
                title={title}
                grid={grid}
                paths={paths}
                home={home}
                speak={shading.speak}
                onOpen={onOpen}
                onStep={(cell) => centreOn(cellPosition(cell).column * GRID_PITCH)}
              />
            </View>
          </Animated.ScrollView>
        </View>
      </View>
      <YearMiniature
        paths={paths}
        gridWidth={width}
        offset={offset}
        visibleWidth={visibleWidth}
        onSeek={centreOn}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { flexDirection: "row", justifyContent: "space-between" } });
