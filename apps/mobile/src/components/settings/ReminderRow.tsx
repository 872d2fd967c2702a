import type { Reminder } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Press } from "@/components/ui/Press";
import { Toggle } from "@/components/ui/Toggle";
import { useDiary } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { SPACE } from "@/theme";

export function ReminderRow({ reminder, onRetime }: { reminder: Reminder; onRetime: () => void }): ReactNode {
  const { t } = useLingui();
  const labels = useLabels();
  const { reminders } = useDiary();
  const time = labels.clock(reminder);
  const { id, enabled } = reminder;
  return (
    <View style={styles.row}>
      <Press aria-label={t`Change the ${time} reminder`} onPress={onRetime} style={styles.time}>
        <AppText face="quote" tone={enabled ? "ink" : "quiet"}>
          {time}
        </AppText>
      </Press>
      <Toggle
        label={t`Reminder at ${time}`}
        value={enabled}
        onChange={(value) => void reminders.setEnabled(id, value)}
      />
      <GlyphButton
        glyph="trash"
        label={t`Delete the ${time} reminder`}
        onPress={() => void reminders.remove(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingLeft: SPACE.md },
  time: { flex: 1 },
});
