import { cellAt, type DiaryDate, GRID_WEEKS, isWritten, shiftDate, type YearGrid } from "@diary/core";
import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { adjustable } from "@/components/ui/adjustable";
import { SPOKEN_LEVELS } from "@/components/ui/level-names";
import { claimTap } from "@/components/ui/TapShield";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { usePalette } from "@/theme";

import { cellPath, PITCH } from "./grid-paths";
import { LevelShapes } from "./LevelShapes";

export const GRID_WIDTH = GRID_WEEKS * PITCH;
export const GRID_HEIGHT = 7 * PITCH;

interface GridCellsProps {
  grid: YearGrid;
  paths: readonly string[];
  onOpen: (date: DiaryDate) => void;
  /** A screen reader or a key moved to this cell, which may be out of sight. */
  onStep: (cell: number) => void;
}

/** The 53 × 7 cells as one control, which works the day out from where it is touched. */
export function GridCells({ grid, paths, onOpen, onStep }: GridCellsProps): ReactNode {
  const labels = useLabels();
  const palette = usePalette();
  const { haptics } = useDevice();
  const today = useDiaryState((state) => state.today);
  const last = grid.levels.length - 1;
  const [stepped, setStepped] = useState<number | null>(null);
  const [pressed, setPressed] = useState<number | null>(null);
  const target = useRef<number | null>(null);
  const cursor = Math.min(stepped ?? last, last);
  const marked = pressed ?? stepped;

  function aim({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    // A key press has no position.
    target.current = locationX === undefined ? cursor : cellAt(grid, locationX / PITCH, locationY / PITCH);
    setPressed(target.current);
  }

  function open(cell: number | null): void {
    if (cell === null) return;
    haptics.pressed();
    onOpen(shiftDate(grid.start, cell));
  }

  const written = grid.levels.filter(isWritten).length;
  return (
    <Pressable
      testID="contribution-grid"
      onPressIn={aim}
      onPressOut={() => setPressed(null)}
      onPress={(event) => claimTap(event) && open(target.current)}
      style={styles.cells}
      {...adjustable({
        label: `Last ${GRID_WEEKS} weeks: ${labels.counted(written, "day")} with a sentence`,
        value: cursor,
        max: last,
        valueText: `${labels.fullDate(shiftDate(grid.start, cursor), today)}: ${SPOKEN_LEVELS[grid.levels[cursor] ?? 0]}`,
        sideStep: 7,
        onChange: (cell) => {
          setStepped(cell);
          onStep(cell);
        },
        onActivate: () => open(cursor),
      })}
    >
      <View style={styles.untouchable}>
        <Svg width={GRID_WIDTH} height={GRID_HEIGHT} aria-hidden>
          <LevelShapes paths={paths} />
          <Path d={cellPath(last, -1.4)} fill="none" stroke={palette.ink} strokeWidth={1.2} />
          {marked !== null && (
            <Path d={cellPath(marked, -1)} fill="none" stroke={palette.quiet} strokeWidth={2} />
          )}
        </Svg>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cells: { width: GRID_WIDTH, height: GRID_HEIGHT },
  untouchable: { pointerEvents: "none" },
});
