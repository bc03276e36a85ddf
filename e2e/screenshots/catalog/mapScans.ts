import type { MapScan, MapScanPreview } from '@/types/mapScans';

import { createQueryStates } from './states';
import type { BodyFactory, Screen, ScreenState } from './types';

const SCAN_ID = '0b6f6a52-6f0c-4c55-9d0e-2f1d3c4b5a69';
const SCAN_PATH = `/admin/map-scans/${SCAN_ID}`;

const PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30">
  <path d="M0 0h40v30H0z" fill="wheat"/>
  <path d="M0 8l40 3M0 20l40-2M12 0l2 30M27 0l-2 30" stroke="sienna" stroke-width=".6"/></svg>`;

const POINTS = [
  { x: 1250, y: 900, lat: 50.1118, lon: 8.6812, errorM: 12 },
  { x: 2650, y: 1000, lat: 50.1116, lon: 8.6836, errorM: 18 },
  { x: 1330, y: 1930, lat: 50.1101, lon: 8.6811, errorM: 9 },
  { x: 2570, y: 1870, lat: 50.1099, lon: 8.6834, errorM: 41 },
].map((point, index) => ({ id: `point-${index}`, ...point }));

const SAMPLE_SCAN: MapScan = {
  id: SCAN_ID,
  fileName: 'Plan 1860.tif',
  width: 4000,
  height: 3000,
  imageUrl: `data:image/svg+xml,${encodeURIComponent(PLAN_SVG)}`,
  points: POINTS,
  problem: null,
  preview: null,
  hasMap: false,
  isAlignmentPublished: false,
};

const stubScan = (changes: Partial<MapScan> = {}): ScreenState => ({
  stubs: { [SCAN_PATH]: { ...SAMPLE_SCAN, ...changes } },
});

/** The preview shows the tiles of a published map. */
function stubPreview(status: MapScanPreview['status']): ScreenState {
  const createScan: BodyFactory = ({ historicalMap: { tileUrlTemplate, bounds, minZoom } }) => ({
    ...SAMPLE_SCAN,
    preview: { status, progress: 0.4, version: '0'.repeat(32), tileUrlTemplate, bounds, minZoom },
  });
  return { stubs: { [SCAN_PATH]: createScan } };
}

const { loading, error, offline } = createQueryStates(SCAN_PATH);

export const MAP_SCAN_SCREENS: Screen[] = [
  {
    name: 'map-alignment',
    route: 'admin/map-scans/[id]/index',
    account: 'editor',
    getPath: () => SCAN_PATH,
    ...stubScan(),
    states: {
      loading: { ...loading },
      error: { ...error },
      offline: { ...offline, stubs: {} },
      empty: stubScan({ points: [], problem: { code: 'too_few', pointIds: [] } }),
      mirrored: stubScan({ problem: { code: 'mirrored', pointIds: POINTS.map(({ id }) => id) } }),
      points: { act: ({ press, t }) => press(t('mapScans.pointCount', { count: 4 })) },
      moving: {
        async act({ page, press, t }) {
          await press(t('mapScans.pointCount', { count: 4 }));
          await page
            .getByRole('dialog')
            .getByText(t('mapScans.point', { number: 4 }))
            .click();
        },
      },
      delete: { act: ({ press, t }) => press(t('mapScans.delete.action')) },
      listed: {
        getPath: () => '/admin/historical-maps',
        stubs: { '/admin/map-scans': [SAMPLE_SCAN] },
      },
      'without-map': { preferences: { hasMapConsent: false } },
    },
  },
  {
    name: 'map-preview',
    route: 'admin/map-scans/[id]/preview',
    account: 'editor',
    getPath: () => `${SCAN_PATH}/preview`,
    ...stubPreview('ready'),
    states: {
      rendering: stubPreview('rendering'),
      failed: stubPreview('failed'),
      outdated: stubScan(),
      published: stubScan({ hasMap: true, isAlignmentPublished: true }),
      form: { act: ({ press, t }) => press(t('mapScans.preview.continue')) },
    },
  },
];
