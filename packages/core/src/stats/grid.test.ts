import { describe, expect, it } from "vitest";

import { forRandomDiaries, step, summary, TODAY, weekday } from "../../test/diaries";
import { buildYearGrid, cellAt, cellPath, cellPosition, gridPaths, levelOf, scoreShade } from ".";

const cellsOf = (path) => path.match(/M[^M]+/g) ?? [];
const drawn = (grid) => cellsOf(gridPaths(grid, levelOf).join("")).length;

describe("the last 53 weeks", () => {
  it.each([
    [0, "2026-01-04", 368, 3],
    [1, "2026-01-05", 367, 2],
  ])("with first weekday %i start on %s", (weekStart, start, cells, row) => {
    const grid = buildYearGrid([], TODAY, weekStart);
    expect([grid.start, grid.columns, drawn(grid)]).toEqual([start, 53, cells]);
    expect(cellPosition(grid.lastCell)).toEqual({ column: 52, row });
    expect(cellAt(grid, 52.5, row + 1.5)).toBeNull();
    expect([cellAt(grid, -0.1, 3), cellAt(grid, 3, -0.1), cellAt(grid, 3, 7)]).toEqual([null, null, null]);
  });

  it("name the oldest month, then each over the column of its first day", () => {
    const { months } = buildYearGrid([], TODAY, 0);
    expect([months[0], months[1], months[12]]).toMatchObject([
      { column: 0, month: "2026-01", withYear: true },
      { column: 4, month: "2026-02", withYear: false },
      { column: 51, month: "2027-01", withYear: true },
    ]);
  });

  it.each([0, 1])(
    "name every month over its own days, clear of the next name (first weekday %i)",
    (weekStart) => {
      const wrong = [];
      for (let today = "2027-01-01"; today < "2034"; today = step(today, 1)) {
        const { start, months } = buildYearGrid([], today, weekStart);
        const right = months.every(
          ({ month, column, span }, index) =>
            [0, 6].some((row) => step(start, column * 7 + row).startsWith(month)) &&
            column + span <= (months[index + 1]?.column ?? Infinity),
        );
        if (!right || !start.startsWith(months[0].month) || !today.startsWith(months.at(-1).month))
          wrong.push(today);
      }
      expect(wrong).toEqual([]);
    },
  );
});

describe("a calendar year", () => {
  it.each([
    ["2025", 0, 53, 365, 3],
    ["2024", 0, 53, 366, 1],
    ["2024", 1, 53, 366, 0],
    ["2000", 0, 54, 366, 6],
    ["2000", 1, 53, 366, 5],
    ["2012", 0, 53, 366, 0],
    ["2012", 1, 54, 366, 6],
    ["1900", 1, 53, 365, 0],
    ["2027", 0, 53, 6, 5],
  ])("%s with first weekday %i has %i columns and %i cells", (year, weekStart, columns, cells, row) => {
    const grid = buildYearGrid([], TODAY, weekStart, year);
    expect([grid.columns, drawn(grid), grid.months.length]).toEqual([columns, cells, 12]);
    expect([cellAt(grid, 0.5, row - 0.5), cellAt(grid, 0.5, row + 0.5)]).toEqual([null, row]);
  });

  it("counts only its own days, up to today", () => {
    const summaries = [
      summary("2025-12-31", { score: 100 }),
      summary("2026-01-01", { score: 0 }),
      summary("2026-06-01"),
      summary("2026-12-31", { hasSentence: false, score: 45 }),
      summary("2027-01-01"),
      summary("2027-01-07", { score: 100 }),
    ];
    const of = (year) => buildYearGrid(summaries, TODAY, 0, year);
    expect(of("2026")).toMatchObject({ daysWritten: 2, averageScore: 22.5 });
    expect(of("2027")).toMatchObject({ daysWritten: 1, averageScore: null });
    expect(of(null)).toMatchObject({ daysWritten: 2, averageScore: 45 });
  });
});

it("leaves no score blank, and shades 0–39, 40–69 and 70–100", () => {
  const scores = [null, 0, 39, 40, 69, 70, 100];
  expect(scores.map((score) => scoreShade(summary(TODAY, { score })))).toEqual([0, 1, 1, 2, 2, 3, 3]);
});

it.each([
  ["the last 53 weeks", null],
  ["this year", 0],
  ["last year", 1],
])(
  "draws and counts %s as a day-by-day walk does",
  (_, yearsBack) => {
    forRandomDiaries(({ today, weekStart, summaries, byDate }) => {
      const rowOf = (date) => (weekday(date) - weekStart + 7) % 7;
      const year = yearsBack === null ? null : String(today.slice(0, 4) - yearsBack);
      const grid = buildYearGrid(summaries, today, weekStart, year);

      const paths = ["", "", "", ""];
      const days = [];
      const misplaced = [];
      let date = year ? `${year}-01-01` : step(today, -364 - rowOf(today));
      for (let column = 0; date <= today && date.startsWith(year ?? ""); date = step(date, 1)) {
        const cell = cellAt(grid, column + 0.5, rowOf(date) + 0.5);
        if (cell === null || step(grid.start, cell) !== date) misplaced.push(date);
        paths[levelOf(byDate.get(date))] += cellPath(cell);
        if (byDate.has(date)) days.push(byDate.get(date));
        if (rowOf(date) === 6) column++;
      }
      expect(misplaced).toEqual([]);
      expect(gridPaths(grid, levelOf)).toEqual(paths);
      expect(grid.daysWritten).toBe(days.filter((day) => day.hasSentence).length);

      const scores = days.map((day) => day.score).filter((score) => score !== null);
      const mean = scores.reduce((a, b) => a + b, 0) / scores.length;
      // The nudge rounds an exact half up, which binary fractions would not always do.
      expect(grid.averageScore).toBe(scores.length ? Number((mean + 1e-9).toFixed(1)) : null);
    });
  },
  60_000,
);
