import { useRef } from "react";
import { Platform, type ViewProps } from "react-native";

const KEY_ACTIONS: Record<string, string> = {
  Enter: "activate",
  " ": "activate",
  Delete: "delete",
  Backspace: "delete",
  ArrowUp: "up",
  ArrowDown: "down",
};

/** Props that let a browser's keyboard reach a task's row and use its screen-reader actions. */
export function useTaskKeys(act: (action: string) => void): ViewProps | undefined {
  // Editing or moving the row takes its element out of the page, and the focus would be lost with it.
  const wantsFocus = useRef(false);
  if (Platform.OS !== "web") return undefined;

  const props = {
    tabIndex: 0,
    ref(row: HTMLElement | null) {
      if (!row || !wantsFocus.current) return;
      wantsFocus.current = false;
      if (document.activeElement === document.body) row.focus();
    },
    onKeyDown(event: KeyboardEvent) {
      const action = KEY_ACTIONS[event.key];
      if (!action) return;
      event.preventDefault();
      wantsFocus.current = true;
      act(action);
    },
  };
  return props as ViewProps;
}
