import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getTheme } from '@/config/theme';
import { API_BASE_URL } from '@/test/createTestServices';
import { createMedia, PAULSKIRCHE, SYNAGOGUE, TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import type { Place } from '@/types/api';

const PLACE_PATH = `/places/${PAULSKIRCHE.id}`;
const IMAGES = [
  createMedia({ id: 'image-1', caption: 'The assembly', year: 1848, credit: 'Public domain' }),
  createMedia({ id: 'image-2', caption: 'The tower' }),
];

async function renderPlace(overrides: Partial<Place> = {}) {
  const app = await renderApp(PLACE_PATH, {
    mockApi: (api) => api.onGet(PLACE_PATH).reply(200, { ...PAULSKIRCHE, ...overrides }),
  });
  await screen.findByRole('heading', { name: PAULSKIRCHE.title });
  return app;
}

describe('content', () => {
  test('a picture shows its caption, year and credit', async () => {
    await renderPlace({ media: IMAGES });
    expect(screen.getByText('1 / 2 · The assembly · 1848 · Public domain')).toBeOnTheScreen();
  });

  test('the gallery can be stepped through without swiping', async () => {
    await renderPlace({ media: IMAGES });
    await pressButton('Next picture');
    expect(screen.getByText('2 / 2 · The tower')).toBeOnTheScreen();
  });

  test('a linked tour opens', async () => {
    const { getPathname } = await renderPlace({ tours: [{ ...TOUR, stopNumber: 2 }] });
    await pressButton(/Stop 2 of 3/);
    expect(getPathname()).toBe(`/tours/${TOUR.id}`);
  });

  test('text in the other language is labelled', async () => {
    await renderPlace({ contentLanguage: 'de' });
    expect(screen.getByText('Full text in German only')).toBeOnTheScreen();
  });

  test('the period of a sensitive place is labelled, so it cannot be read as life dates', async () => {
    await renderApp(`/places/${SYNAGOGUE.id}`);
    expect(await screen.findByText(/1882–1938/)).toHaveTextContent('Period: 1882–1938');
  });

  test('a sensitive place has the remembrance line and colour', async () => {
    await renderApp(`/places/${SYNAGOGUE.id}`);
    expect(await screen.findByText('This is a place of remembrance.')).toBeOnTheScreen();
    expect(await screen.findByText('NS era · The persecuted')).toHaveStyle({
      color: getTheme('dark').colors.remembrance,
    });
  });
});

describe('playback', () => {
  const video = createMedia({ id: 'video-1', kind: 'video' });

  test('a clip does not load before Play is pressed', async () => {
    await renderPlace({ media: [video] });
    expect(screen.queryByTestId('video')).toBeNull();
  });

  test('a failed clip can be retried', async () => {
    await renderPlace({ media: [video] });
    await pressButton('Play the clip');
    fireEvent(screen.getByTestId('video'), 'error');
    await pressButton('Retry');
    expect(screen.getByTestId('video')).toHaveProp('uri', `${API_BASE_URL}${video.url}`);
  });

  test('a voice that starts interrupts a clip', async () => {
    await renderPlace({ media: [video] });
    await pressButton('Play the clip');
    await pressButton('Listen');
    expect(screen.getByTestId('video')).toHaveProp('isInterrupted', true);
  });

  test('a clip that continues through its own controls stops the voice', async () => {
    const { adapters } = await renderPlace({ media: [video] });
    await pressButton('Play the clip');
    await pressButton('Listen');
    fireEvent(screen.getByTestId('video'), 'playingChange', true);
    expect(adapters.speech.isSpeaking()).toBe(false);
  });

  test('a second clip interrupts the first', async () => {
    await renderPlace({ media: [video, createMedia({ id: 'video-2', kind: 'video' })] });
    for (const button of screen.getAllByRole('button', { name: 'Play the clip' })) {
      fireEvent.press(button);
    }
    const views = screen.getAllByTestId('video');
    expect(views.map(({ props }) => props.isInterrupted)).toEqual([true, false]);
  });

  test('a clip no longer blocks directions once the visitor has left the place', async () => {
    const { services } = await renderPlace({ media: [video] });
    await pressButton('Play the clip');
    await pressButton('Back');
    expect(services.narration.clips.store.getState().playingClipId).toBeNull();
  });

  test('a recording plays through the audio adapter', async () => {
    const audio = createMedia({ id: 'audio-1', kind: 'audio', caption: 'The bells' });
    const { adapters } = await renderPlace({ media: [audio] });
    await pressButton('Play: The bells');
    expect(adapters.audio.playedTracks).toMatchObject([{ uri: `${API_BASE_URL}${audio.url}` }]);
  });

  test("a running tour's audio can be paused", async () => {
    const { services } = await renderPlace();
    await act(() => services.tourRun.start(TOUR));
    await pressButton('Play');
    await pressButton('Pause');
    expect(services.narration.store.getState().status).toBe('paused');
  });

  test('read-aloud uses the voice of the content language', async () => {
    const { adapters } = await renderPlace({ contentLanguage: 'de' });
    await pressButton('Listen');
    expect(adapters.speech.utterances[0]).toMatchObject({ language: 'de' });
  });

  test('read-aloud stops when the visitor leaves the place', async () => {
    const { adapters } = await renderPlace();
    await pressButton('Listen');
    await pressButton('Back');
    expect(adapters.speech.isSpeaking()).toBe(false);
  });
});

describe('states', () => {
  test('a failed request can be retried', async () => {
    const { api } = await renderApp(PLACE_PATH, {
      mockApi: (mock) => mock.onGet(PLACE_PATH).networkError(),
    });
    api.onGet(PLACE_PATH).reply(200, PAULSKIRCHE);
    await pressButton('Retry');
    expect(await screen.findByRole('heading', { name: PAULSKIRCHE.title })).toBeOnTheScreen();
  });

  test('a failed refresh keeps the place on screen', async () => {
    const { api, services } = await renderPlace();
    api.onGet(PLACE_PATH).networkError();
    await act(() => services.queryClient.refetchQueries());
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(screen.getByRole('heading', { name: PAULSKIRCHE.title })).toBeOnTheScreen();
  });

  test('a withdrawn place replaces its cached content', async () => {
    const { api, services } = await renderPlace();
    api.onGet(PLACE_PATH).reply(404, createErrorBody('place_not_found'));
    await act(() => services.queryClient.refetchQueries());
    expect(await screen.findByText('Place not found')).toBeOnTheScreen();
  });

  test('a link with a malformed ID shows "Place not found"', async () => {
    await renderApp('/places/x', {
      mockApi: (api) => api.onGet('/places/x').reply(400, createErrorBody('validation_failed')),
    });
    expect(await screen.findByText('Place not found')).toBeOnTheScreen();
  });

  test('Back after a cold deep link opens the map', async () => {
    const { getPathname } = await renderPlace();
    await pressButton('Back');
    expect(getPathname()).toBe('/');
  });
});
