import type { Services } from '@/services/createServices';
import type { Tour } from '@/types/api';
import { findTargetStop, listPendingStops } from '@/utils/tourRun/tourProgress';

import { createTestServices, flushPromises, type TestServiceOptions } from './createTestServices';
import type { FakeAdapters } from './fakeAdapters';
import { createPlace, createTour, TOUR } from './fixtures';
import { getPosition } from './routeFixtures';

/** A tour whose places are titled "Place 1", "Place 2", and so on. */
export function createTourAt(...offsets: [eastM: number, northM: number][]): Tour {
  return createTour(
    offsets.map((offset, index) =>
      createPlace({
        id: `place-${index + 1}`,
        title: `Place ${index + 1}`,
        ...getPosition(...offset),
      }),
    ),
  );
}

/** No screen is mounted: every fix arrives through the background location task. */
export async function startTourRun(tour: Tour = TOUR, options?: TestServiceOptions) {
  return startTourOn(await createTestServices(options), tour);
}

export async function startTourOn<TourServices extends Pick<Services, 'narration' | 'tourRun'>>(
  { adapters, services }: { adapters: FakeAdapters; services: TourServices },
  tour: Tour,
) {
  const { narration, tourRun } = services;
  await tourRun.start(tour);

  function getRun() {
    const { run } = tourRun.store.getState();
    if (!run) throw new Error('No tour is running');
    return run;
  }

  function getStop(stopNumber: number) {
    const stop = tour.stops[stopNumber - 1];
    if (!stop) throw new RangeError(`stopNumber ${stopNumber} is not in the tour`);
    return stop;
  }

  async function walkTo(...stopNumbers: number[]) {
    for (const stopNumber of stopNumbers) {
      await adapters.location.emitFix(getStop(stopNumber).place);
      await flushPromises();
    }
  }

  return {
    ...adapters,
    adapters,
    services,
    narration,
    tourRun,
    getRun,
    getStop,
    walkTo,
    getPlayedTitles: () => adapters.audio.playedTracks.map((track) => track.title),
    getSpokenTexts: () => adapters.speech.utterances.map(({ text }) => text),
    getProgress: () => tourRun.progressStore.getState().progressByTourId[tour.id],
    getPendingStopIds: () => listPendingStops(getRun().tour, getRun().progress).map(({ id }) => id),
    getTargetStopId: () => findTargetStop(getRun().tour, getRun().progress)?.id,
  };
}
