import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { Press } from "@/components/ui/Press";
import { Toggle } from "@/components/ui/Toggle";
import { SPACE, usePalette } from "@/theme";

interface Named {
  label: string;
  detail?: string;
}

interface ActionRowProps extends Named {
  glyph: GlyphName;
  onPress: () => void;
  /** Shows a spinner, and takes no tap. */
  busy?: boolean;
  testID?: string;
}

export function ActionRow({ glyph, label, detail, busy = false, ...rest }: ActionRowProps): ReactNode {
  const { quiet } = usePalette();
  return (
    <Press disabled={busy} aria-busy={busy} style={styles.row} {...rest}>
      <Glyph name={glyph} size={20} />
      <Name label={label} detail={detail} />
      {busy ? <ActivityIndicator aria-hidden color={quiet} /> : <Glyph name="next" size={18} tone="quiet" />}
    </Press>
  );
}

export function SwitchRow({
  label,
  detail,
  ...rest
}: Named & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  return (
    <View style={styles.row}>
      <Name label={label} detail={detail} />
      <Toggle label={label} {...rest} />
    </View>
  );
}

export function TextRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.text}>{children}</View>;
}

function Name({ label, detail }: Named): ReactNode {
  return (
    <View style={styles.name}>
      <AppText>{label}</AppText>
      {detail && (
        <AppText face="small" tone="quiet">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  name: { flex: 1, gap: 2 },
  text: { gap: SPACE.md, padding: SPACE.md },
});
