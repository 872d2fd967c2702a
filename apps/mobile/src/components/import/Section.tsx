import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/theme";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText face="eyebrow" role="heading" aria-level={3}>
        {title}
      </AppText>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.sm } });
