import { type HostInstance, Platform, type ScrollView, type View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { makeMutable, type SharedValue, withTiming } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand/vanilla";

import { EASE } from "@/theme";

const LONG_PRESS_MS = 350;
const SLOP = 10;
const DELETE_DISTANCE = 60;
/** A flick counts as far as it would glide in this many seconds. */
const GLIDE_SECONDS = 0.05;
/** A row that is held this close to the page's top or bottom scrolls it, by a step each frame. */
const SCROLL_ZONE = 75;
const SCROLL_STEP = 8;

/** A row under a finger, with the list as it was laid out then. */
export interface Grab {
  index: number;
  rows: { top: number; height: number }[];
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** The position that the row would take if it were let go. */
  target: SharedValue<number>;
}

interface TaskListHandles {
  scroller: () => ScrollView | null;
  onLift: () => void;
  onMove: (from: number, to: number) => void;
  onDelete: (index: number) => void;
}

interface TaskGestures {
  grab: StoreApi<Grab | null>;
  /** The `ref` of the view whose children are the rows. */
  attach: (view: View | null) => void;
  swipe: () => PanGesture;
  drag: () => PanGesture;
}

/** One swipe and one drag serve the whole list, and find their row when they start. A pair per row makes a day slow to open. */
export function createTaskGestures({ scroller, onLift, onMove, onDelete }: TaskListHandles): TaskGestures {
  const grab = createStore<Grab | null>(() => null);
  let list: View | null = null;
  const listTop = (): number => list?.getBoundingClientRect().top ?? 0;
  let held: Grab | undefined;
  let finger = { startY: 0, movedY: 0, listTop: 0 };

  function take(): void {
    finger.listTop = listTop();
    const rows = Array.from(list?.children ?? [], (row) => {
      const { top, height } = row.getBoundingClientRect();
      return { top: top - finger.listTop, height };
    });
    const index = rows.findIndex(({ top, height }) => finger.startY < top + height);
    if (index < 0) return;
    held = { index, rows, x: makeMutable(0), y: makeMutable(0), target: makeMutable(index) };
    grab.setState(held, true);
  }

  /** The row stays on show until it has eased into its place. */
  function letGo(settle: (row: Grab) => void): void {
    const row = held;
    held = undefined;
    if (!row) return;
    settle(row);
    setTimeout(() => grab.getState() === row && grab.setState(null, true), EASE.duration);
  }

  function follow({ index, rows, y, target }: Grab): void {
    const offset = finger.movedY + finger.listTop - listTop();
    const middles = rows.map(({ top, height }) => top + height / 2);
    const [own = 0] = middles.splice(index, 1);
    y.set(offset);
    target.set(middles.filter((middle) => middle < own + offset + Math.sign(offset) * SLOP).length);
  }

  function scrollWhileHeld(row: Grab): void {
    const page = scroller() as (ScrollView & HostInstance) | null;
    if (held !== row || !page) return;
    const { top, bottom } = page.getBoundingClientRect();
    const at = finger.listTop + finger.startY + finger.movedY;
    const direction = Number(at > bottom - SCROLL_ZONE) - Number(at < top + SCROLL_ZONE && listTop() < at);
    if (direction * finger.movedY > 0) {
      page.scrollTo({ y: page.scrollTop + direction * SCROLL_STEP, animated: false });
      follow(row);
    }
    requestAnimationFrame(() => scrollWhileHeld(row));
  }

  /** A browser would scroll the page with the finger that drags a row. */
  function holdPageStill(event: Event): void {
    if (held && event.cancelable) event.preventDefault();
  }

  const pan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ y }) => (finger = { startY: y, movedY: 0, listTop: 0 }));

  return {
    grab,

    attach(view) {
      list = view;
      if (Platform.OS === "web")
        (view as HTMLElement | null)?.addEventListener("touchmove", holdPageStill, { passive: false });
    },

    swipe: () =>
      pan()
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP * 2, SLOP * 2])
        .onStart(take)
        .onUpdate(({ translationX }) => held?.x.set(Math.min(0, translationX)))
        .onEnd(({ translationX, velocityX }, wasLifted) =>
          letGo(({ index, rows, x, target }) => {
            const isDeleted = wasLifted && translationX + velocityX * GLIDE_SECONDS < -DELETE_DISTANCE;
            x.set(withTiming(isDeleted ? -(list?.getBoundingClientRect().width ?? 0) : 0, EASE));
            if (!isDeleted) return;
            target.set(rows.length);
            onDelete(index);
          }),
        ),

    drag: () =>
      pan()
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(() => {
          take();
          onLift();
          if (held) scrollWhileHeld(held);
        })
        .onUpdate(({ translationY }) => {
          finger.movedY = translationY;
          if (held) follow(held);
        })
        .onEnd((_, wasLifted) =>
          letGo(({ index, rows, y, target }) => {
            const to = wasLifted ? target.get() : index;
            const passed = to > index ? rows.slice(index + 1, to + 1) : rows.slice(to, index);
            target.set(to);
            y.set(
              withTiming(Math.sign(to - index) * passed.reduce((sum, { height }) => sum + height, 0), EASE),
            );
            onMove(index, to);
          }),
        ),
  };
}
