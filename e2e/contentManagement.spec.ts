import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { AdminTopic } from '@/types/admin';
import type { Topic } from '@/types/api';

import { fetchEditorSession, sendAsEditor } from './support/accounts';
import { fetchJson } from './support/api';
import { chooseFile, chooseOption, getTextbox, pressButton } from './support/controls';
import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';
import { PICTURE_PATH } from './support/seedMedia';

// Far from the seed places, so that the pin joins no cluster.
const POSITION = { lat: 50.1302, lon: 8.7203 };

const CSV_LINES = [
  'Titel;Breitengrad;Längengrad;Notiz',
  `Testspeicher;${POSITION.lat};${POSITION.lon};`.replaceAll('.', ','),
  'Vertauscht;8,6821;50,1106;prüfen',
];

let topicTitle: string;

const fetchTopicIds = async (api: APIRequestContext) =>
  (await fetchJson<Topic[]>(api, '/topics')).map(({ id }) => id);

function putTopic(api: APIRequestContext, id: string, topic: object) {
  return sendAsEditor(api, 'PUT', `/admin/topics/${id}`, { ...topic, mutationId: randomUUID() });
}

function createPublishedTopic(api: APIRequestContext) {
  return putTopic(api, randomUUID(), {
    revision: 0,
    title: { en: topicTitle },
    color: '#2F6B4F',
    icon: 'boat',
    status: 'published',
    categories: [{ name: { en: 'Warehouses' }, isSensitive: false }],
  });
}

async function chooseCsv(page: Page): Promise<void> {
  const buffer = Buffer.from(CSV_LINES.join('\r\n'), 'latin1');
  await chooseFile(page, /Choose a file/, {
    name: 'Orte.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

async function checkCsvWithDefaults(page: Page): Promise<void> {
  await chooseCsv(page);
  await chooseOption(page, 'Topic', topicTitle);
  await chooseOption(page, 'Category', 'Warehouses');
  await getTextbox(page, 'From year').fill('1900');
  await pressButton(page, 'Check file');
}

test.beforeEach(() => {
  topicTitle = `Fairs ${randomUUID().slice(0, 4)}`;
});

// Other specs expect the seed topics only.
test.afterEach(async ({ api }) => {
  const topics = await sendAsEditor<AdminTopic[]>(api, 'GET', '/admin/topics');
  const topic = topics.find(({ title }) => title.en === topicTitle);
  if (topic) await putTopic(api, topic.id, { ...topic, status: 'draft' });
});

test('an editor creates a topic', async ({ openApp, api }) => {
  const { page } = await openApp('/account', { session: await fetchEditorSession(api) });
  await pressButton(page, /^Manage content/);
  await pressButton(page, /^Topics/);
  await pressButton(page, 'New topic');
  await page.getByRole('switch', { name: /^Published/ }).click();
  await getTextbox(page, 'Title (English)').fill(topicTitle);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('radio', { name: 'Ship' }).click();
  await page.getByRole('textbox', { name: 'Name (English)' }).fill('Warehouses');
  await chooseFile(page, 'Add a picture', PICTURE_PATH);
  await page.getByRole('textbox', { name: 'Credit' }).first().fill('Stadtspur');

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: `${topicTitle} 0 places` })).toBeVisible();
});

test('checking a file reports its missing columns', async ({ openApp, api }) => {
  const { page } = await openApp('/admin/import', { session: await fetchEditorSession(api) });
  await chooseCsv(page);

  await pressButton(page, 'Check file');

  await expect(page.getByText(/No column was found for/)).toBeVisible();
});

test('checking a file reports a problem by row and column', async ({ openApp, api }) => {
  await createPublishedTopic(api);
  const editor = await openApp('/admin/import', { session: await fetchEditorSession(api) });

  await checkCsvWithDefaults(editor.page);

  await expect(editor.page.getByText('Row 3 · Breitengrad')).toBeVisible();
  await expect(editor.page.getByText('Latitude and longitude look swapped.')).toBeVisible();
  await editor.expectAccessible();
});

test('a visitor finds an imported place on the map', async ({ openApp, api }) => {
  await createPublishedTopic(api);
  const { page } = await openApp('/admin/import', { session: await fetchEditorSession(api) });
  await checkCsvWithDefaults(page);
  await pressButton(page, 'Import 1 place');
  await page.getByText('Import finished').waitFor();

  const visitor = await openApp('/', { location: 'denied' });
  await visitor.panMapTo({ center: POSITION, zoom: 17 });
  await pressButton(visitor.page, `Testspeicher, ${topicTitle}`);

  await expect(visitor.page.getByText(/Warehouses/)).toBeVisible();
});

test.describe('the order of topics', () => {
  let seedOrder: string[];

  test.beforeEach(async ({ api }) => {
    seedOrder = await fetchTopicIds(api);
  });

  test.afterEach(async ({ api }) => {
    const topics = await sendAsEditor<AdminTopic[]>(api, 'GET', '/admin/topics');
    const topicIds = [...new Set([...seedOrder, ...topics.map(({ id }) => id)])];
    await sendAsEditor(api, 'PUT', '/admin/topic-order', { topicIds });
  });

  test('changes for visitors after a drag', async ({ openApp, api }) => {
    const { page } = await openApp('/admin/topics', { session: await fetchEditorSession(api) });

    await dragListItem(
      page.getByTestId(`drag-handle-${seedOrder[1]}`),
      page.getByTestId(`drag-handle-${seedOrder[0]}`),
    );

    await expect.poll(async () => (await fetchTopicIds(api))[0]).toBe(seedOrder[1]);
  });

  test('changes for visitors after Move up', async ({ openApp, api }) => {
    const { page } = await openApp('/admin/topics', { session: await fetchEditorSession(api) });

    await pressButton(page, /^Move up: .*National Socialism/);

    await expect.poll(async () => (await fetchTopicIds(api))[0]).toBe(seedOrder[1]);
  });
});

test('an export imports again without a change', async ({ openApp, api }) => {
  const { page } = await openApp('/admin/import', { session: await fetchEditorSession(api) });
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export all places/);

  await chooseFile(page, /Choose a file/, await (await download).path());
  await pressButton(page, 'Check file');

  await expect(page.getByText('This file would change nothing.')).toBeVisible();
  await expect(page.getByText('Problems')).toBeHidden();
});
