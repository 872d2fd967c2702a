import { screen } from "expo-router/testing-library";

import { disk } from "./disk";
import { press, start } from "./screen";
import { device } from "./stand-ins";

it("names the cause when the database won't open, and resets nothing", async () => {
  const garbage = Buffer.from("not a database ".repeat(500));
  disk.reset(garbage);
  await start();
  expect(screen.getByText(/file is not a database/)).toBeOnTheScreen();
  expect(screen.queryByTestId("onboarding-skip")).toBeNull();
  await press("Retry");
  expect([device.restart.mock.calls.length, disk.bytes()]).toEqual([1, garbage]);
});
