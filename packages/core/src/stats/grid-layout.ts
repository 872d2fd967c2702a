import { type DiaryMonth, shiftDate } from "../calendar/dates";
import { monthOf } from "../calendar/months";
import { cellOn, type YearGrid } from "./grid";
import type { DaySummary } from "./summaries";

/** The grid's columns wrap into bands, as words wrap into lines. */
export interface GridLayout {
  bands: number;
  bandColumns: number;
  /** From one cell to the next. */
  pitch: number;
  /** Above each band, for the names of its months. */
  headroom: number;
}

const MOST_BANDS = 3;
const MOST_COLUMNS = 54;
/** Cells that would be closer than this wrap into one more band. */
const LEAST_PITCH = 16;

/** As shares of the pitch. */
const GAP = 1 / 6;
const RADIUS = 5 / 24;

const rounded = (length: number): number => Math.round(length * 100) / 100;

/** The layout that fills `width`. Every period gets as many bands, so that stepping between them moves nothing. */
export function fitGrid({ columns }: YearGrid, width: number, headroom: number): GridLayout {
  const bands = Math.min(MOST_BANDS, Math.ceil((MOST_COLUMNS * LEAST_PITCH) / width));
  const bandColumns = Math.ceil(columns / bands);
  return { bands, bandColumns, pitch: width / bandColumns, headroom };
}

export function bandHeight({ pitch, headroom }: GridLayout): number {
  return headroom + 7 * pitch;
}

/** The cell under a point; null where none is drawn. */
export function cellAt(grid: YearGrid, layout: GridLayout, x: number, y: number): number | null {
  const { bandColumns, pitch, headroom } = layout;
  const band = Math.floor(y / bandHeight(layout));
  const column = Math.floor(x / pitch);
  const row = Math.floor((y - band * bandHeight(layout) - headroom) / pitch);
  const cell = (band * bandColumns + column) * 7 + row;
  const isInBand = row >= 0 && row < 7 && column >= 0 && column < bandColumns;
  return isInBand && cell >= grid.firstCell && cell <= grid.lastCell ? cell : null;
}

/** Gives the path of a rounded square in a cell's place. A negative `inset` makes a ring around the cell. */
export function cellShape(layout: GridLayout, inset = 0): (cell: number) => string {
  const { bandColumns, pitch, headroom } = layout;
  const edge = (pitch * GAP) / 2 + inset;
  const r = rounded(pitch * RADIUS - inset);
  const side = rounded(pitch - 2 * (edge + r));
  const outline =
    `h${side}q${r} 0 ${r} ${r}v${side}q0 ${r} -${r} ${r}` +
    `h-${side}q-${r} 0 -${r} -${r}v-${side}q0 -${r} ${r} -${r}z`;
  return (cell) => {
    const column = Math.floor(cell / 7);
    const left = (column % bandColumns) * pitch;
    const top = Math.floor(column / bandColumns) * bandHeight(layout) + headroom + (cell % 7) * pitch;
    return `M${rounded(left + edge + r)} ${rounded(top + edge)}${outline}`;
  };
}

/** One path per shade up to the darkest in use, since each SVG shape costs a native view. */
export function gridPaths(
  grid: YearGrid,
  layout: GridLayout,
  shadeOf: (entry: DaySummary) => number,
): string[] {
  const shades = new Map(grid.entries.map((entry) => [cellOn(grid, entry.date), shadeOf(entry)]));
  const paths = Array<string>(Math.max(0, ...shades.values()) + 1).fill("");
  const square = cellShape(layout);
  for (let cell = grid.firstCell; cell <= grid.lastCell; cell++) paths[shades.get(cell) ?? 0] += square(cell);
  return paths;
}

interface GridMonth {
  month: DiaryMonth;
  /** Its first column within the band, and how many it has there. */
  column: number;
  span: number;
}

/** The months of a band. Each starts at the column that holds its first day. */
export function monthsInBand(grid: YearGrid, { bandColumns }: GridLayout, band: number): GridMonth[] {
  const months: GridMonth[] = [];
  const first = band * bandColumns;
  for (let column = 0; column < Math.min(bandColumns, grid.columns - first); column++) {
    const lastCell = Math.min((first + column) * 7 + 6, cellOn(grid, grid.end));
    const month = monthOf(shiftDate(grid.start, lastCell));
    const latest = months[months.length - 1];
    if (latest?.month === month) latest.span++;
    else months.push({ month, column, span: 1 });
  }
  return months;
}
