// Settings with the picker's own Android JavaScript, over a stand-in for its dialog.
import { dirname } from "node:path";

import { act } from "expo-router/testing-library";

import { press, setAppState, start, wait } from "../../../test/screen";
import { device } from "../../../test/stand-ins";

const PICKER = dirname(require.resolve("@react-native-community/datetimepicker/package.json"));
let answer;
const dialog = { open: jest.fn(() => new Promise((resolve) => (answer = resolve))), dismiss: jest.fn() };

// Jest resolves as for iOS.
const twins = ["datetimepicker", "DateTimePickerAndroid", "picker", "timepicker"];
for (const path of ["./TimePrompt", ...twins.map((name) => `${PICKER}/src/${name}`)])
  jest.doMock(path, () => jest.requireActual(`${path}.android`), { virtual: path.endsWith("/timepicker") });
jest.doMock(`${PICKER}/src/specs/NativeModuleTimePicker`, () => dialog);
jest.doMock(`${PICKER}/src/datepicker`, () => ({}), { virtual: true });

async function close(result) {
  await act(async () => answer(result));
  await wait();
}
const pick = (hour, minute) =>
  close({ action: "timeSetAction", timestamp: Date.UTC(2001, 0, 1, hour, minute) });

beforeEach(async () => {
  dialog.open.mockClear();
  await start([], "/settings");
  await press("Add a reminder");
});

it("opens once, on the phone's own clock, and adds and changes a reminder", async () => {
  device.scheduler.permission = "denied";
  await setAppState("background");
  await setAppState("active");
  expect(dialog.open.mock.calls).toMatchObject([
    [{ value: Date.UTC(2001, 0, 1, 21), timeZoneName: "UTC", is24Hour: undefined }],
  ]);

  device.scheduler.permission = "granted";
  await pick(0, 5);
  await press("Change the 00:05 reminder");
  expect(dialog.open.mock.lastCall[0].value).toBe(Date.UTC(2001, 0, 1, 0, 5));
  await pick(23, 59);
  expect(device.scheduler.times()).toEqual([[23, 59]]);
});

it("opens again, at the refused time, for as long as that is taken", async () => {
  await pick(7, 30);
  await press("Add a reminder");
  await pick(7, 30);
  await pick(7, 30);
  expect([dialog.open.mock.calls.length, dialog.open.mock.lastCall[0].value]).toEqual([
    4,
    Date.UTC(2001, 0, 1, 7, 30),
  ]);
  await pick(7, 45);
  expect([dialog.open.mock.calls.length, device.scheduler.times().length]).toEqual([4, 2]);
});

it("adds nothing when dismissed, and opens again", async () => {
  await close({ action: "dismissedAction" });
  await press("Add a reminder");
  expect([dialog.open.mock.calls.length, device.scheduler.times()]).toEqual([2, []]);
});
