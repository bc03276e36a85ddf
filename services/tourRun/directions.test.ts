import { flushPromises, type TestServiceOptions } from '@/test/createTestServices';
import { getPosition } from '@/test/routeFixtures';
import { createTourAt, startTourRun } from '@/test/startTourRun';
import type { RouteStep, Tour } from '@/types/api';

function createStep(maneuver: RouteStep['maneuver'], text: string, polylineIndex: number) {
  const texts = { instruction: text, spokenInstruction: text, streetName: null };
  return { ...texts, maneuver, distanceM: 200, polylineIndex };
}

// The leg to stop 2 leads 200 m north, and then 200 m east.
const STRAIGHT_TOUR = createTourAt([0, 0], [200, 200]);
const LEG_STEPS = [
  createStep('depart', 'Walk north.', 0),
  createStep('right', 'Turn right.', 1),
  createStep('arrive', 'You have arrived.', 2),
];
const TOUR: Tour = {
  ...STRAIGHT_TOUR,
  polyline: [getPosition(0, 0), getPosition(0, 200), getPosition(200, 200)],
  stops: STRAIGHT_TOUR.stops.map((stop, index) =>
    index === 1 ? { ...stop, polylineIndex: 2, legSteps: LEG_STEPS } : stop,
  ),
};
const DEPARTURE = 'Next stop: Place 2, 400 metres away. Walk north.';

async function startAtStop(stopNumber: number, tour = TOUR, options?: TestServiceOptions) {
  const harness = await startTourRun(tour, options);
  await harness.walkTo(stopNumber);
  async function walkThrough(...offsets: [eastM: number, northM: number][]) {
    for (const offset of offsets) {
      await harness.location.emitFix(getPosition(...offset));
      await harness.speech.finishUtterance();
      await flushPromises();
    }
    return harness.getSpokenTexts();
  }
  return { ...harness, walkThrough };
}

test('each step of the stored leg is spoken once', async () => {
  const { audio, walkThrough } = await startAtStop(1);
  audio.finishTrack();
  const texts = await walkThrough([0, 0], [0, 100], [0, 175], [0, 185], [100, 200]);
  expect(texts).toEqual([DEPARTURE, 'Turn right.']);
});

test('nothing is spoken over a stop, and a turn that is still ahead follows its end', async () => {
  const { audio, walkThrough } = await startAtStop(1);
  expect(await walkThrough([0, 100], [0, 175])).toEqual([]);
  audio.finishTrack();
  expect(await walkThrough([0, 180])).toEqual(['Next stop: Place 2, 220 metres away. Turn right.']);
});

test('an arrival interrupts a direction', async () => {
  const { audio, speech, walkTo } = await startAtStop(1);
  audio.finishTrack();
  await walkTo(1, 2);
  expect(speech.isSpeaking()).toBe(false);
});

test("off the leg, the stop's name and distance are spoken once", async () => {
  const { audio, walkThrough } = await startAtStop(1);
  audio.finishTrack();
  expect(await walkThrough([200, 0], [200, 50])).toEqual(['Next stop: Place 2, 200 metres away.']);
});

test('turning back on the leg gives the name and distance, and no turn', async () => {
  const { audio, walkThrough } = await startAtStop(1);
  await walkThrough([0, 150], [60, 200]);
  audio.finishTrack();
  expect(await walkThrough([0, 190], [0, 180])).toEqual(['Next stop: Place 2, 200 metres away.']);
});

test('walking the tour backwards gives the name and distance, and no turn', async () => {
  const { audio, walkThrough } = await startAtStop(2);
  audio.finishTrack();
  expect(await walkThrough([0, 200], [0, 180])).toEqual(['Next stop: Place 1, 200 metres away.']);
});

test('a download without steps gives the name and distance', async () => {
  const { audio, walkThrough } = await startAtStop(1, STRAIGHT_TOUR);
  audio.finishTrack();
  expect(await walkThrough([100, 100])).toEqual(['Next stop: Place 2, 140 metres away.']);
});

test("directions are in the tour's language", async () => {
  const { audio, speech, walkThrough } = await startAtStop(1, { ...TOUR, language: 'de' });
  audio.finishTrack();
  await walkThrough([200, 0]);
  expect(speech.utterances).toEqual([
    { text: 'Nächste Station: Place 2, 200 Meter entfernt.', language: 'de' },
  ]);
});

test.each([{ isGuidanceMuted: true }, { isAutoplayEnabled: false }])(
  'nothing is spoken with %o',
  async (preferences) => {
    const { audio, walkThrough } = await startAtStop(1, TOUR, { preferences });
    audio.finishTrack();
    expect(await walkThrough([0, 0], [0, 175])).toEqual([]);
  },
);

test('nothing is spoken after a pause from outside the app', async () => {
  const { audio, walkThrough } = await startAtStop(1);
  await audio.pauseExternally();
  expect(await walkThrough([0, 0], [0, 175])).toEqual([]);
});

test('Navigation replaces the directions of the tour', async () => {
  const { audio, services, getStop, walkThrough } = await startAtStop(1);
  audio.finishTrack();
  await services.navigation.start(getStop(2).place);
  expect(await walkThrough([0, 0])).not.toContain(DEPARTURE);
});
