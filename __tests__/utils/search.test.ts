import { createSearchIndex } from '@/utils/search';

const search = createSearchIndex(
  ['T-01', 'T-02', 'G-007', 'Bäckerei Ørsted', 'Weißes Haus', 'St Brendan’s'],
  text => [text]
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
  expect(search(query)).toEqual([expectedText]);
});
