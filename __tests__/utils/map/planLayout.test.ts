import { layOutPlan } from '@/utils/map/planLayout';
import { METERS_PER_DEGREE } from '@/utils/map/region';

const frame = { width: 686, minHeight: 620, maxHeight: 860, markerRadius: 9 };
const origin = { lat: 60, lng: 10 };

it('draws distances to the scale bar’s scale, with north up', () => {
  const degrees = 100 / METERS_PER_DEGREE;
  // At 60° north, a degree of longitude is half as long as one of latitude.
  const northEast = { lat: 60 + degrees, lng: 10 + 2 * degrees };
  const { markers, scaleBar } = layOutPlan([origin, northEast], frame);
  const [start, end] = markers.map(marker => marker.anchor);
  const toMeters = (from = 0, to = 0) =>
    ((to - from) * scaleBar.meters) / scaleBar.length;

  expect(toMeters(start?.x, end?.x)).toBeCloseTo(100, 0);
  expect(toMeters(start?.y, end?.y)).toBeCloseTo(-100, 0);
});

it('separates the markers of 300 traps at one position', () => {
  const centers = layOutPlan(Array(300).fill(origin), frame).markers.map(
    marker => marker.center
  );
  const overlappingCenters = centers.filter(center =>
    centers.some(
      other =>
        other !== center &&
        Math.hypot(other.x - center.x, other.y - center.y) <
          2 * frame.markerRadius
    )
  );
  expect(overlappingCenters).toEqual([]);
});

it('centres a single trap', () => {
  const { markers, height } = layOutPlan([origin], frame);
  expect(markers[0]?.center).toEqual({ x: frame.width / 2, y: height / 2 });
});
