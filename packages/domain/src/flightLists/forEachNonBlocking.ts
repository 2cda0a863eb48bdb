const BATCH_SIZE = 2_000;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Calls `callback` for each of `items`, yielding to the event loop every `BATCH_SIZE` items. */
export async function forEachNonBlocking<Item>(
  items: Item[],
  callback: (item: Item) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    callback(item);
    if ((index + 1) % BATCH_SIZE === 0) await yieldToEventLoop();
  }
}
