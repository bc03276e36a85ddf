import type { Services } from './createServices';

/** Must run at module scope: the system can start these tasks with no screen mounted. */
export function defineBackgroundTasks(services: Services): void {
  services.adapters.backgroundTasks.defineLocationTask(async (fixes) => {
    await services.hydration;
    await services.location.handleTrackedFixes(fixes);
  });
  services.adapters.backgroundTasks.defineSyncTask(services.tourAuthoring.uploadDrafts);
}
