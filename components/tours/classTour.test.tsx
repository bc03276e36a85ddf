import { act, fireEvent, screen } from 'expo-router/testing-library';

import { restartOffline } from '@/test/connectivity';
import type { TestServiceOptions } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { HAUPTWACHE, KAISERSAAL, TOUR } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';

async function chooseLastStop() {
  await pressButton(/Start at another stop/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Stop 3/ }));
  await pressButton('Start at stop 3');
}

async function startAtLastStop(options?: TestServiceOptions) {
  const app = await renderApp(`/tours/${TOUR.id}`, options);
  await chooseLastStop();
  return app;
}

describe('a tour that is started at its last stop', () => {
  test('leads on to the first stop, also after a restart', async () => {
    const { adapters } = await startAtLastStop();
    await act(() => adapters.location.emitFix(HAUPTWACHE));

    await restartOffline(`/tours/${TOUR.id}`, adapters);
    await pressButton(/Resume/);

    expect(screen.getByText(/^Stop 3 of 3/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: `Navigate to ${KAISERSAAL.title}` }),
    ).toBeOnTheScreen();
  });

  test('goes round with Next, without a location', async () => {
    const adapters = createFakeAdapters();
    adapters.location.state.permission = 'denied';
    await startAtLastStop({ adapters });

    await pressButton('Next stop');

    expect(screen.getByText(/^Stop 1 of 3/)).toBeOnTheScreen();
  });

  test('asks before it clears earlier progress', async () => {
    await renderApp(`/tours/${TOUR.id}`);
    await pressButton(/Start tour/);
    await pressButton(/^Minimi/);

    await chooseLastStop();
    await pressButton('Clear and start again');

    expect(screen.getByText(/^Stop 3 of 3/)).toBeOnTheScreen();
  });
});

test('a long note opens in full before the start', async () => {
  const note = 'Look at the windows. '.repeat(90).trim();
  const stops = TOUR.stops.map((stop, index) => (index === 0 ? { ...stop, note } : stop));
  await renderApp(`/tours/${TOUR.id}`, {
    mockApi: (api) => api.onGet(`/tours/${TOUR.id}`).reply(200, { ...TOUR, stops }),
  });

  await pressButton('Read the whole note');

  expect(screen.getByText(note).props.numberOfLines).toBeUndefined();
});
