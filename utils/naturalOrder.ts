const NUMBER_WIDTH = 12;

/**
 * Returns a key that orders T-2 before T-10 under `<`, ignoring letter case and
 * accents. Intl.Collator would cross into native code for every comparison.
 */
export function getNaturalSortKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Returns a stably sorted copy, and calls `getKey` once per item. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key)
    )
    .map(({ item }) => item);
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string
): Item[] {
  return sortByKey(items, item => getNaturalSortKey(getText(item)));
}
