import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Press } from "@/components/ui/Press";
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

export function GroupAction({
  label,
  ...rest
}: {
  label: string;
  onPress: () => void;
  testID?: string;
}): ReactNode {
  return (
    <Press style={styles.inset} {...rest}>
      <AppText weight="medium">{label}</AppText>
    </Press>
  );
}

export function GroupText({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.inset, styles.text]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, marginBottom: 24 },
  card: { padding: SPACE.xs },
  inset: { padding: SPACE.md },
  text: { gap: SPACE.md },
});
