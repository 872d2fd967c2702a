import type { DiaryDate } from "../calendar";
import { type DateOrder, readDate } from "./date-spellings";
import { forEachWithProgress, type ProgressCallback } from "./progress";

/** A date from the file, and what it could mean. */
export interface DateQuestion {
  example: string;
  readings: { order: DateOrder; date: DiaryDate | null }[];
}

/** The order of a column's dates, with a question unless the dates themselves settle it. */
export async function findDateOrder(
  cells: readonly string[],
  onProgress: ProgressCallback,
): Promise<{ order: DateOrder; question?: DateQuestion }> {
  const distinct = (part: RegExp): number =>
    new Set(cells.flatMap((cell) => part.exec(cell)?.[1] ?? [])).size;
  // 21-02-04 can start with its year only if that part changes less than the last: a diary has more days than years.
  const mayStartWithYear = distinct(/^(\d\d)\D\d\d?\D\d\d?\b/) < distinct(/^\d\d\D\d\d?\D(\d\d?)\b/);
  const orders: DateOrder[] = mayStartWithYear ? ["day", "month", "year"] : ["day", "month"];

  const open: DateQuestion[] = [];
  await forEachWithProgress(cells, onProgress, (example) => {
    const readings = orders.map((order) => ({ order, date: readDate(example, order) }));
    if (readings.some(({ date }) => date !== readings[0]?.date)) open.push({ example, readings });
  });

  const ruledOut = new Set(
    open.flatMap(({ readings }) => readings.flatMap(({ order, date }) => (date ? [] : order))),
  );
  // Dates that contradict each other leave every order open.
  const possible = ruledOut.size === orders.length ? orders : orders.filter((order) => !ruledOut.has(order));
  const [order = "day"] = possible;
  const clearest = open.find(({ readings }) => readings.every(({ date }) => date)) ?? open[0];
  if (!clearest || possible.length === 1) return { order };
  const readings = clearest.readings.filter((each) => possible.includes(each.order));
  return { order, question: { ...clearest, readings } };
}
