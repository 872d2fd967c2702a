import type { ActionContext } from "./context";
import type { Editing } from "./editing";
import { readTime } from "./loading";

export interface Clock {
  /** Notices a new date without moving the Today tab forward. */
  readClock(): void;
  /** Moves the Today tab to the device's date. */
  turnToToday(): void;
}

export function createClock({ store, device }: ActionContext, editing: Editing): Clock {
  function readClock(): void {
    store.setState(readTime(device));
  }

  return {
    readClock,

    turnToToday() {
      readClock();
      const { today, shownDate } = store.getState();
      if (shownDate === today) return;
      editing.flush();
      store.setState({ shownDate: today });
    },
  };
}
