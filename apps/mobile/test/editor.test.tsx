import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import * as hint from "@/components/editor/SentenceHint";
import { AppText } from "@/components/ui/AppText";

import { TODAY } from "./diary";
import { disk } from "./disk";
import { announced, field, press, screenReader, setAppState, start, wait } from "./screen";
import { device } from "./stand-ins";

jest.mock("@/components/ui/AppText", () => ({
  AppText: jest.fn(jest.requireActual("@/components/ui/AppText").AppText),
}));

describe("the editor", () => {
  it("re-renders only the field's own status and counter on a keystroke", async () => {
    await start([{ date: TODAY, sentence: "Rain", score: 5, tasks: ["Gym"] }]);
    AppText.mockClear();
    disk.log = [];
    fireEvent.changeText(field(), "Rainy");
    expect(AppText.mock.calls.map(([props]) => props.testID)).toEqual(["save-status", "sentence-counter"]);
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

  it("shows a failing write on every screen, long after its toast has gone", async () => {
    await start([]);
    await press("Settings");
    disk.fail();
    await press("Dark", "radio");
    await wait(10_000);
    expect(screen.queryByText("Couldn't save, retrying")).toBeNull();
    for (const step of [[], ["Back"], [/Calendar/, "tab"], [/Progress/, "tab"]]) {
      if (step.length > 0) await press(...step);
      expect(screen.getByTestId("save-failure")).toBeOnTheScreen();
    }
    disk.interfere = null;
    await wait(3000);
    expect(screen.queryByTestId("save-failure")).toBeNull();
  });

  it("announces the save and the hint", async () => {
    await start([]);
    fireEvent.changeText(screen.getByLabelText("Your sentence"), "Tired.");
    await wait(600);
    expect(announced().at(-1)).toBe("Saved");
    fireEvent.changeText(field(), "Tired. Slept");
    expect(announced().slice(-2)).toEqual(["One sentence only", "Not saved"]);
  });

  it("announces the hint again for each Return that saves nothing", async () => {
    await start([]);
    fireEvent.changeText(field(), "GOT THE JOB!!");
    const before = announced().length;
    fireEvent(field(), "submitEditing");
    fireEvent(field(), "submitEditing");
    await wait();
    expect([announced().slice(before), disk.sentences()]).toEqual([
      ["One sentence only", "One sentence only"],
      {},
    ]);
  });

  it("holds a past day's Undo while it is open, then names the day for eight seconds", async () => {
    await start([{ date: "2027-01-05", sentence: "Rain" }], "/day/2027-01-05");
    fireEvent.changeText(field(), "Sun");
    await wait(600);
    await wait(30_000);
    expect(screen.getByText("Sentence changed")).toBeOnTheScreen();
    await press("Back");
    await wait(7500);
    expect(screen.getByText("Tuesday, January 5: Sentence changed")).toBeOnTheScreen();
    await wait(600);
    expect(screen.queryByTestId("undo")).toBeNull();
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

  it.each([
    ["lifted", State.END, 72],
    ["cancelled", State.CANCELLED, 88],
  ])("ticks at tens, and takes a %s drag for what it is", async (_, end, score) => {
    await start([{ date: TODAY, score: 88 }]);
    fireEvent(screen.getByTestId("score-slider"), "layout", { nativeEvent: { layout: { width: 124 } } });
    await wait();
    const moves = [55, 58, 61, 65, 72].map((value) => ({ state: State.ACTIVE, x: value + 12 }));
    act(() => fireGestureHandler(getByGestureTestId("score-slide"), [...moves, { state: end, x: 84 }]));
    await wait();
    expect(screen.getByTestId("score-value")).toHaveTextContent(String(score));
    expect(device.haptics.ticked).toHaveBeenCalledTimes(2);
    await screenReader(screen.getByLabelText("Day score"), "increment");
    expect(disk.rows("SELECT score FROM DayEntry")).toEqual([{ score: score + 1 }]);
  });

  it("writes the sentence when iOS goes inactive, but neither turns the date nor submits a task", async () => {
    await start([]);
    fireEvent.changeText(screen.getByTestId("task-add"), "Call the pl");
    fireEvent.changeText(field(), "Rain");
    await setAppState("inactive");
    expect([disk.sentences(), disk.rows("SELECT * FROM Task")]).toEqual([{ [TODAY]: "Rain" }, []]);
    jest.setSystemTime(Date.parse("2027-01-07T00:00:10Z"));
    await setAppState("active");
    expect(screen.getByTestId("editor-date")).toHaveTextContent("January 6");

    for (const state of ["inactive", "background", "active"]) await setAppState(state);
    expect(screen.getByTestId("editor-date")).toHaveTextContent("January 7");
    expect(disk.rows("SELECT * FROM Task")).toEqual([]);
  });

  it("adds a typed task on Back", async () => {
    await start([], "/day/2027-01-05");
    fireEvent.changeText(screen.getByTestId("task-add"), "Gym");
    await press("Back");
    expect(disk.rows("SELECT date, title FROM Task")).toEqual([{ date: "2027-01-05", title: "Gym" }]);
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
