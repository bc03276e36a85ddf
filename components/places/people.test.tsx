import { act, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import { createPlace, createTour, KAISERSAAL, toPlaceListItem } from '@/test/fixtures';
import { PERSON } from '@/test/personFixtures';
import { pressButton, renderApp } from '@/test/renderApp';
import type { Place, PlaceListItem } from '@/types/api';
import { offsetCoordinate } from '@/utils/geometry';

const PERSON_PATH = `/places/${PERSON.id}`;

async function renderPerson(overrides: Partial<Place> = {}, places: PlaceListItem[] = []) {
  const app = await renderApp(PERSON_PATH, {
    mockApi(api) {
      api.onGet(PERSON_PATH).reply(200, { ...PERSON, ...overrides });
      api.onGet('/places').reply(200, places);
    },
  });
  await screen.findByRole('heading', { name: 'Anna Beispiel' });
  return app;
}

describe("a person's page", () => {
  test('leads with the birth name and the dates', async () => {
    await renderPerson();
    expect(screen.getByText('birth name Muster 17 August 1896 – May 1942')).toBeOnTheScreen();
  });

  test('never shows the period', async () => {
    await renderPerson({ address: null, isSensitive: false });
    expect(screen.queryByText(/1933/)).toBeNull();
  });

  test('labels an untranslated fate', async () => {
    await renderPerson();
    expect(screen.getByRole('heading', { name: 'Fate · in German' })).toBeOnTheScreen();
  });

  test('has no language label when there is no text to translate', async () => {
    await renderPerson({ contentLanguage: 'de' });
    expect(screen.queryByText('Full text in German only')).toBeNull();
  });

  test('names the source by its host', async () => {
    await renderPerson();
    expect(screen.getByRole('link', { name: 'Read more on example.org' })).toBeOnTheScreen();
  });

  test('opens another person of the address', async () => {
    const { getPathname } = await renderPerson();
    await pressButton(/Bernd Beispiel/);
    expect(getPathname()).toBe('/places/person-2');
  });

  test("explains the inscription's own terms first", async () => {
    await renderPerson();
    await pressButton('What the words mean');
    const texts = screen.getAllByText(/^(Flucht|Flucht in den Tod, Suizid|Other terms)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Flucht in den Tod, Suizid',
      'Other terms',
      'Flucht',
    ]);
  });

  test('has no glossary outside remembrance', async () => {
    await renderPerson({ isSensitive: false });
    expect(screen.queryByText('What the words mean')).toBeNull();
  });

  test('ends with the three nearest places that have a story', async () => {
    const features = { imageCount: 0, hasAudio: false, hasVideo: false, hasEasyLanguage: false };
    const places = [400, 10, 300, 100, 200].map((distanceM) => ({
      ...toPlaceListItem(createPlace({ id: `near-${distanceM}`, title: `Near ${distanceM}` })),
      ...offsetCoordinate(PERSON, distanceM, 0),
      features: { ...features, readingTimeMin: distanceM === 10 ? null : 2 },
    }));
    await renderPerson({}, places);
    const titles = (await screen.findAllByText(/^Near \d+/)).map(({ props }) => props.children);
    expect(titles).toEqual(['Near 100', 'Near 200', 'Near 300']);
  });

  test('is read aloud, with a German voice for the German parts', async () => {
    const { adapters } = await renderPerson();
    await pressButton('Listen');
    while (adapters.speech.isSpeaking()) {
      await adapters.speech.finishUtterance();
      await act(flushPromises);
    }
    expect(adapters.speech.utterances.map(({ language, text }) => `${language} ${text}`)).toEqual([
      'en Anna Beispiel, birth name Muster, born 17\u00a0August 1896, date of death May 1942.',
      'en Fate:',
      'de 1942 Suizid',
      'en The inscription reads:',
      'de Hier Wohnte Anna Beispiel Geburtsname Muster Jahrgang 1896 Flucht In Den Tod',
    ]);
  });
});

describe('a tour stop at an address with several people', () => {
  const recordedTour = createTour([PERSON, KAISERSAAL]);
  const stops = recordedTour.stops.map((stop) => ({ ...stop, audio: null, transcript: null }));
  const tour = { ...recordedTour, stops };
  const renderTour = () =>
    renderApp(`/tours/${tour.id}`, {
      mockApi: (api) => api.onGet(`/tours/${tour.id}`).reply(200, tour),
    });

  test('names them all in the stop list', async () => {
    await renderTour();
    expect(await screen.findByText(/Bernd Beispiel and Clara Beispiel/)).toBeOnTheScreen();
  });

  test('speaks all their names', async () => {
    const { services } = await renderTour();
    await act(() => services.tourRun.start(tour));
    await act(async () => services.tourRun.togglePlayback());
    const passages = services.narration.store.getState().item?.passages ?? [];
    expect(passages.slice(-3).map(({ text }) => text)).toEqual([
      'Also remembered at this address:',
      'Bernd Beispiel, born 1893.',
      'Clara Beispiel, 1924 to 1942.',
    ]);
  });
});
