import * as v from 'valibot';

import type { FileAdapter, KeyValueAdapter } from '@/adapters/types';

import type { StorageFormat } from './storageFormat';

export type TextStorage = Pick<KeyValueAdapter, 'getItem' | 'setItem' | 'removeItem'>;

export interface StorageEntry<Value> {
  storage: TextStorage;
  key: string;
  format: StorageFormat<Value>;
  /** Entries that are erased together share one quarantine. The default is `key`. */
  quarantineName?: string;
}

export interface LoadResult<Value> {
  /** Undefined when nothing is stored, or nothing of it is readable. */
  value: Value | undefined;
  /** True when the stored text was copied to the quarantine. */
  isDamaged: boolean;
}

// Release 1.0.0 wrote `data` in place of `state` for tour drafts and authored tours.
const EnvelopeSchema = v.looseObject({
  version: v.number(),
  state: v.optional(v.unknown()),
  data: v.optional(v.unknown()),
});

/** One file per key. Android's key-value storage holds 2 MB a value and 6 MB in all. */
export function createFileStorage(files: FileAdapter): TextStorage {
  return {
    getItem: (key) => files.readText(`${key}.json`),
    setItem: (key, text) => files.writeText(`${key}.json`, text),
    removeItem: (key) => files.remove(`${key}.json`),
  };
}

const toQuarantineKey = (name: string) => `quarantine/${name}`;

/** A quarantine holds one stored text a line, each encoded as a JSON string. */
async function readQuarantine(storage: TextStorage, name: string): Promise<string[]> {
  return (await storage.getItem(toQuarantineKey(name)))?.split('\n') ?? [];
}

export async function addToQuarantine(storage: TextStorage, name: string, text: string) {
  const lines = await readQuarantine(storage, name);
  const line = JSON.stringify(text);
  if (lines.includes(line)) return;
  await storage.setItem(toQuarantineKey(name), [...lines, line].join('\n'));
}

/** Erases the texts that contain `searchText`, such as a deleted account's ID. */
export async function eraseFromQuarantine(storage: TextStorage, name: string, searchText = '') {
  const lines = (await readQuarantine(storage, name)).filter((line) => !line.includes(searchText));
  if (lines.length > 0) await storage.setItem(toQuarantineKey(name), lines.join('\n'));
  else await storage.removeItem(toQuarantineKey(name));
}

function decodeText<Value>(text: string, format: StorageFormat<Value>): LoadResult<Value> {
  try {
    const { version, state, data } = v.parse(EnvelopeSchema, JSON.parse(text));
    let isDamaged = false;
    const value = format.decode(state ?? data, version, () => (isDamaged = true));
    return { value, isDamaged };
  } catch {
    return { value: undefined, isDamaged: true };
  }
}

/**
 * Reads, migrates and checks an entry. A text with an unreadable part is first copied to the
 * quarantine, so the entry may be written once this resolves, and must not be if it rejects.
 */
export async function loadValue<Value>(entry: StorageEntry<Value>): Promise<LoadResult<Value>> {
  const { storage, key, format, quarantineName = key } = entry;
  const text = await storage.getItem(key);
  if (text === null) return { value: undefined, isDamaged: false };
  const result = decodeText(text, format);
  if (result.isDamaged) await addToQuarantine(storage, quarantineName, text);
  return result;
}

export function encodeValue<Value>({ version }: StorageFormat<Value>, state: Value): string {
  return JSON.stringify({ state, version });
}

export function saveValue<Value>({ storage, key, format }: StorageEntry<Value>, value: Value) {
  return storage.setItem(key, encodeValue(format, value));
}
