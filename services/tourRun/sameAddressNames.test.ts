import { flushPromises } from '@/test/createTestServices';
import { createTour, KAISERSAAL } from '@/test/fixtures';
import { PERSON } from '@/test/personFixtures';
import { startTourRun } from '@/test/startTourRun';

const NAME_SENTENCES = [
  'Also remembered at this address:',
  'Bernd Beispiel, born 1893.',
  'Clara Beispiel, 1924 to 1942.',
];

/** Plays the recording of the first stop, a person with two others at the address, to its end. */
async function finishRecording() {
  const run = await startTourRun(createTour([PERSON, KAISERSAAL]));
  await run.walkTo(1);
  run.audio.emitStatus({ state: 'ended' });
  await flushPromises();

  async function finishSentences(sentenceCount: number) {
    for (let index = 0; index < sentenceCount; index += 1) {
      await run.speech.finishUtterance();
      await flushPromises();
    }
  }

  return { ...run, finishSentences };
}

test('the other names at the address are read after the recording', async () => {
  const { finishSentences, getSpokenTexts } = await finishRecording();
  await finishSentences(NAME_SENTENCES.length);
  expect(getSpokenTexts()).toEqual(NAME_SENTENCES);
});

test('the next stop waits for the last name', async () => {
  const { finishSentences, getPlayedTitles, walkTo } = await finishRecording();
  await walkTo(2);
  await finishSentences(NAME_SENTENCES.length - 1);
  expect(getPlayedTitles()).toEqual([PERSON.title]);
  await finishSentences(1);
  expect(getPlayedTitles()).toEqual([PERSON.title, 'Kaisersaal']);
});

test('a tour that was stopped during the names continues at the same name', async () => {
  const { finishSentences, getRun, getSpokenTexts, tourRun } = await finishRecording();
  const { tour } = getRun();
  await finishSentences(1);
  await tourRun.stop();
  await tourRun.start(tour);
  tourRun.togglePlayback();
  await flushPromises();
  expect(getSpokenTexts().slice(1)).toEqual([NAME_SENTENCES[1], NAME_SENTENCES[1]]);
});

test('Play after the names starts the recording again', async () => {
  const { finishSentences, getPlayedTitles, tourRun } = await finishRecording();
  await finishSentences(NAME_SENTENCES.length);
  tourRun.togglePlayback();
  expect(getPlayedTitles()).toEqual([PERSON.title, PERSON.title]);
});

test('a seek to the end of a paused recording reads nothing', async () => {
  const run = await startTourRun(createTour([PERSON, KAISERSAAL]));
  await run.walkTo(1);
  run.tourRun.togglePlayback();
  run.audio.emitStatus({ state: 'ended' });
  await flushPromises();
  expect(run.getSpokenTexts()).toEqual([]);
});
