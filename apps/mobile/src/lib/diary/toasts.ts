import type { ClockTime } from "@diary/core";
import { createStore } from "zustand/vanilla";

import type { BackupToast } from "@/lib/backup/export";
import type { BookToast } from "@/lib/backup/book";
import type { ImportToast } from "@/lib/import/import";

/** What happened, as a code and its numbers. Components have the words. */
export type Toast = DiaryToast | BackupToast | BookToast | ImportToast;

export type DiaryToast =
  | { code: "save-failed" | "read-failed" | "search-failed" | "delete-failed" }
  | { code: "no-passcode" | "not-confirmed" | "system-settings-failed" }
  | { code: "reminders-full" | "reminders-not-cancelled" }
  | { code: "reminder-exists" | "reminder-not-scheduled" | "reminder-not-cancelled"; time: ClockTime };

const MOST_AT_ONCE = 3;

export const toastStore = createStore<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));

export function dismissToast({ code }: Toast): void {
  const { toasts } = toastStore.getState();
  if (toasts.some((each) => each.code === code))
    toastStore.setState({ toasts: toasts.filter((each) => each.code !== code) });
}

/** Replaces an earlier toast with the same code. */
export function toast(shown: Toast): void {
  toastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ code }) => code !== shown.code), shown].slice(-MOST_AT_ONCE),
  }));
}
