import type { Labels } from "../calendar/labels";
import type { DiaryYear } from "../calendar/months";
import { LEVEL_NAMES, type YearGrid } from "../stats/grid";
import { cellPath, GRID_HEIGHT, GRID_PITCH, gridPaths } from "../stats/grid-paths";
import { levelOf } from "../stats/summaries";
import { describeYear } from "../stats/years";

export const BOOK_NAME = "One Sentence Diary";

const MONTH_ROW = 32;

const shape = (path: string, level: number): string => `<path class="level-${level}" d="${path}"/>`;

/** A year's first page: its stats, its grid and the legend. */
export function titlePage(year: DiaryYear, grid: YearGrid, labels: Labels): string {
  const box = [0, -MONTH_ROW, grid.columns * GRID_PITCH, MONTH_ROW + GRID_HEIGHT].join(" ");
  return [
    `<header><p class="name">${BOOK_NAME}</p><h1>${year}</h1><p>${describeYear(grid, labels)}</p>`,
    `<svg class="grid" viewBox="${box}" role="img" aria-label="The days of ${year}">`,
    ...grid.months.map(
      ({ month, column }) =>
        `<text x="${column * GRID_PITCH + 2}" y="-10">${labels.monthName(month).slice(0, 3)}</text>`,
    ),
    ...gridPaths(grid, levelOf).map(shape),
    "</svg>",
    ...LEVEL_NAMES.map(
      (name, level) =>
        `<span class="key"><svg viewBox="0 0 ${GRID_PITCH} ${GRID_PITCH}">${shape(cellPath(0), level)}</svg>${name}</span>`,
    ),
    grid.averageScore === null
      ? ""
      : `<br><span class="key">The number beside a day is its score out of 100.</span>`,
    "</header>",
  ].join("");
}
