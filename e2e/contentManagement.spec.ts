import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { APIRequestContext, Page } from '@playwright/test';

import type { AdminTopic } from '@/types/admin';
import type { Schemas, Topic } from '@/types/api';

import { fetchJson, fetchSession } from './support/api';
import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';
import { createAuthorization } from './support/signIn';
import { pressButton } from './support/tours';

const COVER_PATH = path.join(__dirname, '../assets/images/icon.png');
// Far from the seed places, so that the pin joins no cluster.
const POSITION = { lat: 50.1302, lon: 8.7203 };

let session: Schemas['Session'];
let topicTitle: string;

test.beforeEach(async ({ api }) => {
  session ??= await fetchSession(api, 'editor@example.org');
  topicTitle = `Fairs ${randomUUID().slice(0, 4)}`;
});

// Other specs expect the seed topics only.
test.afterEach(async ({ api }) => {
  const response = await api.get('/admin/topics', createAuthorization(session.token));
  const topics: AdminTopic[] = await response.json();
  const topic = topics.find(({ title }) => title.en === topicTitle);
  if (topic) await putTopic(api, topic.id, { ...topic, status: 'draft' });
});

async function putTopic(api: APIRequestContext, id: string, topic: object): Promise<void> {
  const data = { ...topic, mutationId: randomUUID() };
  const response = await api.put(`/admin/topics/${id}`, {
    ...createAuthorization(session.token),
    data,
  });
  await expect(response).toBeOK();
}

async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option }).click();
}

test('an editor creates a topic and imports places, which a visitor finds on the map', async ({
  openApp,
}) => {
  const editor = await openApp('/account', { session });
  const { page } = editor;
  await pressButton(page, /^Manage content/);
  await pressButton(page, 'Topics');
  await pressButton(page, 'New topic');
  await page.getByRole('switch', { name: /^Published/ }).click();
  await page.getByRole('textbox', { name: 'Title (English)', exact: true }).fill(topicTitle);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'Ship' }).click();
  await page.getByRole('textbox', { name: 'Name (English)' }).fill('Warehouses');
  await chooseFile(page, 'Add a picture', COVER_PATH);
  await page.getByRole('textbox', { name: 'Credit' }).fill('Stadtspur');
  await editor.expectAccessible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: `${topicTitle} 0 places` })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Import and export');
  const csv = [
    'Titel;Breitengrad;Längengrad;Notiz',
    `Testspeicher;${POSITION.lat};${POSITION.lon};`.replaceAll('.', ','),
    'Vertauscht;8,6821;50,1106;prüfen',
  ].join('\r\n');
  await chooseFile(page, /Choose a spreadsheet/, {
    name: 'Orte.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
  await pressButton(page, 'Check file');
  await expect(page.getByText(/Required columns are missing/)).toBeVisible();
  await chooseOption(page, 'Topic', topicTitle);
  await chooseOption(page, 'Category', 'Warehouses');
  await page.getByRole('textbox', { name: 'From year' }).fill('1900');
  await pressButton(page, 'Check file');
  await expect(page.getByText('Row 3 · Breitengrad')).toBeVisible();
  await expect(page.getByText('Latitude and longitude look swapped.')).toBeVisible();
  await editor.expectAccessible();
  await pressButton(page, 'Import 1 place');
  await expect(page.getByText('Import finished')).toBeVisible();

  const visitor = await openApp('/', { location: 'denied' });
  await expect(visitor.page.getByRole('checkbox', { name: topicTitle })).toBeChecked();
  await visitor.waitForMap();
  await visitor.panMapTo({ center: POSITION, zoom: 17 });
  await pressButton(visitor.page, `Testspeicher, ${topicTitle}`);
  await expect(visitor.page.getByText(/Warehouses/)).toBeVisible();
});

test('dragging a topic to the top changes the order for visitors', async ({ openApp, api }) => {
  const fetchTopicIds = async () => (await fetchJson<Topic[]>(api, '/topics')).map(({ id }) => id);
  const topicIds = await fetchTopicIds();
  const editor = await openApp('/admin/topics', { session });
  const { page } = editor;

  await dragListItem(
    page.getByTestId(`drag-handle-${topicIds[1]}`),
    page.getByTestId(`drag-handle-${topicIds[0]}`),
  );
  await expect.poll(async () => (await fetchTopicIds())[0]).toBe(topicIds[1]);

  await pressButton(page, /^Move up: .*1848/);
  await expect.poll(fetchTopicIds).toEqual(topicIds);
  await editor.expectAccessible();
});

test('an export imports again without a change', async ({ openApp }) => {
  const { page } = await openApp('/admin/import', { session });
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export all places/);

  await chooseFile(page, /Choose a spreadsheet/, await (await download).path());
  await pressButton(page, 'Check file');

  await expect(page.getByText('This file would change nothing.')).toBeVisible();
  await expect(page.getByText('Problems')).toBeHidden();
});
