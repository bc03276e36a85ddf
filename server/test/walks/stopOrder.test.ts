import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { useServerWithStreets } from '../support/testServer.js';
import { insertStreetPlaces } from './support.js';

const server = useServerWithStreets();

async function requestOrder(body: object): Promise<number[]> {
  const { api } = await server.signIn();
  return (await api.post('/tours/stop-order').send(body).expect(200)).body.indexes;
}

it('may choose another first stop', async () => {
  const { placeIds } = await insertStreetPlaces(server, [200, 50, 500]);
  expect((await requestOrder({ placeIds }))[1]).toBe(0);
});

it('keeps the first stop on request', async () => {
  const { placeIds } = await insertStreetPlaces(server, [200, 500, 50]);
  expect(await requestOrder({ placeIds, keepsFirstStop: true })).toEqual([0, 2, 1]);
});

it('keeps an order that is the shortest already', async () => {
  const { placeIds } = await insertStreetPlaces(server, [500, 400, 200, 50]);
  expect(await requestOrder({ placeIds })).toEqual([0, 1, 2, 3]);
});

it('puts an unpublished place last', async () => {
  const { placeIds } = await insertStreetPlaces(server, [50, 200]);
  expect(await requestOrder({ placeIds: [randomUUID(), ...placeIds] })).toEqual([1, 2, 0]);
});

it('orders by the straight line when a place has no street nearby', async () => {
  const remote = await insertStreetPlaces(server, [5000]);
  const { placeIds } = await insertStreetPlaces(server, [50, 200]);
  const body = { placeIds: [...remote.placeIds, ...placeIds], keepsFirstStop: true };
  expect(await requestOrder(body)).toEqual([0, 2, 1]);
});
