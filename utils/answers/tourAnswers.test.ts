import { TOUR } from '@/test/fixtures';

import { getStopAnswer, mergeAnswers } from './tourAnswers';

const STOPS = TOUR.stops.map((stop) => ({ ...stop, question: 'New question' }));
const createAnswer = (stopId: string) => ({
  stopId,
  placeTitle: 'Place',
  question: 'Old question',
  text: `Answer at ${stopId}`,
});

test('answers follow their stops when the tour is reordered', () => {
  const answers = mergeAnswers([...STOPS].reverse(), [createAnswer('stop-1')]);

  expect(answers.map(({ text }) => text)).toEqual(['', '', 'Answer at stop-1']);
});

test('the answer of a removed stop is kept, and comes last', () => {
  const answers = mergeAnswers(STOPS.slice(1), [createAnswer('stop-1')]);

  expect(answers.at(-1)).toEqual(createAnswer('stop-1'));
});

test('an answer keeps the question that it answered', () => {
  expect(mergeAnswers(STOPS, [createAnswer('stop-1')])[0]?.question).toBe('Old question');
});

test('at its stop, a reworded question shows with the earlier text', () => {
  expect(STOPS.map((stop) => getStopAnswer(stop, [createAnswer('stop-1')]))[0]).toMatchObject({
    question: 'New question',
    text: 'Answer at stop-1',
  });
});
