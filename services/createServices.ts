import { createCoreServices, type ServiceOptions } from './createCoreServices';
import { createNarrationService } from './narration/createNarrationService';
import { createTourRunService } from './tourRun/createTourRunService';

/** Each entry point calls this once, at module scope: background tasks run without React. */
export function createServices(options: ServiceOptions) {
  const core = createCoreServices(options);
  const narration = createNarrationService(core.adapters);
  const tourRun = createTourRunService(core, narration);

  const hydration = Promise.all([core.preferencesStore.hydration, tourRun.progressStore.hydration]);

  return { ...core, hydration, narration, tourRun };
}

export type Services = ReturnType<typeof createServices>;
