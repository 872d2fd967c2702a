import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACE, themed } from "@/theme";

import { DiaryText } from "./DiaryText";

export function TaskLine({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.check} />
      <DiaryText text={title} style={styles.title} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  // Two sides of a turned box. A day can have thirty, and an SVG icon costs several views each.
  check: {
    width: 11,
    height: 6,
    marginHorizontal: 2.5,
    marginBottom: 3,
    borderLeftWidth: 1.25,
    borderBottomWidth: 1.25,
    borderColor: palette.ink,
    transform: [{ rotate: "-45deg" }],
  },
  // Without the minimum, a browser widens the row to fit an unbroken word.
  title: { flex: 1, minWidth: 0 },
}));
