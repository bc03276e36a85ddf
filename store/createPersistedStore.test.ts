import * as v from 'valibot';

import { flushPromises } from '@/test/createTestServices';
import { createFakeKeyValueAdapter } from '@/test/fakeAdapters/storage';

import { createPersistedStore } from './createPersistedStore';
import { defineFormat, defineMapFormat, defineMigration } from './storage/storageFormat';

const renameText = defineMigration(v.looseObject({ body: v.string() }), ({ body, ...note }) => ({
  ...note,
  text: body,
}));
const FORMAT = defineMapFormat(
  'notes',
  defineFormat<{ text: string }>(v.looseObject({ text: v.string() }), [renameText]),
);

const encodeNotes = (notes: object, version = 2) => JSON.stringify({ state: { notes }, version });

function createEnvironment(storedText: string) {
  const storage = createFakeKeyValueAdapter();
  storage.values.set('notes', storedText);

  async function openStore() {
    const initialState: ReturnType<typeof FORMAT.decode> = { notes: {} };
    const store = createPersistedStore({ name: 'notes', storage, format: FORMAT, initialState });
    await store.hydration;
    async function addNote(id: string, text = 'New'): Promise<void> {
      store.setState(({ notes }) => ({ notes: { ...notes, [id]: { text } } }));
      await flushPromises();
    }
    return { store, addNote, getNotes: () => store.getState().notes };
  }

  const listQuarantine = (): string[] =>
    (storage.values.get('quarantine/notes')?.split('\n') ?? []).map((line) => JSON.parse(line));
  return { listQuarantine, openStore, storage };
}

test('a record of an older version is migrated', async () => {
  const { openStore } = createEnvironment(encodeNotes({ a: { body: 'Old' } }, 1));

  expect((await openStore()).getNotes()).toEqual({ a: { text: 'Old' } });
});

test('a field that the schema does not list survives a write', async () => {
  const { openStore } = createEnvironment(encodeNotes({ a: { text: 'A', color: 'red' } }));
  await (await openStore()).addNote('b');

  expect((await openStore()).getNotes().a).toEqual({ text: 'A', color: 'red' });
});

test.each([
  ['fails the schema', encodeNotes({ a: { text: 'A' }, b: { text: 7 } })],
  ['fails its migration', encodeNotes({ a: { body: 'A' }, b: null }, 1)],
])('a record that %s does not hide the others', async (_name, text) => {
  const { openStore } = createEnvironment(text);

  expect((await openStore()).getNotes()).toEqual({ a: { text: 'A' } });
});

test.each([
  ['truncated JSON', '{"state":{"no'],
  ['an unknown version', encodeNotes({ a: { text: 'A' } }, 3)],
  ['an invalid record', encodeNotes({ a: { text: 7 } })],
])('a text with %s is in the quarantine once, after restarts and a write', async (_name, text) => {
  const { listQuarantine, openStore } = createEnvironment(text);
  await openStore();
  await (await openStore()).addNote('b');

  expect(listQuarantine()).toEqual([text]);
});

test('a damaged text stays in place while the quarantine cannot be written', async () => {
  const { openStore, storage } = createEnvironment('{"state');
  jest.spyOn(storage, 'setItem').mockImplementation(async (key, text) => {
    if (key.startsWith('quarantine/')) throw new Error('ENOSPC');
    storage.values.set(key, text);
  });

  await (await openStore()).addNote('b');

  expect(storage.values.get('notes')).toBe('{"state');
});

describe('after a failed read', () => {
  const STORED_TEXT = encodeNotes({ a: { text: 'A' } });

  test('a change is not written while reads keep failing', async () => {
    const { openStore, storage } = createEnvironment(STORED_TEXT);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('EIO'));
    const { addNote, store } = await openStore();

    await addNote('b');

    expect(storage.values.get('notes')).toBe(STORED_TEXT);
    expect(store.writeStatus.getState().hasError).toBe(true);
  });

  test('a change is merged with the stored state once a read succeeds', async () => {
    const { openStore, storage } = createEnvironment(STORED_TEXT);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    await (await openStore()).addNote('b');

    expect((await openStore()).getNotes()).toEqual({ a: { text: 'A' }, b: { text: 'New' } });
  });

  test('a stored record that the merge replaces stays in the quarantine', async () => {
    const { listQuarantine, openStore, storage } = createEnvironment(STORED_TEXT);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    await (await openStore()).addNote('a');

    expect(listQuarantine()).toEqual([STORED_TEXT]);
  });
});
