import type { Position } from '@/types/api';

import { getLongitudeScale, METERS_PER_DEGREE } from './region';

export interface Point {
  x: number;
  y: number;
}

interface PlanFrame {
  width: number;
  minHeight: number;
  maxHeight: number;
  markerRadius: number;
}

export interface PlanMarker<Item> {
  item: Item;
  /** The item's position to scale. */
  anchor: Point;
  /** The marker's centre, which leaves `anchor` only to avoid another marker. */
  center: Point;
}

/** Keeps the anchors clear of the scale bar and the north arrow. */
const PADDING_PX = 56;
const EDGE_CLEARANCE_PX = 30;
const MARKER_GAP_PX = 2;
/** A phone's position is off by metres, so a closer view would suggest false precision. */
const MIN_EXTENT_METERS = 20;
const MAX_SCALE_BAR_PX = 130;
const MAX_RING_COUNT = 60;

/** The largest of 1, 2 and 5 times a power of ten that is at most `maxValue`. */
function roundDownToScaleStep(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * ([5, 2].find(step => step * magnitude <= maxValue) ?? 1);
}

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, extent: max - min };
}

/** Searches rings of growing radius around `anchor`. */
function findFreePoint(
  anchor: Point,
  ringSpacing: number,
  isFree: (point: Point) => boolean
): Point {
  if (isFree(anchor)) return anchor;
  for (let ring = 1; ring <= MAX_RING_COUNT; ring++) {
    const pointCount = ring * 6;
    for (let index = 0; index < pointCount; index++) {
      const angle = (2 * Math.PI * index) / pointCount;
      const point = {
        x: anchor.x + ring * ringSpacing * Math.cos(angle),
        y: anchor.y + ring * ringSpacing * Math.sin(angle),
      };
      if (isFree(point)) return point;
    }
  }
  return anchor;
}

/** Lays out `items` to scale with north up, so that no two markers overlap. */
export function layOutPlan<Item extends Position>(
  items: readonly Item[],
  { width, minHeight, maxHeight, markerRadius }: PlanFrame
) {
  const lat = measureRange(items.map(item => item.lat));
  const lng = measureRange(items.map(item => item.lng));
  const metersPerLngDegree = METERS_PER_DEGREE * getLongitudeScale(lat.middle);
  const widthMeters = lng.extent * metersPerLngDegree;
  const heightMeters = lat.extent * METERS_PER_DEGREE;
  const pixelsPerMeter = Math.min(
    (width - 2 * PADDING_PX) / Math.max(widthMeters, MIN_EXTENT_METERS),
    (maxHeight - 2 * PADDING_PX) / Math.max(heightMeters, MIN_EXTENT_METERS)
  );
  const height = Math.max(
    minHeight,
    Math.round(heightMeters * pixelsPerMeter + 2 * PADDING_PX)
  );

  const markers: PlanMarker<Item>[] = [];
  const minDistance = 2 * markerRadius + MARKER_GAP_PX;
  const isFree = ({ x, y }: Point) =>
    Math.min(x, y, width - x, height - y) >= EDGE_CLEARANCE_PX + markerRadius &&
    markers.every(
      ({ center }) => Math.hypot(center.x - x, center.y - y) >= minDistance
    );
  for (const item of items) {
    const anchor = {
      x:
        width / 2 +
        (item.lng - lng.middle) * metersPerLngDegree * pixelsPerMeter,
      y:
        height / 2 -
        (item.lat - lat.middle) * METERS_PER_DEGREE * pixelsPerMeter,
    };
    markers.push({
      item,
      anchor,
      center: findFreePoint(anchor, minDistance + 1, isFree),
    });
  }

  const scaleMeters = roundDownToScaleStep(MAX_SCALE_BAR_PX / pixelsPerMeter);
  return {
    height,
    markers,
    middle: { lat: lat.middle, lng: lng.middle },
    scaleBar: { meters: scaleMeters, length: scaleMeters * pixelsPerMeter },
  };
}
