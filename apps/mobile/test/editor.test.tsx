import { fireEvent, screen } from "expo-router/testing-library";

import * as hint from "@/components/editor/SentenceHint";
import { AppText } from "@/components/ui/AppText";

import { TODAY } from "./diary";
import { disk } from "./disk";
import { announced, field, press, screenReader, setAppState, start, wait } from "./screen";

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
