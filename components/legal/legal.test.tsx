import { screen } from 'expo-router/testing-library';

import { CITY } from '@/test/fixtures';
import { renderApp } from '@/test/renderApp';

test('the imprint names the configured operator', async () => {
  await renderApp('/legal/imprint');
  expect(await screen.findByText(String(CITY.operator.name))).toBeOnTheScreen();
});

test('the accessibility statement has a feedback address', async () => {
  await renderApp('/legal/accessibility');
  expect(await screen.findByRole('link', { name: String(CITY.operator.email) })).toBeOnTheScreen();
});

test('the privacy notice is readable without the server', async () => {
  await renderApp('/legal/privacy', { mockApi: (api) => api.onGet('/city').networkError() });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('heading', { name: 'The map from Yandex' })).toBeOnTheScreen();
});

test('an unknown document shows the not-found screen', async () => {
  await renderApp('/legal/constructor');
  expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
});

test('the credits name a package that only a dependency brings along, with its terms', async () => {
  await renderApp('/legal/credits');

  expect(screen.getByText(/^kdbush: Copyright/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission to use.* provided that/)).toBeOnTheScreen();
});
