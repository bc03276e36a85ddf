import { create } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { fetchPlaceList } from './content';

const CACHED_LIST = { etag: 'W/"1"', places: [] };
const CHANGED_PLACES = [{ id: 'a' }];

function createMockedClient(status: number, headers: { etag?: string }, body?: unknown) {
  const client = create();
  const api = new MockAdapter(client);
  api.onGet('/places').reply(status, body, headers);
  return { api, client };
}

it('sends the ETag of the cached list', async () => {
  const { api, client } = createMockedClient(304, {});
  await fetchPlaceList(client, CACHED_LIST);
  expect(api.history.get[0]?.headers).toMatchObject({ 'If-None-Match': CACHED_LIST.etag });
});

it('keeps the cached list after a 304', async () => {
  const { client } = createMockedClient(304, {});
  expect(await fetchPlaceList(client, CACHED_LIST)).toBe(CACHED_LIST);
});

it('keeps the cached list after a 200 with its ETag', async () => {
  const { client } = createMockedClient(200, { etag: CACHED_LIST.etag }, []);
  expect(await fetchPlaceList(client, CACHED_LIST)).toBe(CACHED_LIST);
});

it('takes a list with another ETag', async () => {
  const { client } = createMockedClient(200, { etag: 'W/"2"' }, CHANGED_PLACES);
  const expectedList = { etag: 'W/"2"', places: CHANGED_PLACES };
  expect(await fetchPlaceList(client, CACHED_LIST)).toEqual(expectedList);
});

it('takes every list from a proxy that removes ETags', async () => {
  const { client } = createMockedClient(200, {}, CHANGED_PLACES);
  const { places } = await fetchPlaceList(client, { etag: undefined, places: [] });
  expect(places).toEqual(CHANGED_PLACES);
});
