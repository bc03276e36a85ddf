import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Schemas } from '@/types/api';

import { createSession, fetchEditorSession, sendAsEditor } from './support/accounts';
import { fetchPlaceByTitle } from './support/api';
import { chooseFile, chooseOption, getTextbox, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { PICTURE_PATH } from './support/seedMedia';
import { createAuthorization } from './support/signIn';

/** On the south bank, away from every seed place. */
const POSITION = { lat: 50.1052, lon: 8.6868 };

let editorSession: Schemas['Session'];
let contributorSession: Schemas['Session'];

/** Returns the ID of a pending proposal by the contributor. */
async function createProposal(api: APIRequestContext, title: string): Promise<string> {
  const { topicId, category } = await fetchPlaceByTitle(api, /^Paulskirche$/);
  const id = randomUUID();
  const fields = { title, topicId, category, periodStart: 1848, ...POSITION };
  await expect(
    await api.put(`/proposals/${id}`, {
      data: { ...fields, revision: 0, mutationId: randomUUID() },
      ...createAuthorization(contributorSession.token),
    }),
  ).toBeOK();
  return id;
}

test.beforeEach(async ({ api }) => {
  editorSession = await fetchEditorSession(api);
  contributorSession = await createSession(api, 'contributor');
});

// A worker's tests share one database, so no new place stays on the map or in the queue.
test.afterEach(async ({ api }) => {
  const authorization = createAuthorization(contributorSession.token);
  const proposals: Schemas['ProposalSummary'][] = await (
    await api.get('/me/proposals', authorization)
  ).json();
  for (const { id, status } of proposals) {
    if (status === 'published') await sendAsEditor(api, 'POST', `/admin/places/${id}/archive`);
    else await api.delete(`/proposals/${id}`, authorization);
  }
});

test('a contributor continues a draft after a restart and submits it', async ({ openApp }) => {
  const contributor = await openApp('/account', {
    session: contributorSession,
    location: POSITION,
  });
  const { page } = contributor;
  await pressButton(page, /^My proposals/);
  await pressButton(page, 'Propose a place');
  await getTextbox(page, 'Title').fill('Ferry house');
  await chooseOption(page, 'Topic', /1848/);
  await chooseOption(page, 'Category', /Political clubs/);
  await getTextbox(page, 'From year').fill('1848');
  await pressButton(page, 'Use my location');
  await page.getByText('50.10520, 8.68680').waitFor();
  await getTextbox(page, 'Text').fill('A text for the test.');
  await chooseFile(page, 'Add a picture', PICTURE_PATH);
  await getTextbox(page, 'Caption').fill('The quay');
  await getTextbox(page, 'Credit').fill('Sam Roth');
  await contributor.expectAccessible();

  await contributor.launch('/proposals');
  await pressButton(page, 'Continue your draft');
  await pressButton(page, 'Submit for review');

  await expect(page.getByRole('button', { name: 'Ferry house' })).toContainText(
    'Waiting for review',
  );
});

test('a pending proposal is hidden from visitors', async ({ openApp, api }) => {
  await createProposal(api, 'Pump house');

  const visitor = await openApp('/', { location: POSITION });
  await visitor.waitForMap();

  await expect(visitor.page.getByRole('button', { name: 'Pump house' })).toHaveCount(0);
  expect(await (await api.get('/places')).text()).not.toContain('Pump house');
});

test('an approved proposal appears on the map', async ({ openApp, api }) => {
  await createProposal(api, 'Crane house');
  const editor = await openApp('/admin/review', { session: editorSession });
  await pressButton(editor.page, /Crane house/);
  await pressButton(editor.page, 'Approve');
  await editor.page.getByText('“Crane house” is published.').waitFor();

  const visitor = await openApp('/', { location: POSITION });

  await expect(visitor.page.getByRole('button', { name: 'Crane house' })).toBeVisible();
});

test('a rejection without a reason is blocked', async ({ openApp, api }) => {
  const id = await createProposal(api, 'Toll house');
  const { page } = await openApp(`/admin/review/${id}`, { session: editorSession });

  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject proposal');

  await expect(page.getByText('Enter a reason for the rejection.')).toBeVisible();
});

test('the contributor sees the reason for a rejection', async ({ openApp, api }) => {
  const id = await createProposal(api, 'Toll house');
  const editor = await openApp(`/admin/review/${id}`, { session: editorSession });
  await pressButton(editor.page, 'Reject');
  await getTextbox(editor.page, 'Reason').fill('Please name a source.');
  await pressButton(editor.page, 'Reject proposal');
  await editor.page.getByText('“Toll house” was rejected.').waitFor();

  const contributor = await openApp('/proposals', { session: contributorSession });

  await expect(contributor.page.getByText('Please name a source.')).toBeVisible();
  await contributor.expectAccessible();
});

test('a rejected proposal can be edited and resubmitted', async ({ openApp, api }) => {
  const id = await createProposal(api, 'Toll house');
  await sendAsEditor(api, 'POST', `/proposals/${id}/reject`, { revision: 1, reason: 'No source.' });
  const { page } = await openApp('/proposals', { session: contributorSession });

  await pressButton(page, 'Edit and resubmit');
  await getTextbox(page, 'Text').fill('Source: the city archive.');
  await pressButton(page, 'Resubmit');

  await expect(page.getByRole('button', { name: 'Toll house' })).toContainText(
    'Waiting for review',
  );
});

test('unsent changes stay readable after the proposal is approved', async ({ openApp, api }) => {
  const id = await createProposal(api, 'Customs shed');
  const contributor = await openApp('/proposals', { session: contributorSession });
  const { page } = contributor;
  await pressButton(page, /Customs shed/);
  await getTextbox(page, 'Text').fill('Source: the city archive.');

  await sendAsEditor(api, 'POST', `/proposals/${id}/approve`, { revision: 1 });
  await pressButton(page, 'Save');
  await page.getByText(/Not sent: the place is already approved/).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Read my version');

  await expect(page.getByRole('dialog')).toContainText('Source: the city archive.');
  await contributor.expectAccessible();
});
