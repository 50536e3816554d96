import type { Position } from '@/types/api';
import type { MapRegion, Viewport } from '@/types/map';

export const TILE_SIZE = 256;
export const METERS_PER_DEGREE = 111_320;

const MAX_LATITUDE = 85;
/** Leaves room around the outermost pins for the controls that float over the map. */
const FIT_MARGIN_FACTOR = 1.5;

export const WORLD_REGION: MapRegion = {
  latitude: 30,
  longitude: 0,
  latitudeDelta: 100,
  longitudeDelta: 100,
};

export function getPosition({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getPositions(
  records: readonly Parameters<typeof getPosition>[0][]
): Position[] {
  return records.flatMap(record => getPosition(record) ?? []);
}

/** The width of a degree of longitude at `latitude`, relative to a degree of latitude. */
export function getLongitudeScale(latitude: number): number {
  const clampedLatitude = Math.min(Math.abs(latitude), MAX_LATITUDE);
  return Math.cos((clampedLatitude * Math.PI) / 180);
}

/** The smallest region in the shape of `viewport` that shows every position. */
export function fitRegion(
  positions: readonly Position[],
  viewport: Viewport,
  minWidthMeters: number
): MapRegion {
  if (positions.length === 0) return WORLD_REGION;

  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const latitude = (south + north) / 2;
  const longitudeScale = getLongitudeScale(latitude);
  const aspectRatio = viewport.width / viewport.height;

  // In degrees of latitude, which have the same length everywhere.
  const width = Math.max(
    (east - west) * longitudeScale * FIT_MARGIN_FACTOR,
    (north - south) * aspectRatio * FIT_MARGIN_FACTOR,
    minWidthMeters / METERS_PER_DEGREE
  );
  return {
    latitude,
    longitude: (west + east) / 2,
    // MapKit throws for a region that reaches past a pole.
    latitudeDelta: Math.min(width / aspectRatio, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: Math.min(width / longitudeScale, 360),
  };
}

export function getWidthMeters({
  latitude,
  longitudeDelta,
}: MapRegion): number {
  return longitudeDelta * getLongitudeScale(latitude) * METERS_PER_DEGREE;
}

/** The Web Mercator zoom level, with a fraction. */
export function getZoom(region: MapRegion, viewport: Viewport): number {
  return Math.log2(
    (360 * viewport.width) / (TILE_SIZE * region.longitudeDelta)
  );
}
