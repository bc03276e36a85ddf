import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { AdminTopic } from '@/types/admin';
import type { AuthoredTour } from '@/types/tourAuthoring';

import { fetchEditorSession, sendAsEditor } from './support/accounts';
import { chooseOption, getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createPreviewedScan, hideUploadedMaps, publishPreview } from './support/mapScans';
import { addStopBySearch } from './support/tourScreens';

const SUFFIX = randomUUID().slice(0, 4);
const TOPIC_ID = randomUUID();
const TOPIC_TITLE = `Printers ${SUFFIX}`;
const TOUR_TITLE = `Ink and paper ${SUFFIX}`;
const MAP_TITLE = `Printers’ quarter ${SUFFIX}`;
// A tour through them takes between 30 and 60 minutes.
const PLACES = [
  { title: `Typefoundry ${SUFFIX}`, lat: 50.1085, lon: 8.6745 },
  { title: `Bindery ${SUFFIX}`, lat: 50.1135, lon: 8.6915 },
  { title: `Papermill ${SUFFIX}`, lat: 50.1135, lon: 8.679 },
];

async function createDraftTopic(api: APIRequestContext): Promise<void> {
  const createMetadata = () => ({ revision: 0, mutationId: randomUUID() });
  await sendAsEditor(api, 'PUT', `/admin/topics/${TOPIC_ID}`, {
    title: { en: TOPIC_TITLE },
    color: '#2F6B4F',
    icon: 'book',
    status: 'draft',
    categories: [{ key: 'workshops', name: { en: 'Workshops' } }],
    ...createMetadata(),
  });
  for (const { title, ...position } of PLACES) {
    await sendAsEditor(api, 'PUT', `/admin/places/${randomUUID()}`, {
      title: { en: title },
      body: {},
      topicId: TOPIC_ID,
      category: 'workshops',
      periodStart: 1900,
      media: [],
      ...position,
      ...createMetadata(),
    });
  }
}

// Other specs expect the seed topics and tours only.
test.afterEach(async ({ api }) => {
  await hideUploadedMaps(api);
  const tours = await sendAsEditor<AuthoredTour[]>(api, 'GET', '/admin/tours');
  const tour = tours.find(({ topicId }) => topicId === TOPIC_ID);
  if (tour) await sendAsEditor(api, 'DELETE', `/admin/tours/${tour.id}`);
  const topics = await sendAsEditor<AdminTopic[]>(api, 'GET', '/admin/topics');
  const topic = topics.find(({ id }) => id === TOPIC_ID);
  const input = { ...topic, status: 'draft', mutationId: randomUUID() };
  if (topic) await sendAsEditor(api, 'PUT', `/admin/topics/${TOPIC_ID}`, input);
});

test('an editor launches a topic with a tour and a map', async ({ openApp, api }) => {
  test.slow();
  await createDraftTopic(api);
  const session = await fetchEditorSession(api);
  const scanId = await createPreviewedScan(api, session);

  await test.step('an editor builds and publishes the tour', async () => {
    const { page } = await openApp('/admin/tours', { session });
    await pressButton(page, 'Create a tour');
    await getTextbox(page, 'Title').fill(TOUR_TITLE);
    await chooseOption(page, 'Topic', TOPIC_TITLE);
    for (const { title } of PLACES) await addStopBySearch(page, title);
    await pressButton(page, 'Publish');
    await pressButton(page, 'Publish now');
    await page.getByText('Tour published').waitFor();
  });

  await test.step('a visitor sees nothing of it', async () => {
    const { page } = await openApp(`/topics/${TOPIC_ID}`);
    await expect(page.getByRole('button', { name: 'All topics' })).toBeVisible();
    for (const path of ['/topics', '/places', '/tours', '/search?q=Typefoundry']) {
      expect(await (await api.get(path)).text()).not.toContain(` ${SUFFIX}`);
    }
    expect(await (await api.get('/historical-maps')).text()).not.toContain(scanId);
  });

  await test.step('the editor publishes the map', async () => {
    const { page } = await openApp(`/admin/map-scans/${scanId}/preview`, { session });
    await publishPreview(page, MAP_TITLE);
  });

  await test.step('the editor publishes the topic', async () => {
    const { page } = await openApp(`/admin/topics/${TOPIC_ID}`, { session });
    await page.getByRole('switch', { name: /^Published/ }).click();
    await pressButton(page, 'Save');
    await page.getByText('Saved').waitFor();
  });

  const { page } = await openApp(`/topics/${TOPIC_ID}`);
  await pressButton(page, new RegExp(TOUR_TITLE));
  await expect(page.getByRole('button', { name: 'Start tour' })).toBeEnabled();
  expect(await (await api.get('/historical-maps')).text()).toContain(MAP_TITLE);
});
