export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function hasSameItems<Item>(
  left: readonly Item[],
  right: readonly Item[]
): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** Returns `previous` when `next` has the same JSON, so that memoised rows skip a render. */
export function reuseIfEqual<Value>(
  previous: Value | undefined,
  next: Value
): Value {
  return previous !== undefined &&
    JSON.stringify(previous) === JSON.stringify(next)
    ? previous
    : next;
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}
