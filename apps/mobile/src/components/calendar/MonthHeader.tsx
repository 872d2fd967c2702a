import { type DiaryMonth, withCapital } from "@diary/core";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Glyph } from "@/components/ui/Glyph";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Press } from "@/components/ui/Press";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

interface MonthHeaderProps {
  month: DiaryMonth;
  entries: number;
  hasLater: boolean;
  onStep: (months: number) => void;
  onChoose: () => void;
}

/** The arrows keep to the title's first line, so that no month's name can move them. */
export function MonthHeader({
  month: shown,
  entries,
  hasLater,
  onStep,
  onChoose,
}: MonthHeaderProps): ReactNode {
  const { t } = useLingui();
  const month = useLabels().month(shown);
  const count = t`${plural(entries, { one: "# day with an entry", other: "# days with entries" })}`;
  return (
    <LiveRegion spoken={`${month}\n${count}`} style={styles.header}>
      <AppText face="eyebrow">{count}</AppText>
      <View style={styles.line}>
        <Press
          testID="calendar-title"
          aria-label={t`${month}, jump to month`}
          onPress={onChoose}
          style={styles.title}
        >
          <AppText face={useIsNarrow() ? "smallTitle" : "title"} role="heading" style={styles.name}>
            {withCapital(month)}
          </AppText>
          <View>
            <Glyph name="down" size={18} tone="quiet" />
          </View>
        </Press>
        <GlyphButton glyph="previous" label={t`Previous month`} repeats onPress={() => onStep(-1)} />
        <GlyphButton
          glyph="next"
          label={t`Next month`}
          repeats
          disabled={!hasLater}
          onPress={() => onStep(1)}
        />
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 24, paddingBottom: SPACE.lg },
  // The top margin puts the title where other screens have theirs, though its touch target is taller.
  line: { flexDirection: "row", alignItems: "flex-start", marginTop: -SPACE.xs, marginRight: -SPACE.md },
  title: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACE.xs, marginRight: "auto" },
  name: { flexShrink: 1, minWidth: 0 },
});
