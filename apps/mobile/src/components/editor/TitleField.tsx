import type { DiaryDate } from "@diary/core";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { NEW_TASK, TITLE_REFUSALS, titleVerdict } from "@/lib/state/tasks";
import { SPACE } from "@/theme";

/** The add field, or a task being edited. Return or leaving the field saves it. */
export function TitleField({ date, id }: { date: DiaryDate; id: string }): ReactNode {
  const { tasks } = useDiary();
  // Today can be open in two editors at once, and the covered one must not take the keyboard.
  const onScreen = useIsFocused();
  const isNew = id === NEW_TASK;
  const text = useDiaryState((state) => state.titleDrafts[date]?.[id] ?? "");
  const kind = useDiaryState((state) => titleVerdict(state, date, id).kind);
  // An empty add field is no mistake until Return is pressed on it.
  const [sentEmpty, setSentEmpty] = useState(false);
  const refusal =
    kind === "accepted" || (kind === "empty" && isNew && !sentEmpty) ? "" : TITLE_REFUSALS[kind];
  useAnnouncement(refusal);

  return (
    <View>
      <View style={styles.line}>
        <Glyph name={isNew ? "plus" : "check"} size={16} tone="quiet" />
        <Field
          testID={isNew ? "task-add" : undefined}
          aria-label={isNew ? "Add a task" : "Task title"}
          placeholder={isNew ? "Add a task" : undefined}
          value={text}
          autoFocus={!isNew && onScreen}
          // The keyboard stays up, ready for the next task or for a correction.
          submitBehavior="submit"
          blurOnSubmit={Platform.select({ web: false })}
          onChangeText={(typed) => {
            setSentEmpty(false);
            tasks.typeTitle(date, id, typed);
          }}
          onSubmitEditing={() => (kind === "empty" ? setSentEmpty(true) : tasks.submitTitle(date, id))}
          onBlur={() => {
            setSentEmpty(false);
            tasks.submitTitle(date, id);
          }}
          style={styles.field}
        />
      </View>
      <View aria-live="polite" collapsable={false}>
        {refusal !== "" && (
          <AppText face="small" weight="strong" style={styles.refusal}>
            {refusal}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  field: { flex: 1, minWidth: 0, paddingVertical: SPACE.md },
  refusal: { marginLeft: SPACE.lg + SPACE.md, marginBottom: SPACE.sm },
});
