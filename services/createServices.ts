import { createAnswerStore } from '@/store/answerStore';
import { createSavedPlaceStore } from '@/store/savedPlaceStore';

import { createAccountService } from './account/createAccountService';
import { createCoreServices, type ServiceOptions } from './createCoreServices';
import { createDownloadService } from './downloads/createDownloadService';
import { createNarrationService } from './narration/createNarrationService';
import { createNavigationService } from './navigation/createNavigationService';
import { createPlaceDraftService } from './placeEditing/createPlaceDraftService';
import { createTopicPreviewService } from './topicPreview/createTopicPreviewService';
import { createTourAuthoringService } from './tourAuthoring/createTourAuthoringService';
import { createTourRunService } from './tourRun/createTourRunService';
import { createTourLibrary } from './tours/createTourLibrary';
import { createWalkService } from './walks/createWalkService';

/** Each entry point calls this once, at module scope: background tasks run without React. */
export function createServices(options: ServiceOptions) {
  const core = createCoreServices(options);
  const account = createAccountService(core);
  const narration = createNarrationService(core.adapters);
  const navigation = createNavigationService(core, narration);
  const isNavigating = () => navigation.store.getState().navigation?.hasArrived === false;
  const tourRun = createTourRunService(core, narration, isNavigating);
  const downloads = createDownloadService(core);
  const walks = createWalkService(core, tourRun);
  const answerStore = createAnswerStore(core.adapters.keyValue);
  const savedPlaceStore = createSavedPlaceStore(core.adapters.keyValue);
  const tourLibrary = createTourLibrary(core, { account, downloads, tourRun, walks });
  const tourAuthoring = createTourAuthoringService(core, account, tourLibrary);
  const placeDrafts = createPlaceDraftService(core, account);

  const hydration = Promise.all([
    core.preferencesStore.hydration,
    core.session.store.hydration,
    core.downloadLibrary.hydration,
    core.withdrawals.store.hydration,
    tourLibrary.hydration,
    tourRun.progressStore.hydration,
    placeDrafts.store.hydration,
    core.walkMedia.store.hydration,
    savedPlaceStore.hydration,
    answerStore.hydration,
    walks.hydration,
  ]);

  return {
    ...core,
    account,
    answerStore,
    downloads,
    hydration,
    narration,
    navigation,
    placeDrafts,
    savedPlaceStore,
    topicPreview: createTopicPreviewService(core),
    tourAuthoring,
    tourLibrary,
    tourRun,
    walks,
  };
}

export type Services = ReturnType<typeof createServices>;
