import { flushPromises } from '@/test/createTestServices';
import { PUBLISHED_FIELDS } from '@/test/fakeTourServer';
import { createUser } from '@/test/signedIn';
import { createWorkspaceEnvironment, OWN_TOUR } from '@/test/tourWorkspace';
import { createEmptyContent } from '@/utils/tourAuthoring/tourContent';

const listDraftKeys = (values: Map<string, string>) =>
  [...values.keys()].filter((key) => key.startsWith('tour-drafts'));

test('an unsaved edit and its tour survive a restart', async () => {
  const { editTitle, restart } = await createWorkspaceEnvironment(PUBLISHED_FIELDS);
  editTitle('Edited');

  const app = await restart();

  expect(app.getLocalTitle()).toBe('Edited');
  expect(app.workspace.store.findTour(OWN_TOUR.id)?.code).toBe(PUBLISHED_FIELDS.code);
});

test('a saved draft leaves the key-value storage', async () => {
  const { adapters, editTitle, workspace } = await createWorkspaceEnvironment();
  editTitle('Edited');

  await workspace.uploadDrafts();

  expect(listDraftKeys(adapters.keyValue.values)).toEqual([]);
});

test("another account on the device neither sees nor uploads the first one's draft", async () => {
  const { editTitle, getServerTour, restart } = await createWorkspaceEnvironment();
  editTitle('Edited');

  const app = await restart(createUser('contributor'));

  expect(app.workspace.store.getState()).toMatchObject({ drafts: [], tours: [] });
  expect(getServerTour()?.title).toBe('Year 9');
});

test('deleting the account removes its drafts and tours from the device', async () => {
  const { adapters, api, editTitle, services } = await createWorkspaceEnvironment(PUBLISHED_FIELDS);
  api.onDelete('/me').reply(202);
  editTitle('Edited');

  await services.account.deleteAccount();

  expect(listDraftKeys(adapters.keyValue.values)).toEqual([]);
  expect([...adapters.files.contents.values()].join()).not.toContain(OWN_TOUR.id);
});

test('a full storage is reported, and the edit still reaches the server', async () => {
  const { adapters, editTitle, getServerTour, workspace } = await createWorkspaceEnvironment();
  jest.spyOn(adapters.keyValue, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  editTitle('Edited');
  await flushPromises();

  expect(workspace.store.getState().hasStorageError).toBe(true);
  await workspace.uploadDrafts();
  expect(getServerTour()?.title).toBe('Edited');
});

describe('with two stored drafts', () => {
  const INDEX_KEY = `tour-drafts/${createUser().id}`;
  const DRAFT_KEY = `${INDEX_KEY}/${OWN_TOUR.id}`;
  const IDEA = {
    scope: 'own',
    content: { ...createEmptyContent('en'), title: 'Idea' },
    isValid: false,
  } as const;

  async function createEnvironment() {
    const environment = await createWorkspaceEnvironment(PUBLISHED_FIELDS);
    environment.editTitle('Edited');
    const ideaId = environment.workspace.createDraft(IDEA);
    await flushPromises();
    return { ...environment, ideaId, values: environment.adapters.keyValue.values };
  }

  test('a damaged draft does not hide the other', async () => {
    const { ideaId, restart, values } = await createEnvironment();
    values.set(DRAFT_KEY, '{"vers');

    const app = await restart();

    expect(app.workspace.store.getState().drafts.map(({ id }) => id)).toEqual([ideaId]);
  });

  test('a damaged index hides no draft', async () => {
    const { restart, values } = await createEnvironment();
    values.set(INDEX_KEY, '{"vers');

    const app = await restart();

    expect(app.workspace.store.getState().drafts).toHaveLength(2);
  });

  test('a damaged draft does not block a new one', async () => {
    const { restart, values } = await createEnvironment();
    values.set(DRAFT_KEY, '{"vers');
    const newId = (await restart()).workspace.createDraft(IDEA);
    await flushPromises();

    const app = await restart();

    expect(app.workspace.store.findDraft(newId)?.content.title).toBe('Idea');
  });

  test('a draft of an unknown version stays in the quarantine after a new edit', async () => {
    const { restart, values } = await createEnvironment();
    const futureDraft = JSON.stringify({ version: 99, state: {} });
    values.set(DRAFT_KEY, futureDraft);

    (await restart()).editTitle('Edited again');
    await flushPromises();

    expect(values.get(`quarantine/${INDEX_KEY}`)).toBe(JSON.stringify(futureDraft));
  });

  test.each([
    ['a draft', DRAFT_KEY],
    ['the index', INDEX_KEY],
  ])('a failed read of %s loses no draft', async (_name, failingKey) => {
    const { adapters, restart, values } = await createEnvironment();
    const getItem = jest.spyOn(adapters.keyValue, 'getItem').mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('EIO');
      return values.get(key) ?? null;
    });
    (await restart()).editTitle('Edited without the draft');
    await flushPromises();
    getItem.mockRestore();

    const app = await restart();

    expect(app.getLocalTitle()).toBe('Edited');
  });

  test('deleting the account empties its quarantine', async () => {
    const { restart, values } = await createEnvironment();
    values.set(DRAFT_KEY, '{"vers');
    const app = await restart();
    app.api.onDelete('/me').reply(202);

    await app.services.account.deleteAccount();

    expect([...values.keys()].filter((key) => key.includes(INDEX_KEY))).toEqual([]);
  });
});

test('a tour that never reached the server can be deleted offline', async () => {
  const { setConnected, workspace } = await createWorkspaceEnvironment();
  await setConnected(false);
  const content = { ...createEmptyContent('en'), title: 'Idea' };
  const id = workspace.createDraft({ scope: 'own', content, isValid: true });

  await workspace.deleteTour({ id, scope: 'own' });

  expect(workspace.store.findDraft(id)).toBeUndefined();
});

test('a saved edit survives an exit before the copy of its tour is written', async () => {
  const { adapters, editTitle, restart, server, workspace } = await createWorkspaceEnvironment();
  editTitle('Edited');
  await flushPromises();
  jest.spyOn(adapters.files, 'writeText').mockReturnValue(new Promise(() => {}));
  void workspace.uploadDrafts();
  await flushPromises();
  server.state.losesResponses = true;

  const app = await restart();

  expect(app.getLocalTitle()).toBe('Edited');
});

test('a stored draft that is older than its own save is no conflict after a restart', async () => {
  const { adapters, editTitle, restart, workspace } = await createWorkspaceEnvironment();
  editTitle('Edited');
  await flushPromises();
  jest.spyOn(adapters.keyValue, 'removeItem').mockRejectedValue(new Error('process ended'));
  await workspace.uploadDrafts();

  const app = await restart();

  expect(app.getSaveState()).toBe('saved');
});

test('an outdated copy of a published tour does not cause an autosave', async () => {
  const { adapters, editTitle, getServerTour, restart, workspace } =
    await createWorkspaceEnvironment();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValue(new Error('disk is full'));
  await workspace.publishTour(OWN_TOUR, workspace.store.findTour(OWN_TOUR.id), false);
  editTitle('Half a thought');

  const app = await restart();
  await app.workspace.uploadDrafts();

  expect(getServerTour()?.title).toBe('Year 9');
});
