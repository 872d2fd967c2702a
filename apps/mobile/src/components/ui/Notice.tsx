import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme";

import { AppText } from "./AppText";
import { TextButton } from "./Buttons";

interface NoticeProps {
  title: string;
  detail?: string;
  action: string;
  onAction: () => void;
}

/** Fills an empty, locked or failed screen with what happened and one way on. */
export function Notice({ title, detail, action, onAction }: NoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <AppText face="quote" role="heading" aria-level={1} style={styles.centred}>
        {title}
      </AppText>
      {detail && (
        <AppText tone="quiet" style={styles.centred}>
          {detail}
        </AppText>
      )}
      <View style={styles.action}>
        <TextButton label={action} onPress={onAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: "center", gap: SPACE.sm, paddingVertical: SPACE.block },
  centred: { textAlign: "center" },
  action: { alignSelf: "center", minWidth: 160, maxWidth: "100%", marginTop: SPACE.lg },
});
