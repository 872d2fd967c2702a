import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Press } from "@/components/ui/Press";
import { Words } from "@/components/ui/Words";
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
      <Words face="eyebrow" role="heading" aria-level={2}>
        {title}
      </Words>
      <Card style={styles.card}>{children}</Card>
      {note && (
        <Words face="small" tone="quiet">
          {note}
        </Words>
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
      <Words weight="medium">{label}</Words>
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
