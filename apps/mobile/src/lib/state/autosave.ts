import type { DiaryDate } from "@diary/core";

const PAUSE_MS = 600;
/** Leaves time for the write, so that a crash costs at most two seconds of typing. */
const LONGEST_MS = 1800;

type Timer = ReturnType<typeof setTimeout>;

interface Autosave {
  keystroke(date: DiaryDate): void;
  /** Saves what is still waiting for its pause. */
  flush(): void;
}

/** Calls `save` when typing on a date pauses, and `backUp` at intervals while it doesn't. */
export function createAutosave(save: (date: DiaryDate) => void, backUp = save): Autosave {
  const pauses = new Map<DiaryDate, Timer>();
  const intervals = new Map<DiaryDate, Timer>();

  function finish(date: DiaryDate): void {
    clearTimeout(pauses.get(date));
    clearInterval(intervals.get(date));
    pauses.delete(date);
    intervals.delete(date);
    save(date);
  }

  return {
    keystroke(date) {
      clearTimeout(pauses.get(date));
      pauses.set(date, setTimeout(finish, PAUSE_MS, date));
      if (!intervals.has(date)) intervals.set(date, setInterval(backUp, LONGEST_MS, date));
    },

    flush: () => [...pauses.keys()].forEach(finish),
  };
}
