type Fields = (string | null | undefined)[];

/** Letters that Unicode does not decompose, as typed on an English keyboard. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};

/** Drops letter case, accents and separators, so that "t 01" finds "T-01". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\u0300-\u036f\s:_.,'’-]/g, '');
}

/** Prepends the first field without its number's zero padding, so that "t1" finds "T-01". */
function createSearchText(fields: Fields): string {
  const text = normalizeSearchText(fields.join('|'));
  const match = /^([^\d|]*)0+(\d+)/.exec(text);
  return match ? `${match[1]}${match[2]} ${text}` : text;
}

/**
 * Returns a function that finds the items whose fields hold every word of a
 * query. Those whose first field alone holds them come first. An item is
 * normalized once, so a list in which one item changed costs one item.
 */
export function createSearch<Item extends object>(
  getFields: (item: Item) => Fields
): (items: readonly Item[], query: string) => readonly Item[] {
  const searchTexts = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let text = searchTexts.get(item);
    if (text === undefined) {
      text = createSearchText(getFields(item));
      searchTexts.set(item, text);
    }
    return text;
  }

  return (items, query) => {
    const terms = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    if (terms.length === 0) return items;

    const firstFieldMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const item of items) {
      const text = getSearchText(item);
      if (!terms.every(term => text.includes(term))) continue;
      const firstFieldEnd = text.indexOf('|');
      const isInFirstField = terms.every(
        term => text.indexOf(term) < firstFieldEnd
      );
      (isInFirstField ? firstFieldMatches : otherMatches).push(item);
    }
    return firstFieldMatches.concat(otherMatches);
  };
}

/** `createSearch` for one list. */
export function createSearchIndex<Item extends object>(
  items: readonly Item[],
  getFields: (item: Item) => Fields
): (query: string) => readonly Item[] {
  const searchItems = createSearch(getFields);
  return query => searchItems(items, query);
}
