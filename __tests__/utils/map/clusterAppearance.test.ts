import {
  CLUSTER_IMAGE_COUNTS,
  formatClusterCount,
  getClusterImageCount,
  getWorstState,
} from '@/utils/map/clusterAppearance';

it.each([
  [2, '2'],
  [19, '19'],
  [29, '20+'],
  [5000, '1k+'],
])('labels a cluster of %i traps "%s"', (trapCount, expectedLabel) => {
  expect(formatClusterCount(getClusterImageCount(trapCount))).toBe(
    expectedLabel
  );
});

it('has an image count for every cluster size', () => {
  const imageCounts = Array.from({ length: 2000 }, (_, index) =>
    getClusterImageCount(index + 2)
  );
  expect(new Set(imageCounts)).toEqual(new Set(CLUSTER_IMAGE_COUNTS));
});

it('ranks activated above no_signal', () => {
  expect(getWorstState(['ok', 'no_signal', 'activated'])).toBe('activated');
});

it('ranks no_signal above ok', () => {
  expect(getWorstState(['ok', 'no_signal'])).toBe('no_signal');
});
