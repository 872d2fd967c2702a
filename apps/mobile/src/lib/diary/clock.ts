import type { Editing } from "@/lib/editing/editing";

import type { ActionContext } from "./context";
import { readTime } from "./loading";

/** A diarist who is back this soon after the last key is still in the middle of the same entry. */
const SAME_SITTING_MS = 5 * 60_000;

export interface Clock {
  /** Notices a new date without moving the Today tab forward. */
  readClock(): void;
  /** Moves the Today tab to the device's date. */
  turnToToday(): void;
  /** The same, unless a key was typed in the last five minutes. */
  turnUnlessTyping(): void;
}

export function createClock({ store, device }: ActionContext, editing: Editing): Clock {
  function readClock(): void {
    store.setState(readTime(device));
  }

  function turnToToday(): void {
    readClock();
    const { today, shownDate } = store.getState();
    if (shownDate === today) return;
    editing.leaveDay();
    store.setState({ shownDate: today });
  }

  return {
    readClock,
    turnToToday,
    turnUnlessTyping: () =>
      Math.abs(Date.now() - store.getState().lastKeyAt) < SAME_SITTING_MS ? readClock() : turnToToday(),
  };
}
