import type { DiaryDate } from "@diary/core";
import { type ReactNode, type RefObject, useState } from "react";
import { type ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { useDevice, useDiary, useDiaryState } from "@/hooks/useDiary";
import { latestDay } from "@/lib/diary/store";
import { isBeingEdited } from "@/lib/editing/fields";

import { MovingTasks } from "./MovingTasks";
import { createTaskGestures } from "./task-gestures";
import { EditableTask } from "./EditableTask";

/** A day's tasks: a tap edits one, a swipe deletes it and a long press moves it. */
export function TaskList({
  date,
  scroller,
}: {
  date: DiaryDate;
  scroller: RefObject<ScrollView | null>;
}): ReactNode {
  const diary = useDiary();
  const { haptics } = useDevice();
  const tasks = useDiaryState((state) => latestDay(state, date).tasks);
  const edited = useDiaryState((state) =>
    tasks.flatMap(({ id }) => (isBeingEdited(state, date, id) ? id : [])).join(),
  );
  const isTyping = useDiaryState(({ editedTask }) => editedTask !== null && edited.includes(editedTask));
  const [{ grab, attach, swipe, drag, edit }] = useState(() => {
    const idAt = (index: number): string => latestDay(diary.store.getState(), date).tasks[index]?.id ?? "";
    const gestures = createTaskGestures({
      scroller: () => scroller.current,
      onLift: haptics.lifted,
      onMove: (from, to) => diary.tasks.move(date, idAt(from), to),
      onDelete: (index) => diary.tasks.remove(date, idAt(index)),
    });
    // A mouse ends a swipe or a drag with a click.
    return { ...gestures, edit: (id: string) => void (gestures.grab.getState() ?? diary.tasks.edit(id)) };
  });
  const grabbed = useStore(grab);

  return (
    <View>
      {/* In a field, these gestures select text. */}
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Race(swipe().enabled(!isTyping), drag().enabled(edited === ""))}
      >
        <View ref={attach} collapsable={false}>
          {tasks.map((task, position) => (
            <EditableTask
              key={task.id}
              date={date}
              task={task}
              position={position}
              isEdited={edited.includes(task.id)}
              onEdit={edit}
            />
          ))}
        </View>
      </GestureDetector>
      {grabbed && <MovingTasks tasks={tasks} grab={grabbed} />}
    </View>
  );
}
