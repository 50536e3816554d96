import type * as MarkerImagesModule from '@/assets/markers/images.generated';

const actual = jest.requireActual<typeof MarkerImagesModule>(
  '@/assets/markers/images.generated'
);

/** jest-expo turns every asset into the same number, which would make all pins equal. */
export const markerImages = Object.fromEntries(
  Object.entries(actual.markerImages).map(([name, image], index) => [
    name,
    { ...image, source: index + 1 },
  ])
);
