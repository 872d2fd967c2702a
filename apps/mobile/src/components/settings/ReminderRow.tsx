import type { Reminder } from "@diary/core";
import type { ReactNode } from "react";
import { Platform, StyleSheet, Switch, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GlyphButton } from "@/components/ui/Buttons";
import { Press } from "@/components/ui/Press";
import { useDiary } from "@/hooks/useDiary";
import { useLabels } from "@/hooks/useLabels";
import { SPACE, usePalette } from "@/theme";

export function ReminderRow({ reminder, onRetime }: { reminder: Reminder; onRetime: () => void }): ReactNode {
  const labels = useLabels();
  const { reminders } = useDiary();
  const palette = usePalette();
  const time = labels.clock(reminder);
  const { id, enabled } = reminder;
  return (
    <View style={styles.row}>
      <Press aria-label={`Change the ${time} reminder`} onPress={onRetime} style={styles.time}>
        <AppText face="quote" tone={enabled ? "ink" : "quiet"}>
          {time}
        </AppText>
      </Press>
      <View>
        <Switch
          aria-label={`Reminder at ${time}`}
          value={enabled}
          onValueChange={(value) => void reminders.setEnabled(id, value)}
          trackColor={{ false: palette.levels[1], true: palette.quiet }}
          ios_backgroundColor={palette.levels[1]}
          thumbColor={enabled ? palette.ink : palette.levels[0]}
          {...Platform.select({ web: { activeThumbColor: palette.ink } })}
        />
      </View>
      <GlyphButton
        glyph="trash"
        label={`Delete the ${time} reminder`}
        onPress={() => void reminders.remove(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingLeft: SPACE.md },
  time: { flex: 1 },
});
