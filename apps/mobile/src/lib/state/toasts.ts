import { createStore } from "zustand/vanilla";

export interface Toast {
  /** A new toast replaces the one with the same key. */
  key: string;
  message: string;
  undo?: () => void;
}

const MOST_AT_ONCE = 3;

export const toastStore = createStore<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(key: string): void {
  const { toasts } = toastStore.getState();
  if (toasts.some((each) => each.key === key))
    toastStore.setState({ toasts: toasts.filter((each) => each.key !== key) });
}

export function toast(message: string, { key = message, undo }: Partial<Toast> = {}): void {
  toastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((each) => each.key !== key), { key, message, undo }].slice(-MOST_AT_ONCE),
  }));
}
