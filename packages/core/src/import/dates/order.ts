import { dayNumber, type DiaryDate } from "../../calendar";
import { forEachWithProgress, type ProgressCallback } from "../progress";
import { dateOfParts, type DateOrder, datePartsOf, readDate } from "./spellings";

/** A date from the file, and what it could mean. */
export interface DateQuestion {
  example: string;
  readings: { order: DateOrder; date: DiaryDate | null }[];
}

/** How well a file's dates suit one order. */
interface Fit {
  order: DateOrder;
  /** How many dates exist only in another order. */
  misfits: number;
  /** The day numbers that are spanned by the dates which exist in every order. */
  first: number;
  last: number;
}

/** Up to this share of a file's dates may be slips of the hand. */
const SLIPS = 0.1;

/** 21-02-04 can start with its year only if that part changes less than the last: a diary has more days than years. */
function mayStartWithYear(cells: readonly string[]): boolean {
  const [firsts, lasts] = [new Set<unknown>(), new Set<unknown>()];
  for (const cell of cells) {
    const [, first, last] = /^(\d\d)\D\d\d?\D(\d\d?)\b/.exec(cell) ?? [];
    firsts.add(first);
    lasts.add(last);
  }
  return firsts.size < lasts.size;
}

/** The likeliest order of a file's dates, with a question unless the dates themselves settle it. */
export async function findDateOrder(
  cells: readonly string[],
  onProgress: ProgressCallback,
): Promise<{ order: DateOrder; question?: DateQuestion }> {
  const orders: DateOrder[] = mayStartWithYear(cells) ? ["day", "month", "year"] : ["day", "month"];
  const fits = orders.map((order): Fit => ({ order, misfits: 0, first: Infinity, last: -Infinity }));
  let fitsAll: string | undefined;
  let fitsSome: string | undefined;

  await forEachWithProgress(cells, onProgress, (cell) => {
    const parts = datePartsOf(cell);
    if (!parts || parts[0].length === 4) return;
    const dates = orders.map((order) => dateOfParts(parts, order));
    if (dates.every((date) => date === dates[0])) return;
    const isOpen = !dates.includes(null);
    if (isOpen) fitsAll ??= cell;
    else fitsSome ??= cell;
    fits.forEach((fit, index) => {
      const date = dates[index];
      if (!date) fit.misfits++;
      else if (isOpen) {
        fit.first = Math.min(fit.first, dayNumber(date));
        fit.last = Math.max(fit.last, dayNumber(date));
      }
    });
  });

  const best = fits.reduce((a, b) => (b.misfits < a.misfits ? b : a));
  // An order that only a slip rules out stays open if it keeps the other days closer together.
  const isPossible = ({ misfits, first, last }: Fit): boolean =>
    misfits === 0 || (misfits <= Math.ceil(cells.length * SLIPS) && last - first < best.last - best.first);
  // Dates that contradict each other leave every order open.
  const possible = best.misfits > 0 ? fits : fits.filter(isPossible);
  const example = fitsAll ?? fitsSome;
  if (example === undefined || possible.length === 1) return { order: best.order };
  const readings = possible.map(({ order }) => ({ order, date: readDate(example, order) }));
  return { order: best.order, question: { example, readings } };
}
