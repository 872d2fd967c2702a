import type { DoneTask } from "@diary/core";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Glyph } from "@/components/ui/Glyph";
import { TaskLine } from "@/components/ui/TaskLine";
import { EASE, SPACE, themed } from "@/theme";

import type { Grab } from "./task-gestures";

/** An animated copy of the list, which covers it only while a row is swiped or dragged. */
export function MovingTasks({ tasks, grab }: { tasks: readonly DoneTask[]; grab: Grab }): ReactNode {
  const styles = useStyles();
  // The real list changes as soon as the finger lifts, while the copy is still easing.
  const [copy, setCopy] = useState({ tasks, grab });
  if (copy.grab !== grab) setCopy({ tasks, grab });
  return (
    <View aria-hidden style={styles.cover}>
      {copy.tasks.map(({ id, title }, index) => {
        const Row = index === grab.index ? GrabbedRow : OtherRow;
        return (
          <Row key={id} grab={grab} index={index}>
            <TaskLine title={title} />
          </Row>
        );
      })}
    </View>
  );
}

interface RowProps {
  grab: Grab;
  index: number;
  children: ReactNode;
}

function GrabbedRow({ grab: { x, y, rows }, index, children }: RowProps): ReactNode {
  const styles = useStyles();
  const dragged = useAnimatedStyle(() => ({
    zIndex: x.get() < 0 ? 0 : 1,
    transform: [{ translateY: y.get() }],
  }));
  const swiped = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return (
    <Animated.View style={[styles.placed, styles.bin, rows[index], dragged]}>
      <Glyph name="trash" size={18} tone="paper" />
      <Animated.View style={[styles.lifted, swiped]}>{children}</Animated.View>
    </Animated.View>
  );
}

function OtherRow({ grab: { index: from, target, rows }, index, children }: RowProps): ReactNode {
  const styles = useStyles();
  const gap = rows[from]?.height ?? 0;
  const makingWay = useAnimatedStyle(() => {
    const steps = index > from ? -Number(index <= target.get()) : Number(index >= target.get());
    return { transform: [{ translateY: withTiming(steps * gap, EASE) }] };
  });
  return (
    <Animated.View style={[styles.placed, styles.resting, rows[index], makingWay]}>{children}</Animated.View>
  );
}

const useStyles = themed((palette) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.paper, pointerEvents: "none" },
  placed: { position: "absolute", left: 0, right: 0 },
  resting: { borderBottomWidth: 1, borderColor: palette.hairline, backgroundColor: palette.paper },
  bin: {
    overflow: "hidden",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACE.gutter,
    backgroundColor: palette.ink,
  },
  lifted: { ...StyleSheet.absoluteFill, backgroundColor: palette.hairline },
}));
