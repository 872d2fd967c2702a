// Runs expo-notifications' own JavaScript, which validates and converts our calls, over stand-ins for its native modules.
const mockNative = {
  permission: { status: "granted", canAskAgain: true },
  schedule: jest.fn(async (id) => id),
  lastResponse: null,
};
jest.mock("../../../../../../node_modules/expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: (...call) => mockNative.schedule(...call),
}));
jest.mock("../../../../../../node_modules/expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: async () => mockNative.permission,
  requestPermissionsAsync: async () => mockNative.permission,
}));
jest.mock("../../../../../../node_modules/expo-notifications/build/NotificationsEmitterModule", () => ({
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => mockNative.lastResponse,
  clearLastNotificationResponse: () => (mockNative.lastResponse = null),
}));

// Its notices about Expo Go don't concern these tests.
jest.spyOn(console, "warn").mockImplementation(() => {});

const { scheduler } = require(".");

it("schedules one daily local notification with the spec's text", async () => {
  await scheduler.schedule(21, 5);
  const [, content, trigger] = mockNative.schedule.mock.lastCall;
  expect(content.title).toBe("One sentence for today?");
  expect(trigger).toEqual({ type: "daily", hour: 21, minute: 5, channelId: "daily-reminders" });
});

it.each([
  ["denied", false, "denied"],
  ["denied", true, "unasked"],
  ["undetermined", true, "unasked"],
])("schedules nothing with status %s (can ask again: %s)", async (status, canAskAgain, permission) => {
  mockNative.permission = { status, canAskAgain };
  mockNative.schedule.mockClear();
  expect(await scheduler.readPermission()).toBe(permission);
  expect(await scheduler.requestPermission()).toBe("denied");
  expect(await scheduler.schedule(21, 0)).toBeNull();
  expect(mockNative.schedule).not.toHaveBeenCalled();
});

it("reports the tap that launched the app, once", () => {
  mockNative.lastResponse = { notification: { request: { content: {} } } };
  const opened = jest.fn();
  scheduler.onOpen(opened)();
  scheduler.onOpen(opened)();
  expect(opened).toHaveBeenCalledTimes(1);
});
