import { fitRegion, WORLD_REGION } from '@/utils/map/region';

const VIEWPORT = { width: 390, height: 700 };

describe('fitRegion', () => {
  it('contains every position', () => {
    const region = fitRegion(
      [
        { lat: 55, lng: 12 },
        { lat: 56, lng: 14 },
      ],
      VIEWPORT,
      100
    );
    expect(region).toMatchObject({ latitude: 55.5, longitude: 13 });
    expect(region.latitudeDelta).toBeGreaterThan(1);
    expect(region.longitudeDelta).toBeGreaterThan(2);
  });

  it('stays within the poles for positions on distant continents', () => {
    const region = fitRegion(
      [
        { lat: 70, lng: -150 },
        { lat: -30, lng: 150 },
      ],
      VIEWPORT,
      100
    );
    expect(region.latitude + region.latitudeDelta / 2).toBeLessThanOrEqual(90);
  });

  it('shows the world without positions', () => {
    expect(fitRegion([], VIEWPORT, 100)).toBe(WORLD_REGION);
  });
});
