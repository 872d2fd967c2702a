import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CORNER, SPACE, themed } from "@/theme";

/** `done` is a share, from 0 to 1. */
export function ImportProgress({ label, done }: { label: string; done: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText face="small" tone="quiet">{`${label}…`}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  progress: { minHeight: 48, justifyContent: "center", gap: SPACE.sm },
  track: { borderRadius: CORNER.round, backgroundColor: palette.hairline },
  fill: { height: 4, borderRadius: CORNER.round, backgroundColor: palette.ink },
}));
