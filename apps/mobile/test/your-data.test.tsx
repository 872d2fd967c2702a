import { fireEvent, render, screen } from "expo-router/testing-library";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { CrashGuard } from "@/components/shell/CrashGuard";
import { DeviceContext } from "@/hooks/useDiary";
import { logFailure } from "@/lib/log";

import { damagedAround } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { TODAY } from "./diary";
import { disk } from "./disk";
import { lastExport } from "./exports";
import { field, press, start, wait } from "./screen";
import { device } from "./stand-ins";

const DAYS = inventDays(400, TODAY, false).map((day) => ({ ...day, sentence: `The day of ${day.date}` }));
const FILE = diaryFile(DAYS);

describe("a damaged diary", () => {
  it("is found soon after launch, and what was being typed goes into the export", async () => {
    disk.reset(damagedAround(FILE, "The day of 2026-03-15"));
    await start();
    fireEvent.changeText(field(), "Saw Dr. Lee");
    await wait(1000);
    await wait();
    expect(screen.getByRole("heading", { name: "Your diary is damaged" })).toBeOnTheScreen();

    await press("Export what can be read");
    const { dayEntries, keptTexts } = lastExport();
    const rescued = dayEntries.filter(({ sentence }) => sentence).length;
    expect(screen.getByText(`${400 - rescued} days could not be read.`)).toBeOnTheScreen();
    expect(keptTexts).toMatchObject([{ date: TODAY, text: "Saw Dr. Lee" }]);
  });

  it("stays behind the lock when nothing says that it was off, and is never reset unasked", async () => {
    const garbage = Buffer.from("not a database ".repeat(500));
    disk.reset(garbage);
    device.screenLock.answer = "cancelled";
    await start();
    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Unlock" })]);

    device.screenLock.answer = "passed";
    await press("Unlock");
    expect(screen.getByText("No day can be read")).toBeOnTheScreen();
    await press("Start again");
    expect(screen.getByText("Start again without an export?")).toBeOnTheScreen();
    expect(disk.bytes()).toEqual(garbage);
    await press("Start a new diary");
    expect(screen.getByTestId("onboarding-skip")).toBeOnTheScreen();
  });
});

it("names the cause when the database won't open, and offers Retry", async () => {
  disk.interfere = () => Promise.reject(new Error("disk I/O error"));
  await start();
  expect(screen.getByText(/reported: disk I\/O error/)).toBeOnTheScreen();
  await press("Retry");
  expect(device.restart).toHaveBeenCalledTimes(1);
});

it("logs why a screen failed to draw", () => {
  const cause = new Error("A bad prop");
  const Broken = () => {
    throw cause;
  };
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  render(
    <DeviceContext value={device}>
      <SafeAreaInsetsContext value={{ top: 0 }}>
        <CrashGuard>
          <Broken />
        </CrashGuard>
      </SafeAreaInsetsContext>
    </DeviceContext>,
  );
  consoleError.mockRestore();
  expect(screen.getByText("This screen couldn't be shown")).toBeOnTheScreen();
  expect(logFailure).toHaveBeenCalledWith("Drawing a screen", cause);
});

it.each([
  ["Export", 1],
  ["Not now", 0],
])("the offer of an export goes with %s", async (button, exports) => {
  await start(DAYS);
  await press(button);
  await wait(1000);
  expect(screen.queryByTestId("export-offer")).toBeNull();
  expect(device.exportFiles.share).toHaveBeenCalledTimes(exports);
});

it("Delete all stays above the keyboard, shows that it is at work and takes no second tap", async () => {
  await start(DAYS, "/settings");
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await press("Delete all data");
  expect(screen.getByTestId("keyboard-room")).toHaveStyle({ height: 300 });

  jest
    .spyOn(disk.fileModule, "deleteDatabases")
    .mockReturnValueOnce(new Promise((done) => setTimeout(done, 500)));
  fireEvent.changeText(screen.getByLabelText("Type delete to confirm"), "ｄｅｌｅｔｅ");
  await press("Delete everything");
  expect(screen.getByRole("button", { name: "Deleting…" })).toBeDisabled();
  await wait(500);
  expect(screen.getByTestId("onboarding-skip")).toBeOnTheScreen();
});
