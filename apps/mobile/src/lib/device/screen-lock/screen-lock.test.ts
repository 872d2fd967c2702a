import { authenticateAsync } from "expo-local-authentication";
import { Platform } from "react-native";

import { screenLock } from ".";

const mockWindow = { isSecure: false };
jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
}));
jest.mock("../../../../../../node_modules/expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
}));

it.each([
  ["ios", undefined, "passed"],
  ["ios", "passcode_not_set", "no-passcode"],
  ["ios", "not_enrolled", "failed"],
  ["ios", "system_cancel", "cancelled"],
  ["android", "not_enrolled", "no-passcode"],
  ["android", "not_available", "failed"],
  ["android", "lockout", "failed"],
  ["android", "user_cancel", "cancelled"],
])("on %s, the error %s means %s", async (OS, error, expected) => {
  jest.replaceProperty(Platform, "OS", OS);
  authenticateAsync.mockResolvedValue({ success: !error, error });
  expect(await screenLock.authenticate("unlock")).toBe(expected);
  expect(authenticateAsync.mock.lastCall[0].promptMessage).toBe("Unlock your diary");
});

it("covers each new Android window", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  for (const isCovered of [true, true, false]) {
    mockWindow.isSecure = !isCovered;
    await screenLock.coverAppSwitcher(isCovered);
    expect(mockWindow.isSecure).toBe(isCovered);
  }
});
