import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { AdminTopic } from '@/types/admin';
import type { Schemas, Topic } from '@/types/api';

import { fetchJson, fetchSession } from './support/api';
import { chooseFile, chooseOption, getTextbox, pressButton } from './support/controls';
import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';
import { PICTURE_PATH } from './support/seedMedia';
import { createAuthorization } from './support/signIn';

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

test('an editor creates a topic and imports places, which a visitor finds on the map', async ({
  openApp,
}) => {
  const editor = await openApp('/account', { session });
  const { page } = editor;
  await pressButton(page, /^Manage content/);
  await pressButton(page, 'Topics');
  await pressButton(page, 'New topic');
  await page.getByRole('switch', { name: /^Published/ }).click();
  await getTextbox(page, 'Title (English)').fill(topicTitle);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'Ship' }).click();
  await page.getByRole('textbox', { name: 'Name (English)' }).fill('Warehouses');
  await chooseFile(page, 'Add a picture', PICTURE_PATH);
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
