const ITEMS_BETWEEN_PAUSES = 2_000;

/** Goes through a long list without keeping other work waiting. */
export async function eachWithPauses<Item>(items: Item[], take: (item: Item) => void) {
  for (const [index, item] of items.entries()) {
    take(item);
    if ((index + 1) % ITEMS_BETWEEN_PAUSES === 0) await new Promise((resume) => setTimeout(resume));
  }
}
