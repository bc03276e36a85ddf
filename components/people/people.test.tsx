import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { Schemas } from '@/types/api';

const EDITOR = createUser('editor');
const BARRED_EDUCATOR = createUser('educator', { isPublishingBarred: true });

function renderAdmin(path: string, changes: Schemas['Change'][] = []) {
  return renderSignedIn(path, EDITOR, {
    mockApi(api) {
      api.onGet('/admin/people').reply(200, [EDITOR, BARRED_EDUCATOR]);
      api.onGet('/admin/changes').reply(200, { items: changes, nextCursor: null });
    },
  });
}

it('lists a person as soon as they have a role', async () => {
  const contributor = createUser('contributor');
  const { api } = await renderAdmin('/admin/people');
  api
    .onPost('/admin/people/grant', { email: contributor.email, role: 'contributor' })
    .reply(200, contributor);

  await pressButton('Add a person');
  fireEvent.changeText(screen.getByLabelText('Email address'), contributor.email);
  await pressButton('Grant role');

  expect(await screen.findByRole('button', { name: contributor.email })).toBeOnTheScreen();
});

it('asks before an editor resigns, and explains why the only one cannot', async () => {
  const { api } = await renderAdmin('/admin/people');
  api.onPost('/admin/people/revoke').reply(409, createErrorBody('last_editor'));

  await pressButton(/editor@example.org/);
  fireEvent.press(screen.getByRole('switch', { name: /^Editor/ }));
  expect(api.history.post).toEqual([]);
  await pressButton('Give up the role');

  expect(await screen.findByText(/needs at least one editor/)).toBeOnTheScreen();
});

it('lifts a publishing bar', async () => {
  const { api } = await renderAdmin('/admin/people');
  api.onDelete(`/admin/people/${BARRED_EDUCATOR.id}/publishing-bar`).reply(204);

  await pressButton(BARRED_EDUCATOR.email);
  await pressButton('Allow publishing again');

  await waitFor(() => expect(screen.queryByText('This account cannot publish tours.')).toBeNull());
});

it('names the author of a change by address when they have no display name', async () => {
  await renderAdmin('/admin/changes', [
    {
      id: 1,
      actorId: EDITOR.id,
      actorName: null,
      action: 'approved',
      subjectType: 'place',
      subjectId: 'place-id',
      subjectTitle: 'Steinernes Haus',
      createdAt: '2026-05-18T12:00:00.000Z',
    },
  ]);

  expect(await screen.findByText('Steinernes Haus')).toBeOnTheScreen();
  expect(await screen.findByText(`18 May 2026 · ${EDITOR.email}`)).toBeOnTheScreen();
});

it('explains an empty change history', async () => {
  await renderAdmin('/admin/changes');
  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
