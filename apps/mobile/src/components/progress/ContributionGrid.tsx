import { type DiaryDate, fitGrid, type YearGrid } from "@diary/core";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACE } from "@/theme";

import { GridCells } from "./GridCells";
import { BandLabels, WEEKDAY_WIDTH } from "./GridLabels";
import type { Shading } from "./shadings";

/** A page this wide holds a year in one band. */
export const GRID_PAGE_WIDTH = 1000;

const HEADROOM = 30;

interface ContributionGridProps {
  title: string;
  grid: YearGrid;
  shading: Shading;
  onOpen: (date: DiaryDate) => void;
}

/** The whole period at once, in as many bands as its width needs. */
export function ContributionGrid({ grid, ...rest }: ContributionGridProps): ReactNode {
  // Lets the first frame have the grid. Only a browser's scroll bar makes the measured width differ.
  const expected = Math.min(useWindowDimensions().width, GRID_PAGE_WIDTH) - 2 * SPACE.gutter;
  const [width, setWidth] = useState(expected);
  const layout = useMemo(() => fitGrid(grid, width - WEEKDAY_WIDTH, HEADROOM), [grid, width]);

  return (
    // A hidden tab has no width.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {Array.from({ length: layout.bands }, (_, band) => (
        <BandLabels key={band} grid={grid} layout={layout} band={band} />
      ))}
      <View style={styles.cells}>
        <GridCells key={`${grid.start} ${grid.end}`} grid={grid} layout={layout} {...rest} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cells: { position: "absolute", left: WEEKDAY_WIDTH } });
