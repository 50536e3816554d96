import type { Position } from '@/types/api';
import type { MapRegion, Viewport } from '@/types/map';
import { getLongitudeScale, getZoom, TILE_SIZE } from '@/utils/map/region';

export interface Point {
  x: number;
  y: number;
}

export interface Camera {
  center: Position;
  zoom: number;
}

const MIN_ZOOM = 1.5;
const MAX_ZOOM = 21;

function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Web Mercator pixels from the world's centre. */
export function projectToWorld({ lat, lng }: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lng / 360) * worldSize,
    y:
      (-Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) *
      worldSize,
  };
}

/** Pixels from the view's centre. */
export function projectPosition(
  position: Position,
  { center, zoom }: Camera
): Point {
  const point = projectToWorld(position, zoom);
  const origin = projectToWorld(center, zoom);
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function unprojectPoint(
  point: Point,
  { center, zoom }: Camera
): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const origin = projectToWorld(center, zoom);
  return {
    lat:
      (Math.atan(Math.sinh((-2 * Math.PI * (origin.y + point.y)) / worldSize)) *
        180) /
      Math.PI,
    lng: (360 * (origin.x + point.x)) / worldSize,
  };
}

export function createCamera(region: MapRegion, viewport: Viewport): Camera {
  const heightAsLongitudeDelta =
    (region.latitudeDelta / getLongitudeScale(region.latitude)) *
    (viewport.width / viewport.height);
  const longitudeDelta = Math.max(
    region.longitudeDelta,
    heightAsLongitudeDelta
  );
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: clampZoom(getZoom({ ...region, longitudeDelta }, viewport)),
  };
}

export function getRegion(
  camera: Camera,
  { width, height }: Viewport
): MapRegion {
  const northWest = unprojectPoint({ x: -width / 2, y: -height / 2 }, camera);
  const southEast = unprojectPoint({ x: width / 2, y: height / 2 }, camera);
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    center: unprojectPoint({ x: -offset.x, y: -offset.y }, camera),
  };
}

/** Zooms so that the position under `anchor` stays there. */
export function zoomCamera(
  camera: Camera,
  zoomDelta: number,
  anchor: Point
): Camera {
  return panCamera(
    {
      center: unprojectPoint(anchor, camera),
      zoom: clampZoom(camera.zoom + zoomDelta),
    },
    anchor
  );
}
