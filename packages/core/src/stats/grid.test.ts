import { describe, expect, it } from "vitest";

import { naiveAverage } from "../../test/averages";
import { forRandomDiaries, step, summary, TODAY, weekday } from "../../test/diaries";
import { bandHeight, buildYearGrid, cellAt, fitGrid, gridPaths, levelOf, monthsInBand } from ".";

const PHONE = 334;
const HEADROOM = 30;

/** The middle of each square of a path, from its first corner and the length of its sides. */
const centresOf = (path = "") =>
  Array.from(path.matchAll(/M(\S+) ([^h]+)h([^q]+)q(\S+)/g), (match) => {
    const [x, y, side, radius] = match.slice(1).map(Number);
    return [x + side / 2, y + radius + side / 2];
  });
const drawn = (grid) => centresOf(gridPaths(grid, fitGrid(grid, PHONE, HEADROOM), levelOf).join("")).length;

describe("the last 53 weeks", () => {
  it.each([
    [0, "2026-01-04", 368],
    [1, "2026-01-05", 367],
  ])("with first weekday %i start on %s", (weekStart, start, cells) => {
    const grid = buildYearGrid([], TODAY, weekStart);
    expect([grid.start, grid.columns, drawn(grid)]).toEqual([start, 53, cells]);
  });

  it.each([
    [264, 3, 18],
    [PHONE, 3, 18],
    [424, 3, 18],
    [712, 2, 27],
    [944, 1, 53],
  ])("fill %i points with %i bands of %i", (width, bands, bandColumns) => {
    const layout = fitGrid(buildYearGrid([], TODAY, 0), width, HEADROOM);
    expect(layout).toMatchObject({ bands, bandColumns, pitch: width / bandColumns });
  });

  it("have no cell beside a band, among its months' names or in the future", () => {
    const grid = buildYearGrid([], TODAY, 0);
    const layout = fitGrid(grid, 360, HEADROOM);
    const second = bandHeight(layout) + HEADROOM;
    const outside = [
      [-1, second],
      [360, second],
      [50, second - 1],
      [50, -1],
      [330, 3 * bandHeight(layout) - 1],
    ];
    expect(outside.map((point) => cellAt(grid, layout, ...point))).toEqual(outside.map(() => null));
    expect(cellAt(grid, layout, 0, second)).toBe(18 * 7);
  });

  it("start each month at the column of its first day, and again in the next band", () => {
    const grid = buildYearGrid([], TODAY, 0);
    const bands = [0, 1, 2].map((band) =>
      monthsInBand(grid, fitGrid(grid, PHONE, HEADROOM), band)
        .map(({ month, column, span }) => `${month.slice(5)}: ${column}+${span}`)
        .join(", "),
    );
    expect(bands).toEqual([
      "01: 0+4, 02: 4+4, 03: 8+4, 04: 12+4, 05: 16+2",
      "05: 0+3, 06: 3+4, 07: 7+4, 08: 11+5, 09: 16+2",
      "09: 0+2, 10: 2+5, 11: 7+4, 12: 11+4, 01: 15+2",
    ]);
  });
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
    const layout = fitGrid(grid, columns * 20, 0);
    expect([grid.columns, drawn(grid), monthsInBand(grid, layout, 0).length]).toEqual([columns, cells, 12]);
    expect([-10, 10].map((y) => cellAt(grid, layout, 10, row * 20 + y))).toEqual([null, row]);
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

it.each([
  ["the last 53 weeks", null],
  ["this year", 0],
  ["last year", 1],
])(
  "draws and counts %s as a day-by-day walk does, and a tap on each cell finds its date",
  (_, yearsBack) => {
    forRandomDiaries(({ today, weekStart, summaries, byDate }) => {
      const rowOf = (date) => (weekday(date) - weekStart + 7) % 7;
      const year = yearsBack === null ? null : String(today.slice(0, 4) - yearsBack);
      const grid = buildYearGrid(summaries, today, weekStart, year);

      const levels = [[], [], [], []];
      const days = [];
      let date = year ? `${year}-01-01` : step(today, -364 - rowOf(today));
      for (; date <= today && date.startsWith(year ?? ""); date = step(date, 1)) {
        levels[levelOf(byDate.get(date))].push(`${date} in row ${rowOf(date)}`);
        if (byDate.has(date)) days.push(byDate.get(date));
      }
      for (const width of [PHONE, 944]) {
        const layout = fitGrid(grid, width, HEADROOM);
        const paths = gridPaths(grid, layout, levelOf);
        const tap = ([x, y]) => {
          const row = Math.floor(((y % bandHeight(layout)) - HEADROOM) / layout.pitch);
          return `${step(grid.start, cellAt(grid, layout, x, y))} in row ${row}`;
        };
        expect(levels.map((_, level) => centresOf(paths[level]).map(tap))).toEqual(levels);
      }
      expect(grid.daysWritten).toBe(days.filter((day) => day.hasSentence).length);
      expect(grid.averageScore).toBe(naiveAverage(days));
    });
  },
  60_000,
);
