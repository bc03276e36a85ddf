import { expect, test } from 'vitest';

import { geocodeAddresses } from '../../src/streets/geocode.js';
import { useServerWithStreets } from '../support/testServer.js';

const server = useServerWithStreets();

const geocodeAddress = async (address: string) =>
  (await geocodeAddresses(server.pool, [address])).get(address);

test.each([
  ['Berliner Straße 27', 50.1111, 8.681],
  ['berlinerstr.27', 50.1111, 8.681],
  ['Berliner Strasse 27 A, 60311 Frankfurt am Main', 50.1111, 8.6812],
  ['Berliner Straße 1, 63065 Offenbach', 50.1051, 8.761],
  ['Domstraße 20–24', 50.11, 8.6841],
  ['Domstraße 22, Frankfurt', 50.11, 8.6841],
  ['Mainkai 3-5', 50.1091, 8.681],
])('%s has one position', async (address, lat, lon) => {
  expect(await geocodeAddress(address)).toEqual([{ lat, lon }]);
});

test('an address on a building lies at its centre', async () => {
  expect(await geocodeAddress('Roemerberg 23')).toEqual([{ lat: 50.1101, lon: 8.6803 }]);
});

test('an address on two streets of one name has two positions', async () => {
  expect(await geocodeAddress('Berliner Straße 1')).toHaveLength(2);
});

test.each(['Mainkai', 'Mainkai 4', 'Minkai 3', 'Domstraße 21', 'Berliner Straße 27b', ''])(
  '"%s" has no position, because no address matches exactly',
  async (address) => {
    expect(await geocodeAddress(address)).toEqual([]);
  },
);
