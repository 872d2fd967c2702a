import { cellPosition, type Level } from "@diary/core";

/** The grid is drawn in these units; the miniature scales the same drawing down. */
export const PITCH = 24;

const GAP = 4;
const RADIUS = 5;

/** A rounded square in a cell's place. A negative `inset` makes a ring around the cell. */
export function cellPath(cell: number, inset = 0): string {
  const { column, row } = cellPosition(cell);
  const edge = GAP / 2 + inset;
  const r = RADIUS - inset;
  const side = PITCH - 2 * (edge + r);
  return (
    `M${column * PITCH + edge + r} ${row * PITCH + edge}h${side}q${r} 0 ${r} ${r}v${side}q0 ${r} -${r} ${r}` +
    `h-${side}q-${r} 0 -${r} -${r}v-${side}q0 -${r} ${r} -${r}z`
  );
}

/** One path per level, since each SVG shape costs a native view. */
export function levelPaths(levels: readonly Level[]): string[] {
  const paths = ["", "", "", ""];
  levels.forEach((level, cell) => (paths[level] += cellPath(cell)));
  return paths;
}
