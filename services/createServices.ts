import { createCoreServices, type ServiceOptions } from './createCoreServices';
import { createDownloadService } from './downloads/createDownloadService';
import { createNarrationService } from './narration/createNarrationService';
import { createNavigationService } from './navigation/createNavigationService';
import { createAccountService } from './session/createAccountService';
import { createTourRunService } from './tourRun/createTourRunService';

/** Each entry point calls this once, at module scope: background tasks run without React. */
export function createServices(options: ServiceOptions) {
  const core = createCoreServices(options);
  const account = createAccountService(core);
  const narration = createNarrationService(core.adapters);
  const tourRun = createTourRunService(core, narration);
  const navigation = createNavigationService(core, narration);
  const downloads = createDownloadService(core);

  const hydration = Promise.all([
    core.preferencesStore.hydration,
    core.session.store.hydration,
    core.downloadLibrary.hydration,
    tourRun.progressStore.hydration,
  ]);

  return { ...core, account, downloads, hydration, narration, navigation, tourRun };
}

export type Services = ReturnType<typeof createServices>;
