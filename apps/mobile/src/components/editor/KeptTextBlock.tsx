import type { KeptText } from "@diary/core";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACE, themed } from "@/theme";

import { AppText } from "./AppText";
import { DiaryText } from "./DiaryText";

const LABELS: Record<KeptText["kind"], string> = {
  unfinished: "Unfinished",
  task: "Unfinished task",
  imported: "From an import",
  original: "Original",
};

/** Kept text under its label. `children` are its actions. */
export function KeptTextBlock({ kept, children }: { kept: KeptText; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="kept-text" style={styles.block}>
      <AppText face="eyebrow" style={styles.label}>
        {LABELS[kept.kind]}
      </AppText>
      <DiaryText selectable text={kept.text} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  block: { paddingLeft: SPACE.lg, borderLeftWidth: 2, borderColor: palette.levels[1] },
  label: { marginBottom: SPACE.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 24 },
}));
