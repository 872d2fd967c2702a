import { Platform, type ViewProps } from "react-native";

interface Adjustable {
  label: string;
  value: number;
  max: number;
  valueText: string;
  onChange: (value: number) => void;
  onActivate?: () => void;
  /** How far the left and right arrow keys move the value. */
  sideStep?: number;
}

/** Props that let a screen reader, or arrow keys in a browser, step a view through the values 0 to `max`. */
export function adjustable({
  label,
  value,
  max,
  valueText,
  onChange,
  onActivate,
  sideStep = 1,
}: Adjustable): ViewProps {
  const step = (by: number): void => onChange(Math.max(0, Math.min(max, value + by)));
  const keys: Record<string, number> = {
    ArrowUp: -1,
    ArrowDown: 1,
    ArrowLeft: -sideStep,
    ArrowRight: sideStep,
    Home: -max,
    End: max,
  };
  const onKeyDown = (event: KeyboardEvent): void => {
    const by = keys[event.key];
    if (by === undefined) return;
    event.preventDefault();
    step(by);
  };

  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": max,
    "aria-valuenow": value,
    "aria-valuetext": valueText,
    accessibilityActions: [
      { name: "increment" },
      { name: "decrement" },
      ...(onActivate ? [{ name: "activate" }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === "activate" ? onActivate?.() : step(actionName === "increment" ? 1 : -1),
    // VoiceOver sends this for a double tap, and without it would touch the middle of the view.
    onAccessibilityTap: () => onActivate?.(),
    ...Platform.select({ web: { onKeyDown } as ViewProps }),
  };
}
