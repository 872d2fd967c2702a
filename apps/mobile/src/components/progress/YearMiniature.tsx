import { GRID_HEIGHT } from "@diary/core";
import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { CORNER, themed, THUMB } from "@/theme";

import { LevelShapes } from "./LevelShapes";

interface YearMiniatureProps {
  paths: readonly string[];
  /** The grid's whole width, scroll position and visible width, in the grid's units. */
  gridWidth: number;
  offset: SharedValue<number>;
  visibleWidth: number;
  onSeek: (x: number) => void;
}

/** The whole year, with a frame around the part in view. A screen reader uses the grid itself. */
export function YearMiniature({
  paths,
  gridWidth,
  offset,
  visibleWidth,
  onSeek,
}: YearMiniatureProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scale = width / gridWidth;
  const frame = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, Math.min(offset.get(), gridWidth - visibleWidth)) * scale }],
  }));
  const seek = ({ nativeEvent }: GestureResponderEvent): void => onSeek(nativeEvent.locationX / scale);

  return (
    <View
      testID="year-miniature"
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={seek}
      onResponderMove={seek}
      style={styles.strip}
    >
      <View style={styles.drawing}>
        <Svg
          width={width}
          height={GRID_HEIGHT * scale}
          viewBox={`0 0 ${gridWidth} ${GRID_HEIGHT}`}
          style={styles.faded}
        >
          <LevelShapes paths={paths} />
        </Svg>
        <Animated.View
          testID="year-frame"
          style={[styles.frame, { width: visibleWidth * scale + 4 }, frame]}
        />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  strip: { minHeight: THUMB + 4, justifyContent: "center" },
  drawing: { pointerEvents: "none" },
  // Lets the frame stand out against a full year.
  faded: { opacity: 0.6 },
  frame: {
    position: "absolute",
    top: -2,
    bottom: -2,
    left: -2,
    borderWidth: 1.5,
    borderRadius: CORNER.cell,
    borderColor: palette.ink,
  },
}));
