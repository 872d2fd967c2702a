import type { ReactNode } from "react";
import { View } from "react-native";

import { CORNER, themed } from "@/theme";

import { KNOB } from "./score-scale";

/** What a slider looks like. It has no knob until there is a score. */
export function ScoreTrack({ score }: { score: number | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.track}>
        {score !== null && (
          <View style={[styles.filled, { width: `${score}%` }]}>
            <View testID="score-knob" style={styles.knob} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: { position: "absolute", inset: 0, justifyContent: "center", pointerEvents: "none" },
  track: {
    height: 3,
    marginHorizontal: KNOB / 2,
    borderRadius: CORNER.round,
    backgroundColor: palette.hairline,
  },
  filled: { height: 3, justifyContent: "center", borderRadius: CORNER.round, backgroundColor: palette.ink },
  knob: {
    position: "absolute",
    right: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: CORNER.round,
    backgroundColor: palette.ink,
  },
}));
