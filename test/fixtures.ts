import { LIMITS } from '@/server/src/limits';
import type { City, Media, Place, PlaceListItem, Topic, Tour, TourStop } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

export const CITY_CENTER: Coordinate = { lat: 50.1106, lon: 8.6821 };

export const CITY: City = {
  name: 'Frankfurt am Main',
  bounds: [8.47, 50.01, 8.81, 50.23],
  center: CITY_CENTER,
  walkingSpeedKmh: 4.5,
  minutesPerStop: 5,
  operator: { name: 'Example Museum', address: 'Example Street 1', email: 'museum@example.org' },
  publicUrl: 'https://api.example.org',
  limits: LIMITS,
};

function createTopic(key: string, overrides: Pick<Topic, 'title' | 'categories'> & Partial<Topic>) {
  const toMarkerUri = (name: string) => `data:image/png;base64,${key}-${name}`;
  const clusterLabels = '2 3 4 5 6 7 8 9 10+ 25+ 50+ 100+ 250+ 500+'.split(' ');
  return {
    id: `topic-${key}`,
    key,
    shortTitle: overrides.title,
    intro: `Introduction to ${overrides.title}.`,
    easyLanguageIntro: null,
    contentLanguage: 'en',
    color: '#B23A2E',
    icon: 'flag',
    periodStart: 1848,
    periodEnd: 1849,
    cover: null,
    placeCount: 3,
    tourCount: 1,
    markers: {
      pin: toMarkerUri('pin'),
      selectedPin: toMarkerUri('selected'),
      selectedSensitivePin: toMarkerUri('selected-sensitive'),
      clusters: Object.fromEntries(clusterLabels.map((label) => [label, toMarkerUri(label)])),
    },
    ...overrides,
  } satisfies Topic;
}

export const REVOLUTION_TOPIC: Topic = createTopic('revolution', {
  title: 'Revolution 1848/49',
  shortTitle: '1848/49',
  categories: [
    { key: 'theatres', name: 'Theatres', isSensitive: false },
    { key: 'political-clubs', name: 'Political clubs', isSensitive: false },
  ],
});

export const NATIONAL_SOCIALISM_TOPIC: Topic = createTopic('national-socialism', {
  title: 'National Socialism',
  shortTitle: 'NS era',
  color: '#456488',
  icon: 'square',
  periodStart: 1933,
  periodEnd: 1945,
  placeCount: 1,
  tourCount: 0,
  categories: [{ key: 'persecuted', name: 'The persecuted', isSensitive: true }],
});

export function createMedia(overrides: Pick<Media, 'id'> & Partial<Media>): Media {
  return {
    kind: 'image',
    url: `/media/${overrides.id}`,
    thumbnailUrl: null,
    caption: null,
    altText: null,
    credit: null,
    year: null,
    durationSec: null,
    width: null,
    height: null,
    ...overrides,
  };
}

export function createPlace(overrides: Pick<Place, 'id' | 'title'> & Partial<Place>): Place {
  return {
    ...CITY_CENTER,
    topicId: REVOLUTION_TOPIC.id,
    category: 'theatres',
    address: 'Example Street 1',
    periodStart: 1848,
    periodEnd: null,
    thumbnailUrl: null,
    summary: `First sentence about ${overrides.title}.`,
    body: `First sentence about ${overrides.title}. Second sentence.`,
    contentLanguage: 'en',
    credit: null,
    sourceUrl: null,
    isSensitive: false,
    kind: 'site',
    birthYear: null,
    deathYear: null,
    person: null,
    inscription: null,
    easyLanguageBody: null,
    thenAndNow: null,
    sameAddressPlaces: [],
    media: [],
    tours: [],
    ...overrides,
  };
}

export function toPlaceListItem(place: Place): PlaceListItem {
  const { summary, body, easyLanguageBody, inscription, contentLanguage, ...fields } = place;
  const { person, sameAddressPlaces, credit, sourceUrl, isSensitive, ...otherFields } = fields;
  const { media, thenAndNow, tours, ...listItem } = otherFields;
  return listItem;
}

/** A tour along straight lines. Its stops have the IDs `stop-1`, `stop-2`, … and recordings. */
export function createTour(places: Place[], overrides: Partial<Tour> = {}): Tour {
  const polyline = places.map(({ lat, lon }) => ({ lat, lon }));
  const stops = places.map((place, index): TourStop => ({
    id: `stop-${index + 1}`,
    note: null,
    place,
    audio: createMedia({ id: `audio-${index + 1}`, kind: 'audio', durationSec: 60 }),
    transcript: `Transcript of ${place.title}.`,
    routePoint: { lat: place.lat, lon: place.lon },
    polylineIndex: index,
    legDistanceM: Math.round(calculateDistanceM(places[index - 1] ?? place, place)),
    isStraightLeg: false,
  }));
  return {
    id: 'tour-1',
    title: 'Theatres of the revolution',
    description: 'From the Römer to the Hauptwache.',
    language: 'en',
    curated: true,
    topicId: REVOLUTION_TOPIC.id,
    durationMin: 45,
    distanceM: stops.reduce((sum, stop) => sum + stop.legDistanceM, 0),
    stopCount: stops.length,
    audioDurationSec: stops.length * 60,
    coverUrl: null,
    year: 1848,
    isSensitive: places.some((place) => place.isSensitive),
    revision: 1,
    code: null,
    polyline,
    contentRevision: 'revision-1',
    bundleBytes: 2_500_000,
    stops,
    ...overrides,
  };
}

// The three tour stops lie on a line from the centre to the north, 200 m apart.
export const KAISERSAAL = createPlace({ id: 'place-1', title: 'Kaisersaal' });
export const PAULSKIRCHE = createPlace({
  id: 'place-2',
  title: 'Paulskirche',
  ...offsetCoordinate(CITY_CENTER, 0, 200),
});
export const HAUPTWACHE = createPlace({
  id: 'place-3',
  title: 'Hauptwache',
  ...offsetCoordinate(CITY_CENTER, 0, 400),
});
export const SYNAGOGUE = createPlace({
  id: 'place-4',
  title: 'Börneplatz synagogue',
  topicId: NATIONAL_SOCIALISM_TOPIC.id,
  category: 'persecuted',
  periodStart: 1882,
  periodEnd: 1938,
  isSensitive: true,
  ...offsetCoordinate(CITY_CENTER, 500, 0),
});

export const TOPICS = [REVOLUTION_TOPIC, NATIONAL_SOCIALISM_TOPIC];
export const PLACES = [KAISERSAAL, PAULSKIRCHE, HAUPTWACHE, SYNAGOGUE];
export const TOUR = createTour([KAISERSAAL, PAULSKIRCHE, HAUPTWACHE]);
