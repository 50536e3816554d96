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

/** Appends the first field without its number's zero padding, so that "t1" finds "T-01". */
function createSearchText(fields: (string | null | undefined)[]): string {
  const text = normalizeSearchText(fields.join('|'));
  const match = /^([^\d|]*)0+(\d+)/.exec(text);
  return match ? `${text}|${match[1]}${match[2]}` : text;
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
      createSearchText(getFields(item))
    ));
    return items.filter((_, index) =>
      terms.every(term => texts[index]?.includes(term))
    );
  };
}
