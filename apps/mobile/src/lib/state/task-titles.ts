import { type Day, type DiaryDate, judgeTitle, type KeptText, type TitleVerdict } from "@diary/core";

import { createAutosave } from "./autosave";
import type { ActionContext } from "./context";
import type { Days } from "./days";
import { NEW_TASK, titleDraft, withCopy } from "./drafts";
import { type DiaryState, type Draft, isEditable, latest, without } from "./store";

/** A title is kept text from its first pause until it is submitted. */
export interface TaskTitles {
  /** Opens a task's field. */
  edit(id: string): void;
  typeTitle(date: DiaryDate, id: string, text: string): void;
  /** Saves a typed title and closes its field. Refused words stay in it. */
  submitTitle(date: DiaryDate, id: string): void;
  /** Submits every title that has been typed on a day. */
  submitTitles(date: DiaryDate): void;
  /** Keeps what is typed, without submitting it. */
  flush(): void;
}

/** An edit that was refused, or cut short by a restart, stays open too. */
export function isBeingEdited(state: DiaryState, date: DiaryDate, id: string): boolean {
  return state.editedTask === id || titleDraft(state, date, id) !== undefined;
}

export function titleText(state: DiaryState, date: DiaryDate, id: string): string {
  return (
    titleDraft(state, date, id)?.text ??
    latest(state, date, "tasks").find((task) => task.id === id)?.title ??
    ""
  );
}

export function titleVerdict(state: DiaryState, date: DiaryDate, id: string): TitleVerdict {
  const others = latest(state, date, "tasks").filter((task) => task.id !== id);
  return judgeTitle(titleText(state, date, id), others.length);
}

function withTitleCopy(kept: readonly KeptText[], [id, draft]: [string, Draft]): readonly KeptText[] {
  return withCopy(kept, draft, { kind: "task", taskId: id === NEW_TASK ? null : id });
}

export function createTaskTitles({ store, device }: ActionContext, days: Days): TaskTitles {
  const autosave = createAutosave((date) => {
    const state = store.getState();
    const drafts = Object.entries(state.titleDrafts[date] ?? {});
    days.change(date, { kept: drafts.reduce(withTitleCopy, latest(state, date, "kept")) });
  });

  function withTitle(tasks: Day["tasks"], id: string, title: string): Day["tasks"] {
    const old = tasks.find((task) => task.id === id);
    if (!old) return [...tasks, { id: device.newId(), title, createdAt: new Date().toISOString() }];
    return old.title === title ? tasks : tasks.map((task) => (task === old ? { ...task, title } : task));
  }

  function submitTitle(date: DiaryDate, id: string): void {
    const state = store.getState();
    const verdict = titleVerdict(state, date, id);
    if (verdict.kind !== "accepted" && verdict.kind !== "empty") return;
    if (state.editedTask === id) store.setState({ editedTask: null });

    const draft = titleDraft(state, date, id);
    if (!draft) return;
    const tasks = latest(state, date, "tasks");
    days.change(date, {
      tasks: verdict.kind === "accepted" ? withTitle(tasks, id, verdict.title) : tasks,
      kept: withTitleCopy(latest(state, date, "kept"), [id, { ...draft, text: "" }]),
    });
    store.setState({
      titleDrafts: { ...state.titleDrafts, [date]: without(state.titleDrafts[date] ?? {}, id) },
    });
  }

  return {
    submitTitle,
    flush: autosave.flush,

    edit: (id) => store.setState({ editedTask: id }),

    typeTitle(date, id, text) {
      const state = store.getState();
      if (!isEditable(state, date)) return;
      const draft = { text, keptId: titleDraft(state, date, id)?.keptId ?? device.newId() };
      store.setState({
        titleDrafts: { ...state.titleDrafts, [date]: { ...state.titleDrafts[date], [id]: draft } },
      });
      autosave.keystroke(date);
    },

    submitTitles(date) {
      for (const id of Object.keys(store.getState().titleDrafts[date] ?? {})) submitTitle(date, id);
    },
  };
}
