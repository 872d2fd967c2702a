import type { ActionContext } from "./context";
import { createDays, type Days } from "./days";
import { createKept, type Kept } from "./kept";
import type { Months } from "./months";
import { createSentences, type Sentences } from "./sentences";
import { createTasks, type Tasks } from "./tasks";

/** Everything that changes a day. */
export interface Editing {
  days: Days;
  sentences: Sentences;
  tasks: Tasks;
  kept: Kept;
  /** Saves or keeps all that is typed, now. Called on leaving an editor or the app. */
  flush(): void;
}

export function createEditing(context: ActionContext, months: Months): Editing {
  const days = createDays(context, months);
  const sentences = createSentences(context, days);
  const tasks = createTasks(context, days);
  context.events.on(
    "commit",
    ({ isFirstSentence }) => isFirstSentence && context.device.haptics.dayWritten(),
  );

  return {
    days,
    sentences,
    tasks,
    kept: createKept(context, days),
    flush() {
      sentences.flush();
      tasks.flush();
      // The system may suspend the app before a back-off ends.
      void context.writes.settle();
    },
  };
}
