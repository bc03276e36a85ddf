import type MockAdapter from 'axios-mock-adapter';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { createAdminTopic } from '@/test/adminFixtures';
import { settleQueries } from '@/test/connectivity';
import { PLACES, TOPICS, toPlaceListItem, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';

const PREVIEW_URL = '/admin/topics/fairs/preview';
const BAR_TEXT = 'Preview, for editors only: Unreleased fairs';
const ADMIN_TOPIC = createAdminTopic('fairs', 'Unreleased fairs', { status: 'draft' });
const TOPIC = { ...TOPICS[0]!, id: 'fairs', title: 'Unreleased fairs', tourCount: 1 };
const PLACE = { ...PLACES[0]!, id: 'warehouse', topicId: 'fairs', title: 'Unreleased warehouse' };
const DRAFT_TOUR = { ...TOUR, id: 'fair-tour', topicId: 'fairs', title: 'Unreleased tour' };

function mockDraft(api: MockAdapter): void {
  api.onGet('/admin/topics').reply(200, [ADMIN_TOPIC]);
  api.onGet(`${PREVIEW_URL}/topics`).reply(200, [...TOPICS, TOPIC]);
  api.onGet(`${PREVIEW_URL}/places`).reply(200, [...PLACES, PLACE].map(toPlaceListItem));
  api.onGet(`${PREVIEW_URL}/places/${PLACE.id}`).reply(200, PLACE);
  api.onGet(`${PREVIEW_URL}/tours`).reply(200, [DRAFT_TOUR]);
}

async function openPreview() {
  const app = await renderAsRole('editor', '/admin/topics', mockDraft);
  await pressButton('Preview as a visitor');
  await screen.findByText(PLACE.title);
  return app;
}

describe('the preview', () => {
  it("shows the draft's topic page, marked as a preview", async () => {
    await openPreview();

    expect(screen.getByText(BAR_TEXT)).toBeOnTheScreen();
    expect(await screen.findByText(DRAFT_TOUR.title)).toBeOnTheScreen();
  });

  it('shows a tour that cannot be started yet', async () => {
    await openPreview();

    await pressButton(new RegExp(DRAFT_TOUR.title));

    expect(await screen.findByRole('button', { name: 'Start tour' })).toBeDisabled();
  });

  it.each([PLACE, DRAFT_TOUR])('writes nothing to the phone after $title', async ({ title }) => {
    const { adapters } = await renderAsRole('editor', '/admin/topics', mockDraft);
    const writeText = jest.spyOn(adapters.files, 'writeText');
    const setItem = jest.spyOn(adapters.keyValue, 'setItem');
    await pressButton('Preview as a visitor');

    await pressButton(new RegExp(title));
    await settleQueries();

    expect(JSON.stringify([writeText.mock.calls, setItem.mock.calls])).not.toMatch(/Unreleased/);
  });

  it('ends on the published topics', async () => {
    const { getPathname } = await openPreview();

    await pressButton('End the preview');

    await waitFor(() => expect(getPathname()).toBe('/topics'));
    expect(screen.queryByText(/Unreleased/)).toBeNull();
  });

  it('leaves nothing in memory after signing out', async () => {
    const { services } = await openPreview();

    await act(() => services.account.signOut());

    const queries = services.queryClient.getQueryCache().getAll();
    expect(JSON.stringify(queries.map(({ state }) => state.data))).not.toMatch(/Unreleased/);
    expect(screen.queryByText(BAR_TEXT)).toBeNull();
  });

  it('ends when the topic is published', async () => {
    const { api, services } = await openPreview();
    api.onGet('/admin/topics').reply(200, [{ ...ADMIN_TOPIC, status: 'published' }]);

    await act(() => services.queryClient.invalidateQueries());

    await waitFor(() => expect(screen.queryByText(BAR_TEXT)).not.toBeOnTheScreen());
  });
});

describe('a topic', () => {
  it('can be deleted while it has no places', async () => {
    const { api } = await renderAsRole('editor', '/admin/topics', (mock) =>
      mock.onGet('/admin/topics').reply(200, [{ ...ADMIN_TOPIC, categories: [] }]),
    );
    await pressButton('Delete topic');
    api.onDelete('/admin/topics/fairs').reply(204);
    api.onGet('/admin/topics').reply(200, []);

    await pressButton('Delete for good');

    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
    expect(api.history.delete).toHaveLength(1);
  });

  it('says that its name is taken', async () => {
    const { api } = await renderAsRole('editor', '/admin/topics/fairs', mockDraft);
    api.onPut().reply(409, createErrorBody('name_taken', { fields: [{ field: 'title' }] }));

    await pressButton('Save');

    expect(await screen.findByText(/Another topic already has this title/)).toBeOnTheScreen();
  });
});
