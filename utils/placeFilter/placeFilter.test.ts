import { createPlace, REVOLUTION_TOPIC, SYNAGOGUE, TOPICS } from '@/test/fixtures';
import { EMPTY_FILTER } from '@/types/placeFilter';

import { countMatches } from './countMatches';
import { toggleCategory, toggleFeature, toggleTopic } from './editFilter';
import {
  countRestrictions,
  listShownCategoryKeys,
  matchesFilter,
  toWalkFilter,
} from './matchFilter';

const NO_FEATURES = {
  readingTimeMin: null,
  imageCount: 0,
  hasAudio: false,
  hasVideo: false,
  hasEasyLanguage: false,
};
const WITHOUT_CLUBS = toggleCategory(EMPTY_FILTER, REVOLUTION_TOPIC, 'political-clubs');

const createFeaturedPlace = (features: object) =>
  createPlace({ id: 'place', title: 'Place', features: { ...NO_FEATURES, ...features } });

describe.each([
  ['story', { readingTimeMin: 2 }],
  ['pictures', { imageCount: 1 }],
  ['audioOrVideo', { hasAudio: true }],
  ['audioOrVideo', { hasVideo: true }],
  ['easyLanguage', { hasEasyLanguage: true }],
] as const)('the feature %s', (feature, features) => {
  it(`matches only with ${JSON.stringify(features)}`, () => {
    const places = [createFeaturedPlace(features), createFeaturedPlace({}), SYNAGOGUE];
    const filter = toggleFeature(EMPTY_FILTER, feature);
    expect(places.map((place) => matchesFilter(place, filter))).toEqual([true, false, false]);
  });
});

it('hides a topic with its last category', () => {
  expect(toggleCategory(WITHOUT_CLUBS, REVOLUTION_TOPIC, 'theatres')).toEqual({
    ...EMPTY_FILTER,
    hiddenTopicIds: [REVOLUTION_TOPIC.id],
  });
});

it('shows only the chosen category of a hidden topic', () => {
  const hidden = toggleTopic(EMPTY_FILTER, REVOLUTION_TOPIC);
  expect(toggleCategory(hidden, REVOLUTION_TOPIC, 'theatres')).toEqual(WITHOUT_CLUBS);
});

it('keeps the categories of a topic that is hidden and shown again', () => {
  const hidden = toggleTopic(WITHOUT_CLUBS, REVOLUTION_TOPIC);
  expect(toggleTopic(hidden, REVOLUTION_TOPIC)).toEqual(WITHOUT_CLUBS);
});

it('shows a topic again whose only shown category was removed', () => {
  const topic = { ...REVOLUTION_TOPIC, categories: REVOLUTION_TOPIC.categories.slice(1) };
  expect(listShownCategoryKeys(toggleTopic(WITHOUT_CLUBS, topic), topic)).toEqual([
    'political-clubs',
  ]);
});

it('does not count the exclusion of a withdrawn topic', () => {
  expect(countRestrictions({ ...EMPTY_FILTER, hiddenTopicIds: ['withdrawn'] }, TOPICS)).toBe(0);
});

it('counts a hidden category, but not in the total', () => {
  const club = createPlace({ id: 'club', title: 'Club', category: 'political-clubs' });
  const counts = countMatches([club, SYNAGOGUE], WITHOUT_CLUBS);
  expect([counts.total, counts.byCategory.get(club.topicId)?.get(club.category)]).toEqual([1, 1]);
});

it('converts exclusions into the inclusions of a walk', () => {
  expect(toWalkFilter(toggleFeature(WITHOUT_CLUBS, 'story'), [REVOLUTION_TOPIC])).toEqual({
    topicIds: [REVOLUTION_TOPIC.id],
    categories: [{ topicId: REVOLUTION_TOPIC.id, key: 'theatres' }],
    features: ['story'],
  });
});

it('has no walk filter when every topic is hidden', () => {
  expect(toWalkFilter(TOPICS.reduce(toggleTopic, EMPTY_FILTER), TOPICS)).toBeNull();
});
