import type { DiaryDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Segments } from "@/components/ui/Segments";
import { SpaceBetween } from "@/components/ui/SpaceBetween";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

import { ContributionGrid } from "./ContributionGrid";
import { GridLegend } from "./GridLegend";
import { BY_SCORE, BY_WRITING } from "./shadings";
import type { Period } from "./usePeriod";

/** The grid, between its controls and its one figure. An empty diary gets an invitation in their place. */
export function PeriodGrid({
  period,
  onOpen,
}: {
  period: Period;
  onOpen: (date: DiaryDate) => void;
}): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const [shading, setShading] = useState(BY_WRITING);
  const { year, grid, hasEarlier } = period;
  const title = year ? labels.year(year) : t`Last 53 weeks`;
  const figure = t(shading.figure(grid, labels));
  const cells = <ContributionGrid title={title} grid={grid} shading={shading} onOpen={onOpen} />;

  if (!year && !hasEarlier) {
    return (
      <View>
        <AppText testID="grid-figures" face="quote">{t`Write today to start`}</AppText>
        {cells}
      </View>
    );
  }
  return (
    <View>
      <SpaceBetween style={styles.controls}>
        <Stepper title={title} period={period} />
        <Segments
          compact
          label={t`Shade the days by`}
          options={[BY_WRITING, BY_SCORE].map((value) => ({ value, label: t(value.name) }))}
          value={shading}
          onChange={setShading}
        />
      </SpaceBetween>
      {cells}
      <SpaceBetween style={styles.foot}>
        <LiveRegion spoken={figure} style={styles.figure}>
          <AppText testID="grid-figures" face="small" weight="strong">
            {figure}
          </AppText>
        </LiveRegion>
        <GridLegend shading={shading} />
      </SpaceBetween>
    </View>
  );
}

function Stepper({
  title,
  period: { year, hasEarlier, stepBack },
}: {
  title: string;
  period: Period;
}): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.stepper}>
      <GlyphButton
        glyph="previous"
        label={t`Earlier year`}
        repeats
        disabled={!hasEarlier}
        onPress={() => stepBack(1)}
      />
      <LiveRegion spoken={title} style={styles.period}>
        <AppText
          testID="grid-period"
          role="heading"
          aria-level={2}
          face={year ? "numeral" : "choice"}
          weight="strong"
          style={styles.centred}
        >
          {title}
        </AppText>
      </LiveRegion>
      <GlyphButton glyph="next" label={t`Later year`} repeats disabled={!year} onPress={() => stepBack(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: 0 },
  // Its width does not depend on the title, so the arrows stay under the finger.
  stepper: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: 160,
    maxWidth: 210,
    marginLeft: -SPACE.lg,
    marginRight: -SPACE.sm,
  },
  // Reaches into the arrows' empty margins.
  period: { flex: 1, justifyContent: "center", marginHorizontal: -SPACE.md, pointerEvents: "none" },
  centred: { textAlign: "center" },
  foot: { marginTop: SPACE.md },
  figure: { flexShrink: 1 },
});
