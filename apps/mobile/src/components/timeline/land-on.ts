import type { FlashListRef } from "@shopify/flash-list";

const MOST_TRIES = 6;

/** A far scroll goes by estimated heights, and measuring on arrival moves the item. Repeats until it holds still. */
export async function landOn<Item>(list: FlashListRef<Item>, index: number): Promise<void> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const aimedAt = list.getLayout(index)?.y;
    await list.scrollToIndex({ index, animated: false });
    if (list.getLayout(index)?.y === aimedAt) return;
  }
}
