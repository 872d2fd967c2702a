// A browser makes room for its own keyboard. The library does nothing there, and would still slow the launch.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from "react-native";

const CLOSED = { isVisible: false, height: 0 };

export const KeyboardController = { isVisible: (): boolean => CLOSED.isVisible };

export function useKeyboardState<Value>(select: (keyboard: typeof CLOSED) => Value): Value {
  return select(CLOSED);
}
