import Supercluster from 'supercluster';

import type { Position, Trap } from '@/types/api';
import type { MapRegion, Viewport } from '@/types/map';

import { getPosition, getZoom, TILE_SIZE } from './region';

/** One marker: a single trap, or traps that are too close to tell apart. */
export interface TrapCluster {
  key: string;
  position: Position;
  trapIds: string[];
  /** False when the traps overlap even at the map's closest zoom. */
  isSeparable: boolean;
}

export type FindClusters = (
  region: MapRegion,
  viewport: Viewport
) => TrapCluster[];

type TrapLocation = Pick<Trap, 'id' | 'lat' | 'lng'>;

/** react-native-maps becomes slow at a few hundred markers. */
export const MAX_MARKER_COUNT = 200;
const CLUSTER_RADIUS = 44;
const MAX_INDEX_ZOOM = 22;
/** The closest zoom at which both platforms have satellite imagery nearly everywhere. */
const MAX_IMAGERY_ZOOM = 19;
/** Markers just outside the view are mounted, so that a short pan shows no gap. */
const OVERSCAN_FACTOR = 1.3;

function getBoundingBox(region: MapRegion): [number, number, number, number] {
  const halfHeight = (region.latitudeDelta * OVERSCAN_FACTOR) / 2;
  const halfWidth = (region.longitudeDelta * OVERSCAN_FACTOR) / 2;
  return [
    region.longitude - halfWidth,
    region.latitude - halfHeight,
    region.longitude + halfWidth,
    region.latitude + halfHeight,
  ];
}

export function createClusterIndex(
  traps: readonly TrapLocation[]
): FindClusters {
  const points = traps.flatMap(trap => {
    const position = getPosition(trap);
    if (!position) return [];
    return {
      type: 'Feature' as const,
      properties: { trapId: trap.id, position },
      geometry: {
        type: 'Point' as const,
        coordinates: [position.lng, position.lat],
      },
    };
  });
  const index = new Supercluster<
    { trapId: string; position: Position },
    { trapIds: string[] }
  >({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_INDEX_ZOOM,
    // getLeaves would search every zoom level again for each region.
    map: ({ trapId }) => ({ trapIds: [trapId] }),
    reduce: (cluster, { trapIds }) => {
      // A copy, because the array also belongs to a cluster of a closer zoom.
      cluster.trapIds = cluster.trapIds.concat(trapIds);
    },
  }).load(points);

  return (region, viewport) => {
    const boundingBox = getBoundingBox(region);
    let zoom = Math.min(Math.round(getZoom(region, viewport)), MAX_INDEX_ZOOM);
    let features = index.getClusters(boundingBox, zoom);
    while (features.length > MAX_MARKER_COUNT && zoom > 0) {
      zoom -= 1;
      features = index.getClusters(boundingBox, zoom);
    }

    return features.map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        const { trapId, position } = properties;
        return { key: trapId, position, trapIds: [trapId], isSeparable: false };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        key: `cluster-${properties.cluster_id}`,
        position: { lat, lng },
        trapIds: properties.trapIds,
        isSeparable:
          index.getClusterExpansionZoom(properties.cluster_id) <=
          MAX_IMAGERY_ZOOM,
      };
    });
  };
}

function hasSameLocations(
  first: readonly TrapLocation[],
  second: readonly TrapLocation[]
): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, lat, lng }, index) => {
      const other = second[index];
      return id === other?.id && lat === other.lat && lng === other.lng;
    })
  );
}

/** Rebuilds the index only when a trap is added, moved or removed, and not for a change of state. */
export function createClusterIndexCache(): (
  traps: readonly TrapLocation[]
) => FindClusters {
  let indexedTraps: readonly TrapLocation[] = [];
  let findClusters = createClusterIndex(indexedTraps);

  return traps => {
    if (!hasSameLocations(traps, indexedTraps))
      findClusters = createClusterIndex(traps);
    indexedTraps = traps;
    return findClusters;
  };
}
