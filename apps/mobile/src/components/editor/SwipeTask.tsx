import type { DiaryDate, DoneTask } from "@diary/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Sortable from "react-native-sortables";

import { Glyph } from "@/components/ui/Glyph";
import { TaskLine } from "@/components/ui/TaskLine";
import { useDiary, useDiaryState } from "@/hooks/useDiary";
import { isBeingEdited } from "@/lib/editing/fields";
import { themed } from "@/theme";

import { TitleField } from "./TitleField";
import { useTaskKeys } from "./useTaskKeys";

const ACTIONS = [
  { name: "activate", label: msg`Edit` },
  { name: "delete", label: msg`Delete` },
  { name: "up", label: msg`Move up` },
  { name: "down", label: msg`Move down` },
];

/** A task's row: a tap edits it and a swipe deletes it. A screen reader has an action for each gesture. */
export function SwipeTask({
  date,
  task,
  position,
}: {
  date: DiaryDate;
  task: DoneTask;
  position: number;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { tasks } = useDiary();
  const editing = useDiaryState((state) => isBeingEdited(state, date, task.id));
  const edit = (): void => tasks.edit(task.id);
  const remove = (): void => tasks.remove(date, task.id);

  function act(name: string): void {
    if (name === "activate") edit();
    else if (name === "delete") remove();
    else tasks.move(date, task.id, position + (name === "up" ? -1 : 1));
  }

  const keys = useTaskKeys(act);

  if (editing) {
    return (
      <View style={styles.row}>
        <TitleField date={date} id={task.id} />
      </View>
    );
  }
  return (
    <Swipeable
      renderRightActions={() => (
        <View style={styles.bin}>
          <Glyph name="trash" size={18} tone="paper" />
        </View>
      )}
      overshootFriction={8}
      onSwipeableWillOpen={remove}
    >
      <Sortable.Touchable onTap={edit}>
        <View
          accessible
          role="button"
          aria-label={task.title}
          accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label: t(label) }))}
          onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
          onAccessibilityTap={edit}
          style={styles.row}
          {...keys}
        >
          <TaskLine title={task.title} />
        </View>
      </Sortable.Touchable>
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  row: { borderBottomWidth: 1, borderColor: palette.hairline, backgroundColor: palette.paper },
  bin: { width: 120, alignItems: "center", justifyContent: "center", backgroundColor: palette.ink },
}));
