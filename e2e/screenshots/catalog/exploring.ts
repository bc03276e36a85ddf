import type { SampleContent } from '../sampleContent';
import { createListStates, createRecordStates } from './states';
import type { ActionContext, Screen } from './types';
import { openDuringTour } from './walking';

const OUTSIDE_CITY = { lat: 50.0, lon: 8.27 };
const SHOW_ALL_PATTERN = /^(Show all|Alle) \d/;
/** The label of an address's pin: its names, then the topic. */
const NAME_LIST_PATTERN = / (and|und) .*, NS/;

const getPersonPreviewPath = ({ person }: SampleContent) => `/?placeId=${person.id}`;
const getPreviewPath = ({ place }: SampleContent) => `/?placeId=${place.id}`;

export const createSearchAction =
  (text: string) =>
  async ({ page, press, t }: ActionContext) => {
    await press(t('search.label'));
    await page.getByRole('textbox').fill(text);
  };

const createRecentAdditions = ({ person, place }: SampleContent) => [
  {
    publishedAt: new Date().toISOString(),
    tour: null,
    placeIds: [place.id, person.id],
    topicIds: [place.topicId, person.topicId],
  },
];

export const EXPLORING_SCREENS: Screen[] = [
  // Welcome has no route: it covers the first screen that a new user opens.
  { name: 'welcome', route: '(main)/index', preferences: { hasSeenWelcome: false } },
  {
    name: 'map',
    route: '(main)/index',
    states: {
      ...createListStates('/places'),
      longest: { getPath: getPreviewPath, hasLongestContent: true },
      preview: { getPath: getPreviewPath },
      remembrance: { getPath: ({ sensitivePlace }) => `/?placeId=${sensitivePlace.id}` },
      person: { getPath: getPersonPreviewPath },
      address: { getPath: getPersonPreviewPath, act: ({ press }) => press(NAME_LIST_PATTERN) },
      historical: { getPath: ({ historicalMap }) => `/?historicalMapId=${historicalMap.id}` },
      filter: { act: ({ press, t }) => press(t('placeFilter.title')) },
      filtered: { preferences: { requiredFeatures: ['story', 'pictures'] } },
      'no-match': {
        async act({ page }) {
          for (const chip of await page.getByRole('checkbox').all()) await chip.click();
        },
      },
      layers: { act: ({ press, t }) => press(t('historicalMaps.title')) },
      denied: { location: 'denied', act: ({ press, t }) => press(t('map.nearMe')) },
      'no-consent': { preferences: { hasMapConsent: false } },
      'search-prompt': { act: createSearchAction('') },
      'search-results': { act: createSearchAction('Paul') },
      'search-people': { act: createSearchAction('Fischerfeldstraße') },
      'search-passages': { act: createSearchAction('Theresienstadt') },
      'search-all': {
        act: async (context) => {
          await createSearchAction('Frankfurter')(context);
          await context.page.getByRole('button', { name: SHOW_ALL_PATTERN }).click();
        },
      },
      'search-on-map': {
        act: async (context) => {
          await createSearchAction('Paul')(context);
          await context.press(context.t('search.showOnMap'));
        },
      },
      'search-near': {
        preferences: { hasMapConsent: false },
        act: async ({ page, press, t }) => {
          await press(t('search.placesLabel'));
          await page.getByRole('textbox').fill('Altstadt');
          await page.getByText(t('search.district'), { exact: true }).click();
        },
      },
      'search-empty': { act: createSearchAction('Xylophon') },
      'search-error': { stubs: { '/search': 500 }, act: createSearchAction('Paul') },
      'search-offline': { isOffline: true, act: createSearchAction('Paul') },
    },
  },
  {
    name: 'nearby',
    route: '(main)/nearby',
    states: {
      ...createListStates('/places'),
      denied: { location: 'denied' },
      'services-off': { location: 'services-off' },
      'no-fix': { location: null },
      filtered: { preferences: { requiredFeatures: ['story'] } },
      people: { act: ({ content, device }) => device.moveTo(content.person) },
      approximate: {
        async act({ device, page, t }) {
          await device.simulate({ accuracyM: 400 });
          await page.getByText(t('nearby.fix.approximate')).waitFor();
        },
      },
      'out-of-range': { location: OUTSIDE_CITY },
    },
  },
  {
    name: 'topics',
    route: '(main)/topics',
    states: {
      ...createListStates('/topics'),
      'added-places': {
        stubs: { '/recent-additions': createRecentAdditions },
        act: ({ press, t }) => press(t('topics.recent.places', { formattedCount: 2 })),
      },
    },
  },
  {
    name: 'topic',
    route: 'topics/[id]',
    getPath: ({ place }) => `/topics/${place.topicId}`,
    states: {
      ...createListStates('/topics'),
      remembrance: { getPath: ({ sensitivePlace }) => `/topics/${sensitivePlace.topicId}` },
    },
  },
  {
    name: 'place',
    route: 'places/[id]',
    getPath: ({ place }) => `/places/${place.id}`,
    states: {
      ...createRecordStates('/places/*'),
      remembrance: { getPath: ({ sensitivePlace }) => `/places/${sensitivePlace.id}` },
      'no-picture': { getPath: ({ placeWithoutPicture }) => `/places/${placeWithoutPicture.id}` },
      person: { getPath: ({ person }) => `/places/${person.id}` },
      glossary: {
        getPath: ({ person }) => `/places/${person.id}`,
        // The button of a person without an inscription or a fate has the second label.
        act: ({ page, t }) =>
          page
            .getByRole('button', { name: t('glossary.title') })
            .or(page.getByRole('button', { name: t('glossary.stolperstein.title') }))
            .click(),
      },
      'then-and-now': { getPath: ({ placeWithPair }) => `/places/${placeWithPair.id}` },
      'easy-language': { preferences: { isEasyLanguagePreferred: true } },
      'mini-player': openDuringTour(({ place }) => `/places/${place.id}`),
      correction: { act: ({ press, t }) => press(t('corrections.suggest')) },
      'correction-invalid': {
        async act({ press, t }) {
          await press(t('corrections.suggest'));
          await press(t('corrections.send'));
        },
      },
      'media-error': { stubs: { '/media/*': 500 } },
      scrolled: {
        act: ({ page, t }) => page.getByText(t('places.showOnMap')).scrollIntoViewIfNeeded(),
      },
      gallery: { act: ({ press, t }) => press(t('places.enlargePicture', { number: 1 })) },
    },
  },
  // The error boundary has no route. A place without its fields makes the screen throw.
  {
    name: 'crash',
    route: 'places/[id]',
    getPath: ({ place }) => `/places/${place.id}`,
    stubs: { '/places/*': {} },
    act: ({ page, t }) => page.getByRole('heading', { name: t('common.crashTitle') }).waitFor(),
  },
  { name: 'not-found', route: '+not-found', getPath: () => '/unknown' },
];
