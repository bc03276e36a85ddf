import { createPlace } from '@/test/fixtures';

import { createTopicSearch, type TopicSearch } from './topicSearch';

const PLACES = [
  createPlace({ id: 'roemer', title: 'Kaisersaal im Römer', address: 'Markt 1' }),
  createPlace({ id: 'inn', title: 'Englischer Hof', address: 'Roßmarkt 13', category: 'clubs' }),
  createPlace({ id: 'shelter-1', title: 'Hochbunker', address: 'Berliner Straße 27' }),
  createPlace({ id: 'shelter-2', title: 'Hochbunker', address: null }),
  createPlace({ id: 'school', title: 'Schule', address: 'Hebelstr. 15–19' }),
];

const findPlaceIds = (filter: Partial<TopicSearch>) =>
  createTopicSearch(PLACES)({ categoryKeys: [], text: '', ...filter }).map(({ id }) => id);

test.each([
  ['roemer', 'roemer'],
  ['romer', 'roemer'],
  ['RÖMER', 'roemer'],
  ['rossmarkt', 'inn'],
  ['Berliner Str. 27', 'shelter-1'],
  ['Berliner Str.27', 'shelter-1'],
  ['Hebelstraße', 'school'],
  ['Hebelstr. 15-19', 'school'],
  ['15 — 19', 'school'],
  ['berliner hochbunker', 'shelter-1'],
])('the text "%s" matches only %s', (text, expectedId) => {
  expect(findPlaceIds({ text })).toEqual([expectedId]);
});

test('a blank filter keeps every place', () => {
  expect(findPlaceIds({ text: '  ' })).toHaveLength(PLACES.length);
});

test('a place must match both the category and the text', () => {
  expect(findPlaceIds({ categoryKeys: ['clubs'], text: 'markt' })).toEqual(['inn']);
});

test('regular expression characters are matched literally', () => {
  expect(findPlaceIds({ text: '(*' })).toEqual([]);
});
