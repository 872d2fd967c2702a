import type { DiaryDate, DoneTask } from "@diary/core";
import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { type KeyboardAwareScrollViewRef, KeyboardController } from "react-native-keyboard-controller";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { AppText } from "@/components/ui/AppText";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { latest } from "@/lib/state/store";
import { NEW_TASK } from "@/lib/state/tasks";
import { SPACE } from "@/theme";

import { SwipeTask } from "./SwipeTask";
import { TitleField } from "./TitleField";

const LONG_PRESS_MS = 350;

interface DayTasksProps {
  date: DiaryDate;
  isToday: boolean;
  scroller: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function DayTasks({ date, isToday, scroller }: DayTasksProps): ReactNode {
  const diary = useDiary();
  const { haptics } = useDevice();
  const tasks = useDiaryState((state) => latest(state, date, "tasks"));
  const editing = useDiaryState((state) =>
    Object.keys(state.titleDrafts[date] ?? {}).some((id) => id !== NEW_TASK),
  );
  const renderTask = useCallback<SortableGridRenderItem<DoneTask>>(
    ({ item, index }) => <SwipeTask date={date} task={item} position={index} />,
    [date],
  );

  return (
    // A new row pushes the add field down, possibly under the keyboard.
    <View onLayout={() => KeyboardController.isVisible() && scroller.current?.assureFocusedInputVisible()}>
      <AppText face="eyebrow" style={{ marginBottom: SPACE.sm }}>
        {isToday ? "Done today" : "Done that day"}
      </AppText>
      {tasks.length > 0 && (
        <Sortable.Grid
          data={tasks as DoneTask[]}
          renderItem={renderTask}
          // In a field, a long press selects text.
          sortEnabled={!editing}
          scrollableRef={scroller}
          dragActivationDelay={LONG_PRESS_MS}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          onDragStart={haptics.lifted}
          onDragEnd={({ key, toIndex }) => diary.tasks.move(date, key, toIndex)}
        />
      )}
      <TitleField date={date} id={NEW_TASK} />
    </View>
  );
}
