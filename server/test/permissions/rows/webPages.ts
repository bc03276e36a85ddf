import type { User } from '../../../src/users/schemas.js';
import { insertPlace } from '../../support/fixtures.js';
import { insertOwnedTour } from '../../support/ownedTour.js';
import type { TestServer } from '../../support/testServer.js';
import { createStops } from '../../support/tours.js';
import { EDITORS, EVERYONE, type PermissionRows } from '../table.js';

const insertCode = async (server: TestServer, owner: User) =>
  (await insertOwnedTour(server, owner)).code;

export const rows: PermissionRows = {
  getPlacePage: {
    expected: EVERYONE,
    arrange: async ({ pool }) => ({ url: `/p/${(await insertPlace(pool)).id}` }),
  },
  getPlaceQrCode: {
    expected: EDITORS,
    arrange: async ({ pool }) => ({ url: `/admin/places/${(await insertPlace(pool)).id}/qr-code` }),
  },
  getWorksheetPage: {
    expected: EVERYONE,
    arrange: async (server, owner) => ({ url: `/worksheets/${await insertCode(server, owner)}` }),
  },
  getReportPage: {
    expected: EVERYONE,
    arrange: async (server, owner) => ({ url: `/reports/${await insertCode(server, owner)}` }),
  },
  submitReportPage: {
    expected: EVERYONE,
    arrange: async (server, owner) => ({
      url: `/reports/${await insertCode(server, owner)}`,
      fields: { category: 'other' },
    }),
  },
  getWalkPage: {
    expected: EVERYONE,
    arrange: async (server) => ({
      url: `/w?places=${(await createStops(server, 2)).map(({ placeId }) => placeId).join(',')}`,
    }),
  },
  getFontFile: {
    expected: EVERYONE,
    arrange: () => ({ url: '/fonts/gelasio-latin-400-normal.woff2' }),
  },
  getAppleAssociation: {
    expected: EVERYONE,
    arrange: () => ({ url: '/.well-known/apple-app-site-association' }),
  },
  getAndroidAssociation: {
    expected: EVERYONE,
    arrange: () => ({ url: '/.well-known/assetlinks.json' }),
  },
};
