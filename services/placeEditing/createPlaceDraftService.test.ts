import { createTestServices, flushPromises } from '@/test/createTestServices';
import { createPickedFile, createProposal } from '@/test/placeEditingFixtures';
import { listRequestBodies } from '@/test/requestBodies';
import { createSignedInServices, createUser } from '@/test/signedIn';
import type { MediaItem } from '@/types/forms';
import { createNewVersion, toProposalVersion } from '@/utils/placeEditing/placeVersions';

const USER = createUser('contributor');
const ADDRESS = { userId: USER.id, mode: 'proposal', placeId: null } as const;
const BASE = createNewVersion('proposal-1', 'en');
const PROPOSAL_URL = '/proposals/proposal-1';

async function createEnvironment(fileNames: string[] = []) {
  const environment = await createSignedInServices(USER);
  const draft = environment.services.placeDrafts.openDraft(ADDRESS);
  const media: MediaItem[] = [];
  for (const name of fileNames) {
    const file = createPickedFile(name);
    const storedPath = `${draft.directoryPath}/${name}`;
    await environment.adapters.files.copyFromUri(file.uri, storedPath);
    const description = {
      caption: { de: '', en: name },
      altText: { de: '', en: '' },
      credit: '',
      creditEn: '',
      year: '',
    };
    media.push({ key: name, kind: 'image', thumbnailUrl: null, file, storedPath, ...description });
  }
  const values = { ...toProposalVersion(createProposal()).values, media };
  const submitDraft = (overrides = {}) =>
    draft.submit(BASE, { ...values, ...overrides }, jest.fn());
  return { ...environment, draft, values, submitDraft };
}

test('after a restart, only the files that failed are uploaded, from the current directory', async () => {
  const { adapters, api, submitDraft, values } = await createEnvironment(['a.jpg', 'b.jpg']);
  api.onPost('/media').replyOnce(201, { id: 'media-a' }).onPost('/media').networkErrorOnce();
  await expect(submitDraft()).rejects.toMatchObject({ code: 'unreachable' });

  adapters.files.state.documentUri = 'file:///moved';
  const restarted = await createTestServices({ adapters });
  const appendFile = jest.spyOn(adapters.upload, 'appendFile');
  restarted.api.onPost('/media').reply(201, { id: 'media-b' }).onPut().reply(200, {});
  await restarted.services.placeDrafts.openDraft(ADDRESS).submit(BASE, values, jest.fn());

  expect(appendFile.mock.calls.map(([, , file]) => file.uri)).toEqual([
    `file:///moved/${values.media[1]?.storedPath}`,
  ]);
  expect(listRequestBodies(restarted.api.history.put)).toMatchObject([
    { mediaIds: ['media-a', 'media-b'] },
  ]);
});

test('a 401 keeps the draft and its files', async () => {
  const { adapters, api, draft, submitDraft, values } = await createEnvironment(['a.jpg']);
  api.onPost('/media').reply(401, { code: 'unauthenticated' });

  await expect(submitDraft()).rejects.toMatchObject({ status: 401 });

  expect(draft.read()?.values).toEqual(values);
  expect(await adapters.files.listDirectory(draft.directoryPath)).toEqual(['a.jpg']);
});

test('an accepted proposal leaves no draft and no file', async () => {
  const { adapters, api, draft, submitDraft } = await createEnvironment(['a.jpg']);
  api.onPost('/media').reply(201, { id: 'media-a' }).onPut(PROPOSAL_URL).reply(200, {});

  await submitDraft();

  expect(draft.read()).toBeUndefined();
  expect(await adapters.files.listDirectory(draft.directoryPath)).toEqual([]);
});

test('a retry after a lost answer repeats the same mutation', async () => {
  const { api, submitDraft } = await createEnvironment();
  api.onPut(PROPOSAL_URL).timeoutOnce().onPut(PROPOSAL_URL).reply(200, {});
  await expect(submitDraft()).rejects.toThrow();

  await submitDraft();

  const [firstInput, secondInput] = listRequestBodies(api.history.put);
  expect(secondInput).toEqual(firstInput);
});

test.each([
  ['was applied', true, 1],
  ['never arrived', false, 0],
])(
  'an edit after an unanswered save that %s is a new mutation',
  async (_name, wasApplied, revision) => {
    const { api, submitDraft } = await createEnvironment();
    api.onPut(PROPOSAL_URL).timeoutOnce().onPut(PROPOSAL_URL).reply(200, {});
    await expect(submitDraft()).rejects.toThrow();
    const [{ mutationId }] = listRequestBodies(api.history.put);
    if (wasApplied)
      api.onGet(PROPOSAL_URL).reply(200, createProposal({ lastMutationId: mutationId }));
    else api.onGet(PROPOSAL_URL).reply(404, { code: 'place_not_found' });

    await submitDraft({ address: 'Markt 44' });

    const [, secondInput] = listRequestBodies(api.history.put);
    expect(secondInput).toMatchObject({ address: 'Markt 44', revision });
    expect(secondInput.mutationId).not.toBe(mutationId);
  },
);

test('an upload that the server has purged is sent again', async () => {
  const { api, submitDraft } = await createEnvironment(['a.jpg']);
  api
    .onPost('/media')
    .replyOnce(201, { id: 'purged' })
    .onPost('/media')
    .reply(201, { id: 'fresh' });
  api.onGet(PROPOSAL_URL).reply(404, { code: 'place_not_found' });
  api.onPut().replyOnce(404, { code: 'media_not_found' }).onPut().reply(200, {});

  await submitDraft();

  expect(listRequestBodies(api.history.put).at(-1)).toMatchObject({
    mediaIds: ['fresh'],
    revision: 0,
  });
});

test('a draft is not sent as another account that signs in during the upload', async () => {
  const { api, services, submitDraft } = await createEnvironment(['a.jpg']);
  api.onPost('/media').reply(async () => {
    await services.session.start('other-token', createUser('editor'));
    return [201, { id: 'media-a' }];
  });

  await expect(submitDraft()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(listRequestBodies(api.history.put)).toEqual([]);
});

test('undoing every change removes the draft and its files', async () => {
  const { adapters, draft, values } = await createEnvironment(['a.jpg']);
  draft.save(BASE, values);

  draft.save(BASE, BASE.values);

  expect(draft.read()).toBeUndefined();
  expect(await adapters.files.listDirectory(draft.directoryPath)).toEqual([]);
});

test('undoing an unanswered save is sent on top of that save', async () => {
  const { api, draft, values } = await createEnvironment();
  const base = toProposalVersion(createProposal({ revision: 1 }));
  api.onGet(PROPOSAL_URL).reply(200, createProposal({ revision: 1 }));
  api.onPut(PROPOSAL_URL).timeoutOnce().onPut(PROPOSAL_URL).reply(200, {});
  await expect(draft.submit(base, { ...values, address: 'Markt 44' }, jest.fn())).rejects.toThrow();
  const [{ mutationId }] = listRequestBodies(api.history.put);
  api.onGet(PROPOSAL_URL).reply(200, createProposal({ revision: 2, lastMutationId: mutationId }));

  draft.save(base, base.values);
  await draft.submit(base, base.values, jest.fn());

  expect(listRequestBodies(api.history.put).at(-1)).toMatchObject({ revision: 2 });
});

test("deleting an account drops its drafts and files, and keeps another account's", async () => {
  const { adapters, api, draft, services, values } = await createEnvironment(['a.jpg']);
  const otherDraft = services.placeDrafts.openDraft({ ...ADDRESS, userId: 'other-id' });
  draft.save(BASE, values);
  expect(otherDraft.read()).toBeUndefined();
  otherDraft.save(BASE, { ...values, media: [] });
  api.onDelete('/me').reply(202, {});

  await services.account.deleteAccount();

  expect(draft.read()).toBeUndefined();
  expect(await adapters.files.listDirectory(draft.directoryPath)).toEqual([]);
  expect(otherDraft.read()).toBeDefined();
});

test('a failed write to the device is reported', async () => {
  const { adapters, draft, services, values } = await createEnvironment();
  jest.spyOn(adapters.files, 'writeText').mockRejectedValue(new Error('Disk full'));

  draft.save(BASE, values);
  await flushPromises();

  expect(services.placeDrafts.store.writeStatus.getState().hasError).toBe(true);
});

test('drafts that could not be read at a start are not overwritten', async () => {
  const { adapters, draft, values } = await createEnvironment();
  draft.save(BASE, values);
  await flushPromises();
  const readText = jest.spyOn(adapters.files, 'readText').mockRejectedValue(new Error('EIO'));

  const failedStart = await createTestServices({ adapters });
  failedStart.services.placeDrafts.openDraft({ ...ADDRESS, placeId: 'other' }).save(BASE, values);
  await flushPromises();
  readText.mockRestore();

  const nextStart = await createTestServices({ adapters });
  expect(failedStart.services.placeDrafts.store.writeStatus.getState().hasError).toBe(true);
  expect(nextStart.services.placeDrafts.openDraft(ADDRESS).read()?.values).toEqual(values);
});
