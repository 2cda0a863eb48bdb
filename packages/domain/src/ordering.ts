/** Orders ids, dates and ISO instants, which all sort as plain text. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Orders names and codes as people do: 1.2 before 1.10, and 9a before 10. */
export const compareNaturally = new Intl.Collator('en', { numeric: true }).compare;

/** Hermes and Node 20 have no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
