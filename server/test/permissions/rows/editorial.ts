import { randomUUID } from 'node:crypto';

import { insertPlace } from '../../support/fixtures.js';
import { EDITORS, EVERYONE, SIGNED_IN, type PermissionRows } from '../table.js';

export const rows: PermissionRows = {
  suggestCorrection: {
    expected: EVERYONE,
    arrange: async ({ pool }) => ({
      url: `/places/${(await insertPlace(pool)).id}/corrections`,
      json: { text: 'Das Jahr ist falsch.' },
    }),
  },
  listCorrections: { expected: EDITORS, arrange: () => ({ url: '/admin/corrections' }) },
  deleteCorrection: {
    expected: EDITORS,
    arrange: () => ({ url: `/admin/corrections/${randomUUID()}` }),
  },
  confirmPlacePosition: {
    expected: EDITORS,
    arrange: async ({ pool }) => ({
      url: `/admin/places/${(await insertPlace(pool, { is_geocoded: true })).id}/confirm-position`,
    }),
  },
  getOverview: { expected: EDITORS, arrange: () => ({ url: '/admin/overview' }) },
  setDigest: {
    expected: EDITORS,
    arrange: () => ({ url: '/me/digest', json: { isDigestEnabled: false } }),
  },
  markDecisionsSeen: {
    expected: SIGNED_IN,
    arrange: () => ({ url: '/me/seen-decisions', json: { placeIds: [randomUUID()] } }),
  },
};
