import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, Modal } from "react-native";

import { toast } from "@/lib/diary/toasts";

import { diaryFile } from "../tools/seed";
import { messages, TODAY } from "./diary";
import { disk } from "./disk";
import { announced, field, mountRoot, press, setAppState, start, wait } from "./screen";
import { device } from "./stand-ins";

const HIDDEN_TOO = { includeHiddenElements: true };
const NO_PASSCODE = "The lock is off, because this phone has no passcode";

const isStoredOn = () => disk.rows("SELECT lock FROM Settings")[0].lock === 1;
const isLocked = () => screen.queryByText("Your diary is locked") !== null;
const secrets = () =>
  [
    ...screen.queryAllByText(/secret/),
    ...screen.queryAllByLabelText(/secret/),
    ...screen.queryAllByDisplayValue(/secret/),
  ].length;

async function startLocked(answer, url) {
  disk.reset(
    diaryFile([
      { date: "2027-01-05", sentence: "An old secret" },
      { date: TODAY, sentence: "A secret" },
    ]),
  );
  disk.rows("UPDATE Settings SET lock = 1");
  if (device.screenLock) device.screenLock.answer = answer;
  await start(undefined, url);
}

async function leaveFor(ms) {
  device.screenLock.answer = "cancelled";
  await setAppState("inactive");
  await setAppState("background");
  jest.setSystemTime(Date.now() + ms);
  await setAppState("active");
}

async function unlock() {
  device.screenLock.answer = "passed";
  await press("Unlock");
}

async function flipSwitch(answer) {
  device.screenLock.answer = answer;
  const toggle = screen.getByLabelText("Lock the diary");
  fireEvent(toggle, "valueChange", !toggle.props.value);
  await wait();
  return [isStoredOn(), device.screenLock.isAppSwitcherCovered];
}

describe("the switch", () => {
  it("is off by default, and then nothing locks", async () => {
    await start([]);
    await leaveFor(600_000);
    expect([isLocked(), device.screenLock.prompts]).toEqual([false, []]);
  });

  it("asks before turning on, and before turning off", async () => {
    await start([], "/settings");
    for (const answer of ["cancelled", "failed", "no-passcode"])
      expect(await flipSwitch(answer)).toEqual([false, false]);
    expect(messages()).toEqual(["Couldn't confirm that it's you", NO_PASSCODE]);
    for (const answer of ["passed", "cancelled", "failed"])
      expect(await flipSwitch(answer)).toEqual([true, true]);
    expect(await flipSwitch("passed")).toEqual([false, false]);
  });

  it("is absent in a browser, which ignores the setting", async () => {
    device.screenLock = null;
    await startLocked(null, "/settings");
    expect([isLocked(), screen.queryByText("Lock the diary"), messages()]).toEqual([false, null, []]);
  });
});

describe("at launch", () => {
  it.each(["cancelled", "failed"])("shows no word after a %s prompt, until Unlock passes", async (answer) => {
    await startLocked(answer);
    expect([isLocked(), secrets()]).toEqual([true, 0]);
    expect(screen.queryAllByText(/Couldn't confirm/)).toHaveLength(answer === "failed" ? 1 : 0);
    await unlock();
    expect(field()).toBeVisible();
  });

  it("stays locked when the prompt throws", async () => {
    device.screenLock.authenticate = () => Promise.reject(new Error("no activity"));
    await startLocked();
    expect([isLocked(), secrets()]).toEqual([true, 0]);
  });

  it("opens, and says that the lock is off, when the phone has no passcode", async () => {
    await startLocked("no-passcode");
    expect([secrets(), isStoredOn(), messages()]).toEqual([1, false, [NO_PASSCODE]]);
  });

  it.each([
    ["passed", "before"],
    ["passed", "after"],
    ["cancelled", "before"],
    ["cancelled", "after"],
  ])("asks once when a slow passcode screen answers %s %s the app is back", async (result, order) => {
    let answer;
    await startLocked(new Promise((resolve) => (answer = resolve)));
    await setAppState("background");
    jest.setSystemTime(Date.now() + 90_000);
    const steps = [() => act(async () => answer(result)), () => setAppState("active")];
    for (const step of order === "before" ? steps : steps.reverse()) await step();
    expect([isLocked(), device.screenLock.prompts.length]).toEqual([result !== "passed", 1]);
  });
});

describe("on leaving", () => {
  beforeEach(() => startLocked("passed"));

  it.each([
    [59_000, false],
    [60_000, true],
    [-3_600_000, true],
  ])("for %i ms by the clock, locked is %s", async (ms, locked) => {
    await leaveFor(ms);
    expect([isLocked(), secrets()]).toEqual([locked, locked ? 0 : 1]);
  });

  it("hides the words from the app switcher, without locking", async () => {
    await setAppState("inactive");
    expect(secrets()).toBe(0);
    jest.setSystemTime(Date.now() + 90_000);
    await setAppState("active");
    expect([secrets(), device.screenLock.prompts.length]).toEqual([1, 1]);
  });

  it("counts the time in which Android had dropped the root, and covers the new window", async () => {
    screen.unmount();
    Object.assign(device.screenLock, { answer: "cancelled", isAppSwitcherCovered: false });
    jest.setSystemTime(Date.now() + 60_000);
    await mountRoot();
    expect([isLocked(), device.screenLock.isAppSwitcherCovered]).toEqual([true, true]);
  });

  it("loses nothing typed, and submits no half-typed task", async () => {
    fireEvent.changeText(field(), "A secret. And more");
    fireEvent.changeText(screen.getByTestId("task-add"), "Call the pl");
    await leaveFor(60_000);
    fireEvent(screen.getByTestId("task-add", HIDDEN_TOO), "blur");
    await unlock();
    expect(field().props.value).toBe("A secret. And more");
    expect(screen.getByTestId("task-add").props.value).toBe("Call the pl");
  });

  it("covers an open sheet inside its own window", async () => {
    await press("Calendar", "tab");
    await press(/January 5/);
    await leaveFor(60_000);
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText("Your diary is locked", HIDDEN_TOO)).toBeOnTheScreen();
    const [hidden] = sheet.UNSAFE_getAllByProps({ "aria-hidden": true });
    expect(within(hidden).getByText("An old secret", HIDDEN_TOO)).toBeOnTheScreen();
    await unlock();
    expect(screen.getByText("An old secret")).toBeOnTheScreen();
  });

  it("neither shows nor speaks a toast, and keeps it until unlocked", async () => {
    await leaveFor(60_000);
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    act(() => toast({ code: "export-failed" }));
    await wait(9000);
    expect([screen.queryByText("Couldn't export your diary"), announced()]).toEqual([null, []]);
    await unlock();
    expect(screen.getByText("Couldn't export your diary")).toBeOnTheScreen();
  });
});

describe("while locked", () => {
  it.each([
    ["a reminder", () => device.scheduler.tap(), "A secret"],
    ["a link", () => router.navigate("/day/2027-01-05"), "An old secret"],
  ])("%s shows nothing, and has arrived once unlocked", async (_, arrive, sentence) => {
    await startLocked("cancelled", "/calendar");
    act(arrive);
    await wait();
    expect([isLocked(), secrets()]).toEqual([true, 0]);
    await unlock();
    expect(field().props.value).toBe(sentence);
  });

  it("a hardware keyboard can neither type nor export", async () => {
    await startLocked("cancelled", "/settings");
    fireEvent.press(screen.getByTestId("export-json", HIDDEN_TOO));
    act(() => device.scheduler.tap());
    await wait();
    expect(device.exportFiles.share).not.toHaveBeenCalled();
    expect(screen.getByTestId("sentence-field", HIDDEN_TOO).props.editable).toBe(false);
  });
});

describe("a damaged diary whose settings are lost", () => {
  beforeEach(() => disk.reset(Buffer.from("not a database ".repeat(500))));

  it("offers Repair only once unlocked", async () => {
    device.screenLock.answer = "cancelled";
    await start();
    expect(screen.getByRole("button")).toHaveTextContent("Unlock");
    await unlock();
    expect(screen.getByRole("heading", { name: /damaged/ })).toBeOnTheScreen();
  });

  it("can be repaired on a phone with no passcode", async () => {
    device.screenLock.answer = "no-passcode";
    await start();
    expect(screen.getByRole("heading", { name: /damaged/ })).toBeOnTheScreen();
    expect(messages()).toEqual([NO_PASSCODE]);
  });
});
