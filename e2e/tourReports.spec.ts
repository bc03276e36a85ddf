import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/types/api';

import { createSession, fetchEditorSession, sendAsEditor } from './support/accounts';
import { getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createPublishedTour } from './support/tours';
import { enterTourCode } from './support/tourScreens';

const COMMENT = 'It names pupils.';
const REASON = 'Please remove the names.';

let ownerSession: Schemas['Session'];
let tour: Awaited<ReturnType<typeof createPublishedTour>>;

test.beforeEach(async ({ api }) => {
  ownerSession = await createSession(api);
  tour = await createPublishedTour(api, ownerSession.token, `Walk ${randomUUID().slice(0, 8)}`);
});

test('a visitor’s report reaches the editors', async ({ openApp, api }) => {
  const { page } = await openApp(`/tours/${tour.id}`);
  await pressButton(page, 'Report this tour');
  await page.getByRole('radio', { name: 'Shows personal data' }).click();
  await page.getByRole('textbox', { name: /Details/ }).fill(COMMENT);
  await pressButton(page, 'Send report');
  await page.getByText(/^Thank you/).waitFor();

  const editor = await openApp('/admin/reports', { session: await fetchEditorSession(api) });

  await expect(editor.page.getByRole('group', { name: tour.title })).toContainText(COMMENT);
  await editor.expectAccessible();
});

test('the code of a tour that an editor takes down stops working', async ({ openApp, api }) => {
  await api.post(`/tours/${tour.id}/reports`, { data: { category: 'personal_data' } });
  const { page } = await openApp('/admin/reports', { session: await fetchEditorSession(api) });
  const reportCard = page.getByRole('group', { name: tour.title });
  await reportCard.getByRole('button', { name: 'Take down' }).click();
  await getTextbox(page, 'Reason').fill(REASON);
  await pressButton(page, 'Take the tour down');
  await page.getByText('Tour taken down').waitFor();

  const visitor = await openApp('/tours');
  await enterTourCode(visitor.page, tour.code);

  await expect(visitor.page.getByText('Tour not found')).toBeVisible();
});

test('the owner sees the reason for a takedown', async ({ openApp, api }) => {
  await sendAsEditor(api, 'PUT', `/admin/tours/${tour.id}/takedown`, { reason: REASON });

  const owner = await openApp('/my-tours', { session: ownerSession });

  await expect(owner.page.getByText(REASON)).toBeVisible();
  await owner.expectAccessible();
});
