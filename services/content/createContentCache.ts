import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { FileAdapter } from '@/adapters/types';
import { LANGUAGES } from '@/types/language';
import { ignoreError } from '@/utils/ignoreError';
import { getOtherLanguage } from '@/utils/resolveLanguage';

import { isNotFoundError } from '../api/ApiError';
import { PUBLIC_QUERY_KEY } from '../queryOptions';

/** Raise it when a cached response changes shape: older files are then discarded. */
const CACHE_FORMAT_VERSION = '4';
const ROOT_DIRECTORY = 'cache';
const DIRECTORY = `${ROOT_DIRECTORY}/${CACHE_FORMAT_VERSION}`;
/** Marks data in the other language, and makes it older than any response. */
const FALLBACK_UPDATED_AT = 1;

interface CacheEntry<Data = unknown> {
  data: Data;
  updatedAt: number;
}

/** The name of a key starts with the name of each of its prefixes. */
const toFileStem = (queryKey: QueryKey) => hashKey(queryKey).replace(/[^\w-]+/g, '_');
const toFilePath = (queryKey: QueryKey) => `${DIRECTORY}/${toFileStem(queryKey)}.json`;
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

export const isLanguageFallback = ({ state }: Query) => state.dataUpdatedAt === FALLBACK_UPDATED_AT;

/**
 * Public queries persist to one file each. AsyncStorage is limited to 6 MB on Android, and the
 * cache must never displace drafts or progress.
 */
export function createContentCache(files: FileAdapter, queryClient: QueryClient) {
  const queryCache = queryClient.getQueryCache();
  /** The data that each query's file holds. */
  const storedData = new WeakMap<Query, unknown>();

  async function removeOtherVersions(): Promise<void> {
    for (const name of await files.listDirectory(ROOT_DIRECTORY)) {
      if (name !== CACHE_FORMAT_VERSION) await files.remove(`${ROOT_DIRECTORY}/${name}`);
    }
  }

  /** An unreadable file counts as missing, and the next response replaces it. */
  async function readEntry(queryKey: QueryKey): Promise<CacheEntry | null> {
    try {
      return JSON.parse((await files.readText(toFilePath(queryKey))) ?? 'null');
    } catch {
      return null;
    }
  }

  async function writeEntry(query: Query): Promise<void> {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    if (data === storedData.get(query)) return;
    // Serialising and writing the place list both block the thread, so input may run in between.
    await yieldToEventLoop();
    const text = JSON.stringify({ data, updatedAt } satisfies CacheEntry);
    await yieldToEventLoop();
    if (data !== query.state.data) return;
    await files.writeText(toFilePath(query.queryKey), text);
    storedData.set(query, data);
  }

  async function restoreEntry(query: Query): Promise<void> {
    const entry = await readEntry(query.queryKey);
    if (!entry || query.state.data !== undefined) return;
    queryClient.setQueryData(query.queryKey, entry.data, { updatedAt: entry.updatedAt });
    storedData.set(query, query.state.data);
  }

  async function restoreOtherLanguage({ queryKey }: Query): Promise<void> {
    const languageIndex = PUBLIC_QUERY_KEY.length;
    const language = LANGUAGES.find((candidate) => candidate === queryKey[languageIndex]);
    if (!language) return;
    const otherKey = [...queryKey];
    otherKey[languageIndex] = getOtherLanguage(language);
    const data = queryClient.getQueryData(otherKey) ?? (await readEntry(otherKey))?.data;
    queryClient.setQueryData(queryKey, data, { updatedAt: FALLBACK_UPDATED_AT });
  }

  /**
   * Wraps a query function: the file's data shows while `fetchData` runs. When there is none and
   * the request fails, the data cached in the other language shows instead.
   */
  async function fetchWithCache<Data>(
    queryKey: QueryKey,
    fetchData: (cachedData?: Data) => Promise<Data>,
  ): Promise<Data> {
    const query = queryCache.find({ queryKey });
    if (!query) return fetchData();
    if (query.state.data === undefined) await restoreEntry(query);
    try {
      return await fetchData(
        isLanguageFallback(query) ? undefined : queryClient.getQueryData<Data>(queryKey),
      );
    } catch (error) {
      if (query.state.data === undefined && !isNotFoundError(error)) {
        await restoreOtherLanguage(query);
      }
      throw error;
    }
  }

  /** Removes the files of the queries whose key starts with `keyPrefix`. */
  async function removeEntries(keyPrefix: QueryKey): Promise<void> {
    queryCache.findAll({ queryKey: keyPrefix }).forEach((query) => storedData.delete(query));
    for (const name of await files.listDirectory(DIRECTORY)) {
      if (name.startsWith(toFileStem(keyPrefix))) await files.remove(`${DIRECTORY}/${name}`);
    }
  }

  queryCache.subscribe((event) => {
    const isResponse =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    // A full disk costs the file only: the response still shows, and the next one is written.
    if (isResponse && event.query.queryKey[0] === PUBLIC_QUERY_KEY[0]) {
      writeEntry(event.query).catch(ignoreError);
    }
  });
  removeOtherVersions().catch(ignoreError);

  return { fetchWithCache, removeEntries };
}
