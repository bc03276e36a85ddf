import { createStops } from '../../support/tours.js';
import { EVERYONE, SIGNED_IN, type PermissionRows } from '../table.js';

export const rows: PermissionRows = {
  createWalk: {
    expected: EVERYONE,
    arrange: async (server) => ({
      url: '/walks',
      json: { placeIds: (await createStops(server, 3)).map((stop) => stop.placeId) },
    }),
  },
  suggestWalk: {
    expected: EVERYONE,
    arrange: () => ({
      url: '/walks/suggestions',
      json: { startPosition: { lat: 50.111, lon: 8.68 }, durationMin: 20 },
    }),
  },
  orderTourStops: {
    expected: SIGNED_IN,
    arrange: () => ({ url: '/tours/stop-order', json: { placeIds: [] } }),
  },
};
