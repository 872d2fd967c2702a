import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";

export function TaskLine({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Glyph name="check" size={16} />
      <AppText style={styles.title}>{title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  title: { flex: 1 },
});
