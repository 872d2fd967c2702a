import type { ActionContext } from "./context";
import { createDays, type Days } from "./days";
import { createSentences, type Sentences } from "./sentences";
import { createTasks, type Tasks } from "./tasks";

/** Everything that changes a day. */
export interface Editing {
  days: Days;
  sentences: Sentences;
  tasks: Tasks;
  /** Saves all that is typed, now. Called on leaving an editor or the app. */
  flush(): void;
}

export function createEditing(context: ActionContext): Editing {
  const days = createDays(context);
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
    flush() {
      sentences.flush();
      tasks.flush();
      // The system may suspend the app before a back-off ends.
      void context.writes.settle();
    },
  };
}
