import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState } from "react-native";

import { runtime } from "@/providers/runtime";

import { diaryFile } from "../tools/seed";
import { pass } from "./diary";
import { disk } from "./disk";

// The test renderer has no native scroll views for the sheet and Reanimated to find.
const { warn } = console;
jest.spyOn(console, "warn").mockImplementation((message) => /scrollable/.test(message) || warn(message));

export const wait = (ms = 50) => act(() => pass(ms));
export const field = () => screen.getByTestId("sentence-field");
export const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

export async function start(days, initialUrl = "/") {
  if (days) disk.reset(diaryFile(days));
  delete runtime.diary;
  await mountRoot(initialUrl);
}

/** On its own, this is Android recreating the activity in a running app. */
export async function mountRoot(initialUrl = "/") {
  const now = Date.now();
  AppState.addEventListener.mockClear();
  renderRouter("./app", { initialUrl });
  jest.setSystemTime(now);
  await wait();
  await wait();
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export async function setAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === "change" && listener(state)),
  );
  await wait();
}

export async function screenReader(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await wait();
}
