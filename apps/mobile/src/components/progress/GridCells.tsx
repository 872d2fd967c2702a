import {
  bandHeight,
  cellAt,
  cellOn,
  cellShape,
  type DiaryDate,
  type GridLayout,
  gridPaths,
  shiftDate,
  summaryOn,
  type YearGrid,
} from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { adjustable } from "@/components/ui/adjustable";
import { claimTap } from "@/components/ui/TapShield";
import { useDevice, useDiaryState } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { usePalette } from "@/theme";

import type { Shading } from "./shadings";

/** Room around the drawing for the ring of a cell at its edge. */
const OVERHANG = 2;

interface GridCellsProps {
  title: string;
  grid: YearGrid;
  layout: GridLayout;
  shading: Shading;
  onOpen: (date: DiaryDate) => void;
}

/** All the cells as one control, which works the day out from where it is touched. */
export function GridCells({ title: period, grid, layout, shading, onOpen }: GridCellsProps): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const palette = usePalette();
  const { haptics } = useDevice();
  const today = useDiaryState((state) => state.today);
  const { start, firstCell, lastCell, entries, daysWritten } = grid;
  const size = { width: layout.bandColumns * layout.pitch, height: layout.bands * bandHeight(layout) };
  const paths = useMemo(() => gridPaths(grid, layout, shading.shadeOf), [grid, layout, shading]);
  const [stepped, setStepped] = useState<number | null>(null);
  const [pressed, setPressed] = useState<number | null>(null);
  const target = useRef<number | null>(null);

  const hasToday = cellOn(grid, today) === lastCell;
  // In a past year, a screen reader or a key starts from the last entry, since its December may be blank.
  const home = cellOn(grid, hasToday ? today : (entries[entries.length - 1]?.date ?? today));
  const cursor = Math.min(stepped ?? home, lastCell);
  const marked = pressed ?? (stepped === null ? null : cursor);
  const date = labels.fullDate(shiftDate(start, cursor), today);
  const contents = t(shading.speak(summaryOn(entries, shiftDate(start, cursor))));
  const ring = cellShape(layout, -1.6);

  function aim({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    // A key press has no position.
    target.current = locationX === undefined ? cursor : cellAt(grid, layout, locationX, locationY);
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
        label: t`${period}: ${plural(daysWritten, { one: "# day with a sentence", other: "# days with a sentence" })}`,
        value: cursor - firstCell,
        max: lastCell - firstCell,
        valueText: t`${date}: ${contents}`,
        sideStep: 7,
        onChange: (day) => setStepped(firstCell + day),
        onActivate: () => open(cursor),
      })}
    >
      <View style={styles.drawing}>
        <Svg
          aria-hidden
          width={size.width + 2 * OVERHANG}
          height={size.height + 2 * OVERHANG}
          viewBox={[-OVERHANG, -OVERHANG, size.width + 2 * OVERHANG, size.height + 2 * OVERHANG].join(" ")}
        >
          {paths.map((path, shade) => (
            <Path key={shade} d={path} fill={palette[shading.tones][shade]} />
          ))}
          {hasToday && <Path d={ring(lastCell)} fill="none" stroke={palette.ink} strokeWidth={1} />}
          {marked !== null && <Path d={ring(marked)} fill="none" stroke={palette.quiet} strokeWidth={2} />}
        </Svg>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ drawing: { margin: -OVERHANG, pointerEvents: "none" } });
