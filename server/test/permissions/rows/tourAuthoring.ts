import type { User } from '../../../src/users/schemas.js';
import { insertTour } from '../../support/fixtures.js';
import { insertOwnedTour } from '../../support/ownedTour.js';
import type { TestServer } from '../../support/testServer.js';
import { createStops, createTourInput } from '../../support/tours.js';
import {
  EDITORS,
  EVERYONE,
  OWNER_ONLY,
  SIGNED_IN,
  type Expectations,
  type PermissionRow,
  type PermissionRows,
} from '../table.js';

// Five minutes a stop make the 30 minutes that a curated tour needs.
const MIN_CURATED_STOP_COUNT = 6;

/** A draft that can be published. Without `owner` it is curated. */
async function insertDraft(server: TestServer, owner?: User): Promise<string> {
  const stops = (await createStops(server, owner ? 2 : MIN_CURATED_STOP_COUNT)).map((stop) => ({
    place_id: stop.placeId,
  }));
  const columns = { owner_id: owner?.id ?? null, status: 'draft' };
  return (await insertTour(server.pool, stops, columns)).id;
}

const createOwnRow = (toUrl: (id: string) => string, json?: object): PermissionRow => ({
  expected: OWNER_ONLY,
  arrange: async (server, owner) => ({ url: toUrl(await insertDraft(server, owner)), json }),
});

const createCuratedRow = (toUrl: (id: string) => string, json?: object): PermissionRow => ({
  expected: EDITORS,
  arrange: async (server) => ({ url: toUrl(await insertDraft(server)), json }),
});

const createReportRow = (
  expected: Expectations,
  toUrl: (id: string) => string,
  json?: object,
): PermissionRow => ({
  expected,
  async arrange(server, owner) {
    const { id } = await insertOwnedTour(server, owner);
    await server.api.post(`/tours/${id}/reports`).send({ category: 'other' });
    return { url: toUrl(id), json };
  },
});

const editInput = createTourInput({ revision: 1 });

export const rows: PermissionRows = {
  previewTourRoute: {
    expected: SIGNED_IN,
    arrange: () => ({ url: '/tours/route-preview', json: { placeIds: [] } }),
  },
  listOwnTours: { ...createOwnRow(() => '/me/tours'), expected: SIGNED_IN },
  getOwnTour: createOwnRow((id) => `/me/tours/${id}`),
  saveOwnTour: createOwnRow((id) => `/tours/${id}`, editInput),
  publishOwnTour: createOwnRow((id) => `/tours/${id}/publish`, { isListed: true }),
  unpublishOwnTour: createOwnRow((id) => `/tours/${id}/unpublish`),
  deleteOwnTour: createOwnRow((id) => `/tours/${id}`),

  listCuratedTours: createCuratedRow(() => '/admin/tours'),
  getCuratedTour: createCuratedRow((id) => `/admin/tours/${id}`),
  saveCuratedTour: createCuratedRow((id) => `/admin/tours/${id}`, editInput),
  publishCuratedTour: createCuratedRow((id) => `/admin/tours/${id}/publish`),
  unpublishCuratedTour: createCuratedRow((id) => `/admin/tours/${id}/unpublish`),
  deleteCuratedTour: createCuratedRow((id) => `/admin/tours/${id}`),

  reportTour: createReportRow(EVERYONE, (id) => `/tours/${id}/reports`, { category: 'other' }),
  listReportedTours: createReportRow(EDITORS, () => '/admin/reports'),
  dismissTourReports: createReportRow(EDITORS, (id) => `/admin/tours/${id}/reports`),
  takeDownTour: createReportRow(EDITORS, (id) => `/admin/tours/${id}/takedown`, { reason: 'Spam' }),
  revertTourTakedown: createReportRow(EDITORS, (id) => `/admin/tours/${id}/takedown`),
};
