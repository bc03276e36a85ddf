import { insertTopic } from '../../support/fixtures.js';
import { fetchOnlyMap, getTileUrl, importMap, MAP_CENTER } from '../../support/historicalMaps.js';
import { createImage, storeMedia } from '../../support/mediaFixtures.js';
import { insertOwnedTour } from '../../support/ownedTour.js';
import type { TestServer } from '../../support/testServer.js';
import {
  CONTRIBUTORS,
  EDITORS,
  EVERYONE,
  type PermissionRow,
  type PermissionRows,
} from '../table.js';

type OwnedTour = Awaited<ReturnType<typeof insertOwnedTour>>;

/** A public read while the owner has published content, which must not carry their address. */
function createPublicRow(getUrl: (tour: OwnedTour) => string): PermissionRow {
  return {
    expected: EVERYONE,
    arrange: async (server, owner) => ({ url: getUrl(await insertOwnedTour(server, owner)) }),
  };
}

async function ensureMap(server: TestServer) {
  if ((await server.api.get('/historical-maps')).body.length === 0) await importMap(server);
  return fetchOnlyMap(server);
}

export const rows: PermissionRows = {
  getHealth: createPublicRow(() => '/health'),
  getCity: createPublicRow(() => '/city'),
  listTopics: createPublicRow(() => '/topics'),
  listRecentAdditions: createPublicRow(() => '/recent-additions'),
  listPlaces: createPublicRow(() => '/places'),
  getPlace: createPublicRow(({ placeId }) => `/places/${placeId}`),
  search: createPublicRow(() => '/search?q=Rathaus'),
  searchPlaces: createPublicRow(() => '/search/places?q=Rathaus'),
  searchPlaceIds: createPublicRow(() => '/search/place-ids?q=Rathaus'),
  listTours: createPublicRow(() => '/tours'),
  getTour: createPublicRow(({ id }) => `/tours/${id}`),
  getTourByCode: createPublicRow(({ code }) => `/tours/code/${code}`),
  getTourBundle: createPublicRow(({ id }) => `/tours/${id}/bundle`),
  listHistoricalMaps: createPublicRow(() => '/historical-maps'),
  getHistoricalMapThumbnail: {
    expected: EVERYONE,
    arrange: async (server) => ({ url: (await ensureMap(server)).thumbnailUrl }),
  },
  getHistoricalMapTile: {
    expected: EVERYONE,
    arrange: async (server) => ({ url: getTileUrl(await ensureMap(server), MAP_CENTER, 17) }),
  },
  findRoute: {
    expected: EVERYONE,
    arrange: () => ({
      url: '/route',
      json: {
        points: [
          { lat: 50.11, lon: 8.68 },
          { lat: 50.11, lon: 8.684 },
        ],
      },
    }),
  },
  getMediaFile: {
    expected: EVERYONE,
    arrange: async (server) => ({ url: (await storeMedia(server)).url }),
  },
  uploadMedia: {
    expected: CONTRIBUTORS,
    arrange: async () => ({
      url: '/media',
      file: { name: 'a.jpg', bytes: await createImage().jpeg().toBuffer() },
    }),
  },
  importPlaces: {
    expected: EDITORS,
    arrange: async ({ pool }) => ({
      url: '/admin/place-imports',
      fields: { topic: (await insertTopic(pool)).key, category: 'sites', periodStart: '1848' },
      file: { name: 'places.csv', bytes: Buffer.from('title,lat,lon\nAlte Brücke,50.11,8.68') },
    }),
  },
  exportPlaces: { expected: EDITORS, arrange: () => ({ url: '/admin/place-export' }) },
};
