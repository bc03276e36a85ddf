import { CITY_CENTER, createPlace } from '@/test/fixtures';

import { groupByAddress } from './addressGroups';
import { offsetCoordinate } from './geometry';
import { findNearbyAddresses, findNearestDistanceM, selectCoveringRadiusM } from './nearbyPlaces';

const PLACES = [999, 40, 1001, 300].map((northM) =>
  createPlace({ id: `${northM}`, title: 'Place', ...offsetCoordinate(CITY_CENTER, 0, northM) }),
);

it('lists the places within the radius, nearest first', () => {
  const addresses = findNearbyAddresses(groupByAddress(PLACES), CITY_CENTER, 1000);
  expect(addresses.map(({ place }) => place.id)).toEqual(['40', '300', '999']);
});

it('keeps an address whole at the edge of the radius', () => {
  const people = PLACES.filter(({ id }) => Number(id) > 900).map((place) => ({
    ...place,
    addressGroupId: '999',
  }));
  expect(findNearbyAddresses(groupByAddress(people), CITY_CENTER, 1000)).toMatchObject([
    { group: people },
  ]);
});

it('finds the distance to the nearest place', () => {
  expect(findNearestDistanceM(PLACES, CITY_CENTER)).toBeCloseTo(40);
});

it.each([
  [1001, 1500],
  [5000, 5000],
  [5001, null],
  [Infinity, null],
])('covers a distance of %d m with the radius %s', (distanceM, expectedRadiusM) => {
  expect(selectCoveringRadiusM(distanceM)).toBe(expectedRadiusM);
});
