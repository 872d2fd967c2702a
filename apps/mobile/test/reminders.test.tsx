import { act, fireEvent, screen } from "expo-router/testing-library";
import { Modal } from "react-native";

import { field, press, setAppState, start, wait } from "./screen";
import { device } from "./stand-ins";

async function addReminder(epochMs) {
  await press("Settings");
  await press("Add a reminder");
  fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", {
    nativeEvent: { timestamp: epochMs, utcOffset: 0 },
  });
  await press("Set reminder");
}

describe("acceptance", () => {
  it("9. Reminder", async () => {
    device.scheduler.permission = "granted";
    await start([]);
    await addReminder(Date.now() + 2 * 60_000);
    expect(device.scheduler.times()).toEqual([[12, 2]]);

    act(() => device.scheduler.tap());
    await wait();
    expect(screen).toHavePathname("/");
    expect(screen.getByTestId("editor-date")).toHaveTextContent("January 6");
  });

  it("10. Permission denied", async () => {
    device.scheduler.permission = "denied";
    await start([]);
    await addReminder(Date.now());
    expect(screen.getByLabelText("Reminder at 12:00").props.value).toBe(true);
    expect(device.scheduler.scheduled).toEqual([]);
    await press("Open system settings");
    expect(device.openSystemSettings).toHaveBeenCalled();

    device.scheduler.permission = "granted";
    await setAppState("background");
    await setAppState("active");
    expect(device.scheduler.times()).toEqual([[12, 0]]);
    expect(screen.queryByText("Open system settings")).toBeNull();
  });
});

it("starts a new reminder at a free time", async () => {
  await start([], "/settings");
  for (let count = 0; count < 2; count++) {
    await press("Add a reminder");
    await press("Set reminder");
  }
  expect(device.scheduler.times().map(([hour]) => hour)).toEqual([21, 20]);
  expect(screen.getByLabelText("Reminder at 20:00").props.value).toBe(true);
});

it("offers the alarm setting once a reminder is scheduled, and reconciles on returning", async () => {
  device.scheduler.openAlarmSetting = jest.fn(device.scheduler.cancelAll);
  await start([], "/settings");
  expect(screen.queryByText(/arriving late/)).toBeNull();
  await press("Add a reminder");
  await press("Set reminder");
  await press(/arriving late/);
  expect(device.scheduler.openAlarmSetting).toHaveBeenCalled();
  expect(device.scheduler.times()).toEqual([[21, 0]]);
});

describe("first launch", () => {
  it.each([
    ["Remind me at 21:00", "granted", [[21, 0]]],
    ["Not now", "unasked", []],
  ])("%s leads to Today", async (choice, permission, times) => {
    await start();
    await press(choice);
    expect(field()).toBeOnTheScreen();
    expect([device.scheduler.permission, device.scheduler.times()]).toEqual([permission, times]);
  });
});

describe("a tapped reminder", () => {
  it("opens Today from a cold start", async () => {
    device.scheduler.tappedBeforeLaunch = true;
    await start([], "/progress");
    expect(screen).toHavePathname("/");
  });

  it("closes an open sheet and shows the new date", async () => {
    await start([], "/calendar");
    await press(/January 5/);
    jest.setSystemTime(Date.parse("2027-01-07T07:00:00Z"));
    act(() => device.scheduler.tap());
    await wait();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByTestId("editor-date")).toHaveTextContent("January 7");
  });
});
