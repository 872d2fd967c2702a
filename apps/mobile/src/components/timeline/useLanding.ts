import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef } from "react";

/** A jump has landed once its target has not moved for this long. */
const SETTLED_MS = 600;

/**
 * Holds a list on the row that it opened at, and is to be called after each of its layouts. The row moves as those
 * above it are measured, and on a slow device the list's own timers then scroll to where it used to be.
 */
export function useLanding<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  row: number | undefined,
): () => void {
  const landing = useRef<{ y?: number; isOver?: boolean; timer?: ReturnType<typeof setTimeout> }>({});
  return () => {
    const state = landing.current;
    const y = row === undefined || state.isOver ? undefined : list.current?.getLayout(row)?.y;
    if (y === undefined || y === state.y) return;
    state.y = y;
    clearTimeout(state.timer);
    // This timer is set after the list's, so it has the last word.
    state.timer = setTimeout(() => {
      list.current?.scrollToOffset({ offset: y, animated: false, skipFirstItemOffset: false });
      state.timer = setTimeout(() => (state.isOver = true), SETTLED_MS);
    }, 0);
  };
}
