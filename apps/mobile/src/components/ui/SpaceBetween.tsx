import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/theme";

/** A row with its children pushed apart. It wraps when large text leaves no room. */
export function SpaceBetween({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
});
