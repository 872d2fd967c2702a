import { type DiaryMonth, withCapital } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, themed, THUMB } from "@/theme";

export function MonthHeading({ month }: { month: DiaryMonth }): ReactNode {
  return (
    <View testID={`timeline-month-${month}`} style={useStyles().heading}>
      <AppText weight="strong" role="heading" aria-level={2}>
        {withCapital(useLabels().month(month))}
      </AppText>
    </View>
  );
}

/** Names the month being read once the header has scrolled away, as the top of a book's page does. */
export function RunningHead({ month, onJump }: { month: DiaryMonth; onJump: () => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View testID="running-head" style={styles.running}>
      <AppText face="numeral" weight="strong" style={styles.name}>
        {withCapital(useLabels().month(month))}
      </AppText>
      <GlyphButton glyph="calendar" label={t`Jump to month`} onPress={onJump} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  // The running head covers it after a jump.
  heading: {
    minHeight: THUMB,
    justifyContent: "flex-end",
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.gutter,
  },
  running: {
    position: "absolute",
    zIndex: 1,
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  name: { flex: 1, paddingVertical: SPACE.md },
}));
