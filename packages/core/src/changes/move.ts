import { type Day, isUnfinished, type Stamps } from "../records";
import { TASKS_PER_DAY } from "../text";

/** Both days after all that was entered on one goes to another, which has no sentence. What has no room stays. */
export function moveEntry(from: Day, to: Day, newId: Stamps["newId"]): { from: Day; to: Day } {
  const room = TASKS_PER_DAY - to.tasks.length;
  const [moving, staying] = [from.tasks.slice(0, room), from.tasks.slice(room)];
  // An Undo can leave an edited task or text on one day and its original on the other, so ids must not clash.
  const ids = new Map(moving.map(({ id }) => [id, newId()]));
  const movedId = (id: string): string => ids.get(id) ?? id;
  const texts = from.kept.filter(
    (each) => isUnfinished(each) && !staying.some(({ id }) => id === each.taskId),
  );

  return {
    from: {
      sentence: null,
      score: to.score === null ? null : from.score,
      tasks: staying,
      kept: from.kept.filter((each) => !texts.includes(each)),
    },
    to: {
      sentence: from.sentence,
      score: to.score ?? from.score,
      tasks: [...to.tasks, ...moving.map((task) => ({ ...task, id: movedId(task.id) }))],
      kept: to.kept.concat(
        texts.map((each) => ({
          ...each,
          id: to.kept.some(({ id }) => id === each.id) ? newId() : each.id,
          taskId: each.taskId && movedId(each.taskId),
        })),
      ),
    },
  };
}
