import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, Modal } from "react-native";

import * as hint from "@/components/editor/SentenceHint";
import { Words } from "@/components/ui/Words";

import { diaryFile } from "../tools/seed";
import { pass, TODAY } from "./diary";
import { disk } from "./disk";
import { device } from "./stand-ins";

jest.mock("@/components/ui/Words", () => ({
  Words: jest.fn(jest.requireActual("@/components/ui/Words").Words),
}));

// The test renderer has no native scroll views for the sheet and Reanimated to find.
const { warn } = console;
jest.spyOn(console, "warn").mockImplementation((message) => /scrollable/.test(message) || warn(message));

const wait = (ms = 50) => act(() => pass(ms));
const field = () => screen.getByTestId("sentence-field");
const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function start(days, initialUrl = "/") {
  if (days) disk.reset(diaryFile(days));
  const now = Date.now();
  AppState.addEventListener.mockClear();
  renderRouter("./app", { initialUrl });
  jest.setSystemTime(now);
  await wait();
  await wait();
}

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function setAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === "change" && listener(state)),
  );
  await wait();
}

async function screenReader(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await wait();
}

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
    expect(screen.getByRole("switch").props.value).toBe(true);
    expect(device.scheduler.scheduled).toEqual([]);
    await press("Open system settings");
    expect(device.openSystemSettings).toHaveBeenCalled();

    device.scheduler.permission = "granted";
    await setAppState("active");
    expect(device.scheduler.times()).toEqual([[12, 0]]);
    expect(screen.queryByText("Open system settings")).toBeNull();
  });
});

describe("first launch", () => {
  it.each([
    ["Remind me at 21:00", "granted", [[21, 0]]],
    ["Skip", "unasked", []],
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

describe("the editor", () => {
  it("re-renders only the field's own status and counter on a keystroke", async () => {
    await start([{ date: TODAY, sentence: "Rain", score: 5, tasks: ["Gym"] }]);
    Words.mockClear();
    disk.log = [];
    fireEvent.changeText(field(), "Rainy");
    expect(Words.mock.calls.map(([props]) => props.testID)).toEqual(["save-status", "sentence-counter"]);
    expect(disk.log).toEqual([]);
  });

  it.each([
    ["blur", () => fireEvent(field(), "blur")],
    ["Return", () => fireEvent(field(), "submitEditing")],
    ["backgrounding", () => setAppState("background")],
    ["a tab change", () => press("Calendar", "tab")],
  ])("writes at once on %s", async (_, leave) => {
    await start([]);
    fireEvent.changeText(field(), "Rain");
    await leave();
    await wait();
    expect(disk.sentences()).toEqual({ [TODAY]: "Rain" });
  });

  it("writes at once on Back, and shares today's text with the tab", async () => {
    await start([], `/day/${TODAY}`);
    fireEvent.changeText(field(), "Rain");
    await press("Back");
    expect(disk.sentences()).toEqual({ [TODAY]: "Rain" });
    expect(field()).toHaveDisplayValue("Rain");
  });

  it("shows a failing write, and then its recovery", async () => {
    await start([]);
    disk.fail();
    fireEvent.changeText(field(), "Rain");
    await wait(600);
    expect(screen.getByText("Couldn't save, retrying")).toBeOnTheScreen();
    expect(screen.getByTestId("save-status")).toHaveTextContent("Not saved");
    disk.interfere = null;
    await wait(250);
    expect(screen.getByTestId("save-status")).toHaveTextContent("Saved");
  });

  it("announces the save and the hint", async () => {
    await start([]);
    fireEvent.changeText(screen.getByLabelText("Your sentence"), "Tired.");
    await wait(600);
    expect(announced().at(-1)).toBe("Saved");
    fireEvent.changeText(field(), "Tired. Slept");
    expect(announced().slice(-2)).toEqual([
      "One sentence only. The “.” after “Tired” ends the sentence.",
      "Not saved",
    ]);
  });

  it("keeps unsaved words through a crash and its Retry", async () => {
    await start([]);
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
    const crash = jest.spyOn(hint, "SentenceHint").mockImplementation(() => {
      throw new Error("cannot draw");
    });
    fireEvent.changeText(field(), "Tired. Slept");
    await wait();
    crash.mockRestore();
    quiet.mockRestore();
    await press("Retry");
    expect(field()).toHaveDisplayValue("Tired. Slept");
  });

  it("writes a score on release, not while sliding", async () => {
    await start([]);
    const slider = screen.getByTestId("score-slider", { includeHiddenElements: true });
    disk.log = [];
    fireEvent(slider, "valueChange", 71);
    await wait();
    expect(screen.getByTestId("score-value")).toHaveTextContent("71");
    expect(disk.log).toEqual([]);
    fireEvent(slider, "slidingComplete", 72);
    await screenReader(screen.getByLabelText("Day score"), "increment");
    expect(disk.rows("SELECT score FROM DayEntry")).toEqual([{ score: 73 }]);
  });

  it("gives a screen reader an action for each task gesture", async () => {
    await start([{ date: TODAY, tasks: ["A", "B", "C"] }]);
    await screenReader(screen.getByLabelText("A"), "down");
    await screenReader(screen.getByLabelText("C"), "delete");
    await screenReader(screen.getByLabelText("B"), "activate");
    fireEvent.changeText(screen.getByLabelText("Task title"), "Bee");
    fireEvent(screen.getByLabelText("Task title"), "submitEditing");
    await wait();
    expect(disk.rows("SELECT title FROM Task ORDER BY position")).toEqual([{ title: "Bee" }, { title: "A" }]);
  });
});

it("lets a screen reader step through the grid and open a day", async () => {
  await start([{ date: "2027-01-05", sentence: "First snow" }], "/progress");
  const grid = () => screen.getByLabelText("Last 53 weeks: 1 day with a sentence");
  await screenReader(grid(), "increment");
  await screenReader(grid(), "decrement");
  expect(grid()).toHaveAccessibilityValue({ text: "Tuesday, January 5: a sentence" });
  await screenReader(grid(), "activate");
  expect(screen.getByText("First snow")).toBeOnTheScreen();
});

it("names the cause when the database won't open, and resets nothing", async () => {
  const garbage = Buffer.from("not a database ".repeat(500));
  disk.reset(garbage);
  await start();
  expect(screen.getByText(/file is not a database/)).toBeOnTheScreen();
  expect(screen.queryByTestId("onboarding-skip")).toBeNull();
  await press("Retry");
  expect([device.restart.mock.calls.length, disk.bytes()]).toEqual([1, garbage]);
});
