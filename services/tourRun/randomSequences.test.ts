import fc from 'fast-check';

import { CALL_DETECTION_DELAY_MS } from '@/services/narration/createCallResumeGuard';
import { createTestServices, flushPromises } from '@/test/createTestServices';
import { getPosition } from '@/test/routeFixtures';
import { createTourAt } from '@/test/startTourRun';
import { createTourRunDriver, type TourRunDriver } from '@/test/tourRunDriver';
import { moveItem } from '@/utils/moveItem';

const SEQUENCE_COUNT = 2000;
const STALL_DURATION_MS = 60_000;

// A loop with two adjacent stops. Every third stop has no recording.
const LOOP = createTourAt([0, 0], [0, 200], [15, 200], [200, 200], [200, 0], [20, 0]);
const TOUR = {
  ...LOOP,
  stops: LOOP.stops.map((stop, index) => (index % 3 === 1 ? { ...stop, audio: null } : stop)),
};

function advanceClock({ getApp }: TourRunDriver, durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  getApp().tourRun.poll();
}

function getStop({ getApp }: TourRunDriver, index: number) {
  const { stops } = getApp().getRun().tour;
  return stops[index % stops.length]!;
}

function editStops({ getApp }: TourRunDriver, stops: typeof TOUR.stops) {
  if (stops.length > 0) getApp().tourRun.updateTour({ ...TOUR, stops });
}

const ACTIONS = {
  arrive: (driver, index) => driver.getApp().location.emitFix(getStop(driver, index).place),
  arriveInaccurately: (driver, index) =>
    driver.getApp().location.emitFix({ ...getStop(driver, index).place, accuracyM: 65 }),
  walkBetweenStops: ({ getApp }) => getApp().location.emitFix(getPosition(100, 100)),
  loseLocation: ({ getApp }) =>
    getApp().location.emitFix({ ...getPosition(100, 100), accuracyM: 2000 }),
  finishSound: (driver) => driver.finishSound(),
  stall: (driver) => advanceClock(driver, STALL_DURATION_MS),

  async startCall(driver) {
    await driver.getApp().audio.startCall();
    await flushPromises();
    advanceClock(driver, 1000);
  },
  endCall(driver, index) {
    driver.getApp().audio.endCall({ resumesPlayer: index % 2 === 0 });
    advanceClock(driver, 1000);
  },
  async pauseExternally(driver) {
    await driver.pauseExternally();
    await flushPromises();
    advanceClock(driver, CALL_DETECTION_DELAY_MS + 1);
  },
  disconnectHeadphones: (driver) => driver.disconnectHeadphones(),
  playExternally: (driver) => driver.actAsVisitor(driver.getApp().audio.playExternally),

  togglePlayback: (driver) => driver.actAsVisitor(driver.getApp().tourRun.togglePlayback),
  selectStop: (driver, index) =>
    driver.actAsVisitor(() => driver.getApp().tourRun.selectStop(getStop(driver, index))),
  confirmArrival: (driver, index) =>
    driver.actAsVisitor(() => driver.getApp().tourRun.confirmArrival(getStop(driver, index))),
  pressNext(driver) {
    driver.completeCurrentStop();
    driver.actAsVisitor(driver.getApp().tourRun.skipToNextStop);
  },
  readTranscript(driver) {
    const stop = driver.completeCurrentStop();
    if (stop) driver.getApp().tourRun.markTranscriptRead(stop);
  },
  switchAutoplay: ({ getApp }, index) =>
    getApp().services.preferencesStore.setState({ isAutoplayEnabled: index % 2 === 0 }),
  restartApp: (driver) => driver.restartApp(),

  failNextTracks: ({ getApp }, index) =>
    getApp().audio.state.trackOutcomes.push('fails', index % 2 === 0 ? 'fails' : 'stalls'),
  failPlayer({ getApp }) {
    const { audio } = getApp();
    if (audio.getStatus().state === 'playing') audio.emitStatus({ state: 'failed' });
  },
  breakSpeech: ({ getApp }, index) =>
    (getApp().speech.state.engine = index % 2 === 0 ? 'failing' : 'unresponsive'),
  blockSession: ({ getApp }, index) => (getApp().audio.state.isSessionBlocked = index === 0),

  removeStop: (driver, index) =>
    editStops(
      driver,
      TOUR.stops.filter((stop) => stop !== getStop(driver, index)),
    ),
  moveStop: (driver, index) => editStops(driver, moveItem(TOUR.stops, index, 0)),
} satisfies Record<string, (driver: TourRunDriver, index: number) => unknown>;

const actionNameArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom('arrive' as const, 'finishSound' as const) },
  { weight: 3, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])) },
);
const sequenceArbitrary = fc.array(fc.tuple(actionNameArbitrary, fc.nat(TOUR.stops.length - 1)), {
  maxLength: 40,
  size: 'max',
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('no sequence loses a stop, starts one twice, or leaves the tour unfinishable', async () => {
  const { adapters, services } = await createTestServices();
  const sharedCore = { ...services, adapters };
  jest.useFakeTimers();
  // A blocked audio session is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const driver = await createTourRunDriver(TOUR, sharedCore);
    for (const [actionName, index] of sequence) {
      await ACTIONS[actionName](driver, index);
      await flushPromises();
      driver.assertInvariants();
    }
    await driver.completeTour(() => advanceClock(driver, STALL_DURATION_MS));
  });
  await fc.assert(property, { seed: 1, numRuns: SEQUENCE_COUNT });
}, 120_000);
