import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import type { EditablePlace } from '../../src/place-editing/schemas.js';
import { createProposal, putProposal, uploadPicture } from '../support/proposals.js';
import { useTestServer, type Account } from '../support/testServer.js';

const server = useTestServer();
let contributor: Account;
let editor: Account;
let placeId: string;
let mediaId: string;

beforeEach(async () => {
  contributor = await server.signIn('contributor');
  editor = await server.signIn('editor');
  mediaId = await uploadPicture(contributor);
  placeId = (await createProposal(server, contributor, { mediaIds: [mediaId] })).id;
});

async function fetchPlace(): Promise<EditablePlace> {
  return (await editor.api.get(`/admin/places/${placeId}`)).body;
}

async function translateProposal(): Promise<void> {
  const input = {
    ...(await fetchPlace()),
    title: { de: 'Steinernes Haus', en: 'Stone House' },
    summary: { de: 'Ein Klublokal.' },
    body: { de: 'Hier tagte ein Klub.', en: 'A club met here.' },
    media: [{ id: mediaId, caption: { de: 'Fassade', en: 'Façade' } }],
    mutationId: randomUUID(),
  };
  await editor.api.put(`/admin/places/${placeId}`).send(input).expect(200);
}

async function resubmitProposal(overrides: object = {}): Promise<void> {
  const { revision } = await fetchPlace();
  const input = { revision, mediaIds: [mediaId], ...overrides };
  expect((await putProposal(server, contributor, input, placeId)).status).toBe(200);
}

async function hasUncheckedTexts(): Promise<boolean> {
  return (await editor.api.get(`/proposals/${placeId}`)).body.hasUncheckedTexts;
}

test("a resubmission keeps the editor's summary and translations", async () => {
  await translateProposal();

  await resubmitProposal({
    body: 'Neuer Text.',
    mediaDescriptions: [{ id: mediaId, caption: 'Portal' }],
  });

  expect(await fetchPlace()).toMatchObject({
    title: { de: 'Steinernes Haus', en: 'Stone House' },
    summary: { de: 'Ein Klublokal.' },
    body: { de: 'Neuer Text.', en: 'A club met here.' },
    media: [{ caption: { de: 'Portal', en: 'Façade' } }],
  });
});

test('the review points out kept translations until an editor saves the place', async () => {
  await translateProposal();
  await resubmitProposal();
  expect(await hasUncheckedTexts()).toBe(true);

  await translateProposal();

  expect(await hasUncheckedTexts()).toBe(false);
});

test('an untranslated proposal has no unchecked texts', async () => {
  await resubmitProposal();

  expect(await hasUncheckedTexts()).toBe(false);
});

test('a change of language leaves no text in the previous one', async () => {
  await resubmitProposal({ language: 'en', title: 'Stone House', body: 'A club met here.' });

  expect(await fetchPlace()).toMatchObject({
    title: { de: null, en: 'Stone House' },
    body: { de: null, en: 'A club met here.' },
  });
});

test('a translated proposal refuses a change of language, and keeps both texts', async () => {
  await translateProposal();
  const expectedPlace = await fetchPlace();
  const input = { revision: expectedPlace.revision, language: 'en', body: 'A new text.' } as const;

  const { body } = await putProposal(server, contributor, input, placeId);

  expect(body.details.fields).toMatchObject([{ field: 'language' }]);
  expect(await fetchPlace()).toEqual(expectedPlace);
});

test('the response to the creator has isTranslated', async () => {
  await translateProposal();

  expect((await contributor.api.get(`/proposals/${placeId}`)).body.isTranslated).toBe(true);
});

test('the creator reads their own text, even when they ask for the translated language', async () => {
  await translateProposal();

  const { body } = await contributor.api.get(`/proposals/${placeId}`).set('Accept-Language', 'en');

  expect(body).toMatchObject({ title: 'Steinernes Haus', submittedLanguage: 'de' });
});
