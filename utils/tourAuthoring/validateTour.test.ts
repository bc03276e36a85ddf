import { createAuthoredTour } from '@/test/fakeTourServer';
import { CITY } from '@/test/fixtures';

import { toTourContent } from './tourContent';
import { findMissedDurationLimit, findTourProblem } from './validateTour';

const content = toTourContent(createAuthoredTour());

test.each([
  ['save-draft', { stops: [] }, 0, null],
  ['save-draft', { title: '🏛a' }, 0, 'invalidFields'],
  ['save-published', {}, 1, null],
  ['save-published', {}, 2, 'tooFewStops'],
  ['publish', {}, 1, 'hiddenStops'],
  ['publish', {}, 0, null],
] as const)(
  '%s with %j and %i hidden stops has the problem %s',
  (action, fields, hiddenStopCount, expected) => {
    const editedContent = Object.assign({ ...content }, fields);

    expect(findTourProblem(action, editedContent, hiddenStopCount, CITY.limits)).toBe(expected);
  },
);

test.each([
  [29, 30],
  [30, null],
  [60, null],
  [61, 60],
])('a curated tour of %i minutes misses the limit %s', (durationMin, expected) => {
  expect(findMissedDurationLimit(durationMin, CITY.limits)).toBe(expected);
});
