/** Awaited often during long work, with the share that is done, so that the caller can let the screen draw. */
export type Pace = (done: number) => Promise<void> | void;

const ITEMS_PER_PAUSE = 50;

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_PAUSE) {
    await pace(start / items.length);
    items.slice(start, start + ITEMS_PER_PAUSE).forEach((item, offset) => visit(item, start + offset));
  }
}

/** The pace of a step that makes up `from` to `to` of the whole. */
export function paceOfStep(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + done * (to - from));
}
