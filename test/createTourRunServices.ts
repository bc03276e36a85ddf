import type { CoreServices } from '@/services/createCoreServices';
import { createLocationService } from '@/services/location/createLocationService';
import { createNarrationService } from '@/services/narration/createNarrationService';
import { createTourRunService } from '@/services/tourRun/createTourRunService';
import { createPreferencesStore } from '@/store/preferencesStore';

import type { FakeAdapters } from './fakeAdapters';
import { createFakeLocationAdapters } from './fakeAdapters/location';
import { createFakeSoundAdapters } from './fakeAdapters/sound';

export type SharedCore = CoreServices & { adapters: FakeAdapters };

/**
 * The services that hold a running tour's state, for thousands of launches in one test. The rest,
 * such as i18next and the API client, is slow to create and comes from `sharedCore`.
 */
export async function createTourRunServices(
  sharedCore: SharedCore,
  keyValue: FakeAdapters['keyValue'],
) {
  const adapters = {
    ...sharedCore.adapters,
    ...createFakeLocationAdapters(),
    ...createFakeSoundAdapters(),
    keyValue,
  };
  const preferencesStore = createPreferencesStore(keyValue);
  const location = createLocationService(adapters.location, sharedCore.i18n);
  const narration = createNarrationService(adapters);
  const core = { ...sharedCore, adapters, location, preferencesStore };
  const tourRun = createTourRunService(core, narration, () => false);
  adapters.backgroundTasks.defineLocationTask(location.handleTrackedFixes);
  await preferencesStore.hydration;
  await location.refreshAvailability();
  return { adapters, services: { narration, preferencesStore, tourRun } };
}
