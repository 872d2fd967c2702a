import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CORNER, themed } from "@/theme";

import { KNOB, MIDDLE_SCORE, TOP_SCORE } from "./score-scale";

/** What a slider looks like. Without a score, a hollow knob waits in the middle. */
export function ScoreTrack({ score }: { score: number | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.track}>
        <View style={[styles.reach, score !== null && styles.filled, { width: `${score ?? MIDDLE_SCORE}%` }]}>
          <View testID="score-knob" style={[styles.knob, score !== null && styles.filled]} />
        </View>
      </View>
      <View aria-hidden style={styles.ends}>
        {[0, TOP_SCORE].map((end) => (
          <AppText key={end} face="label" tone="quiet">
            {end}
          </AppText>
        ))}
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
  reach: { height: 3, justifyContent: "center", borderRadius: CORNER.round },
  knob: {
    position: "absolute",
    right: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.quiet,
    backgroundColor: palette.paper,
  },
  filled: { borderColor: palette.ink, backgroundColor: palette.ink },
  ends: {
    position: "absolute",
    top: "50%",
    left: KNOB / 2,
    right: KNOB / 2,
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: KNOB / 2 + 2,
  },
}));
