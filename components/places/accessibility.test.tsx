import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Preferences } from '@/store/preferencesStore';
import { createMedia, createTour, HAUPTWACHE, PAULSKIRCHE } from '@/test/fixtures';
import { pressButton, renderApp } from '@/test/renderApp';
import type { Place } from '@/types/api';

const EASY_TEXT = 'Das ist die Pauls·kirche.\nSie ist alt.';
const PLACE: Place = {
  ...PAULSKIRCHE,
  easyLanguageBody: EASY_TEXT,
  media: [
    createMedia({ id: 'old', year: 1848, altText: 'A church among gabled houses' }),
    createMedia({ id: 'new', altText: 'A church among towers' }),
  ],
};
const PAIR = { thenAndNow: { thenMediaId: 'old', nowMediaId: 'new' } };
const PREFERRED = { isEasyLanguagePreferred: true };

async function renderPlace(overrides: Partial<Place>, preferences: Partial<Preferences> = {}) {
  const path = `/places/${PLACE.id}`;
  const app = await renderApp(path, {
    preferences,
    mockApi: (api) => api.onGet(path).reply(200, { ...PLACE, ...overrides }),
  });
  await screen.findByRole('heading', { name: PLACE.title });
  return app;
}

describe('pictures', () => {
  test.each([
    ['a gallery', {}],
    ['a pair', PAIR],
  ])('of %s are described to screen readers', async (_name, overrides) => {
    await renderPlace(overrides);
    expect(screen.getAllByLabelText(/^A church among/)).toHaveLength(2);
  });

  test.each([
    ['1848', 400],
    ['Today', 0],
  ])('the button "%s" moves the divider to %i', async (label, width) => {
    await renderPlace(PAIR);
    const nativeEvent = { layout: { width: 400 } };
    fireEvent(screen.getByTestId('image-comparison'), 'layout', { nativeEvent });
    await pressButton(`Show the whole picture: ${label}`);
    await act(() => jest.advanceTimersByTimeAsync(50));
    expect(getAnimatedStyle(screen.getByTestId('then-clip'))).toMatchObject({ width });
  });
});

describe('a word that is longer than a line', () => {
  const body = 'Der Nationalversammlungsabgeordnetenausschuss tagte.';

  test('is hyphenated on screen, but not for screen readers', async () => {
    await renderPlace({ body });
    expect(screen.getByLabelText(body)).toHaveTextContent(/National\u00ADversamm/);
  });

  test('is copied without soft hyphens', async () => {
    const { adapters } = await renderPlace({ body });
    fireEvent(screen.getByLabelText(body), 'longPress');
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(body);
  });
});

describe('easy language', () => {
  test('replaces the text on request, with its line breaks', async () => {
    await renderPlace({});
    fireEvent.press(screen.getByRole('radio', { name: 'Easy German' }));
    expect(screen.getByText(EASY_TEXT, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('is read aloud in German when it is the default', async () => {
    const { adapters } = await renderPlace({}, PREFERRED);
    await pressButton('Listen');
    expect(adapters.speech.utterances).toEqual([
      { text: 'Das ist die Paulskirche.', language: 'de' },
    ]);
  });

  test('stops being read when the reader returns to the standard text', async () => {
    const { adapters } = await renderPlace({}, PREFERRED);
    await pressButton('Listen');
    fireEvent.press(screen.getByRole('radio', { name: 'Standard' }));
    expect(adapters.speech.isSpeaking()).toBe(false);
  });

  test('leaves the standard text where a place has no easy one', async () => {
    await renderPlace({ easyLanguageBody: null }, PREFERRED);
    expect(screen.getByText(PLACE.body)).toBeOnTheScreen();
  });

  test("replaces a tour stop's recording when it is the default", async () => {
    const { adapters, api, services } = await renderPlace({}, PREFERRED);
    const tour = createTour([PLACE, HAUPTWACHE]);
    api.onGet(`/tours/${tour.id}`).reply(200, tour);
    await act(() => services.tourRun.start(tour));
    await pressButton('Play');
    expect(adapters.audio.playedTracks).toEqual([]);
    expect(adapters.speech.utterances.at(-1)?.text).toBe('Das ist die Paulskirche.');
  });
});
