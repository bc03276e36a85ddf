import { fireEvent, screen } from 'expo-router/testing-library';

import { createAdminTopic } from '@/test/adminFixtures';
import { KAISERSAAL } from '@/test/fixtures';
import { renderAsRole } from '@/test/renderSignedIn';
import type { Role } from '@/types/account';

test("the editor's list marks a place whose topic is a draft", async () => {
  await renderAsRole('editor', '/admin/places', (api) => {
    const items = [{ ...KAISERSAAL, status: 'published' }];
    api.onGet('/admin/places').reply(200, { items, nextCursor: null });
    const topic = createAdminTopic(KAISERSAAL.topicId, 'Fairs', { status: 'draft' });
    api.onGet('/admin/topics').reply(200, [topic]);
  });

  expect(await screen.findByText('Topic not published')).toBeOnTheScreen();
});

test("the editor's list searches on the server, and shows an empty state", async () => {
  await renderAsRole('editor', '/admin/places', (api) =>
    api.onGet('/admin/places').reply(({ params }) => {
      const items = params.q === 'none' ? [] : [{ ...KAISERSAAL, status: 'archived' }];
      return [200, { items, nextCursor: null }];
    }),
  );
  expect(await screen.findByText('Archived')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Title, address or ID'), 'none');

  expect(await screen.findByText('No place matches')).toBeOnTheScreen();
});

test.each<[Role, number]>([
  ['editor', 1],
  ['contributor', 0],
])('on a place, a signed-in %s sees %i Edit buttons', async (role, expectedCount) => {
  await renderAsRole(role, `/places/${KAISERSAAL.id}`);
  await screen.findByText(KAISERSAAL.body);

  expect(screen.queryAllByRole('button', { name: 'Edit place' })).toHaveLength(expectedCount);
});
