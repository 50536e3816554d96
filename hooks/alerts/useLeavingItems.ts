import { useEffect, useState } from 'react';

interface Rows<Item> {
  items: readonly Item[];
  visibleItems: readonly Item[];
  leavingIds: ReadonlySet<string>;
}

function createSettledRows<Item>(items: readonly Item[]): Rows<Item> {
  return { items, visibleItems: items, leavingIds: new Set() };
}

function keepRemovedItems<Item extends { id: string }>(
  previousItems: readonly Item[],
  items: readonly Item[]
): Rows<Item> {
  const currentIds = new Set(items.map(item => item.id));
  const visibleItems = [...items];
  const leavingIds = new Set<string>();
  previousItems.forEach((item, index) => {
    if (currentIds.has(item.id)) return;
    visibleItems.splice(index, 0, item);
    leavingIds.add(item.id);
  });
  return { items, visibleItems, leavingIds };
}

/** Keeps a removed item in position for `durationMs`, so that its row can animate out. */
export function useLeavingItems<Item extends { id: string }>(
  items: readonly Item[],
  durationMs: number
): Rows<Item> {
  const [rows, setRows] = useState(() => createSettledRows(items));
  if (rows.items !== items) {
    setRows(
      durationMs > 0
        ? keepRemovedItems(rows.visibleItems, items)
        : createSettledRows(items)
    );
  }

  const leavingCount = rows.leavingIds.size;
  useEffect(() => {
    if (leavingCount === 0) return undefined;
    const timer = setTimeout(
      () => setRows(current => createSettledRows(current.items)),
      durationMs
    );
    return () => clearTimeout(timer);
  }, [leavingCount, durationMs]);

  return rows;
}
