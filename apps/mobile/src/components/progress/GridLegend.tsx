import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACE, usePalette } from "@/theme";

export function GridLegend({ names }: { names: readonly string[] }): ReactNode {
  const tones = usePalette().levels;
  return (
    <View aria-hidden style={styles.legend}>
      {names.map((name, shade) => (
        <View key={name} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: tones[shade] }]} />
          <AppText face="label" tone="quiet">
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.xs },
  // Two to a row for either shading, so that switching moves nothing.
  key: { minWidth: "40%", flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
