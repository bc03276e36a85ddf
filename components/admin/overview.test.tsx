import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { createEditablePlace } from '@/test/placeEditingFixtures';
import { pressButton } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import type { Schemas } from '@/types/api';

const OVERVIEW: Schemas['Overview'] = {
  pendingCounts: { proposals: 3, corrections: 2, reportedTours: 0 },
  gapCounts: { english: 268, englishFate: 1500, credit: 4, description: 31, position: 12 },
  collectionCounts: { places: 2728, topics: 2, draftTopics: 1, tours: 8, historicalMaps: 2 },
  isDigestEnabled: true,
};

const renderOverview = (path = '/admin') =>
  renderAsRole('editor', path, (api) => api.onGet('/admin/overview').reply(200, OVERVIEW));

it('shows the count of pending items under Account', async () => {
  await renderOverview('/account');

  const row = await screen.findByRole('button', { name: /^Manage content/ });
  expect(await within(row).findByText('5')).toBeOnTheScreen();
});

it('opens the places with a gap from its count', async () => {
  const { api } = await renderOverview();
  await screen.findByText('4');

  await pressButton(/^Pictures without a credit/);

  await waitFor(() =>
    expect(api.history.get.find(({ url }) => url === '/admin/places')?.params.gap).toBe('credit'),
  );
});

it('turns the daily email off', async () => {
  const { api } = await renderOverview();
  const digestSwitch = await screen.findByRole('switch', { checked: true });
  api.onPut('/me/digest', { isDigestEnabled: false }).reply(204);
  api.onGet('/admin/overview').reply(200, { ...OVERVIEW, isDigestEnabled: false });

  fireEvent.press(digestSwitch);

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(api.history.put).toHaveLength(1);
});

it('confirms a position that an import derived from the address', async () => {
  const place = createEditablePlace({ isGeocoded: true });
  const url = `/admin/places/${place.id}`;
  const { api } = await renderAsRole('editor', url, (mock) => {
    mock.onGet('/admin/topics').reply(200, []);
    mock.onGet(url).reply(200, place);
  });
  await screen.findByText('The position is right');
  const confirmedPlace = { ...place, isGeocoded: false, revision: place.revision + 1 };
  api.onPost(`${url}/confirm-position`).reply(200, confirmedPlace);
  api.onGet(url).reply(200, confirmedPlace);

  await pressButton('The position is right');

  await waitFor(() => expect(screen.queryByText('The position is right')).not.toBeOnTheScreen());
  expect(api.history.post).toHaveLength(1);
});
