import { fireEvent, screen } from 'expo-router/testing-library';

import { PAULSKIRCHE } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';

const renderFirstStart = (path = '/') =>
  renderApp(path, { preferences: { hasSeenWelcome: false, hasMapConsent: false } });

test.each([
  ['Continue with the map', true],
  ['Continue without the map', false],
])('"%s" sets hasMapConsent to %s', async (label, hasMapConsent) => {
  const { services } = await renderFirstStart();
  await pressButton(label);
  expect(services.preferencesStore.getState()).toMatchObject({
    hasSeenWelcome: true,
    hasMapConsent,
  });
});

test("the city's name comes from the server", async () => {
  await renderFirstStart();
  expect(await screen.findByText('Stadtspur · Frankfurt am Main')).toBeOnTheScreen();
});

test('the privacy notice opens before any consent', async () => {
  await renderFirstStart();
  fireEvent.press(screen.getByRole('link', { name: 'Privacy notice' }));
  expect(await screen.findByText('Example Museum')).toBeOnTheScreen();
});

test('the language can be switched', async () => {
  await renderFirstStart();
  await pressButton('Deutsch');
  expect(screen.getByRole('button', { name: 'Weiter mit Karte' })).toBeOnTheScreen();
});

test('a deep link continues after Welcome', async () => {
  await renderFirstStart(`/places/${PAULSKIRCHE.id}`);
  await pressButton('Continue without the map');
  expect(await screen.findByRole('heading', { name: PAULSKIRCHE.title })).toBeOnTheScreen();
});
