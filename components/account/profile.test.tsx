import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const EDUCATOR = createUser();

async function saveName(name: string) {
  await pressButton(/Add your name/);
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  await pressButton('Save');
}

it('shows an educator their role, no derived name and no museum tools', async () => {
  await renderSignedIn('/account', EDUCATOR);

  expect(screen.getByText('Educator')).toBeOnTheScreen();
  expect(screen.getByText('Add your name')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Museum' })).toBeNull();
});

it('picks up a role that was granted since the sign-in', async () => {
  await renderSignedIn('/account', EDUCATOR, {
    mockApi: (api) => api.onGet('/me').reply(200, { ...EDUCATOR, roles: ['editor', 'educator'] }),
  });

  expect(await screen.findByText('Educator · Editor')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Museum' })).toBeOnTheScreen();
});

it('shows a saved display name', async () => {
  const { api } = await renderSignedIn('/account', EDUCATOR);
  api
    .onPatch('/me', { displayName: 'Ms Roth' })
    .reply(200, { ...EDUCATOR, displayName: 'Ms Roth' });
  await saveName('Ms Roth');

  expect(await screen.findByText('Ms Roth')).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  const { api } = await renderSignedIn('/account', EDUCATOR);
  api.onPatch('/me').networkError();
  await saveName('Ms Roth');

  expect(await screen.findByText(/server is not answering/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ms Roth')).toBeOnTheScreen();
});

it('keeps the profile and asks for a new sign-in after a 401', async () => {
  await renderSignedIn('/account', EDUCATOR, {
    mockApi: (api) => api.onGet('/me').reply(401, createErrorBody('unauthenticated')),
  });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  expect(screen.getByText(EDUCATOR.email)).toBeOnTheScreen();
});

it('offers sign-in after signing out', async () => {
  await renderSignedIn('/account', EDUCATOR);
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(EDUCATOR.email)).toBeNull();
});
