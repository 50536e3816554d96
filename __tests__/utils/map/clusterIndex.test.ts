import {
  createClusterIndex,
  createClusterIndexCache,
  MAX_MARKER_COUNT,
} from '@/utils/map/clusterIndex';
import { fitRegion, METERS_PER_DEGREE } from '@/utils/map/region';

const VIEWPORT = { width: 390, height: 700 };
const ORIGIN = { lat: 0, lng: 0 };

function createLocation(id: string, eastMeters: number, northMeters = 0) {
  return {
    id,
    lat: northMeters / METERS_PER_DEGREE,
    lng: eastMeters / METERS_PER_DEGREE,
  };
}

function findClustersAtWidth(
  traps: Parameters<typeof createClusterIndex>[0],
  widthMeters: number,
  viewport = VIEWPORT
) {
  return createClusterIndex(traps)(
    fitRegion([ORIGIN], viewport, widthMeters),
    viewport
  );
}

const pair = [createLocation('a', 0), createLocation('b', 30)];

describe('createClusterIndex', () => {
  it('joins nearby traps at a low zoom', () => {
    expect(findClustersAtWidth(pair, 5000)).toMatchObject([
      { trapIds: ['a', 'b'], isSeparable: true },
    ]);
  });

  it('separates nearby traps at a high zoom', () => {
    expect(findClustersAtWidth(pair, 100).map(cluster => cluster.key)).toEqual([
      'a',
      'b',
    ]);
  });

  it('marks traps at the same position as inseparable', () => {
    const traps = [createLocation('a', 0), createLocation('b', 0)];
    expect(findClustersAtWidth(traps, 30)).toMatchObject([
      { trapIds: ['a', 'b'], isSeparable: false },
    ]);
  });

  it('omits traps outside the region', () => {
    expect(findClustersAtWidth([createLocation('a', 5000)], 100)).toEqual([]);
  });

  it('omits traps without a position', () => {
    expect(
      findClustersAtWidth([{ id: 'a', lat: null, lng: null }], 100)
    ).toEqual([]);
  });

  it.each([200, 1000, 2000, 20_000])(
    'limits the markers of 5,000 traps in a view %i m wide',
    widthMeters => {
      const grid = Array.from({ length: 5000 }, (_, index) =>
        createLocation(
          String(index),
          ((index % 50) - 25) * 25,
          (Math.floor(index / 50) - 50) * 25
        )
      );
      const clusters = findClustersAtWidth(grid, widthMeters, {
        width: 820,
        height: 1180,
      });
      expect(clusters.length).toBeGreaterThan(0);
      expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    }
  );
});

describe('createClusterIndexCache', () => {
  it('keeps the index while no trap moves', () => {
    const getClusterIndex = createClusterIndexCache();
    expect(getClusterIndex(pair)).toBe(
      getClusterIndex(pair.map(trap => ({ ...trap })))
    );
  });

  it('rebuilds the index when a trap moves', () => {
    const getClusterIndex = createClusterIndexCache();
    expect(getClusterIndex(pair)).not.toBe(
      getClusterIndex([createLocation('a', 0), createLocation('b', 31)])
    );
  });
});
