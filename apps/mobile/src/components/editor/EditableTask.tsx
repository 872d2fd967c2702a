import type { DiaryDate, DoneTask } from "@diary/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { TaskLine } from "@/components/ui/TaskLine";
import { useDiary } from "@/hooks/useDiary";
import { themed } from "@/theme";

import { TitleField } from "./TitleField";
import { useTaskKeys } from "./useTaskKeys";

const ACTIONS = [
  { name: "activate", label: msg`Edit` },
  { name: "delete", label: msg`Delete` },
  { name: "up", label: msg`Move up` },
  { name: "down", label: msg`Move down` },
];

interface EditableTaskProps {
  date: DiaryDate;
  task: DoneTask;
  position: number;
  isEdited: boolean;
  onEdit: (id: string) => void;
}

/** A task, or its field. A screen reader has an action for each of the list's gestures. */
export const EditableTask = memo(function EditableTask({
  date,
  task,
  position,
  isEdited,
  onEdit,
}: EditableTaskProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { tasks } = useDiary();
  const edit = (): void => onEdit(task.id);

  function act(name: string): void {
    if (name === "activate") edit();
    else if (name === "delete") tasks.remove(date, task.id);
    else tasks.move(date, task.id, position + (name === "up" ? -1 : 1));
  }

  const keys = useTaskKeys(act);

  if (isEdited) {
    return (
      <View style={styles.row}>
        <TitleField date={date} id={task.id} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={task.title}
      accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label: t(label) }))}
      onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
      onAccessibilityTap={edit}
      onPress={edit}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...keys}
    >
      <TaskLine title={task.title} />
    </Pressable>
  );
});

const useStyles = themed((palette) => ({
  row: { borderBottomWidth: 1, borderColor: palette.hairline },
  pressed: { opacity: 0.7 },
}));
