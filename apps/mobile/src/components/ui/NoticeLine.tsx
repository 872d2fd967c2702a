import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme";

import { Card } from "./Card";

/** The frame of Today's one line. With long words or large text, the actions drop under `children`. */
export function NoticeLine({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Card testID="today-notice" style={styles.card}>
      <View style={styles.words}>{children}</View>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.lg,
    marginTop: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0 },
});
