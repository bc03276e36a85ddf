import type MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import { KAISERSAAL } from '@/test/fixtures';
import { createEditablePlace, createProposal } from '@/test/placeEditingFixtures';
import { pressButton } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import { tapButton } from '@/test/tap';
import type { Proposal } from '@/types/placeEditing';

const OLDEST = createProposal({ revision: 3, nearbyPlaces: [{ ...KAISERSAAL, distanceM: 20 }] });
const NEWEST = createProposal({ id: 'proposal-2', title: 'Alte Brücke' });

function mockQueue(api: MockAdapter, items: Proposal[]): void {
  api.onGet('/proposals').reply(200, { items, nextCursor: null, totalCount: items.length });
}

async function renderQueue() {
  const environment = await renderAsRole('editor', '/admin/review', (api) =>
    mockQueue(api, [OLDEST, NEWEST]),
  );
  await screen.findByText('2 proposals · oldest first');
  return environment;
}

describe('the review queue', () => {
  test('approves the revision that is shown, and moves on to the next proposal', async () => {
    const { api } = await renderQueue();
    expect(screen.getByText('1 published place within 30 m')).toBeOnTheScreen();
    api.onPost('/proposals/proposal-1/approve', { revision: 3 }).reply(200, {});
    mockQueue(api, [NEWEST]);

    await pressButton('Approve');

    expect(await screen.findByText('1 proposal')).toBeOnTheScreen();
    expect(listRequestBodies(api.history.post)).toEqual([{ revision: 3 }]);
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  test('a double tap on Approve leaves the next proposal pending', async () => {
    const { api } = await renderQueue();
    api.onPost().reply(200, {});
    mockQueue(api, [NEWEST]);
    tapButton('Approve', { timestamp: 1000 });
    await screen.findByText('1 proposal');

    tapButton('Approve', { timestamp: 1200 });
    await act(flushPromises);

    expect(api.history.post.map(({ url }) => url)).toEqual(['/proposals/proposal-1/approve']);
  });

  test('names the proposal that left the queue after an unanswered approval', async () => {
    const { api } = await renderQueue();
    api.onPost().timeout();
    mockQueue(api, [NEWEST]);

    await pressButton('Approve');

    await screen.findByText('1 proposal');
    expect(screen.getByText(new RegExp(`^No answer about “${OLDEST.title}”`))).toBeOnTheScreen();
  });

  test('does not call a place in a draft topic published', async () => {
    const { api } = await renderAsRole('editor', '/admin/review', (mock) =>
      mockQueue(mock, [createProposal({ isTopicPublished: false })]),
    );
    api.onPost().reply(200, {});

    await pressButton('Approve');

    expect(await screen.findByText(/is approved. Visitors see it once/)).toBeOnTheScreen();
  });

  test('names a proposer without a display name by email address', async () => {
    await renderQueue();

    expect(screen.getByText(/partner@example.org/)).toBeOnTheScreen();
  });

  test('blocks a rejection until it has a reason', async () => {
    const { api } = await renderQueue();
    api.onPost('/proposals/proposal-1/reject').reply(200, {});
    await pressButton('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
    await pressButton('Reject proposal');
    expect(screen.getByText('Enter a reason for the rejection.')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Duplicate');
    await pressButton('Reject proposal');

    expect(listRequestBodies(api.history.post)).toEqual([{ revision: 3, reason: 'Duplicate' }]);
  });

  test('shows the new text of a proposal that changed before the approval', async () => {
    const { api } = await renderQueue();
    api.onPost().reply(409, { code: 'revision_conflict' });
    mockQueue(api, [{ ...OLDEST, summary: 'A new text.', revision: 4 }]);

    await pressButton('Approve');

    expect(await screen.findByText('A new text.')).toBeOnTheScreen();
    expect(screen.getByText(/changed in the meantime/)).toBeOnTheScreen();
  });

  test('warns that a translation is older than the submitted text', async () => {
    const proposal = createProposal({ hasUncheckedTexts: true });

    await renderAsRole('editor', '/admin/review', (api) => mockQueue(api, [proposal]));

    expect(await screen.findByText(/Changed since it was translated/)).toBeOnTheScreen();
  });

  test('warns about corrections that were left unsaved', async () => {
    await renderAsRole('editor', '/admin/review/proposal-1', (api) => {
      api.onGet('/proposals/proposal-1').reply(200, OLDEST);
      api.onGet('/admin/places/proposal-1').reply(200, createEditablePlace({ id: OLDEST.id }));
    });
    await pressButton('Correct first');
    fireEvent.changeText(await screen.findByLabelText('Title (English)'), 'Stone House');

    await pressButton('Back');

    expect(await screen.findByText(/corrections are not saved yet/)).toBeOnTheScreen();
  });

  test('shows an empty state', async () => {
    await renderAsRole('editor', '/admin/review', (api) => mockQueue(api, []));

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('shows a proposal in full with its neighbours, and leads to its correction', async () => {
    const { getPathname } = await renderAsRole('editor', '/admin/review/proposal-1', (api) =>
      api.onGet('/proposals/proposal-1').reply(200, OLDEST),
    );
    expect(await screen.findByText(OLDEST.body)).toBeOnTheScreen();
    expect(screen.getByText('Kaisersaal')).toBeOnTheScreen();

    await pressButton('Correct first');

    expect(getPathname()).toBe('/admin/places/proposal-1');
  });
});
