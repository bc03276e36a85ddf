import { createTestServices, flushPromises } from '../createTestServices';
import { createFakeAdapters } from '../fakeAdapters';
import phoneStorage from './phoneStorage.json';

const STORED_TEXTS: Record<string, string> = { ...phoneStorage.keyValue, ...phoneStorage.files };
const parseStored = (key: string) => JSON.parse(STORED_TEXTS[key] ?? 'null');

const { user: USER } = parseStored('session').state;
const [DOWNLOAD_RECORD] = parseStored('downloads').state.records;
const MANIFEST = parseStored(`${DOWNLOAD_RECORD.directoryPath}/tour.json`);
const { visitedStopIds, currentStopId, startedAt } =
  parseStored('tour-progress').state.progressByTourId[MANIFEST.tour.id];

/** Starts this release, without a connection, on the storage of release 1.0.0. */
async function startUpgradedApp() {
  const adapters = createFakeAdapters();
  for (const [key, text] of Object.entries(phoneStorage.keyValue)) {
    adapters.keyValue.values.set(key, text);
  }
  for (const [path, text] of Object.entries(phoneStorage.files)) {
    adapters.files.contents.set(path, text);
  }
  await adapters.token.write('token');
  const { services } = await createTestServices({
    adapters,
    mockApi(api) {
      api.resetHandlers();
      api.onAny().networkError();
    },
  });
  const workspace = services.tourAuthoring.getWorkspace(USER.id);
  await flushPromises();
  return { adapters, services, workspace };
}

test('nothing is unreadable', async () => {
  const { adapters } = await startUpgradedApp();

  const keys = [...adapters.keyValue.values.keys(), ...adapters.files.contents.keys()];

  expect(keys.filter((key) => key.startsWith('quarantine/'))).toEqual([]);
});

test('the preferences open', async () => {
  const { services } = await startUpgradedApp();

  expect(services.preferencesStore.getState()).toMatchObject(parseStored('preferences').state);
});

test('the user stays signed in', async () => {
  const { services } = await startUpgradedApp();

  expect(services.session.store.getState()).toMatchObject({ user: USER, isExpired: false });
});

test('the download opens with its whole bundle', async () => {
  const { services } = await startUpgradedApp();

  expect(services.downloads.store.getState().downloads).toMatchObject([
    { ...DOWNLOAD_RECORD, manifest: MANIFEST },
  ]);
});

test('the downloaded tour resumes from its progress', async () => {
  const { services } = await startUpgradedApp();
  const [download] = services.downloads.store.getState().downloads;

  if (download) await services.tourRun.start(download.manifest.tour);
  await services.tourRun.stop();

  expect(services.tourRun.progressStore.getState().progressByTourId).toMatchObject({
    [download?.tourId ?? '']: { visitedStopIds, currentStopId, startedAt },
  });
});

test('the tour drafts open in their order', async () => {
  const { workspace } = await startUpgradedApp();
  const tourIds: string[] = parseStored(`tour-drafts/${USER.id}`).data;
  const expectedDrafts = tourIds.map((tourId) => {
    const { refusal: saveError, ...draft } = parseStored(`tour-drafts/${USER.id}/${tourId}`).data;
    return { ...draft, saveError };
  });

  expect(workspace.store.getState().drafts).toMatchObject(expectedDrafts);
});

test('the copies of the authored tours open', async () => {
  const { workspace } = await startUpgradedApp();

  expect(workspace.store.getState().tours).toMatchObject(
    parseStored(`authored-tours/${USER.id}.json`).data,
  );
});

test('the place drafts open', async () => {
  const { services } = await startUpgradedApp();

  expect(services.placeDrafts.store.getState()).toMatchObject(
    parseStored('place-drafts.json').state,
  );
});
