import { randomUUID } from 'node:crypto';

import { MAP_CENTER } from '../../support/historicalMaps.js';
import { createScan, createScanPng } from '../../support/mapScans.js';
import { EDITORS, EVERYONE, type PermissionRow, type PermissionRows } from '../table.js';

const createRow = (subpath = '', json?: object): PermissionRow => ({
  expected: EDITORS,
  arrange: async (server) => ({
    url: `/admin/map-scans/${(await createScan(server)).id}${subpath}`,
    json,
  }),
});

export const rows: PermissionRows = {
  listMapScans: { expected: EDITORS, arrange: () => ({ url: '/admin/map-scans' }) },
  uploadMapScan: {
    expected: EDITORS,
    arrange: async () => ({
      url: '/admin/map-scans',
      fields: { id: randomUUID(), fileName: 'Plan.png' },
      file: { name: 'Plan.png', bytes: await createScanPng() },
    }),
  },
  getMapScan: createRow(),
  deleteMapScan: createRow(),
  saveMapScanPoint: createRow(`/points/${randomUUID()}`, { x: 300, y: 250, ...MAP_CENTER }),
  deleteMapScanPoint: createRow(`/points/${randomUUID()}`),
  requestMapScanPreview: createRow('/preview'),
  getMapScanImage: {
    expected: EVERYONE,
    arrange: async (server) => ({ url: (await createScan(server, [])).imageUrl }),
  },
};
