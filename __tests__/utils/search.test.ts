import { createSearch, createSearchIndex } from '@/utils/search';

const search = createSearchIndex(
  [
    'T-01',
    'T-02',
    'G-007',
    'Bäckerei Ørsted',
    'Weißes Haus',
    'St Brendan’s',
  ].map(text => ({ text })),
  ({ text }) => [text]
);

it.each([
  ['t 01', 'T-01'],
  ['t1', 'T-01'],
  ['G-7', 'G-007'],
  ['backerei orsted', 'Bäckerei Ørsted'],
  ['ØRSTED', 'Bäckerei Ørsted'],
  ['weisses', 'Weißes Haus'],
  ["st. brendan's", 'St Brendan’s'],
])('finds by "%s" only %s', (query, expectedText) => {
  expect(search(query)).toEqual([{ text: expectedText }]);
});

const cellar = { label: 'T-01', note: 'Cellar, by door 2' };
const kitchen = { label: 'T-02', note: 'Kitchen' };
const getFields = ({ label, note }: typeof cellar) => [label, note];

describe('createSearch', () => {
  it('requires every word, in any field', () => {
    const searchItems = createSearch(getFields);

    expect(searchItems([cellar, kitchen], 'KITCHEN t02')).toEqual([kitchen]);
  });

  it('lists matches in the first field before the others', () => {
    const searchItems = createSearch(getFields);

    expect(searchItems([cellar, kitchen], '2')).toEqual([kitchen, cellar]);
  });

  it('reads only the changed item of a new list', () => {
    const getFieldsSpy = jest.fn(getFields);
    const searchItems = createSearch(getFieldsSpy);
    const movedTrap = { ...kitchen, note: 'Loft' };
    searchItems([cellar, kitchen], 'loft');
    getFieldsSpy.mockClear();

    searchItems([cellar, movedTrap], 'loft');

    expect(getFieldsSpy.mock.calls).toEqual([[movedTrap]]);
  });
});
