import type { DiaryDate } from "@diary/core";
import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "expo-router";
import { type ReactNode, type RefObject, useEffect } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { type KeyboardAwareScrollViewRef, KeyboardController } from "@/components/ui/keyboard";
import { useDiary } from "@/hooks/useDiary";
import { NEW_TASK } from "@/lib/editing/fields";
import { SPACE } from "@/theme";

import { TaskList } from "./TaskList";
import { TitleField } from "./TitleField";

interface DayTasksProps {
  date: DiaryDate;
  isToday: boolean;
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
}

export function DayTasks({ date, isToday, scroller }: DayTasksProps): ReactNode {
  const { t } = useLingui();
  const diary = useDiary();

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
      <TaskList date={date} scroller={scroller} />
      <TitleField date={date} id={NEW_TASK} />
    </View>
  );
}
