import type { Change, DiaryDate, Step } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";

import { applyChange } from "./changes";
import { createDays, type Days } from "./days";
import { createDrafts } from "./drafts";
import { createSentences, type Sentences } from "./sentences";
import { createTasks, type Tasks } from "./tasks";
import { createVisits, dropUndos, undoLast } from "./undo";

/** Everything that changes a day. */
export interface Editing {
  days: Days;
  sentences: Sentences;
  tasks: Tasks;
  /** Changes days whose months are loaded. */
  apply(change: Change): Step;
  undo(): void;
  /** Forgets the history, but for the steps that are held for the day on screen. */
  expireUndos(openDate: DiaryDate | null): void;
  /** Called on leaving a day's editor. */
  leaveDay(): void;
  /** Saves or keeps all that is typed, now. Called on leaving a field or the app. */
  flush(): void;
}

export function createEditing(context: ActionContext): Editing {
  const { events, device, writes } = context;
  const drafts = createDrafts(context);
  const visits = createVisits(context, drafts);
  const tasks = createTasks(context, drafts);

  const hadSentence = new Set<DiaryDate>();
  events.on("reload", () => hadSentence.clear());
  events.on("commit", ({ date, before, after }) => {
    if (before.sentence !== null) hadSentence.add(date);
    if (after.sentence === null || hadSentence.has(date)) return;
    device.haptics.dayWritten();
    events.emit("firstSentence", date);
  });

  return {
    tasks,
    days: createDays(context, visits, tasks),
    sentences: createSentences(context, drafts, visits),
    apply: (change) => applyChange(context, change),
    expireUndos: (openDate) => dropUndos(context, ({ held, date }) => !held || date !== openDate),
    leaveDay: visits.end,

    undo() {
      drafts.flush();
      undoLast(context);
    },

    flush() {
      drafts.flush();
      // The system may suspend the app before a back-off ends.
      void writes.settle();
    },
  };
}
