import { fireEvent, screen, within } from "expo-router/testing-library";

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

const onThisDay = () => screen.queryByTestId("on-this-day");

describe("On this day", () => {
  it("waits until today is written, then shows each earlier year, newest first", async () => {
    await start([
      { date: "2025-01-06", sentence: "Signed for the flat." },
      { date: "2026-01-06", sentence: "First snow." },
    ]);
    expect(onThisDay()).toBeNull();
    fireEvent.changeText(field(), "Rain");
    await wait(600);
    await wait();
    expect(onThisDay()).toHaveTextContent("On this day2026First snow.2025Signed for the flat.");
  });

  it.each([
    ["/", "2026-12-06", "A month ago"],
    ["/", "2026-12-30", "A week ago"],
    ["/day/2026-06-08", "2026-06-01", "A week earlier"],
    ["/day/2026-02-28", "2024-02-29", "2024"],
  ])("on %s, shows %s as %j", async (url, date, label) => {
    await start(
      [
        { date, sentence: "Then" },
        { date: TODAY, sentence: "Now" },
      ],
      url,
    );
    await wait();
    expect(onThisDay()).toHaveTextContent(`On this day${label}Then`);
  });

  it("shows ten of a hundred years, and the rest with one more read", async () => {
    await start(
      Array.from({ length: 101 }, (_, index) => ({ date: `${1927 + index}-01-06`, sentence: "Snow" })),
    );
    expect(within(onThisDay()).getAllByText("Snow")).toHaveLength(10);
    disk.log = [];
    await press("Show 90 more");
    expect(within(onThisDay()).getAllByText("Snow")).toHaveLength(100);
    expect(disk.transactions()).toBe(1);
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
