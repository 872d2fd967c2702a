import {
  type DiaryDate,
  type DoneTask,
  judgeTitle,
  TASKS_PER_DAY,
  TITLE_LIMIT,
  type TitleVerdict,
} from "@diary/core";

import type { ActionContext } from "./context";
import type { Days } from "./days";
import { type DiaryState, isEditable, latest, without } from "./store";
import { toast } from "./toasts";

/** Stands in for a task's id while its title is still in the add field. */
export const NEW_TASK = "new";

export const TITLE_REFUSALS: Record<Exclude<TitleVerdict["kind"], "accepted">, string> = {
  empty: "A task needs a title.",
  "too-long": `A task can have up to ${TITLE_LIMIT} characters.`,
  "day-full": `A day can have up to ${TASKS_PER_DAY} tasks.`,
};

export interface Tasks {
  typeTitle(date: DiaryDate, id: string, text: string): void;
  /** Saves a typed title. Refused words stay in their field. */
  submitTitle(date: DiaryDate, id: string): void;
  /** Submits every title that is being typed. */
  flush(): void;
  remove(date: DiaryDate, id: string): void;
  move(date: DiaryDate, id: string, position: number): void;
}

export function titleVerdict(state: DiaryState, date: DiaryDate, id: string): TitleVerdict {
  const others = latest(state, date, "tasks").filter((task) => task.id !== id);
  return judgeTitle(state.titleDrafts[date]?.[id] ?? "", others.length);
}

export function createTasks({ store, device }: ActionContext, days: Days): Tasks {
  const tasksOn = (date: DiaryDate): readonly DoneTask[] => latest(store.getState(), date, "tasks");

  function dropDraft(date: DiaryDate, id: string): void {
    store.setState(({ titleDrafts }) => ({
      titleDrafts: { ...titleDrafts, [date]: without(titleDrafts[date] ?? {}, id) },
    }));
  }

  function place(date: DiaryDate, task: DoneTask, position: number): void {
    const others = tasksOn(date).filter(({ id }) => id !== task.id);
    if (others.length >= TASKS_PER_DAY) return toast(TITLE_REFUSALS["day-full"]);
    days.change(date, { tasks: [...others.slice(0, position), task, ...others.slice(position)] });
  }

  function submitTitle(date: DiaryDate, id: string): void {
    const verdict = titleVerdict(store.getState(), date, id);
    if (verdict.kind === "accepted" || verdict.kind === "empty") dropDraft(date, id);
    if (verdict.kind !== "accepted") return;

    const { title } = verdict;
    const tasks = tasksOn(date);
    if (id === NEW_TASK) {
      place(date, { id: device.newId(), title, createdAt: new Date().toISOString() }, tasks.length);
    } else if (tasks.some((task) => task.id === id && task.title !== title)) {
      days.change(date, { tasks: tasks.map((task) => (task.id === id ? { ...task, title } : task)) });
    }
  }

  return {
    submitTitle,

    typeTitle(date, id, text) {
      if (!isEditable(store.getState(), date)) return;
      store.setState(({ titleDrafts }) => ({
        titleDrafts: { ...titleDrafts, [date]: { ...titleDrafts[date], [id]: text } },
      }));
    },

    flush() {
      for (const [date, drafts] of Object.entries(store.getState().titleDrafts)) {
        for (const id of Object.keys(drafts)) submitTitle(date, id);
      }
    },

    remove(date, id) {
      const tasks = tasksOn(date);
      const position = tasks.findIndex((task) => task.id === id);
      const task = tasks[position];
      if (!task) return;
      dropDraft(date, id);
      days.change(date, { tasks: tasks.filter((other) => other !== task) });
      toast("Task deleted", { key: id, undo: () => place(date, task, position) });
    },

    move(date, id, position) {
      const tasks = tasksOn(date);
      const task = tasks.find((each) => each.id === id);
      if (task && tasks[position] && tasks[position] !== task) place(date, task, position);
    },
  };
}
