import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createAuthoredTour, createFakeTourServer } from '@/test/fakeTourServer';
import { KAISERSAAL, REVOLUTION_TOPIC } from '@/test/fixtures';
import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';

const TOUR = createAuthoredTour({ stops: [] });

const renderPicker = (hiddenTopicIds: string[] = []) =>
  renderSignedIn(`/my-tours/${TOUR.id}/map`, createUser(), {
    mockApi: createFakeTourServer([TOUR]).mockApi,
    preferences: { hiddenTopicIds },
  });

test('opens a place and returns to its card', async () => {
  const { getPathname } = await renderPicker();
  await pressButton('Kaisersaal, 1848/49');

  await pressButton('Read more');
  expect(getPathname()).toBe(`/places/${KAISERSAAL.id}`);

  await act(async () => router.back());
  expect(screen.getByRole('heading', { name: KAISERSAAL.title })).toBeOnTheScreen();
});

test('applies the filter', async () => {
  await renderPicker([REVOLUTION_TOPIC.id]);
  await screen.findByRole('button', { name: 'Filter, 1 active' });
  expect(screen.queryByRole('button', { name: 'Kaisersaal, 1848/49' })).toBeNull();
});
