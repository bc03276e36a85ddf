import { fireEvent, screen } from 'expo-router/testing-library';

import { CITY } from '@/test/fixtures';
import { getMapProps, panMapTo } from '@/test/mapView';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, typeText } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import type { MapScan, MapScanPreview } from '@/types/mapScans';

const SCAN_URL = '/admin/map-scans/scan';
const POSITION = { lat: 50.112, lon: 8.679 };

const SCAN: MapScan = {
  id: 'scan',
  fileName: 'Plan.tif',
  width: 4000,
  height: 3000,
  imageUrl: '/map-scans/scan/key/reduced.jpg',
  points: [12, 18, 95].map((errorM, index) => ({
    id: `point-${index + 1}`,
    x: 1000 * index,
    y: 500,
    ...POSITION,
    errorM,
  })),
  problem: null,
  preview: null,
  hasMap: false,
  isAlignmentPublished: false,
};

const PREVIEW: MapScanPreview = {
  version: 'abc',
  status: 'ready',
  progress: 1,
  tileUrlTemplate: '/historical-maps/scan/abc/{z}/{x}/{y}.png',
  bounds: [8.6, 50.1, 8.7, 50.2],
  minZoom: 10,
};

function renderScan(path: string, changes: Partial<MapScan> = {}) {
  return renderAsRole('editor', path, (api) => {
    api.onGet(SCAN_URL).reply(200, { ...SCAN, ...changes });
    api.onGet('/admin/map-scans').reply(200, []);
    api.onGet('/admin/historical-maps').reply(200, []);
  });
}

describe('uploading a scan', () => {
  const FILE = { uri: 'file:///plan.tif', name: 'Plan.tif', mimeType: 'image/tiff', sizeBytes: 9 };

  it('opens its alignment', async () => {
    const { adapters, api, getPathname } = await renderScan('/admin/historical-maps');
    adapters.pickers.pickDocument.mockResolvedValue(FILE);
    api.onPost('/admin/map-scans').reply(201, SCAN);

    await pressButton('Upload a scan');

    expect(getPathname()).toBe(SCAN_URL);
  });

  it('rejects a file over the size limit without sending it', async () => {
    const { adapters, api } = await renderScan('/admin/historical-maps');
    const sizeBytes = CITY.limits.mapScanMaxBytes + 1;
    adapters.pickers.pickDocument.mockResolvedValue({ ...FILE, sizeBytes });

    await pressButton('Upload a scan');

    expect(await screen.findByText(/This scan is too large/)).toBeOnTheScreen();
    expect(api.history.post).toEqual([]);
  });
});

describe('aligning', () => {
  it('pairs the spots under the two crosses', async () => {
    const { api } = await renderScan(SCAN_URL);
    api.onPut().reply(200, SCAN);
    await screen.findByTestId('map');
    panMapTo({ center: POSITION, zoom: 17 });

    await pressButton('Add this point');

    expect(listRequestBodies(api.history.put)).toEqual([{ x: 2000, y: 1500, ...POSITION }]);
  });

  it('retries a point whose answer was lost under the same ID', async () => {
    const { api } = await renderScan(SCAN_URL);
    api.onPut().networkError();
    await screen.findByTestId('map');
    await pressButton('Add this point');
    await screen.findByText(/server is not answering|not be reached/i);

    await pressButton('Add this point');

    const [firstUrl, secondUrl] = api.history.put.map(({ url }) => url);
    expect(secondUrl).toBe(firstUrl);
  });

  it('moves the point that was chosen in the list', async () => {
    const { api } = await renderScan(SCAN_URL);
    api.onPut().reply(200, SCAN);
    await pressButton(/^3 points/);
    fireEvent.press(screen.getByText('Point 3'));

    await pressButton('Move it here');

    expect(api.history.put[0]?.url).toBe(`${SCAN_URL}/points/point-3`);
  });

  it('lists the error of each point', async () => {
    await renderScan(SCAN_URL);

    await pressButton(/^3 points/);

    expect(screen.getByText(/^±95\sm$/)).toBeOnTheScreen();
  });

  it('names mirrored points by their numbers', async () => {
    const pointIds = SCAN.points.map(({ id }) => id);

    await renderScan(SCAN_URL, { problem: { code: 'mirrored', pointIds } });

    expect(await screen.findByText(/Points 1, 2, 3 would mirror the scan/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the progress of the rendering', async () => {
    const preview = { ...PREVIEW, status: 'rendering', progress: 0.4 } as const;

    await renderScan(`${SCAN_URL}/preview`, { preview });

    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('draws the finished tiles over the streets', async () => {
    await renderScan(`${SCAN_URL}/preview`, { preview: PREVIEW });
    await screen.findByTestId('map');

    expect(getMapProps().tileOverlay?.urlTemplate).toContain(PREVIEW.tileUrlTemplate);
  });

  async function describeAndSaveMap() {
    await pressButton('Continue to publish');
    await typeText('Title (English)', 'City plan');
    await typeText('Year', '1860');
    fireEvent.changeText(screen.getByLabelText('Credit'), 'City archive');
    await pressButton('Save');
  }

  it('is published together with the map’s description', async () => {
    const { api } = await renderScan(`${SCAN_URL}/preview`, { preview: PREVIEW });
    api.onPut('/admin/historical-maps/scan').reply(200, {});

    await describeAndSaveMap();

    expect(listRequestBodies(api.history.put)).toMatchObject([
      { previewVersion: 'abc', revision: 0, year: 1860, isHidden: false },
    ]);
  });

  it('reports that another editor has changed the points', async () => {
    const { api } = await renderScan(`${SCAN_URL}/preview`, { preview: PREVIEW });
    api.onPut('/admin/historical-maps/scan').reply(409, createErrorBody('preview_outdated'));

    await describeAndSaveMap();

    expect(await screen.findByText(/points have changed since this preview/)).toBeOnTheScreen();
  });
});
