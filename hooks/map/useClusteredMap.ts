import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapViewHandle } from '@/adapters/map';
import type { Position, Trap } from '@/types/api';
import { createClusterIndexCache } from '@/utils/map/clusterIndex';
import { fitRegion } from '@/utils/map/region';

/** Wide enough to show a building with its surroundings. */
const SITE_WIDTH_METERS = 90;
/** The share of the window's height that the bars and controls leave to the map. */
const MAP_HEIGHT_RATIO = 0.75;

/** The camera of a full-width map, and the clusters of `traps` that it sees. */
export function useClusteredMap(
  traps: readonly Trap[],
  getInitialPositions: () => Position[]
) {
  const { width, height } = useWindowDimensions();
  const viewport = useMemo(
    () => ({ width, height: height * MAP_HEIGHT_RATIO }),
    [width, height]
  );
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() =>
    fitRegion(getInitialPositions(), viewport, SITE_WIDTH_METERS)
  );
  const [region, setRegion] = useState(initialRegion);

  const [getClusterIndex] = useState(createClusterIndexCache);
  const findClusters = getClusterIndex(traps);
  const clusters = useMemo(
    () => findClusters(region, viewport),
    [findClusters, region, viewport]
  );

  const showPositions = useCallback(
    (positions: Position[], minWidthMeters = SITE_WIDTH_METERS) => {
      if (positions.length === 0) return;
      mapRef.current?.animateToRegion(
        fitRegion(positions, viewport, minWidthMeters)
      );
    },
    [viewport]
  );

  return {
    mapRef,
    initialRegion,
    region,
    onRegionChange: setRegion,
    clusters,
    showPositions,
  };
}
