import { screen } from "expo-router/testing-library";

import { TODAY } from "./diary";
import { disk } from "./disk";
import { offerFile } from "./import";
import { field, press, start, wait } from "./screen";
import { device } from "./stand-ins";

const FILE = `${TODAY},Rain all day.`;

it("stays on First launch when the chooser is cancelled", async () => {
  await start();
  device.pickFile = async () => null;
  await press("I already have a diary");
  expect(screen).toHavePathname("/welcome");
});

it("shows progress and can't be left while it writes, then opens Today", async () => {
  await start();
  offerFile(FILE);
  await press("I already have a diary");
  disk.interfere = (sql) =>
    sql.includes("INTO DayEntry") && new Promise((resolve) => setTimeout(resolve, 5000));
  await press("Add to my diary");
  await press("Back");
  expect(screen.getByRole("progressbar", { name: "Adding to your diary" })).toBeOnTheScreen();

  await wait(5000);
  expect(screen.getByText("Imported 1 day")).toBeOnTheScreen();
  await press("Done");
  expect(screen).toHavePathname("/");
  expect(field()).toHaveDisplayValue("Rain all day.");
});

it("says that nothing was imported when storage is full", async () => {
  await start([], "/import");
  offerFile(FILE);
  await press("Choose a file");
  disk.fail((sql) => sql.startsWith("INSERT"));
  await press("Add to my diary");
  expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
  expect(disk.sentences()).toEqual({});
});
