import { screen } from "expo-router/testing-library";

import { screenReader, start } from "./screen";

it("lets a screen reader step through the grid and open a day", async () => {
  await start([{ date: "2027-01-05", sentence: "First snow" }], "/progress");
  const grid = () => screen.getByLabelText("Last 53 weeks: 1 day with a sentence");
  await screenReader(grid(), "increment");
  await screenReader(grid(), "decrement");
  expect(grid()).toHaveAccessibilityValue({ text: "Tuesday, January 5: a sentence" });
  await screenReader(grid(), "activate");
  expect(screen.getByText("First snow")).toBeOnTheScreen();
});
