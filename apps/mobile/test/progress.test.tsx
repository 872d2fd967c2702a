import { fireEvent, screen } from "expo-router/testing-library";

import { withDatabase } from "../tools/database-file";
import { diaryFile } from "../tools/seed";
import { disk } from "./disk";
import { announced, press, screenReader, start, wait } from "./screen";

it("lets a screen reader step through the grid and open a day", async () => {
  await start([{ date: "2027-01-05", sentence: "First snow" }], "/progress");
  const grid = () => screen.getByLabelText("Last 53 weeks: 1 day with a sentence");
  await screenReader(grid(), "increment");
  await screenReader(grid(), "decrement");
  expect(grid()).toHaveAccessibilityValue({ text: "Tuesday, January 5: a sentence" });
  await screenReader(grid(), "activate");
  expect(screen.getByText("First snow")).toBeOnTheScreen();
});

it("reads an earlier year by score, and opens the day being read on VoiceOver's double tap", async () => {
  await start([{ date: "2024-02-29", sentence: "Leapt", score: 0 }], "/progress");
  await press("Earlier year");
  expect(announced()).toEqual(expect.arrayContaining(["2024", "1 day written"]));
  await press("Score", "radio");
  expect(announced().at(-1)).toBe("Average score 0.0");
  const grid = () => screen.getByLabelText("2024: 1 day with a sentence");
  await screenReader(grid(), "increment");
  expect(grid()).toHaveAccessibilityValue({ text: "Friday, March 1, 2024: no score" });
  await screenReader(grid(), "decrement");
  expect(grid()).toHaveAccessibilityValue({ text: "Thursday, February 29, 2024: score 0" });
  fireEvent(grid(), "accessibilityTap");
  await wait();
  expect(screen.getByText("Leapt")).toBeOnTheScreen();
});

it("lets a screen reader step through a chart's weeks", async () => {
  await start([{ date: "2027-01-01", tasks: ["Gym", "Post"] }], "/progress");
  const chart = () => screen.getByLabelText("Tasks completed by week");
  expect(chart()).toHaveAccessibilityValue({ text: "Week of January 3: 0" });
  await screenReader(chart(), "decrement");
  expect(chart()).toHaveAccessibilityValue({ text: "Week of December 27, 2026: 2" });
});

it("shows a day's kept text in its sheet, which still says Write", async () => {
  const keep = `INSERT INTO KeptText (id, date, kind, text, position, createdAt)
    VALUES ('a', '2027-01-04', 'unfinished', 'Saw Dr. Lee', 0, '2027-01-04T20:00:00.000Z')`;
  disk.reset(withDatabase(diaryFile([]), (db) => db.exec(keep)).bytes);
  await start(undefined, "/calendar");
  await press("Monday, January 4: no entry");
  expect(screen.getByTestId("day-sheet")).toHaveTextContent(
    /No sentence yet\.Not saved yetSaw Dr\. LeeSave as writtenWrite$/,
  );
});
