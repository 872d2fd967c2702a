import { type ReactNode, useEffect, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { CORNER, EASE, SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { Press } from "./Press";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Nothing is chosen while this is none of the options. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Small and outlined, to stand beside a label. */
  compact?: boolean;
}

/** A choice of one among a few. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  compact,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const [boxes, setBoxes] = useState<Record<number, LayoutRectangle>>({});
  const chosen = options.findIndex((option) => option.value === value);
  const box = boxes[chosen];
  // Once one option wraps, each gets a line.
  const isStacked = Object.values(boxes).some(({ y }) => y > 0);

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {compact && <View style={styles.outline} />}
      {box && <Selection box={box} inset={compact ? SPACE.xs : 0} />}
      {options.map((option, index) => (
        <Press
          key={option.label}
          role="radio"
          aria-checked={index === chosen}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => setBoxes((known) => ({ ...known, [index]: layout }))}
          style={[styles.segment, isStacked && styles.stacked]}
        >
          <AppText
            face={compact ? "small" : "body"}

            tone={box && index === chosen ? "paper" : "ink"}
          >
            {option.label}
          </AppText>
        </Press>
      ))}
    </View>
  );
}

function Selection({
  box: { x, y, width, height },
  inset,
}: {
  box: LayoutRectangle;
  inset: number;
}): ReactNode {
  const styles = useStyles();
  const place = useSharedValue({ left: x, top: y, width, height });
  useEffect(
    () => place.set(withTiming({ left: x, top: y, width, height }, EASE)),
    [place, x, y, width, height],
  );
  const sliding = useAnimatedStyle(() => ({ ...place.get() }));
  return (
    <Animated.View style={[styles.selection, { padding: inset }, sliding]}>
      <View style={[styles.fill, { borderRadius: CORNER.control - inset }]} />
    </Animated.View>
  );
}

const useStyles = themed((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderRadius: CORNER.control,
    borderColor: palette.hairline,
  },
  segment: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACE.md },
  stacked: { width: "100%" },
  selection: { position: "absolute" },
  fill: { flex: 1, backgroundColor: palette.ink },
}));
