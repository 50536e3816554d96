/** Drops letter case, accents and separators, so that "t 01" finds "T-01". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s:_.,'’-]/g, '');
}

/**
 * Returns a function that finds the items whose fields hold every word of a
 * query. The fields are normalized once, at the first query that is not blank.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => (string | null | undefined)[]
): (query: string) => readonly Item[] {
  let searchTexts: string[] | undefined;

  return query => {
    const terms = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    if (terms.length === 0) return items;

    const texts = (searchTexts ??= items.map(item =>
      normalizeSearchText(getFields(item).join('|'))
    ));
    return items.filter((_, index) =>
      terms.every(term => texts[index]?.includes(term))
    );
  };
}
