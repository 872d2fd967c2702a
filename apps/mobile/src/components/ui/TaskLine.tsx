import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme";

import { DiaryText } from "./DiaryText";
import { Glyph } from "./Glyph";

export function TaskLine({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Glyph name="check" size={16} />
      <DiaryText text={title} style={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  // Without the minimum, a browser widens the row to fit an unbroken word.
  title: { flex: 1, minWidth: 0 },
});
