import type { DiaryDate, DoneTask } from "@diary/core";

import type { ActionContext } from "@/lib/diary/context";
import { latestDay } from "@/lib/diary/store";

import { applyChange } from "./changes";
import type { Drafts } from "./drafts";
import { type FieldId, NEW_TASK, titleVerdict, typedText } from "./fields";
import { offerUndo } from "./undo";

export interface Tasks {
  /** Opens a task's field. */
  edit(id: string): void;
  /** A title is kept text from its first pause until it is submitted. */
  typeTitle(date: DiaryDate, field: FieldId, text: string): void;
  /** Saves a typed title and closes its field. Refused words stay in it. */
  submitTitle(date: DiaryDate, field: FieldId): void;
  /** Submits every title that has been typed on a day. */
  submitTitles(date: DiaryDate): void;
  remove(date: DiaryDate, id: string): void;
  move(date: DiaryDate, id: string, position: number): void;
}

export function createTasks(context: ActionContext, drafts: Drafts): Tasks {
  const { store, device } = context;
  const tasksOn = (date: DiaryDate): readonly DoneTask[] => latestDay(store.getState(), date).tasks;
  /** Half a title from before a restart is not submitted just because its day was looked at. */
  const typedOn = new Set<DiaryDate>();

  function withTitle(tasks: readonly DoneTask[], id: string, title: string): readonly DoneTask[] {
    const old = tasks.find((task) => task.id === id);
    if (!old) return [...tasks, { id: device.newId(), title, createdAt: new Date().toISOString() }];
    return old.title === title ? tasks : tasks.map((task) => (task === old ? { ...task, title } : task));
  }

  function submitTitle(date: DiaryDate, field: FieldId): void {
    const state = store.getState();
    const verdict = titleVerdict(state, date, field);
    if (verdict.kind !== "accepted" && verdict.kind !== "empty") return;
    if (state.editedTask === field) store.setState({ editedTask: null });
    if (typedText(state, date, field) === undefined) return;
    drafts.finish(
      date,
      field,
      verdict.kind === "accepted" ? { tasks: withTitle(tasksOn(date), field, verdict.title) } : {},
    );
  }

  return {
    submitTitle,
    edit: (id) => store.setState({ editedTask: id }),

    typeTitle(date, field, text) {
      typedOn.add(date);
      drafts.type(date, field, text);
    },

    submitTitles(date) {
      if (!typedOn.delete(date)) return;
      for (const field of [...tasksOn(date).map(({ id }) => id), NEW_TASK]) submitTitle(date, field);
    },

    remove(date, id) {
      const task = tasksOn(date).find((each) => each.id === id);
      if (!task) return;
      const step = applyChange(context, { [date]: { tasks: tasksOn(date).filter((each) => each !== task) } });
      offerUndo(context, { code: "task-deleted", title: task.title, date, ...step });
    },

    move(date, id, position) {
      const tasks = [...tasksOn(date)];
      const from = tasks.findIndex((each) => each.id === id);
      if (from < 0 || !tasks[position]) return;
      tasks.splice(position, 0, ...tasks.splice(from, 1));
      applyChange(context, { [date]: { tasks } });
    },
  };
}
