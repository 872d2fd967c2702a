import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme";

import { AppText } from "./AppText";
import { GlyphButton } from "./Buttons";

interface PageHeaderProps {
  title: string;
  eyebrow?: string;
  titleTestID?: string;
  onBack?: () => void;
  /** Controls, at the right. */
  children?: ReactNode;
}

export function PageHeader({ title, eyebrow, titleTestID, onBack, children }: PageHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <GlyphButton glyph="back" label={t`Back`} testID="back" onPress={onBack} />
        </View>
      )}
      <View style={styles.titles}>
        {eyebrow && <AppText face="eyebrow">{eyebrow}</AppText>}
        <AppText face="title" role="heading" testID={titleTestID}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE.sm,
    // A glyph is smaller than its touch target; this lines the glyph up with the gutter.
    marginRight: -SPACE.md,
    alignItems: "center",
    paddingTop: 24,
    paddingBottom: SPACE.gutter,
  },
  back: { marginLeft: -SPACE.lg },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
