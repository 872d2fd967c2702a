import { MOST_REMINDERS } from "@diary/core";
import { msg, ph, plural } from "@lingui/core/macro";

import { BACKUP_TOASTS } from "@/components/backup/toasts";
import { BOOK_TOASTS } from "@/components/book/toasts";
import { IMPORT_TOASTS } from "@/components/import/toasts";
import { verbatim, type Wording } from "@/components/ui/wording";
import type { Toast } from "@/lib/diary/toasts";
import type { Undo } from "@/lib/editing/undo";

export const TOASTS: Wording<Toast> = {
  ...BACKUP_TOASTS,
  ...BOOK_TOASTS,
  ...IMPORT_TOASTS,
  "save-failed": () => msg`Couldn't save, retrying`,
  "read-failed": () => msg`Couldn't read your diary, retrying`,
  "search-failed": () => msg`Couldn't search your diary, retrying`,
  "delete-failed": () => msg`Couldn't delete your data. Try again.`,
  "no-passcode": () => msg`The lock is off, because this phone has no passcode`,
  "not-confirmed": () => msg`Couldn't confirm that it's you`,
  "system-settings-failed": () => msg`Couldn't open the system settings`,
  "reminders-full": () =>
    msg`You can have up to ${plural(MOST_REMINDERS, { one: "# reminder", other: "# reminders" })}`,
  "reminders-not-cancelled": () => msg`Couldn't cancel your reminders. Reopen the app to stop them.`,
  "reminder-exists": ({ time }, labels) =>
    msg`You already have a reminder at ${ph({ time: labels.clock(time) })}`,
  "reminder-not-scheduled": ({ time }, labels) =>
    msg`Couldn't schedule the ${ph({ time: labels.clock(time) })} reminder`,
  "reminder-not-cancelled": ({ time }, labels) =>
    msg`Couldn't cancel the ${ph({ time: labels.clock(time) })} reminder`,
};

export const UNDOS: Wording<Undo> = {
  "sentence-cleared": () => msg`Sentence cleared`,
  "sentence-changed": () => msg`Sentence changed`,
  "sentence-rewritten": () => msg`Sentence rewritten`,
  "sentence-replaced": () => msg`Sentence replaced`,
  "score-cleared": () => msg`Score cleared`,
  "score-changed": ({ from }) => msg`Score changed from ${from}`,
  "text-discarded": () => msg`Text discarded`,
  "entry-deleted": () => msg`Entry deleted`,
  "task-deleted": ({ title }) => msg`Deleted “${ph({ title: verbatim(title) })}”`,
  "reminder-deleted": ({ time }, labels) => msg`Deleted the ${ph({ time: labels.clock(time) })} reminder`,

  moved({ to, scoreStayed, tasksStayed: tasks }, labels) {
    const weekday = labels.weekday(to);
    if (tasks === 0)
      return scoreStayed
        ? msg`Moved to ${weekday}. It has a score, so this one stayed.`
        : msg`Moved to ${weekday}`;
    return scoreStayed
      ? msg`Moved to ${weekday}. It had no room for the score and ${plural(tasks, { one: "# task", other: "# tasks" })}, which stayed.`
      : msg`Moved to ${weekday}. It had no room for ${plural(tasks, { one: "# task", other: "# tasks" })}, which stayed.`;
  },
};
