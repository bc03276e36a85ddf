import { act, screen } from 'expo-router/testing-library';

import { restartOffline } from '@/test/connectivity';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { PAULSKIRCHE, TOUR } from '@/test/fixtures';
import { pressButton, renderApp, typeText } from '@/test/renderApp';
import type { Tour } from '@/types/api';

const QUESTIONS = ['Who met here?', 'Who could vote?'];
const CLASS_TOUR: Tour = {
  ...TOUR,
  title: 'Year 9',
  curated: false,
  code: 'K7M2QX',
  stops: TOUR.stops.map((stop, index) => ({ ...stop, question: QUESTIONS[index] })),
};
const FIRST_TITLE = CLASS_TOUR.stops[0]?.place.title;

async function answerFirstQuestion(text: string, adapters = createFakeAdapters()) {
  const app = await renderApp(`/tours/${TOUR.id}`, {
    adapters,
    mockApi: (api) => api.onGet(`/tours/${TOUR.id}`).reply(200, CLASS_TOUR),
  });
  await pressButton(/Start tour/);
  await pressButton('Your answer stays on this phone');
  await typeText('Your answer', text);
  return app;
}

async function finishTour() {
  await pressButton('Done');
  await pressButton('Finish the tour');
  await pressButton('Finish anyway');
}

test('an answer that was being typed survives a restart without a connection', async () => {
  const { adapters } = await answerFirstQuestion('The Pre-Parlia');

  await restartOffline(`/tours/${TOUR.id}`, adapters);
  await pressButton(/Resume/);

  expect(screen.getByRole('button', { name: 'The Pre-Parlia' })).toBeOnTheScreen();
});

test('an arrival during typing leaves the answer with its own question', async () => {
  const { adapters, services } = await answerFirstQuestion('The');

  await act(() => adapters.location.emitFix(PAULSKIRCHE));
  await typeText('Your answer', 'The Pre-Parliament');

  expect(services.answerStore.getState().answersByTourId[TOUR.id]?.answers).toMatchObject([
    { question: 'Who met here?', text: 'The Pre-Parliament' },
  ]);
});

test('the closing screen sends every question, answered or not, to the share sheet', async () => {
  const { adapters } = await answerFirstQuestion('The Pre-Parliament');
  await finishTour();

  await pressButton('Send answers');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    `Answers for “Year 9”\n\n${FIRST_TITLE}\nWho met here?\n→ The Pre-Parliament\n\n` +
      'Paulskirche\nWho could vote?\n→ (no answer)',
  );
});

test('answers can be deleted without their tour, and stay deleted', async () => {
  const { adapters } = await answerFirstQuestion('The Pre-Parliament');
  await restartOffline('/account', adapters);

  await pressButton('Answers');
  await pressButton('Delete answers');
  await pressButton('Delete from this phone');
  await restartOffline('/answers', adapters);

  expect(screen.getByText('No answers on this phone')).toBeOnTheScreen();
});

test("the tour's screen tells the next group about stored answers", async () => {
  const { adapters } = await answerFirstQuestion('The Pre-Parliament');

  await restartOffline(`/tours/${TOUR.id}`, adapters);

  expect(screen.getByText('One answer for this tour is on this phone.')).toBeOnTheScreen();
});

test('a failed write is shown, and the text stays', async () => {
  const { adapters } = await answerFirstQuestion('The');
  jest.spyOn(adapters.keyValue, 'setItem').mockRejectedValue(new Error('The disk is full'));

  await typeText('Your answer', 'The Pre-Parliament');

  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The Pre-Parliament')).toBeOnTheScreen();
});
