import { CITY_CENTER } from '@/test/fixtures';

import { calculateDistanceM, isInsideBounds, offsetCoordinate } from './geometry';
import {
  calculateCenteredCamera,
  calculateFittedCamera,
  calculateViewport,
  doBoundsOverlap,
  findNearestOnScreen,
} from './mapViewport';

const SIZE = { width: 400, height: 800 };
const NO_INSETS = { top: 0, bottom: 0 };
// 40,075 km × cos(50.11°) / (256 × 2^16)
const METRES_PER_POINT_AT_ZOOM_16 = 1.53;

describe('calculateViewport', () => {
  it('spans the ground distance of the view at its zoom', () => {
    const [west, south, east, north] = calculateViewport(
      { center: CITY_CENTER, zoom: 16 },
      SIZE,
    ).bounds;
    const widthM = calculateDistanceM({ ...CITY_CENTER, lon: west }, { ...CITY_CENTER, lon: east });
    const heightM = calculateDistanceM(
      { ...CITY_CENTER, lat: south },
      { ...CITY_CENTER, lat: north },
    );
    expect(widthM / SIZE.width).toBeCloseTo(METRES_PER_POINT_AT_ZOOM_16, 2);
    expect(heightM / SIZE.height).toBeCloseTo(METRES_PER_POINT_AT_ZOOM_16, 2);
  });
});

describe('calculateCenteredCamera', () => {
  it('looks south of the target by half of a bottom inset', () => {
    const { center } = calculateCenteredCamera(CITY_CENTER, 16, { top: 0, bottom: 200 });
    expect(center.lat).toBeLessThan(CITY_CENTER.lat);
    expect(calculateDistanceM(center, CITY_CENTER)).toBeCloseTo(
      100 * METRES_PER_POINT_AT_ZOOM_16,
      0,
    );
  });
});

describe('calculateFittedCamera', () => {
  it('keeps all points above the bottom inset', () => {
    const points = [CITY_CENTER, offsetCoordinate(CITY_CENTER, 100, 2000)];
    const camera = calculateFittedCamera(points, SIZE, { top: 0, bottom: 400 });
    const [west, , east, north] = calculateViewport(camera!, SIZE).bounds;
    for (const point of points) {
      expect(isInsideBounds(point, [west, camera!.center.lat, east, north])).toBe(true);
    }
  });

  it('shows a single point at street level', () => {
    expect(calculateFittedCamera([CITY_CENTER], SIZE, NO_INSETS)?.zoom).toBe(17.5);
  });

  it('gives a finite zoom when the insets cover the whole view', () => {
    const points = [CITY_CENTER, offsetCoordinate(CITY_CENTER, 500, 500)];
    expect(calculateFittedCamera(points, SIZE, { top: 500, bottom: 500 })?.zoom).toBeGreaterThan(0);
  });

  it('returns null without points', () => {
    expect(calculateFittedCamera([], SIZE, NO_INSETS)).toBeNull();
  });
});

describe('findNearestOnScreen', () => {
  const near = offsetCoordinate(CITY_CENTER, 20, 0);
  const far = offsetCoordinate(CITY_CENTER, 0, 40);

  it('picks the nearest candidate', () => {
    expect(findNearestOnScreen([far, near], CITY_CENTER, { zoom: 16, maxDistance: 44 })).toBe(near);
  });

  it('picks none when the zoom has moved them out of reach', () => {
    expect(
      findNearestOnScreen([far, near], CITY_CENTER, { zoom: 19, maxDistance: 44 }),
    ).toBeUndefined();
  });
});

describe('doBoundsOverlap', () => {
  it('accepts bounds that lie inside the other', () => {
    expect(doBoundsOverlap([0, 0, 10, 10], [4, 4, 5, 5])).toBe(true);
  });

  it('rejects bounds that share only a latitude range', () => {
    expect(doBoundsOverlap([0, 0, 10, 10], [11, 0, 12, 10])).toBe(false);
  });
});
