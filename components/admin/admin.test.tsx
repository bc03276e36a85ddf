import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createAdminTopic } from '@/test/adminFixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { createPickedImage } from '@/test/placeEditingFixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import { createUser } from '@/test/signedIn';
import type { AdminHistoricalMap } from '@/types/admin';

const REVOLUTION = createAdminTopic('revolution', 'Revolution');
const FAIRS = createAdminTopic('fairs', 'Trade fairs', { status: 'draft' });
const MAP: AdminHistoricalMap = {
  id: 'plan',
  title: { de: null, en: 'City plan' },
  year: 1770,
  credit: 'City archive',
  creditEn: null,
  hasScan: false,
  thumbnailUrl: '/thumbnail.jpg',
  tileUrlTemplate: '/{z}/{x}/{y}.png',
  bounds: [8.6, 50.1, 8.7, 50.2],
  minZoom: 12,
  maxZoom: 18,
  isHidden: false,
  revision: 1,
  lastMutationId: null,
};

function renderAdmin(path: string) {
  return renderSignedIn(path, createUser('editor'), {
    mockApi(api) {
      api.onGet('/admin/topics').reply(200, [REVOLUTION, FAIRS]);
      api.onGet('/admin/historical-maps').reply(200, [MAP]);
      api.onGet('/admin/map-scans').reply(200, []);
    },
  });
}

describe('the topic list', () => {
  it('restores the order when the server refuses a move', async () => {
    const { api } = await renderAdmin('/admin/topics');
    api.onPut('/admin/topic-order').reply(409, createErrorBody('revision_conflict'));

    await pressButton('Move up: Trade fairs');

    expect(listRequestBodies(api.history.put)).toEqual([{ topicIds: ['fairs', 'revolution'] }]);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Move up: Revolution' })).toBeDisabled(),
    );
  });
});

describe('the topic form', () => {
  it('marks a missing title and category name, and sends nothing', async () => {
    const { api } = await renderAdmin('/admin/topics/new');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title in at least one language.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a name in at least one language.')).toBeOnTheScreen();
    expect(api.history.put).toEqual([]);
  });

  it('retries a failed save with the same mutation and without a second upload', async () => {
    const { api, adapters, getPathname } = await renderAdmin('/admin/topics');
    await pressButton(/^Revolution/);
    adapters.pickers.pickImages.mockResolvedValue([createPickedImage('a.jpg')]);
    api.onPost('/media').reply(201, { id: 'cover-1' });
    api.onPut().networkErrorOnce().onPut().reply(200, REVOLUTION);

    await pressButton('Add a picture');
    await typeText('Credit', 'City archive');
    await pressButton('Save');
    await screen.findByText(/server is not answering/);
    await pressButton('Save');

    await waitFor(() => expect(getPathname()).toBe('/admin/topics'));
    const [firstBody, secondBody] = listRequestBodies(api.history.put);
    expect(firstBody).toMatchObject({ cover: { id: 'cover-1' }, revision: 3 });
    expect(secondBody).toEqual(firstBody);
    expect(api.history.post).toHaveLength(1);
  });

  it('offers to remove only a category without places', async () => {
    await renderAdmin('/admin/topics/revolution');

    expect(await screen.findByText('12 places, so it cannot be removed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove: Category 1' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Remove: Category 2' })).toBeOnTheScreen();
  });

  it('explains what unpublishing hides', async () => {
    await renderAdmin('/admin/topics/revolution');

    fireEvent.press(await screen.findByRole('switch', { name: /^Published/ }));

    expect(
      await screen.findByText(/hides this topic from visitors \(12 places\)/),
    ).toBeOnTheScreen();
  });

  it('asks before it drops typed text', async () => {
    const { getPathname } = await renderAdmin('/admin/topics');
    await pressButton('New topic');
    await typeText('Title (English)', 'Bridges');

    await pressButton('Close');
    expect(getPathname()).toBe('/admin/topics/new');
    await pressButton('Discard changes');

    expect(getPathname()).toBe('/admin/topics');
  });

  it('saves an edit after a lost response without a conflict', async () => {
    const { api } = await renderAdmin('/admin/topics/revolution');
    api.onPut().timeoutOnce().onPut().reply(200, REVOLUTION);
    await pressButton('Save');
    const [{ mutationId }] = listRequestBodies(api.history.put);
    api
      .onGet('/admin/topics')
      .reply(200, [{ ...REVOLUTION, revision: 4, lastMutationId: mutationId }]);
    await typeText('Title (English)', 'My title');

    await pressButton('Save');

    expect(listRequestBodies(api.history.put)[1]).toMatchObject({ revision: 4 });
  });

  describe('after a conflict', () => {
    async function causeConflict() {
      const { api } = await renderAdmin('/admin/topics/revolution');
      await typeText('Title (English)', 'My title');
      const otherVersion = createAdminTopic('revolution', 'Other title', {
        revision: 4,
        status: 'draft',
      });
      api.onGet('/admin/topics').reply(200, [otherVersion]);
      api.onPut().reply(409, createErrorBody('revision_conflict', { currentRevision: 4 }));
      await pressButton('Save');
      return api;
    }

    it('loads the other version on request', async () => {
      await causeConflict();

      await pressButton('Discard my changes');

      expect(await screen.findByDisplayValue('Other title')).toBeOnTheScreen();
    });

    it('keeps the topic hidden that the other editor has hidden', async () => {
      const api = await causeConflict();

      await pressButton('Apply my changes');
      await pressButton('Save');

      expect(listRequestBodies(api.history.put)[1]).toMatchObject({
        title: { en: 'My title' },
        status: 'draft',
        revision: 4,
      });
    });

    it('still asks before it drops the merged changes', async () => {
      await causeConflict();
      await pressButton('Apply my changes');

      await pressButton('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
});

describe('historical maps', () => {
  it('shows a map as hidden after the save', async () => {
    const { api } = await renderAdmin('/admin/historical-maps');
    await pressButton(/City plan/);
    fireEvent.press(await screen.findByRole('switch', { name: /^Visible/ }));
    api.onPut('/admin/historical-maps/plan').reply(200, {});
    api.onGet('/admin/historical-maps').reply(200, [{ ...MAP, isHidden: true }]);

    await pressButton('Save');

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
    expect(listRequestBodies(api.history.put)).toMatchObject([
      { isHidden: true, credit: 'City archive' },
    ]);
  });

  it('requires a credit', async () => {
    await renderAdmin('/admin/historical-maps/plan');
    await typeText('Credit', ' ');

    await pressButton('Save');

    expect(await screen.findByText('Say where the map comes from.')).toBeOnTheScreen();
  });
});
