import { escapeUTF8 } from "entities/escape";

import type { DiaryYear } from "../calendar/months";
import type { YearGrid } from "../stats/grid";
import { bandHeight, cellShape, gridPaths, monthsInBand } from "../stats/grid-layout";
import { levelOf } from "../stats/summaries";
import type { BookWords } from "./words";

const PITCH = 24;
const HEADROOM = 32;

const shape = (path: string, level: number): string => `<path class="level-${level}" d="${path}"/>`;

/** A year's number and figures. */
export function yearHeading(year: DiaryYear, grid: YearGrid, words: BookWords): string {
  return `<h1>${year}</h1><p>${escapeUTF8(words.figures(grid))}</p>`;
}

/** A page to itself: the heading, the grid and its legend. */
export function titlePage(year: DiaryYear, grid: YearGrid, words: BookWords): string {
  const layout = { bands: 1, bandColumns: grid.columns, pitch: PITCH, headroom: HEADROOM };
  const box = `0 0 ${grid.columns * PITCH} ${bandHeight(layout)}`;
  const swatch = (level: number): string =>
    `<svg viewBox="0 ${HEADROOM} ${PITCH} ${PITCH}">${shape(cellShape(layout)(0), level)}</svg>`;
  return [
    `<header class="cover"><p class="name">${escapeUTF8(words.name)}</p>${yearHeading(year, grid, words)}`,
    `<svg class="grid" viewBox="${box}" role="img" aria-label="${escapeUTF8(words.gridLabel(year))}">`,
    ...monthsInBand(grid, layout, 0).map(
      ({ month, column }) =>
        `<text x="${column * PITCH + 2}" y="22">${words.labels.shortMonthName(month)}</text>`,
    ),
    ...gridPaths(grid, layout, levelOf).map(shape),
    "</svg>",
    ...words.levels.map((name, level) => `<span class="key">${swatch(level)}${escapeUTF8(name)}</span>`),
    grid.averageScore === null ? "" : `<br><span class="key">${escapeUTF8(words.scoreNote)}</span>`,
    "</header>",
  ].join("");
}
