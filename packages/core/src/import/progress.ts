/** Awaited often during long work, with the share that is done, so that the caller can let the screen draw. */
export type ProgressCallback = (done: number) => Promise<void> | void;

const ITEMS_PER_PAUSE = 50;

export async function forEachWithProgress<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_PAUSE === 0) await onProgress(index / items.length);
    visit(items[index] as Item, index);
  }
}

/** The callback for a step that makes up `from` to `to` of the whole. */
export function progressOfStep(onProgress: ProgressCallback, from: number, to: number): ProgressCallback {
  return (done) => onProgress(from + done * (to - from));
}
