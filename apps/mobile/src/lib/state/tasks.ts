import { type DiaryDate, type DoneTask, TASKS_PER_DAY, TITLE_LIMIT, type TitleVerdict } from "@diary/core";

import type { ActionContext } from "./context";
import type { Days } from "./days";
import { latest } from "./store";
import { createTaskTitles, type TaskTitles } from "./task-titles";
import { toast } from "./toasts";

export const TITLE_REFUSALS: Record<Exclude<TitleVerdict["kind"], "accepted">, string> = {
  empty: "A task needs a title.",
  "too-long": `A task can have up to ${TITLE_LIMIT} characters.`,
  "day-full": `A day can have up to ${TASKS_PER_DAY} tasks.`,
};

export interface Tasks extends TaskTitles {
  remove(date: DiaryDate, id: string): void;
  move(date: DiaryDate, id: string, position: number): void;
}

/** Where `id` goes among `ids`: after the last one that came before it in `order`. */
function positionBy(order: string[], ids: string[], id: string): number {
  return Math.max(-1, ...order.slice(0, order.indexOf(id)).map((earlier) => ids.indexOf(earlier))) + 1;
}

export function createTasks(context: ActionContext, days: Days): Tasks {
  const tasksOn = (date: DiaryDate): readonly DoneTask[] => latest(context.store.getState(), date, "tasks");
  const idsOn = (date: DiaryDate): string[] => tasksOn(date).map(({ id }) => id);
  /** Each day's ids with the deleted ones still in place, so that Undo works in any order. */
  const orders = new Map<DiaryDate, string[]>();

  function rememberOrder(date: DiaryDate): void {
    const old = orders.get(date) ?? [];
    const ids = idsOn(date);
    for (const id of old) if (!ids.includes(id)) ids.splice(positionBy(old, ids, id), 0, id);
    orders.set(date, ids);
  }

  function place(date: DiaryDate, task: DoneTask, position: number): void {
    const others = tasksOn(date).filter(({ id }) => id !== task.id);
    if (others.length >= TASKS_PER_DAY) return toast(TITLE_REFUSALS["day-full"]);
    days.change(date, { tasks: [...others.slice(0, position), task, ...others.slice(position)] });
  }

  return {
    ...createTaskTitles(context, days),

    remove(date, id) {
      const tasks = tasksOn(date);
      const task = tasks.find((each) => each.id === id);
      if (!task) return;
      rememberOrder(date);
      days.change(date, { tasks: tasks.filter((other) => other !== task) });
      days.offerUndo(date, id, `Deleted “${task.title}”`, () =>
        place(date, task, positionBy(orders.get(date) ?? [], idsOn(date), id)),
      );
    },

    move(date, id, position) {
      const tasks = tasksOn(date);
      const task = tasks.find((each) => each.id === id);
      if (task && tasks[position] && tasks[position] !== task) place(date, task, position);
    },
  };
}
