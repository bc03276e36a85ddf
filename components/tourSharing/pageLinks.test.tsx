import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createAuthoredTour, createFakeTourServer } from '@/test/fakeTourServer';
import { PAULSKIRCHE, TOUR } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';

const TOUR_UUID = '05534346-a510-479b-948e-27b31c101baf';

test.each([
  [`/p/${PAULSKIRCHE.id}?language=de`, `/places/${PAULSKIRCHE.id}`],
  [`/t/${TOUR_UUID}`, `/tours/${TOUR_UUID}`],
  ['/t/k7m2qx', `/tours/${TOUR.id}`],
])('the link %s opens %s', async (path, expectedPath) => {
  const { getPathname } = await renderApp(path, {
    mockApi: (api) => api.onGet('/tours/code/K7M2QX').reply(200, { ...TOUR, code: 'K7M2QX' }),
  });

  await waitFor(() => expect(getPathname()).toBe(expectedPath));
});

test.each([
  [`/places/${PAULSKIRCHE.id}`, `/p/${PAULSKIRCHE.id}`],
  [`/tours/${TOUR.id}`, `/t/${TOUR.id}`],
])('Share on %s sends the address of %s', async (path, expectedPath) => {
  const { adapters } = await renderApp(path);

  await pressButton('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(new RegExp(`\nhttps?://[^/]+${expectedPath}$`)),
  );
});

test("the code screen opens the worksheet in the tour's language", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const tour = createAuthoredTour({ status: 'published', code: 'K7M2QX' });
  await renderAsRole('educator', `/my-tours/${tour.id}/code`, createFakeTourServer([tour]).mockApi);

  fireEvent.press(await screen.findByRole('link', { name: /Print the worksheet/ }));

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/worksheets\/K7M2QX\?language=en$/));
});
