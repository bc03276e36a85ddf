import {
  calculateBearingDeg,
  calculateDistanceM,
  isInsideBounds,
  offsetCoordinate,
} from './geometry';

const ORIGIN = { lat: 50.1106, lon: 8.6821 };

test('one degree of latitude is 111,195 m', () => {
  expect(calculateDistanceM({ lat: 50, lon: 8 }, { lat: 51, lon: 8 })).toBeCloseTo(111_195, 0);
});

test('one degree of longitude at 60° north is half as long as at the equator', () => {
  expect(calculateDistanceM({ lat: 60, lon: 8 }, { lat: 60, lon: 9 })).toBeCloseTo(55_597, 0);
});

test('an offset of 300 m east and 400 m north is 500 m away', () => {
  expect(calculateDistanceM(ORIGIN, offsetCoordinate(ORIGIN, 300, 400))).toBeCloseTo(500, 1);
});

test.each([
  [0, 100, 0],
  [100, 0, 90],
  [0, -100, 180],
  [-100, 100, 315],
])('the bearing to %i m east, %i m north is %i°', (eastM, northM, expectedDeg) => {
  const destination = offsetCoordinate(ORIGIN, eastM, northM);
  expect(calculateBearingDeg(ORIGIN, destination)).toBeCloseTo(expectedDeg, 1);
});

test.each([
  [ORIGIN, true],
  [{ lat: 52.52, lon: 8.6821 }, false],
  [{ lat: 50.1106, lon: 13.4 }, false],
])('isInsideBounds(%j) is %s for Frankfurt', (coordinate, expected) => {
  expect(isInsideBounds(coordinate, [8.47, 50.01, 8.81, 50.23])).toBe(expected);
});
