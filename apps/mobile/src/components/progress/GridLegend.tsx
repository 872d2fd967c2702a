import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { usePalette } from "@/theme";

import type { Shading } from "./shadings";

/** The shades in a row, between what the faintest and the strongest mean. */
export function GridLegend({ shading }: { shading: Shading }): ReactNode {
  const { t } = useLingui();
  const { levels, scores } = usePalette();
  const { from, tones, to } = {
    levels: {
      from: t({ message: "Blank", comment: "The grid's legend: a day with no entry. Short." }),
      tones: levels,
      to: t({ message: "Full day", comment: "The grid's legend: a sentence, a score and tasks. Short." }),
    },
    scores: { from: "0", tones: scores.slice(1), to: "100" },
  }[shading.tones];

  return (
    <View aria-hidden testID="grid-legend" style={styles.legend}>
      <AppText face="label" tone="quiet">
        {from}
      </AppText>
      <View style={styles.swatches}>
        {tones.map((tone) => (
          <View key={tone} style={[styles.swatch, { backgroundColor: tone }]} />
        ))}
      </View>
      <AppText face="label" tone="quiet">
        {to}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatches: { flexDirection: "row", gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
