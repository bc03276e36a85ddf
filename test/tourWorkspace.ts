import type { AuthoredTour } from '@/types/tourAuthoring';
import { getSaveState } from '@/utils/tourAuthoring/tourDraft';

import { flushPromises } from './createTestServices';
import { createFakeAdapters } from './fakeAdapters';
import { createAuthoredTour, createFakeTourServer } from './fakeTourServer';
import { createSignedInServices, createUser } from './signedIn';

export const OWN_TOUR = { id: createAuthoredTour().id, scope: 'own' } as const;

/** A signed-in device that has loaded one tour. `restart` starts the app again on the same storage. */
export async function createWorkspaceEnvironment(tourFields: Partial<AuthoredTour> = {}) {
  const server = createFakeTourServer([createAuthoredTour(tourFields)]);
  const adapters = createFakeAdapters();

  async function startApp(user = createUser()) {
    await flushPromises();
    const { api, services } = await createSignedInServices(user, {
      adapters,
      mockApi: server.mockApi,
    });
    const workspace = services.tourAuthoring.getWorkspace(user.id);
    const { findDraft, findTour } = workspace.store;
    await flushPromises();
    return {
      api,
      services,
      workspace,
      editTitle: (title: string, isValid = true) =>
        workspace.editContent(
          OWN_TOUR.id,
          (content) => ({ ...content, title }),
          () => isValid,
        ),
      getSaveState: () => getSaveState(findDraft(OWN_TOUR.id), findTour(OWN_TOUR.id)),
      getLocalTitle: () => findDraft(OWN_TOUR.id)?.content.title,
    };
  }

  async function setConnected(isConnected: boolean): Promise<void> {
    adapters.connectivity.emit(isConnected);
    await flushPromises();
  }

  const app = await startApp();
  await app.workspace.refreshTours('own');
  await flushPromises();
  const getServerTour = () => server.tours.get(OWN_TOUR.id);
  return { ...app, adapters, getServerTour, restart: startApp, server, setConnected };
}
