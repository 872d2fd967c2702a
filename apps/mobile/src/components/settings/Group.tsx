import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SPACE } from "@/theme";

/** A titled card of settings. */
export function Group({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      <AppText face="eyebrow" role="heading" aria-level={2}>
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
      {note && (
        <AppText face="small" tone="quiet">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginBottom: 24 },
  card: { padding: SPACE.xs },
});
