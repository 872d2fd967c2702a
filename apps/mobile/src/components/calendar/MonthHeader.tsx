import type { DiaryMonth } from "@diary/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Glyph } from "@/components/ui/Glyph";
import { LiveRegion } from "@/components/ui/LiveRegion";
import { Press } from "@/components/ui/Press";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, THUMB } from "@/theme";

interface MonthHeaderProps {
  month: DiaryMonth;
  entries: number;
  hasLater: boolean;
  onStep: (months: number) => void;
  onChoose: () => void;
}

/** The title has a line to itself and the arrows a fixed corner, so no month's name can move them. */
export function MonthHeader({ month, entries, hasLater, onStep, onChoose }: MonthHeaderProps): ReactNode {
  const labels = useLabels();
  const title = labels.month(month);
  const count = labels.counted(entries, "day with an entry", "days with entries");
  return (
    <View style={styles.header}>
      <LiveRegion spoken={`${title}, ${count}`}>
        <AppText face="eyebrow" style={styles.count}>
          {count}
        </AppText>
        <Press
          testID="calendar-title"
          aria-label={`${title}, jump to month`}
          onPress={onChoose}
          style={styles.title}
        >
          <AppText face="title" role="heading" style={styles.name}>
            {title}
          </AppText>
          <View>
            <Glyph name="down" size={18} tone="quiet" />
          </View>
        </Press>
      </LiveRegion>
      <View style={styles.arrows}>
        <GlyphButton glyph="previous" label="Previous month" repeats onPress={() => onStep(-1)} />
        <GlyphButton glyph="next" label="Next month" repeats disabled={!hasLater} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 24, paddingBottom: SPACE.lg },
  count: { marginRight: 2 * THUMB - SPACE.md },
  // The margin puts the title where other screens have theirs, though its touch target is taller.
  title: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACE.xs,
    maxWidth: "100%",
    marginTop: -SPACE.xs,
  },
  name: { flexShrink: 1 },
  arrows: { position: "absolute", top: 14, right: -SPACE.md, flexDirection: "row" },
});
