import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const EDITOR = createUser('editor');
const BANNED_EDUCATOR = createUser('educator', { isPublishingBarred: true });

function renderUserList() {
  return renderSignedIn('/admin/people', EDITOR, {
    mockApi(api) {
      api.onGet('/admin/people').reply(200, [EDITOR, BANNED_EDUCATOR]);
    },
  });
}

it('lists a user as soon as they have a role', async () => {
  const contributor = createUser('contributor');
  const { api } = await renderUserList();
  api
    .onPost('/admin/people/grant', { email: contributor.email, role: 'contributor' })
    .reply(200, contributor);

  await pressButton('Add a person');
  fireEvent.changeText(screen.getByLabelText('Email address'), contributor.email);
  await pressButton('Grant role');

  expect(await screen.findByRole('button', { name: contributor.email })).toBeOnTheScreen();
});

it('asks before an editor resigns, and explains why the only one cannot', async () => {
  const { api } = await renderUserList();
  api.onPost('/admin/people/revoke').reply(409, createErrorBody('last_editor'));

  await pressButton(/editor@example.org/);
  fireEvent.press(screen.getByRole('switch', { name: /^Editor/ }));
  expect(api.history.post).toEqual([]);
  await pressButton('Give up the role');

  expect(await screen.findByText(/needs at least one editor/)).toBeOnTheScreen();
});

it('shows the role that an unanswered request has granted', async () => {
  const { api } = await renderUserList();
  await pressButton(BANNED_EDUCATOR.email);
  const roles = [...BANNED_EDUCATOR.roles, 'contributor'];
  api.onPost('/admin/people/grant').timeout();
  api.onGet('/admin/people').reply(200, [EDITOR, { ...BANNED_EDUCATOR, roles }]);

  fireEvent.press(screen.getByRole('switch', { name: /^Contributor/ }));

  expect(await screen.findByText(/may have gone through/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: /^Contributor/ })).toBeChecked());
});

it('removes a publishing ban', async () => {
  const { api } = await renderUserList();
  api.onDelete(`/admin/people/${BANNED_EDUCATOR.id}/publishing-bar`).reply(204);

  await pressButton(BANNED_EDUCATOR.email);
  await pressButton('Allow publishing again');

  await waitFor(() =>
    expect(screen.queryByText('This account cannot publish tours.')).not.toBeOnTheScreen(),
  );
});
