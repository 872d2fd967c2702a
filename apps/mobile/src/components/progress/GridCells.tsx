import {
  cellAt,
  cellPath,
  type DiaryDate,
  GRID_HEIGHT,
  GRID_PITCH,
  shiftDate,
  summaryOn,
  type YearGrid,
} from "@diary/core";
import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { adjustable } from "@/components/ui/adjustable";
import { claimTap } from "@/components/ui/TapShield";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { usePalette } from "@/theme";

import { LevelShapes } from "./LevelShapes";
import type { Shading } from "./shadings";

interface GridCellsProps {
  title: string;
  grid: YearGrid;
  paths: readonly string[];
  /** The cell that a screen reader or a key starts from. */
  home: number;
  speak: Shading["speak"];
  onOpen: (date: DiaryDate) => void;
  /** A screen reader or a key moved to this cell, which may be out of sight. */
  onStep: (cell: number) => void;
}

/** All the cells as one control, which works the day out from where it is touched. */
export function GridCells({ title, grid, paths, home, speak, onOpen, onStep }: GridCellsProps): ReactNode {
  const labels = useLabels();
  const palette = usePalette();
  const { haptics } = useDevice();
  const today = useDiaryState((state) => state.today);
  const { start, firstCell, lastCell } = grid;
  const size = { width: grid.columns * GRID_PITCH, height: GRID_HEIGHT };
  const [stepped, setStepped] = useState<number | null>(null);
  const [pressed, setPressed] = useState<number | null>(null);
  const target = useRef<number | null>(null);
  const cursor = Math.min(stepped ?? home, lastCell);
  const cursorDate = shiftDate(start, cursor);
  const marked = pressed ?? (stepped === null ? null : cursor);

  function aim({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    // A key press has no position.
    target.current =
      locationX === undefined ? cursor : cellAt(grid, locationX / GRID_PITCH, locationY / GRID_PITCH);
    setPressed(target.current);
  }

  function open(cell: number | null): void {
    if (cell === null) return;
    haptics.pressed();
    onOpen(shiftDate(start, cell));
  }

  return (
    <Pressable
      testID="contribution-grid"
      onPressIn={aim}
      onPressOut={() => setPressed(null)}
      onPress={(event) => claimTap(event) && open(target.current)}
      style={size}
      {...adjustable({
        label: `${title}: ${labels.counted(grid.daysWritten, "day")} with a sentence`,
        value: cursor - firstCell,
        max: lastCell - firstCell,
        valueText: `${labels.fullDate(cursorDate, today)}: ${speak(summaryOn(grid.entries, cursorDate))}`,
        sideStep: 7,
        onChange: (day) => {
          setStepped(firstCell + day);
          onStep(firstCell + day);
        },
        onActivate: () => open(cursor),
      })}
    >
      <View style={styles.untouchable}>
        <Svg {...size} aria-hidden>
          <LevelShapes paths={paths} />
          {shiftDate(start, lastCell) === today && (
            <Path d={cellPath(lastCell, -1.4)} fill="none" stroke={palette.ink} strokeWidth={1.2} />
          )}
          {marked !== null && (
            <Path d={cellPath(marked, -1)} fill="none" stroke={palette.quiet} strokeWidth={2} />
          )}
        </Svg>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
