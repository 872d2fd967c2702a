import type { DiaryDate, DoneTask } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { View } from "react-native";
import { type KeyboardAwareScrollViewRef, KeyboardController } from "react-native-keyboard-controller";
import { type AnimatedRef, FadeIn, FadeOut } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { AppText } from "@/components/ui/AppText";
import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { latestDay } from "@/lib/diary/store";
import { isBeingEdited, NEW_TASK } from "@/lib/editing/fields";
import { EASE, SPACE } from "@/theme";

import { SwipeTask } from "./SwipeTask";
import { TitleField } from "./TitleField";

const LONG_PRESS_MS = 350;
const ENTERING = FadeIn.duration(EASE.duration);
const EXITING = FadeOut.duration(EASE.duration);

interface DayTasksProps {
  date: DiaryDate;
  isToday: boolean;
  scroller: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function DayTasks({ date, isToday, scroller }: DayTasksProps): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();
  const { haptics } = useDevice();
  const tasks = useDiaryState((state) => latestDay(state, date).tasks);
  const editing = useDiaryState((state) => tasks.some(({ id }) => isBeingEdited(state, date, id)));
  const renderTask = useCallback<SortableGridRenderItem<DoneTask>>(
    ({ item, index }) => <SwipeTask date={date} task={item} position={index} />,
    [date],
  );

  // On a phone, leaving the screen does not blur the field. Unmounting is no sign: the date turning does that too.
  const navigation = useNavigation();
  useEffect(() => {
    const submit = (): void => diary.tasks.submitTitles(date);
    const subscriptions = (["blur", "beforeRemove"] as const).map((event) =>
      navigation.addListener(event, submit),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, diary, date]);

  return (
    // A new row pushes the add field down, possibly under the keyboard.
    <View onLayout={() => KeyboardController.isVisible() && scroller.current?.assureFocusedInputVisible()}>
      <AppText face="eyebrow" style={{ marginBottom: SPACE.sm }}>
        {isToday ? t`Done today` : t`Done that day`}
      </AppText>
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
        dimensionsAnimationType="worklet"
        itemEntering={ENTERING}
        itemExiting={EXITING}
        onDragStart={haptics.lifted}
        onDragEnd={({ key, toIndex }) => diary.tasks.move(date, key, toIndex)}
      />
      <TitleField date={date} id={NEW_TASK} />
    </View>
  );
}
