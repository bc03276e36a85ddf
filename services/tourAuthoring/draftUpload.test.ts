import { flushPromises } from '@/test/createTestServices';
import { PUBLISHED_FIELDS } from '@/test/fakeTourServer';
import { createErrorBody } from '@/test/mockPublicContent';
import { createUser } from '@/test/signedIn';
import { createWorkspaceEnvironment, OWN_TOUR } from '@/test/tourWorkspace';
import { ignoreError } from '@/utils/ignoreError';
import { createEmptyContent } from '@/utils/tourAuthoring/tourContent';

describe('a draft', () => {
  test('edited offline is saved in one request on reconnect', async () => {
    const { api, editTitle, getServerTour, setConnected, workspace } =
      await createWorkspaceEnvironment();
    await setConnected(false);
    editTitle('First');
    await expect(workspace.uploadDrafts()).rejects.toMatchObject({ code: 'offline' });
    editTitle('Second');

    await setConnected(true);

    expect(getServerTour()?.title).toBe('Second');
    expect(api.history.put).toHaveLength(1);
  });

  test('is saved by the background task, which is scheduled only until then', async () => {
    const { adapters, editTitle, getServerTour } = await createWorkspaceEnvironment();
    editTitle('Edited');
    expect(adapters.backgroundTasks.setSyncScheduled).toHaveBeenLastCalledWith(true);

    await adapters.backgroundTasks.runSyncTask();

    expect(getServerTour()?.title).toBe('Edited');
    expect(adapters.backgroundTasks.setSyncScheduled).toHaveBeenLastCalledWith(false);
  });

  test('with an invalid field stays on the device', async () => {
    const { api, editTitle, getSaveState, workspace } = await createWorkspaceEnvironment();
    editTitle('a', false);

    await workspace.uploadDrafts();

    expect(api.history.put).toHaveLength(0);
    expect(getSaveState()).toBe('unsaved');
  });

  test('keeps a trailing space that the user has just typed', async () => {
    const { editTitle, getLocalTitle, getSaveState, workspace } =
      await createWorkspaceEnvironment();
    editTitle('Year 10 ');

    await workspace.uploadDrafts();

    expect([getLocalTitle(), getSaveState()]).toEqual(['Year 10 ', 'saved']);
  });

  test('whose response was lost causes no conflict, even after a restart and another edit', async () => {
    const { editTitle, getServerTour, restart, server, workspace } =
      await createWorkspaceEnvironment();
    server.state.losesResponses = true;
    editTitle('First');
    await expect(workspace.uploadDrafts()).rejects.toMatchObject({ code: 'unreachable' });
    editTitle('Second');
    server.state.losesResponses = false;

    const app = await restart();

    expect(getServerTour()).toMatchObject({ title: 'Second', revision: 3 });
    expect(app.getSaveState()).toBe('saved');
  });

  test('survives a 401, and is saved after the next sign-in', async () => {
    const { api, editTitle, getServerTour, server, services, workspace } =
      await createWorkspaceEnvironment();
    api.onPut(/^\/tours\//).reply(401, createErrorBody('unauthenticated'));
    editTitle('Edited');
    await expect(workspace.uploadDrafts()).rejects.toMatchObject({ status: 401 });
    await flushPromises();
    server.mockApi(api);

    await services.session.start('new-token', createUser());
    await flushPromises();

    expect(getServerTour()?.title).toBe('Edited');
  });

  test('that the server refuses is kept, and is not sent again until it is edited', async () => {
    const { api, editTitle, getSaveState, workspace } = await createWorkspaceEnvironment();
    api.onPut(/^\/tours\//).reply(422, createErrorBody('place_not_published'));
    editTitle('Edited');

    await workspace.uploadDrafts();
    await workspace.uploadDrafts();

    expect([getSaveState(), api.history.put.length]).toEqual(['refused', 1]);
    editTitle('Edited again');
    expect(getSaveState()).toBe('queued');
  });

  test('keeps an edit that is typed while its save is in flight', async () => {
    const { api, editTitle, getServerTour, server, workspace } = await createWorkspaceEnvironment();
    api.resetHandlers();
    api.onPut(/^\/tours\//).replyOnce(() => {
      editTitle('Second');
      server.mockApi(api);
      return [200, server.updateTour(OWN_TOUR.id, { title: 'First' })];
    });
    editTitle('First');

    await workspace.uploadDrafts();

    expect(getServerTour()).toMatchObject({ title: 'Second', revision: 3 });
  });

  test('is saved although the save of another draft keeps failing', async () => {
    const { api, editTitle, getServerTour, server, workspace } = await createWorkspaceEnvironment();
    editTitle('Edited');
    const content = { ...createEmptyContent('en'), title: 'Failing' };
    const failingId = workspace.createDraft({ scope: 'own', content, isValid: true });
    api.resetHandlers();
    api.onPut(`/tours/${failingId}`).reply(500, createErrorBody('internal_error'));
    server.mockApi(api);

    await expect(workspace.uploadDrafts()).rejects.toMatchObject({ status: 500 });

    expect(getServerTour()?.title).toBe('Edited');
    expect(workspace.store.getState().hasUploadError).toBe(true);
  });

  test('without changes disappears when its tour is deleted elsewhere', async () => {
    const { editTitle, server, workspace } = await createWorkspaceEnvironment();
    editTitle('Edited');
    await workspace.uploadDrafts();
    server.tours.clear();

    await workspace.refreshTours('own');

    expect(workspace.store.findDraft(OWN_TOUR.id)).toBeUndefined();
  });
});

describe('a published tour', () => {
  test('is not saved without Save', async () => {
    const { editTitle, getServerTour, workspace } =
      await createWorkspaceEnvironment(PUBLISHED_FIELDS);
    editTitle('Edited');

    await workspace.uploadDrafts();

    expect(getServerTour()?.title).toBe('Year 9');
  });

  test('saved offline gets the content of that moment, and not later edits', async () => {
    const { editTitle, getLocalTitle, getServerTour, setConnected, workspace } =
      await createWorkspaceEnvironment(PUBLISHED_FIELDS);
    await setConnected(false);
    editTitle('Saved');
    await expect(workspace.saveDraft(OWN_TOUR)).rejects.toMatchObject({ code: 'offline' });
    editTitle('Half a thought');

    await setConnected(true);

    expect([getServerTour()?.title, getLocalTitle()]).toEqual(['Saved', 'Half a thought']);
  });

  test('keeps unsaved edits private when its listing changes', async () => {
    const { editTitle, getSaveState, getServerTour, workspace } =
      await createWorkspaceEnvironment(PUBLISHED_FIELDS);
    editTitle('Edited');

    await workspace.publishTour(OWN_TOUR, workspace.store.findTour(OWN_TOUR.id), true);

    expect(getServerTour()).toMatchObject({ title: 'Year 9', isListed: true });
    expect(getSaveState()).toBe('unsaved');
  });

  test('that another device has just published receives no autosave', async () => {
    const { editTitle, getSaveState, getServerTour, server, workspace } =
      await createWorkspaceEnvironment();
    editTitle('Edited');
    server.updateTour(OWN_TOUR.id, PUBLISHED_FIELDS);

    await workspace.uploadDrafts();

    expect([getServerTour()?.title, getSaveState()]).toEqual(['Year 9', 'unsaved']);
  });
});

describe('a conflict', () => {
  async function createConflict() {
    const environment = await createWorkspaceEnvironment();
    environment.editTitle('From the phone');
    environment.server.updateTour(OWN_TOUR.id, { title: 'From the tablet' });
    await environment.workspace.uploadDrafts();
    return environment;
  }

  test('keeps both versions and blocks publishing', async () => {
    const { getLocalTitle, getServerTour, workspace } = await createConflict();

    await expect(
      workspace.publishTour(OWN_TOUR, workspace.store.findTour(OWN_TOUR.id), true),
    ).rejects.toMatchObject({
      code: 'revision_conflict',
    });

    expect([getLocalTitle(), getServerTour()?.title]).toEqual([
      'From the phone',
      'From the tablet',
    ]);
  });

  test("resolved for this device overwrites the server's version", async () => {
    const { getServerTour, workspace } = await createConflict();

    workspace.keepLocalVersion(OWN_TOUR.id);
    await workspace.uploadDrafts();

    expect(getServerTour()?.title).toBe('From the phone');
  });

  test.each([
    ['after an earlier Save', true],
    ['without an earlier Save', false],
  ])('on a published tour saves the version shown, %s', async (_name, hasSubmitted) => {
    const { editTitle, getServerTour, server, workspace } =
      await createWorkspaceEnvironment(PUBLISHED_FIELDS);
    server.updateTour(OWN_TOUR.id, { title: 'From the tablet' });
    editTitle('Older');
    if (hasSubmitted) await workspace.saveDraft(OWN_TOUR).catch(ignoreError);
    editTitle('Shown');
    await workspace.refreshTours('own');

    workspace.keepLocalVersion(OWN_TOUR.id);
    await workspace.uploadDrafts();

    expect(getServerTour()?.title).toBe('Shown');
  });

  test('does not arise on a device without changes', async () => {
    const { editTitle, getSaveState, server, workspace } = await createWorkspaceEnvironment();
    editTitle('From the phone');
    await workspace.uploadDrafts();
    server.updateTour(OWN_TOUR.id, { title: 'From the tablet' });

    await workspace.refreshTours('own');

    expect(getSaveState()).toBe('saved');
  });
});
