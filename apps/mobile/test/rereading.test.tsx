import { fireEvent, screen, within } from "expo-router/testing-library";

import { withDatabase } from "../tools/database-file";
import { diaryFile } from "../tools/seed";
import { TODAY } from "./diary";
import { disk } from "./disk";
import { announced, field, press, start, wait } from "./screen";

// The test renderer lays nothing out.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

it("speaks a search's count on iOS, and counts the matching tasks that a card leaves out", async () => {
  await start([{ date: TODAY, tasks: ["Call Al", "Gym", "Call Bo", "Call Cy", "Call Di"] }], "/timeline");
  fireEvent.changeText(screen.getByTestId("search-field"), "call");
  await wait();
  expect(screen.getByTestId(`timeline-card-${TODAY}`)).toHaveTextContent(/Call AlCall BoCall Cyand 1 more$/);
  expect(announced().at(-1)).toBe("1 day");
});

it("says More on a card, listed or found, whose original has words that its sentence lacks", async () => {
  const days = ["2027-01-04", "2027-01-05"].map((date) => ({ date, sentence: "Wow — Snow." }));
  const keep = `INSERT INTO KeptText (id, date, kind, text, position, createdAt) VALUES
    ('a', '2027-01-04', 'original', 'Wow! Snow.', 0, ''), ('b', '2027-01-05', 'original', 'Wow! Snow. Then rain.', 0, '')`;
  disk.reset(withDatabase(diaryFile(days), (db) => db.exec(keep)).bytes);
  await start(undefined, "/timeline");
  for (const query of ["", "snow"]) {
    fireEvent.changeText(screen.getByTestId("search-field"), query);
    await wait();
    const says = ({ date }) =>
      within(screen.getByTestId(`timeline-card-${date}`)).queryByText("More") !== null;
    expect(days.map(says)).toEqual([false, true]);
  }
});

const onThisDay = () => screen.queryByTestId("on-this-day");

describe("On this day", () => {
  it("waits until today is written, then shows the nearest year", async () => {
    await start([
      { date: "2025-01-06", sentence: "Signed for the flat." },
      { date: "2026-01-06", sentence: "First snow." },
    ]);
    expect(onThisDay()).toBeNull();
    fireEvent.changeText(field(), "Rain");
    await wait(600);
    await wait();
    expect(onThisDay()).toHaveTextContent("A year agoFirst snow.1 more year");
    await press("1 more year");
    expect(onThisDay()).toHaveTextContent(/2 years agoSigned for the flat\.$/);
  });

  it.each([
    ["/", "2026-12-06", "A month ago"],
    ["/", "2026-12-30", "A week ago"],
    ["/day/2026-06-08", "2026-06-01", "A week earlier"],
    ["/day/2026-02-28", "2024-02-29", "February 29, 2024"],
    ["/day/2020-06-01", "2026-06-01", "2026"],
  ])("on %s, shows %s as %j", async (url, date, label) => {
    await start(
      [
        { date, sentence: "Then" },
        { date: TODAY, sentence: "Now" },
      ],
      url,
    );
    await wait();
    expect(onThisDay()).toHaveTextContent(`${label}Then`);
  });

  it("tells the 28th of a leap year's February from its 29th", async () => {
    await start(
      ["28", "29"].map((day) => ({ date: `2024-02-${day}`, sentence: "Snow" })),
      "/day/2026-02-28",
    );
    await press("1 more day");
    expect(onThisDay()).toHaveTextContent("February 28, 2024SnowShow lessFebruary 29, 2024Snow");
  });

  it("shows one of a hundred years, and the rest with one more read", async () => {
    await start(
      Array.from({ length: 101 }, (_, index) => ({ date: `${1927 + index}-01-06`, sentence: "Snow" })),
    );
    expect(within(onThisDay()).getAllByText("Snow")).toHaveLength(1);
    disk.log = [];
    await press("99 more years");
    expect(within(onThisDay()).getAllByText("Snow")).toHaveLength(100);
    expect(disk.log).toHaveLength(1);
  });
});

it("offers the most used titles, then the most recent, with no read for a key", async () => {
  await start([
    { date: "2020-01-01", tasks: ["Gym", "Garden", "Groceries", "Golf"] },
    { date: "2021-01-01", tasks: ["Gym", "Groceries", "Glue the vase"] },
    { date: "2022-01-01", tasks: ["Call Gran"] },
    { date: TODAY, tasks: ["groceries"] },
  ]);
  fireEvent(screen.getByTestId("task-add"), "focus");
  await wait();
  disk.log = [];
  fireEvent.changeText(screen.getByTestId("task-add"), "g");
  await wait();
  expect(screen.getByTestId("title-suggestions")).toHaveTextContent("GymCall GranGlue the vase");
  expect(disk.log).toEqual([]);
});
