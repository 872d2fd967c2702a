import { I18nProvider } from "@lingui/react";
import { fireEvent, render, screen } from "expo-router/testing-library";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { CrashGuard } from "@/components/shell/CrashGuard";
import { DeviceContext } from "@/hooks/useDiary";
import { logFailure } from "@/lib/log";
import { i18n } from "@/locale";

import { damagedAround, withDatabase } from "../tools/database-file";
import { diaryFile, inventDays } from "../tools/seed";
import { TODAY } from "./diary";
import { disk } from "./disk";
import { lastExport } from "./exports";
import { field, press, setAppState, start, wait } from "./screen";
import { device } from "./stand-ins";

const DAYS = inventDays(400, TODAY, false).map((day) => ({ ...day, sentence: `The day of ${day.date}` }));
const FILE = diaryFile(DAYS);

describe("a damaged diary", () => {
  it("is found soon after launch, and Repair brings back every day, the typed text and Today", async () => {
    disk.reset(damagedAround(FILE, "The day of 2026-03-15"), { "spare.db": FILE });
    await start();
    fireEvent.changeText(field(), "Saw Dr. Lee");
    await press("Settings");
    await wait(6000);
    expect(screen.getByRole("heading", { name: "Your diary is damaged" })).toBeOnTheScreen();

    await press("Export what can be read");
    expect(lastExport().keptTexts).toMatchObject([{ date: TODAY, text: "Saw Dr. Lee" }]);
    await press("Repair");
    await wait();
    expect(screen.getByText(/^Repaired. 400 days are back/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/");
    expect(screen.getByTestId("kept-text")).toHaveTextContent(/Saw Dr. Lee/);
  });

  it("names the dates that it could not recover", async () => {
    disk.reset(damagedAround(FILE, `The day of ${TODAY}`));
    await start();
    await press("Repair");
    expect(screen.getByText(/^\w+ \d+, 202\d – January 6, 2027$/)).toBeOnTheScreen();
  });

  it("stays behind the lock when nothing says that it was off, and is never reset unasked", async () => {
    const garbage = Buffer.from("not a database ".repeat(500));
    disk.reset(garbage);
    device.screenLock.answer = "cancelled";
    await start();
    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Unlock" })]);

    device.screenLock.answer = "passed";
    await press("Unlock");
    expect(disk.bytes()).toEqual(garbage);
    await press("Repair");
    for (const words of [
      /^0 days are back/,
      /^More may be missing/,
      /reminders may be lost/,
      /settings were lost/,
    ])
      expect(screen.getByText(words)).toBeOnTheScreen();
  });
});

it("tries again when a sound database fails to open once", async () => {
  disk.reset(FILE);
  disk.interfere = jest.fn().mockRejectedValueOnce(new Error("database is locked"));
  await start();
  expect(field()).toHaveDisplayValue(`The day of ${TODAY}`);
});

it("clears the picker's copies at launch, and closes the share sheet on locking", async () => {
  disk.reset(withDatabase(FILE, (db) => db.exec("UPDATE Settings SET lock = 1")).bytes);
  await start();
  expect(device.exportFiles.clearPicked).toHaveBeenCalled();
  device.exportFiles.closeShareSheet.mockClear();
  for (const away of [1000, 60_000]) {
    expect(device.exportFiles.closeShareSheet).not.toHaveBeenCalled();
    await setAppState("background");
    await wait(away);
    await setAppState("active");
  }
  expect(device.exportFiles.closeShareSheet).toHaveBeenCalled();
});

it("a folder that is gone shows in Settings at once, on Today after three days, and one tap mends it", async () => {
  await start([{ date: TODAY, sentence: "Rain" }], "/settings");
  await press(/^Automatic backups/);
  expect(screen.getByText(/^A folder that syncs takes your diary with it/)).toBeOnTheScreen();
  await press("Choose a folder");
  device.folders.refusal = "gone";
  await setAppState("background");
  await setAppState("active");
  expect(screen.getByTestId("backup-status")).toHaveTextContent(/is gone.*Last backed up on January 6/);
  await press("Delete all data");
  expect(screen.getByText(/The files in the folder “Backups” stay/)).toBeOnTheScreen();

  jest.setSystemTime(Date.parse("2027-01-09T12:00:00Z"));
  await start();
  expect(screen.getByTestId("today-notice")).toHaveTextContent(/The backup folder is gone/);
  await press("Choose a folder");
  await wait(1000);
  expect([screen.queryByTestId("today-notice"), device.folders.names().length]).toEqual([null, 2]);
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
        <I18nProvider i18n={i18n}>
          <CrashGuard>
            <Broken />
          </CrashGuard>
        </I18nProvider>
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
