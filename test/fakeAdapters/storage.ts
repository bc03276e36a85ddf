import type { DownloadRequest, FileAdapter, KeyValueAdapter, TokenAdapter } from '@/adapters/types';

export function createFakeKeyValueAdapter() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    listKeys: async () => [...values.keys()],
  } satisfies KeyValueAdapter & Record<string, unknown>;
}

export function createFakeTokenAdapter() {
  let storedToken: string | null = null;
  return {
    read: jest.fn(async () => storedToken),
    write: async (token: string) => void (storedToken = token),
    remove: async () => void (storedToken = null),
  } satisfies TokenAdapter;
}

/** An archive is a JSON object of file names and contents. */
export function createFakeFileAdapter() {
  const contents = new Map<string, string>();
  const archivesByUrl = new Map<string, Record<string, string>>();
  const state = { documentUri: 'file:///documents', downloadDurationMs: 0 };
  const listPathsUnder = (path: string) =>
    [...contents.keys()].filter((candidate) => candidate.startsWith(`${path}/`));

  return {
    archivesByUrl,
    contents,
    state,
    readText: async (path: string) => contents.get(path) ?? null,
    writeText: async (path: string, text: string) => void contents.set(path, text),
    remove: async (path: string) =>
      [path, ...listPathsUnder(path)].forEach((candidate) => contents.delete(candidate)),
    listDirectory: async (path: string) => [
      ...new Set(
        listPathsUnder(path).map((child) => child.slice(path.length + 1).replace(/\/.*/, '')),
      ),
    ],
    resolveUri: (path: string) => `${state.documentUri}/${path}`,
    copyFromUri: async (sourceUri: string, path: string) => void contents.set(path, sourceUri),
    download: jest.fn(async ({ url, path, signal }: DownloadRequest) => {
      // Android streams into `path`, so a failed transfer leaves a partial file.
      contents.set(path, '');
      if (state.downloadDurationMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, state.downloadDurationMs));
      }
      if (signal?.aborted) throw new Error(`The download of ${url} was aborted.`);
      const archive = archivesByUrl.get(url);
      if (!archive) throw new Error(`No archive is registered for ${url}.`);
      contents.set(path, JSON.stringify(archive));
    }),
    async unzip(archivePath: string, directoryPath: string) {
      const archive: Record<string, string> = JSON.parse(contents.get(archivePath) ?? '');
      for (const [name, text] of Object.entries(archive)) {
        contents.set(`${directoryPath}/${name}`, text);
      }
    },
    getFreeBytes: jest.fn(async () => 10_000_000_000),
  } satisfies FileAdapter & Record<string, unknown>;
}
