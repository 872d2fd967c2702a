import { cellOn, cellPosition, type YearGrid } from "./grid";
import type { DaySummary, Level } from "./summaries";

/** The grid is drawn in these units; the miniature and the book scale the same drawing down. */
export const GRID_PITCH = 24;
export const GRID_HEIGHT = 7 * GRID_PITCH;

const GAP = 4;
const RADIUS = 5;

/** A rounded square in a cell's place. A negative `inset` makes a ring around the cell. */
export function cellPath(cell: number, inset = 0): string {
  const { column, row } = cellPosition(cell);
  const edge = GAP / 2 + inset;
  const r = RADIUS - inset;
  const side = GRID_PITCH - 2 * (edge + r);
  return (
    `M${column * GRID_PITCH + edge + r} ${row * GRID_PITCH + edge}h${side}q${r} 0 ${r} ${r}v${side}` +
    `q0 ${r} -${r} ${r}h-${side}q-${r} 0 -${r} -${r}v-${side}q0 -${r} ${r} -${r}z`
  );
}

/** One path per shade, since each SVG shape costs a native view. */
export function gridPaths(grid: YearGrid, shadeOf: (entry: DaySummary) => Level): string[] {
  const shades = new Map(grid.entries.map((entry) => [cellOn(grid, entry.date), shadeOf(entry)]));
  const paths = ["", "", "", ""];
  for (let cell = grid.firstCell; cell <= grid.lastCell; cell++)
    paths[shades.get(cell) ?? 0] += cellPath(cell);
  return paths;
}
